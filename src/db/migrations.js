// `sequence` is set by a local write and is null on a row that came from the server.
const createSyncedTable = (name, columns) => `
  CREATE TABLE ${name} (
    id TEXT PRIMARY KEY,
    updatedAt INTEGER NOT NULL,
    deleted INTEGER NOT NULL,
    sequence INTEGER,
    ${columns}
  ) WITHOUT ROWID;
  CREATE INDEX ${name}BySequence ON ${name} (sequence) WHERE sequence IS NOT NULL;`;

const CREATE_STUDY_TABLES = `
  ${createSyncedTable('settings', 'value TEXT NOT NULL')}

  ${createSyncedTable(
    'words',
    `lang TEXT NOT NULL, headword TEXT NOT NULL, reading TEXT NOT NULL, meaningMn TEXT NOT NULL,
     examples TEXT NOT NULL, sourceEntryId TEXT, createdAt INTEGER NOT NULL`,
  )}

  ${createSyncedTable('groups', 'name TEXT NOT NULL, lang TEXT NOT NULL, createdAt INTEGER NOT NULL')}

  ${createSyncedTable(
    'groupWords',
    `groupId TEXT NOT NULL, wordId TEXT, entryId TEXT, createdAt INTEGER NOT NULL,
     cardId TEXT AS (coalesce(entryId, wordId)) STORED`,
  )}
  CREATE INDEX groupWordsByGroup ON groupWords (groupId, createdAt) WHERE NOT deleted;
  CREATE INDEX groupWordsByCard ON groupWords (cardId) WHERE NOT deleted;

  ${createSyncedTable(
    'cards',
    `wordId TEXT, entryId TEXT, state TEXT NOT NULL, ease REAL NOT NULL,
     intervalDays INTEGER NOT NULL, reps INTEGER NOT NULL, lapses INTEGER NOT NULL,
     dueAt INTEGER, lastReviewedAt INTEGER`,
  )}
  CREATE INDEX cardsByDueAt ON cards (dueAt, lastReviewedAt);

  ${createSyncedTable('cardPreferences', 'suspended INTEGER NOT NULL, meaningMn TEXT')}

  ${createSyncedTable(
    'reviewLogs',
    `cardId TEXT NOT NULL, grade INTEGER NOT NULL, reviewedAt INTEGER NOT NULL,
     localDate TEXT NOT NULL, prevInterval INTEGER NOT NULL, newInterval INTEGER NOT NULL`,
  )}
  CREATE INDEX reviewLogsByCard ON reviewLogs (cardId, localDate) WHERE NOT deleted;
  CREATE INDEX reviewLogsByDate ON reviewLogs (localDate, cardId) WHERE NOT deleted;

  ${createSyncedTable(
    'gameResults',
    `game TEXT NOT NULL, lang TEXT NOT NULL, score INTEGER NOT NULL, correct INTEGER NOT NULL,
     total INTEGER NOT NULL, xp INTEGER NOT NULL, at INTEGER NOT NULL, localDate TEXT NOT NULL`,
  )}
  CREATE INDEX gameResultsByDate ON gameResults (localDate) WHERE NOT deleted;
  CREATE INDEX gameResultsByScore ON gameResults (game, lang, score) WHERE NOT deleted;

  ${createSyncedTable(
    'writingAttempts',
    `char TEXT NOT NULL, strokeErrors INTEGER NOT NULL, pronunciationScore INTEGER,
     at INTEGER NOT NULL, localDate TEXT NOT NULL`,
  )}
  CREATE INDEX writingAttemptsByDate ON writingAttempts (localDate, char) WHERE NOT deleted;

  -- Derived: one row per local date with study. streak is the run of days that ends on that date.
  CREATE TABLE dailyTotals (
    localDate TEXT PRIMARY KEY, xp INTEGER NOT NULL, cardCount INTEGER NOT NULL,
    newCardCount INTEGER NOT NULL, recalledCount INTEGER NOT NULL, gameCount INTEGER NOT NULL,
    streak INTEGER NOT NULL DEFAULT 0
  ) WITHOUT ROWID;

  -- Cards and dates that a pull touched, kept until they are recomputed.
  CREATE TABLE staleCards (id TEXT PRIMARY KEY) WITHOUT ROWID;
  CREATE TABLE staleDates (localDate TEXT PRIMARY KEY) WITHOUT ROWID;

  CREATE TABLE syncMetadata (
    databaseId TEXT NOT NULL, lastSequence INTEGER NOT NULL, clockOffsetMs INTEGER NOT NULL
  );
  INSERT INTO syncMetadata VALUES (lower(hex(randomblob(16))), 0, 0);`;

