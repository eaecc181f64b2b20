import {normalizeText} from '../words';

export const MAX_TEXT_LENGTH = 20000;

// A block is one row of the virtual list. It ends with its paragraph, or with a sentence once it
// has the minimum length.
const MIN_BLOCK_LENGTH = 40;
const MAX_BLOCK_LENGTH = 120;
const SENTENCE_END_PATTERN = /[.!?。！？]/;
const TRAILING_PUNCTUATION_PATTERN =
  /^[.,!?;:%…。，、！？；："'\p{Pe}\p{Pf}-]{0,4}/u;

/** Keeps paragraphs. Text from a PDF can hold radicals (⼈) in place of characters (人). */
export const normalizePastedText = text =>
  text
    .split(/[\n\r\u2028\u2029]+/)
    .map(normalizeText)
    .filter(Boolean)
    .join('\n')
    .replace(/\p{Script=Han}+/gu, run => run.normalize('NFKC'));

/** Returns the language with more words in `text`, or null if it has neither. */
export const detectTextLanguage = text => {
  const hanCount = text.match(/\p{Script=Han}/gu)?.length ?? 0;
  // Words with diacritics are left out: they are the pinyin of a textbook.
  const englishCount = (text.match(/\p{Script=Latin}+/gu) ?? []).filter(word =>
    /^[a-z]+$/i.test(word),
  ).length;
  if (hanCount + englishCount === 0) {
    return null;
  }
  return hanCount >= englishCount ? 'zh' : 'en';
};

/** Groups `tokens` into blocks. Punctuation becomes a word's `suffix`, so no line starts with it. */
export const groupIntoBlocks = tokens => {
  const blocks = [[]];
  for (const token of tokens) {
    const block = blocks.at(-1);
    if (token.form) {
      const isFull =
        block.length >= MAX_BLOCK_LENGTH ||
        (block.length >= MIN_BLOCK_LENGTH &&
          SENTENCE_END_PATTERN.test(block.at(-1).suffix ?? ''));
      if (isFull) {
        blocks.push([]);
      }
      blocks.at(-1).push(token);
      continue;
    }
    const [suffix] =
      block.length > 0 ? TRAILING_PUNCTUATION_PATTERN.exec(token.text) : [''];
    if (suffix) {
      block.push({...block.pop(), suffix});
    }
    const [firstLine, ...otherLines] = token.text
      .slice(suffix.length)
      .split('\n')
      .map(line => (line.trim() ? [{text: line.trim()}] : []));
    block.push(...firstLine);
    blocks.push(...otherLines);
  }
  return blocks.filter(block => block.length > 0);
};
