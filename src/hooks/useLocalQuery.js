import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {useAccount} from './useAccount';

export const LOCAL_QUERY_KEY = 'local';

export const invalidateLocalQueries = queryClient =>
  queryClient.invalidateQueries({queryKey: [LOCAL_QUERY_KEY]});

/**
 * Runs `readData(database)`, and again after each write, sync and change of date. A screen that is
 * not focused waits until it is.
 */
export const useLocalQuery = (queryKey, readData, options) => {
  const {database} = useAccount();
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, ...queryKey],
    queryFn: () => readData(database),
    staleTime: Infinity,
    subscribed: useIsFocused(),
    ...options,
  });
};
