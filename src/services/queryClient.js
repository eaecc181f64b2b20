import {QueryClient} from '@tanstack/react-query';

// Local reads must run offline, and a failed request shows its retry button at once.
const DEFAULT_OPTIONS = {networkMode: 'always', retry: false};

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {queries: DEFAULT_OPTIONS, mutations: DEFAULT_OPTIONS},
  });
