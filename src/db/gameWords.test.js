import {
  createTestDatabase,
  findEntryId,
  listLevelEntryIds,
} from '../../test/database';
import {createSeededRandom} from '../../test/games';
import {
  buildGroup,
  buildGroupWord,
  buildWord,
  getMarchTime,
  saveRecords,
} from '../../test/records';
import {GRADES} from '../domain/scheduling';
import {updateCardPreference} from './cardPreferences';
import {dealGame} from './gameWords';
import {recordGrade} from './reviews';

let database;
beforeEach(async () => {
  database = await createTestDatabase();
});

const gradeCard = (cardId, grade = GRADES.good) =>
  recordGrade(database, {cardId, grade, now: getMarchTime(2)});

const dealMatch = options =>
  dealGame(database, {
    game: 'match',
    lang: 'zh',
    random: createSeededRandom(1),
    ...options,
  });

const listDealtHeadwords = async options =>
  (await dealMatch(options)).tiles
    .filter(tile => tile.isHeadword)
    .map(tile => tile.text)
    .sort();

const createGroup = async headwords => {
  const group = buildGroup();
  const cardIds = await Promise.all(
    headwords.map(headword => findEntryId(database, headword)),
  );
  await saveRecords(database, {
    groups: [group],
    groupWords: cardIds.map(cardId => buildGroupWord(group.id, cardId)),
  });
  return group.id;
};

const studyOwnWord = async overrides => {
  const word = buildWord({
    headword: '奶豆腐',
    meaningMn: 'ааруул',
    ...overrides,
  });
  await saveRecords(database, {words: [word]});
  await gradeCard(word.id, GRADES.again);
  return word;
};

const studyLevelCards = async cardCount => {
  const cardIds = await listLevelEntryIds(database, 'hskV3', 1);
  for (const cardId of cardIds.slice(0, cardCount)) {
    await gradeCard(cardId);
  }
};

test('studied entries and own words are dealt, topped up from the level', async () => {
  await gradeCard(await findEntryId(database, '骨头'));
  await studyOwnWord();
  const headwords = await listDealtHeadwords();
  expect(headwords).toEqual(expect.arrayContaining(['骨头', '奶豆腐']));
  expect(headwords).toHaveLength(6);
});

test('the weakest of many studied cards is preferred', async () => {
  await studyLevelCards(80);
  await gradeCard(await findEntryId(database, '骨头'), GRADES.again);
  expect(await listDealtHeadwords({random: () => 0.5})).toContain('骨头');
});

test('successive rounds differ although no schedule changed', async () => {
  await studyLevelCards(30);
  const random = createSeededRandom(1);
  expect(await listDealtHeadwords({random})).not.toEqual(
    await listDealtHeadwords({random}),
  );
});

test('a suspended card is left out', async () => {
  const word = await studyOwnWord();
  await updateCardPreference(database, word.id, {suspended: true});
  expect(await listDealtHeadwords()).not.toContain(word.headword);
});

test.each([
  ['deleted', {deleted: true}],
  ['in the other language', {lang: 'en', headword: 'curd'}],
])('an own word that is %s is left out', async (_, overrides) => {
  const word = await studyOwnWord(overrides);
  expect(await listDealtHeadwords()).not.toContain(word.headword);
});

test('a group supplies every word of its round', async () => {
  const headwords = ['猫', '狗', '茶', '书', '水', '骨头'];
  const groupId = await createGroup(headwords);
  expect(await listDealtHeadwords({groupId})).toEqual(headwords.sort());
});

test('a group of six is too small when 二 and 两 are among them', async () => {
  const groupId = await createGroup(['猫', '狗', '茶', '书', '二', '两']);
  expect(await dealMatch({groupId})).toBeNull();
});

test('the weakest cards are read in index order', async () => {
  const querySpy = jest.spyOn(database, 'getAllAsync');
  await dealMatch();
  const [sql, parameters] = querySpy.mock.calls.find(([text]) =>
    text.includes('ORDER BY ease'),
  );
  const plan = JSON.stringify(
    await database.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, parameters),
  );
  expect(plan).not.toMatch(/SCAN|TEMP B-TREE/);
});
