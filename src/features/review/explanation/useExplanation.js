import {useQuery} from '@tanstack/react-query';
import {useAccount} from '../../../hooks/useAccount';
import {getExplanation, requestExplanation} from '../../../services/api/ai';
import {useServices} from '../../../services/ServicesContext';

const POLL_INTERVAL_MS = 1500;

/** Requests the explanation of the study item `item`, and polls while its job is pending. */
export const useExplanation = item => {
  const {apiClient} = useServices();
  const {requestSync} = useAccount();
  return useQuery({
    queryKey: ['explanation', item.id],
    queryFn: async ({client, queryKey}) => {
      if (client.getQueryData(queryKey)?.status === 'pending') {
        return getExplanation(apiClient, item.id);
      }
      if (item.isOwnWord) {
        // The server explains its own copy of the word.
        await requestSync();
      }
      return requestExplanation(apiClient, item.id);
    },
    refetchInterval: ({state}) =>
      state.status === 'success' &&
      state.data.status === 'pending' &&
      POLL_INTERVAL_MS,
    gcTime: 0,
  });
};
