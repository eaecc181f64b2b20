import {deleteDatabaseAsync, openDatabaseAsync} from 'expo-sqlite';
import {addGracefulClose} from '../db/gracefulClose';
import {prepareDatabase} from '../db/prepareDatabase';
import {addStatementCache} from '../db/statementCache';

const getDatabaseName = userId => `account-${userId}.db`;

/** Each account has its own file. `installDictionary` resolves to the dictionary's path. */
export const createAccountDatabases = installDictionary => ({
  openDatabase: async userId => {
    const dictionaryPath = await installDictionary();
    const database = await openDatabaseAsync(getDatabaseName(userId), {
      useNewConnection: true,
    });
    try {
      await prepareDatabase(database, dictionaryPath);
    } catch (error) {
      await database.closeAsync();
      throw error;
    }
    return addGracefulClose(addStatementCache(database));
  },

  /** The database must be closed. */
  deleteDatabase: userId => deleteDatabaseAsync(getDatabaseName(userId)),
});
