import AsyncStorage from '@react-native-async-storage/async-storage';
import {useSessionStore} from '../store/sessionStore';
import {createApiClient} from './api/client';

const USER_STORAGE_KEY = 'sessionUser';

/** Creates the API client that authenticates with the session store, and signs out on a 401. */
export const createSessionApiClient = baseUrl =>
  createApiClient({
    baseUrl,
    getToken: () => useSessionStore.getState().token,
    onTokenRenewed: useSessionStore.getState().setToken,
    onUnauthorized: useSessionStore.getState().endSession,
  });

export const restoreSession = async tokenStorage => {
  try {
    const [token, userJson] = await Promise.all([
      tokenStorage.getToken(),
      AsyncStorage.getItem(USER_STORAGE_KEY),
    ]);
    const user = JSON.parse(userJson);
    // The iOS keychain outlives an uninstall, so a token without a user is from an earlier install.
    if (token && user) {
      useSessionStore.getState().startSession({token, user});
    }
  } finally {
    useSessionStore.setState({isRestored: true});
  }
};

/** Saves each change of the session, until the returned function is called. */
export const persistSession = tokenStorage =>
  useSessionStore.subscribe(({token, user}, previous) => {
    if (!previous.isRestored) {
      return;
    }
    if (token !== previous.token) {
      tokenStorage.saveToken(token);
    }
    if (user !== previous.user) {
      AsyncStorage.setItem(USER_STORAGE_KEY, JSON.stringify(user));
    }
  });
