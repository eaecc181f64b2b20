// Fits a label to a tile. `adjustsFontSizeToFit` would break a long word at any letter instead.
const MIN_FONT_SIZE = 9;
// A word that needs a smaller size than this is hyphenated.
const MIN_UNBROKEN_FONT_SIZE = 12;

export const TILE_LINE_HEIGHT_RATIO = 1.25;

// Approximate advance widths in Nunito and Noto Sans SC, as a share of the font size.
const GLYPH_WIDTHS = [
  [/[\u2026-\uffff]/, 1.1],
  [/[ЖШЩЮMW]/, 1.12],
  [/[жшщюфmw]/, 0.88],
  [/[мыА-ЯЁӨҮA-Z]/, 0.76],
  [/[ ijl.,'()]/, 0.33],
  [/[frtг-]/, 0.45],
  [/[зстэүcsz]/, 0.51],
];
const DEFAULT_GLYPH_WIDTH = 0.6;
// A line may end after a hyphen, or before a consonant that starts a syllable.
const BREAK_PATTERN =
  /-|.(?=[бвгджзклмнпрстфхцчшщ][аеёиоөуүыэюя])|[a-z](?=[bcdfgj-np-tvz][aeiou])/g;

const estimateWidth = text =>
  [...text].reduce(
    (width, glyph) =>
      width +
      (GLYPH_WIDTHS.find(([pattern]) => pattern.test(glyph))?.[1] ??
        DEFAULT_GLYPH_WIDTH),
    0,
  );

const findBreakIndex = word => {
  const middleIndex = Math.ceil(word.length / 2);
  const getDistance = index => Math.abs(index - middleIndex);
  const [breakIndex = middleIndex] = [...word.matchAll(BREAK_PATTERN)]
    .map(match => match.index + 1)
    .filter(index => getDistance(index) <= word.length / 4)
    .sort((first, second) => getDistance(first) - getDistance(second));
  return breakIndex;
};

/** Splits `word` into parts no wider than `maxWidth`, which is in font sizes. */
const hyphenateWord = (word, maxWidth) => {
  if (estimateWidth(word) <= maxWidth || word.length <= 4) {
    return [word];
  }
  const breakIndex = findBreakIndex(word);
  return [
    word.slice(0, breakIndex).replace(/[a-zа-яёөү]$/i, '$&-'),
    word.slice(breakIndex),
  ].flatMap(part => hyphenateWord(part, maxWidth));
};

const wrapWords = (words, maxWidth) =>
  words.reduce((lines, word) => {
    const extendedLine = `${lines.at(-1)} ${word}`;
    return lines.length > 0 && estimateWidth(extendedLine) <= maxWidth
      ? [...lines.slice(0, -1), extendedLine]
      : [...lines, word];
  }, []);

/** Returns `{lines, fontSize}` with the largest size at which `text` fits `width` × `height`. */
export const fitText = (text, {width, height, maxFontSize}) => {
  const words = text
    .split(' ')
    .flatMap(word => hyphenateWord(word, width / MIN_UNBROKEN_FONT_SIZE));
  const maxWordWidth = Math.max(...words.map(estimateWidth));
  let fontSize = Math.floor(Math.min(maxFontSize, width / maxWordWidth));
  let lines = wrapWords(words, width / fontSize);
  while (
    fontSize > MIN_FONT_SIZE &&
    lines.length * fontSize * TILE_LINE_HEIGHT_RATIO > height
  ) {
    fontSize -= 1;
    lines = wrapWords(words, width / fontSize);
  }
  return {lines, fontSize};
};
