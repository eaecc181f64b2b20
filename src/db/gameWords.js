import {createGameState} from '../domain/games/gameState';
import {getSelectedLevel, getSyllabus} from '../domain/levels';
import {shuffleList, shuffleRankedList} from '../domain/lists';
import {getSettings} from './settings';
import {listStudyItems} from './studyItems';
import {matchActive} from './studyQueue';

// Candidates per source. The level's must include monosyllables, which are 7% of HSK 6.
const STUDIED_CANDIDATE_COUNT = 60;
const LEVEL_CANDIDATE_COUNT = 150;
const GROUP_CANDIDATE_COUNT = 500;

const IS_STUDIED = `state != 'new' AND NOT deleted AND ${matchActive('cards.id')}`;

const listIds = async (database, sql, parameters) =>
  (await database.getAllAsync(sql, parameters)).map(row => row.id);

const listWeakestCardIds = (database, lang) =>
  listIds(
    database,
    `SELECT id, ease, intervalDays FROM cards
     WHERE substr(entryId, 1, 2) = $lang AND ${IS_STUDIED}
     UNION ALL
     SELECT id, ease, intervalDays FROM cards
     WHERE substr(entryId, 1, 2) IS NULL AND ${IS_STUDIED}
       AND EXISTS (SELECT 1 FROM words WHERE id = cards.id AND lang = $lang AND NOT deleted)
     ORDER BY ease, intervalDays LIMIT ${STUDIED_CANDIDATE_COUNT}`,
    {$lang: lang},
  );

const listLevelCardIds = (database, lang, settings) =>
  listIds(
    database,
    `SELECT entryId AS id FROM dictionary.levelEntries AS candidates
     WHERE syllabus = ? AND level = ? AND ${matchActive('candidates.entryId')}`,
    [getSyllabus(lang, settings), getSelectedLevel(lang, settings)],
  );

/** Lists a group's studied cards, weakest first, and then its new ones. */
const listGroupCardIds = (database, groupId) =>
  listIds(
    database,
    `SELECT cardId AS id FROM groupWords AS links
     LEFT JOIN cards ON cards.id = links.cardId AND state != 'new'
     WHERE groupId = ? AND NOT links.deleted AND ${matchActive('links.cardId')}
     ORDER BY ease NULLS LAST, intervalDays`,
    [groupId],
  );

const listCandidateIds = async (database, {lang, groupId, random}) => {
  if (groupId) {
    const cardIds = await listGroupCardIds(database, groupId);
    return shuffleRankedList(cardIds, random).slice(0, GROUP_CANDIDATE_COUNT);
  }
  const settings = await getSettings(database);
  const [weakestCardIds, levelCardIds] = await Promise.all([
    listWeakestCardIds(database, lang),
    listLevelCardIds(database, lang, settings),
  ]);
  return [
    ...new Set([
      ...shuffleRankedList(weakestCardIds, random),
      ...shuffleList(levelCardIds, random).slice(0, LEVEL_CANDIDATE_COUNT),
    ]),
  ];
};

/** Returns the initial state of `game`, or null if the group `groupId` has too few words for it. */
export const dealGame = async (database, {game, lang, groupId, random}) => {
  const cardIds = await listCandidateIds(database, {lang, groupId, random});
  const items = await listStudyItems(database, cardIds);
  return createGameState(
    game,
    items.filter(item => item.lang === lang),
    random,
  );
};
