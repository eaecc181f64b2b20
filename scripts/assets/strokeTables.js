import {readFileSync} from 'node:fs';
import {getTone, NEUTRAL_TONE} from '../../src/domain/pinyin';
import {encodeStrokes} from '../../src/domain/strokeEncoding';
import {listWordCharacters} from '../../src/domain/writingSession';
import {groupRows} from '../content/buildEntries';
import {insertRows} from './insertRows';

// Section 2a of the licence requires a modified file to state how and when it was changed.
const MODIFICATION_NOTICE = `The table "characters" derives from fonts by Arphic Technology Co., Ltd., \
through Make Me a Hanzi and hanzi-writer-data. Modified in January 2027: reduced to the characters of \
this dictionary, with coordinates rounded to integers and encoded as Base64 VLQ offsets.`;

const readPackageFile = name =>
  readFileSync(require.resolve(`hanzi-writer-data/${name}`), 'utf8');

/** Selects a character's reading as a word, or else its first one with a full tone. */
const selectDefaultSyllable = occurrences =>
  (
    occurrences.find(({char, word}) => word.headword === char) ??
    occurrences.find(({syllable}) => getTone(syllable) !== NEUTRAL_TONE) ??
    occurrences[0]
  ).syllable;

export const writeStrokeTables = (database, entries) => {
  database.exec(`
    CREATE TABLE characters (
      char TEXT PRIMARY KEY, defaultSyllable TEXT NOT NULL,
      strokes TEXT NOT NULL -- See src/domain/strokeEncoding.js
    );
    CREATE TABLE strokeLicense (modificationNotice TEXT NOT NULL, licenseText TEXT NOT NULL);`);
  const characters = entries
    .filter(entry => entry.lang === 'zh')
    .flatMap(({headword, pinyin}) =>
      listWordCharacters({headword, reading: pinyin}),
    );
  insertRows(
    database,
    'characters',
    [...groupRows(characters, ({char}) => char)].map(([char, occurrences]) => [
      char,
      selectDefaultSyllable(occurrences),
      encodeStrokes(JSON.parse(readPackageFile(`${char}.json`))),
    ]),
  );
  insertRows(database, 'strokeLicense', [
    [MODIFICATION_NOTICE, readPackageFile('ARPHICPL.TXT')],
  ]);
};
