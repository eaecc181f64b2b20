import {mkdtempSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {DatabaseSync} from '@photostructure/sqlite';
import {prepareDatabase} from '../src/db/prepareDatabase';
import {addStatementCache} from '../src/db/statementCache';

export const DICTIONARY_PATH = path.resolve(
  __dirname,
  '../assets/generated/dictionary.db',
);

export const createTemporaryPath = fileName =>
  path.join(mkdtempSync(path.join(tmpdir(), 'toti-')), fileName);

const prepareStatement = (connection, sql) => {
  const statement = connection.prepare(sql);
  // As in expo-sqlite, a later execution replaces the rows of an earlier one.
  let rows;
  return {
    executeAsync: async (parameters = []) => {
      rows = statement.all(...[parameters].flat());
      return {getAllAsync: async () => rows.map(row => ({...row}))};
    },
  };
};

/** Opens native SQLite behind the methods of an expo-sqlite handle that the app uses. */
export const openSqlite = (filePath = ':memory:') => {
  const connection = new DatabaseSync(filePath);
  // expo-sqlite is compiled with this default.
  connection.exec('PRAGMA temp_store = MEMORY');
  const runAsync = (sql, parameters) =>
    prepareStatement(connection, sql).executeAsync(parameters);
  const getAllAsync = async (sql, parameters) =>
    (await runAsync(sql, parameters)).getAllAsync();
  return {
    execAsync: async sql => connection.exec(sql),
    prepareAsync: async sql => prepareStatement(connection, sql),
    runAsync,
    getAllAsync,
    getFirstAsync: async (sql, parameters) =>
      (await getAllAsync(sql, parameters))[0] ?? null,
    closeAsync: async () => {
      // While cached statements exist, a close does not checkpoint.
      connection.exec('PRAGMA main.wal_checkpoint(TRUNCATE)');
      connection.close();
    },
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
  return addStatementCache(database);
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
