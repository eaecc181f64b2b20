import {
  addDays,
  countCalendarDays,
  getLocalDate,
  getLocalTime,
} from '../domain/dates';
import {calculateExamPace} from '../domain/examPace';
import {getSelectedLevel} from '../domain/levels';
import {getDailyTotals} from './dailyTotals';
import {IS_UNSTARTED, listLevelDeckIds, SAVED_DECK_ID} from './deckCards';
import {getSettings} from './settings';

/** Counts the unstarted cards of `deckIds`, and the unstarted own and saved words outside them. */
const countUnstartedCards = (database, deckIds) =>
  database.getFirstAsync(
    `WITH remaining AS NOT MATERIALIZED (
       SELECT cardId FROM deckCards
       WHERE deckId IN (SELECT value FROM json_each($deckIds)) AND ${IS_UNSTARTED}
     )
     SELECT (SELECT count(*) FROM remaining) AS remainingCount, count(*) AS savedCount
     FROM deckCards WHERE deckId = '${SAVED_DECK_ID}' AND ${IS_UNSTARTED}
       AND NOT EXISTS (SELECT 1 FROM remaining WHERE cardId = deckCards.cardId)`,
    {$deckIds: JSON.stringify(deckIds)},
  );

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
  const [{remainingCount, savedCount}, todayTotals] = await Promise.all([
    countUnstartedCards(
      database,
      listLevelDeckIds(
        {lang, minLevel: firstLevel, maxLevel: exam.level},
        settings,
      ),
    ),
    getDailyTotals(database, today),
  ]);
  const dayCount = countCalendarDays(now, getLocalTime(exam.date, '12:00'));
  const pace = calculateExamPace({
    workload: {
      remainingCount,
      savedCount,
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
