/**
 * The synced record types. A key is both the table name and the field name in `POST /sync`.
 * `fields` omits `id`, `updatedAt` and `deleted`, which every type has.
 */
export const RECORD_TYPES = {
  settings: {fields: ['value'], jsonFields: ['value']},
  words: {
    fields: [
      'lang',
      'headword',
      'reading',
      'meaningMn',
      'examples',
      'sourceEntryId',
      'createdAt',
    ],
    jsonFields: ['examples'],
    isDeletionFinal: true,
  },
  groups: {fields: ['name', 'lang', 'createdAt']},
  groupWords: {fields: ['groupId', 'wordId', 'entryId', 'createdAt']},
  cards: {
    fields: [
      'wordId',
      'entryId',
      'state',
      'ease',
      'intervalDays',
      'reps',
      'lapses',
      'dueAt',
      'lastReviewedAt',
    ],
  },
  cardPreferences: {
    fields: ['suspended', 'known', 'meaningMn'],
    booleanFields: ['suspended', 'known'],
  },
  reviewLogs: {
    fields: [
      'cardId',
      'grade',
      'reviewedAt',
      'localDate',
      'prevInterval',
      'newInterval',
    ],
  },
  gameResults: {
    fields: [
      'game',
      'lang',
      'score',
      'correct',
      'total',
      'xp',
      'at',
      'localDate',
    ],
  },
  writingAttempts: {
    fields: ['char', 'strokeErrors', 'pronunciationScore', 'at', 'localDate'],
  },
  entryReports: {fields: ['entryId', 'reason', 'comment', 'createdAt']},
};

export const RECORD_TYPE_NAMES = Object.keys(RECORD_TYPES);
