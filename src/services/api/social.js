/** @typedef {import('../../gen/api').components['schemas']} Schemas */

/** @returns {Promise<Schemas['FriendsOverview']>} */
export const getFriends = apiClient => apiClient.get('/friends');

/** @returns {Promise<Schemas['UserSearchResults']>} */
export const searchUsers = (apiClient, query, signal) =>
  apiClient.get('/friends/search', {params: {query}, signal});

export const sendFriendRequest = (apiClient, userId) =>
  apiClient.put(`/friends/requests/${userId}`);

export const deleteFriendRequest = (apiClient, userId) =>
  apiClient.delete(`/friends/requests/${userId}`);

export const acceptFriendRequest = (apiClient, userId) =>
  apiClient.put(`/friends/${userId}`);

export const removeFriend = (apiClient, userId) =>
  apiClient.delete(`/friends/${userId}`);

export const blockUser = (apiClient, userId) =>
  apiClient.put(`/blocks/${userId}`);

export const unblockUser = (apiClient, userId) =>
  apiClient.delete(`/blocks/${userId}`);

/** @returns {Promise<Schemas['League']>} */
export const getLeague = apiClient => apiClient.get('/league');

export const acknowledgeLeagueResult = (apiClient, weekStart) =>
  apiClient.put(`/league/results/${weekStart}/seen`);

/** @returns {Promise<Schemas['FeedPage']>} */
export const listPosts = (apiClient, cursor) =>
  apiClient.get('/posts', {params: {cursor}});

/**
 * @param {Schemas['PostCreate']} body
 * @returns {Promise<Schemas['CreatedPost']>}
 */
export const createPost = (apiClient, body) => apiClient.post('/posts', body);

export const deletePost = (apiClient, postId) =>
  apiClient.delete(`/posts/${postId}`);

export const setPostLike = (apiClient, {postId, isLiked}) =>
  apiClient[isLiked ? 'put' : 'delete'](`/posts/${postId}/like`);

/** @param {{postId: string} & Schemas['ReportCreate']} report */
export const reportPost = (apiClient, {postId, reason}) =>
  apiClient.post(`/posts/${postId}/report`, {reason});

export const getLiveUrl = apiClient =>
  apiClient.getUri({url: '/live'}).replace(/^http/, 'ws');
