import {useWindowDimensions} from 'react-native';
import Text from '../../components/Text';
import {shouldShowHint} from '../../domain/tracing';
import strings from './strings';

// Always reserved, so that a longer message does not resize the character between strokes.
const TWO_LINE_HEIGHT = 44;

const getStatus = ({tracing, isComplete, isShowingOrder}) => {
  if (isComplete) {
    return {message: strings.written, color: 'success'};
  }
  if (isShowingOrder) {
    return {message: strings.watchOrder, color: 'muted'};
  }
  if (tracing.rejectedStroke?.isBackwards) {
    return {message: strings.backwardsStroke, color: 'error'};
  }
  if (shouldShowHint(tracing)) {
    return {message: strings.followHint, color: 'primary'};
  }
  if (tracing.rejectedStroke) {
    return {message: strings.wrongStroke, color: 'error'};
  }
  return {
    message: strings.formatStrokePrompt(tracing.strokeIndex + 1),
    color: 'muted',
  };
};

const TracingStatus = props => {
  const {fontScale} = useWindowDimensions();
  const {message, color} = getStatus(props);
  return (
    <Text
      aria-live="polite"
      color={color}
      align="center"
      style={{minHeight: TWO_LINE_HEIGHT * fontScale}}>
      {message}
    </Text>
  );
};

export default TracingStatus;
