// Reads that combine the dictionary with the account's own records.
import {listHanCharacters, normalizeHeadword} from '../domain/words';
import {listDeckItems} from './decks';
import {searchEntries} from './dictionary';
import {listContainingGroupIds} from './groups';
import {listRecords, parseRecord} from './records';
import {getSettings} from './settings';
import {convertEntry, convertWord, listStudyItems} from './studyItems';

const MAX_OWN_WORD_MATCH_COUNT = 5;
const RELATED_WORD_COUNT = 3;

// The first condition rejects most rows before the second one builds its strings.
const matchGloss = text => `(instr(meaningMn, ${text})
  AND instr(', ' || replace(meaningMn, ';', ',') || ',', ', ' || ${text} || ','))`;

/** Lists the own words whose headword, or one of whose glosses, equals `query`. */
const searchOwnWords = async (database, {query, lang}) => {
  const text = normalizeHeadword(query);
  const rows = await database.getAllAsync(
    `SELECT * FROM words WHERE id IN (
       SELECT id FROM words WHERE NOT deleted AND lang = $lang AND (
         headword = $text COLLATE NOCASE OR ${matchGloss('$text')} OR ${matchGloss('$lowerCaseText')})
       LIMIT ${MAX_OWN_WORD_MATCH_COUNT})
     ORDER BY headword`,
    {
      $lang: lang,
      $text: text,
      $lowerCaseText: text.toLowerCase(),
    },
  );
  return rows.map(row => parseRecord('words', row));
};

/**
 * Lists matching own words, then entries. `options` are those of `searchEntries`. An empty query
 * lists the whole `level`.
 */
export const searchItems = async (database, options) => {
  const {query, lang, level, settings, limit} = options;
  if (!query && level) {
    return listDeckItems(database, {deck: {lang, level}, settings, limit});
  }
  const [words, entries] = await Promise.all([
    level ? [] : searchOwnWords(database, options),
    searchEntries(database, options),
  ]);
  return [...words.map(convertWord), ...entries.map(convertEntry)];
};

/** Lists each character of `headword` that other entries use, with those entries as `items`. */
const listCharacterUsages = async (database, headword) => {
  const settings = await getSettings(database);
  const usages = await Promise.all(
    listHanCharacters(headword).map(async character => {
      const entries = await searchEntries(database, {
        query: character,
        lang: 'zh',
        settings,
      });
      const items = entries
        .filter(entry => entry.headword !== headword)
        .slice(0, RELATED_WORD_COUNT)
        .map(convertEntry);
      return {character, items};
    }),
  );
  return usages.filter(usage => usage.items.length > 0);
};

/** Returns `{item, groups, characterUsages}`, or null for a deleted word. */
export const getWordDetail = async (database, cardId) => {
  const [item] = await listStudyItems(database, [cardId]);
  if (!item) {
    return null;
  }
  const groupIds = await listContainingGroupIds(database, [cardId]);
  return {
    item,
    groups: await listRecords(database, 'groups', groupIds),
    characterUsages: await listCharacterUsages(database, item.headword),
  };
};
