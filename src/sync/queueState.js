import {getSyncMetadata} from '../db/syncQueue';

const INITIAL_STATE = {
  acknowledgedSequence: 0,
  cursor: 0,
  revision: null,
  rejected: [],
  hasCompletedPull: false,
};

// Keyed by the database's own id, so that a recreated database never inherits a cursor.
const getStorageKey = databaseId => `syncQueue:${databaseId}`;

/** `storage` has AsyncStorage's interface. */
export const loadQueueState = async ({database, storage}) => {
  const {databaseId} = await getSyncMetadata(database);
  return {
    ...INITIAL_STATE,
    ...JSON.parse(await storage.getItem(getStorageKey(databaseId))),
    databaseId,
  };
};

export const saveQueueState = (storage, {databaseId, ...state}) =>
  storage.setItem(getStorageKey(databaseId), JSON.stringify(state));

export const deleteQueueState = async ({database, storage}) => {
  const {databaseId} = await getSyncMetadata(database);
  await storage.removeItem(getStorageKey(databaseId));
};
