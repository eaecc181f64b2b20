// Converts entries and queries to search keys. A key's `term` is a folded form that decides whether
// it matches. Its `spelling` keeps tones, ө/ү and punctuation, and only affects the rank.
import {listEnglishForms} from './englishForms';
import {
  foldLatinSpelling,
  replaceSubstituteLetters,
  transliterateMongolian,
} from './mongolianSpelling';
import {getTone, NEUTRAL_TONE, splitSyllables} from './pinyin';

export const SEARCH_FIELDS = {headword: 0, pinyin: 1, meaning: 2};

const NOTE_PATTERN = /\([^)]*\)?/g;

const normalizeCase = text => text.normalize('NFKC').toLowerCase().trim();

/** Returns the lower-case letters and digits of `text`, without diacritics. */
export const foldText = text =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{Ll}\p{Lo}\p{N}]/gu, '');

const foldPinyin = text =>
  foldText(
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(/u[:\u0308]/g, 'v'),
  )
    .replace(/\d/g, '')
    .replace(/([jqxy])v/g, '$1u');

const createHeadwordKey = (text, spelling = normalizeCase(text)) => ({
  field: SEARCH_FIELDS.headword,
  term: foldText(text),
  spelling,
});

const createMeaningKey = words => {
  const spelling = replaceSubstituteLetters(words.join(' '));
  return {
    field: SEARCH_FIELDS.meaning,
    term: foldLatinSpelling(foldText(transliterateMongolian(spelling))),
    spelling,
  };
};

/** Splits `text` at commas and semicolons into glosses, each an array of words. */
const splitGlosses = text =>
  normalizeCase(text)
    .split(/[,;]/)
    .map(gloss => gloss.match(/[\p{L}\p{N}]+/gu))
    .filter(Boolean);

const listSuffixes = elements =>
  elements.map((_, index) => elements.slice(index));

// An infix key starts inside a headword or a gloss.
const toInfixKey = key => ({...key, spelling: '', isInfix: true});

const listMeaningKeys = meaningMn => {
  const glosses = splitGlosses(meaningMn.replace(NOTE_PATTERN, ' '));
  const notes = splitGlosses(meaningMn.match(NOTE_PATTERN)?.join() ?? '');
  const infixes = [
    ...glosses.flatMap(words => listSuffixes(words).slice(1)),
    ...notes.flatMap(listSuffixes),
  ];
  return [
    ...glosses.map(createMeaningKey),
    // Latin spelling often omits ь: "amdral" for амьдрал.
    ...glosses.map(words => ({
      ...createMeaningKey(words.map(word => word.replaceAll('ь', ''))),
      spelling: '',
    })),
    ...infixes.map(createMeaningKey).map(toInfixKey),
  ];
};

const listChineseKeys = ({headword, traditional, pinyin}) => {
  const term = foldPinyin(pinyin);
  const pinyinTerms = [
    term,
    term.replaceAll('v', 'u'),
    foldPinyin(pinyin.replace(/ r(?= |$)/g, ' er')),
  ];
  return [
    createHeadwordKey(headword),
    createHeadwordKey(traditional, ''),
    ...[headword, traditional]
      .flatMap(form => listSuffixes([...foldText(form)]).slice(1))
      .map(characters => toInfixKey(createHeadwordKey(characters.join('')))),
    ...pinyinTerms.map(pinyinTerm => ({
      field: SEARCH_FIELDS.pinyin,
      term: pinyinTerm,
      spelling: normalizeCase(pinyin).replaceAll(' ', ''),
    })),
  ];
};

const listEnglishKeys = ({headword, variantForms}) => [
  createHeadwordKey(headword),
  ...listEnglishForms(headword, variantForms).map(form =>
    createHeadwordKey(form, ''),
  ),
];

/** Lists the keys under which `entry` is indexed. Of keys with one term, the first ranks best. */
export const listEntryKeys = entry => [
  ...(entry.lang === 'zh' ? listChineseKeys(entry) : listEnglishKeys(entry)),
  ...listMeaningKeys(entry.meaningMn),
];

const createPinyinQueryKey = query => {
  const syllables = splitSyllables(query);
  const hasTone = syllables?.some(
    syllable => getTone(syllable) !== NEUTRAL_TONE,
  );
  return {
    field: SEARCH_FIELDS.pinyin,
    term: foldPinyin(syllables?.join('') ?? query),
    spelling: hasTone ? syllables.join('') : '',
  };
};

/** Lists one key for each field that `query` can match. */
export const listQueryKeys = query => {
  const [firstGloss = []] = splitGlosses(query.replace(NOTE_PATTERN, ' '));
  return [
    createHeadwordKey(query),
    createPinyinQueryKey(query),
    createMeaningKey(firstGloss),
  ].filter(key => key.term);
};
