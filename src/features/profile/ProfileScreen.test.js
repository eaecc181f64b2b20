import AsyncStorage from '@react-native-async-storage/async-storage';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  flushUpdates,
  pressButton,
  renderApp,
  TEST_USER,
} from '../../../test/renderApp';
import {loadSearchHistory, saveSearchEntry} from '../../services/searchHistory';

jest.mock('../../sync/syncDatabase', () => ({
  ...jest.requireActual('../../sync/syncDatabase'),
  syncDatabase: jest.fn(),
}));

const SEARCH = {query: '学', lang: 'zh'};

const openProfile = async () => {
  const app = await renderApp();
  await saveSearchEntry(TEST_USER.id, SEARCH);
  fireEvent.press(await screen.findByRole('tab', {name: /Би$/}));
  return app;
};

test('search history is cleared after confirmation', async () => {
  await openProfile();
  await pressButton('Хайлтын түүх арилгах');
  await pressButton('Түүхийг арилгах');
  await screen.findByText('Хайлтын түүхийг арилгалаа.');
  expect(await loadSearchHistory(TEST_USER.id)).toEqual([]);
});

test("deletion clears only this account's data from the phone", async () => {
  const {services} = await openProfile();
  await saveSearchEntry('other-user', SEARCH);
  services.apiClient.delete.mockResolvedValue({});
  await pressButton('Бүртгэл устгах');
  await pressButton('Бүрмөсөн устгах');
  await waitFor(() =>
    expect(services.sharing.deleteSharedFiles).toHaveBeenCalled(),
  );
  expect(services.accountDatabases.deleteDatabase).toHaveBeenCalledWith(
    TEST_USER.id,
  );
  expect((await AsyncStorage.getAllKeys()).sort()).toEqual([
    'searchHistory:other-user',
    'sessionUser',
  ]);
});

test('a double tap exports once', async () => {
  const {services} = await openProfile();
  services.apiClient.get.mockResolvedValue({});
  await pressButton(/Мэдээллээ татах/, {pressCount: 2});
  await flushUpdates();
  expect(services.sharing.shareTextFile).toHaveBeenCalledTimes(1);
});
