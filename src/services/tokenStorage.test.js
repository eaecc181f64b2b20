import {tokenStorage} from './tokenStorage';

const mockKeychain = new Map();

jest.mock('expo-secure-store', () => ({
  getItemAsync: async key => mockKeychain.get(key) ?? null,
  setItemAsync: async (key, value) => mockKeychain.set(key, value),
  deleteItemAsync: async key => mockKeychain.delete(key),
}));

test('a saved token is read back from the secure store', async () => {
  await tokenStorage.saveToken('token');
  expect([...mockKeychain.values()]).toEqual(['token']);
  expect(await tokenStorage.getToken()).toBe('token');
});

test('a null token deletes the stored one', async () => {
  await tokenStorage.saveToken('token');
  await tokenStorage.saveToken(null);
  expect(mockKeychain.size).toBe(0);
});
