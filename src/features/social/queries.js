import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {
  getFriends,
  getLeague,
  listPosts,
  searchUsers,
} from '../../services/api/social';
import {useServices} from '../../services/ServicesContext';
import {showErrorToast} from '../../store/uiStore';

// The second part of each key is the live update topic that refreshes the query.
export const SOCIAL_QUERY_KEY = 'social';
export const FEED_QUERY_KEY = [SOCIAL_QUERY_KEY, 'feed'];

export const useFriendsQuery = () => {
  const {apiClient} = useServices();
  return useQuery({
    queryKey: [SOCIAL_QUERY_KEY, 'friends'],
    queryFn: () => getFriends(apiClient),
  });
};

export const useUserSearchQuery = query => {
  const {apiClient} = useServices();
  return useQuery({
    queryKey: [SOCIAL_QUERY_KEY, 'friends', query],
    queryFn: ({signal}) => searchUsers(apiClient, query, signal),
    placeholderData: keepPreviousData,
  });
};

export const useLeagueQuery = () => {
  const {apiClient} = useServices();
  return useQuery({
    queryKey: [SOCIAL_QUERY_KEY, 'league'],
    queryFn: () => getLeague(apiClient),
    refetchInterval: query => query.state.data?.remainingMs,
  });
};

export const useFeedQuery = () => {
  const {apiClient} = useServices();
  return useInfiniteQuery({
    queryKey: FEED_QUERY_KEY,
    queryFn: ({pageParam}) => listPosts(apiClient, pageParam),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
  });
};

/** Runs `sendRequest(apiClient, variables)`, then refreshes the social queries or shows the error. */
export const useSocialMutation = (sendRequest, {onSuccess} = {}) => {
  const {apiClient} = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: variables => sendRequest(apiClient, variables),
    onSuccess: () => {
      onSuccess?.();
      return queryClient.invalidateQueries({queryKey: [SOCIAL_QUERY_KEY]});
    },
    onError: showErrorToast,
  });
};
