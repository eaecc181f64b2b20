// The state of one review session. Each transition keeps the state before it, for undo.
import {sumValues} from './lists';
import {GRADES, MIN_PASSING_GRADE} from './scheduling';
import {NEW_CARD_XP, REVIEW_XP} from './xp';

// A failed card returns after this many other cards, or last if fewer remain.
const PRACTICE_GAP = 8;

/** The number of cards in a round of a backlog or of a practice mode. */
export const ROUND_SIZE = 20;

export const createReviewSession = cardIds => ({
  queue: cardIds,
  totalCount: cardIds.length,
  logs: [],
  stepIndex: 0,
  undoStep: null,
});

const advanceSession = (session, changes, action) => ({
  ...session,
  ...changes,
  stepIndex: session.stepIndex + 1,
  undoStep: {session, ...action},
});

/** `log` is the stored ReviewLog, or null when the grade was practice. */
export const applyGrade = (session, grade, log) => {
  const [cardId, ...queue] = session.queue;
  if (grade < MIN_PASSING_GRADE) {
    queue.splice(PRACTICE_GAP, 0, cardId);
  }
  return advanceSession(
    session,
    {queue, logs: log ? [...session.logs, log] : session.logs},
    {log},
  );
};

/** Answers a card of a practice mode. Its first answer gets a log, which is never stored. */
export const applyPracticeAnswer = (session, isCorrect) => {
  const [cardId] = session.queue;
  const grade = isCorrect ? GRADES.good : GRADES.again;
  const isRepeat = session.logs.some(log => log.cardId === cardId);
  return applyGrade(session, grade, isRepeat ? null : {cardId, grade});
};

export const appendCards = (session, cardIds) => ({
  ...session,
  queue: [...session.queue, ...cardIds],
  totalCount: session.totalCount + cardIds.length,
});

/** Removes the current card from the session. */
export const skipCard = session => ({
  ...session,
  queue: session.queue.slice(1),
  totalCount: session.totalCount - 1,
});

/** `flag` is the card preference that excludes the current card: `suspended` or `known`. */
export const applyExclusion = (session, flag) =>
  advanceSession(session, skipCard(session), {
    exclusion: {cardId: session.queue[0], flag},
  });

export const summarizeLogs = logs => {
  const missedCardIds = logs
    .filter(log => log.grade < MIN_PASSING_GRADE)
    .map(log => log.cardId);
  return {
    cardCount: logs.length,
    accuracyPercent: Math.round(
      (100 * (logs.length - missedCardIds.length)) / logs.length,
    ),
    xp: sumValues(
      logs.map(log => (log.prevInterval === 0 ? NEW_CARD_XP : REVIEW_XP)),
    ),
    missedCardIds,
  };
};
