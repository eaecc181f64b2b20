// Properties of rounds dealt from the real dictionary to a learner with no cards.
import {existsSync} from 'node:fs';
import {assert, asyncProperty, nat} from 'fast-check';
import CONTOUR_FAILURES from '../../assets/syllables/contourFailures.json';
import {createTestDatabase} from '../../test/database';
import {
  applyActions,
  createSeededRandom,
  selectTiles,
  submitWords,
} from '../../test/games';
import {listGames} from '../domain/games/availability';
import {listToneClips, TONES} from '../domain/games/tone';
import {CEFR_LEVELS, LEVELS} from '../domain/levels';
import {splitTiles} from '../domain/sentenceTiles';
import {dealGame} from './gameWords';
import {updateSettings} from './settings';

const PROPERTY_OPTIONS = {seed: 6, numRuns: 10};

const listGlosses = meaning =>
  meaning
    .replace(/\s*\(.*?\)/g, '')
    .split(/[,;]/)
    .map(gloss => gloss.trim().toLowerCase());

/** Returns the one tile whose text is a gloss of `item`. */
const findMeaningTile = (tiles, item) => {
  const matchingTiles = tiles.filter(tile =>
    listGlosses(item.meaningMn).includes(listGlosses(tile.text)[0]),
  );
  expect(matchingTiles).toHaveLength(1);
  return matchingTiles[0];
};

const solvePairs = state => {
  const headwordTiles = state.tiles.filter(tile => tile.isHeadword);
  const meaningTiles = state.tiles.filter(tile => !tile.isHeadword);
  expect(new Set(headwordTiles.map(tile => tile.text)).size).toBe(6);
  const solvedState = selectTiles(
    state,
    headwordTiles.flatMap(tile => [
      tile,
      findMeaningTile(meaningTiles, tile.item),
    ]),
  );
  return applyActions(solvedState, [{type: 'advance'}]);
};

const answerFalling = (state, {tiles, item}) =>
  selectTiles(state, [findMeaningTile(tiles, item)]);

const answerTone = (state, question) => {
  const unusableClips = TONES.flatMap(tone =>
    listToneClips(question, tone),
  ).filter(
    name =>
      CONTOUR_FAILURES.includes(name) ||
      !existsSync(`assets/syllables/${name}.mp3`),
  );
  expect(unusableClips).toEqual([]);
  return applyActions(state, [{tone: question.item.tones.at(-1)}]);
};

const answerSentence = (state, {tiles, example}) => {
  const dealtWords = tiles.map(tile => tile.text);
  expect(submitWords(state, dealtWords).feedback.isCorrect).toBe(false);
  return submitWords(state, splitTiles(example.text));
};

const createSolver = answerQuestion => initialState =>
  initialState.questions.reduce(
    (state, question) =>
      applyActions(answerQuestion(state, question), [{type: 'advance'}]),
    initialState,
  );

const GAMES = {
  match: {solveRound: solvePairs, answerCount: 6},
  falling: {solveRound: createSolver(answerFalling), answerCount: 30},
  tone: {solveRound: createSolver(answerTone), answerCount: 10},
  memory: {solveRound: solvePairs, answerCount: 6},
  sentence: {solveRound: createSolver(answerSentence), answerCount: 10},
};

const LEVEL_CASES = LEVELS.flatMap(level => [
  [`HSK 3.0 level ${level}`, 'zh', {hskSyllabus: 'hskV3', zhLevel: level}],
  [`HSK 2.0 level ${level}`, 'zh', {hskSyllabus: 'hskV2', zhLevel: level}],
  [CEFR_LEVELS[level - 1], 'en', {enLevel: CEFR_LEVELS[level - 1]}],
]);

describe.each(LEVEL_CASES)('%s', (_, lang, settings) => {
  test.each(listGames(lang))(
    'a round of %s is complete, solvable and unambiguous',
    async game => {
      const database = await createTestDatabase();
      await updateSettings(database, settings);
      const {solveRound, answerCount} = GAMES[game];
      await assert(
        asyncProperty(nat(), async seed => {
          const state = await dealGame(database, {
            game,
            lang,
            random: createSeededRandom(seed),
          });
          expect(solveRound(state)).toMatchObject({
            isFinished: true,
            correct: answerCount,
            total: answerCount,
          });
        }),
        PROPERTY_OPTIONS,
      );
      await database.closeAsync();
    },
  );
});
