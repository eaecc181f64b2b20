import {openAuthSessionAsync} from 'expo-web-browser';

/** `redirectUrl` must be in the server's OAUTH_REDIRECT_URLS. */
export const createAuthBrowser = (redirectUrl = 'toti://oauth') => ({
  redirectUrl,

  /** Resolves to the server's one-time `code` or its `error` code when the browser closes. */
  requestAuthorization: async authorizationUrl => {
    const result = await openAuthSessionAsync(authorizationUrl, redirectUrl);
    if (result.type !== 'success') {
      return {code: null, error: 'oauth_cancelled'};
    }
    const {searchParams} = new URL(result.url);
    return {code: searchParams.get('code'), error: searchParams.get('error')};
  },
});
