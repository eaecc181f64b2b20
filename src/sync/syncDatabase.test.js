import AsyncStorage from '@react-native-async-storage/async-storage';
import {createTestDatabase} from '../../test/database';
import {RECORD_TYPE_NAMES} from '../db/recordTypes';
import {syncDatabase} from './syncDatabase';

jest.useFakeTimers();

const PAGE_COUNT = 3;
const EMPTY_CHANGES = Object.fromEntries(
  RECORD_TYPE_NAMES.map(name => [name, []]),
);

test.each([
  [500, [600, 1200, 2000]],
  [5000, [600, 600, 600]],
])(
  'with a latency of %i ms, the page sizes are %j',
  async (latencyMs, expectedSizes) => {
    const post = jest.fn(async (_, {cursor}) => {
      jest.advanceTimersByTime(latencyMs);
      return {
        changes: EMPTY_CHANGES,
        rejected: [],
        cursor: cursor + 1,
        lastSequence: PAGE_COUNT,
        serverTime: Date.now(),
      };
    });

    await syncDatabase(
      {
        database: await createTestDatabase(),
        storage: AsyncStorage,
        apiClient: {post},
      },
      {batchSize: 600},
    );

    expect(post.mock.calls.map(([, body]) => body.pageSize)).toEqual(
      expectedSizes,
    );
  },
);
