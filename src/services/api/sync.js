/** @typedef {import('../../gen/api').components['schemas']} Schemas */

/**
 * @param {Schemas['SyncRequest']} body
 * @param {AbortSignal} [signal]
 * @returns {Promise<Schemas['SyncResponse']>}
 */
export const syncChanges = (apiClient, body, signal) =>
  apiClient.post('/sync', body, {signal});
