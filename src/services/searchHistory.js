import AsyncStorage from '@react-native-async-storage/async-storage';

/** @typedef {{id: string, query: string, lang: 'zh' | 'en', at: number}} SearchEntry */

const MAX_HISTORY_LENGTH = 20;

const getStorageKey = userId => `searchHistory:${userId}`;

/** @returns {Promise<SearchEntry[]>} The account's searches, newest first. */
export const loadSearchHistory = async userId =>
  JSON.parse(await AsyncStorage.getItem(getStorageKey(userId))) ?? [];

/** A repeated search replaces its earlier entry. */
export const saveSearchEntry = async (userId, {query, lang}) => {
  const id = `${lang}:${query.toLowerCase()}`;
  const history = await loadSearchHistory(userId);
  await AsyncStorage.setItem(
    getStorageKey(userId),
    JSON.stringify(
      [
        {id, query, lang, at: Date.now()},
        ...history.filter(entry => entry.id !== id),
      ].slice(0, MAX_HISTORY_LENGTH),
    ),
  );
};

export const clearSearchHistory = userId =>
  AsyncStorage.removeItem(getStorageKey(userId));
