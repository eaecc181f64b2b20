// Reads daily totals and cards, never review logs, so the cost does not grow with the history.
import {addDays, getLocalDate, getLocalTime} from '../domain/dates';
import {LEVELS} from '../domain/levels';
import {
  buildForecast,
  FORECAST_DAY_COUNT,
  RETENTION_DAY_COUNT,
  summarizeRetention,
} from '../domain/progress';
import {getStreak, listDailyTotals} from './dailyTotals';
import {listLevelProgress} from './levelProgress';
import {getSettings} from './settings';
import {listStudyItems} from './studyItems';
import {buildActiveCardSource, listDueTimes} from './studyQueue';

const HARDEST_WORD_COUNT = 10;

const listHardestItems = async (database, settings) => {
  const {source, parameters} = buildActiveCardSource({settings});
  const rows = await database.getAllAsync(
    `SELECT id FROM ${source} AND lapses > 0
     ORDER BY lapses DESC, ease LIMIT ${HARDEST_WORD_COUNT}`,
    parameters,
  );
  return listStudyItems(
    database,
    rows.map(row => row.id),
  );
};

export const getProgressSummary = async (database, now) => {
  const settings = await getSettings(database);
  const today = getLocalDate(now);
  const lastForecastDate = addDays(today, FORECAST_DAY_COUNT - 1);
  const [streak, recentTotals, dueCards, hardestItems, levels] =
    await Promise.all([
      getStreak(database, today),
      listDailyTotals(database, addDays(today, 1 - RETENTION_DAY_COUNT), today),
      listDueTimes(database, {
        settings,
        now: getLocalTime(lastForecastDate, '12:00'),
      }),
      listHardestItems(database, settings),
      listLevelProgress(
        database,
        settings.targets.flatMap(lang => LEVELS.map(level => ({lang, level}))),
        settings,
      ),
    ]);
  return {
    today,
    streak,
    levels,
    retention: summarizeRetention(recentTotals),
    forecast: buildForecast(dueCards, today),
    hardestItems,
  };
};
