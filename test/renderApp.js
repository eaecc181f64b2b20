import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import App from '../App';
import {createPushFake} from '../dev/push.fake';
import {useSessionStore} from '../src/store/sessionStore';
import {loadQueueState, saveQueueState} from '../src/sync/queueState';
import {createTestApiClient} from './apiClient';
import {createTestDatabase} from './database';

const FLUSH_DURATION_MS = 50;

export const TEST_USER = {
  id: 'test-user',
  authId: 'learner@example.com',
  username: 'toti_12345',
  leagueTier: 1,
  premiumUntil: null,
};

const createTestServices = database => ({
  accountDatabases: {
    openDatabase: async () => database,
    deleteDatabase: jest.fn(),
  },
  apiClient: createTestApiClient(),
  audio: {
    playWord: jest.fn(),
    playSentence: jest.fn(),
    playClips: jest.fn(),
    playRecording: jest.fn(),
    stopPlayback: jest.fn(),
  },
  crashReporter: {recordError: jest.fn(), setUserId: jest.fn()},
  push: createPushFake(),
  billing: {
    listUnfinishedPurchases: async () => [],
    onChange: () => ({remove: jest.fn()}),
  },
  country: {getCountryCode: async () => null},
  recorder: {
    recordClip: jest.fn(),
    stopRecording: jest.fn(),
    discardClip: jest.fn(),
    openPermissionSettings: jest.fn(),
  },
  filePicker: {pickTextFile: jest.fn(async () => null)},
  sharing: {
    deleteSharedFiles: jest.fn(),
    shareTextFile: jest.fn(async () => {}),
    shareView: jest.fn(async () => {}),
  },
  tokenStorage: {getToken: async () => null, saveToken: jest.fn()},
});

/** Renders the whole app offline, on real SQLite. A null `user` starts it signed out. */
export const renderApp = async ({
  user = TEST_USER,
  database: givenDatabase,
  services: overrides,
} = {}) => {
  const database = givenDatabase ?? (await createTestDatabase());
  const services = {...createTestServices(database), ...overrides};
  await AsyncStorage.clear();
  const queueState = await loadQueueState({database, storage: AsyncStorage});
  await saveQueueState(AsyncStorage, {...queueState, hasCompletedPull: true});
  useSessionStore.setState({
    ...useSessionStore.getInitialState(),
    user,
    token: user && 'test-token',
  });
  render(<App services={services} />);
  // Flushes the asynchronous restore of the session.
  await act(async () => {});
  return {database, services};
};

/** All `pressCount` presses arrive before the next render. */
export const pressButton = async (name, {pressCount = 1} = {}) => {
  const button = await screen.findByRole('button', {name});
  await act(async () => {
    for (let index = 0; index < pressCount; index += 1) {
      fireEvent.press(button);
    }
  });
};

/** Renders the results of settled requests and queries, which react-query reports from a timer. */
export const flushUpdates = () =>
  act(() => new Promise(resolve => setTimeout(resolve, FLUSH_DURATION_MS)));
