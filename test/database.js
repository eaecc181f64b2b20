import {mkdtempSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {DatabaseSync} from '@photostructure/sqlite';
import {prepareDatabase} from '../src/db/prepareDatabase';

export const DICTIONARY_PATH = path.resolve(
  __dirname,
  '../assets/generated/dictionary.db',
);

export const createTemporaryPath = fileName =>
  path.join(mkdtempSync(path.join(tmpdir(), 'toti-')), fileName);

/**
 * Opens native SQLite behind the methods of an expo-sqlite handle that the app uses. As on a phone,
 * temporary tables are in memory, each call prepares its statement, and rows are plain objects.
 */
export const openSqlite = (filePath = ':memory:') => {
  const connection = new DatabaseSync(filePath);
  connection.exec('PRAGMA temp_store = MEMORY');
  const getAllAsync = async (sql, parameters = []) =>
    connection
      .prepare(sql)
      .all(...[parameters].flat())
      .map(row => ({...row}));
  return {
    execAsync: async sql => connection.exec(sql),
    runAsync: async (sql, parameters = []) =>
      connection.prepare(sql).run(...[parameters].flat()),
    getAllAsync,
    getFirstAsync: async (sql, parameters) =>
      (await getAllAsync(sql, parameters))[0] ?? null,
    closeAsync: async () => connection.close(),
    withTransactionAsync: async task => {
      connection.exec('BEGIN');
      try {
        await task();
        connection.exec('COMMIT');
      } catch (error) {
        connection.exec('ROLLBACK');
        throw error;
      }
    },
  };
};

/** Creates a migrated account database, in memory unless `filePath` is set. */
export const createTestDatabase = async ({
  filePath,
  dictionaryPath = DICTIONARY_PATH,
} = {}) => {
  const database = openSqlite(filePath);
  await prepareDatabase(database, dictionaryPath);
  return database;
};

export const findEntryId = async (database, headword) => {
  const row = await database.getFirstAsync(
    'SELECT id FROM dictionary.entries WHERE headword = ? ORDER BY id',
    [headword],
  );
  return row.id;
};

export const listLevelEntryIds = async (database, syllabus, level) => {
  const rows = await database.getAllAsync(
    'SELECT entryId FROM dictionary.levelEntries WHERE syllabus = ? AND level = ? ORDER BY entryId',
    [syllabus, level],
  );
  return rows.map(row => row.entryId);
};

/** Maps each table of an account's database to its rows. */
export const readAllTables = async database => {
  const tables = await database.getAllAsync(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  const rowsByTable = {};
  for (const {name} of tables) {
    rowsByTable[name] = await database.getAllAsync(`SELECT * FROM ${name}`);
  }
  return rowsByTable;
};
