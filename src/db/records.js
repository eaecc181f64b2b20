// Reads and writes of any synced record type. Callers of the writes hold a transaction.
import {RECORD_TYPES} from './recordTypes';

/** Converts a table row to the record's JSON form. */
export const parseRecord = (recordType, row) => {
  const {
    fields,
    jsonFields = [],
    booleanFields = [],
  } = RECORD_TYPES[recordType];
  const record = {
    id: row.id,
    updatedAt: row.updatedAt,
    deleted: Boolean(row.deleted),
  };
  for (const field of fields) {
    record[field] = row[field];
  }
  for (const field of jsonFields) {
    record[field] = JSON.parse(row[field]);
  }
  for (const field of booleanFields) {
    record[field] = Boolean(row[field]);
  }
  return record;
};

/** Lists the live records among `ids`, in no particular order. */
export const listRecords = async (database, recordType, ids) => {
  const rows = await database.getAllAsync(
    `SELECT * FROM ${recordType} WHERE id IN (SELECT value FROM json_each(?)) AND NOT deleted`,
    [JSON.stringify(ids)],
  );
  return rows.map(row => parseRecord(recordType, row));
};

/** Builds the statement that upserts the JSON array `$records`. The options are SQL expressions. */
const buildUpsert = (
  recordType,
  {updatedAt, sequence, replacementUpdatedAt, replaceIf},
) => {
  const {fields, jsonFields = []} = RECORD_TYPES[recordType];
  const columns = ['deleted', ...fields];
  const values = columns.map(
    column =>
      `record.value ${jsonFields.includes(column) ? '->' : '->>'} '${column}'`,
  );
  return `
    INSERT INTO ${recordType} AS existing (id, updatedAt, sequence, ${columns.join()})
    SELECT record.value ->> 'id', ${updatedAt}, ${sequence}, ${values.join()}
    FROM json_each($records) AS record, syncMetadata WHERE true
    ON CONFLICT (id) DO UPDATE SET
      updatedAt = ${replacementUpdatedAt},
      sequence = excluded.sequence,
      ${columns.map(column => `${column} = excluded.${column}`).join()}
    WHERE ${replaceIf}`;
};

/** Stores local changes: stamps `updatedAt` in server time and queues each record for sync. */
export const writeRecords = async (database, recordType, records) => {
  const statement = buildUpsert(recordType, {
    updatedAt: '$now + clockOffsetMs',
    sequence: 'lastSequence + record.key + 1',
    replacementUpdatedAt: 'max(excluded.updatedAt, existing.updatedAt + 1)',
    replaceIf: RECORD_TYPES[recordType].isDeletionFinal
      ? 'NOT existing.deleted'
      : 'true',
  });
  await database.runAsync(statement, {
    $records: JSON.stringify(
      records.map(record => ({deleted: false, ...record})),
    ),
    $now: Date.now(),
  });
  await database.runAsync(
    'UPDATE syncMetadata SET lastSequence = lastSequence + ?',
    [records.length],
  );
};

/** Marks the live records among `ids` as deleted. */
export const deleteRecords = async (database, recordType, ids) => {
  const records = await listRecords(database, recordType, ids);
  await writeRecords(
    database,
    recordType,
    records.map(record => ({...record, deleted: true})),
  );
};

/** Stores records from the server, except where the local row would win there. */
export const mergeRemoteRecords = (database, recordType, records) => {
  const statement = buildUpsert(recordType, {
    updatedAt: "record.value ->> 'updatedAt'",
    sequence: 'NULL',
    replacementUpdatedAt: 'excluded.updatedAt',
    replaceIf: RECORD_TYPES[recordType].isDeletionFinal
      ? '(excluded.deleted, excluded.updatedAt) >= (existing.deleted, existing.updatedAt)'
      : 'excluded.updatedAt >= existing.updatedAt',
  });
  return database.runAsync(statement, {$records: JSON.stringify(records)});
};
