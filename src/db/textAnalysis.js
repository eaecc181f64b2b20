// Splits a pasted text with the search index and the learner's own words.
import {indexById} from '../domain/lists';
import {splitChineseText} from '../domain/reader/chineseTokens';
import {
  hasSameWordCount,
  listEnglishCandidateForms,
  splitEnglishText,
} from '../domain/reader/englishTokens';
import {
  detectTextLanguage,
  normalizePastedText,
} from '../domain/reader/pastedText';
import {
  getWordStatus,
  sortByLikelihood,
  summarizeTokens,
} from '../domain/reader/wordStatus';
import {SEARCH_FIELDS} from '../domain/searchTerms';
import {listHanCharacters} from '../domain/words';
import {findEntriesByForms} from './dictionary';
import {getSettings} from './settings';
import {listStudyItems} from './studyItems';
import {listWordsByHeadwords} from './words';

// An own word has no measured frequency, so it gets that of a common entry.
const OWN_WORD_RANK = 1000;

/** Maps the headwords that can occur in `text` to their frequency rank, the number in an entry id. */
const getChineseRanks = async (database, text) => {
  const rows = await database.getAllAsync(
    `SELECT form, min(rank) AS rank FROM (
       SELECT term AS form, CAST(substr(entryId, 3) AS INTEGER) AS rank
       FROM json_each($characters) AS characters CROSS JOIN dictionary.searchTerms
       WHERE lang = 'zh' AND field = ${SEARCH_FIELDS.headword} AND NOT isInfix
         AND term BETWEEN characters.value AND characters.value || char(0x10ffff)
       UNION ALL
       SELECT headword, ${OWN_WORD_RANK} FROM json_each($characters) AS characters CROSS JOIN words
       WHERE lang = 'zh' AND NOT deleted
         AND headword COLLATE NOCASE BETWEEN characters.value AND characters.value || char(0x10ffff)
     ) GROUP BY form`,
    {$characters: JSON.stringify(listHanCharacters(text))},
  );
  return new Map(rows.map(({form, rank}) => [form, rank]));
};

/** Maps each character of `text` that a headword uses to its usual syllable. */
const getDefaultSyllables = async (database, text) => {
  const rows = await database.getAllAsync(
    `SELECT char, defaultSyllable FROM dictionary.characters
     WHERE char IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(listHanCharacters(text))],
  );
  return new Map(rows.map(row => [row.char, row.defaultSyllable]));
};

/** Maps each of `forms` to the ids of the entries and own words that it can stand for. */
const findCardIds = async (database, lang, forms) => {
  const [entriesByForm, words] = await Promise.all([
    findEntriesByForms(database, {lang, forms}),
    listWordsByHeadwords(database, {lang, headwords: forms}),
  ]);
  const cardIdsByForm = new Map(
    forms.map(form => [
      form,
      entriesByForm
        .get(form)
        .filter(entry => lang === 'zh' || hasSameWordCount(form, entry))
        .map(entry => entry.id),
    ]),
  );
  for (const word of words) {
    cardIdsByForm.get(word.headword.toLowerCase()).push(word.id);
  }
  return cardIdsByForm;
};

const tokenizeChinese = async (database, text) => {
  const tokens = splitChineseText(text, await getChineseRanks(database, text));
  const forms = [...new Set(tokens.map(({form}) => form))].filter(Boolean);
  return {tokens, cardIdsByForm: await findCardIds(database, 'zh', forms)};
};

const tokenizeEnglish = async (database, text) => {
  const cardIdsByForm = await findCardIds(
    database,
    'en',
    listEnglishCandidateForms(text),
  );
  const tokens = splitEnglishText(
    text,
    form => cardIdsByForm.get(form).length > 0,
  );
  return {tokens, cardIdsByForm};
};

/**
 * Returns `{lang, tokens, knownPercent, counts, newCardIds}`. A word's token is `{text, form,
 * reading, status, items}`, with its most likely study item first. Other tokens have only `text`.
 */
export const analyzeText = async (database, pastedText) => {
  const text = normalizePastedText(pastedText);
  const lang = detectTextLanguage(text);
  const tokenizeText = lang === 'zh' ? tokenizeChinese : tokenizeEnglish;
  const {tokens, cardIdsByForm} = await tokenizeText(database, text);
  const settings = await getSettings(database);
  const itemsById = indexById(
    await listStudyItems(database, [
      ...new Set([...cardIdsByForm.values()].flat()),
    ]),
  );
  const syllablesByCharacter = await getDefaultSyllables(database, text);
  const getUnlistedReading = form => {
    const syllables = [...form].map(character =>
      syllablesByCharacter.get(character),
    );
    return syllables.every(Boolean) ? syllables.join(' ') : '';
  };
  const annotateWord = token => {
    const items = sortByLikelihood(
      token.form,
      cardIdsByForm.get(token.form).map(cardId => itemsById.get(cardId)),
    );
    return {
      ...token,
      items,
      reading: items[0]?.reading ?? getUnlistedReading(token.form),
      status: getWordStatus(items[0], settings),
    };
  };
  const annotatedTokens = tokens.map(token =>
    token.form ? annotateWord(token) : token,
  );
  return {lang, tokens: annotatedTokens, ...summarizeTokens(annotatedTokens)};
};
