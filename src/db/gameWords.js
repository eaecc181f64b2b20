import {createGameState} from '../domain/games/gameState';
import {getSelectedLevel} from '../domain/levels';
import {shuffleList, shuffleRankedList} from '../domain/lists';
import {getDeckId, IS_ACTIVE, listCardsByWeakness} from './deckCards';
import {getSettings} from './settings';
import {listStudyItems} from './studyItems';

// Candidates per source. The level's must include monosyllables, which are 7% of HSK 6.
const STUDIED_CANDIDATE_COUNT = 60;
const LEVEL_CANDIDATE_COUNT = 150;
const GROUP_CANDIDATE_COUNT = 500;

const IS_STUDIED = `state != 'new' AND NOT deleted
  AND EXISTS (SELECT 1 FROM deckCards WHERE cardId = cards.id AND ${IS_ACTIVE})`;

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
    `SELECT cardId AS id FROM deckCards WHERE deckId = ? AND ${IS_ACTIVE}`,
    [getDeckId({lang, level: getSelectedLevel(lang, settings)}, settings)],
  );

const listCandidateIds = async (database, {lang, groupId, random}) => {
  if (groupId) {
    const cards = await listCardsByWeakness(database, groupId);
    return shuffleRankedList(cards, random)
      .slice(0, GROUP_CANDIDATE_COUNT)
      .map(card => card.cardId);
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
