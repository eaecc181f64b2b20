import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useAccount} from '../../hooks/useAccount';
import {
  getSubscription,
  validatePurchase,
} from '../../services/api/subscriptions';
import {useServices} from '../../services/ServicesContext';
import {useSessionStore} from '../../store/sessionStore';

const SUBSCRIPTION_QUERY_KEY = ['subscription'];

/** Queries the account's latest subscription, or null, and updates `premiumUntil` with it. */
export const useSubscription = () => {
  const {apiClient} = useServices();
  const setUser = useSessionStore(state => state.setUser);
  return useQuery({
    queryKey: SUBSCRIPTION_QUERY_KEY,
    queryFn: async () => {
      const {subscription, user} = await getSubscription(apiClient);
      setUser(user);
      return subscription;
    },
  });
};

/** Returns a function that validates a purchase on the server, then finishes it in the store. */
export const useCompletePurchase = () => {
  const {apiClient, billing} = useServices();
  const {requestSync} = useAccount();
  const queryClient = useQueryClient();
  const setUser = useSessionStore(state => state.setUser);
  return async purchase => {
    const {subscription, user} = await validatePurchase(apiClient, purchase);
    await billing.finishPurchase(purchase);
    queryClient.setQueryData(SUBSCRIPTION_QUERY_KEY, subscription);
    setUser(user);
    // A sync in progress can still deliver the `premiumUntil` from before the purchase.
    requestSync();
  };
};
