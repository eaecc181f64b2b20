import {mkdtempSync, symlinkSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {Database} from 'node-sqlite3-wasm';
import {prepareDatabase} from '../src/db/prepareDatabase';

export const DICTIONARY_PATH = path.resolve(
  __dirname,
  '../assets/generated/dictionary.db',
);

export const createTemporaryPath = fileName =>
  path.join(mkdtempSync(path.join(tmpdir(), 'toti-')), fileName);

// node-sqlite3-wasm locks a file by its path, even to read, so each process uses its own link.
const linkedDictionaryPath = createTemporaryPath('dictionary.db');
symlinkSync(DICTIONARY_PATH, linkedDictionaryPath);

/** Opens real SQLite behind the methods of an expo-sqlite handle that the app uses. */
export const openSqlite = filePath => {
  const connection = new Database(filePath);
  return {
    execAsync: async sql => connection.exec(sql),
    runAsync: async (sql, parameters) => connection.run(sql, parameters),
    getAllAsync: async (sql, parameters) => connection.all(sql, parameters),
    getFirstAsync: async (sql, parameters) => connection.get(sql, parameters),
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
  dictionaryPath = linkedDictionaryPath,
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
