import {useNavigation} from '@react-navigation/native';
import Banner from '../../../components/Banner';
import ErrorState from '../../../components/ErrorState';
import Sheet from '../../../components/Sheet';
import Skeleton from '../../../components/Skeleton';
import StateMessage from '../../../components/StateMessage';
import {ROUTES} from '../../../navigation/routes';
import ExplanationContent from './ExplanationContent';
import strings from './strings';
import {useExplanation} from './useExplanation';

const ExplanationState = ({item, onOpenPaywall}) => {
  const {data, error, isFetching, refetch} = useExplanation(item);
  if (error?.code === 'premium_required') {
    return (
      <StateMessage
        title={strings.premiumExpired}
        action={{label: strings.openPaywall, onPress: onOpenPaywall}}
      />
    );
  }
  if (error || data?.status === 'failed') {
    return (
      <ErrorState
        error={error ?? {code: 'explanation_failed'}}
        isRetrying={isFetching}
        onRetry={refetch}
      />
    );
  }
  if (data?.status === 'ready') {
    return <ExplanationContent item={item} explanation={data.explanation} />;
  }
  return (
    <>
      <Banner icon="creation" message={strings.generating} />
      <Skeleton heights={[104, 88, 88]} />
    </>
  );
};

const ExplanationSheet = ({item, onDismiss}) => {
  const navigation = useNavigation();
  const openPaywall = () => {
    onDismiss();
    navigation.navigate(ROUTES.paywall, {reason: 'explain'});
  };
  return (
    <Sheet title={strings.formatTitle(item.headword)} onDismiss={onDismiss}>
      <ExplanationState item={item} onOpenPaywall={openPaywall} />
    </Sheet>
  );
};

export default ExplanationSheet;
