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
