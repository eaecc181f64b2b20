export default {
  title: 'Би',
  streak: 'өдөр дараалан',
  totalXp: 'нийт XP',
  editUsername: 'Нэрээ солих',
  save: 'Хадгалах',
  done: 'Болсон',

  premium: 'Тоть Премиум',
  premiumOffer: 'Хязгааргүй тоглоом, рийл, AI тайлбар',

  studySection: 'Суралцах',
  reminderSection: 'Сануулга',
  appSection: 'Апп',
  accountSection: 'Бүртгэл',
  aboutSection: 'Тухай',

  settingTitles: {
    targets: 'Сурах хэл',
    zhLevel: 'Хятад хэлний түвшин',
    hskSyllabus: 'HSK хөтөлбөр',
    enLevel: 'Англи хэлний түвшин',
    dailyGoal: 'Өдрийн зорилго',
    reminderTime: 'Сануулах цаг',
    theme: 'Дэлгэцийн горим',
  },
  choices: {
    hskSyllabus: {
      hskV3: {
        badgeLabel: '3.0',
        title: 'HSK 3.0',
        description: '2025 оны шинэ хөтөлбөр',
      },
      hskV2: {
        badgeLabel: '2.0',
        title: 'HSK 2.0',
        description: 'Өмнөх хөтөлбөр',
      },
    },
    theme: {
      system: {icon: 'cellphone', title: 'Утасны тохиргоогоор'},
      light: {icon: 'white-balance-sunny', title: 'Цайвар'},
      dark: {icon: 'weather-night', title: 'Бараан'},
    },
  },
  progressKept: 'Сольсон ч сурсан үгс тань хэвээр үлдэнэ.',
  notifications: 'Өдөр бүр сануулах',

  clearHistory: 'Хайлтын түүх арилгах',
  historyCleared: 'Хайлтын түүхийг арилгалаа.',
  exportData: 'Мэдээллээ татах',
  exportDescription: 'Үгс, давталт, тохиргоо нэг файлд',

  signOut: 'Гарах',
  signOutTitle: 'Бүртгэлээсээ гарах уу?',
  signOutMessage: 'Ахиц тань хадгалагдсан. Дахин нэвтрээд үргэлжлүүлж болно.',
  signOutAction: 'Тийм, гарах',

  deleteAccount: 'Бүртгэл устгах',
  deleteTitle: 'Бүртгэлээ устгах уу?',
  deleteMessage:
    'Үгс, ахиц, найзууд, нийтлэл тань бүгд устана. Буцааж сэргээх боломжгүй.',
  deleteSubscriptionNote:
    'Премиум эрхийн сунгалт үүгээр цуцлагдахгүй. App Store эсвэл Google Play дээрээс цуцлаарай.',
  deleteAction: 'Бүрмөсөн устгах',

  formatDailyGoal: goal => `Өдөрт ${goal} шинэ үг`,
  formatPremiumUntil: date => `${date} хүртэл идэвхтэй`,
  formatProviderAccount: name => `${name} бүртгэл`,
  formatUnsyncedWarning: count =>
    `${count} өөрчлөлт хараахан илгээгдээгүй байна. Энэ утсаар дахин нэвтрэхэд илгээгдэнэ. Аппыг устгавал алга болно.`,
};
