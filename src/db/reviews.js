import {v7 as createUuid} from 'uuid';
import {getCardSource} from '../domain/cardIds';
import {getLocalDate} from '../domain/dates';
import {indexById} from '../domain/lists';
import {gradeCard, NEW_CARD_SCHEDULE, replayLogs} from '../domain/scheduling';
import {
  addLogToTotals,
  listAffectedDates,
  updateDailyTotals,
} from './dailyTotals';
import {listRecords, writeRecords} from './records';
import {runTransaction} from './transactions';

// A card has no row until its first grade.
const createCard = cardId => ({
  id: cardId,
  ...getCardSource(cardId),
  ...NEW_CARD_SCHEDULE,
});

/** Rewrites each card whose schedule differs from its logs. The caller holds a transaction. */
export const replayCards = async (database, cardIds) => {
  if (cardIds.length === 0) {
    return;
  }
  const storedCards = indexById(await listRecords(database, 'cards', cardIds));
  const histories = await database.getAllAsync(
    `SELECT ids.value AS cardId, (
       SELECT json_group_array(
         json_object('id', id, 'grade', grade, 'reviewedAt', reviewedAt, 'localDate', localDate))
       FROM reviewLogs WHERE cardId = ids.value AND NOT deleted
     ) AS logs
     FROM json_each(?) AS ids`,
    [JSON.stringify(cardIds)],
  );
  const changedCards = histories.flatMap(({cardId, logs}) => {
    const card = storedCards.get(cardId) ?? createCard(cardId);
    const schedule = replayLogs(JSON.parse(logs));
    const isCurrent = Object.keys(schedule).every(
      field => card[field] === schedule[field],
    );
    return isCurrent ? [] : [{...card, ...schedule}];
  });
  await writeRecords(database, 'cards', changedCards);
};

const recomputeCardAndTotals = async (database, changedLog) => {
  await replayCards(database, [changedLog.cardId]);
  await updateDailyTotals(
    database,
    await listAffectedDates(database, [changedLog]),
  );
};

/** Saves a grade and returns its ReviewLog, or null if the card was already graded that day. */
export const recordGrade = (database, {cardId, grade, now}) =>
  runTransaction(database, async () => {
    const localDate = getLocalDate(now);
    const {nextDate} = await database.getFirstAsync(
      `SELECT min(localDate) AS nextDate FROM reviewLogs
       WHERE cardId = ? AND localDate >= ? AND NOT deleted`,
      [cardId, localDate],
    );
    if (nextDate === localDate) {
      return null;
    }
    const [card = createCard(cardId)] = await listRecords(database, 'cards', [
      cardId,
    ]);
    const gradedCard = gradeCard(card, grade, now);
    const log = {
      // Time-ordered, so that a day's logs share a few pages of the table.
      id: createUuid(),
      cardId,
      grade,
      reviewedAt: now,
      localDate,
      prevInterval: card.intervalDays,
      newInterval: gradedCard.intervalDays,
    };
    await writeRecords(database, 'reviewLogs', [log]);
    await writeRecords(database, 'cards', [gradedCard]);
    if (nextDate || card.lastReviewedAt >= now) {
      // The device's date or clock is behind an earlier grade.
      await recomputeCardAndTotals(database, log);
    } else {
      await addLogToTotals(database, log);
    }
    return log;
  });

export const undoGrade = (database, log) =>
  runTransaction(database, async () => {
    await writeRecords(database, 'reviewLogs', [{...log, deleted: true}]);
    await recomputeCardAndTotals(database, log);
  });
