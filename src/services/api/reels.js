/** @typedef {import('../../gen/api').components['schemas']} Schemas */

/**
 * @param {import('../../gen/api').operations['listReels']['parameters']['query']} params
 * @returns {Promise<Schemas['ReelPage']>}
 */
export const listReels = (apiClient, params) =>
  apiClient.get('/reels', {params});

/** @returns {Promise<Schemas['ReelViewResult']>} */
export const viewReel = (apiClient, reelId) =>
  apiClient.post(`/reels/${reelId}/view`);

/** @returns {Promise<Schemas['ReelLikeState']>} */
export const setReelLike = (apiClient, {reelId, isLiked}) =>
  apiClient.put(`/reels/${reelId}/like`, {isLiked});

export const resolveVideoUrl = (apiClient, videoUrl) =>
  apiClient.getUri({url: videoUrl});
