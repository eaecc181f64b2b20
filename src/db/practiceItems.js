import {shuffleList, shuffleRankedList} from '../domain/lists';
import {ROUND_SIZE} from '../domain/reviewSession';
import {canTypeAnswer} from '../domain/typedAnswers';
import {getDeckId, listCardsByWeakness} from './deckCards';
import {getSettings} from './settings';
import {listStudyItems} from './studyItems';

// More than a round, since the typing mode drops own words that have no pinyin.
const CANDIDATE_COUNT = 200;

/** Lists a deck's studied cards and then its new ones. Weak and early cards tend to come first. */
const listDeckCardIds = async (database, deck, random) => {
  const deckId = getDeckId(deck, await getSettings(database));
  const rows = await listCardsByWeakness(database, deckId);
  return [rows.filter(row => !row.isNew), rows.filter(row => row.isNew)]
    .flatMap(partition => shuffleRankedList(partition, random))
    .map(row => row.cardId);
};

/** Lists the study items of one round of `mode`, from `cardIds` or else from `deck`. */
export const listPracticeItems = async (
  database,
  {deck, cardIds, mode, random},
) => {
  const candidateIds =
    cardIds ?? (await listDeckCardIds(database, deck, random));
  const items = await listStudyItems(
    database,
    candidateIds.slice(0, CANDIDATE_COUNT),
  );
  return shuffleList(
    items
      .filter(item => mode !== 'typing' || canTypeAnswer(item))
      .slice(0, ROUND_SIZE),
    random,
  );
};
