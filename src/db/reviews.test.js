import {createTestDatabase} from '../../test/database';
import {getMarchTime, getStudyItem, saveRecords} from '../../test/records';
import {GRADES, NEW_CARD_SCHEDULE} from '../domain/scheduling';
import {updateCardPreference} from './cardPreferences';
import {getDailyTotals, updateDailyTotals} from './dailyTotals';
import {getHomeSummary} from './homeSummary';
import {recordGrade, undoGrade} from './reviews';

const CARD_ID = 'zh00001';

let database;

const gradeOnDay = (day, grade = GRADES.good) =>
  recordGrade(database, {cardId: CARD_ID, grade, now: getMarchTime(day)});
const gradeOnDays = days => Promise.all(days.map(day => gradeOnDay(day)));
const getCard = async () => (await getStudyItem(database, CARD_ID)).card;
const getSummary = (day, hour) =>
  getHomeSummary(database, getMarchTime(day, hour));

beforeEach(async () => {
  database = await createTestDatabase();
});

test('a new card earns 2 XP and a later review 1', async () => {
  await gradeOnDays([1, 2]);
  expect([
    (await getSummary(1)).todayXp,
    (await getSummary(2)).todayXp,
  ]).toEqual([2, 1]);
});

test("a day's grades add up to the totals that a recomputation gives", async () => {
  await gradeOnDay(1);
  const {localDate} = await gradeOnDay(2);
  await recordGrade(database, {
    cardId: 'zh00002',
    grade: GRADES.again,
    now: getMarchTime(2),
  });
  const addedTotals = await getDailyTotals(database, localDate);

  await updateDailyTotals(database, [localDate]);

  expect(addedTotals).toEqual(await getDailyTotals(database, localDate));
});

test('a second grade on the same day changes neither the schedule nor the XP', async () => {
  await gradeOnDay(1, GRADES.again);
  const expectedCard = await getCard();
  await gradeOnDay(1, GRADES.easy);
  expect([await getCard(), (await getSummary(1)).todayXp]).toEqual([
    expectedCard,
    2,
  ]);
});

test('undo restores the previous schedule', async () => {
  await gradeOnDay(1);
  await undoGrade(database, await gradeOnDay(2, GRADES.again));
  expect(await getCard()).toMatchObject({
    reps: 1,
    lapses: 0,
    ease: 2.5,
    dueAt: getMarchTime(2),
  });
});

test('undoing a first grade makes the card new again', async () => {
  await undoGrade(database, await gradeOnDay(1));
  expect(await getCard()).toMatchObject(NEW_CARD_SCHEDULE);
});

test('undo restores the XP, the streak and the new-card allowance', async () => {
  const expectedSummary = await getSummary(1);
  await undoGrade(database, await gradeOnDay(1));
  expect(await getSummary(1)).toEqual(expectedSummary);
});

test('a grade made after the clock was set back takes its position in the history', async () => {
  await gradeOnDays([5, 4]);
  expect(await getCard()).toMatchObject({
    reps: 2,
    lastReviewedAt: getMarchTime(5),
  });
});

test('an earlier log takes over the new-card XP', async () => {
  await gradeOnDays([5, 4]);
  expect((await getSummary(5)).todayXp).toBe(1);
});

test("a log takes over the new-card XP from an eastern timezone's next date", async () => {
  const log = await recordGrade(database, {
    cardId: CARD_ID,
    grade: GRADES.good,
    now: getMarchTime(4, 11),
  });
  await saveRecords(database, {
    reviewLogs: [{...log, localDate: '2026-03-05'}],
  });
  await updateDailyTotals(database, ['2026-03-04', '2026-03-05']);

  await gradeOnDay(4);

  expect((await getSummary(5)).todayXp).toBe(1);
});

test('unsuspending restores the state that the history implies', async () => {
  await gradeOnDays([1, 2]);
  await updateCardPreference(database, CARD_ID, {suspended: true});
  await updateCardPreference(database, CARD_ID, {suspended: false});
  expect((await getCard()).state).toBe('review');
});

test.each([
  ['holds through the day after study', [1, 2, 3], [4, 23], 3],
  ['is 0 from midnight after a missed day', [1, 2, 3], [5, 0], 0],
  ['restarts at 1 after a missed day', [1, 2, 4], [4, 13], 1],
])('the streak %s', async (_, studyDays, [day, hour], expectedStreak) => {
  await gradeOnDays(studyDays);
  expect((await getSummary(day, hour)).streak).toBe(expectedStreak);
});
