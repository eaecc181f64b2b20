import {createTestDatabase, listLevelEntryIds} from '../../test/database';
import {DEFAULT_SETTINGS} from '../domain/settings';
import {formatWordList} from '../domain/wordExport';
import {listDeckItems} from './decks';
import {createGroup} from './groups';
import {listStudyItems} from './studyItems';
import {buildStudyQueue} from './studyQueue';
import {importItems, previewImport} from './wordImport';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

const importText = async (text, options) => {
  const preview = await previewImport(database, {text, ...options});
  const groupId = await importItems(database, {
    ...preview,
    name: 'Хичээл',
    ...options,
  });
  return {groupId, items: await listDeckItems(database, {deck: {groupId}})};
};

test('a bare headword becomes the dictionary entry with that reading', async () => {
  const {items} = await importText('蘋果\n只,zhi1');
  expect(items).toMatchObject([
    {headword: '苹果', meaningMn: 'алим', isOwnWord: false},
    {headword: '只', reading: 'zhī', isOwnWord: false},
  ]);
});

test("a teacher's meaning makes an own word with the dictionary's reading", async () => {
  const {items} = await importText('苹果,улаан алим');
  expect(items).toMatchObject([
    {meaningMn: 'улаан алим', reading: 'píngguǒ', isOwnWord: true},
  ]);
});

test('the preview names why a word is left out', async () => {
  const {skippedRows} = await previewImport(database, {
    text: '苹果\n蒙古包\napple\n苹果',
  });
  expect(skippedRows).toEqual([
    {text: '蒙古包', cause: 'notInDictionary'},
    {text: 'apple', cause: 'language'},
    {text: '苹果', cause: 'duplicate'},
  ]);
});

test('importing a list twice adds nothing', async () => {
  const text = '蒙古包,гэр\n苹果,алим';
  const {groupId, items} = await importText(text);
  expect((await importText(text, {groupId})).items).toEqual(items);
});

test('new cards keep the order of the file', async () => {
  await importText('蒙古包,гэр\n学习\n马头琴,морин хуур\n我\n那达慕,наадам');
  const cardIds = await buildStudyQueue(database, {
    settings: {...DEFAULT_SETTINGS, dailyGoal: 5},
    now: Date.now(),
  });
  const items = await listStudyItems(database, cardIds);
  expect(items.map(item => item.headword)).toEqual([
    '蒙古包',
    '学习',
    '马头琴',
    '我',
    '那达慕',
  ]);
});

test('a long list is stored in order and reports its progress', async () => {
  const meanings = Array.from({length: 1250}, (_, index) => `утга ${index}`);
  const onProgress = jest.fn();
  const {items} = await importText(
    meanings.map(meaning => `蒙古包,${meaning}`).join('\n'),
    {onProgress},
  );
  expect(items.map(item => item.meaningMn)).toEqual(meanings);
  expect(onProgress.mock.calls).toEqual([[0.4], [0.8], [1]]);
});

test.each([
  ['zh', 'hskV2', 2],
  ['en', 'cefr', 1],
])(
  'an exported %s level is imported as the same entries',
  async (lang, syllabus, level) => {
    const cardIds = await listLevelEntryIds(database, syllabus, level);
    const groupId = await createGroup(database, {
      name: 'Түвшин',
      lang,
      cardIds,
    });
    const {items} = await importText(
      formatWordList(await listDeckItems(database, {deck: {groupId}})),
    );
    expect(items.map(item => item.id)).toEqual(cardIds);
  },
);
