import {parseCefrLevel} from '../../src/domain/levels';
import {getTone, NEUTRAL_TONE} from '../../src/domain/pinyin';
import {splitList} from './readContent';

const listDistinct = values => [...new Set(values)];

export const groupRows = (rows, getKey) => {
  const groups = new Map();
  for (const row of rows) {
    const key = getKey(row);
    groups.set(key, [...(groups.get(key) ?? []), row]);
  }
  return groups;
};

/** Maps each headword and each character to the readings that it has anywhere in `rows`. */
const collectReadings = rows => {
  const readings = new Map();
  const addReading = (text, reading) =>
    readings.set(
      text,
      (readings.get(text) ?? new Set()).add(reading.toLowerCase()),
    );
  for (const {headword, pinyin} of rows.filter(row => row.lang === 'zh')) {
    addReading(headword, pinyin);
    const characters = [...headword.replaceAll('…', '')];
    pinyin.split(' ').forEach((syllable, index) => {
      if (getTone(syllable) !== NEUTRAL_TONE) {
        addReading(characters[index], syllable);
      }
    });
  }
  return readings;
};

const buildSense = row => ({
  partOfSpeech: row.part_of_speech,
  meaningMn: row.meaning_mn,
  ipa: row.ipa,
  example: {
    text: row.example,
    pinyin: row.example_pinyin,
    mn: row.example_mn,
    alternatives: splitList(row.example_alternatives),
  },
});

/** Maps each syllabus that lists the entry to its lowest level there. */
const buildLevels = rows => {
  const levelLists = {
    hskV3: rows.map(row => Number(row.hsk_v3_level)),
    hskV2: rows.map(row => Number(row.hsk_v2_level)),
    cefr: rows.map(row => parseCefrLevel(row.level)),
  };
  return Object.fromEntries(
    Object.entries(levelLists)
      .filter(([, levels]) => levels.some(Boolean))
      .map(([syllabus, levels]) => [
        syllabus,
        Math.min(...levels.filter(Boolean)),
      ]),
  );
};

/** Merges the content rows that share an id into DictEntry objects. */
export const buildEntries = rows => {
  const readings = collectReadings(rows);
  return [...groupRows(rows, row => row.id).values()].map(senseRows => {
    const [
      {id, lang, headword, traditional = null, pinyin = null, ipa = null},
    ] = senseRows;
    return {
      id,
      lang,
      headword,
      traditional,
      pinyin,
      ipa,
      meaningMn: listDistinct(senseRows.map(row => row.meaning_mn)).join('; '),
      tones: pinyin?.split(' ').map(getTone) ?? null,
      hasSeveralReadings: readings.get(headword)?.size > 1,
      levels: buildLevels(senseRows),
      variantForms: listDistinct(
        senseRows.flatMap(row => splitList(row.variant_forms)),
      ),
      senses: senseRows.map(buildSense),
    };
  });
};
