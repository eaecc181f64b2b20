// Decides which cell of a word list's row holds which field of a word.
import {hasCyrillic} from './mongolianSpelling';
import {splitSyllables} from './pinyin';
import {detectLanguage, MAX_EXAMPLE_COUNT, normalizeWord} from './words';

// Matched against a header cell's lower-case letters.
const HEADER_PATTERNS = {
  headword:
    /^((head)?words?|term|front|hanzi|characters?|simplified|chinese|english|(шинэ|хятад|англи)?үгс?|ханз|хятад(аар)?|англи(ар)?)$/,
  reading:
    /^(reading|pinyin|ipa|pronunciation|transcription|дуудлага|галиг|пинь?инь?)$/,
  meaningMn:
    /^(meaning(mn)?|definition|translation|back|mongolian|(монгол)?(утга|орчуулга)|монгол(оор)?)$/,
  exampleText: /^(example|sentence|жишээ(өгүүлбэр)?)$/,
  exampleMn: /^(example(mn|translation)|жишээнийорчуулга)$/,
};

const LIST_MARKER_PATTERN = /^(\d+(\s*[.)、]|\s|$)|[-*•]\s)\s*/;
const TONE_MARK_PATTERN = /[āáǎàēéěèīíǐìōóǒòūúǔùǖǘǚǜ]/;
const IPA_PATTERN = /^[/[].*[/\]]$|[æðŋθ\u0250-\u02ff]/;
const TYPED_CHINESE_PATTERN =
  /^(\p{Script=Han}+(?:\[\p{Script=Han}+\])?)[\s,;:=，；：–—-]+(.+)$/u;
const TYPED_ENGLISH_PATTERN =
  /^([\p{Script=Latin}'’ -]{1,60}?)(?:\s+-\s|\s*[\t,;:=，；：–—]|[\s-]+(?=[/[\u0400-\u04ff]))\s*(.+)$/u;
const TYPED_READING_PATTERN =
  /^([/[(][^/\])]+[/\])]|[\p{Script=Latin}\p{M}1-5' ]+)[\s,;:=，；：–—-]+(.+)$/u;

const hasForeignLetters = cell =>
  /[\p{Script=Han}\p{Script=Latin}]/u.test(cell);

const isPinyin = cell =>
  detectLanguage(cell) !== 'zh' &&
  (TONE_MARK_PATTERN.test(cell) ||
    splitSyllables(cell.replace(/[/[\]()]/g, '')) !== null);

const isReading = (cell, lang) =>
  !hasCyrillic(cell) &&
  (lang === 'zh' ? isPinyin(cell) : IPA_PATTERN.test(cell));

/** Returns the field that each cell names, or null if `cells` is not a header row. */
export const parseHeader = cells => {
  const fields = cells.map(cell => {
    const letters = cell
      .normalize('NFC')
      .toLowerCase()
      .replace(/[^a-zа-яёөү]/g, '');
    return Object.keys(HEADER_PATTERNS).find(field =>
      HEADER_PATTERNS[field].test(letters),
    );
  });
  return fields.includes('headword') &&
    (fields.includes('meaningMn') || fields.includes('reading'))
    ? fields
    : null;
};

const selectNamedFields = (cells, headerFields) => {
  // Cells past the header are the rest of an unquoted last cell.
  const selectCells = field =>
    cells.filter(
      (_, index) =>
        headerFields[Math.min(index, headerFields.length - 1)] === field,
    );
  const translations = selectCells('exampleMn');
  return {
    headword: selectCells('headword')[0] ?? '',
    reading: selectCells('reading')[0],
    meaningMn: selectCells('meaningMn').filter(Boolean).join(', '),
    examples: selectCells('exampleText')
      .slice(0, MAX_EXAMPLE_COUNT)
      .map((text, index) => ({text, mn: translations[index] ?? ''})),
  };
};

/** Tells the fields apart by their scripts. */
const inferFields = ([firstCell, ...otherCells]) => {
  const cells = [
    firstCell.replace(LIST_MARKER_PATTERN, ''),
    ...otherCells,
  ].filter(Boolean);
  const [headword = ''] = cells.splice(
    Math.max(
      0,
      cells.findIndex(cell => !hasCyrillic(cell)),
    ),
    1,
  );
  const readingIndex = cells.findIndex(cell =>
    isReading(cell, detectLanguage(headword)),
  );
  const [reading] = readingIndex < 0 ? [] : cells.splice(readingIndex, 1);
  const textCells = cells.slice(Math.max(0, cells.findIndex(hasCyrillic)));
  const exampleIndex = textCells.findIndex(
    cell =>
      hasCyrillic(textCells[0]) &&
      hasForeignLetters(cell) &&
      !hasCyrillic(cell),
  );
  const [text = '', ...remainingCells] =
    exampleIndex < 0 ? [] : textCells.splice(exampleIndex);
  const mn = remainingCells.find(hasCyrillic);
  return {
    headword,
    reading,
    meaningMn: textCells.join(', '),
    examples: mn ? [{text, mn}] : [],
  };
};

const createWord = ({headword, ...fields}) =>
  normalizeWord({
    ...fields,
    lang: detectLanguage(headword),
    // Pleco appends the traditional form in brackets.
    headword: headword.replace(/\[[^[\]]*\]$/, ''),
  });

export const convertCells = (cells, headerFields) =>
  createWord(
    headerFields?.includes('meaningMn')
      ? selectNamedFields(cells, headerFields)
      : inferFields(cells),
  );

/** Converts a line such as "1. 苹果 píngguǒ - алим", or returns null. */
export const convertTypedLine = line => {
  const text = line.replace(LIST_MARKER_PATTERN, '');
  const [, headword, remainder] =
    TYPED_CHINESE_PATTERN.exec(text) ?? TYPED_ENGLISH_PATTERN.exec(text) ?? [];
  if (!headword) {
    return null;
  }
  const lang = detectLanguage(headword);
  if (isReading(remainder, lang)) {
    return createWord({headword, reading: remainder});
  }
  const [, reading, meaningMn] = TYPED_READING_PATTERN.exec(remainder) ?? [];
  return createWord(
    reading && isReading(reading, lang)
      ? {headword, reading, meaningMn}
      : {headword, meaningMn: remainder},
  );
};
