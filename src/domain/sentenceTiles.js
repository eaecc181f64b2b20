export const MIN_TILE_COUNT = 3;
export const MAX_TILE_COUNT = 12;

const LEADING_PUNCTUATION = /^[“"(（《]+/;
const TRAILING_PUNCTUATION = /[.,!?;:”")。，！？；：、）》…]+$/;
const ABBREVIATION = /^(?:(?:[a-z]\.){2,}|(?:Mr|Mrs|Ms|Dr)\.)/;

/** Splits an example at its spaces into tiles, without sentence punctuation. */
export const splitTiles = text =>
  text.split(' ').map(token => {
    const word = token.replace(LEADING_PUNCTUATION, '');
    return (
      ABBREVIATION.exec(word)?.[0] ?? word.replace(TRAILING_PUNCTUATION, '')
    );
  });

/** Returns an example as it is written. A Chinese one is stored with a space between its words. */
export const formatSentence = (text, lang) =>
  lang === 'zh' ? text.replaceAll(' ', '') : text;
