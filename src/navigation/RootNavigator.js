import {QueryClientProvider} from '@tanstack/react-query';
import {useState} from 'react';
import {createQueryClient} from '../services/queryClient';
import AccountProvider from './AccountProvider';
import StackNavigator from './StackNavigator';

const RootNavigator = ({userId}) => {
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      {userId ? (
        <AccountProvider userId={userId}>
          <StackNavigator />
        </AccountProvider>
      ) : (
        <StackNavigator />
      )}
    </QueryClientProvider>
  );
};

export default RootNavigator;
