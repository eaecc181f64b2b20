import {
  applyActions,
  buildStudyItem,
  createSeededRandom,
  selectTiles,
} from '../../../test/games';
import {countLives, getFallDurationMs} from './falling';
import {createGameState, summarizeGame} from './gameState';
import {getCurrentQuestion} from './questions';
import {rateResult} from './scoring';

const ITEMS = Array.from({length: 30}, (_, index) =>
  buildStudyItem(`word${index}`, `утга${index}`),
);
const ADVANCE = {type: 'advance'};

const startGame = game => createGameState(game, ITEMS, createSeededRandom(1));

const findTile = (state, itemIndex, isHeadword) =>
  state.tiles.find(
    tile => tile.item === ITEMS[itemIndex] && tile.isHeadword === isHeadword,
  );

/** Each pair holds the item indexes of a headword tile and of a meaning tile. */
const playPairs = (state, ...pairs) =>
  selectTiles(
    state,
    pairs.flatMap(([headwordIndex, meaningIndex]) => [
      findTile(state, headwordIndex, true),
      findTile(state, meaningIndex, false),
    ]),
  );

const answerFalling = (state, isCorrect) => {
  const {tiles, item} = getCurrentQuestion(state);
  return selectTiles(state, [
    tiles.find(tile => (tile.item === item) === isCorrect),
  ]);
};

describe('scoring', () => {
  test('a combo adds points to each further right answer', () => {
    expect(playPairs(startGame('match'), [0, 0], [1, 1], [2, 2])).toMatchObject(
      {combo: 3, score: 10 + 12 + 14},
    );
  });

  test('a miss resets the combo', () => {
    expect(playPairs(startGame('match'), [0, 0], [1, 2], [1, 1])).toMatchObject(
      {combo: 1, score: 20, correct: 2, total: 3},
    );
  });

  test('a quick answer earns up to 5 more points', () => {
    const state = startGame('match');
    const actions = [true, false].map(isHeadword => ({
      tile: findTile(state, 0, isHeadword),
      responseMs: 500,
    }));
    expect(applyActions(state, actions).score).toBe(15);
  });

  test('XP is capped at 20', () => {
    const state = ITEMS.reduce(
      currentState =>
        applyActions(answerFalling(currentState, true), [ADVANCE]),
      startGame('falling'),
    );
    expect(summarizeGame(state)).toMatchObject({correct: 30, xp: 20});
  });

  test.each([
    [null, 'perfect'],
    [10, 'perfect'],
    [9, 'newBest'],
  ])(
    '10 points after a best of %s are rated %s',
    (bestScore, expectedRating) => {
      expect(rateResult(playPairs(startGame('match'), [0, 0]), bestScore)).toBe(
        expectedRating,
      );
    },
  );

  test('input after quitting is ignored', () => {
    const state = applyActions(startGame('match'), [{type: 'quit'}]);
    expect(playPairs(state, [0, 0])).toBe(state);
  });
});

describe('Pair matching', () => {
  test('a second tile of the same column replaces the selection', () => {
    const state = startGame('match');
    const tiles = [findTile(state, 0, true), findTile(state, 1, true)];
    expect(selectTiles(state, tiles)).toMatchObject({
      selection: [tiles[1]],
      total: 0,
    });
  });

  test('a word missed twice is listed once', () => {
    expect(playPairs(startGame('match'), [0, 1], [0, 2]).missedItems).toEqual([
      ITEMS[0],
    ]);
  });

  test('a matched pair cannot score again', () => {
    expect(playPairs(startGame('match'), [0, 0], [0, 0]).total).toBe(1);
  });
});

describe('Memory', () => {
  test('a tile does not match itself', () => {
    const state = startGame('memory');
    expect(selectTiles(state, [state.tiles[0], state.tiles[0]])).toMatchObject({
      selection: [state.tiles[0]],
      total: 0,
    });
  });

  test('a mismatch of unseen tiles lists no missed word', () => {
    expect(playPairs(startGame('memory'), [0, 1])).toMatchObject({
      total: 1,
      missedItems: [],
    });
  });

  test('a word is missed if its other tile had been shown', () => {
    expect(playPairs(startGame('memory'), [0, 1], [1, 2]).missedItems).toEqual([
      ITEMS[1],
    ]);
  });
});

describe('Falling words', () => {
  test('a timeout costs a life', () => {
    expect(
      countLives(applyActions(startGame('falling'), [{type: 'timeout'}])),
    ).toBe(2);
  });

  test('a timeout that arrives after the answer is ignored', () => {
    const state = answerFalling(startGame('falling'), true);
    expect(applyActions(state, [{type: 'timeout'}])).toBe(state);
  });

  test('the third miss ends the game', () => {
    let state = startGame('falling');
    const finishedFlags = [1, 2, 3].map(() => {
      state = applyActions(answerFalling(state, false), [ADVANCE]);
      return state.isFinished;
    });
    expect(finishedFlags).toEqual([false, false, true]);
  });

  test('a repeated advance skips no question', () => {
    const state = answerFalling(startGame('falling'), true);
    expect(applyActions(state, [ADVANCE, ADVANCE]).questionIndex).toBe(1);
  });

  test('the fall shortens with the score, down to 2 seconds', () => {
    expect([0, 200, 1e6].map(getFallDurationMs)).toEqual([7500, 4750, 2000]);
  });
});
