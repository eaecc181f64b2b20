import ErrorState from '../../components/ErrorState';
import Skeleton from '../../components/Skeleton';
import StateMessage from '../../components/StateMessage';
import ReelMarkdown from './ReelMarkdown';
import strings from './strings';

const MIN_FONT_SIZE = 14;
const MAX_FONT_SIZE = 20;
const FONT_SIZE_TO_PAGE_HEIGHT = 1 / 41;

const calculateFontSize = pageHeight =>
  Math.min(
    Math.max(Math.round(pageHeight * FONT_SIZE_TO_PAGE_HEIGHT), MIN_FONT_SIZE),
    MAX_FONT_SIZE,
  );

const ReelBody = ({
  content,
  pageHeight,
  isLocked,
  error,
  onRetry,
  onOpenPaywall,
}) => {
  if (content) {
    const fontSize = content.videoUrl
      ? MIN_FONT_SIZE
      : calculateFontSize(pageHeight);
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
