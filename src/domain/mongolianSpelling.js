const CYRILLIC_LETTERS = 'абвгдеёжзийклмноөпрстуүфхцчшщъыьэюя';
const LATIN_SPELLINGS =
  'a b v g d e yo j z i i k l m n o o p r s t u u f h ts ch sh sh i i i e yu ya'.split(
    ' ',
  );

// Typed for ө and ү on keyboards and in legacy fonts that lack them.
const SUBSTITUTE_LETTERS = {є: 'ө', ѳ: 'ө', ї: 'ү', ұ: 'ү', v: 'ү', y: 'ү'};

export const hasCyrillic = text => /[\u0400-\u04ff]/.test(text);

/** Restores ө and ү in lower-case Cyrillic `text`. Latin text is unchanged. */
export const replaceSubstituteLetters = text =>
  hasCyrillic(text)
    ? text.replace(/./g, letter => SUBSTITUTE_LETTERS[letter] ?? letter)
    : text;

/** Converts lower-case Cyrillic `text` to Latin letters. */
export const transliterateMongolian = text =>
  text.replace(
    /./g,
    letter => LATIN_SPELLINGS[CYRILLIC_LETTERS.indexOf(letter)] ?? letter,
  );

/** Maps the Latin spellings of a Mongolian word (`hun`, `khun`, `xvn`) to one. */
export const foldLatinSpelling = text =>
  text
    .replace(/kh|x/g, 'h')
    .replace(/ts/g, 'c')
    .replace(/zh/g, 'j')
    .replace(/ye/g, 'e')
    .replace(/[ovw]/g, 'u')
    .replace(/[iy]+/g, 'i');
