import {useEffect} from 'react';
import Banner from '../../components/Banner';
import Dialog from '../../components/Dialog';
import {useAccount} from '../../hooks/useAccount';
import {useSignOut} from '../../hooks/useSignOut';
import {useQueueStatus} from '../../hooks/useQueueStatus';
import strings from './strings';

const SignOutDialog = ({onDismiss}) => {
  const {requestSync} = useAccount();
  const signOut = useSignOut();
  const queueStatus = useQueueStatus();
  useEffect(() => {
    requestSync();
  }, [requestSync]);
  if (!queueStatus) {
    return null;
  }
  const {pendingChangeCount} = queueStatus;
  const isSynced = pendingChangeCount === 0;
  return (
    <Dialog
      title={strings.signOutTitle}
      message={isSynced && strings.signOutMessage}
      action={{
        variant: isSynced ? 'primary' : 'danger',
        label: strings.signOutAction,
        onPress: signOut,
      }}
      onDismiss={onDismiss}>
      {!isSynced && (
        <Banner
          isError
          icon="cloud-off-outline"
          message={strings.formatUnsyncedWarning(pendingChangeCount)}
        />
      )}
    </Dialog>
  );
};

export default SignOutDialog;
