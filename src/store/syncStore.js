import {create} from 'zustand';

/** `pullProgress` is the share, from 0 to 1, of the server's records that this device has seen. */
export const useSyncStore = create(() => ({
  isSyncing: false,
  hasFailed: false,
  pullProgress: 0,
}));
