import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import {Linking} from 'react-native';
import {MS_PER_DAY} from '../domain/dates';
import {listReminderTimes} from '../domain/reminders';

const CHANNEL_ID = 'reminders';
const CHANNEL_NAME = 'Өдрийн сануулга';
// Android reports "denied" before the first request, so the request is recorded here.
const REQUESTED_STORAGE_KEY = 'hasRequestedNotifications';
const REMINDER_CONTENTS = [
  {title: 'Давтах цаг боллоо', body: 'Өнөөдрийн үгс таныг хүлээж байна.'},
  {title: 'Таван минут гаргах уу?', body: 'Сурсан үгсээ нэг сэргээгээрэй.'},
  {title: 'Тоть таныг хүлээж байна', body: 'Өнөөдрийн давталтаа хийгээрэй.'},
];

// Android 13 shows its permission prompt only after a channel exists.
const createChannel = () =>
  Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: CHANNEL_NAME,
    importance: Notifications.AndroidImportance.DEFAULT,
  });

const promptForPermission = async () => {
  await createChannel();
  await Notifications.requestPermissionsAsync();
};

const scheduleReminder = time =>
  Notifications.scheduleNotificationAsync({
    content: {
      ...REMINDER_CONTENTS[
        Math.floor(time / MS_PER_DAY) % REMINDER_CONTENTS.length
      ],
      sound: true,
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: time,
      channelId: CHANNEL_ID,
    },
  });

const replaceReminders = async times => {
  await createChannel();
  await Notifications.dismissAllNotificationsAsync();
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Promise.all(times.map(scheduleReminder));
};

export const createPushService = () => {
  let lastUpdate = Promise.resolve();
  // Overlapping updates would leave the reminders of both.
  const enqueueUpdate = times => {
    const runUpdate = () => replaceReminders(times);
    lastUpdate = lastUpdate.then(runUpdate, runUpdate);
    return lastUpdate;
  };

  return {
    hasPermission: async () =>
      (await Notifications.getPermissionsAsync()).granted,

    /** Shows the system's prompt, once per installation. */
    requestInitialPermission: async () => {
      if (!(await AsyncStorage.getItem(REQUESTED_STORAGE_KEY))) {
        await promptForPermission();
        await AsyncStorage.setItem(REQUESTED_STORAGE_KEY, 'true');
      }
    },

    /** Opens the system's settings when its prompt can no longer be shown. */
    requestPermission: async () => {
      const {canAskAgain} = await Notifications.getPermissionsAsync();
      await (canAskAgain ? promptForPermission() : Linking.openSettings());
    },

    /** Resolves to `{token, platform}`, with the device's own APNs or FCM token. */
    register: async () => {
      const {data, type} = await Notifications.getDevicePushTokenAsync();
      return {token: data, platform: type};
    },

    /** Replaces all reminders with one a day at `reminderTime`, a local HH:mm. */
    schedule: (reminderTime, {hasStudiedToday = false} = {}) =>
      enqueueUpdate(
        listReminderTimes({reminderTime, hasStudiedToday, now: Date.now()}),
      ),

    cancelReminders: () => enqueueUpdate([]),

    /**
     * Calls `listener` for each tapped notification, including the one that started the app.
     * Returns a function that unsubscribes.
     */
    onReceive: listener => {
      const handleResponse = () => {
        Notifications.clearLastNotificationResponse();
        listener();
      };
      if (Notifications.getLastNotificationResponse()) {
        handleResponse();
      }
      const subscription =
        Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
};
