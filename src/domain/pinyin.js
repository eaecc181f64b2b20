import {ERHUA_SUFFIX, SYLLABIC_NASALS, SYLLABLES} from './pinyinSyllables';

export const NEUTRAL_TONE = 5;

// Combining macron, acute, caron and grave: tones 1 to 4.
const TONE_MARKS = ['\u0304', '\u0301', '\u030c', '\u0300'];
const TONE_PATTERN = /[\u0304\u0301\u030c\u0300]|[0-5]/g;
const LETTER_PATTERN = /[a-z]\u0308?[\u0304\u0301\u030c\u0300]?[0-5]?/g;
const SEPARATOR_PATTERN = /[\s'‘’ʼ`·,.!?、。–—-]+/;
const ZERO_INITIAL_PATTERN = /^[aeo]/i;
const MAX_SYLLABLE_LENGTH = 6;

// Pinyin spells fāng'àn with an apostrophe, so "fangan" is fan + gan. A split
// that omits an apostrophe is chosen only when no other split exists.
const MISSING_APOSTROPHE_COST = 100;

/** Returns lower-case NFD text in which `v` and `u:` are spelled ü. */
const normalizeSpelling = text =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/u:|v/g, 'u\u0308')
    .replace(/ɑ/g, 'a')
    .replace(/ɡ/g, 'g')
    // A breve is a common substitute for the third tone's caron.
    .replace(/\u0306/g, '\u030c');

const removeTone = syllable =>
  normalizeSpelling(syllable)
    .replace(TONE_PATTERN, '')
    .normalize('NFC')
    .replace(/^([jqxy])ü/, '$1u')
    .replace(/^([ln])ue$/, '$1üe');

const hasZeroInitial = syllable =>
  ZERO_INITIAL_PATTERN.test(syllable.normalize('NFD'));

/** Returns 1 to 4, or 5 for the neutral tone, of a marked or numbered syllable. */
export const getTone = syllable => {
  const [symbol] = normalizeSpelling(syllable).match(TONE_PATTERN) ?? [];
  return TONE_MARKS.includes(symbol)
    ? TONE_MARKS.indexOf(symbol) + 1
    : Number(symbol) || NEUTRAL_TONE;
};

/** Converts 'lǚ' to 'lv'. */
export const toTonelessSyllable = syllable =>
  removeTone(syllable).replace('ü', 'v');

/** Converts 'lǚ' to 'lv3' and 'ma' to 'ma5'. */
export const toNumberedSyllable = syllable =>
  toTonelessSyllable(syllable) + getTone(syllable);

/** Converts 'lv3' to 'lǚ' and 'ma5' to 'ma'. */
export const toMarkedSyllable = syllable => {
  const letters = removeTone(syllable);
  const toneMark = TONE_MARKS[getTone(syllable) - 1] ?? '';
  // The mark goes on a, e or the o of ou, and otherwise on the last vowel.
  const markedLetterPattern = SYLLABIC_NASALS.has(letters)
    ? /^./
    : /[ae]|o(?=u)|[iouü](?![aeiouü])/;
  return letters.replace(markedLetterPattern, `$&${toneMark}`).normalize('NFC');
};

const isValidSyllable = (candidate, isDelimited) => {
  const toneCount = candidate.match(TONE_PATTERN)?.length ?? 0;
  if (toneCount > 1 || /\d./.test(candidate)) {
    return false;
  }
  const letters = removeTone(candidate);
  if (letters === ERHUA_SUFFIX) {
    return getTone(candidate) === NEUTRAL_TONE;
  }
  return (
    SYLLABLES.has(letters) || (isDelimited && SYLLABIC_NASALS.has(letters))
  );
};

/** Converts 'nar3' to 'na3r'. In 'er2' and 'nver2', r belongs to the syllable. */
const moveToneBeforeErhua = token =>
  token.replace(/([^e\d]|[bcdfghjklmnpqrstwxyz]e)r([1-4])/g, '$1$2r');

/** Splits text without separators into the fewest syllables, or returns null. */
const splitToken = token => {
  const letters = token.match(LETTER_PATTERN) ?? [];
  if (letters.join('') !== token) {
    return null;
  }
  // bestSplits[index] is the lowest-cost split of the letters from index on.
  const bestSplits = {[letters.length]: {cost: 0, syllables: []}};
  for (let start = letters.length - 1; start >= 0; start -= 1) {
    const isAtBoundary = start === 0 || /\d/.test(letters[start - 1]);
    const maxEnd = Math.min(letters.length, start + MAX_SYLLABLE_LENGTH);
    for (let end = maxEnd; end > start; end -= 1) {
      const candidate = letters.slice(start, end).join('');
      const remainder = bestSplits[end];
      if (!remainder || !isValidSyllable(candidate, candidate === token)) {
        continue;
      }
      const lacksApostrophe = !isAtBoundary && hasZeroInitial(candidate);
      const cost =
        remainder.cost + (lacksApostrophe ? MISSING_APOSTROPHE_COST : 1);
      if (cost < (bestSplits[start]?.cost ?? Infinity)) {
        bestSplits[start] = {
          cost,
          syllables: [candidate, ...remainder.syllables],
        };
      }
    }
  }
  return bestSplits[0]?.syllables ?? null;
};

/**
 * Splits a typed reading into lower-case marked syllables, with erhua as a
 * separate 'r'. Returns null when `reading` is not pinyin.
 */
export const splitSyllables = reading => {
  const tokenSplits = normalizeSpelling(reading)
    .split(SEPARATOR_PATTERN)
    .filter(Boolean)
    .map(moveToneBeforeErhua)
    .map(splitToken);
  if (tokenSplits.length === 0 || tokenSplits.includes(null)) {
    return null;
  }
  const syllables = tokenSplits.flat().map(toMarkedSyllable);
  return syllables[0] === ERHUA_SUFFIX ? null : syllables;
};

/** Joins marked syllables into one word, with an apostrophe before a, e and o. */
export const joinSyllables = syllables =>
  syllables
    .map((syllable, index) =>
      index > 0 && hasZeroInitial(syllable) ? `'${syllable}` : syllable,
    )
    .join('');
