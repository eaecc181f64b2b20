import {
  array,
  assert,
  asyncProperty,
  boolean,
  constantFrom,
  nat,
  record,
} from 'fast-check';
import {createTemporaryPath, createTestDatabase} from '../../test/database';
import {
  buildGroup,
  buildGroupWord,
  buildWord,
  saveRecords,
} from '../../test/records';
import {getCardSource} from '../domain/cardIds';
import {NEW_CARD_SCHEDULE} from '../domain/scheduling';

const WORD = buildWord();
const GROUPS = [buildGroup(), buildGroup()];
const UNKNOWN_ENTRY_ID = 'zh99999';
const CARD_IDS = [WORD.id, 'zh00001', UNKNOWN_ENTRY_ID];

const changeArbitrary = record({
  id: constantFrom(...CARD_IDS),
  group: constantFrom(...GROUPS),
  state: constantFrom('new', 'learning', 'review'),
  createdAt: nat(2),
  deleted: boolean(),
  suspended: boolean(),
  known: boolean(),
}).chain(({id, group, state, createdAt, deleted, suspended, known}) =>
  constantFrom(
    {words: [{...WORD, createdAt, deleted}]},
    {groups: [{...group, deleted}]},
    {groupWords: [buildGroupWord(group.id, id, {createdAt, deleted})]},
    {cards: [{id, ...getCardSource(id), ...NEW_CARD_SCHEDULE, state}]},
    {cardPreferences: [{id, suspended, known}]},
  ),
);

const listDeckCards = database =>
  database.getAllAsync(
    'SELECT * FROM deckCards WHERE cardId IN (?, ?, ?)',
    CARD_IDS,
  );

test('changes in any order give the same rows as a rebuild', () =>
  assert(
    asyncProperty(array(changeArbitrary, {minLength: 20}), async changes => {
      const filePath = createTemporaryPath('account.db');
      const database = await createTestDatabase({filePath});
      for (const change of changes) {
        await saveRecords(database, change);
      }
      const maintainedRows = await listDeckCards(database);
      await database.execAsync('UPDATE deckMetadata SET levelChecksum = NULL');

      const rebuiltDatabase = await createTestDatabase({filePath});

      expect(maintainedRows).toEqual(await listDeckCards(rebuiltDatabase));
    }),
    {numRuns: 30, seed: 1},
  ));

test('a second launch with the same dictionary writes nothing', async () => {
  const filePath = createTemporaryPath('account.db');
  await (await createTestDatabase({filePath})).closeAsync();

  const database = await createTestDatabase({filePath});

  expect(
    await database.getFirstAsync('SELECT total_changes() AS changeCount'),
  ).toEqual({changeCount: 0});
});
