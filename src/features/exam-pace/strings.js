import calendarStrings from '../../components/calendarStrings';
import {MAX_DAILY_GOAL} from '../../domain/settings';

export default {
  levelQuestion: 'Аль түвшний шалгалт вэ?',
  englishLevelHint: 'Ойролцоогоор IELTS 4–5 нь B1, 5.5–6.5 нь B2, 7–8 нь C1.',
  dateQuestion: 'Хэзээ өгөх вэ?',
  selectDate: 'Өдрөө сонгоорой',
  editExam: 'Шалгалтаа өөрчлөх',
  removeExam: 'Шалгалтыг хасах',
  removeTitle: 'Шалгалтыг хасах уу?',
  removeMessage: 'Өдрийн зорилго, сурсан ахиц тань хэвээр үлдэнэ.',
  remove: 'Хасах',
  remainingWords: 'үг үлдсэн',
  currentGoal: 'одоогийн зорилго',
  requiredGoal: 'хэрэгтэй зорилго',
  sharedGoal: 'Өдрийн зорилго хоёр хэлэнд тэнцүү хуваагддагийг тооцсон.',
  explanations: {
    onTime: ({finishDate}) =>
      `Өдөр бүр зорилгодоо хүрвэл ${calendarStrings.formatDay(finishDate)} гэхэд бүх үгийг үзэж дуусна.`,
    late: ({uncoveredCount, requiredGoal}) =>
      `Одоогийн хурдаар ${uncoveredCount} үг үзэж амжихгүй. Өдөрт ${requiredGoal} шинэ үг сурвал амжина.`,
    unreachable: ({uncoveredCount}) =>
      `Одоогийн хурдаар ${uncoveredCount} үг үлдэнэ. Өдөрт ${MAX_DAILY_GOAL} үг сурсан ч бүгдийг амжихгүй тул түгээмэл үгсээс нь эхэлнэ.`,
    covered: () => 'Шалгалт хүртэл өдөр бүр давтаад байгаарай.',
    levelSkipped: () =>
      'Та өгөх шалгалтаасаа дээгүүр түвшний үгсийг сурч байна.',
    today: () => 'Амжилт хүсье!',
    past: () => 'Дараагийн шалгалтынхаа өдрийг оруулаарай.',
  },
  formatCalculate: localDate =>
    `Тооцоолох · ${calendarStrings.formatDay(localDate)}`,
  formatDayCountCaption: (dayCount, localDate) =>
    `${dayCount < 0 ? 'өдрийн өмнө' : 'өдөр үлдлээ'}\n${calendarStrings.formatDay(localDate)}`,
  formatLevelRange: (firstLevel, lastLevel) =>
    `${firstLevel} – ${lastLevel} түвшний үзээгүй үгсийг тооцсон.`,
  formatSelectLevel: level => `${level} түвшнээс сурах`,
};
