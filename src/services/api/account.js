/** @typedef {import('../../gen/api').components['schemas']} Schemas */

/**
 * @param {Schemas['AccountUpdate']} body
 * @returns {Promise<Schemas['Account']>}
 */
export const updateAccount = (apiClient, body) =>
  apiClient.patch('/account', body);
