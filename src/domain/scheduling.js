import {MS_PER_DAY} from './dates';

export const GRADES = {again: 1, hard: 3, good: 4, easy: 5};
export const MIN_PASSING_GRADE = GRADES.hard;

const INITIAL_EASE = 2.5;
const MIN_EASE = 1.3;
const FIRST_INTERVAL_DAYS = 1;
const SECOND_INTERVAL_DAYS = 6;
const MIN_REVIEW_INTERVAL_DAYS = 6;
const MAX_INTERVAL_DAYS = 36500;

export const NEW_CARD_SCHEDULE = {
  state: 'new',
  ease: INITIAL_EASE,
  intervalDays: 0,
  reps: 0,
  lapses: 0,
  dueAt: null,
  lastReviewedAt: null,
};

// Ease arithmetic is in integer hundredths: in floating point, 25 × 2.3 rounds down to 57.
const toHundredths = ease => Math.round(ease * 100);

const calculateEase = (ease, grade) => {
  const distance = GRADES.easy - grade;
  const change = 10 - distance * (8 + distance * 2);
  return Math.max(MIN_EASE, (toHundredths(ease) + change) / 100);
};

const calculateInterval = (card, reps) => {
  if (reps <= 1) {
    return FIRST_INTERVAL_DAYS;
  }
  if (reps === 2) {
    return SECOND_INTERVAL_DAYS;
  }
  return Math.min(
    MAX_INTERVAL_DAYS,
    Math.round((card.intervalDays * toHundredths(card.ease)) / 100),
  );
};

/** Applies one SM-2 grade at `now` (epoch milliseconds) and returns the updated card. */
export const gradeCard = (card, grade, now) => {
  if (!Object.values(GRADES).includes(grade)) {
    throw new RangeError(`grade must be 1, 3, 4 or 5; got ${grade}`);
  }
  const isLapse = grade < MIN_PASSING_GRADE;
  const reps = isLapse ? 0 : card.reps + 1;
  const intervalDays = calculateInterval(card, reps);
  return {
    ...card,
    state: intervalDays >= MIN_REVIEW_INTERVAL_DAYS ? 'review' : 'learning',
    ease: calculateEase(card.ease, grade),
    intervalDays,
    reps,
    lapses: isLapse ? card.lapses + 1 : card.lapses,
    dueAt: now + intervalDays * MS_PER_DAY,
    lastReviewedAt: now,
  };
};

// The id breaks ties, so that every device replays the same order.
const compareLogs = (first, second) =>
  first.reviewedAt - second.reviewedAt || (first.id < second.id ? -1 : 1);

/** Derives a card's schedule from its live logs: only the earliest log of each local date counts. */
export const replayLogs = logs => {
  const gradedDates = new Set();
  let schedule = NEW_CARD_SCHEDULE;
  for (const log of [...logs].sort(compareLogs)) {
    if (!gradedDates.has(log.localDate)) {
      gradedDates.add(log.localDate);
      schedule = gradeCard(schedule, log.grade, log.reviewedAt);
    }
  }
  return schedule;
};
