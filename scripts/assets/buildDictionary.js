import {rmSync} from 'node:fs';
import {Database} from 'node-sqlite3-wasm';
import {writeEntryTables} from './entryTables';
import {writeSearchTables} from './searchTables';
import {writeStrokeTables} from './strokeTables';

export const buildDictionary = (outputPath, entries) => {
  const database = new Database();
  database.exec('BEGIN');
  writeEntryTables(database, entries);
  writeSearchTables(database, entries);
  writeStrokeTables(database, entries);
  database.exec('COMMIT');
  rmSync(outputPath, {force: true});
  database.run('VACUUM INTO ?', [outputPath]);
  database.close();
};
