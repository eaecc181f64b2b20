// A deck is `{groupId}`, `{lang, level}` or `{isOwnWords: true}`.
import {getSyllabus, LEVELS} from '../domain/levels';
import {CARD_STATE} from './cardPreferences';
import {listGroups} from './groups';
import {getSettings} from './settings';
import {listStudyItems} from './studyItems';
import {NO_LIMIT} from './studyQueue';

/** Builds the statement that selects a deck's `cardId` column, and the `order` of its list. */
export const buildDeckQuery = (deck, settings) => {
  if (deck.groupId) {
    return {
      statement: `
        SELECT cardId FROM groupWords WHERE groupId = ? AND NOT deleted AND (
          EXISTS (SELECT 1 FROM dictionary.entries WHERE id = entryId)
          OR EXISTS (SELECT 1 FROM words WHERE id = wordId AND NOT deleted))`,
      order: 'createdAt',
      parameters: [deck.groupId],
    };
  }
  if (deck.isOwnWords) {
    return {
      statement: 'SELECT id AS cardId FROM words WHERE NOT deleted',
      order: 'createdAt DESC',
      parameters: [],
    };
  }
  return {
    statement:
      'SELECT entryId AS cardId FROM dictionary.levelEntries WHERE syllabus = ? AND level = ?',
    order: 'entryId',
    parameters: [getSyllabus(deck.lang, settings), deck.level],
  };
};

/** Lists the first `limit` study items of `deck`. Only a level deck needs `settings`. */
export const listDeckItems = async (
  database,
  {deck, settings, limit = NO_LIMIT},
) => {
  const {statement, order, parameters} = buildDeckQuery(deck, settings);
  const rows = await database.getAllAsync(
    `${statement} ORDER BY ${order} LIMIT ?`,
    [...parameters, limit],
  );
  return listStudyItems(
    database,
    rows.map(row => row.cardId),
  );
};

const countCardsByState = (database, deck, settings) => {
  const {statement, parameters} = buildDeckQuery(deck, settings);
  return database.getFirstAsync(
    `SELECT count(*) AS total,
       count(*) FILTER (WHERE state = 'new') AS new,
       count(*) FILTER (WHERE state = 'learning') AS learning,
       count(*) FILTER (WHERE state = 'review') AS review,
       count(*) FILTER (WHERE state = 'known') AS known,
       count(*) FILTER (WHERE state = 'suspended') AS suspended
     FROM (
       SELECT ${CARD_STATE} AS state FROM (${statement})
       LEFT JOIN cards ON cards.id = cardId
       LEFT JOIN cardPreferences ON cardPreferences.id = cardId
     )`,
    parameters,
  );
};

/** Lists `{deck, counts, group?}` for the own words, each group and each level of the targets. */
export const listDeckSummaries = async database => {
  const settings = await getSettings(database);
  const groups = await listGroups(database);
  const summaries = [
    {deck: {isOwnWords: true}},
    ...groups.map(group => ({deck: {groupId: group.id}, group})),
    ...settings.targets.flatMap(lang =>
      LEVELS.map(level => ({deck: {lang, level}})),
    ),
  ];
  return Promise.all(
    summaries.map(async summary => ({
      ...summary,
      counts: await countCardsByState(database, summary.deck, settings),
    })),
  );
};
