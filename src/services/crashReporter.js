import {getApps} from '@react-native-firebase/app';
import {
  getCrashlytics,
  recordError,
  setUserId,
} from '@react-native-firebase/crashlytics';

/** Starts reporting uncaught errors and unhandled rejections. Its methods never reject. */
export const createCrashReporter = () => {
  // A build without the operator's service files has no Firebase app.
  // getCrashlytics() installs the global error handlers.
  const crashlytics = getApps().length > 0 ? getCrashlytics() : null;
  const callCrashlytics = async (method, argument) => {
    try {
      await (crashlytics && method(crashlytics, argument));
    } catch {
      // A failed report must not cause another.
    }
  };
  return {
    recordError: error => callCrashlytics(recordError, error),
    /** An undefined `userId` clears the stored one. */
    setUserId: (userId = '') => callCrashlytics(setUserId, userId),
  };
};
