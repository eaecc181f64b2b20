import {useMutation, useQueryClient} from '@tanstack/react-query';
import {SAVE_ERROR_MESSAGE} from '../domain/errorMessages';
import {useServices} from '../services/ServicesContext';
import {showToast} from '../store/uiStore';
import {useAccount} from './useAccount';
import {invalidateLocalQueries} from './useLocalQuery';

/**
 * Runs `writeData(database, variables)`, then refreshes local queries and syncs. A failure shows a
 * toast. A study session passes `shouldSync: false`, and syncs once with `useSyncAfterSession`.
 */
export const useLocalMutation = (
  writeData,
  {shouldSync = true, onSuccess} = {},
) => {
  const {database, requestSync} = useAccount();
  const {crashReporter} = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: variables => writeData(database, variables),
    onSuccess: (result, variables) => {
      invalidateLocalQueries(queryClient);
      if (shouldSync) {
        requestSync();
      }
      onSuccess?.(result, variables);
    },
    onError: error => {
      crashReporter.recordError(error);
      showToast(SAVE_ERROR_MESSAGE);
    },
  });
};
