import {
  applyExclusion,
  applyGrade,
  createReviewSession,
  summarizeLogs,
} from './reviewSession';
import {GRADES} from './scheduling';

test('a passed card leaves the queue', () => {
  expect(
    applyGrade(createReviewSession(['a', 'b']), GRADES.hard, null).queue,
  ).toEqual(['b']);
});

test('a failed card returns after eight other cards', () => {
  const session = createReviewSession([...'abcdefghijk']);
  expect(applyGrade(session, GRADES.again, null).queue.join('')).toBe(
    'bcdefghiajk',
  );
});

test('a suspended card leaves the total', () => {
  expect(
    applyExclusion(createReviewSession(['a', 'b']), 'suspended'),
  ).toMatchObject({
    queue: ['b'],
    totalCount: 1,
  });
});

test('the summary counts cards, accuracy and XP', () => {
  const logs = [
    {cardId: 'a', grade: GRADES.hard, prevInterval: 0},
    {cardId: 'b', grade: GRADES.again, prevInterval: 6},
    {cardId: 'c', grade: GRADES.easy, prevInterval: 1},
  ];
  expect(summarizeLogs(logs)).toEqual({
    cardCount: 3,
    accuracyPercent: 67,
    xp: 4,
    missedCardIds: ['b'],
  });
});
