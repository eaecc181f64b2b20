// A Bayesian adaptive test. A learner's level is the first whose words are not yet mastered.
// An answer is `{level, outcome}`, where `outcome` is `correct`, `wrong` or `skipped`.
import {getMeaningLabel, selectDistinctItems} from './games/glosses';
import {LEVELS} from './levels';
import {shuffleList, sumValues} from './lists';

// Two minutes at five seconds each.
export const QUESTION_COUNT = 24;
export const OPTION_COUNT = 4;

const CARELESS_RATE = 0.1;
// The assumed share of known words, by the word's level minus the learner's.
const KNOWN_SHARES = {'-2': 0.98, '-1': 0.92, 0: 0.35, 1: 0.1, 2: 0.03};
const MAX_LEVEL_DISTANCE = 2;

/** Estimates how often the learner guesses an unknown word instead of skipping it. */
const estimateGuessRate = answers => {
  const misses = answers.filter(({outcome}) => outcome !== 'correct');
  const wrongCount = misses.filter(({outcome}) => outcome === 'wrong').length;
  return (wrongCount + 1) / (misses.length + 2);
};

const predictCorrectRate = (learnerLevel, wordLevel, guessRate) => {
  const distance = Math.max(
    -MAX_LEVEL_DISTANCE,
    Math.min(MAX_LEVEL_DISTANCE, wordLevel - learnerLevel),
  );
  const knownShare = KNOWN_SHARES[distance];
  return (
    (1 - CARELESS_RATE) *
    (knownShare + ((1 - knownShare) * guessRate) / OPTION_COUNT)
  );
};

/** Returns the probability of each of LEVELS, from a uniform prior. */
const calculatePosterior = answers => {
  const guessRate = estimateGuessRate(answers);
  const likelihoods = LEVELS.map(learnerLevel =>
    answers.reduce((likelihood, {level, outcome}) => {
      const rate = predictCorrectRate(learnerLevel, level, guessRate);
      return likelihood * (outcome === 'correct' ? rate : 1 - rate);
    }, 1),
  );
  const total = sumValues(likelihoods);
  return likelihoods.map(likelihood => likelihood / total);
};

const findBestLevel = scores => LEVELS[scores.indexOf(Math.max(...scores))];

export const estimateLevel = answers =>
  findBestLevel(calculatePosterior(answers));

/** Selects the word level whose predicted correct rate varies most over the posterior. */
export const selectQuestionLevel = answers => {
  const posterior = calculatePosterior(answers);
  const guessRate = estimateGuessRate(answers);
  const calculateMean = values =>
    sumValues(values.map((value, index) => value * posterior[index]));
  return findBestLevel(
    LEVELS.map(wordLevel => {
      const rates = LEVELS.map(level =>
        predictCorrectRate(level, wordLevel, guessRate),
      );
      const meanRate = calculateMean(rates);
      return calculateMean(rates.map(rate => (rate - meanRate) ** 2));
    }),
  );
};

/**
 * Builds a question on the first of `entries`. The others supply wrong options, preferably of its
 * part of speech, and never with one of its glosses.
 */
export const createQuestion = ([entry, ...otherEntries], random) => {
  const similarEntries = otherEntries.filter(
    ({senses}) => senses[0].partOfSpeech === entry.senses[0].partOfSpeech,
  );
  const options = selectDistinctItems(
    [entry, ...similarEntries, ...otherEntries],
    OPTION_COUNT,
  ).map(option => ({
    label: getMeaningLabel(option),
    outcome: option === entry ? 'correct' : 'wrong',
  }));
  return {entry, options: shuffleList(options, random)};
};
