// Pair matching and Memory. `selection` holds the chosen tiles.
import {shuffleList} from '../lists';
import {getMeaningLabel, selectDistinctItems} from './glosses';
import {scoreAnswer} from './scoring';

export const PAIR_COUNT = 6;

const createTiles = item => [
  {id: `${item.id}:headword`, item, isHeadword: true, text: item.headword},
  {
    id: `${item.id}:meaning`,
    item,
    isHeadword: false,
    text: getMeaningLabel(item),
  },
];

const dealRound = (items, random) => {
  const boardItems = selectDistinctItems(items, PAIR_COUNT);
  return boardItems.length < PAIR_COUNT
    ? null
    : {
        tiles: shuffleList(boardItems.flatMap(createTiles), random),
        matchedItems: [],
        seenTiles: [],
      };
};

export const isTileMatched = (state, tile) =>
  state.matchedItems.includes(tile.item);

const submitPair = (state, {tile, responseMs}, missedItem) => {
  const selection = [...state.selection, tile];
  const isCorrect = selection[0].item === tile.item;
  return {
    ...scoreAnswer(state, {
      isCorrect,
      item: isCorrect ? tile.item : missedItem,
      responseMs,
    }),
    selection,
    seenTiles: [...new Set([...state.seenTiles, ...selection])],
    matchedItems: isCorrect
      ? [...state.matchedItems, tile.item]
      : state.matchedItems,
  };
};

const selectMatchTile = (state, action) => {
  const {tile} = action;
  const [firstTile] = state.selection;
  if (isTileMatched(state, tile)) {
    return state;
  }
  if (!firstTile || firstTile.isHeadword === tile.isHeadword) {
    return {...state, selection: tile === firstTile ? [] : [tile]};
  }
  return submitPair(state, action, (tile.isHeadword ? tile : firstTile).item);
};

const selectMemoryTile = (state, action) => {
  const {tile} = action;
  const [firstTile] = state.selection;
  if (isTileMatched(state, tile) || tile === firstTile) {
    return state;
  }
  if (!firstTile) {
    return {...state, selection: [tile]};
  }
  // A word is missed only if its other tile had been shown.
  const wasPairSeen = state.seenTiles.some(
    seenTile => seenTile.item === firstTile.item && seenTile !== firstTile,
  );
  return submitPair(state, action, wasPairSeen ? firstTile.item : undefined);
};

const SHARED_RULES = {
  minItemCount: PAIR_COUNT,
  canSkipFeedback: true,
  dealRound,
  advanceRound: state => ({...state, isFinished: state.correct === PAIR_COUNT}),
};

export const MATCH_RULES = {...SHARED_RULES, applyInput: selectMatchTile};
export const MEMORY_RULES = {...SHARED_RULES, applyInput: selectMemoryTile};
