// Stores what a sync pulls, and recomputes the data that derives from it.
import {listAffectedDates, updateDailyTotals} from './dailyTotals';
import {mergeRemoteRecords} from './records';
import {RECORD_TYPE_NAMES} from './recordTypes';
import {replayCards} from './reviews';
import {runTransaction} from './transactions';

// Bounds memory, and the time for which a grade can wait behind the transaction.
const REPLAY_CHUNK_SIZE = 200;

const insertStaleKeys = (database, table, keys) =>
  database.runAsync(
    `INSERT OR IGNORE INTO ${table} SELECT value FROM json_each(?)`,
    [JSON.stringify(keys)],
  );

export const storePulledPage = (database, changes, clockOffsetMs) =>
  runTransaction(database, async () => {
    await database.runAsync('UPDATE syncMetadata SET clockOffsetMs = ?', [
      clockOffsetMs,
    ]);
    for (const recordType of RECORD_TYPE_NAMES) {
      if (changes[recordType].length > 0) {
        await mergeRemoteRecords(database, recordType, changes[recordType]);
      }
    }
    const {cards, reviewLogs, gameResults, writingAttempts} = changes;
    await insertStaleKeys(database, 'staleCards', [
      ...cards.map(card => card.id),
      ...reviewLogs.map(log => log.cardId),
    ]);
    await insertStaleKeys(database, 'staleDates', [
      ...(await listAffectedDates(database, reviewLogs)),
      ...[...gameResults, ...writingAttempts].map(record => record.localDate),
    ]);
  });

const replayStaleCardChunk = database =>
  runTransaction(database, async () => {
    const rows = await database.getAllAsync(
      'DELETE FROM staleCards WHERE id IN (SELECT id FROM staleCards LIMIT ?) RETURNING id',
      [REPLAY_CHUNK_SIZE],
    );
    await replayCards(
      database,
      rows.map(row => row.id),
    );
    return rows.length;
  });

/** Call when a pull is complete: before that, a card's logs can be partial. */
export const recomputeStaleData = async database => {
  let replayedCount;
  do {
    replayedCount = await replayStaleCardChunk(database);
  } while (replayedCount === REPLAY_CHUNK_SIZE);
  await runTransaction(database, async () => {
    const rows = await database.getAllAsync(
      'DELETE FROM staleDates RETURNING localDate',
    );
    await updateDailyTotals(
      database,
      rows.map(row => row.localDate),
    );
  });
};
