export default {
  prompt:
    'Хятад эсвэл англи эх хуулж буулгаарай. Мэдэхгүй үгсийг тань олж өгье.',
  text: 'Эх',
  placeholder: 'Нийтлэл, хичээлийн эх, дууны үг…',
  analyze: 'Үгсэд задлах',
  edit: 'Эхийг засах',
  clear: 'Эхийг арилгах',
  noWords: 'Хятад эсвэл англи үг олдсонгүй. Эхээ хуулж буулгаарай.',
  knownShare: 'Мэддэг үгсийн хувь',
  knownCaption: 'мэддэг',
  statuses: {
    known: 'Мэддэг',
    learning: 'Сурч буй',
    new: 'Шинэ',
    unlisted: 'Тольд алга',
  },
  assumptionNote: 'Сонгосон түвшнээс тань доогуурх үгсийг мэддэгт тооцсон.',
  tapHint: 'Үг дээр дарж утгыг нь хараарай.',
  noNewWords: 'Нэмэх шинэ үг алга',
  unlistedMessage:
    'Энэ үг тольд алга. Утгыг нь мэдвэл өөрийн үг болгон нэмээрэй.',
  addOwnWord: 'Өөрийн үг нэмэх',
  formatAddNewWords: count => `${count} шинэ үгийг бүлэгт нэмэх`,
  formatLength: (length, maxLength) => `${length} / ${maxLength} тэмдэгт`,
  formatTooLong: (length, maxLength) =>
    `Эх ${length} тэмдэгттэй байна. ${maxLength} тэмдэгтэд багтаагаарай.`,
};
