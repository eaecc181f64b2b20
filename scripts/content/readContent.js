import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

const CONTENT_DIRECTORY = path.resolve(__dirname, '../../content');

export const COLUMNS = {
  zh: [
    'id',
    'headword',
    'traditional',
    'pinyin',
    'hsk_v3_level',
    'hsk_v2_level',
    'part_of_speech',
    'meaning_mn',
    'example',
    'example_pinyin',
    'example_mn',
    'example_alternatives',
  ],
  en: [
    'id',
    'headword',
    'part_of_speech',
    'level',
    'ipa',
    'variant_forms',
    'meaning_mn',
    'example',
    'example_mn',
    'example_alternatives',
  ],
};

/** Splits a `|`-separated field. */
export const splitList = field => (field ? field.split('|') : []);

/** Parses one TSV file into rows keyed by column, each with `lang` and `location` (file:line). */
export const parseContentFile = (text, {lang, fileName}) => {
  const columns = COLUMNS[lang];
  const [header, ...lines] = text.split(/\r?\n/);
  if (header.trim() !== columns.join('\t')) {
    throw new Error(`${fileName}:1: header must be: ${columns.join(' ')}`);
  }
  return lines.flatMap((line, index) => {
    if (!line.trim()) {
      return [];
    }
    const location = `${fileName}:${index + 2}`;
    const fields = line.split('\t');
    if (fields.length > columns.length) {
      throw new Error(
        `${location}: expected ${columns.length} fields; got ${fields.length}`,
      );
    }
    const values = columns.map((column, columnIndex) => [
      column,
      (fields[columnIndex] ?? '').trim(),
    ]);
    return [{...Object.fromEntries(values), lang, location}];
  });
};

/** Reads every row of one language, in file order. */
export const readContentRows = lang =>
  readdirSync(path.join(CONTENT_DIRECTORY, lang))
    .filter(name => name.endsWith('.tsv'))
    .sort()
    .flatMap(name =>
      parseContentFile(
        readFileSync(path.join(CONTENT_DIRECTORY, lang, name), 'utf8'),
        {
          lang,
          fileName: `content/${lang}/${name}`,
        },
      ),
    );
