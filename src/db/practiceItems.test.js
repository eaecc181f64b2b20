import {createTestDatabase, listLevelEntryIds} from '../../test/database';
import {createSeededRandom} from '../../test/games';
import {buildWord, saveRecords} from '../../test/records';
import {GRADES} from '../domain/scheduling';
import {updateCardPreference} from './cardPreferences';
import {createGroup} from './groups';
import {listPracticeItems} from './practiceItems';
import {recordGrade} from './reviews';

let database;

const listCardIds = async (deck, mode = 'meaning') =>
  (
    await listPracticeItems(database, {
      deck,
      mode,
      random: createSeededRandom(1),
    })
  ).map(item => item.id);

beforeEach(async () => {
  database = await createTestDatabase();
});

test('a round has the studied cards, topped up to 20', async () => {
  const cardId = (await listLevelEntryIds(database, 'hskV3', 1)).at(-1);
  await recordGrade(database, {cardId, grade: GRADES.good, now: Date.now()});
  const cardIds = await listCardIds({lang: 'zh', level: 1});
  expect(cardIds).toHaveLength(20);
  expect(cardIds).toContain(cardId);
});

test('known and suspended cards are left out', async () => {
  const groupId = await createGroup(database, {
    name: 'Хоол',
    lang: 'zh',
    cardIds: ['zh00001', 'zh00002', 'zh00003'],
  });
  await updateCardPreference(database, 'zh00001', {known: true});
  await updateCardPreference(database, 'zh00002', {suspended: true});
  expect(await listCardIds({groupId})).toEqual(['zh00003']);
});

test('typing leaves out an own word without pinyin', async () => {
  const words = [buildWord(), buildWord({reading: ''})];
  await saveRecords(database, {words});
  expect(await listCardIds({isOwnWords: true}, 'typing')).toEqual([
    words[0].id,
  ]);
});

test('a round of unstudied own words favours the newest', async () => {
  const words = Array.from({length: 300}, (_, createdAt) =>
    buildWord({createdAt}),
  );
  await saveRecords(database, {words});
  const cardIds = await listCardIds({isOwnWords: true});
  const newerWords = words.slice(150).filter(word => cardIds.includes(word.id));
  expect(newerWords.length).toBeGreaterThan(cardIds.length / 2);
});
