import Button from '../../components/Button';
import LegalLinks from '../../components/LegalLinks';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import {useIsPremium} from '../../hooks/useIsPremium';
import {showToast} from '../../store/uiStore';
import CheckoutPanel from './CheckoutPanel';
import Offer from './Offer';
import {openStorePage} from './openStorePage';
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
        footer={
          subscription && (
            <Button
              icon="open-in-new"
              label={strings.manage}
              onPress={() => openStorePage(subscription)}
            />
          )
        }>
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
