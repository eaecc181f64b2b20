import {createTestDatabase} from '../../test/database';
import {MS_PER_DAY} from '../domain/dates';
import {GRADES} from '../domain/scheduling';
import {
  getAttachment,
  listRecentItems,
  saveAttachedWord,
} from './postAttachments';
import {recordGrade} from './reviews';

const WORD = {
  lang: 'zh',
  headword: '奶茶',
  reading: 'nǎichá',
  meaningMn: 'сүүтэй цай',
  examples: [],
};

let database;
beforeEach(async () => {
  database = await createTestDatabase();
});

test("copies a friend's own word once", async () => {
  const cardId = await saveAttachedWord(database, {...WORD, entryId: null});
  expect(await saveAttachedWord(database, {...WORD, entryId: null})).toBe(
    cardId,
  );
  expect(await getAttachment(database, {cardId})).toMatchObject({word: WORD});
});

test('uses the card of a dictionary entry', async () => {
  expect(await saveAttachedWord(database, {...WORD, entryId: 'zh00001'})).toBe(
    'zh00001',
  );
});

test('lists each recently reviewed item once, latest first', async () => {
  for (const [index, cardId] of ['zh00002', 'zh00001', 'zh00002'].entries()) {
    const now = Date.now() - (3 - index) * MS_PER_DAY;
    await recordGrade(database, {cardId, grade: GRADES.good, now});
  }
  const items = await listRecentItems(database);
  expect(items.map(item => item.id)).toEqual(['zh00002', 'zh00001']);
});
