import AsyncStorage from '@react-native-async-storage/async-storage';
import {getQueueStatus} from '../sync/syncDatabase';
import {useLocalQuery} from './useLocalQuery';

export const useQueueStatusQuery = () =>
  useLocalQuery(['queueStatus'], database =>
    getQueueStatus({database, storage: AsyncStorage}),
  );

/** Returns `{pendingChangeCount, hasCompletedPull}`, or undefined until a read succeeds. */
export const useQueueStatus = () => useQueueStatusQuery().data;
