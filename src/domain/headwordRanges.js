import {listEnglishForms} from './englishForms';

const isLetter = character => /[a-z]/.test(character ?? '');

const findChineseRanges = (text, headword) => {
  const start = text.indexOf(headword);
  if (start >= 0) {
    return [[start, start + headword.length]];
  }
  // A separable verb (见面) or a pattern (虽然……但是……) has other words between its characters.
  const parts = headword.includes('…')
    ? headword.split('……').filter(Boolean)
    : [...headword];
  const ranges = [];
  let offset = 0;
  for (const part of parts) {
    const index = text.indexOf(part, offset);
    if (index < 0) {
      return [];
    }
    offset = index + part.length;
    ranges.push([index, offset]);
  }
  return ranges;
};

const findEnglishRanges = (text, forms) => {
  for (const form of forms) {
    const isContraction = form.startsWith("'");
    let start = text.indexOf(form);
    while (start >= 0) {
      const end = start + form.length;
      if (
        (isContraction || !isLetter(text[start - 1])) &&
        !isLetter(text[end])
      ) {
        return [[start, end]];
      }
      start = text.indexOf(form, start + 1);
    }
  }
  return [];
};

/** Returns the `[start, end]` index ranges of `text` that hold the headword; empty if it is absent. */
export const findHeadwordRanges = (text, {lang, headword, variantForms}) =>
  lang === 'zh'
    ? findChineseRanges(text, headword)
    : findEnglishRanges(
        text.toLowerCase(),
        listEnglishForms(headword, variantForms),
      );
