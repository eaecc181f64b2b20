// Rules of own words and groups. server/app/words/schemas.py enforces the same ones.
import {joinSyllables, splitSyllables} from './pinyin';

export const MAX_EXAMPLE_COUNT = 3;

const HEADWORD_PATTERNS = {
  zh: /^\p{Script=Han}{1,8}$/u,
  en: /^(?=.{1,40}$)['-]*\p{Script=Latin}[\p{Script=Latin} '-]*$/u,
};

const HEADWORD_MESSAGES = {
  zh: 'Хятад үгийг 1–8 ханзаар бичээрэй.',
  en: 'Англи үгийг 1–40 латин үсгээр бичээрэй. Зай, зураас, апостроф орж болно.',
};

/** Collapses whitespace, and removes invisible characters and those the server cannot store. */
export const normalizeText = text =>
  text
    .replace(/[\u00ad\u200b\u200e\u200f\u2060\ufeff\p{Cs}]/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize('NFC');

export const detectLanguage = headword =>
  /\p{Script=Han}/u.test(headword) ? 'zh' : 'en';

export const listHanCharacters = text => [
  ...new Set(text.match(/\p{Script=Han}/gu)),
];

export const normalizeHeadword = text => {
  const headword = normalizeText(text)
    .replace(/[‘’ʼ`´]/g, "'")
    .normalize('NFKC')
    .replace(/[‐–]/g, '-');
  return detectLanguage(headword) === 'zh'
    ? headword.replaceAll(' ', '')
    : headword;
};

/** Removes enclosing slashes or brackets, and writes pinyin with tone marks. */
export const normalizeReading = (text, lang) => {
  const reading = normalizeText(text).replace(/^[/[(]\s*(.*?)\s*[/\])]$/, '$1');
  const syllables = lang === 'zh' && splitSyllables(reading);
  return syllables ? joinSyllables(syllables) : reading;
};

export const normalizeWord = ({
  lang,
  headword,
  reading = '',
  meaningMn = '',
  examples = [],
}) => ({
  lang,
  headword: normalizeHeadword(headword),
  reading: normalizeReading(reading, lang),
  meaningMn: normalizeText(meaningMn),
  examples: examples
    .map(({text, mn}) => ({text: normalizeText(text), mn: normalizeText(mn)}))
    .filter(example => example.text),
});

// Each validator returns true or the message to show, as react-hook-form expects.

const createTextValidator = (maxLength, requiredMessage) => text => {
  const {length} = [...normalizeText(text)];
  if (length === 0) {
    return requiredMessage ?? true;
  }
  return length <= maxLength || `${maxLength} тэмдэгтэд багтаагаарай.`;
};

export const validateHeadword = (text, lang) =>
  HEADWORD_PATTERNS[lang].test(normalizeHeadword(text)) ||
  HEADWORD_MESSAGES[lang];

const validateReadingLength = createTextValidator(100);

export const validateReading = (text, lang) =>
  validateReadingLength(normalizeReading(text, lang));
export const validateMeaning = createTextValidator(500, 'Утгыг нь бичээрэй.');
export const validateExample = createTextValidator(300);
export const validateGroupName = createTextValidator(40, 'Нэр өгөөрэй.');

/** Returns the first field of a normalized word that breaks a rule, with `meaningMn` last. */
export const findInvalidField = ({
  lang,
  headword,
  reading,
  meaningMn,
  examples,
}) => {
  const results = {
    headword: validateHeadword(headword, lang),
    reading: validateReadingLength(reading),
    examples:
      examples.length <= MAX_EXAMPLE_COUNT &&
      examples
        .flatMap(({text, mn}) => [text, mn])
        .every(text => validateExample(text) === true),
    meaningMn: validateMeaning(meaningMn),
  };
  return Object.keys(results).find(field => results[field] !== true);
};

/** False when `form` is only an inflection or a variant spelling of `entry`. */
export const isHeadwordOf = (form, entry) =>
  [entry.headword.toLowerCase(), entry.traditional].includes(
    form.toLowerCase(),
  );

/** Returns the fields that a dictionary entry supplies to an own word. */
export const getAutofillFields = entry => ({
  reading: entry.ipa ?? joinSyllables(entry.pinyin?.split(' ') ?? []),
  meaningMn: entry.meaningMn,
  examples: entry.examples
    .slice(0, MAX_EXAMPLE_COUNT)
    .map(({text, mn}) => ({text, mn})),
  sourceEntryId: entry.id,
});
