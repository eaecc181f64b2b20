import {createTestDatabase, findEntryId} from '../../test/database';
import {
  buildGroupWord,
  getMarchTime,
  getStudyItem,
  saveRecords,
} from '../../test/records';
import {GRADES} from '../domain/scheduling';
import {DEFAULT_SETTINGS} from '../domain/settings';
import {updateCardPreference} from './cardPreferences';
import {listDeckItems, listDeckSummaries} from './decks';
import {addToGroup, createGroup, deleteGroup, removeFromGroup} from './groups';
import {recordGrade} from './reviews';
import {buildStudyQueue} from './studyQueue';
import {searchItems} from './wordLookup';
import {deleteWord, getWord, listWordsByHeadwords, saveWord} from './words';

const WORD_FIELDS = {
  lang: 'zh',
  headword: '蒙古包',
  meaningMn: 'эсгий гэр, монгол гэр',
};

let database;
let entryId;
let groupId;
let wordId;

beforeEach(async () => {
  database = await createTestDatabase();
  entryId = await findEntryId(database, '苹果');
  groupId = await createGroup(database, {
    name: 'Хоол',
    lang: 'zh',
    cardIds: [entryId],
  });
  wordId = await saveWord(database, {...WORD_FIELDS, groupIds: [groupId]});
});

const listCardIds = async deck =>
  (await listDeckItems(database, {deck})).map(item => item.id);

const gradeCard = cardId =>
  recordGrade(database, {cardId, grade: GRADES.good, now: getMarchTime(1)});

test('adding a word again keeps its position in the group', async () => {
  await addToGroup(database, {groupId, cardIds: [entryId]});
  expect(await listCardIds({groupId})).toEqual([entryId, wordId]);
});

test('a card has one state in its group and in its level deck', async () => {
  await gradeCard(entryId);
  await updateCardPreference(database, wordId, {suspended: true});
  const [, groupSummary, levelSummary] = await listDeckSummaries(database);
  expect(groupSummary.counts).toEqual({
    total: 2,
    new: 0,
    learning: 1,
    review: 0,
    known: 0,
    suspended: 1,
  });
  expect(levelSummary).toMatchObject({deck: {level: 1}, counts: {learning: 1}});
});

test('removing an entry from a group keeps its card', async () => {
  await gradeCard(entryId);
  await removeFromGroup(database, {groupId, cardIds: [entryId]});
  expect(await listCardIds({groupId})).toEqual([wordId]);
  expect((await getStudyItem(database, entryId)).card.reps).toBe(1);
});

test('deleting a group keeps its words', async () => {
  await deleteGroup(database, groupId);
  expect(await listCardIds({isOwnWords: true})).toEqual([wordId]);
  expect((await getWord(database, wordId)).groupIds).toEqual([]);
});

test('a deleted word stays out of its group when a link arrives later', async () => {
  await deleteWord(database, wordId);
  await saveRecords(database, {groupWords: [buildGroupWord(groupId, wordId)]});
  expect(await listCardIds({groupId})).toEqual([entryId]);
});

test('editing a word replaces its groups and keeps its schedule', async () => {
  await gradeCard(wordId);
  const groupIds = [await createGroup(database, {name: 'Аялал', lang: 'zh'})];
  await saveWord(database, {
    ...WORD_FIELDS,
    id: wordId,
    meaningMn: 'гэр',
    groupIds,
  });
  expect(await getWord(database, wordId)).toMatchObject({
    meaningMn: 'гэр',
    groupIds,
  });
  expect((await getStudyItem(database, wordId)).card.reps).toBe(1);
});

test('saveWord refuses a word that the server would reject', async () => {
  await expect(
    saveWord(database, {...WORD_FIELDS, headword: 'apple'}),
  ).rejects.toThrow('word.headword is invalid');
});

test('a duplicate headword is found in any letter case', async () => {
  await saveWord(database, {lang: 'en', headword: 'Yurt', meaningMn: 'гэр'});
  expect(
    await listWordsByHeadwords(database, {lang: 'en', headwords: ['yurt']}),
  ).toHaveLength(1);
});

test('the own-words deck studies only own words, new or due', async () => {
  const options = {
    settings: DEFAULT_SETTINGS,
    deck: {isOwnWords: true},
    now: getMarchTime(3),
  };
  expect(await buildStudyQueue(database, options)).toEqual([wordId]);
  await gradeCard(entryId);
  await gradeCard(wordId);
  expect(await buildStudyQueue(database, options)).toEqual([wordId]);
});

test.each(['蒙古包', 'Монгол гэр'])(
  'the search %s finds an own word',
  async query => {
    expect((await searchItems(database, {query, lang: 'zh'}))[0].id).toBe(
      wordId,
    );
  },
);
