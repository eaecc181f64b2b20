import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {reloadAppAsync} from 'expo';
import {pressButton, renderApp, TEST_USER} from '../../../test/renderApp';
import {loadSearchHistory, saveSearchEntry} from '../../services/searchHistory';
import {useSessionStore} from '../../store/sessionStore';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  reloadAppAsync: jest.fn(),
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
  await pressButton('Арилгах');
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

test('a render error is reported with the user id, and offers a restart', async () => {
  const {services} = await openProfile();
  await screen.findByText('Тоть Премиум');
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  // React cannot render an object as text.
  act(() => useSessionStore.getState().setUser({...TEST_USER, authId: {}}));
  await pressButton('Дахин эхлүүлэх');
  consoleError.mockRestore();
  expect(services.crashReporter.setUserId).toHaveBeenCalledWith(TEST_USER.id);
  expect(services.crashReporter.recordError).toHaveBeenCalledWith(
    expect.any(Error),
  );
  expect(reloadAppAsync).toHaveBeenCalled();
});
