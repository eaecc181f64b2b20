import {
  addDays,
  countCalendarDays,
  getLocalDate,
  getLocalTime,
} from '../domain/dates';
import {calculateExamPace} from '../domain/examPace';
import {getSelectedLevel, getSyllabus} from '../domain/levels';
import {getDailyTotals} from './dailyTotals';
import {getSettings} from './settings';
import {listNewLevelCardIds, listNewSavedCardIds, NO_LIMIT} from './studyQueue';

/** Returns the pace toward the exam of `lang`, or null if none is set. */
export const getExamPace = async (database, {lang, now}) => {
  const settings = await getSettings(database);
  const exam = settings[`${lang}Exam`];
  if (!exam) {
    return null;
  }
  const today = getLocalDate(now);
  const selectedLevel = getSelectedLevel(lang, settings);
  const firstLevel = Math.min(selectedLevel, exam.level);
  const [entryIds, savedCardIds, todayTotals] = await Promise.all([
    listNewLevelCardIds(database, {
      syllabus: getSyllabus(lang, settings),
      minLevel: firstLevel,
      maxLevel: exam.level,
      limit: NO_LIMIT,
    }),
    listNewSavedCardIds(database, {limit: NO_LIMIT}),
    getDailyTotals(database, today),
  ]);
  const remainingCount = entryIds.length;
  const dayCount = countCalendarDays(now, getLocalTime(exam.date, '12:00'));
  const pace = calculateExamPace({
    workload: {
      remainingCount,
      savedCount: new Set([...savedCardIds, ...entryIds]).size - remainingCount,
      startedTodayCount: todayTotals.newCardCount,
      languageCount: settings.targets.length,
    },
    dailyGoal: settings.dailyGoal,
    dayCount,
    isLevelSkipped: selectedLevel > exam.level,
  });
  return {
    ...pace,
    exam,
    firstLevel,
    dayCount,
    remainingCount,
    finishDate: addDays(today, pace.requiredDayCount - 1),
  };
};
