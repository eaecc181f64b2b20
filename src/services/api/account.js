/** @typedef {import('../../gen/api').components['schemas']} Schemas */

// Years of study make an export of tens of megabytes.
const EXPORT_TIMEOUT_MS = 120000;

/** A session that ends with this code clears the account from the phone. */
export const ACCOUNT_DELETED_CODE = 'account_deleted';

/**
 * @param {Schemas['AccountUpdate']} body
 * @returns {Promise<Schemas['Account']>}
 */
export const updateAccount = (apiClient, body) =>
  apiClient.patch('/account', body);

export const deleteAccount = apiClient => apiClient.delete('/account');

/** @returns {Promise<Schemas['AccountExport']>} */
export const exportAccount = apiClient =>
  apiClient.get('/account/export', {timeout: EXPORT_TIMEOUT_MS});

/** @param {Schemas['PushTokenUpdate']} body */
export const savePushToken = (apiClient, body) =>
  apiClient.put('/account/push-token', body);
