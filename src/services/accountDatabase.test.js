import {deleteDatabaseAsync, openDatabaseAsync} from 'expo-sqlite';
import {DICTIONARY_PATH, openSqlite} from '../../test/database';
import {MIGRATIONS} from '../db/migrations';
import {createAccountDatabases} from './accountDatabase';

jest.mock('expo-sqlite', () => ({
  deleteDatabaseAsync: jest.fn(),
  openDatabaseAsync: jest.fn(),
}));

const {openDatabase, deleteDatabase} = createAccountDatabases(
  async () => DICTIONARY_PATH,
);

const getOpenedFileName = async userId => {
  await openDatabase(userId);
  return openDatabaseAsync.mock.lastCall[0];
};

beforeEach(() => {
  openDatabaseAsync.mockImplementation(async () => openSqlite());
});

test('an opened database is migrated', async () => {
  const database = await openDatabase('first');
  expect(await database.getFirstAsync('PRAGMA user_version')).toEqual({
    user_version: MIGRATIONS.length,
  });
});

test('an opened database has the dictionary attached', async () => {
  const database = await openDatabase('first');
  const schemas = await database.getAllAsync('PRAGMA database_list');
  expect(schemas.map(schema => schema.name)).toContain('dictionary');
});

test('a failed migration closes the connection', async () => {
  const connection = {
    execAsync: jest.fn().mockRejectedValue(new Error('disk is full')),
    closeAsync: jest.fn(),
  };
  openDatabaseAsync.mockResolvedValueOnce(connection);
  await expect(openDatabase('first')).rejects.toThrow('disk is full');
  expect(connection.closeAsync).toHaveBeenCalled();
});

test('each account has its own file', async () => {
  expect(await getOpenedFileName('first')).not.toBe(
    await getOpenedFileName('second'),
  );
});

test("deleteDatabase deletes the account's file", async () => {
  const expectedName = await getOpenedFileName('first');
  await deleteDatabase('first');
  expect(deleteDatabaseAsync).toHaveBeenCalledWith(expectedName);
});

test('closing waits for a transaction in progress', async () => {
  const database = await openDatabase('first');
  const transaction = database.withTransactionAsync(async () => {
    await new Promise(resolve => setTimeout(resolve));
    await database.runAsync('UPDATE syncMetadata SET lastSequence = 1');
  });
  await database.closeAsync();
  await expect(transaction).resolves.toBeUndefined();
});

test('no query reaches a connection that is closing', async () => {
  const database = await openDatabase('first');
  database.closeAsync();
  await expect(database.getAllAsync('SELECT 1')).rejects.toThrow(
    'getAllAsync was called on a closed database',
  );
});
