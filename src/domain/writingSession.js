import {sumValues} from './lists';
import {splitSyllables} from './pinyin';
import {ERHUA_SUFFIX} from './pinyinSyllables';

const SESSION_CHARACTER_COUNT = 5;
const ISOLATED_ERHUA_SYLLABLE = 'ér';

/**
 * Splits a Chinese `word` into `{char, syllable, word}`. Each `syllable` is undefined unless the
 * word's reading is pinyin with one syllable per character.
 */
export const listWordCharacters = word => {
  const chars = [...word.headword.replaceAll('…', '')];
  const syllables = splitSyllables(word.reading)?.map(syllable =>
    syllable === ERHUA_SUFFIX ? ISOLATED_ERHUA_SYLLABLE : syllable,
  );
  return chars.map((char, index) => ({
    char,
    syllable: syllables?.length === chars.length ? syllables[index] : undefined,
    word,
  }));
};

export const removeDuplicateCharacters = characters =>
  characters.filter(
    ({char}, index) =>
      characters.findIndex(other => other.char === char) === index,
  );

/**
 * Selects a session: studied characters before the level's, each least recently written first, and
 * those written `today` last. `lastWrittenDates` maps a character to a local date.
 */
export const selectSessionCharacters = ({
  studiedCharacters,
  levelCharacters,
  lastWrittenDates,
  today,
}) => {
  const getLastDate = ({char}) => lastWrittenDates.get(char) ?? '';
  const compareDates = (first, second) =>
    (getLastDate(first) > getLastDate(second)) -
    (getLastDate(first) < getLastDate(second));
  const candidates = removeDuplicateCharacters([
    ...[...studiedCharacters].sort(compareDates),
    ...[...levelCharacters].sort(compareDates),
  ]);
  return [
    ...candidates.filter(character => getLastDate(character) !== today),
    ...candidates.filter(character => getLastDate(character) === today),
  ].slice(0, SESSION_CHARACTER_COUNT);
};

/** Totals one or more results, each `{character, attempt, xp}`. */
export const summarizeResults = results => {
  const strokeCount = sumValues(
    results.map(({character}) => character.strokes.length),
  );
  const errorCount = sumValues(
    results.map(({attempt}) => attempt.strokeErrors),
  );
  return {
    accuracyPercent: Math.round(
      (100 * strokeCount) / (strokeCount + errorCount),
    ),
    xp: sumValues(results.map(({xp}) => xp)),
  };
};
