import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import {useSessionStore} from '../store/sessionStore';
import {persistSession, restoreSession} from './session';
import {tokenStorage} from './tokenStorage';

jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(async () => 'secret-token'),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const SESSION = {token: 'secret-token', user: {id: 'user-id'}};

let stopPersisting;

const restartApp = async () => {
  stopPersisting?.();
  useSessionStore.setState(useSessionStore.getInitialState());
  stopPersisting = persistSession(tokenStorage);
  await restoreSession(tokenStorage);
};

beforeEach(async () => {
  await AsyncStorage.clear();
  await restartApp();
});

test('a session survives a restart', async () => {
  useSessionStore.getState().startSession(SESSION);
  await restartApp();
  expect(useSessionStore.getState()).toMatchObject(SESSION);
});

test('the token is written only to the secure store', () => {
  useSessionStore.getState().startSession(SESSION);
  expect(SecureStore.setItemAsync.mock.lastCall[1]).toBe(SESSION.token);
  expect(AsyncStorage.setItem.mock.calls.join()).not.toContain(SESSION.token);
});

test('a keychain token from an earlier installation is ignored', () => {
  expect(useSessionStore.getState()).toMatchObject({
    isRestored: true,
    token: null,
  });
});

test('signing out deletes the token', () => {
  useSessionStore.getState().startSession(SESSION);
  useSessionStore.getState().endSession();
  expect(SecureStore.deleteItemAsync).toHaveBeenCalledTimes(1);
});

test('an unreadable secure store starts the app signed out', async () => {
  SecureStore.getItemAsync.mockRejectedValueOnce(
    new Error('decryption failed'),
  );
  await expect(restartApp()).rejects.toThrow('decryption failed');
  expect(useSessionStore.getState()).toMatchObject({
    isRestored: true,
    user: null,
  });
});
