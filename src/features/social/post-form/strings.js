export default {
  attachResult: 'Оноо',
  attachResultLabel: 'Тоглоомын оноо хавсаргах',
  attachWord: 'Үг',
  attachWordLabel: 'Үг хавсаргах',
  noMatches: 'Ийм үг олдсонгүй',
  noRecentWords: 'Хавсаргах үгээ хайгаарай',
  noResults: 'Хараахан тоглоогүй байна',
  noResultsHint: 'Тоглоом тоглосны дараа оноогоо эндээс хавсаргаарай.',
  placeholder: 'Өнөөдөр юу сурав?',
  publish: 'Нийтлэх',
  published: 'Амжилттай нийтэллээ',
  recentGames: 'Сүүлд тоглосон',
  removeAttachment: 'Хавсралтыг хасах',
  searchHint: 'Ханз, пиньинь, англи эсвэл монголоор бичиж болно.',
  searchWord: 'Үг хайх',
  text: 'Нийтлэлийн бичвэр',
  title: 'Шинэ нийтлэл',
  formatHint: (length, maxLength) =>
    `${length}/${maxLength} · Зөвхөн найзууд тань харна`,
  formatTooLong: (length, maxLength) =>
    `${length}/${maxLength} · ${length - maxLength} тэмдэгтээр богиносгоорой`,
};
