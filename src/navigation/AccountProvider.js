import {useQuery, useQueryClient} from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import {useEffect} from 'react';
import ErrorState from '../components/ErrorState';
import Screen from '../components/Screen';
import Skeleton from '../components/Skeleton';
import {PurchaseObserver} from '../features/paywall';
import {AccountContext} from '../hooks/useAccount';
import {useDateChange} from '../hooks/useDateChange';
import {invalidateLocalQueries} from '../hooks/useLocalQuery';
import {createSettingsQuery, useSettings} from '../hooks/useSettings';
import {deleteLocalAccountData} from '../services/accountCleanup';
import {ACCOUNT_DELETED_CODE} from '../services/api/account';
import {useServices} from '../services/ServicesContext';
import {useSessionStore} from '../store/sessionStore';
import {useUiStore} from '../store/uiStore';
import {startAccountSync} from '../sync/accountSync';

const openAccount = async (userId, services, queryClient) => {
  const {accountDatabases, apiClient, crashReporter} = services;
  const database = await accountDatabases.openDatabase(userId);
  await queryClient.fetchQuery(createSettingsQuery(database));
  const {requestSync, stopSync} = startAccountSync({
    database,
    apiClient,
    crashReporter,
    onSettled: () => invalidateLocalQueries(queryClient),
  });
  const closeAccount = async () => {
    const {signOutCode} = useSessionStore.getState();
    // The theme and a toast, whose action can write to the database, belong to this account.
    useUiStore.setState(useUiStore.getInitialState());
    await stopSync();
    if (signOutCode === ACCOUNT_DELETED_CODE) {
      await deleteLocalAccountData(services, {userId, database});
    } else {
      await database.closeAsync();
    }
  };
  return {database, requestSync, closeAccount};
};

const ThemeSettingObserver = () => {
  const {theme} = useSettings();
  useEffect(() => {
    useUiStore.setState({themePreference: theme});
  }, [theme]);
  return null;
};

/** Opens the account's database and keeps it in sync while `children` are mounted. */
const AccountProvider = ({userId, children}) => {
  const services = useServices();
  const queryClient = useQueryClient();
  const {
    data: account,
    error,
    refetch,
  } = useQuery({
    queryKey: ['openAccount'],
    queryFn: () => openAccount(userId, services, queryClient),
    staleTime: 'static',
  });

  useEffect(() => account?.closeAccount, [account]);
  useEffect(() => {
    if (error) {
      SplashScreen.hide();
    }
  }, [error]);
  useDateChange(() => invalidateLocalQueries(queryClient));

  if (!account) {
    return (
      <Screen>
        {error ? (
          <ErrorState error={{code: 'storage_unavailable'}} onRetry={refetch} />
        ) : (
          <Skeleton heights={[54, 216, 106]} />
        )}
      </Screen>
    );
  }
  return (
    <AccountContext value={account}>
      <PurchaseObserver />
      <ThemeSettingObserver />
      {children}
    </AccountContext>
  );
};

export default AccountProvider;
