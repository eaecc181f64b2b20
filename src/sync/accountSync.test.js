import {addNetworkStateListener} from 'expo-network';
import {AppState} from 'react-native';
import {createTestDatabase} from '../../test/database';
import {getSettings} from '../db/settings';
import {ApiError, OFFLINE_ERROR_CODE} from '../services/api/client';
import {useSyncStore} from '../store/syncStore';
import {startAccountSync} from './accountSync';
import {syncDatabase} from './syncDatabase';

jest.mock('./syncDatabase');
jest.useFakeTimers();

const crashReporter = {recordError: jest.fn()};

let database;
let stopSync;

const waitUntilIdle = () => jest.advanceTimersByTimeAsync(0);

beforeEach(async () => {
  database = await createTestDatabase();
  ({stopSync} = startAccountSync({
    database,
    crashReporter,
    onSettled: jest.fn(),
  }));
  await waitUntilIdle();
});

afterEach(() => stopSync());

test("the first sync stores the device's timezone", async () => {
  expect((await getSettings(database)).timezone).toBe('Asia/Ulaanbaatar');
});

test.each([
  [true, 2],
  [false, 1],
])(
  'after isConnected %p, the sync count is %i',
  async (isConnected, expectedCount) => {
    addNetworkStateListener.mock.lastCall[0]({isConnected});
    await waitUntilIdle();
    expect(syncDatabase).toHaveBeenCalledTimes(expectedCount);
  },
);

test.each([
  ['active', 2],
  ['background', 1],
])('after app state %s, the sync count is %i', async (state, expectedCount) => {
  AppState.addEventListener.mock.lastCall[1](state);
  await waitUntilIdle();
  expect(syncDatabase).toHaveBeenCalledTimes(expectedCount);
});

test('a failed sync is published', async () => {
  syncDatabase.mockRejectedValueOnce(new Error('offline'));
  AppState.addEventListener.mock.lastCall[1]('active');
  await waitUntilIdle();
  expect(useSyncStore.getState()).toMatchObject({
    hasFailed: true,
    isSyncing: false,
  });
});

test.each([
  [new Error('database or disk is full'), 1],
  [new ApiError(OFFLINE_ERROR_CODE, 'timeout'), 0],
])('after "%s", the crash report count is %i', async (error, expectedCount) => {
  syncDatabase.mockRejectedValueOnce(error);
  AppState.addEventListener.mock.lastCall[1]('active');
  await waitUntilIdle();
  expect(crashReporter.recordError).toHaveBeenCalledTimes(expectedCount);
});

test('stopSync aborts requests and removes both listeners', async () => {
  await stopSync();
  expect(syncDatabase.mock.lastCall[0].signal.aborted).toBe(true);
  for (const addListener of [
    addNetworkStateListener,
    AppState.addEventListener,
  ]) {
    expect(addListener.mock.results[0].value.remove).toHaveBeenCalled();
  }
});
