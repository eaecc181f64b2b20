/** @typedef {import('../../gen/api').components['schemas']} Schemas */

/** @returns {Promise<Schemas['SubscriptionResponse']>} */
export const getSubscription = apiClient => apiClient.get('/subscription');

/**
 * @param {Schemas['PurchaseRequest']} body
 * @returns {Promise<Schemas['SubscriptionResponse']>}
 */
export const validatePurchase = (apiClient, body) =>
  apiClient.post('/subscription/purchases', body);
