import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'sessionToken';

export const tokenStorage = {
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY),
  /** A null `token` deletes the stored one. */
  saveToken: token =>
    token
      ? SecureStore.setItemAsync(TOKEN_KEY, token)
      : SecureStore.deleteItemAsync(TOKEN_KEY),
};
