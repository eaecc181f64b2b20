import {rmSync} from 'node:fs';
import {DatabaseSync} from '@photostructure/sqlite';
import {writeEntryTables} from './entryTables';
import {writeSearchTables} from './searchTables';
import {writeStrokeTables} from './strokeTables';

export const buildDictionary = (outputPath, entries) => {
  const database = new DatabaseSync(':memory:');
  database.exec('BEGIN');
  writeEntryTables(database, entries);
  writeSearchTables(database, entries);
  writeStrokeTables(database, entries);
  database.exec('COMMIT');
  rmSync(outputPath, {force: true});
  database.prepare('VACUUM INTO ?').run(outputPath);
  database.close();
};
