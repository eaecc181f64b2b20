import AsyncStorage from '@react-native-async-storage/async-storage';

const EMPTY_DRAFT = {text: '', attachment: null};

const getStorageKey = userId => `postDraft:${userId}`;

/** Returns `{text, attachment}`. `attachment` is `{cardId}`, `{gameResultId}` or null. */
export const loadPostDraft = async userId =>
  JSON.parse(await AsyncStorage.getItem(getStorageKey(userId))) ?? EMPTY_DRAFT;

export const savePostDraft = (userId, draft) =>
  AsyncStorage.setItem(getStorageKey(userId), JSON.stringify(draft));

export const deletePostDraft = userId =>
  AsyncStorage.removeItem(getStorageKey(userId));
