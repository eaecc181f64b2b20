// An abbreviation such as "a.m.", or letters and digits with inner apostrophes.
const WORD_PATTERN =
  /((?:[A-Za-z]\.){2,}|[\p{Script=Latin}\d]+(?:['’ʼ`]\p{Script=Latin}+)*)/u;
const PHRASE_SEPARATOR_PATTERN = /^[ -]$/;
const CONTRACTION_PATTERN = /(?:n't|'(?:s|d|m|ll|re|ve))+$/;
const IRREGULAR_CONTRACTIONS = new Map([
  ["ain't", 'be'],
  ["can't", 'can'],
  ['cannot', 'can'],
  ["shan't", 'shall'],
  ["won't", 'will'],
]);
const PHRASE_WORD_COUNTS = [4, 3, 2];

// The search index ignores apostrophes, so "we'll" would otherwise find "well".
const getWordForm = word => {
  const form = word.toLowerCase().replace(/[’ʼ`]/g, "'");
  return (
    IRREGULAR_CONTRACTIONS.get(form) ?? form.replace(CONTRACTION_PATTERN, '')
  );
};

/** Lists the tokens that can start at `index`, longest first. Words are at odd indexes of `parts`. */
const listCandidates = (parts, index) => {
  const part = parts[index];
  if (index % 2 === 0 || /\d/.test(part)) {
    return [{text: part, partCount: 1}];
  }
  const phrases = PHRASE_WORD_COUNTS.map(wordCount => 2 * wordCount - 1)
    .filter(partCount => index + partCount < parts.length)
    .map(partCount => parts.slice(index, index + partCount))
    .filter(phrase =>
      phrase.every(
        (text, offset) =>
          offset % 2 === 0 || PHRASE_SEPARATOR_PATTERN.test(text),
      ),
    )
    .map(phrase => ({
      text: phrase.join(''),
      form: phrase.join('').toLowerCase(),
      partCount: phrase.length,
    }));
  return [...phrases, {text: part, form: getWordForm(part), partCount: 1}];
};

/** Lists the distinct words and possible phrases of `text`, for a dictionary lookup. */
export const listEnglishCandidateForms = text => {
  const parts = text.split(WORD_PATTERN);
  const forms = parts
    .flatMap((_, index) => listCandidates(parts, index))
    .map(({form}) => form);
  return [...new Set(forms)].filter(Boolean);
};

/** Splits `text` into tokens `{text, form?}`. A phrase is one token if `isListed(form)`. */
export const splitEnglishText = (text, isListed) => {
  const parts = text.split(WORD_PATTERN);
  const tokens = [];
  let index = 0;
  while (index < parts.length) {
    const {partCount, ...token} = listCandidates(parts, index).find(
      candidate => candidate.partCount === 1 || isListed(candidate.form),
    );
    tokens.push(token);
    index += partCount;
  }
  return tokens.filter(token => token.text);
};

const countWords = form => form.split(/[ .-]+/).filter(Boolean).length;

/** The search index ignores separators, so it also returns "apart" for "a part", and "a.m." for "am". */
export const hasSameWordCount = (form, {headword, variantForms}) =>
  [headword, ...variantForms].some(
    spelling => countWords(spelling) === countWords(form),
  );
