// Chooses the cards to study. `deck` is `{groupId}`, `{lang, level}`, `{isOwnWords: true}`, or
// undefined for all decks.
import {getLocalDate, getStartOfDay, getStartOfNextDay} from '../domain/dates';
import {getSelectedLevel, getSyllabus, LEVELS} from '../domain/levels';
import {interleaveLists} from '../domain/lists';
import {ROUND_SIZE} from '../domain/reviewSession';
import {getDailyTotals} from './dailyTotals';

export const NO_LIMIT = -1;

const LIVE_LINKS = `
  groupWords AS links JOIN groups ON groups.id = links.groupId
  WHERE NOT links.deleted AND NOT groups.deleted`;

// Each of these builds a SQL condition on the card id in the column `cardId`.
export const matchActive = cardId =>
  `NOT EXISTS (SELECT 1 FROM cardPreferences WHERE id = ${cardId} AND (suspended OR known))`;
const matchUnstarted = cardId =>
  `NOT EXISTS (SELECT 1 FROM cards WHERE id = ${cardId} AND state != 'new')`;
const matchOwnWord = cardId =>
  `EXISTS (SELECT 1 FROM words WHERE id = ${cardId} AND NOT deleted)`;
const matchEntry = cardId =>
  `EXISTS (SELECT 1 FROM dictionary.entries WHERE id = ${cardId})`;

const buildDeckFilter = (deck, settings) => {
  if (deck?.groupId) {
    return {
      condition: `EXISTS (SELECT 1 FROM ${LIVE_LINKS} AND links.id = $groupId || ':' || cards.id)`,
      parameters: {$groupId: deck.groupId},
    };
  }
  if (deck?.isOwnWords) {
    return {condition: matchOwnWord('cards.id'), parameters: {}};
  }
  if (deck) {
    return {
      condition: `EXISTS (
        SELECT 1 FROM dictionary.levelEntries
        WHERE syllabus = $syllabus AND level = $level AND entryId = cards.id)`,
      parameters: {
        $syllabus: getSyllabus(deck.lang, settings),
        $level: deck.level,
      },
    };
  }
  // An entry id starts with its language. Own and saved words are studied in either language.
  return {
    condition: `(
      substr(cards.id, 1, 2) IN (SELECT value FROM json_each($targets))
      OR ${matchOwnWord('cards.id')}
      OR EXISTS (SELECT 1 FROM ${LIVE_LINKS} AND links.cardId = cards.id))`,
    parameters: {$targets: JSON.stringify(settings.targets)},
  };
};

/** Builds the FROM and WHERE clauses of the cards of `deck` that can be reviewed. */
export const buildActiveCardSource = ({settings, deck}) => {
  const {condition, parameters} = buildDeckFilter(deck, settings);
  return {
    source: `cards WHERE ${condition} AND ${matchActive('cards.id')}
      AND (${matchEntry('cards.id')} OR ${matchOwnWord('cards.id')})`,
    parameters,
  };
};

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

export const listDueCards = (database, options) =>
  selectDueCards(database, 'id, dueAt, intervalDays', options);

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
  return (await listDueCards(database, options))
    .sort((first, second) => getOverdueRatio(second) - getOverdueRatio(first))
    .slice(0, ROUND_SIZE)
    .map(card => card.id);
};

/** Lists unstarted own and saved words, oldest first; with `groupId`, only that group's. */
export const listNewSavedCardIds = async (database, {groupId, limit}) => {
  const savedWords = groupId
    ? `SELECT cardId, links.createdAt FROM ${LIVE_LINKS} AND groupId = ?`
    : `SELECT cardId, links.createdAt FROM ${LIVE_LINKS} AND entryId IS NOT NULL
       UNION ALL SELECT id, createdAt FROM words WHERE NOT deleted`;
  const rows = await database.getAllAsync(
    `SELECT cardId FROM (${savedWords}) AS saved
     WHERE ${matchUnstarted('saved.cardId')} AND ${matchActive('saved.cardId')}
       AND (${matchEntry('saved.cardId')} OR ${matchOwnWord('saved.cardId')})
     GROUP BY cardId ORDER BY min(createdAt), cardId LIMIT ?`,
    groupId ? [groupId, limit] : [limit],
  );
  return rows.map(row => row.cardId);
};

const listNewOwnWordIds = async (database, limit) => {
  const rows = await database.getAllAsync(
    `SELECT id FROM words
     WHERE NOT deleted AND ${matchUnstarted('words.id')} AND ${matchActive('words.id')}
     ORDER BY createdAt LIMIT ?`,
    [limit],
  );
  return rows.map(row => row.id);
};

/** Lists unstarted entries by level and then by id, which is frequency order. */
export const listNewLevelCardIds = async (
  database,
  {syllabus, minLevel, maxLevel = LEVELS.length, limit},
) => {
  const rows = await database.getAllAsync(
    `SELECT entryId FROM dictionary.levelEntries AS candidates
     WHERE syllabus = ? AND level BETWEEN ? AND ?
       AND ${matchUnstarted('candidates.entryId')} AND ${matchActive('candidates.entryId')}
     ORDER BY level, entryId LIMIT ?`,
    [syllabus, minLevel, maxLevel, limit],
  );
  return rows.map(row => row.entryId);
};

/** Lists the new cards that the daily goal still allows at `now`. */
export const listNewCardIds = async (database, {settings, deck, now}) => {
  const {newCardCount} = await getDailyTotals(database, getLocalDate(now));
  const limit = settings.dailyGoal - newCardCount;
  if (limit <= 0 || settings.newCardsPaused) {
    return [];
  }
  if (deck?.groupId) {
    return listNewSavedCardIds(database, {groupId: deck.groupId, limit});
  }
  if (deck?.isOwnWords) {
    return listNewOwnWordIds(database, limit);
  }
  if (deck) {
    const syllabus = getSyllabus(deck.lang, settings);
    return listNewLevelCardIds(database, {
      syllabus,
      minLevel: deck.level,
      maxLevel: deck.level,
      limit,
    });
  }
  const savedCardIds = await listNewSavedCardIds(database, {limit});
  const cardIdsByLanguage = await Promise.all(
    settings.targets.map(lang =>
      listNewLevelCardIds(database, {
        syllabus: getSyllabus(lang, settings),
        minLevel: getSelectedLevel(lang, settings),
        limit,
      }),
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

/** Counts the new cards of all decks that the daily goal still allows. */
export const countNewCards = async (database, {settings, now}) => {
  // The last level is started last, so it usually fills the goal without a pass over every card.
  const deck = {lang: settings.targets[0], level: LEVELS.length};
  const cardIds = await listNewCardIds(database, {settings, deck, now});
  const {newCardCount} = await getDailyTotals(database, getLocalDate(now));
  return newCardCount + cardIds.length >= settings.dailyGoal
    ? cardIds.length
    : (await listNewCardIds(database, {settings, now})).length;
};

/** Lists the card ids of a review session: due cards, then new ones. */
export const buildStudyQueue = async (database, options) => [
  ...(await listDueCardIds(database, options)),
  ...(await listNewCardIds(database, options)),
];
