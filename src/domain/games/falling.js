// Falling words. `selection` holds the tapped tile, and is empty after a timeout.
import {shuffleList} from '../lists';
import {getMeaningLabel, selectDistinctItems} from './glosses';
import {advanceQuestion, getCurrentQuestion} from './questions';
import {scoreAnswer} from './scoring';

export const LANE_COUNT = 3;
export const MAX_LIVES = 3;

const MIN_ITEM_COUNT = 4;
const MAX_QUESTION_COUNT = 30;
const MAX_QUESTIONS_PER_ITEM = 3;
const MAX_FALL_DURATION_MS = 7500;
const MIN_FALL_DURATION_MS = 2000;
// The duration above the minimum halves with each gain of this many points.
const HALVING_SCORE = 200;

export const getFallDurationMs = score =>
  MIN_FALL_DURATION_MS +
  (MAX_FALL_DURATION_MS - MIN_FALL_DURATION_MS) *
    0.5 ** (score / HALVING_SCORE);

export const countLives = ({total, correct}) => MAX_LIVES - (total - correct);

/** A question has one tile per lane. `startOffset`, from 0 to 1, staggers the tiles. */
const createQuestion = (item, roundItems, random) => {
  const distractors = shuffleList(
    roundItems.filter(roundItem => roundItem !== item),
    random,
  ).slice(0, LANE_COUNT - 1);
  return {
    item,
    tiles: shuffleList([item, ...distractors], random).map(tileItem => ({
      item: tileItem,
      text: getMeaningLabel(tileItem),
      startOffset: random(),
    })),
  };
};

const dealRound = (items, random) => {
  const roundItems = selectDistinctItems(items, MAX_QUESTION_COUNT);
  if (roundItems.length < MIN_ITEM_COUNT) {
    return null;
  }
  const questions = Array(MAX_QUESTIONS_PER_ITEM)
    .fill(roundItems)
    .flat()
    .slice(0, MAX_QUESTION_COUNT)
    .map(item => createQuestion(item, roundItems, random));
  return {questions, questionIndex: 0};
};

/** Handles `select`, and `timeout`, which has no `tile`. */
const applyInput = (state, {tile, responseMs}) => {
  const {item} = getCurrentQuestion(state);
  return {
    ...scoreAnswer(state, {isCorrect: tile?.item === item, item, responseMs}),
    selection: tile ? [tile] : [],
  };
};

export const FALLING_RULES = {
  minItemCount: MIN_ITEM_COUNT,
  dealRound,
  applyInput,
  advanceRound: state =>
    countLives(state) === 0
      ? {...state, isFinished: true}
      : advanceQuestion(state),
};
