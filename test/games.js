import {createHash, randomUUID} from 'node:crypto';
import {reduceGameState} from '../src/domain/games/gameState';

/** Returns a repeatable source of numbers in [0, 1). */
export const createSeededRandom = seed => {
  const modulus = 2 ** 31 - 1;
  let value = createHash('sha1').update(String(seed)).digest().readUInt32BE();
  return () => {
    value = (value * 48271) % modulus;
    return value / modulus;
  };
};

export const buildStudyItem = (headword, meaningMn, overrides) => ({
  id: `${headword}:${meaningMn}`,
  lang: 'zh',
  headword,
  reading: '',
  meaningMn,
  senses: [{meaningMn}],
  examples: [],
  ...overrides,
});

export const buildGameResult = overrides => ({
  id: randomUUID(),
  game: 'match',
  lang: 'zh',
  score: 90,
  correct: 6,
  total: 6,
  xp: 6,
  ...overrides,
});

/** Applies `actions` in order. The default action is a `select` too slow to earn speed points. */
export const applyActions = (state, actions) =>
  actions.reduce(
    (currentState, action) =>
      reduceGameState(currentState, {
        type: 'select',
        responseMs: Infinity,
        ...action,
      }),
    state,
  );

export const selectTiles = (state, tiles) =>
  applyActions(
    state,
    tiles.map(tile => ({tile})),
  );

/** Submits the sentence of `words`, using the first free tile that has each word. */
export const submitWords = (state, words) => {
  const {tiles} = state.questions[state.questionIndex];
  const selection = [];
  for (const word of words) {
    selection.push(
      tiles.find(
        tile =>
          tile.text.toLowerCase() === word.toLowerCase() &&
          !selection.includes(tile),
      ),
    );
  }
  return applyActions(selectTiles(state, selection), [{type: 'submit'}]);
};
