import {randomUUID} from 'node:crypto';
import {writeRecords} from '../src/db/records';
import {listStudyItems} from '../src/db/studyItems';
import {runTransaction} from '../src/db/transactions';
import {getCardSource} from '../src/domain/cardIds';

export const buildWord = overrides => ({
  id: randomUUID(),
  lang: 'zh',
  headword: '奶茶',
  reading: 'nǎi chá',
  meaningMn: 'сүүтэй цай',
  examples: [],
  sourceEntryId: null,
  createdAt: 1000,
  ...overrides,
});

export const buildGroup = overrides => ({
  id: randomUUID(),
  name: 'Хоол',
  lang: 'zh',
  createdAt: 1000,
  ...overrides,
});

export const buildGroupWord = (groupId, cardId, overrides) => ({
  id: `${groupId}:${cardId}`,
  groupId,
  ...getCardSource(cardId),
  createdAt: 1000,
  ...overrides,
});

/** `changes` maps record types to arrays of records. */
export const saveRecords = (database, changes) =>
  runTransaction(database, async () => {
    for (const [recordType, records] of Object.entries(changes)) {
      await writeRecords(database, recordType, records);
    }
  });

export const getStudyItem = async (database, cardId) =>
  (await listStudyItems(database, [cardId]))[0];

/** Returns the epoch milliseconds of a local time in March 2026. 2 March is a Monday. */
export const getMarchTime = (day, hour = 12) =>
  new Date(2026, 2, day, hour).getTime();