const CREATE_WORD_INDEXES = `
  CREATE INDEX wordsByCreatedAt ON words (createdAt) WHERE NOT deleted;
  CREATE INDEX wordsByHeadword ON words (lang, headword COLLATE NOCASE) WHERE NOT deleted;`;

const CREATE_ENTRY_REPORTS = createSyncedTable(
  'entryReports',
  'entryId TEXT NOT NULL, reason TEXT NOT NULL, comment TEXT NOT NULL, createdAt INTEGER NOT NULL',
);

// The first column is the language of a dictionary card, and null for an own word's card.
const CREATE_WEAKNESS_INDEX = `
  CREATE INDEX cardsByWeakness ON cards (substr(entryId, 1, 2), ease, intervalDays)
  WHERE state != 'new' AND NOT deleted`;

const ADD_KNOWN_PREFERENCE =
  'ALTER TABLE cardPreferences ADD COLUMN known INTEGER NOT NULL DEFAULT 0';

const CREATE_LAPSES_INDEX =
  'CREATE INDEX cardsByLapses ON cards (lapses DESC, ease) WHERE lapses > 0';

// Derived by `prepareDeckCards`. A migration that clears levelChecksum makes it rebuild the table.
const CREATE_DECK_CARDS = `
  CREATE TABLE deckCards (
    cardId TEXT, deckId TEXT, position INTEGER NOT NULL, state TEXT NOT NULL,
    suspended INTEGER NOT NULL, PRIMARY KEY (cardId, deckId)
  ) WITHOUT ROWID;
  CREATE INDEX deckCardsByPosition ON deckCards (deckId, position);
  CREATE INDEX deckCardsByState ON deckCards (deckId, suspended, state, position);
  DROP INDEX wordsByCreatedAt;
  CREATE TABLE deckMetadata (levelChecksum TEXT);
  INSERT INTO deckMetadata VALUES (NULL);`;

// Replay, daily totals and the search of own words read these indexes without their tables.
const CREATE_COVERING_INDEXES = `
  DROP INDEX reviewLogsByCard;
  CREATE INDEX reviewLogsByCard ON reviewLogs (cardId, localDate, reviewedAt, grade, deleted)
  WHERE NOT deleted;
  DROP INDEX reviewLogsByDate;
  CREATE INDEX reviewLogsByDate ON reviewLogs (localDate, cardId, reviewedAt, grade, deleted)
  WHERE NOT deleted;
  DROP INDEX wordsByHeadword;
  CREATE INDEX wordsByHeadword ON words (lang, headword COLLATE NOCASE, meaningMn, deleted)
  WHERE NOT deleted;`;

/** Append only: `PRAGMA user_version` counts the migrations that a database has had. */
export const MIGRATIONS = [
  CREATE_STUDY_TABLES,
  CREATE_WORD_INDEXES,
  CREATE_ENTRY_REPORTS,
  CREATE_WEAKNESS_INDEX,
  ADD_KNOWN_PREFERENCE,
  CREATE_LAPSES_INDEX,
  CREATE_DECK_CARDS,
  CREATE_COVERING_INDEXES,
];
