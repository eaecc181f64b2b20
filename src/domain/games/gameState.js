import {MAX_GAME_XP} from '../xp';
import {FALLING_RULES} from './falling';
import {MATCH_RULES, MEMORY_RULES} from './pairs';
import {SENTENCE_RULES} from './sentence';
import {TONE_RULES} from './tone';

const RULES_BY_GAME = {
  match: MATCH_RULES,
  falling: FALLING_RULES,
  tone: TONE_RULES,
  memory: MEMORY_RULES,
  sentence: SENTENCE_RULES,
};

// `total` counts the answers. `feedback` is `{isCorrect, item}` from an answer until `advance`.
const INITIAL_STATE = {
  score: 0,
  combo: 0,
  correct: 0,
  total: 0,
  missedItems: [],
  selection: [],
  feedback: null,
  isFinished: false,
};

export const getMinItemCount = game => RULES_BY_GAME[game].minItemCount;

/**
 * Deals `game` from study items in order of preference, or returns null if too few suit it.
 * `random` returns a number in [0, 1).
 */
export const createGameState = (game, items, random) => {
  const round = RULES_BY_GAME[game].dealRound(items, random);
  return round && {...INITIAL_STATE, game, ...round};
};

/**
 * `action.type` is `advance`, `quit`, or an input: `select` with a `tile` or a `tone`, `submit` or
 * `timeout`. An input has `responseMs`, the time since the previous answer was dismissed.
 */
export const reduceGameState = (state, action) => {
  const {advanceRound, applyInput, canSkipFeedback} = RULES_BY_GAME[state.game];
  if (state.isFinished) {
    return state;
  }
  if (action.type === 'quit') {
    return {...state, isFinished: true};
  }
  if (action.type === 'advance') {
    return state.feedback
      ? advanceRound({...state, feedback: null, selection: []})
      : state;
  }
  if (!state.feedback) {
    return applyInput(state, action);
  }
  return canSkipFeedback
    ? reduceGameState(reduceGameState(state, {type: 'advance'}), action)
    : state;
};

/** Returns the fields of a GameResult that the answers determine. */
export const summarizeGame = ({game, score, correct, total}) => ({
  game,
  score,
  correct,
  total,
  xp: Math.min(correct, MAX_GAME_XP),
});
