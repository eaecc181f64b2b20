import {createTestDatabase, listLevelEntryIds} from '../../test/database';
import {getMarchTime, getStudyItem} from '../../test/records';
import {GRADES} from '../domain/scheduling';
import {recordGrade} from './reviews';
import {revertLastStep, saveExclusion, startSession} from './reviewSteps';
import {updateSettings} from './settings';

const now = getMarchTime(20);

let database;
let cardIds;

const gradeCards = async (ids, days) => {
  for (const day of days) {
    for (const cardId of ids) {
      await recordGrade(database, {
        cardId,
        grade: GRADES.good,
        now: getMarchTime(day),
      });
    }
  }
};

const markFirstCardKnown = async () =>
  saveExclusion(database, await startSession(database, {now}), {
    flag: 'known',
    now,
  });

beforeEach(async () => {
  database = await createTestDatabase();
  cardIds = await listLevelEntryIds(database, 'hskV3', 1);
});

test('a known card is replaced by the next new card', async () => {
  expect(await markFirstCardKnown()).toMatchObject({
    queue: cardIds.slice(1, 11),
    totalCount: 10,
  });
  expect((await getStudyItem(database, cardIds[0])).card.state).toBe('known');
});

test('undo returns a known card to the queue', async () => {
  const session = await revertLastStep(database, await markFirstCardKnown());
  expect(session.queue).toEqual(cardIds.slice(0, 10));
  expect((await getStudyItem(database, cardIds[0])).card.state).toBe('new');
});

test('a backlog gives 20 cards, the most overdue for their interval first', async () => {
  // 12 days late on an interval of 6, and 3 days late on an interval of 1.
  await gradeCards(cardIds.slice(0, 25), [1, 2]);
  await gradeCards([cardIds[25]], [16]);
  expect(await startSession(database, {now})).toMatchObject({
    isRound: true,
    queue: [cardIds[25], ...cardIds.slice(0, 19)],
  });
});

test('cards that fell due today are not a backlog', async () => {
  await gradeCards(cardIds.slice(0, 30), [19]);
  expect(await startSession(database, {now})).toMatchObject({
    isRound: false,
    totalCount: 40,
  });
});

test('the next round is still a round once the backlog is gone', async () => {
  await gradeCards(cardIds.slice(0, 30), [19]);
  expect(
    (await startSession(database, {isNextRound: true, now})).totalCount,
  ).toBe(20);
});

test('pausing new cards leaves only due cards', async () => {
  await gradeCards([cardIds[0]], [19]);
  await updateSettings(database, {newCardsPaused: true});
  expect((await startSession(database, {now})).queue).toEqual([cardIds[0]]);
});
