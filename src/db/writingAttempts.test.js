import {createTestDatabase} from '../../test/database';
import {getMarchTime} from '../../test/records';
import {getStreak} from './dailyTotals';
import {listRecords} from './records';
import {
  recordPronunciationScore,
  recordWritingAttempt,
} from './writingAttempts';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

const writeCharacter = (char, day) =>
  recordWritingAttempt(database, {
    char,
    strokeErrors: 0,
    now: getMarchTime(day),
  });

test('a character earns 3 XP once a day', async () => {
  const results = await Promise.all([
    writeCharacter('人', 1),
    writeCharacter('人', 1),
    writeCharacter('大', 1),
    writeCharacter('人', 2),
  ]);
  expect(results.map(({xp}) => xp)).toEqual([3, 0, 3, 3]);
});

test('writing extends the streak', async () => {
  await writeCharacter('人', 1);
  await writeCharacter('人', 2);
  expect(await getStreak(database, '2026-03-02')).toBe(2);
});

test.each([
  [[], null],
  [[0], 0],
  [[50, 100, 0], 100],
])('the scores %j are stored as %s', async (scores, expectedScore) => {
  let {attempt} = await writeCharacter('人', 1);
  for (const score of scores) {
    attempt = await recordPronunciationScore(database, attempt, score);
  }
  expect(
    await listRecords(database, 'writingAttempts', [attempt.id]),
  ).toMatchObject([{pronunciationScore: expectedScore}]);
});
