import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {useAccount} from './useAccount';

export const LOCAL_QUERY_KEY = 'local';

export const invalidateLocalQueries = queryClient => {
  const filters = {queryKey: [LOCAL_QUERY_KEY]};
  // Invalidation alone lets a first or an inactive read finish, and caches its outdated result.
  queryClient.cancelQueries(filters);
  return queryClient.invalidateQueries(filters);
};

/**
 * Runs `readData(database)`, and again after each write, sync and change of date. A screen that is
 * not focused keeps its data and waits until it is.
 */
export const useLocalQuery = (queryKey, readData, options) => {
  const {database} = useAccount();
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, ...queryKey],
    queryFn: () => readData(database),
    staleTime: Infinity,
    enabled: useIsFocused(),
    ...options,
  });
};
