import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import {useIsPremium} from '../../hooks/useIsPremium';
import {showToast} from '../../store/uiStore';
import CheckoutPanel from './CheckoutPanel';
import LegalLinks from './LegalLinks';
import ManageButton from './ManageButton';
import Offer from './Offer';
import strings from './strings';
import SubscriptionDetails from './SubscriptionDetails';
import {useCheckout} from './useCheckout';
import {useSubscription} from './useSubscription';

/** The offer for a free learner, and the subscription's status for a premium one. */
const PaywallScreen = ({navigation, route}) => {
  const isPremium = useIsPremium();
  const subscriptionQuery = useSubscription();
  const subscription = subscriptionQuery.data;
  const checkout = useCheckout({
    onActivated: () => {
      showToast(strings.activated);
      navigation.goBack();
    },
  });
  const header = (
    <ScreenHeader title={strings.title} onBack={navigation.goBack} />
  );

  if (isPremium) {
    return (
      <Screen
        header={header}
        footer={subscription && <ManageButton store={subscription.store} />}>
        <SubscriptionDetails query={subscriptionQuery} />
        <LegalLinks />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <CheckoutPanel
          checkout={checkout}
          subscriptionQuery={subscriptionQuery}
        />
      }>
      <Offer reason={route.params?.reason} subscription={subscription} />
      <LegalLinks />
    </Screen>
  );
};

export default PaywallScreen;
