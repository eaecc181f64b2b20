import {COLUMNS, parseContentFile} from './readContent';
import {validateContent} from './validateContent';

const VALID_ROW = {
  id: 'zh00001',
  headword: '苹果',
  traditional: '蘋果',
  pinyin: 'píng guǒ',
  hsk_v3_level: '1',
  hsk_v2_level: '',
  part_of_speech: 'noun',
  meaning_mn: 'алим',
  example: '我 今天 吃 苹果。',
  example_pinyin: 'Wǒ jīntiān chī píngguǒ.',
  example_mn: 'Би өнөөдөр алим иднэ.',
  example_alternatives: '今天 我 吃 苹果',
};

const validateRows = (...overridesList) => {
  const rows = overridesList.map(overrides =>
    COLUMNS.zh.map(column => ({...VALID_ROW, ...overrides})[column]),
  );
  const text = [COLUMNS.zh, ...rows]
    .map(fields => fields.join('\t'))
    .join('\r\n');
  return validateContent(
    parseContentFile(`\uFEFF${text}`, {lang: 'zh', fileName: 'hsk1.tsv'}),
  );
};

test('a valid row saved with a byte order mark and CRLF has no error', () => {
  expect(validateRows({})).toEqual([]);
});

test.each([
  [{meaning_mn: ''}, 'required field is empty: meaning_mn'],
  [{pinyin: 'píngguǒ'}, 'pinyin has 1 syllables for 2 characters'],
  [{headword: '香蕉'}, 'example does not contain the headword "香蕉"'],
  [{example_pinyin: 'Wǒ chī.'}, 'example_pinyin has 2 groups for 4 tokens'],
  [
    {example_alternatives: '我 吃 苹果'},
    'alternative "我 吃 苹果" must use the same tiles as example',
  ],
  [{meaning_mn: 'aлим'}, 'meaning_mn has a look-alike letter in "aлим"'],
])('%j is reported with its file and line', (overrides, expectedMessage) => {
  expect(validateRows(overrides)).toEqual([`hsk1.tsv:2: ${expectedMessage}`]);
});

test.each([
  [{}, 'sense repeats hsk1.tsv:2'],
  [{meaning_mn: 'жимс'}, 'example repeats hsk1.tsv:2'],
  [{id: 'zh00002'}, '"苹果 píng guǒ" has id zh00001 at hsk1.tsv:2'],
  [{headword: '今天'}, 'id zh00001 belongs to another word at hsk1.tsv:2'],
])('a second row with %j is a duplicate', (overrides, expectedMessage) => {
  expect(validateRows({}, overrides)).toContain(
    `hsk1.tsv:3: ${expectedMessage}`,
  );
});

test('a template that serves too many rows is reported', () => {
  const errors = validateRows(
    {},
    {
      id: 'zh00002',
      headword: '香蕉',
      example: '我 今天 吃 香蕉。',
      example_alternatives: '',
    },
  );
  expect(errors).toEqual([
    'hsk1.tsv:2: template "我今天吃_" serves 2 rows; the limit is 1',
  ]);
});
