import {StyleSheet} from 'react-native';
import Button from '../../components/Button';
import ErrorState from '../../components/ErrorState';
import ProgressBar from '../../components/ProgressBar';
import Screen from '../../components/Screen';
import StateMessage from '../../components/StateMessage';
import {useAccount} from '../../hooks/useAccount';
import {OFFLINE_ERROR_CODE} from '../../services/api/client';
import {useSyncStore} from '../../store/syncStore';
import strings from './strings';

const RestoreScreen = ({onSkip}) => {
  const {requestSync} = useAccount();
  const {isSyncing, hasFailed, pullProgress} = useSyncStore();
  return (
    <Screen
      footer={<Button variant="text" label={strings.skip} onPress={onSkip} />}>
      {hasFailed ? (
        <ErrorState
          error={{code: OFFLINE_ERROR_CODE}}
          onRetry={requestSync}
          isRetrying={isSyncing}
        />
      ) : (
        <StateMessage
          pose="default"
          title={strings.title}
          message={strings.message}>
          <ProgressBar progress={pullProgress} style={styles.progressBar} />
        </StateMessage>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  progressBar: {alignSelf: 'stretch', marginTop: 16},
});

export default RestoreScreen;
