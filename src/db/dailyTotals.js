import {calculateStreak, getCurrentStreak} from '../domain/streak';
import {MIN_PASSING_GRADE} from '../domain/scheduling';
import {CHARACTER_XP, NEW_CARD_XP, REVIEW_XP} from '../domain/xp';

const EMPTY_TOTALS = {
  xp: 0,
  cardCount: 0,
  newCardCount: 0,
  recalledCount: 0,
  gameCount: 0,
};
const IS_SELECTED_DATE =
  'localDate IN (SELECT value FROM json_each($localDates))';

// An event is (localDate, xp, isCard, isNewCard, isRecalled, isGame). A card is recalled if it was
// not new and its first grade of the day passed: SQLite takes `grade` from the row of min(reviewedAt).
const buildReviewEventQuery = logCondition => `
  WITH firstGrades AS MATERIALIZED (
    SELECT localDate, grade, min(reviewedAt), NOT EXISTS (
      SELECT 1 FROM reviewLogs AS earlier
      WHERE earlier.cardId = logs.cardId AND earlier.localDate < logs.localDate
        AND NOT earlier.deleted
    ) AS isNew
    FROM reviewLogs AS logs WHERE ${logCondition} AND NOT deleted GROUP BY localDate, cardId
  )
  SELECT localDate, iif(isNew, ${NEW_CARD_XP}, ${REVIEW_XP}), 1, isNew,
    NOT isNew AND grade >= ${MIN_PASSING_GRADE}, 0
  FROM firstGrades`;

const DATE_EVENT_QUERY = `
  ${buildReviewEventQuery(IS_SELECTED_DATE)}
  UNION ALL
  SELECT localDate, xp, 0, 0, 0, 1 FROM gameResults WHERE ${IS_SELECTED_DATE} AND NOT deleted
  UNION ALL
  SELECT localDate, ${CHARACTER_XP}, 0, 0, 0, 0
  FROM writingAttempts WHERE ${IS_SELECTED_DATE} AND NOT deleted GROUP BY localDate, char`;

/** Returns the `{streak}` of each changed row, which is 0 in a new row. */
const addEventsToTotals = (database, eventQuery, parameters) =>
  database.getAllAsync(
    `WITH events (localDate, xp, isCard, isNewCard, isRecalled, isGame) AS (${eventQuery})
     INSERT INTO dailyTotals (localDate, xp, cardCount, newCardCount, recalledCount, gameCount)
     SELECT localDate, sum(xp), sum(isCard), sum(isNewCard), sum(isRecalled), sum(isGame)
     FROM events GROUP BY localDate
     ON CONFLICT DO UPDATE SET
       xp = xp + excluded.xp,
       cardCount = cardCount + excluded.cardCount,
       newCardCount = newCardCount + excluded.newCardCount,
       recalledCount = recalledCount + excluded.recalledCount,
       gameCount = gameCount + excluded.gameCount
     RETURNING streak`,
    parameters,
  );

const updateStreaks = async (database, firstDate) => {
  let previousDay = await database.getFirstAsync(
    'SELECT localDate, streak FROM dailyTotals WHERE localDate < ? ORDER BY localDate DESC LIMIT 1',
    [firstDate],
  );
  const days = await database.getAllAsync(
    'SELECT localDate FROM dailyTotals WHERE localDate >= ? ORDER BY localDate',
    [firstDate],
  );
  const streakByDate = {};
  for (const {localDate} of days) {
    previousDay = {localDate, streak: calculateStreak(previousDay, localDate)};
    streakByDate[localDate] = previousDay.streak;
  }
  await database.runAsync(
    'UPDATE dailyTotals SET streak = value FROM json_each(?) WHERE localDate = key',
    [JSON.stringify(streakByDate)],
  );
};

/**
 * Lists the dates whose totals depend on `logs`: each log's own, and its card's next review date,
 * since a late or undone log changes the date on which the card counts as new.
 */
export const listAffectedDates = async (database, logs) => {
  const rows = await database.getAllAsync(
    `SELECT DISTINCT (
       SELECT min(localDate) FROM reviewLogs
       WHERE cardId = log.value ->> 0 AND localDate > log.value ->> 1 AND NOT deleted
     ) AS localDate
     FROM json_each(?) AS log`,
    [JSON.stringify(logs.map(log => [log.cardId, log.localDate]))],
  );
  return [...logs, ...rows].map(({localDate}) => localDate).filter(Boolean);
};

/** Recomputes the totals of `localDates` from their records. The caller holds a transaction. */
export const updateDailyTotals = async (database, localDates) => {
  if (localDates.length === 0) {
    return;
  }
  const parameters = {$localDates: JSON.stringify(localDates)};
  await database.runAsync(
    `DELETE FROM dailyTotals WHERE ${IS_SELECTED_DATE}`,
    parameters,
  );
  await addEventsToTotals(database, DATE_EVENT_QUERY, parameters);
  await updateStreaks(database, [...localDates].sort()[0]);
};

/** Adds a stored log whose date is later than its card's others. The caller holds a transaction. */
export const addLogToTotals = async (database, {id, localDate}) => {
  const [{streak}] = await addEventsToTotals(
    database,
    buildReviewEventQuery('id = ?'),
    [id],
  );
  if (streak === 0) {
    await updateStreaks(database, localDate);
  }
};

/** Lists the totals of the study days from `firstDate` to `lastDate`, both included. */
export const listDailyTotals = (database, firstDate, lastDate) =>
  database.getAllAsync(
    'SELECT * FROM dailyTotals WHERE localDate BETWEEN ? AND ? ORDER BY localDate',
    [firstDate, lastDate],
  );

export const getDailyTotals = async (database, localDate) => {
  const [totals = EMPTY_TOTALS] = await listDailyTotals(
    database,
    localDate,
    localDate,
  );
  return totals;
};

export const getStreak = async (database, today) => {
  const lastStudyDay = await database.getFirstAsync(
    'SELECT localDate, streak FROM dailyTotals WHERE localDate <= ? ORDER BY localDate DESC LIMIT 1',
    [today],
  );
  return getCurrentStreak(lastStudyDay, today);
};
