import {QueryClientProvider} from '@tanstack/react-query';
import {renderHook} from '@testing-library/react-native';
import {AccountContext} from '../src/hooks/useAccount';
import {createQueryClient} from '../src/services/queryClient';

/** Renders a hook that needs react-query, but no database and no screen. */
export const renderQueryHook = useTestedHook => {
  const queryClient = createQueryClient();
  const wrapper = ({children}) => (
    <QueryClientProvider client={queryClient}>
      <AccountContext value={{}}>{children}</AccountContext>
    </QueryClientProvider>
  );
  return {queryClient, ...renderHook(useTestedHook, {wrapper})};
};
