const BASE_POINTS = 10;
const POINTS_PER_COMBO_STEP = 2;
const MAX_COMBO_STEPS = 5;
const MAX_SPEED_POINTS = 5;
const DEFAULT_SPEED_WINDOW_MS = 6000;

const calculatePoints = (previousCombo, responseMs, speedWindowMs) =>
  BASE_POINTS +
  POINTS_PER_COMBO_STEP * Math.min(previousCombo, MAX_COMBO_STEPS) +
  Math.ceil(MAX_SPEED_POINTS * Math.max(0, 1 - responseMs / speedWindowMs));

/** Scores one answer and sets `feedback`. A wrong answer with no `item` adds no missed word. */
export const scoreAnswer = (
  state,
  {isCorrect, item, responseMs, speedWindowMs = DEFAULT_SPEED_WINDOW_MS},
) => {
  const points = isCorrect
    ? calculatePoints(state.combo, responseMs, speedWindowMs)
    : 0;
  const isNewMiss = !isCorrect && item && !state.missedItems.includes(item);
  return {
    ...state,
    score: state.score + points,
    combo: isCorrect ? state.combo + 1 : 0,
    correct: state.correct + Number(isCorrect),
    total: state.total + 1,
    missedItems: isNewMiss ? [...state.missedItems, item] : state.missedItems,
    feedback: {isCorrect, item},
  };
};

/** Returns newBest, perfect, good or low. `previousBestScore` is null for a first game. */
export const rateResult = (
  {score, correct, total, missedItems},
  previousBestScore,
) => {
  if (previousBestScore !== null && score > previousBestScore) {
    return 'newBest';
  }
  if (correct === total) {
    return 'perfect';
  }
  return correct > missedItems.length ? 'good' : 'low';
};
