import {useEffect, useEffectEvent} from 'react';
import {addRetryListener} from '../../services/retryTriggers';
import {useServices} from '../../services/ServicesContext';
import {useCompletePurchase} from './useSubscription';

/**
 * Completes the purchases that change outside the Paywall, and those whose validation was cut off.
 * After a failure the store keeps the purchase unfinished, for the next start, foreground or reconnect.
 */
const PurchaseObserver = () => {
  const {billing} = useServices();
  const completePurchase = useCompletePurchase();
  const completePurchases = useEffectEvent(purchases =>
    Promise.allSettled(purchases.map(completePurchase)),
  );

  useEffect(() => {
    const completeUnfinishedPurchases = async () =>
      completePurchases(
        await billing.listUnfinishedPurchases().catch(() => []),
      );
    const listeners = [
      billing.onChange(purchase => completePurchases([purchase])),
      addRetryListener(completeUnfinishedPurchases),
    ];
    completeUnfinishedPurchases();
    return () => listeners.forEach(listener => listener.remove());
  }, [billing]);

  return null;
};

export default PurchaseObserver;
