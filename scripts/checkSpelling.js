// Lists the Mongolian words of the dictionary that neither Hunspell nor the allow-list knows.
import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {readContentRows} from './content/readContent';

const ALLOW_LIST_PATH = path.resolve(
  __dirname,
  '../content/spelling-allow-list.txt',
);
const HUNSPELL_DICTIONARY = path.join(
  path.dirname(require.resolve('dictionary-mn')),
  'index',
);
// A part after a hyphen is a suffix, not a word.
const WORD_PATTERN = /(?<![-\p{L}])\p{sc=Cyrillic}+/gu;

const listWords = row =>
  `${row.meaning_mn} ${row.example_mn}`.match(WORD_PATTERN) ?? [];

const rows = [...readContentRows('zh'), ...readContentRows('en')];
const allowedWords = new Set(
  readFileSync(ALLOW_LIST_PATH, 'utf8').split(/\s+/),
);
const hunspellOutput = execFileSync(
  'hunspell',
  ['-l', '-i', 'utf-8', '-d', HUNSPELL_DICTIONARY],
  {
    input: [...new Set(rows.flatMap(listWords))].join('\n'),
    encoding: 'utf8',
    env: {...process.env, LC_ALL: 'C.UTF-8'},
  },
);
const unknownWords = new Set(
  hunspellOutput
    .split('\n')
    .filter(word => !allowedWords.has(word.toLowerCase())),
);

for (const row of rows) {
  for (const word of listWords(row).filter(candidate =>
    unknownWords.has(candidate),
  )) {
    console.error(`${row.location}: unknown word "${word}"`);
    process.exitCode = 1;
  }
}
