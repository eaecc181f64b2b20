import {readFileSync} from 'node:fs';
import {decodeStrokes} from '../../src/domain/strokeEncoding';
import {createTestDatabase} from '../../test/database';

const readRoundedStrokes = char => {
  const {strokes, medians} = JSON.parse(
    readFileSync(`node_modules/hanzi-writer-data/${char}.json`, 'utf8').replace(
      /-?\d+\.\d+/g,
      Math.round,
    ),
  );
  return strokes.map((outline, index) => ({outline, median: medians[index]}));
};

test('every character of every Chinese headword decodes to its source strokes', async () => {
  const database = await createTestDatabase();
  const {headwords} = await database.getFirstAsync(
    "SELECT group_concat(headword) AS headwords FROM dictionary.entries WHERE lang = 'zh'",
  );
  const rows = await database.getAllAsync(
    'SELECT * FROM dictionary.characters',
  );

  expect(rows.map(row => row.char).sort()).toEqual(
    [...new Set(headwords.replace(/[,…]/g, ''))].sort(),
  );
  const mismatchedRows = rows.filter(
    ({char, strokes}) =>
      JSON.stringify(decodeStrokes(strokes)) !==
      JSON.stringify(readRoundedStrokes(char)),
  );
  expect(mismatchedRows.map(row => row.char)).toEqual([]);
});

test('the dictionary file carries the Arphic licence', async () => {
  const database = await createTestDatabase();
  const {licenseText} = await database.getFirstAsync(
    'SELECT * FROM dictionary.strokeLicense',
  );
  expect(licenseText).toContain('ARPHIC PUBLIC LICENSE');
});
