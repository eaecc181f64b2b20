// Chooses the characters of a writing session. A character is `{char, syllable, word, strokes}`.
import {addDays, getLocalDate} from '../domain/dates';
import {decodeStrokes} from '../domain/strokeEncoding';
import {
  listWordCharacters,
  removeDuplicateCharacters,
  selectSessionCharacters,
} from '../domain/writingSession';
import {listDeckItems} from './decks';
import {getSettings} from './settings';
import {listStudyItems} from './studyItems';

const RECENT_LOG_COUNT = 300;
const CANDIDATE_WORD_COUNT = 40;
const RECENT_ATTEMPT_DAY_COUNT = 14;

const listItemCharacters = async (database, items) => {
  const characters = removeDuplicateCharacters(
    items.filter(item => item.lang === 'zh').flatMap(listWordCharacters),
  );
  const rows = await database.getAllAsync(
    `SELECT value FROM json_each(?)
     WHERE NOT EXISTS (SELECT 1 FROM dictionary.characters WHERE char = value)`,
    [JSON.stringify(characters.map(({char}) => char))],
  );
  const skippedChars = rows.map(row => row.value);
  return {
    characters: characters.filter(({char}) => !skippedChars.includes(char)),
    skippedChars,
  };
};

const listRecentItems = async database => {
  const rows = await database.getAllAsync(
    `SELECT cardId FROM (
       SELECT cardId, reviewedAt FROM reviewLogs WHERE NOT deleted ORDER BY localDate DESC LIMIT ?
     )
     WHERE cardId NOT LIKE 'en%' GROUP BY cardId ORDER BY max(reviewedAt) DESC LIMIT ?`,
    [RECENT_LOG_COUNT, CANDIDATE_WORD_COUNT],
  );
  return listStudyItems(
    database,
    rows.map(row => row.cardId),
  );
};

const listLevelItems = async database => {
  const settings = await getSettings(database);
  const deck = {lang: 'zh', level: settings.zhLevel};
  return listDeckItems(database, {deck, settings, limit: CANDIDATE_WORD_COUNT});
};

const getLastWrittenDates = async (database, today) => {
  const rows = await database.getAllAsync(
    `SELECT char, localDate FROM writingAttempts
     WHERE localDate BETWEEN ? AND ? AND NOT deleted ORDER BY localDate`,
    [addDays(today, -RECENT_ATTEMPT_DAY_COUNT), today],
  );
  return new Map(rows.map(row => [row.char, row.localDate]));
};

const listSuggestedCharacters = async (database, today) => {
  const [studied, level] = await Promise.all(
    [listRecentItems, listLevelItems].map(async listItems =>
      listItemCharacters(database, await listItems(database)),
    ),
  );
  const characters = selectSessionCharacters({
    studiedCharacters: studied.characters,
    levelCharacters: level.characters,
    lastWrittenDates: await getLastWrittenDates(database, today),
    today,
  });
  return {characters, skippedChars: []};
};

const loadCharacter = async (database, character) => {
  const {defaultSyllable, strokes} = await database.getFirstAsync(
    'SELECT defaultSyllable, strokes FROM dictionary.characters WHERE char = ?',
    [character.char],
  );
  return {
    ...character,
    syllable: character.syllable ?? defaultSyllable,
    strokes: decodeStrokes(strokes),
  };
};

/**
 * Returns `{characters, skippedChars}` for the word `cardId`, or without it for recently studied
 * words. `skippedChars` are the word's characters that have no stroke data.
 */
export const buildWritingQueue = async (database, {cardId, now}) => {
  const {characters, skippedChars} = cardId
    ? await listItemCharacters(
        database,
        await listStudyItems(database, [cardId]),
      )
    : await listSuggestedCharacters(database, getLocalDate(now));
  return {
    characters: await Promise.all(
      characters.map(character => loadCharacter(database, character)),
    ),
    skippedChars,
  };
};
