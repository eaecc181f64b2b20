import AsyncStorage from '@react-native-async-storage/async-storage';
import {getQueueStatus} from '../sync/syncDatabase';
import {useLocalQuery} from './useLocalQuery';

/** Returns `{pendingChangeCount, hasCompletedPull}`, or undefined while it loads. */
export const useQueueStatus = () =>
  useLocalQuery(['queueStatus'], database =>
    getQueueStatus({database, storage: AsyncStorage}),
  ).data;
