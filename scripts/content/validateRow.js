import {findHeadwordRanges} from '../../src/domain/headwordRanges';
import {PART_OF_SPEECH_LABELS} from '../../src/domain/partsOfSpeech';
import {
  formatSentence,
  MAX_TILE_COUNT,
  MIN_TILE_COUNT,
  splitTiles,
} from '../../src/domain/sentenceTiles';
import {COLUMNS, splitList} from './readContent';

const OPTIONAL_COLUMNS = [
  'hsk_v3_level',
  'hsk_v2_level',
  'variant_forms',
  'example_alternatives',
];
const MAX_GLOSS_COUNT = 3;
const MAX_MEANING_LENGTH = 60;
const MIXED_SCRIPT_WORD =
  /\p{L}*(?:\p{sc=Cyrillic}\p{sc=Latin}|\p{sc=Latin}\p{sc=Cyrillic})\p{L}*/u;
const NON_MONGOLIAN_CYRILLIC = /(?![а-яёөү])\p{sc=Cyrillic}/iu;

const countHanCharacters = text => text.match(/\p{sc=Han}/gu)?.length ?? 0;
const listLowerCaseTiles = text =>
  splitTiles(text).map(tile => tile.toLowerCase());
const getTileSignature = text => listLowerCaseTiles(text).sort().join(' ');

function* validateMongolian(row) {
  for (const column of ['meaning_mn', 'example_mn']) {
    const [invalidText] =
      MIXED_SCRIPT_WORD.exec(row[column]) ??
      NON_MONGOLIAN_CYRILLIC.exec(row[column]) ??
      [];
    if (invalidText) {
      yield `${column} has a look-alike letter in "${invalidText}"`;
    }
    if (!/\p{sc=Cyrillic}/u.test(row[column])) {
      yield `${column} must be in Cyrillic`;
    }
  }
  const glossCount = row.meaning_mn
    .replace(/\(.*?\)/g, '')
    .split(/[,;]/).length;
  if (glossCount > MAX_GLOSS_COUNT) {
    yield `meaning_mn must have at most ${MAX_GLOSS_COUNT} glosses; got ${glossCount}`;
  }
  if (row.meaning_mn.length > MAX_MEANING_LENGTH) {
    yield `meaning_mn must have at most ${MAX_MEANING_LENGTH} characters; got ${row.meaning_mn.length}`;
  }
}

function* validateExample(row) {
  const tileCount = splitTiles(row.example).length;
  if (tileCount < MIN_TILE_COUNT || tileCount > MAX_TILE_COUNT) {
    yield `example must have ${MIN_TILE_COUNT}-${MAX_TILE_COUNT} tokens; got ${tileCount}`;
  }
  if (
    splitTiles(row.example).some(tile => !tile || /[，。！？、；：]/.test(tile))
  ) {
    yield 'example punctuation must end a token and be followed by one space';
  }
  const text = formatSentence(row.example, row.lang);
  if (
    findHeadwordRanges(text, {
      ...row,
      variantForms: splitList(row.variant_forms),
    }).length === 0
  ) {
    yield `example does not contain the headword "${row.headword}"`;
  }
  for (const alternative of splitList(row.example_alternatives)) {
    if (getTileSignature(alternative) !== getTileSignature(row.example)) {
      yield `alternative "${alternative}" must use the same tiles as example`;
    }
  }
}

function* validateChinese(row) {
  if (!/^[1-6]{1,2}$/.test(row.hsk_v3_level + row.hsk_v2_level)) {
    yield 'hsk_v3_level and hsk_v2_level must be 1-6 or empty, and one must be set';
  }
  const characterCount = countHanCharacters(row.headword);
  const syllableCount = row.pinyin.split(' ').length;
  if (syllableCount !== characterCount) {
    yield `pinyin has ${syllableCount} syllables for ${characterCount} characters`;
  }
  const tokenCount = row.example.split(' ').length;
  const groupCount = row.example_pinyin.split(' ').length;
  if (groupCount !== tokenCount) {
    yield `example_pinyin has ${groupCount} groups for ${tokenCount} tokens`;
  }
}

function* validateEnglish(row) {
  if (!/^[ABC][12]$/.test(row.level)) {
    yield `level must be A1-C2; got "${row.level}"`;
  }
}

/** Yields a message for each rule that one content row breaks. */
export function* validateRow(row) {
  const missingColumns = COLUMNS[row.lang].filter(
    column => !row[column] && !OPTIONAL_COLUMNS.includes(column),
  );
  if (missingColumns.length > 0) {
    yield `required field is empty: ${missingColumns.join(', ')}`;
    return;
  }
  if (!new RegExp(`^${row.lang}\\d{5}$`).test(row.id)) {
    yield `id must be "${row.lang}" and five digits; got "${row.id}"`;
  }
  if (!(row.part_of_speech in PART_OF_SPEECH_LABELS)) {
    yield `part_of_speech is unknown: "${row.part_of_speech}"`;
  }
  yield* validateMongolian(row);
  yield* validateExample(row);
  yield* row.lang === 'zh' ? validateChinese(row) : validateEnglish(row);
}
