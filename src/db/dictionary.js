/**
 * @typedef {object} Example
 * @property {string} text In a Chinese entry, one space separates the words.
 * @property {string} mn
 * @property {string} [pinyin] One group per word of `text`.
 * @property {string[]} [alternatives] Other correct orders of the words of `text`.
 *
 * @typedef {object} DictEntry
 * @property {string} id
 * @property {'zh' | 'en'} lang
 * @property {string} headword
 * @property {string | null} traditional
 * @property {string | null} pinyin One space separates the syllables.
 * @property {number[] | null} tones
 * @property {string | null} ipa
 * @property {{hskV3?: number, hskV2?: number, cefr?: number}} levels
 * @property {string} meaningMn The distinct meanings of `senses`, joined by "; ".
 * @property {string[]} variantForms
 * @property {{partOfSpeech: string, meaningMn: string, ipa?: string, example: Example}[]} senses
 * @property {Example[]} examples
 */

/** @returns {DictEntry} */
export const parseEntry = ({details, ...columns}) => {
  const entry = {...columns, ...JSON.parse(details)};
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
