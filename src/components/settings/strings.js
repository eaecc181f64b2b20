export default {
  targets: {
    zh: {badgeLabel: '中文', title: 'Хятад хэл', description: 'HSK 1–6'},
    en: {badgeLabel: 'ABC', title: 'Англи хэл', description: 'A1–C2'},
    'zh,en': {
      icon: 'translate',
      title: 'Хоёуланг нь',
      description: 'Ээлжлэн сурна',
    },
  },
  levelNames: {
    zh: [
      'Анхан шат',
      'Суурь',
      'Дунд шатны эхлэл',
      'Дунд шат',
      'Ахисан дунд',
      'Гүнзгий',
    ],
    en: [
      'Анхан шат',
      'Суурь',
      'Дунд шат',
      'Ахисан дунд',
      'Ахисан шат',
      'Гүнзгий',
    ],
  },
  levelSamples: {
    zh: ['你好', '帮助', '环境', '经验', '承担', '贡献'],
    en: ['hello', 'travel', 'afford', 'reveal', 'thrive', 'adept'],
  },
  dailyGoal: 'Өдрийн зорилго',
  goalNames: {5: 'Тайван', 10: 'Тогтмол', 20: 'Эрчимтэй', 30: 'Шаргуу'},
  hour: 'Цаг',
  minute: 'Минут',
  reminderHint: 'Тухайн өдөр хичээллээгүй бол л сануулна.',
  reminderNames: {'08:00': 'Өглөө', '13:00': 'Өдөр', '20:00': 'Орой'},
  username: 'Хэрэглэгчийн нэр',
  usernameHint: 'Найзууд тань таныг энэ нэрээр олно.',
  usernameInvalid:
    '3–20 тэмдэгт: латин үсэг, тоо, доогуур зураас (_) ашиглаарай.',
  formatGoalDuration: minuteCount => `Өдөрт ${minuteCount} орчим минут`,
  formatMonthlyWords: wordCount => `шинэ үг · сард ${wordCount} үг`,
};
