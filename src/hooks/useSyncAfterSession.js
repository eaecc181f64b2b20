import {useEffect} from 'react';
import {useAccount} from './useAccount';

/** Syncs when a study session finishes, or when its screen closes before that. */
export const useSyncAfterSession = isFinished => {
  const {requestSync} = useAccount();
  useEffect(
    () => () => {
      if (!isFinished) {
        requestSync();
      }
    },
    [isFinished, requestSync],
  );
};
