export default {
  title: 'Миний ахиц',
  streak: 'өдөр дараалан',
  learnedWords: 'тогтоосон үг',
  learningWords: 'сурч буй үг',
  examHint: 'Өдрөө оруулаад амжих эсэхээ хараарай',
  calendarTitle: 'Хичээллэсэн өдрүүд',
  notStudied: 'хичээллээгүй',
  levelsTitle: 'Сурсан үгс',
  learned: 'Тогтоосон, мэддэг',
  learning: 'Сурч буй',
  retentionTitle: 'Тогтоолт',
  noRetention:
    'Сурсан үгсээ давтаж эхэлмэгц хэдэн хувийг нь санаж байгаа тань энд гарна.',
  forecastTitle: 'Ирэх 14 хоногийн давталт',
  noForecast: 'Шинэ үг сурмагц давтах өдрүүд нь энд гарна.',
  hardestTitle: 'Хамгийн хэцүү үгс',
  noHardestWords: 'Давталтын үеэр мартсан үгс тань энд цугларна.',
  practiceHardest: 'Хэцүү үгсээ бататгах',
  formatForecastSummary: (todayCount, totalCount) =>
    `Өнөөдөр ${todayCount}, нийт ${totalCount} үг`,
  formatLapses: count => `${count} удаа мартсан`,
  formatMonthSummary: (dayCount, xp) =>
    dayCount > 0
      ? `${dayCount} өдөр хичээллэж, ${xp} XP цуглуулсан`
      : 'Энэ сард хичээллээгүй байна',
  formatRetention: ({reviewCount, recalledCount}) =>
    `Сүүлийн 30 хоногт ${reviewCount} карт давтсанаас ${recalledCount} картыг нь санажээ.`,
  formatWordCount: count => `${count} үг`,
};
