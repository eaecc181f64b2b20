import {createSyncScheduler} from './syncScheduler';

const createFailingSync = () =>
  jest.fn().mockRejectedValue(new Error('offline'));

beforeEach(() => {
  jest.useFakeTimers({now: 0});
  jest.spyOn(Math, 'random').mockReturnValue(0);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('the retry delay doubles after each failure', async () => {
  const runTimes = [];
  createSyncScheduler(async () => {
    runTimes.push(Date.now());
    throw new Error('offline');
  }).requestSync();
  await jest.advanceTimersByTimeAsync(15000);
  expect(runTimes).toEqual([0, 2000, 6000, 14000]);
});

test('retries end at the first success', async () => {
  const runSync = jest.fn().mockRejectedValueOnce(new Error('offline'));
  createSyncScheduler(runSync).requestSync();
  await jest.advanceTimersByTimeAsync(60000);
  expect(runSync.mock.calls).toEqual([[{isRetry: false}], [{isRetry: true}]]);
});

test('requests during a run cause one more run', async () => {
  const runSync = jest.fn(
    () => new Promise(resolve => setTimeout(resolve, 100)),
  );
  const {requestSync} = createSyncScheduler(runSync);
  requestSync();
  await jest.advanceTimersByTimeAsync(50);
  requestSync();
  requestSync();
  await jest.advanceTimersByTimeAsync(1000);
  expect(runSync).toHaveBeenCalledTimes(2);
});

test('stopping cancels the retry', async () => {
  const runSync = createFailingSync();
  const {requestSync, stopSync} = createSyncScheduler(runSync);
  await requestSync();
  await stopSync();
  await jest.advanceTimersByTimeAsync(60000);
  expect(runSync).toHaveBeenCalledTimes(1);
});
