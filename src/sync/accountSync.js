import AsyncStorage from '@react-native-async-storage/async-storage';
import {getSettings, updateSettings} from '../db/settings';
import {getDeviceTimezone} from '../domain/dates';
import {ApiError} from '../services/api/client';
import {addRetryListener} from '../services/retryTriggers';
import {useSessionStore} from '../store/sessionStore';
import {useSyncStore} from '../store/syncStore';
import {syncDatabase} from './syncDatabase';
import {createSyncScheduler} from './syncScheduler';

// Small enough to transfer within the request timeout on a 2G connection.
const RETRY_BATCH_SIZE = 100;

const updateTimezone = async database => {
  const timezone = getDeviceTimezone();
  if (timezone && timezone !== (await getSettings(database)).timezone) {
    await updateSettings(database, {timezone});
  }
};

const publishResponse = ({user, cursor, lastSequence}) => {
  useSessionStore.getState().setUser(user);
  useSyncStore.setState({
    hasFailed: false,
    pullProgress: lastSequence > 0 ? cursor / lastSequence : 1,
  });
};

/** Syncs now, on reconnect and on foreground, until `stopSync`. `onSettled` follows each run. */
export const startAccountSync = ({
  database,
  apiClient,
  crashReporter,
  onSettled,
}) => {
  const abortController = new AbortController();
  const connection = {
    database,
    apiClient,
    storage: AsyncStorage,
    signal: abortController.signal,
  };

  const {requestSync, stopSync} = createSyncScheduler(async ({isRetry}) => {
    useSyncStore.setState({isSyncing: true});
    try {
      await updateTimezone(database);
      await syncDatabase(connection, {
        batchSize: isRetry ? RETRY_BATCH_SIZE : undefined,
        onResponse: publishResponse,
      });
    } catch (error) {
      useSyncStore.setState({hasFailed: true});
      if (!(error instanceof ApiError)) {
        crashReporter.recordError(error);
      }
      throw error;
    } finally {
      await onSettled();
      useSyncStore.setState({isSyncing: false});
    }
  });

  const subscription = addRetryListener(requestSync);
  useSyncStore.setState(useSyncStore.getInitialState());
  requestSync();

  return {
    requestSync,
    stopSync: () => {
      subscription.remove();
      abortController.abort();
      return stopSync();
    },
  };
};
