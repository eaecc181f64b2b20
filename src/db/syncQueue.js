// The outgoing queue: the rows whose sequence number is above the last acknowledged one.
import {parseRecord} from './records';
import {RECORD_TYPE_NAMES} from './recordTypes';
import {runTransaction} from './transactions';

const PENDING_ROWS = RECORD_TYPE_NAMES.map(
  name =>
    `SELECT '${name}' AS recordType, sequence FROM ${name} WHERE sequence > $acknowledged`,
).join(' UNION ALL ');

export const getSyncMetadata = database =>
  database.getFirstAsync('SELECT * FROM syncMetadata');

export const countPendingRecords = async (database, acknowledgedSequence) => {
  const row = await database.getFirstAsync(
    `SELECT count(*) AS recordCount FROM (${PENDING_ROWS})`,
    {
      $acknowledged: acknowledgedSequence,
    },
  );
  return row.recordCount;
};

/** Reads the oldest queued records. The transaction keeps uncommitted rows out of the batch. */
export const readPendingBatch = (database, acknowledgedSequence, batchSize) =>
  runTransaction(database, async () => {
    const ranges = await database.getAllAsync(
      `SELECT recordType, max(sequence) AS lastSequence
       FROM (${PENDING_ROWS} ORDER BY sequence LIMIT $batchSize) GROUP BY recordType`,
      {$acknowledged: acknowledgedSequence, $batchSize: batchSize},
    );
    const changes = {};
    for (const {recordType, lastSequence} of ranges) {
      const rows = await database.getAllAsync(
        `SELECT * FROM ${recordType} WHERE sequence > ? AND sequence <= ?`,
        [acknowledgedSequence, lastSequence],
      );
      changes[recordType] = rows.map(row => parseRecord(recordType, row));
    }
    return {
      changes,
      lastSequence: Math.max(
        acknowledgedSequence,
        ...ranges.map(range => range.lastSequence),
      ),
    };
  });

/** Queues `{recordType, id}` keys again. `updatedAt` is kept unless `maxUpdatedAt` is lower. */
export const requeueRecords = (
  database,
  keys,
  maxUpdatedAt = Number.MAX_SAFE_INTEGER,
) =>
  runTransaction(database, async () => {
    for (const recordType of RECORD_TYPE_NAMES) {
      const ids = keys
        .filter(key => key.recordType === recordType)
        .map(key => key.id);
      await database.runAsync(
        `UPDATE ${recordType}
         SET sequence = lastSequence + ids.key + 1, updatedAt = min(updatedAt, ?)
         FROM json_each(?) AS ids, syncMetadata WHERE ${recordType}.id = ids.value`,
        [maxUpdatedAt, JSON.stringify(ids)],
      );
      await database.runAsync(
        'UPDATE syncMetadata SET lastSequence = lastSequence + ?',
        [ids.length],
      );
    }
  });

export const requeueAllRecords = database =>
  runTransaction(database, async () => {
    for (const recordType of RECORD_TYPE_NAMES) {
      await database.runAsync(
        `UPDATE ${recordType} SET sequence = lastSequence + rowNumber
         FROM (SELECT id, row_number() OVER () AS rowNumber FROM ${recordType}) AS ids, syncMetadata
         WHERE ${recordType}.id = ids.id`,
      );
      await database.runAsync(
        `UPDATE syncMetadata SET lastSequence = lastSequence + (SELECT count(*) FROM ${recordType})`,
      );
    }
  });
