// Stores what a sync pulls, and recomputes the data that derives from it.
import {listAffectedDates, updateDailyTotals} from './dailyTotals';
import {mergeRemoteRecords} from './records';
import {RECORD_TYPE_NAMES} from './recordTypes';
import {replayCards} from './reviews';
import {runTransaction} from './transactions';

// These bound memory, and the time for which a grade can wait behind a transaction.
const CARD_CHUNK_SIZE = 200;
const DATE_CHUNK_SIZE = 20;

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

/** Empties `table`. Each transaction passes one chunk of its keys to `recomputeKeys`. */
const processStaleKeys = async (
  database,
  {table, column, chunkSize, recomputeKeys},
) => {
  const processChunk = async () => {
    const rows = await database.getAllAsync(
      `DELETE FROM ${table} WHERE ${column} IN (SELECT * FROM ${table} LIMIT ?) RETURNING *`,
      [chunkSize],
    );
    await recomputeKeys(
      database,
      rows.map(row => row[column]),
    );
    return rows.length;
  };
  let keyCount;
  do {
    keyCount = await runTransaction(database, processChunk);
  } while (keyCount === chunkSize);
};

/** Call when a pull is complete: before that, a card's logs can be partial. */
export const recomputeStaleData = async database => {
  await processStaleKeys(database, {
    table: 'staleCards',
    column: 'id',
    chunkSize: CARD_CHUNK_SIZE,
    recomputeKeys: replayCards,
  });
  await processStaleKeys(database, {
    table: 'staleDates',
    column: 'localDate',
    chunkSize: DATE_CHUNK_SIZE,
    recomputeKeys: updateDailyTotals,
  });
};
