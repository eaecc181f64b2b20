import {createTestDatabase} from '../../test/database';
import {saveEntryReport} from './entryReports';
import {readPendingBatch} from './syncQueue';

const REPORT = {entryId: 'zh00001', reason: 'meaning'};

test('queues a report for sync with its comment trimmed', async () => {
  const database = await createTestDatabase();
  await saveEntryReport(database, {...REPORT, comment: ' буруу\n', now: 1000});
  const {changes} = await readPendingBatch(database, 0, 10);
  expect(changes).toMatchObject({
    entryReports: [{...REPORT, comment: 'буруу', createdAt: 1000}],
  });
});

test.each([{reason: 'spelling'}, {comment: 'а'.repeat(501)}])(
  'rejects a report that the server would refuse (%#)',
  async overrides => {
    const database = await createTestDatabase();
    await expect(
      saveEntryReport(database, {...REPORT, ...overrides}),
    ).rejects.toThrow(RangeError);
  },
);
