/** @typedef {import('../../gen/api').components['schemas']} Schemas */

/** @param {Schemas['CodeRequest']} body */
export const requestSignInCode = (apiClient, body) =>
  apiClient.post('/auth/code', body);

/**
 * @param {Schemas['CodeVerification']} body
 * @returns {Promise<Schemas['SignInResponse']>}
 */
export const verifySignInCode = (apiClient, body) =>
  apiClient.post('/auth/verify', body);

export const revokeSession = apiClient => apiClient.delete('/auth/session');

/** @returns {Promise<Schemas['OAuthProviderList']>} */
export const listOauthProviders = apiClient =>
  apiClient.get('/auth/oauth/providers');

/**
 * @param {Schemas['OAuthStartRequest']} body
 * @returns {Promise<Schemas['OAuthStartResponse']>}
 */
export const startOauthSignIn = (apiClient, providerId, body) =>
  apiClient.post(`/auth/oauth/${encodeURIComponent(providerId)}/start`, body);

/**
 * @param {Schemas['OAuthExchangeRequest']} body
 * @returns {Promise<Schemas['SignInResponse']>}
 */
export const exchangeOauthCode = (apiClient, body) =>
  apiClient.post('/auth/oauth/exchange', body);
