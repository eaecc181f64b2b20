import {createTestDatabase} from '../../test/database';
import {buildWord, getMarchTime, saveRecords} from '../../test/records';
import {GRADES} from '../domain/scheduling';
import {getExamPace} from './examPace';
import {recordGrade} from './reviews';
import {getSettings, updateSettings} from './settings';
import {listNewCardIds} from './studyQueue';

const EXAM_DAY = 21;
const EXAM = {date: `2026-03-${EXAM_DAY}`, level: 1};

let database;

const getPace = (day = 1) =>
  getExamPace(database, {lang: 'zh', now: getMarchTime(day)});

const studyNewCards = async lastDay => {
  const settings = await getSettings(database);
  for (let day = 1; day <= lastDay; day += 1) {
    const now = getMarchTime(day);
    for (const cardId of await listNewCardIds(database, {settings, now})) {
      await recordGrade(database, {cardId, grade: GRADES.good, now});
    }
  }
};

beforeEach(async () => {
  database = await createTestDatabase();
  await updateSettings(database, {zhExam: EXAM});
});

test('a goal that is too low reports the words left over and the goal that suffices', async () => {
  expect(await getPace()).toMatchObject({
    status: 'late',
    dayCount: 20,
    remainingCount: 300,
    uncoveredCount: 100,
    requiredGoal: 15,
    finishDate: '2026-03-30',
  });
});

test("finishing today's goal keeps the pace and the finish date", async () => {
  await updateSettings(database, {dailyGoal: 15});
  await studyNewCards(1);
  expect(await getPace()).toMatchObject({
    status: 'onTime',
    finishDate: '2026-03-20',
  });
});

test('the offered goal covers the level beside saved words and a second language', async () => {
  await updateSettings(database, {targets: ['zh', 'en']});
  await saveRecords(database, {
    words: Array.from({length: 25}, () => buildWord()),
  });
  await updateSettings(database, {dailyGoal: (await getPace()).requiredGoal});
  await studyNewCards(EXAM_DAY - 1);
  expect((await getPace(EXAM_DAY - 1)).status).toBe('covered');
});

test.each([
  [19, 'unreachable'],
  [21, 'today'],
  [22, 'past'],
])('on March %d the status is %s', async (day, expectedStatus) => {
  expect((await getPace(day)).status).toBe(expectedStatus);
});

test("a selected level above the exam's is reported", async () => {
  await updateSettings(database, {zhLevel: 2});
  expect((await getPace()).status).toBe('levelSkipped');
});

test('a removed exam has no pace', async () => {
  await updateSettings(database, {zhExam: null});
  expect(await getPace()).toBeNull();
});
