import {useMutation} from '@tanstack/react-query';
import {hasPremium} from '../../domain/account';
import {useExclusiveMutation} from '../../hooks/useExclusiveMutation';
import {OFFLINE_ERROR_CODE} from '../../services/api/client';
import {useServices} from '../../services/ServicesContext';
import {useSessionStore} from '../../store/sessionStore';
import {useCompletePurchase} from './useSubscription';

const getUser = () => useSessionStore.getState().user;

/**
 * Runs one purchase or restore at a time. `outcome` is the last one's result: activated, inactive,
 * pending, cancelled, or unconfirmed for a paid purchase that did not reach the server.
 */
export const useCheckout = ({onActivated}) => {
  const {billing, country} = useServices();
  const completePurchase = useCompletePurchase();

  const confirmPurchases = async ({purchases}) => {
    try {
      for (const purchase of purchases) {
        await completePurchase(purchase);
      }
    } catch (error) {
      if (error.code === OFFLINE_ERROR_CODE) {
        return {outcome: 'unconfirmed', purchases};
      }
      throw error;
    }
    return {
      outcome: hasPremium(getUser(), Date.now()) ? 'activated' : 'inactive',
    };
  };

  const buyPlan = async ({productId}) => {
    const countryCode = await country.getCountryCode();
    const {status, purchase} = await billing.buy(productId, getUser().id);
    return purchase
      ? confirmPurchases({purchases: [{...purchase, countryCode}]})
      : {outcome: status};
  };

  const restorePurchases = async () =>
    confirmPurchases({purchases: await billing.restore()});

  const handlers = {
    buy: buyPlan,
    confirm: confirmPurchases,
    restore: restorePurchases,
  };
  const {data, error, isPending, mutate, variables} = useExclusiveMutation(
    useMutation({
      mutationFn: action => handlers[action.type](action),
    }),
  );
  const runAction = action =>
    mutate(action, {
      onSuccess: ({outcome}) => outcome === 'activated' && onActivated(),
    });

  return {
    error,
    outcome: data?.outcome,
    runningAction: isPending ? variables.type : null,
    buyPlan: productId => runAction({type: 'buy', productId}),
    restorePurchases: () => runAction({type: 'restore'}),
    retryAction: () => runAction(variables),
    retryConfirmation: () =>
      runAction({type: 'confirm', purchases: data.purchases}),
  };
};
