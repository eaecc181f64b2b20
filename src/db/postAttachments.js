import {listRecords, parseRecord} from './records';
import {listStudyItems} from './studyItems';
import {listWordsByHeadwords, saveWord} from './words';

const RECENT_RECORD_COUNT = 20;

/** Returns `{word}` or `{result}`. The value is undefined if its record was deleted. */
export const getAttachment = async (database, {cardId, gameResultId}) =>
  cardId
    ? {word: (await listStudyItems(database, [cardId]))[0]}
    : {result: (await listRecords(database, 'gameResults', [gameResultId]))[0]};

export const listRecentItems = async database => {
  const logs = await database.getAllAsync(
    `SELECT cardId FROM reviewLogs WHERE NOT deleted
     ORDER BY localDate DESC, reviewedAt DESC LIMIT ?`,
    [RECENT_RECORD_COUNT],
  );
  return listStudyItems(database, [...new Set(logs.map(log => log.cardId))]);
};

export const listRecentGameResults = async database => {
  const rows = await database.getAllAsync(
    'SELECT * FROM gameResults WHERE NOT deleted ORDER BY localDate DESC, at DESC LIMIT ?',
    [RECENT_RECORD_COUNT],
  );
  return rows.map(row => parseRecord('gameResults', row));
};

/** Returns the card id of a post's word. A word outside the dictionary is copied, once. */
export const saveAttachedWord = async (database, {entryId, ...word}) => {
  if (entryId) {
    return entryId;
  }
  const ownWords = await listWordsByHeadwords(database, {
    lang: word.lang,
    headwords: [word.headword],
  });
  const copy = ownWords.find(({meaningMn}) => meaningMn === word.meaningMn);
  return copy?.id ?? saveWord(database, word);
};
