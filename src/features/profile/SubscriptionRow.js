import {useNavigation} from '@react-navigation/native';
import ListRow from '../../components/ListRow';
import {formatDisplayDate} from '../../domain/dates';
import {useIsPremium} from '../../hooks/useIsPremium';
import {ROUTES} from '../../navigation/routes';
import {useSessionStore} from '../../store/sessionStore';
import strings from './strings';

const SubscriptionRow = () => {
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const premiumUntil = useSessionStore(state => state.user?.premiumUntil);
  return (
    <ListRow
      icon="crown"
      color="yellow"
      title={strings.premium}
      description={
        isPremium
          ? strings.formatPremiumUntil(formatDisplayDate(premiumUntil))
          : strings.premiumOffer
      }
      onPress={() => navigation.navigate(ROUTES.paywall)}
    />
  );
};

export default SubscriptionRow;
