import {hash} from 'node:crypto';
import {insertRows} from './insertRows';

export const writeEntryTables = (database, entries) => {
  database.exec(`
    CREATE TABLE entries (
      id TEXT PRIMARY KEY, lang TEXT NOT NULL, headword TEXT NOT NULL, traditional TEXT,
      pinyin TEXT, ipa TEXT, meaningMn TEXT NOT NULL, levels TEXT NOT NULL,
      details TEXT NOT NULL -- JSON with the other DictEntry fields
    );
    CREATE TABLE levelEntries (
      syllabus TEXT, level INTEGER, entryId TEXT, PRIMARY KEY (entryId, syllabus)
    ) WITHOUT ROWID;
    CREATE TABLE levelMetadata (levelChecksum TEXT NOT NULL);`);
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
        levels,
        ...details
      }) => [
        id,
        lang,
        headword,
        traditional,
        pinyin,
        ipa,
        meaningMn,
        JSON.stringify(levels),
        JSON.stringify(details),
      ],
    ),
  );
  const levelRows = entries.flatMap(({id, levels}) =>
    Object.entries(levels).map(([syllabus, level]) => [syllabus, level, id]),
  );
  insertRows(database, 'levelEntries', levelRows);
  insertRows(database, 'levelMetadata', [
    [hash('sha256', JSON.stringify(levelRows))],
  ]);
};
