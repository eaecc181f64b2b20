import {normalizeText} from '../words';

export const MAX_TEXT_LENGTH = 20000;

// A block is one row of the virtual list. It ends with its paragraph, or with a sentence once it
// has the minimum length.
const MIN_BLOCK_LENGTH = 40;
const MAX_BLOCK_LENGTH = 120;
const SENTENCE_END_PATTERN = /[.!?。！？]/;
const PREFIX_PATTERN = /["'\p{Ps}\p{Pi}]{1,2}$/u;
const SUFFIX_PATTERN = /^[.,!?;:%…。，、！？；："'\p{Pe}\p{Pf}-]{0,4}/u;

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

const isBlockFull = block =>
  block.length >= MAX_BLOCK_LENGTH ||
  (block.length >= MIN_BLOCK_LENGTH &&
    SENTENCE_END_PATTERN.test(block.at(-1).suffix ?? ''));

/** Groups `tokens` into blocks. Punctuation becomes a word's `prefix` or `suffix`, and wraps with it. */
export const groupIntoBlocks = tokens => {
  const blocks = [[]];
  let prefix;
  for (const token of tokens) {
    const block = blocks.at(-1);
    if (token.form) {
      if (isBlockFull(block)) {
        blocks.push([]);
      }
      blocks.at(-1).push({...token, prefix});
      prefix = undefined;
      continue;
    }
    const [suffix] = block.length > 0 ? SUFFIX_PATTERN.exec(token.text) : [''];
    if (suffix) {
      block.at(-1).suffix = suffix;
    }
    const remainder = token.text.slice(suffix.length);
    const prefixMatch =
      token === tokens.at(-1) ? null : PREFIX_PATTERN.exec(remainder);
    prefix = prefixMatch?.[0];
    const [firstLine, ...otherLines] = remainder
      .slice(0, prefixMatch?.index)
      .split('\n')
      .map(line => (line.trim() ? [{text: line.trim()}] : []));
    block.push(...firstLine);
    blocks.push(...otherLines);
  }
  return blocks.filter(block => block.length > 0);
};
