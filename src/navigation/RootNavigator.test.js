import {screen} from '@testing-library/react-native';
import {StatusBar} from 'expo-status-bar';
import {Platform} from 'react-native';
import {ScreenStackItem} from 'react-native-screens';
import {createTestDatabase} from '../../test/database';
import {pressButton, renderApp} from '../../test/renderApp';
import {useUiStore} from '../store/uiStore';

const waitForHome = () => screen.findByRole('button', {name: 'Тоглоом'});

const isBackSwipeEnabled = () =>
  screen.UNSAFE_getAllByType(ScreenStackItem).at(-1).props.gestureEnabled;

test('a launch reaches Home while no request has a response', async () => {
  const sendRequest = () => new Promise(() => {});
  const apiClient = {get: sendRequest, post: sendRequest, put: sendRequest};
  await renderApp({services: {apiClient}});
  expect(await waitForHome()).toBeOnTheScreen();
});

test('a launch does not scan the review logs', async () => {
  const database = await createTestDatabase();
  const {getAllAsync} = database;
  const spies = ['getAllAsync', 'getFirstAsync', 'runAsync'].map(name =>
    jest.spyOn(database, name),
  );
  await renderApp({database});
  await waitForHome();
  const plans = await Promise.all(
    spies
      .flatMap(spy => spy.mock.calls)
      .map(([sql, parameters]) =>
        getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, parameters),
      ),
  );
  const accessTypes = plans
    .flat()
    .filter(step => /logs/i.test(step.detail))
    .map(step => step.detail.split(' ')[0]);
  expect(new Set(accessTypes)).toEqual(new Set(['SEARCH']));
});

test('the status bar is dark over Welcome in the dark theme', async () => {
  useUiStore.setState({themePreference: 'dark'});
  await renderApp({user: null});
  await screen.findByRole('heading', {name: 'Тоть'});
  expect(screen.UNSAFE_getAllByType(StatusBar).at(-1).props.style).toBe('dark');
});

test("a session turns iOS's back swipe off", async () => {
  await renderApp();
  await pressButton('Тоглоом');
  expect(isBackSwipeEnabled()).toBe(Platform.OS === 'ios');
  await pressButton(/Хөг таних/);
  await screen.findByText('0 / 10');
  expect(isBackSwipeEnabled()).toBe(false);
});
