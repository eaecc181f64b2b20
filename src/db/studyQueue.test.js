import {createTestDatabase, listLevelEntryIds} from '../../test/database';
import {
  buildGroup,
  buildGroupWord,
  buildWord,
  getMarchTime,
  saveRecords,
} from '../../test/records';
import {GRADES} from '../domain/scheduling';
import {DEFAULT_SETTINGS} from '../domain/settings';
import {updateCardPreference} from './cardPreferences';
import {recordGrade} from './reviews';
import {buildStudyQueue, listDueCardIds, listNewCardIds} from './studyQueue';

const YESTERDAY_EVENING = getMarchTime(1, 18);
const THIS_MORNING = getMarchTime(2, 9);

let database;

const gradeCards = (cardIds, now) =>
  Promise.all(
    cardIds.map(cardId =>
      recordGrade(database, {cardId, grade: GRADES.good, now}),
    ),
  );
const buildOptions = (settings, deck) => ({
  settings: {...DEFAULT_SETTINGS, ...settings},
  deck,
  now: THIS_MORNING,
});

beforeEach(async () => {
  database = await createTestDatabase();
});

describe('due cards', () => {
  test('a card graded at 18:00 is due at 09:00 the next day', async () => {
    await gradeCards(['zh00001'], YESTERDAY_EVENING);
    expect(await listDueCardIds(database, buildOptions())).toEqual(['zh00001']);
  });

  test('a card graded today is not due', async () => {
    await gradeCards(['zh00001'], getMarchTime(2, 0));
    expect(await listDueCardIds(database, buildOptions())).toEqual([]);
  });

  test("a card graded on today's date in a timezone to the east is not due", async () => {
    const [log] = await gradeCards(['zh00001'], getMarchTime(1, 23));
    await saveRecords(database, {
      reviewLogs: [{...log, localDate: '2026-03-02'}],
    });
    expect(await listDueCardIds(database, buildOptions())).toEqual([]);
  });

  test('a suspended card is not due', async () => {
    await gradeCards(['zh00001'], YESTERDAY_EVENING);
    await updateCardPreference(database, 'zh00001', {suspended: true});
    expect(await listDueCardIds(database, buildOptions())).toEqual([]);
  });

  test("a deleted word's card is not due", async () => {
    const word = buildWord({deleted: true});
    await gradeCards([word.id], YESTERDAY_EVENING);
    await saveRecords(database, {words: [word]});
    expect(await listDueCardIds(database, buildOptions())).toEqual([]);
  });

  test('outside the target languages, only saved words are due', async () => {
    const group = buildGroup({lang: 'en'});
    await saveRecords(database, {
      groups: [group],
      groupWords: [buildGroupWord(group.id, 'en00002')],
    });
    await gradeCards(['en00001', 'en00002'], YESTERDAY_EVENING);
    expect(
      await listDueCardIds(database, buildOptions({targets: ['zh']})),
    ).toEqual(['en00002']);
  });
});

describe('new cards', () => {
  test.each(['hskV3', 'hskV2'])(
    'come from the chosen level of %s in frequency order',
    async hskSyllabus => {
      const levelIds = await listLevelEntryIds(database, hskSyllabus, 2);
      expect(
        await listNewCardIds(database, buildOptions({hskSyllabus, zhLevel: 2})),
      ).toEqual(levelIds.slice(0, 10));
    },
  );

  test('start with own and saved words, oldest first', async () => {
    const word = buildWord({createdAt: 2});
    const group = buildGroup();
    await saveRecords(database, {
      words: [word],
      groups: [group],
      groupWords: [buildGroupWord(group.id, 'zh03000', {createdAt: 1})],
    });
    expect(
      (await listNewCardIds(database, buildOptions())).slice(0, 3),
    ).toEqual(['zh03000', word.id, 'zh00001']);
  });

  test('continue into the next level', async () => {
    const [lastId, ...otherIds] = await listLevelEntryIds(database, 'hskV3', 2);
    const [nextLevelId] = await listLevelEntryIds(database, 'hskV3', 3);
    await gradeCards(otherIds, YESTERDAY_EVENING);
    expect(
      (await listNewCardIds(database, buildOptions({zhLevel: 2}))).slice(0, 2),
    ).toEqual([lastId, nextLevelId]);
  });

  test('alternate between the languages', async () => {
    const cardIds = await listNewCardIds(
      database,
      buildOptions({targets: ['zh', 'en'], dailyGoal: 5}),
    );
    expect(cardIds.map(cardId => cardId.slice(0, 2))).toEqual([
      'zh',
      'en',
      'zh',
      'en',
      'zh',
    ]);
  });

  test('share one daily goal across decks and languages', async () => {
    await gradeCards(['zh00001', 'zh00002', 'zh00003'], THIS_MORNING);
    expect(
      await listNewCardIds(
        database,
        buildOptions({dailyGoal: 5}, {lang: 'en', level: 1}),
      ),
    ).toHaveLength(2);
  });
});

test("a group's queue holds only its words, due ones first", async () => {
  const group = buildGroup();
  await saveRecords(database, {
    groups: [group],
    groupWords: ['zh00005', 'zh00006'].map(cardId =>
      buildGroupWord(group.id, cardId),
    ),
  });
  await gradeCards(['zh00001', 'zh00006'], YESTERDAY_EVENING);
  expect(
    await buildStudyQueue(database, buildOptions({}, {groupId: group.id})),
  ).toEqual(['zh00006', 'zh00005']);
});

describe('count of new cards', () => {
  test('is what remains of the daily goal', async () => {
    await gradeCards(['zh00001', 'zh00002'], THIS_MORNING);
    expect(await listNewCardIds(database, buildOptions())).toHaveLength(8);
  });

  test('includes own words when the last level is nearly finished', async () => {
    const entryIds = await listLevelEntryIds(database, 'hskV3', 6);
    await saveRecords(database, {
      words: [buildWord()],
      cardPreferences: entryIds
        .slice(2)
        .map(id => ({id, suspended: false, known: true})),
    });
    expect(
      await listNewCardIds(database, buildOptions({zhLevel: 6})),
    ).toHaveLength(3);
  });
});
