import {getApps} from '@react-native-firebase/app';
import {
  getCrashlytics,
  recordError,
  setUserId,
} from '@react-native-firebase/crashlytics';
import {createCrashReporter} from './crashReporter';

jest.mock('@react-native-firebase/app', () => ({
  getApps: jest.fn(() => [{name: '[DEFAULT]'}]),
}));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => 'instance'),
  recordError: jest.fn(),
  setUserId: jest.fn(),
}));

const error = new Error('render failure');

test('creation starts Crashlytics, which handles uncaught errors', () => {
  createCrashReporter();
  expect(getCrashlytics).toHaveBeenCalledTimes(1);
});

test('an error reaches Crashlytics', async () => {
  await createCrashReporter().recordError(error);
  expect(recordError).toHaveBeenCalledWith('instance', error);
});

test.each([
  ['user-id', 'user-id'],
  [undefined, ''],
])('user id %p is sent as %p', async (userId, expectedId) => {
  await createCrashReporter().setUserId(userId);
  expect(setUserId).toHaveBeenCalledWith('instance', expectedId);
});

test('a failure is dropped', async () => {
  setUserId.mockRejectedValueOnce(new Error('native failure'));
  await expect(createCrashReporter().setUserId('id')).resolves.toBeUndefined();
});

test('a build without Firebase never calls Crashlytics', async () => {
  getApps.mockReturnValueOnce([]);
  await createCrashReporter().recordError(error);
  expect(getCrashlytics).not.toHaveBeenCalled();
  expect(recordError).not.toHaveBeenCalled();
});
