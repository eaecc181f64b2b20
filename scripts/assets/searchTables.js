import {listEntryKeys} from '../../src/domain/searchTerms';
import {insertRows} from './insertRows';

export const writeSearchTables = (database, entries) => {
  // The levels are repeated here so that a search filters and ranks without a join.
  database.exec(`
    CREATE TABLE searchTerms (
      lang TEXT, field INTEGER, term TEXT, isInfix INTEGER, entryId TEXT, spelling TEXT NOT NULL,
      hskV3 INTEGER, hskV2 INTEGER, cefr INTEGER,
      PRIMARY KEY (lang, field, term, isInfix, entryId) ON CONFLICT IGNORE
    ) WITHOUT ROWID`);
  insertRows(
    database,
    'searchTerms',
    entries.flatMap(entry => {
      const {hskV3 = null, hskV2 = null, cefr = null} = entry.levels;
      return listEntryKeys(entry).map(
        ({field, term, spelling, isInfix = false}) => [
          entry.lang,
          field,
          term,
          Number(isInfix),
          entry.id,
          spelling,
          hskV3,
          hskV2,
          cefr,
        ],
      );
    }),
  );
};
