import {openSqlite} from '../../test/database';
import {addStatementCache} from './statementCache';

let connection;
let database;

const selectValue = async json =>
  (await database.getFirstAsync("SELECT ? ->> '$' AS value", [json])).value;

beforeEach(() => {
  connection = openSqlite();
  database = addStatementCache(connection);
});

test('a repeated query is compiled once', async () => {
  jest.spyOn(connection, 'prepareAsync');
  await selectValue('1');
  await selectValue('2');
  expect(connection.prepareAsync).toHaveBeenCalledTimes(1);
});

test('concurrent calls of a cached query each get their own rows', async () => {
  await selectValue('0');
  expect(await Promise.all(['1', '2'].map(selectValue))).toEqual([1, 2]);
});

test('a query works after one of its calls failed', async () => {
  await expect(selectValue('{')).rejects.toMatchObject({
    message: 'malformed JSON',
  });
  expect(await selectValue('1')).toBe(1);
});

test('getFirstAsync returns null without a row', async () => {
  expect(await database.getFirstAsync('SELECT 1 WHERE false')).toBeNull();
});
