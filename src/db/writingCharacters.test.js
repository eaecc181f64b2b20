import {createTestDatabase, findEntryId} from '../../test/database';
import {buildWord, getMarchTime, saveRecords} from '../../test/records';
import {GRADES} from '../domain/scheduling';
import {recordGrade} from './reviews';
import {recordWritingAttempt} from './writingAttempts';
import {buildWritingQueue} from './writingCharacters';

const NOW = getMarchTime(10);
let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

const formatReadings = ({characters}) =>
  characters.map(({char, syllable}) => char + syllable).join(' ');

const buildOwnWordQueue = async fields => {
  const word = buildWord(fields);
  await saveRecords(database, {words: [word]});
  return buildWritingQueue(database, {cardId: word.id, now: NOW});
};

const reviewWord = async (headword, day) =>
  recordGrade(database, {
    cardId: await findEntryId(database, headword),
    grade: GRADES.good,
    now: getMarchTime(day),
  });

const writeCharacter = (char, day) =>
  recordWritingAttempt(database, {
    char,
    strokeErrors: 0,
    now: getMarchTime(day),
  });

const getHomeChars = async () =>
  (await buildWritingQueue(database, {now: NOW})).characters
    .map(({char}) => char)
    .join('');

test.each([
  ['银行', '银yín 行háng'],
  ['妈妈', '妈mā'],
  ['哪儿', '哪nǎ 儿ér'],
])('the entry %s gives %s', async (headword, expectedReadings) => {
  const cardId = await findEntryId(database, headword);
  expect(
    formatReadings(await buildWritingQueue(database, {cardId, now: NOW})),
  ).toBe(expectedReadings);
});

test.each(['nai3cha2', '', 'най ча', 'nǎi'])(
  'an own word with the reading "%s" gets a syllable per character',
  async reading => {
    expect(
      formatReadings(await buildOwnWordQueue({headword: '奶茶', reading})),
    ).toBe('奶nǎi 茶chá');
  },
);

test('a character without stroke data is skipped and reported', async () => {
  expect(
    await buildOwnWordQueue({headword: '犇人', reading: 'bēn rén'}),
  ).toMatchObject({
    characters: [{char: '人', syllable: 'rén'}],
    skippedChars: ['犇'],
  });
});

test('a deleted word has no characters', async () => {
  expect((await buildOwnWordQueue({deleted: true})).characters).toEqual([]);
});

test('a new learner gets five characters of the level', async () => {
  expect(await getHomeChars()).toMatch(/^的我.{3}$/);
});

test('the most recently reviewed Chinese words come first', async () => {
  await reviewWord('苹果', 8);
  await reviewWord('银行', 9);
  await reviewWord('apple', 10);
  expect(await getHomeChars()).toBe('银行苹果的');
});

test('a character written on an earlier day follows the unwritten ones', async () => {
  await reviewWord('苹果', 9);
  await writeCharacter('苹', 9);
  expect(await getHomeChars()).toMatch(/^果苹/);
});

test('a character written today is replaced', async () => {
  await reviewWord('苹果', 9);
  await writeCharacter('苹', 10);
  expect(await getHomeChars()).not.toContain('苹');
});
