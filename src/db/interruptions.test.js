import {createTestDatabase, readAllTables} from '../../test/database';
import {buildGameResult} from '../../test/games';
import {runWithCallLimit} from '../../test/interruptions';
import {buildWord, getMarchTime} from '../../test/records';
import {GRADES} from '../domain/scheduling';
import {updateDailyTotals} from './dailyTotals';
import {saveGameResult} from './gameResults';
import {recordGrade, undoGrade} from './reviews';
import {countPendingRecords} from './syncQueue';
import {importItems} from './wordImport';
import {recordWritingAttempt} from './writingAttempts';

const NOW = getMarchTime(2);
// More than one chunk of an import.
const IMPORTED_ITEMS = Array.from({length: 501}, () => buildWord());

const gradeEntry = (database, cardId) =>
  recordGrade(database, {cardId, grade: GRADES.good, now: NOW});

test.each([
  ['a grade', 2, database => gradeEntry(database, 'zh00002')],
  ['an undo', 2, undoGrade],
  [
    'a game result',
    1,
    database => saveGameResult(database, buildGameResult(), NOW),
  ],
  [
    'a writing attempt',
    1,
    database =>
      recordWritingAttempt(database, {char: '人', strokeErrors: 0, now: NOW}),
  ],
  [
    'an import',
    1 + 2 * IMPORTED_ITEMS.length,
    database =>
      importItems(database, {name: 'Хоол', lang: 'zh', items: IMPORTED_ITEMS}),
  ],
])(
  '%s that is terminated at any statement queues none or all of its %i records',
  async (_, expectedCount, saveChange) => {
    const database = await createTestDatabase();
    const log = await gradeEntry(database, 'zh00001');
    const initialTables = await readAllTables(database);
    const [{lastSequence}] = initialTables.syncMetadata;

    let isComplete = false;
    let queuedCount = 0;
    for (let callCount = 0; !isComplete && queuedCount === 0; callCount += 1) {
      expect(await readAllTables(database)).toEqual(initialTables);
      isComplete = await runWithCallLimit({database}, callCount, proxies =>
        saveChange(proxies.database, log),
      );
      queuedCount = await countPendingRecords(database, lastSequence);
    }

    // The last run was terminated between its commit and its result.
    expect({isComplete, queuedCount}).toEqual({
      isComplete: false,
      queuedCount: expectedCount,
    });
    const committedTables = await readAllTables(database);
    await updateDailyTotals(database, [log.localDate]);
    expect(await readAllTables(database)).toEqual(committedTables);
  },
);
