import {getErrorMessage} from '../domain/errorMessages';
import {OFFLINE_ERROR_CODE} from '../services/api/client';
import Banner from './Banner';
import IconButton from './IconButton';
import strings from './strings';

/** The failure of a request, shown beside its form. Renders nothing while `error` is null. */
const ErrorBanner = ({error, onRetry}) => {
  if (!error) {
    return null;
  }
  const isOffline = error.code === OFFLINE_ERROR_CODE;
  return (
    <Banner
      isError
      icon={isOffline ? 'wifi-off' : 'alert-circle-outline'}
      message={getErrorMessage(error)}>
      {isOffline && onRetry && (
        <IconButton
          icon="refresh"
          label={strings.retry}
          color="error"
          onPress={() => onRetry()}
        />
      )}
    </Banner>
  );
};

export default ErrorBanner;
