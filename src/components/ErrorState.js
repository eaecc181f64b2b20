import {getErrorMessage} from '../domain/errorMessages';
import {OFFLINE_ERROR_CODE} from '../services/api/client';
import StateMessage from './StateMessage';
import strings from './strings';

const ErrorState = ({error, onRetry, isRetrying = false, children}) => {
  const isOffline = error.code === OFFLINE_ERROR_CODE;
  return (
    <StateMessage
      pose={isOffline ? 'offline' : 'empty'}
      title={getErrorMessage(error)}
      message={isOffline ? strings.offlineHint : undefined}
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
