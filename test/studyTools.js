import {parseEntry} from '../src/db/dictionary';
import {analyzeText} from '../src/db/textAnalysis';
import {
  estimateLevel,
  OPTION_COUNT,
  QUESTION_COUNT,
  selectQuestionLevel,
} from '../src/domain/levelCheck';
import {LEVELS} from '../src/domain/levels';
import {createSeededRandom} from './games';

const CARELESS_RATE = 0.1;

/** A simulated learner's share of known words, by the word's level minus the learner's. */
export const KNOWLEDGE_CURVES = {
  step: distance => (distance < 0 ? 1 : 0),
  halfLevel: distance => (distance === 0 ? 0.5 : Number(distance < 0)),
  logistic: distance => 1 / (1 + Math.exp(2.5 * distance + 0.5)),
};

// A careless answer is always wrong, which is worse than a random choice.
const simulateOutcome = ({knownShare, guessRate, random}) => {
  if (random() < CARELESS_RATE) {
    return 'wrong';
  }
  if (random() < knownShare) {
    return 'correct';
  }
  if (random() >= guessRate) {
    return 'skipped';
  }
  return random() < 1 / OPTION_COUNT ? 'correct' : 'wrong';
};

/** Runs the level check on simulated learners of every level. */
export const measureLevelCheck = ({curve, guessRate, runsPerLevel = 100}) => {
  const random = createSeededRandom(`${curve}:${guessRate}`);
  const errors = LEVELS.flatMap(learnerLevel =>
    Array.from({length: runsPerLevel}, () => {
      const answers = [];
      while (answers.length < QUESTION_COUNT) {
        const level = selectQuestionLevel(answers);
        const knownShare = KNOWLEDGE_CURVES[curve](level - learnerLevel);
        answers.push({
          level,
          outcome: simulateOutcome({knownShare, guessRate, random}),
        });
      }
      return Math.abs(estimateLevel(answers) - learnerLevel);
    }),
  );
  const getShareWithin = maxError =>
    errors.filter(error => error <= maxError).length / errors.length;
  return {exactShare: getShareWithin(0), withinOneShare: getShareWithin(1)};
};

export const listExampleTexts = async (database, lang) => {
  const rows = await database.getAllAsync(
    'SELECT * FROM dictionary.entries WHERE lang = ? ORDER BY id',
    [lang],
  );
  return rows.flatMap(row => parseEntry(row).examples.map(({text}) => text));
};

/** Lists the offsets at which one of `words` ends and the next starts, between two Han characters. */
const listHanBoundaries = words => {
  const text = words.join('');
  let offset = 0;
  return words
    .map(word => (offset += word.length))
    .filter(end => /^\p{Script=Han}{2}$/u.test(text.slice(end - 1, end + 1)));
};

/** Splits every Chinese example without its spaces. Boundaries at punctuation are not counted. */
export const measureSegmentation = async database => {
  const expectedWords = (await listExampleTexts(database, 'zh'))
    .join('\n')
    .split(' ');
  const {tokens} = await analyzeText(database, expectedWords.join(''));
  const expectedBoundaries = new Set(listHanBoundaries(expectedWords));
  const boundaries = listHanBoundaries(tokens.map(token => token.text));
  const matchCount = boundaries.filter(offset =>
    expectedBoundaries.has(offset),
  ).length;
  return {
    recall: matchCount / expectedBoundaries.size,
    precision: matchCount / boundaries.length,
  };
};
