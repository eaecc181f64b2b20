// A headless device: the app's database and sync code in Node, against the real server.
import {randomUUID} from 'node:crypto';
import {recordGrade} from '../../src/db/reviews';
import {updateSettings} from '../../src/db/settings';
import {MS_PER_DAY} from '../../src/domain/dates';
import {GRADES} from '../../src/domain/scheduling';
import {updateAccount} from '../../src/services/api/account';
import {createApiClient} from '../../src/services/api/client';
import {syncChanges} from '../../src/services/api/sync';
import {syncDatabase} from '../../src/sync/syncDatabase';
import {createTestDatabase} from '../../test/database';
import {API_URL} from './addresses';

const createClient = token =>
  createApiClient({
    baseUrl: API_URL,
    getToken: () => token,
    onTokenRenewed: () => {},
    onUnauthorized: () => {},
  });

const createMemoryStorage = () => {
  const values = new Map();
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
  };
};

export const createUniqueName = () => `toti_${randomUUID().slice(0, 8)}`;

/** Signs a new device in to the account of `email`, which is created if it is missing. */
export const createDevice = async email => {
  const {token, user} = await createClient().post('/dev/login', {email});
  const connection = {
    database: await createTestDatabase(),
    storage: createMemoryStorage(),
    apiClient: createClient(token),
  };
  return {
    ...connection,
    email,
    token,
    user,
    syncDatabase: options => syncDatabase(connection, options),
    gradeCard: (cardId, {grade = GRADES.good, daysAgo = 0} = {}) =>
      recordGrade(connection.database, {
        cardId,
        grade,
        now: Date.now() - daysAgo * MS_PER_DAY,
      }),
  };
};

/** Creates an account that has finished onboarding, and returns its first device. */
export const createLearner = async ({
  settings = {},
  isPremium = false,
  username = createUniqueName(),
} = {}) => {
  const device = await createDevice(`${username}@example.com`);
  if (isPremium) {
    await device.apiClient.post('/dev/premium');
  }
  const user = await updateAccount(device.apiClient, {username});
  await updateSettings(device.database, settings);
  await device.syncDatabase();
  return {...device, user};
};

/** Returns every record that the server holds for the device's account, by type, and its `user`. */
export const fetchServerData = async ({apiClient}) => {
  const records = {};
  let response = {cursor: 0};
  do {
    response = await syncChanges(apiClient, {
      cursor: response.cursor,
      changes: {},
    });
    for (const [recordType, page] of Object.entries(response.changes)) {
      records[recordType] = [...(records[recordType] ?? []), ...page];
    }
  } while (response.cursor < response.lastSequence);
  return {...records, user: response.user};
};
