import {createTestDatabase} from '../../test/database';
import {writeRecords} from './records';
import {getSettings, updateSettings} from './settings';
import {runTransaction} from './transactions';

test('a failed transaction does not roll back a concurrent write', async () => {
  const database = await createTestDatabase();
  await Promise.allSettled([
    runTransaction(database, async () => {
      await writeRecords(database, 'settings', [{id: 'zhLevel', value: 6}]);
      throw new Error('injected failure');
    }),
    updateSettings(database, {dailyGoal: 20}),
  ]);
  expect(await getSettings(database)).toMatchObject({
    zhLevel: 1,
    dailyGoal: 20,
  });
});
