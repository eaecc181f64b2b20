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
  const pendingChangeCount = useQueueStatus()?.pendingChangeCount;
  const hasPendingChanges = pendingChangeCount > 0;
  useEffect(() => {
    requestSync();
  }, [requestSync]);
  return (
    <Dialog
      title={strings.signOutTitle}
      message={pendingChangeCount === 0 && strings.signOutMessage}
      action={{
        variant: hasPendingChanges ? 'danger' : 'primary',
        label: strings.signOutAction,
        onPress: signOut,
      }}
      onDismiss={onDismiss}>
      {hasPendingChanges && (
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
