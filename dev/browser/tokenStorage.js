const TOKEN_KEY = 'sessionToken';

export const tokenStorage = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  saveToken: async token =>
    token
      ? localStorage.setItem(TOKEN_KEY, token)
      : localStorage.removeItem(TOKEN_KEY),
};
