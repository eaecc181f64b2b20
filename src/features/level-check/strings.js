export default {
  introTitle: 'Аль түвшнээс эхлэх вэ?',
  start: 'Эхлэх',
  question: 'Энэ үг ямар утгатай вэ?',
  skip: 'Энэ үгийг мэдэхгүй',
  quitTitle: 'Сорилыг орхих уу?',
  quitMessage: 'Өгсөн хариултууд тань хадгалагдахгүй.',
  quit: 'Орхих',
  resume: 'Үргэлжлүүлэх',
  resultSubtitle: 'Үгийн санд тань үндэслэн тооцлоо',
  correctByLevel: 'Зөв хариулт, түвшнээр',
  decline: 'Түвшнээ өөрчлөхгүй',
  formatAccept: level => `${level} түвшнээс эхлэх`,
  formatIntro: questionCount =>
    `${questionCount} үгийн утгыг сонгоно. Хоёр минут орчим болно. Мэдэхгүй үгээ таах хэрэггүй.`,
  formatResultTitle: level => `Танд ${level} тохирно`,
};
