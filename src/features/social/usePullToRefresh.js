import {useMutation} from '@tanstack/react-query';

/** Returns RefreshControl props. A live update refetches `query` without showing the spinner. */
export const usePullToRefresh = query => {
  const refresh = useMutation({mutationFn: () => query.refetch()});
  return {refreshing: refresh.isPending, onRefresh: () => refresh.mutate()};
};
