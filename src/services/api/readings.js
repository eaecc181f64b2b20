/** @typedef {import('../../gen/api').components['schemas']} Schemas */

/**
 * @param {import('../../gen/api').operations['getReading']['parameters']['query']} params
 * @returns {Promise<Schemas['ReadingResponse']>}
 */
export const getReading = (apiClient, params) =>
  apiClient.get('/readings', {params});
