export default {
  blockedUsers: 'Блоклосон хүмүүс',
  noFriends: 'Найзтайгаа хамт сураарай',
  noResults: 'Ийм нэртэй хүн олдсонгүй',
  noResultsHint: 'Хэрэглэгчийн нэрийг латин үсгээр, эхнээс нь бичээрэй.',
  ranking: 'Энэ долоо хоног',
  receivedRequests: 'Ирсэн хүсэлт',
  search: 'Найзаа нэрээр нь хайх',
  sentRequests: 'Илгээсэн хүсэлт',
  formatNoFriendsHint: username =>
    `Найзууд тань таныг ${username} нэрээр олно.`,
};
