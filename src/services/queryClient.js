import {QueryClient} from '@tanstack/react-query';

// Local reads must run offline, and a failed request shows its retry button at once.
const DEFAULT_OPTIONS = {networkMode: 'always', retry: false};

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {queries: DEFAULT_OPTIONS, mutations: DEFAULT_OPTIONS},
  });

/**
 * Extends an infinite `query`, unless it is busy or has failed. FlashList repeats `onEndReached`
 * after each render with new `data`, which would retry a failed page without pause.
 */
export const loadNextPage = query => {
  if (query.hasNextPage && !query.isFetching && !query.isError) {
    query.fetchNextPage();
  }
};
