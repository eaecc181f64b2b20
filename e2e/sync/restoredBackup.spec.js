import {expect, test} from '@playwright/test';
import {syncDatabase} from '../../src/sync/syncDatabase';
import {createDevice, createLearner, fetchServerData} from '../support/devices';

/** A new account has the state of a backup that was made before the first record arrived. */
const restoreEmptyBackup = async devices => {
  const {apiClient} = await createLearner();
  return devices.map(device => ({...device, apiClient}));
};

const listReviewedCardIds = async ({database}) => {
  const logs = await database.getAllAsync('SELECT cardId FROM reviewLogs');
  return logs.map(log => log.cardId).sort();
};

test('a phone sends everything again to a server that lost its records', async () => {
  const device = await createLearner();
  const log = await device.gradeCard('zh00001');
  await device.syncDatabase();
  const [restoredDevice] = await restoreEmptyBackup([device]);
  await syncDatabase(restoredDevice);
  expect((await fetchServerData(restoredDevice)).reviewLogs).toMatchObject([
    log,
  ]);
});

test('a second phone resends and pulls again after the first has passed its cursor', async () => {
  const first = await createLearner();
  const second = await createDevice(first.email);
  await second.gradeCard('zh00001');
  await second.syncDatabase();
  await first.gradeCard('zh00002');
  await first.gradeCard('zh00003');

  const devices = await restoreEmptyBackup([first, second]);
  for (const device of [...devices, ...devices]) {
    await syncDatabase(device);
  }

  for (const device of devices) {
    expect(await listReviewedCardIds(device)).toEqual([
      'zh00001',
      'zh00002',
      'zh00003',
    ]);
  }
});
