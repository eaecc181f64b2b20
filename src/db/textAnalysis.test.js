import {createTestDatabase, findEntryId} from '../../test/database';
import {buildWord, saveRecords} from '../../test/records';
import {measureSegmentation} from '../../test/studyTools';
import {GRADES} from '../domain/scheduling';
import {updateCardPreference} from './cardPreferences';
import {recordGrade} from './reviews';
import {updateSettings} from './settings';
import {analyzeText} from './textAnalysis';

let database;

const listHeadwords = async text =>
  (await analyzeText(database, text)).tokens
    .filter(token => token.form)
    .map(token => token.items[0]?.headword ?? '?');

beforeEach(async () => {
  database = await createTestDatabase();
});

test('splitting the Chinese examples reproduces 95% of their word boundaries', async () => {
  const {recall, precision} = await measureSegmentation(database);
  expect(recall).toBeGreaterThanOrEqual(0.95);
  expect(precision).toBeGreaterThanOrEqual(0.9);
});

test.each([
  ['我喜欢学习汉语。', '我|喜欢|学习|汉语'],
  ['我喜歡學習漢語', '我|喜欢|学习|汉语'],
  ['研究生命', '研究|生命'],
  ['\ufeff学\u200b习，\u2f08', '学习|人'],
  ['𠮷😀好', '?|好'],
  ['She went home and STUDIES colour.', 'she|go|home|and|study|color'],
  ['We’ll see, it’s late, I won’t', 'we|see|it|late|I|will'],
  ['It is a part of ice cream', 'it|is|a|part|of|ice cream'],
  ['I am up at 6 a.m.', 'I|am|up|at|a.m.'],
  ['constructor __proto__ 3rd', '?|?'],
])('"%s" has the words %s', async (text, expectedHeadwords) => {
  expect((await listHeadwords(text)).join('|')).toBe(expectedHeadwords);
});

test.each(['他说：“OK, 3点见！”\n好', '"Wait," he said - 3 times.\nOK'])(
  'the tokens of "%s" keep all its text',
  async text => {
    const {tokens} = await analyzeText(database, text);
    expect(tokens.map(token => token.text).join('')).toBe(text);
  },
);

test('a name outside the dictionary is one token, with pinyin', async () => {
  expect((await analyzeText(database, '乌兰巴托')).tokens).toMatchObject([
    {status: 'unlisted', reading: 'wū lán bā tuō'},
  ]);
});

test('an own word is one token', async () => {
  await saveRecords(database, {words: [buildWord({headword: '乌兰巴托'})]});
  expect(await listHeadwords('去乌兰巴托')).toEqual(['去', '乌兰巴托']);
});

test('words are marked by their cards, and the share counts occurrences', async () => {
  await updateCardPreference(database, await findEntryId(database, '我'), {
    known: true,
  });
  await recordGrade(database, {
    cardId: await findEntryId(database, '喝'),
    grade: GRADES.good,
    now: Date.now(),
  });
  expect(await analyzeText(database, '我，我喝茶')).toMatchObject({
    knownPercent: 50,
    counts: {known: 1, learning: 1, new: 1, unlisted: 0},
    newCardIds: [await findEntryId(database, '茶')],
  });
});

test('words below the selected level count as known', async () => {
  await updateSettings(database, {zhLevel: 2});
  expect((await analyzeText(database, '我有经验')).counts).toMatchObject({
    known: 2,
    new: 1,
  });
});
