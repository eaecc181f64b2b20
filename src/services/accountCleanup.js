import AsyncStorage from '@react-native-async-storage/async-storage';
import {deleteQueueState} from '../sync/queueState';

/** Closes `database`, and removes everything that the phone holds for `userId`. */
export const deleteLocalAccountData = async (
  {accountDatabases, sharing},
  {userId, database},
) => {
  // The key of each per-account value, such as search history or a draft, holds the user id.
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter(key => key.includes(userId)));
  await deleteQueueState({database, storage: AsyncStorage});
  await database.closeAsync();
  await accountDatabases.deleteDatabase(userId);
  sharing.deleteSharedFiles();
};
