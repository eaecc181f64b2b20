import {MS_PER_DAY} from './dates';
import {gradeCard, GRADES, NEW_CARD_SCHEDULE, replayLogs} from './scheduling';

const NOW = 1770000000000;

const buildReviewCard = overrides => ({
  ...NEW_CARD_SCHEDULE,
  state: 'review',
  intervalDays: 15,
  reps: 3,
  ...overrides,
});

describe('gradeCard', () => {
  test('a new card graded Good is learning and due in one day', () => {
    expect(gradeCard(NEW_CARD_SCHEDULE, GRADES.good, NOW)).toEqual({
      state: 'learning',
      ease: 2.5,
      intervalDays: 1,
      reps: 1,
      lapses: 0,
      dueAt: NOW + MS_PER_DAY,
      lastReviewedAt: NOW,
    });
  });

  test('the second repetition gives six days and the review state', () => {
    const card = gradeCard(NEW_CARD_SCHEDULE, GRADES.good, NOW);
    expect(gradeCard(card, GRADES.good, NOW)).toMatchObject({
      state: 'review',
      intervalDays: 6,
    });
  });

  test.each([
    [GRADES.hard, 2.36],
    [GRADES.good, 2.5],
    [GRADES.easy, 2.6],
  ])(
    'grade %d multiplies by the previous ease and then sets it to %d',
    (grade, ease) => {
      expect(gradeCard(buildReviewCard(), grade, NOW)).toMatchObject({
        intervalDays: 38,
        ease,
      });
    },
  );

  test('a lapse returns the card to learning', () => {
    expect(gradeCard(buildReviewCard(), GRADES.again, NOW)).toMatchObject({
      state: 'learning',
      intervalDays: 1,
      reps: 0,
      lapses: 1,
      ease: 1.96,
    });
  });

  test('a half rounds up where floating point would round down', () => {
    expect(
      gradeCard(
        buildReviewCard({intervalDays: 25, ease: 2.3}),
        GRADES.good,
        NOW,
      ).intervalDays,
    ).toBe(58);
  });

  test('ease stops at 1.3', () => {
    expect(
      gradeCard(buildReviewCard({ease: 1.4}), GRADES.again, NOW).ease,
    ).toBe(1.3);
  });

  test('the interval stops at 36,500 days', () => {
    expect(
      gradeCard(buildReviewCard({intervalDays: 30000}), GRADES.good, NOW)
        .intervalDays,
    ).toBe(36500);
  });

  test('an unknown grade is refused', () => {
    expect(() => gradeCard(NEW_CARD_SCHEDULE, 2, NOW)).toThrow(
      'grade must be 1, 3, 4 or 5; got 2',
    );
  });
});

describe('replayLogs', () => {
  const firstLog = {
    id: 'a',
    grade: GRADES.good,
    reviewedAt: NOW,
    localDate: '2026-02-02',
  };

  test('only the earliest log of a date counts', () => {
    const laterLog = {
      ...firstLog,
      id: 'b',
      grade: GRADES.again,
      reviewedAt: NOW + 1,
    };
    expect(replayLogs([laterLog, firstLog])).toMatchObject({
      reps: 1,
      lapses: 0,
    });
  });

  test('logs with the same time give one result in either order', () => {
    const tiedLog = {...firstLog, id: 'b', grade: GRADES.again};
    expect(replayLogs([tiedLog, firstLog])).toEqual(
      replayLogs([firstLog, tiedLog]),
    );
  });
});
