import {countDeckCards, getDeckId} from './deckCards';

/**
 * Counts the entries of each `{lang, level}` of `decks`. `startedCount` counts the graded ones and
 * `learnedCount` those in the review state; both include the entries marked as known.
 */
export const listLevelProgress = async (database, decks, settings) => {
  const deckCounts = await countDeckCards(
    database,
    decks.map(deck => getDeckId(deck, settings)),
    {
      totalCount: 'true',
      startedCount: "state != 'new'",
      learnedCount: "state IN ('review', 'known')",
    },
  );
  return decks.map((deck, index) => ({...deck, ...deckCounts[index]}));
};
