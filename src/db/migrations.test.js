import {readFileSync} from 'node:fs';
import {
  createTemporaryPath,
  createTestDatabase,
  openSqlite,
  readAllTables,
} from '../../test/database';
import {getMarchTime} from '../../test/records';
import {getHomeSummary} from './homeSummary';
import {getProfileSummary} from './profileSummary';
import {recomputeStaleData} from './pulledChanges';

const FIXTURE_PATH = require.resolve('../../test/fixtures/accountDatabase.sql');

let fixtureTables;
let database;

const listSchemaStatements = async connection => {
  const rows = await connection.getAllAsync(
    'SELECT sql FROM sqlite_schema WHERE sql NOT NULL ORDER BY name',
  );
  return rows.map(({sql}) => sql.replace(/\s+/g, ' '));
};

beforeEach(async () => {
  const filePath = createTemporaryPath('account.db');
  const fixture = openSqlite(filePath);
  await fixture.execAsync(readFileSync(FIXTURE_PATH, 'utf8'));
  fixtureTables = await readAllTables(fixture);
  await fixture.closeAsync();
  database = await createTestDatabase({filePath});
});

afterEach(() => database.closeAsync());

test('the fixture has rows in every table', () => {
  expect(Object.values(fixtureTables)).not.toContainEqual([]);
});

test('migrating the fixture keeps every value', async () => {
  expect(await readAllTables(database)).toMatchObject(fixtureTables);
});

test('the migrated fixture has the schema of a new database', async () => {
  expect(await listSchemaStatements(database)).toEqual(
    await listSchemaStatements(await createTestDatabase()),
  );
});

test('the migrated fixture finishes its pull and shows its progress', async () => {
  await recomputeStaleData(database);
  const now = getMarchTime(4);
  expect({
    ...(await getHomeSummary(database, now)),
    ...(await getProfileSummary(database, now)),
  }).toMatchObject({dueCount: 3, newCount: 15, streak: 3, totalXp: 21});
});
