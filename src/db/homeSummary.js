import {getLocalDate, getStartOfNextDay, listWeekDates} from '../domain/dates';
import {getSelectedLevel} from '../domain/levels';
import {getDailyTotals, getStreak, listDailyTotals} from './dailyTotals';
import {listLevelProgress} from './levelProgress';
import {getSettings} from './settings';
import {countDueCards, hasBacklog, listNewCardIds} from './studyQueue';

export const countCardsDueTomorrow = async (database, now) =>
  countDueCards(database, {
    settings: await getSettings(database),
    now: getStartOfNextDay(now),
  });

export const getHomeSummary = async (database, now) => {
  const settings = await getSettings(database);
  const today = getLocalDate(now);
  const weekDates = listWeekDates(today);
  const [streak, todayTotals, weekTotals, dueCount, newCardIds, levels] =
    await Promise.all([
      getStreak(database, today),
      getDailyTotals(database, today),
      listDailyTotals(database, weekDates[0], today),
      countDueCards(database, {settings, now}),
      listNewCardIds(database, {settings, now}),
      listLevelProgress(
        database,
        settings.targets.map(lang => ({
          lang,
          level: getSelectedLevel(lang, settings),
        })),
        settings,
      ),
    ]);
  return {
    streak,
    todayXp: todayTotals.xp,
    dueCount,
    hasBacklog: await hasBacklog(database, {settings, now}),
    newCount: newCardIds.length,
    week: weekDates.map(localDate => ({
      localDate,
      isToday: localDate === today,
      isStudied: weekTotals.some(totals => totals.localDate === localDate),
    })),
    levels,
  };
};
