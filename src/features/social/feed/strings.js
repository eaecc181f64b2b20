export default {
  compose: 'Нийтлэл бичих',
  delete: 'Устгах',
  deleteMessage: 'Устгасан нийтлэлийг сэргээх боломжгүй.',
  deleteTitle: 'Нийтлэлээ устгах уу?',
  empty: 'Одоогоор нийтлэл алга',
  emptyHint:
    'Таны болон найзуудын тань нийтлэл энд харагдана. Сурсан үгээ хуваалцаарай.',
  hidden: 'Гомдол ирсэн тул редактор шалгах хүртэл найзуудад тань харагдахгүй.',
  postActions: 'Нийтлэлийн үйлдлүүд',
  report: 'Гомдол гаргах',
  reported: 'Гомдлыг тань хүлээн авлаа',
  reportHint: 'Нэр тань нийтлэгчид харагдахгүй',
  reportReasons: {
    spam: 'Спам, зар сурталчилгаа',
    harassment: 'Доромжлол, дарамт',
    inappropriate: 'Зохисгүй агуулга',
    other: 'Өөр шалтгаан',
  },
  reportTitle: 'Шалтгаанаа сонгоорой',
  share: 'Хуваалцах',
  formatAge: ({days, hours, minutes}) => {
    if (days > 0) {
      return `${days} өдрийн өмнө`;
    }
    if (hours > 0) {
      return `${hours} цагийн өмнө`;
    }
    return minutes > 0 ? `${minutes} минутын өмнө` : 'Дөнгөж сая';
  },
  formatLike: ({isLiked, likes}) =>
    `${isLiked ? 'Таалагдсаныг цуцлах' : 'Таалагдлаа'}, ${likes}`,
  formatResult: ({score, correct, total}) =>
    `${score} оноо · ${correct}/${total} зөв`,
  formatSaveWord: headword => `${headword}: бүлэгт нэмэх`,
};
