import {LEVELS} from '../domain/levels';
import {buildListOrder, countDeckCards, getDeckId} from './deckCards';
import {listGroups} from './groups';
import {getSettings} from './settings';
import {listStudyItems} from './studyItems';

const NO_LIMIT = -1;

/** Lists the first `limit` study items of `deck`. Only a level deck needs `settings`. */
export const listDeckItems = async (
  database,
  {deck, settings, limit = NO_LIMIT},
) => {
  const deckId = getDeckId(deck, settings);
  const rows = await database.getAllAsync(
    `SELECT cardId FROM deckCards WHERE deckId = ? ORDER BY ${buildListOrder(deckId)} LIMIT ?`,
    [deckId, limit],
  );
  return listStudyItems(
    database,
    rows.map(row => row.cardId),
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
  const deckCounts = await countDeckCards(
    database,
    summaries.map(({deck}) => getDeckId(deck, settings)),
    {
      total: 'true',
      new: "NOT suspended AND state = 'new'",
      learning: "NOT suspended AND state = 'learning'",
      review: "NOT suspended AND state = 'review'",
      known: "NOT suspended AND state = 'known'",
      suspended: 'suspended',
    },
  );
  return summaries.map((summary, index) => ({
    ...summary,
    counts: deckCounts[index],
  }));
};
