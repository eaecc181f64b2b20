import Banner from '../../components/Banner';
import ErrorBanner from '../../components/ErrorBanner';
import Hero from '../../components/Hero';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import Skeleton from '../../components/Skeleton';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import {formatDisplayDate} from '../../domain/dates';
import {getBillingPeriod} from '../../domain/plans';
import {useSessionStore} from '../../store/sessionStore';
import Benefits from './Benefits';
import strings from './strings';

const STATUS_COLORS = {
  active: 'green',
  cancelled: 'yellow',
  expired: 'coral',
  grace: 'coral',
};

const StatusCard = ({subscription: {status, productId, expiresAt}}) => (
  <ListCard>
    <ListRow title={strings.status}>
      <Tag
        label={strings.statuses[status]}
        background={STATUS_COLORS[status]}
        color="onAccent"
      />
    </ListRow>
    <ListRow title={strings.plan}>
      <Text>{strings.periods[getBillingPeriod(productId)]}</Text>
    </ListRow>
    <ListRow title={strings.expiryLabels[status]}>
      <Text>{formatDisplayDate(expiresAt)}</Text>
    </ListRow>
  </ListCard>
);

const SubscriptionDetails = ({query}) => {
  const premiumUntil = useSessionStore(state => state.user?.premiumUntil);
  const subscription = query.data;
  return (
    <>
      <Hero title={strings.activeTitle} pose="success">
        <Text color="onAccent">
          {strings.formatValidUntil(formatDisplayDate(premiumUntil))}
        </Text>
      </Hero>
      <ErrorBanner error={query.error} onRetry={query.refetch} />
      {subscription?.status === 'grace' && (
        <Banner
          isError
          icon="credit-card-off-outline"
          message={strings.graceHint}
        />
      )}
      {query.isPending && <Skeleton heights={[170]} />}
      {subscription && <StatusCard subscription={subscription} />}
      <Benefits />
    </>
  );
};

export default SubscriptionDetails;
