import {insertRows} from './insertRows';

export const writeEntryTables = (database, entries) => {
  database.exec(`
    CREATE TABLE entries (
      id TEXT PRIMARY KEY, lang TEXT NOT NULL, headword TEXT NOT NULL, traditional TEXT,
      pinyin TEXT, ipa TEXT, meaningMn TEXT NOT NULL,
      details TEXT NOT NULL -- JSON with the other DictEntry fields
    );
    CREATE TABLE levelEntries (
      syllabus TEXT, level INTEGER, entryId TEXT, PRIMARY KEY (syllabus, level, entryId)
    ) WITHOUT ROWID;`);
  insertRows(
    database,
    'entries',
    entries.map(
      ({
        id,
        lang,
        headword,
        traditional,
        pinyin,
        ipa,
        meaningMn,
        ...details
      }) => [
        id,
        lang,
        headword,
        traditional,
        pinyin,
        ipa,
        meaningMn,
        JSON.stringify(details),
      ],
    ),
  );
  insertRows(
    database,
    'levelEntries',
    entries.flatMap(({id, levels}) =>
      Object.entries(levels).map(([syllabus, level]) => [syllabus, level, id]),
    ),
  );
};
