export default {
  acknowledge: 'Ойлголоо',
  back: 'Буцах',
  cancel: 'Болих',
  clearHistory: 'Түүхийг арилгах',
  clearHistoryTitle: 'Хайлтын түүхээ арилгах уу?',
  clearQuery: 'Хайлтыг арилгах',
  close: 'Хаах',
  closeDialog: 'Цонхыг хаах',
  legalTitles: {
    terms: 'Үйлчилгээний нөхцөл',
    privacy: 'Нууцлал',
    credits: 'Эх сурвалж',
  },
  listen: 'Дуудлага сонсох',
  listenToExample: 'Жишээ сонсох',
  loading: 'Ачаалж байна',
  missingVoiceTitles: {
    voice_missing_zh: 'Утсанд хятад хэлний дуу хоолой алга',
    voice_missing_en: 'Утсанд англи хэлний дуу хоолой алга',
  },
  newCardLimit: {
    goalReachedTitle: 'Өдрийн зорилгодоо хүрлээ',
    maxGoalMessage:
      'Нэг өдөрт сурах үгийн дээд хэмжээнд хүрлээ. Маргааш шинэ үгс нээгдэнэ.',
    levelFinishedTitle: 'Шинэ үг үлдсэнгүй',
    levelFinishedMessage:
      'Бүх үгийг нь үзжээ. Өөр түвшин сонгох эсвэл өөрийн үгээ нэмж болно.',
    pausedTitle: 'Шинэ үгийг түр зогсоосон',
    pausedMessage: 'Сэргээвэл өдөр бүр шинэ үг нэмэгдэнэ.',
    resume: 'Сэргээх',
    formatRaiseGoal: goal => `Өдөрт ${goal} үг болгох`,
    formatRaiseGoalMessage: goal =>
      `Таны зорилго өдөрт ${goal} шинэ үг. Үүнээс олон үг сурах бол зорилгоо нэмээрэй.`,
  },
  offlineHint: 'Интернэт холболтоо шалгаад дахин оролдоорой.',
  ownWord: 'Миний үг',
  paceStatuses: {
    onTime: 'Энэ хурдаараа амжина',
    late: 'Хурдаа нэмэх хэрэгтэй',
    unreachable: 'Хугацаа хүрэлцэхгүй нь',
    covered: 'Бүх үгийг үзсэн байна',
    levelSkipped: 'Сурч буй түвшин өөр байна',
    today: 'Шалгалт өнөөдөр',
    past: 'Шалгалтын өдөр өнгөрсөн',
  },
  playbackFailed: 'Дуу тоглуулж чадсангүй',
  playbackFailedHint: 'Дуу гаргаж буй өөр апп байвал хаагаад дахин оролдоорой.',
  progress: 'Явц',
  reminderBanner: {
    allow: 'Нээх',
    denied: 'Мэдэгдэл хаалттай тул сануулга ирэхгүй.',
    deniedBeforeStudy: 'Мэдэгдэл хаалттай. Өнөөдөр давтаарай!',
  },
  retry: 'Дахин оролдох',
  syncNow: 'Одоо илгээх',
  toolTitles: {
    examPace: 'Шалгалтын бэлтгэл',
    levelCheck: 'Түвшин тогтоох',
    practice: 'Дасгал',
    textReader: 'Эхээс үг түүх',
  },
  // iOS has no Mongolian interface, so its menu names are given in English.
  voiceInstructions: {
    ios: 'Утасныхаа Settings › Accessibility › Spoken Content › Voices хэсгээс энэ хэлний дуу хоолойг татаж аваарай. Дараа нь сүлжээгүй үед ч сонсож болно.',
    default:
      'Утасныхаа Тохиргоо › Хандалт › Бичвэрийг яриа болгох хэсгээс энэ хэлний дуу хоолойг татаж аваарай. Дараа нь сүлжээгүй үед ч сонсож болно.',
  },
  formatDecrease: label => `${label}: хасах`,
  formatDueTomorrow: count =>
    count > 0 ? `Маргааш ${count} үг давтана` : 'Маргааш дахин уулзъя',
  formatExamTitle: level => `${level} шалгалт`,
  formatIncrease: label => `${label}: нэмэх`,
  formatPendingChanges: count =>
    `Илгээгээгүй ${count} өөрчлөлт утсанд хадгалагдсан`,
  formatStreak: dayCount => `${dayCount} өдөр дараалан`,
};
