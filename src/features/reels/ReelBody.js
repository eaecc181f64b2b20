import ErrorState from '../../components/ErrorState';
import Skeleton from '../../components/Skeleton';
import StateMessage from '../../components/StateMessage';
import {useIsCompact} from '../../hooks/useIsCompact';
import ReelMarkdown from './ReelMarkdown';
import strings from './strings';

const ReelBody = ({content, isLocked, error, onRetry, onOpenPaywall}) => {
  const isCompact = useIsCompact();
  if (content) {
    const fontSize = isCompact || content.videoUrl ? 14 : 18;
    return <ReelMarkdown source={content.body} fontSize={fontSize} />;
  }
  if (isLocked) {
    return (
      <StateMessage
        pose="default"
        title={strings.limitTitle}
        message={strings.limitMessage}
        action={{
          label: strings.openPaywall,
          icon: 'crown',
          onPress: onOpenPaywall,
        }}
      />
    );
  }
  if (error) {
    return <ErrorState error={error} onRetry={onRetry} />;
  }
  return <Skeleton heights={[48, 96, 96]} />;
};

export default ReelBody;
