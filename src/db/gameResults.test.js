import {createTestDatabase} from '../../test/database';
import {buildGameResult} from '../../test/games';
import {getMarchTime} from '../../test/records';
import {getDailyTotals} from './dailyTotals';
import {countFreeGamesLeft, getBestScores, saveGameResult} from './gameResults';
import {listRecords} from './records';

let database;
beforeEach(async () => {
  database = await createTestDatabase();
});

const saveResult = (overrides, now = getMarchTime(2)) =>
  saveGameResult(database, buildGameResult(overrides), now);

test('each save of a game updates one result, which counts for XP and the streak', async () => {
  await saveResult({id: 'result', correct: 1, xp: 1});
  await saveResult({id: 'result', correct: 2, xp: 2});
  expect(await getDailyTotals(database, '2026-03-02')).toMatchObject({
    gameCount: 1,
    xp: 2,
    streak: 1,
  });
});

test('a game that passes midnight keeps the time and date of its first answer', async () => {
  await saveResult({id: 'result', score: 10}, getMarchTime(2, 23));
  await saveResult({id: 'result', score: 22}, getMarchTime(3, 0));
  expect(await listRecords(database, 'gameResults', ['result'])).toMatchObject([
    {score: 22, at: getMarchTime(2, 23), localDate: '2026-03-02'},
  ]);
});

test('free games count down to 0 and return the next day', async () => {
  const counts = [];
  for (let index = 0; index < 4; index += 1) {
    await saveResult();
    counts.push(await countFreeGamesLeft(database, getMarchTime(2)));
  }
  counts.push(await countFreeGamesLeft(database, getMarchTime(3, 0)));
  expect(counts).toEqual([2, 1, 0, 0, 3]);
});

test('best scores are per game and language, and English has no tone game', async () => {
  await saveResult({lang: 'en', score: 80});
  await saveResult({lang: 'en', score: 70});
  await saveResult({lang: 'zh', score: 120});
  expect(await getBestScores(database, 'en')).toEqual({
    match: 80,
    falling: null,
    memory: null,
    sentence: null,
  });
});
