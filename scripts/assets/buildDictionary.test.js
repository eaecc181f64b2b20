import {createTemporaryPath, createTestDatabase} from '../../test/database';
import {
  buildGroup,
  buildGroupWord,
  getMarchTime,
  getStudyItem,
  saveRecords,
} from '../../test/records';
import {listDeckItems} from '../../src/db/decks';
import {recordGrade} from '../../src/db/reviews';
import {buildStudyQueue} from '../../src/db/studyQueue';
import {GRADES} from '../../src/domain/scheduling';
import {DEFAULT_SETTINGS} from '../../src/domain/settings';
import {buildEntries} from '../content/buildEntries';
import {readContentRows} from '../content/readContent';
import {buildDictionary} from './buildDictionary';

const [row, otherRow] = readContentRows('zh').filter(({headword}) =>
  ['我', '苹果'].includes(headword),
);

const openWithDictionary = (filePath, rows) => {
  const dictionaryPath = createTemporaryPath('dictionary.db');
  buildDictionary(dictionaryPath, buildEntries(rows));
  return createTestDatabase({filePath, dictionaryPath});
};

test('a corrected and reordered dictionary keeps cards and groups', async () => {
  const filePath = createTemporaryPath('account.db');
  const group = buildGroup();
  const originalDatabase = await openWithDictionary(filePath, [row, otherRow]);
  await saveRecords(originalDatabase, {
    groups: [group],
    groupWords: [buildGroupWord(group.id, row.id)],
  });
  await recordGrade(originalDatabase, {
    cardId: row.id,
    grade: GRADES.good,
    now: getMarchTime(1),
  });
  await originalDatabase.closeAsync();

  const database = await openWithDictionary(filePath, [
    otherRow,
    {...row, meaning_mn: 'зассан утга'},
  ]);

  const queue = await buildStudyQueue(database, {
    settings: DEFAULT_SETTINGS,
    deck: {groupId: group.id},
    now: getMarchTime(2),
  });
  expect(await getStudyItem(database, queue[0])).toMatchObject({
    headword: '我',
    meaningMn: 'зассан утга',
    card: {reps: 1},
  });
});

test('an entry whose level is corrected moves to that deck', async () => {
  const filePath = createTemporaryPath('account.db');
  await (await openWithDictionary(filePath, [row])).closeAsync();

  const database = await openWithDictionary(filePath, [
    {...row, hsk_v3_level: '2'},
  ]);

  const deck = {lang: 'zh', level: 2};
  expect(
    await listDeckItems(database, {deck, settings: DEFAULT_SETTINGS}),
  ).toMatchObject([{id: row.id}]);
});

test('an entry that a newer app saved appears in its group after an update', async () => {
  const filePath = createTemporaryPath('account.db');
  const group = buildGroup();
  const originalDatabase = await openWithDictionary(filePath, [row]);
  await saveRecords(originalDatabase, {
    groups: [group],
    groupWords: [buildGroupWord(group.id, otherRow.id)],
  });
  await originalDatabase.closeAsync();

  const database = await openWithDictionary(filePath, [row, otherRow]);

  expect(
    await listDeckItems(database, {deck: {groupId: group.id}}),
  ).toMatchObject([{id: otherRow.id}]);
});
