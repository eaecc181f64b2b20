export default {
  question: 'Яаж бататгах вэ?',
  modes: {
    meaning: {
      title: 'Утгаар нь санах',
      description: 'Утгыг нь хараад үгээ санана',
    },
    listening: {title: 'Сонсох', description: 'Дуудлагаар нь үгээ танина'},
    typing: {title: 'Бичих', description: 'Пиньинь эсвэл англи үгээ бичнэ'},
  },
  scheduleNote: 'Дасгал хийхэд давталтын хуваарь, XP тань өөрчлөгдөхгүй.',
  meaningHint: 'Үгийг нь санаад карт дээр дараарай',
  listeningHint: 'Сонсоод үг, утгыг нь санаарай',
  listenAgain: 'Дахин сонсох',
  missed: 'Санасангүй',
  recalled: 'Саналаа',
  answerLabels: {zh: 'Пиньинь', en: 'Англи үг'},
  answerPlaceholders: {zh: 'Пиньинь: ni3 hao3', en: 'Англиар бичээрэй'},
  latinRequired: 'Хариултаа латин үсгээр бичээрэй.',
  check: 'Шалгах',
  skip: 'Мэдэхгүй',
  next: 'Дараах',
  verdicts: {
    correct: 'Зөв!',
    toneless: 'Зөв! Хөгийг нь бас тогтоогоорой',
    wrongTone: 'Хөг нь зөрлөө',
    wrong: 'Буруу байна',
    skipped: 'Удахгүй дахин асууна',
  },
  emptyTitle: 'Дасгал хийх үг алга',
  emptyMessage:
    'Мэддэг болон зогсоосон үгс дасгалд орохгүй. Бичих дасгалд хятад үг пиньиньтэй байх ёстой.',
  changeMode: 'Өөр дасгал сонгох',
  summarySubtitle: 'Дасгал дууслаа',
  repeat: 'Дахин дасгал хийх',
  formatSpellingHint: headword =>
    `Эхний үсэг: ${headword[0]} · ${headword.length} тэмдэгт`,
  formatTypedAnswer: text => `Таны хариулт: ${text}`,
};
