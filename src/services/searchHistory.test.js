import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  clearSearchHistory,
  loadSearchHistory,
  saveSearchEntry,
} from './searchHistory';

const saveQueries = async (userId, queries) => {
  for (const query of queries) {
    await saveSearchEntry(userId, {query, lang: 'zh'});
  }
};

const listQueries = async userId =>
  (await loadSearchHistory(userId)).map(entry => entry.query);

beforeEach(() => AsyncStorage.clear());

test('a repeated search moves to the top', async () => {
  await saveQueries('first', ['xue', '学', 'Xue']);
  expect(await listQueries('first')).toEqual(['Xue', '学']);
});

test("clearing leaves another account's history", async () => {
  await saveQueries('first', ['学']);
  await saveQueries('second', ['人']);
  await clearSearchHistory('first');
  expect([await listQueries('first'), await listQueries('second')]).toEqual([
    [],
    ['人'],
  ]);
});
