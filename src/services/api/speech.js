/** @typedef {import('../../gen/api').components['schemas']} Schemas */

/**
 * @param {{audio: object, expectedPinyin: string}} fields `audio` is a FormData file part.
 * @returns {Promise<Schemas['SpeechScoreResponse']>}
 */
export const scoreSpeech = (apiClient, {audio, expectedPinyin}) => {
  const body = new FormData();
  body.append('audio', audio);
  body.append('expectedPinyin', expectedPinyin);
  return apiClient.post('/speech/score', body);
};
