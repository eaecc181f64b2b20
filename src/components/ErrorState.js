import {getErrorMessage} from '../domain/errorMessages';
import {OFFLINE_ERROR_CODE} from '../services/api/client';
import StateMessage from './StateMessage';
import strings from './strings';

// Captures the first sentence without its full stop, and any sentences after it.
const MESSAGE_PARTS = /^([^.]*)\.? ?(.+)?/;

const ErrorState = ({error, onRetry, isRetrying = false, children}) => {
  const isOffline = error.code === OFFLINE_ERROR_CODE;
  const [, cause, advice] = MESSAGE_PARTS.exec(getErrorMessage(error));
  return (
    <StateMessage
      pose={isOffline ? 'offline' : 'empty'}
      title={cause}
      message={isOffline ? strings.offlineHint : advice}
      action={{
        label: strings.retry,
        icon: 'refresh',
        isLoading: isRetrying,
        onPress: () => onRetry(),
      }}>
      {children}
    </StateMessage>
  );
};

export default ErrorState;
