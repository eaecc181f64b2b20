// Reads `deckCards`. A deck is `{groupId}`, `{lang, level}` or `{isOwnWords: true}`.
import {getSyllabus, LEVELS} from '../domain/levels';

export const OWN_DECK_ID = 'own';
/** The deck of every own word and every entry that is in a group. No screen lists it. */
export const SAVED_DECK_ID = 'saved';

export const IS_ACTIVE = "suspended = 0 AND deckCards.state != 'known'";
export const IS_UNSTARTED = "suspended = 0 AND deckCards.state = 'new'";

/** Only a level deck needs `settings`. */
export const getDeckId = ({groupId, isOwnWords, lang, level}, settings) =>
  groupId ??
  (isOwnWords ? OWN_DECK_ID : `${getSyllabus(lang, settings)}:${level}`);

export const listLevelDeckIds = (
  {lang, minLevel, maxLevel = LEVELS.length},
  settings,
) =>
  LEVELS.filter(level => level >= minLevel && level <= maxLevel).map(level =>
    getDeckId({lang, level}, settings),
  );

/** Builds the ORDER BY terms of a deck's list. A level's ids are in frequency order. */
export const buildListOrder = deckId =>
  deckId === OWN_DECK_ID ? 'position DESC, cardId DESC' : 'position, cardId';

/** Lists cards in the order in which they are introduced. */
export const listUnstartedCardIds = async (database, deckIds, limit) => {
  const rows = await database.getAllAsync(
    `SELECT cardId FROM deckCards
     WHERE deckId IN (SELECT value FROM json_each(?)) AND ${IS_UNSTARTED}
     ORDER BY deckId, position, cardId LIMIT ?`,
    [JSON.stringify(deckIds), limit],
  );
  return rows.map(row => row.cardId);
};

/** Lists the active `{cardId, isNew}` of a deck: studied cards, weakest first, and then new ones. */
export const listCardsByWeakness = (database, deckId) =>
  database.getAllAsync(
    `SELECT cardId, cards.id IS NULL AS isNew FROM deckCards
     LEFT JOIN cards ON cards.id = cardId AND deckCards.state != 'new'
     WHERE deckId = ? AND ${IS_ACTIVE}
     ORDER BY isNew, ease, intervalDays, ${buildListOrder(deckId)}`,
    [deckId],
  );

/**
 * Returns an object of counts for each of `deckIds`, in order. `conditions` maps the name of each
 * count to SQL over `state` and `suspended`.
 */
export const countDeckCards = (database, deckIds, conditions) => {
  const columns = Object.entries(conditions).map(
    ([name, condition]) =>
      `total(cardCount) FILTER (WHERE ${condition}) AS ${name}`,
  );
  return database.getAllAsync(
    `SELECT ${columns.join()} FROM json_each($deckIds) AS decks
     LEFT JOIN (
       SELECT deckId, suspended, state, count(*) AS cardCount FROM deckCards
       WHERE deckId IN (SELECT value FROM json_each($deckIds)) GROUP BY deckId, suspended, state
     ) ON deckId = decks.value
     GROUP BY decks.key ORDER BY decks.key`,
    {$deckIds: JSON.stringify(deckIds)},
  );
};
