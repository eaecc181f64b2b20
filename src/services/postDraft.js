import AsyncStorage from '@react-native-async-storage/async-storage';
import {v4 as createUuid} from 'uuid';

const getStorageKey = userId => `postDraft:${userId}`;

/** Returns `{id, text, attachment}`. `attachment` is `{cardId}`, `{gameResultId}` or null. */
export const loadPostDraft = async userId => ({
  id: createUuid(),
  text: '',
  attachment: null,
  ...JSON.parse(await AsyncStorage.getItem(getStorageKey(userId))),
});

export const savePostDraft = (userId, draft) =>
  AsyncStorage.setItem(getStorageKey(userId), JSON.stringify(draft));

export const deletePostDraft = userId =>
  AsyncStorage.removeItem(getStorageKey(userId));
