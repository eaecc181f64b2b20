import {getSyllabus} from '../domain/levels';
import {foldText, listQueryKeys, SEARCH_FIELDS} from '../domain/searchTerms';
import {DEFAULT_SETTINGS} from '../domain/settings';

const DEFAULT_RESULT_LIMIT = 30;

/**
 * @typedef {object} Example
 * @property {string} text In a Chinese entry, one space separates the words.
 * @property {string} mn
 * @property {string} [pinyin] One group per word of `text`.
 * @property {string[]} [alternatives] Other correct orders of the words of `text`.
 *
 * @typedef {object} EntrySummary The fields that a list shows.
 * @property {string} id
 * @property {'zh' | 'en'} lang
 * @property {string} headword
 * @property {string | null} pinyin One space separates the syllables.
 * @property {string | null} ipa
 * @property {string} meaningMn The distinct meanings of the entry's senses, joined by "; ".
 * @property {{hskV3?: number, hskV2?: number, cefr?: number}} levels
 *
 * @typedef {object} EntryDetails
 * @property {string | null} traditional
 * @property {number[] | null} tones
 * @property {string[]} variantForms
 * @property {{partOfSpeech: string, meaningMn: string, ipa?: string, example: Example}[]} senses
 * @property {Example[]} examples
 *
 * @typedef {EntrySummary & EntryDetails} DictEntry
 */

const parseSummary = row => ({...row, levels: JSON.parse(row.levels)});

/** @returns {DictEntry} */
export const parseEntry = ({details, ...columns}) => {
  const entry = {...parseSummary(columns), ...JSON.parse(details)};
  return {...entry, examples: entry.senses.map(sense => sense.example)};
};

/** Lists the entries with `entryIds`, in no particular order. */
export const listEntries = async (database, entryIds) => {
  const rows = await database.getAllAsync(
    'SELECT * FROM dictionary.entries WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(entryIds)],
  );
  return rows.map(parseEntry);
};

// matchRank orders whole terms, then prefixes, then infixes, and within each the typed spelling first.
// Without the cast, SQLite compiles the statement again each time that $limit is bound.
const SEARCH_STATEMENT = `
  WITH queryKeys AS MATERIALIZED (
    SELECT value ->> 'field' AS field, value ->> 'term' AS term, value ->> 'spelling' AS spelling
    FROM json_each($keys)
  )
  SELECT id, lang, headword, pinyin, ipa, meaningMn, levels FROM (
    SELECT entryId,
      CASE $syllabus WHEN 'hskV3' THEN hskV3 WHEN 'hskV2' THEN hskV2 ELSE cefr END AS level,
      min(
        4 * isInfix + 2 * (terms.term != queryKeys.term)
        + (instr(terms.spelling, queryKeys.spelling) != 1)
      ) AS matchRank
    FROM queryKeys CROSS JOIN dictionary.searchTerms AS terms
    WHERE lang = $lang AND terms.field = queryKeys.field
      AND terms.term BETWEEN queryKeys.term AND queryKeys.term || char(0x10ffff)
      AND ($level IS NULL OR level = $level)
    GROUP BY entryId ORDER BY matchRank, level NULLS LAST, entryId LIMIT CAST($limit AS INTEGER)
  ) CROSS JOIN dictionary.entries ON id = entryId
  ORDER BY matchRank, level NULLS LAST, entryId`;

/**
 * Lists the entries that match `query` by quality of match, level and frequency. `level` filters
 * within the syllabus that `settings` selects.
 * @returns {Promise<EntrySummary[]>}
 */
export const searchEntries = async (
  database,
  {
    query,
    lang,
    level = null,
    settings = DEFAULT_SETTINGS,
    limit = DEFAULT_RESULT_LIMIT,
  },
) => {
  const rows = await database.getAllAsync(SEARCH_STATEMENT, {
    $keys: JSON.stringify(listQueryKeys(query)),
    $lang: lang,
    $syllabus: getSyllabus(lang, settings),
    $level: level,
    $limit: limit,
  });
  return rows.map(parseSummary);
};

/**
 * Looks up whole written `forms`: headwords, traditional forms, variant spellings and inflections.
 * @returns {Promise<Map<string, DictEntry[]>>} Each form's entries, its own headword first.
 */
export const findEntriesByForms = async (database, {lang, forms}) => {
  const entriesByForm = new Map(forms.map(form => [form, []]));
  const rows = await database.getAllAsync(
    `SELECT forms.key AS form, entries.*
     FROM json_each($termsByForm) AS forms
     CROSS JOIN dictionary.searchTerms AS terms
     CROSS JOIN dictionary.entries ON entries.id = entryId
     WHERE terms.lang = $lang AND field = $field AND term = forms.value AND NOT isInfix
     ORDER BY headword != form, lower(headword) != lower(form), entryId`,
    {
      $termsByForm: JSON.stringify(
        Object.fromEntries(forms.map(form => [form, foldText(form)])),
      ),
      $lang: lang,
      $field: SEARCH_FIELDS.headword,
    },
  );
  for (const {form, ...row} of rows) {
    entriesByForm.get(form).push(parseEntry(row));
  }
  return entriesByForm;
};
