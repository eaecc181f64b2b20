import {
  getTone,
  NEUTRAL_TONE,
  splitSyllables,
  toTonelessSyllable,
} from './pinyin';
import {ERHUA_SUFFIX} from './pinyinSyllables';
import {foldText} from './searchTerms';
import {listClipNames} from './toneSandhi';
import {normalizeText} from './words';

/** False for an own Chinese word whose reading is missing or is not pinyin. */
export const canTypeAnswer = item =>
  item.lang === 'en' || splitSyllables(item.reading) !== null;

/** False for an empty answer, and for one from a Cyrillic or a Chinese keyboard. */
export const isLatinAnswer = text =>
  /\p{Script=Latin}/u.test(text) &&
  !/[\p{Script=Cyrillic}\p{Script=Han}]/u.test(text);

export const isAcceptedVerdict = verdict =>
  verdict === 'correct' || verdict === 'toneless';

// Erhua is typed as "r" or as "er".
const expandErhua = syllables =>
  syllables.map(syllable => (syllable === ERHUA_SUFFIX ? 'er' : syllable));

const joinLetters = syllables => syllables.map(toTonelessSyllable).join('');

const checkPinyin = ({headword, reading}, text) => {
  const typedSyllables = expandErhua(splitSyllables(text) ?? []);
  const expectedSyllables = expandErhua(splitSyllables(reading));
  if (joinLetters(typedSyllables) !== joinLetters(expectedSyllables)) {
    return 'wrong';
  }
  // Comparing after tone sandhi accepts both nǐ hǎo and ní hǎo.
  const getPronunciation = syllables =>
    listClipNames({headword, syllables}).join();
  if (
    typedSyllables.join('') === expectedSyllables.join('') ||
    getPronunciation(typedSyllables) === getPronunciation(expectedSyllables)
  ) {
    return 'correct';
  }
  return typedSyllables.every(syllable => getTone(syllable) === NEUTRAL_TONE)
    ? 'toneless'
    : 'wrongTone';
};

const checkSpelling = ({headword, variantForms = []}, text) =>
  [headword, ...variantForms].map(foldText).includes(foldText(text))
    ? 'correct'
    : 'wrong';

/** Returns `correct`, `toneless`, `wrongTone` or `wrong` for the typed pinyin or spelling. */
export const checkTypedAnswer = (item, text) =>
  (item.lang === 'zh' ? checkPinyin : checkSpelling)(item, normalizeText(text));
