import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import {Linking, Platform} from 'react-native';
import {getMarchTime} from '../../test/records';
import {createPushService} from './pushService';

let mockTriggers;

jest.mock('expo-notifications', () => ({
  AndroidImportance: {DEFAULT: 5},
  SchedulableTriggerInputTypes: {DATE: 'date'},
  addNotificationResponseReceivedListener: jest.fn(() => ({remove: jest.fn()})),
  cancelAllScheduledNotificationsAsync: async () => mockTriggers.splice(0),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: async ({trigger}) => mockTriggers.push(trigger),
  setNotificationChannelAsync: jest.fn(),
}));

const push = createPushService();

beforeEach(async () => {
  mockTriggers = [];
  jest.spyOn(Date, 'now').mockReturnValue(getMarchTime(2, 20));
  await AsyncStorage.clear();
});

test('a reminder has a date trigger on the created channel', async () => {
  await push.schedule('21:00');
  const [channelId] = Notifications.setNotificationChannelAsync.mock.lastCall;
  expect(mockTriggers[0]).toEqual({
    type: 'date',
    date: getMarchTime(2, 21),
    channelId,
  });
});

test("study cancels today's reminder and keeps tomorrow's", async () => {
  await push.schedule('21:00');
  await push.schedule('21:00', {hasStudiedToday: true});
  expect(mockTriggers[0].date).toBe(getMarchTime(3, 21));
});

test('a cancellation during scheduling leaves no reminder', async () => {
  await Promise.all([push.schedule('21:00'), push.cancelReminders()]);
  expect(mockTriggers).toEqual([]);
});

test('a failed update does not block the next', async () => {
  Notifications.setNotificationChannelAsync.mockRejectedValueOnce(
    new Error('native failure'),
  );
  await expect(push.schedule('21:00')).rejects.toThrow();
  await push.schedule('21:00');
  expect(mockTriggers).toHaveLength(30);
});

test("register returns the device's own token", async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({
    type: Platform.OS,
    data: 'device-token',
  });
  expect(await push.register()).toEqual({
    token: 'device-token',
    platform: Platform.OS,
  });
});

test('the initial prompt is shown once', async () => {
  await push.requestInitialPermission();
  await createPushService().requestInitialPermission();
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('a permanent refusal leads to the system settings', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({
    granted: false,
    canAskAgain: false,
  });
  await push.requestPermission();
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(await push.hasPermission()).toBe(false);
});

test('the tap that started the app is delivered and cleared', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({});
  const listener = jest.fn();
  push.onReceive(listener);
  expect(listener).toHaveBeenCalledTimes(1);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a tap while the app runs is delivered', () => {
  const listener = jest.fn();
  push.onReceive(listener);
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({});
  expect(listener).toHaveBeenCalledTimes(1);
});
