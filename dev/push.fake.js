import AsyncStorage from '@react-native-async-storage/async-storage';

// While this key is set, the fake reports refused permission.
const DENIED_STORAGE_KEY = 'pushFake:isDenied';

/** A PushService that records its `calls`. `tapReminder()` plays a tap on a notification. */
export const createPushFake = () => {
  const calls = [];
  const listeners = new Set();
  const recordCall = async call => {
    calls.push(call);
  };
  return {
    calls,
    tapReminder: () => listeners.forEach(listener => listener()),

    hasPermission: async () =>
      !(await AsyncStorage.getItem(DENIED_STORAGE_KEY)),
    requestInitialPermission: () =>
      recordCall({name: 'requestInitialPermission'}),
    requestPermission: async () => {
      await recordCall({name: 'requestPermission'});
      await AsyncStorage.removeItem(DENIED_STORAGE_KEY);
    },
    register: async () => {
      await recordCall({name: 'register'});
      return {token: 'fake-push-token', platform: 'android'};
    },
    schedule: (reminderTime, options) =>
      recordCall({name: 'schedule', reminderTime, ...options}),
    cancelReminders: () => recordCall({name: 'cancelReminders'}),
    onReceive: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
