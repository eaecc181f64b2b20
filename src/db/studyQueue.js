// Chooses the cards to study. Without a `deck`, they come from all decks.
import {getLocalDate, getStartOfDay, getStartOfNextDay} from '../domain/dates';
import {getSelectedLevel} from '../domain/levels';
import {interleaveLists} from '../domain/lists';
import {ROUND_SIZE} from '../domain/reviewSession';
import {getDailyTotals} from './dailyTotals';
import {
  getDeckId,
  IS_ACTIVE,
  listLevelDeckIds,
  listUnstartedCardIds,
  SAVED_DECK_ID,
} from './deckCards';

/**
 * Builds the FROM and WHERE clauses of the cards of `deck` that can be reviewed. Without `deck`,
 * these are the own and saved words, and each entry whose id starts with a target language.
 */
export const buildActiveCardSource = ({settings, deck}) => ({
  source: `cards WHERE EXISTS (
    SELECT 1 FROM deckCards WHERE cardId = cards.id AND ${IS_ACTIVE}
      AND (deckId = $deckId OR substr(cardId, 1, 2) IN (SELECT value FROM json_each($langs))))`,
  parameters: {
    $deckId: deck ? getDeckId(deck, settings) : SAVED_DECK_ID,
    $langs: JSON.stringify(deck ? [] : settings.targets),
  },
});

// After a change of timezone, a due card can already have today's log, and cannot be graded again.
const selectDueCards = (
  database,
  columns,
  {now, dueBefore = getStartOfNextDay(now), ...options},
) => {
  const {source, parameters} = buildActiveCardSource(options);
  return database.getAllAsync(
    `SELECT ${columns} FROM ${source} AND dueAt < $dueBefore
       AND id NOT IN (SELECT cardId FROM reviewLogs WHERE localDate = $today AND NOT deleted)
     ORDER BY dueAt`,
    {...parameters, $today: getLocalDate(now), $dueBefore: dueBefore},
  );
};

export const countDueCards = async (database, options) => {
  const [{cardCount}] = await selectDueCards(
    database,
    'count(*) AS cardCount',
    options,
  );
  return cardCount;
};

/** Lists the `{dueAt}` of each due card. */
export const listDueTimes = (database, options) =>
  selectDueCards(database, 'dueAt', options);

export const listDueCardIds = async (database, options) =>
  (await selectDueCards(database, 'id', options)).map(row => row.id);

/** A backlog is more than one round of cards that were due before today. */
export const hasBacklog = async (database, options) => {
  const dueBefore = getStartOfDay(options.now);
  return (await countDueCards(database, {...options, dueBefore})) > ROUND_SIZE;
};

/** Lists one round of due cards, the most overdue for their interval first. */
export const buildBacklogRound = async (database, options) => {
  const getOverdueRatio = card =>
    (options.now - card.dueAt) / card.intervalDays;
  return (await selectDueCards(database, 'id, dueAt, intervalDays', options))
    .sort((first, second) => getOverdueRatio(second) - getOverdueRatio(first))
    .slice(0, ROUND_SIZE)
    .map(card => card.id);
};

/** Lists the new cards that the daily goal still allows at `now`. */
export const listNewCardIds = async (database, {settings, deck, now}) => {
  const {newCardCount} = await getDailyTotals(database, getLocalDate(now));
  const limit = settings.dailyGoal - newCardCount;
  if (limit <= 0 || settings.newCardsPaused) {
    return [];
  }
  if (deck) {
    return listUnstartedCardIds(database, [getDeckId(deck, settings)], limit);
  }
  const deckIdsByLanguage = settings.targets.map(lang =>
    listLevelDeckIds(
      {lang, minLevel: getSelectedLevel(lang, settings)},
      settings,
    ),
  );
  const [savedCardIds, ...cardIdsByLanguage] = await Promise.all(
    [[SAVED_DECK_ID], ...deckIdsByLanguage].map(deckIds =>
      listUnstartedCardIds(database, deckIds, limit),
    ),
  );
  if (newCardCount % 2 === 1) {
    // Continues the alternation where today's earlier session stopped.
    cardIdsByLanguage.reverse();
  }
  return [
    ...new Set([...savedCardIds, ...interleaveLists(cardIdsByLanguage)]),
  ].slice(0, limit);
};

/** Lists the card ids of a review session: due cards, then new ones. */
export const buildStudyQueue = async (database, options) => [
  ...(await listDueCardIds(database, options)),
  ...(await listNewCardIds(database, options)),
];
