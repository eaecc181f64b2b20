import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {
  clearSearchHistory,
  loadSearchHistory,
  saveSearchEntry,
} from '../services/searchHistory';
import {useSessionStore} from '../store/sessionStore';

/** Returns the account's `history`, with the `mutate` functions `saveSearch` and `clearHistory`. */
export const useSearchHistory = () => {
  const userId = useSessionStore(state => state.user?.id);
  const queryClient = useQueryClient();
  const queryKey = ['searchHistory', userId];
  const {data: history = []} = useQuery({
    queryKey,
    queryFn: () => loadSearchHistory(userId),
  });
  const mutationOptions = {
    // Mutations of one scope run in order.
    scope: {id: 'searchHistory'},
    onSuccess: () => queryClient.invalidateQueries({queryKey}),
  };
  const {mutate: saveSearch} = useMutation({
    ...mutationOptions,
    mutationFn: search => saveSearchEntry(userId, search),
  });
  const {mutate: clearHistory} = useMutation({
    ...mutationOptions,
    mutationFn: () => clearSearchHistory(userId),
  });
  return {history, saveSearch, clearHistory};
};
