import {formatWordList, getExportFileName} from './wordExport';
import {parseWordList} from './wordImport';

const createWord = (lang, headword, reading, meaningMn, examples = []) => ({
  lang,
  headword,
  reading,
  meaningMn,
  examples,
});

const EXPECTED_WORDS = [
  createWord('zh', '苹果', 'píngguǒ', 'алим'),
  createWord('zh', '学习', 'xuéxí', 'сурах, суралцах'),
];

test.each([
  ',',
  ';',
  '\t',
  ' - ',
  ' – ',
  '-',
  ' ',
  '，',
  ': ',
  ' = ',
  ' | ',
  ' , ',
])('the separator %j gives the same word', separator => {
  expect(
    parseWordList(`苹果${separator}алим\nice cream${separator}зайрмаг`),
  ).toEqual({
    words: [
      createWord('zh', '苹果', '', 'алим'),
      createWord('en', 'ice cream', '', 'зайрмаг'),
    ],
    skippedRows: [],
  });
});

test.each([
  ['clean CSV', '苹果,píngguǒ,алим\n学习,xuéxí,"сурах, суралцах"'],
  ['an unquoted comma', '苹果,píngguǒ,алим\n学习,xuéxí,сурах, суралцах'],
  [
    'spaces around cells',
    '苹果 , píngguǒ , алим \n学习, xuéxí, "сурах, суралцах" ',
  ],
  [
    'BOM, CRLF and empty rows',
    '\ufeff苹果;píngguǒ;алим\r\n;;\r\n\r\n学习;xuéxí;сурах, суралцах\r\n',
  ],
  [
    'a title and a header',
    '第一课,,\nҮг,Пиньинь,Утга\n苹果,píngguǒ,алим\n学习,xuéxí,сурах, суралцах',
  ],
  [
    'reordered columns',
    '#;Meaning;Note;Hanzi;Pinyin\n1;алим;жимс;苹果;píngguǒ\n2;сурах, суралцах;;学习;xuéxí',
  ],
  ['the meaning first', 'алим\t苹果\tpíngguǒ\nсурах, суралцах\t学习\txuéxí'],
  [
    'row numbers',
    '1\t苹果\tping2 guo3\tалим\n2\t学习\tXUÉ XÍ\tсурах, суралцах',
  ],
  ['typed lines', '1. 苹果 píngguǒ - алим\n2) 学习 (xué xí) сурах, суралцах'],
  [
    "Excel's delimiter hint",
    'sep=;\n苹果;píngguǒ;алим\n学习;xuéxí;сурах, суралцах',
  ],
  [
    'a line break in a cell',
    '苹果,píngguǒ,алим\n学习,xuéxí,"сурах,\nсуралцах"',
  ],
  [
    'a Pleco export',
    '//Category\n苹果[蘋果]\tping2guo3\tалим\n学习[學習]\txue2xi2\tсурах, суралцах',
  ],
  [
    'an Anki export',
    [
      '#separator:tab',
      '#html:true',
      '#deck column:1',
      '#tags column:5',
      'Default\t<b>苹果</b>[sound:a.mp3]\tpíngguǒ\t<div>алим</div>\tжимс',
      'Default\t学习\txuéxí\tсурах,&nbsp;<br>суралцах\t',
    ].join('\n'),
  ],
])('a list with %s gives the same words', (_, text) => {
  expect(parseWordList(text)).toEqual({words: EXPECTED_WORDS, skippedRows: []});
});

test.each(['Lesson words', '第一课', '1-р хичээлийн үгс'])(
  'the title %s is listed, not imported',
  title => {
    expect(
      parseWordList(`${title}\n苹果;píngguǒ;алим\n学习;xuéxí;сурах, суралцах`),
    ).toEqual({
      words: EXPECTED_WORDS,
      skippedRows: [{lineNumber: 1, text: title, cause: 'title'}],
    });
  },
);

test.each([
  ['alarm,"сэрүүлэг, 9:00"', createWord('en', 'alarm', '', 'сэрүүлэг, 9:00')],
  ['word,үг', createWord('en', 'word', '', 'үг')],
  ['twelve - 12 ширхэг', createWord('en', 'twelve', '', '12 ширхэг')],
  ['apple /ˈæpəl/ алим', createWord('en', 'apple', 'ˈæpəl', 'алим')],
  ['o’clock,noun,цаг', createWord('en', "o'clock", '', 'цаг')],
  [
    'go\tявах\tGo home.\tХарь.',
    createWord('en', 'go', '', 'явах', [{text: 'Go home.', mn: 'Харь.'}]),
  ],
  ['<b>书</b>\t<i>ном</i>', createWord('zh', '书', '', 'ном')],
  ['<b>&#134071;</b>\tаз &#x1F340;', createWord('zh', '𠮷', '', 'аз 🍀')],
  ['tag,<b>шошго</b>', createWord('en', 'tag', '', '<b>шошго</b>')],
  ['朋友', createWord('zh', '朋友', '', '')],
])('%j is one word', (text, expectedWord) => {
  expect(parseWordList(text).words).toEqual([expectedWord]);
});

test.each([
  ['headword', ',алим'],
  ['headword', '苹果apple,алим'],
  ['quotes', '苹果,"алим'],
  ['meaningMn', `苹果,${'а'.repeat(501)}`],
  ['encoding', 'apple,\ufffd\ufffd'],
  ['encoding', 'apple,????'],
])('one row with bad %s among 80 is listed with its cause', (cause, text) => {
  const lines = Array(80).fill('学习,"сурах, суралцах"');
  lines[40] = text;
  const {words, skippedRows} = parseWordList(lines.join('\n'));
  expect(words).toHaveLength(79);
  expect(skippedRows).toEqual([{lineNumber: 41, text, cause}]);
});

test('the limit is 10,000 rows under the header', () => {
  const text = `word,meaning\n${'苹果,алим\n'.repeat(10000)}`;
  expect(parseWordList(text).words).toHaveLength(10000);
  expect(() => parseWordList(`${text}书,ном`)).toThrow(
    expect.objectContaining({code: 'import_too_many_rows'}),
  );
});

test('a binary file is refused', () => {
  expect(() => parseWordList('PK\x03\x04\0')).toThrow(
    expect.objectContaining({code: 'import_not_text'}),
  );
});

describe('export', () => {
  test.each(['=1+1', '+976', '-тай', '@нэр', "'=1"])(
    'the meaning %s stays text and comes back unchanged',
    meaningMn => {
      const words = [
        createWord('zh', '苹果', 'píngguǒ', meaningMn, [
          {text: '吃苹果。', mn: 'Тэр, "алим" гэв.'},
        ]),
      ];
      const text = formatWordList(words);
      expect(text).toContain(`,"'${meaningMn}",`);
      expect(parseWordList(text)).toEqual({words, skippedRows: []});
    },
  );

  test.each([
    ['../Хоол: 1', 'Хоол-1.csv'],
    ['🍎', 'toti.csv'],
  ])('the group %s is saved as %s', (name, expectedFileName) => {
    expect(getExportFileName(name)).toBe(expectedFileName);
  });
});
