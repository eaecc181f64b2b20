import {createTestDatabase, openSqlite} from '../../test/database';
import {DEFAULT_SETTINGS} from '../domain/settings';
import {findEntriesByForms, searchEntries} from './dictionary';

// Has no account tables: only the dictionary is attached.
const database = openSqlite();

beforeAll(async () => {
  const accountDatabase = await createTestDatabase();
  const {file} = await accountDatabase.getFirstAsync(
    "SELECT file FROM pragma_database_list WHERE name = 'dictionary'",
  );
  await database.runAsync('ATTACH DATABASE ? AS dictionary', [file]);
});

const searchHeadwords = async (query, lang) =>
  (await searchEntries(database, {query, lang})).map(entry => entry.headword);

describe.each([
  ['zh', '学', ['学', '學', ' 学 ', 'xue2', 'xué']],
  ['zh', '旅游', ['lvyou', 'lv3you2', 'lu:3 you2', 'lǚyóu', 'LÜYOU', 'luyou']],
  ['zh', '可爱', ['keai', "ke'ai", 'ke’ai', 'ｋｅａｉ']],
  ['zh', '哪儿', ['na3r5', 'nar3', 'nǎr']],
  ['zh', '卖', ['mai4', 'mài']],
  ['zh', '人', ['хүн', 'хvн', 'хїн', 'khun', 'xvn']],
  ['zh', '因为……所以……', ['因为所以', '因为...所以']],
  ['en', 'day', ['өдөр', 'ӨДӨР', 'одор', 'єдєр', 'udur', 'odor', 'ödör']],
  ['en', 'life', ['амьдрал', 'amidral', 'amdral', "am'dral"]],
  ['en', 'study', ['studies', 'Studying']],
  ['en', 'go', ['went']],
  ['en', 'color', ['colour', 'colours']],
  ['en', 'left', ['left']],
  ['en', 'ice cream', ['icecream', 'ice-cream']],
  ['en', "o'clock", ['o’clock', 'oclock']],
])('%s entry %s', (lang, expectedHeadword, queries) => {
  test.each(queries)('ranks first for %j', async query => {
    expect((await searchHeadwords(query, lang))[0]).toBe(expectedHeadword);
  });
});

test.each([
  ['nar', '哪儿'],
  ['naer', '哪儿'],
  ['hun', '人'],
])('the ambiguous query %s has %s in its top 5', async (query, headword) => {
  expect((await searchHeadwords(query, 'zh')).slice(0, 5)).toContain(headword);
});

test.each([
  ['学', ['学', '学生', '同学']],
  ['уул', ['山', '云']],
  ['үүл', ['云', '山']],
])('%s ranks %j in order', async (query, expectedOrder) => {
  const headwords = await searchHeadwords(query, 'zh');
  expect(
    headwords.filter(headword => expectedOrder.includes(headword)),
  ).toEqual(expectedOrder);
});

test('prefix matches rank by level', async () => {
  const entries = await searchEntries(database, {
    query: 'inte',
    lang: 'en',
    limit: 15,
  });
  const levels = entries.map(entry => entry.levels.cefr);
  expect(new Set(levels).size).toBeGreaterThan(1);
  expect(levels).toEqual([...levels].sort());
});

test.each(['hskV3', 'hskV2'])(
  'the level filter follows %s',
  async hskSyllabus => {
    const entries = await searchEntries(database, {
      query: '学',
      lang: 'zh',
      level: 1,
      settings: {...DEFAULT_SETTINGS, hskSyllabus},
    });
    expect(new Set(entries.map(entry => entry.levels[hskSyllabus]))).toEqual(
      new Set([1]),
    );
  },
);

test.each([
  '',
  ' ',
  '%',
  '_',
  '"',
  "'",
  '*',
  '\0',
  '\ud83d',
  '😀',
  'a'.repeat(500),
  '学'.repeat(500),
])('meaningless query %# matches nothing', async query => {
  expect(await searchHeadwords(query, 'zh')).toEqual([]);
  expect(await searchHeadwords(query, 'en')).toEqual([]);
});

test('findEntriesByForms matches whole forms, with the headword before an inflection', async () => {
  const entriesByForm = await findEntriesByForms(database, {
    lang: 'en',
    forms: ['Left', 'studies', 'stu', 'алим'],
  });
  expect(
    [...entriesByForm.values()].map(entries =>
      entries.map(entry => entry.headword),
    ),
  ).toEqual([['left', 'leave'], ['study'], [], []]);
});
