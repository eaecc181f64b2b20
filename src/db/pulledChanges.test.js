import {createTestDatabase} from '../../test/database';
import {seedStudyHistory} from '../../test/studyHistory';
import {recomputeStaleData, storePulledPage} from './pulledChanges';
import {RECORD_TYPE_NAMES} from './recordTypes';
import {readPendingBatch} from './syncQueue';

const readDerivedData = async database => ({
  cards: await database.getAllAsync('SELECT id, ease, dueAt FROM cards'),
  totals: await database.getAllAsync('SELECT * FROM dailyTotals'),
});

test('pulled logs that span several chunks give the same cards and totals', async () => {
  const source = await createTestDatabase();
  await seedStudyHistory(source, {cardCount: 250, minLogCount: 1200});
  const {changes} = await readPendingBatch(source, 0, 2000);
  const emptyPage = Object.fromEntries(
    RECORD_TYPE_NAMES.map(name => [name, []]),
  );

  const target = await createTestDatabase();
  await storePulledPage(target, {...emptyPage, ...changes, cards: []}, 0);
  await recomputeStaleData(target);

  expect(await readDerivedData(target)).toEqual(await readDerivedData(source));
});
