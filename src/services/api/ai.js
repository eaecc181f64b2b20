/** @typedef {import('../../gen/api').components['schemas']} Schemas */

/** @returns {Promise<Schemas['AiStatus']>} */
export const getAiStatus = apiClient => apiClient.get('/ai/status');

/** @returns {Promise<Schemas['ExplanationResponse']>} */
export const requestExplanation = (apiClient, cardId) =>
  apiClient.post('/ai/explain', {cardId});

/** @returns {Promise<Schemas['ExplanationResponse']>} */
export const getExplanation = (apiClient, cardId) =>
  apiClient.get(`/ai/explanations/${cardId}`);
