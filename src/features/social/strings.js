export default {
  friends: 'Найзууд',
  league: 'Лиг',
  feed: 'Нийтлэл',
  formatFriendsWithRequests: count => `Найзууд (${count})`,
};
