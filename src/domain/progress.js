import {addDays, getLocalTime} from './dates';
import {sumValues} from './lists';

export const FORECAST_DAY_COUNT = 14;
export const RETENTION_DAY_COUNT = 30;

/** Retention is the share of reviews that passed, without first grades. Null with no review. */
export const summarizeRetention = dailyTotals => {
  const reviewCount = sumValues(
    dailyTotals.map(totals => totals.cardCount - totals.newCardCount),
  );
  const recalledCount = sumValues(
    dailyTotals.map(totals => totals.recalledCount),
  );
  return {
    reviewCount,
    recalledCount,
    percent:
      reviewCount > 0 ? Math.round((100 * recalledCount) / reviewCount) : null,
  };
};

/** Counts `cards` by due date, from `today` on. Overdue cards count for today. */
export const buildForecast = (cards, today) =>
  Array.from({length: FORECAST_DAY_COUNT}, (_, dayIndex) => {
    const localDate = addDays(today, dayIndex);
    const startTime = dayIndex === 0 ? 0 : getLocalTime(localDate, '00:00');
    const endTime = getLocalTime(addDays(localDate, 1), '00:00');
    const dueCards = cards.filter(
      ({dueAt}) => dueAt >= startTime && dueAt < endTime,
    );
    return {localDate, dueCount: dueCards.length};
  });
