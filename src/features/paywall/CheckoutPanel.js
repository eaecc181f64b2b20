import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import Skeleton from '../../components/Skeleton';
import sharedStrings from '../../components/strings';
import {getErrorMessage} from '../../domain/errorMessages';
import {useServices} from '../../services/ServicesContext';
import {CONTROL_HEIGHT} from '../../theme';
import PlanPicker from './PlanPicker';
import strings from './strings';

const OUTCOME_BANNERS = {
  cancelled: {message: strings.notices.cancelled},
  inactive: {message: strings.notices.inactive},
  pending: {
    icon: 'clock-outline',
    message: getErrorMessage({code: 'purchase_pending'}),
  },
  unconfirmed: {icon: 'wifi-off', message: strings.notices.unconfirmed},
};

const PlanForm = ({plans, checkout}) => {
  const [productId, setProductId] = useState(plans[0].productId);
  const {error, outcome, runningAction} = checkout;
  return (
    <>
      <View style={styles.stack}>
        <ErrorBanner error={error} onRetry={checkout.retryAction} />
        {outcome in OUTCOME_BANNERS && <Banner {...OUTCOME_BANNERS[outcome]} />}
        <PlanPicker
          plans={plans}
          productId={productId}
          onChange={setProductId}
        />
        <Button
          label={
            error?.code === 'purchase_failed'
              ? sharedStrings.retry
              : strings.buy
          }
          isLoading={runningAction === 'buy'}
          disabled={runningAction === 'restore'}
          onPress={() => checkout.buyPlan(productId)}
        />
      </View>
      <Button
        variant="text"
        label={strings.restore}
        isLoading={runningAction === 'restore'}
        disabled={runningAction === 'buy'}
        onPress={checkout.restorePurchases}
        style={styles.restoreButton}
      />
    </>
  );
};

const RetryPanel = ({banner, isRetrying, onRetry}) => (
  <View style={styles.stack}>
    {banner}
    <Button
      icon="refresh"
      label={sharedStrings.retry}
      isLoading={isRetrying}
      onPress={onRetry}
    />
  </View>
);

/** Offers the plans once both the store and the server have answered. */
const CheckoutPanel = ({checkout, subscriptionQuery}) => {
  const {billing} = useServices();
  const plansQuery = useQuery({queryKey: ['plans'], queryFn: billing.getPlans});
  const queries = [subscriptionQuery, plansQuery];
  const failedQueries = queries.filter(query => query.isError);
  const isConfirming = checkout.runningAction === 'confirm';

  if (checkout.outcome === 'unconfirmed' || isConfirming) {
    return (
      <RetryPanel
        banner={<Banner {...OUTCOME_BANNERS.unconfirmed} />}
        isRetrying={isConfirming}
        onRetry={checkout.retryConfirmation}
      />
    );
  }
  if (failedQueries.length > 0) {
    return (
      <RetryPanel
        banner={<ErrorBanner error={failedQueries[0].error} />}
        isRetrying={failedQueries[0].isFetching}
        onRetry={() => failedQueries.forEach(query => query.refetch())}
      />
    );
  }
  if (queries.some(query => query.isPending)) {
    return <Skeleton heights={[94, CONTROL_HEIGHT, 24]} />;
  }
  return <PlanForm plans={plansQuery.data} checkout={checkout} />;
};

const styles = StyleSheet.create({
  stack: {gap: 8, paddingTop: 4},
  restoreButton: {marginBottom: -12},
});

export default CheckoutPanel;
