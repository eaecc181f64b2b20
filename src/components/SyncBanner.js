import {useAccount} from '../hooks/useAccount';
import {useQueueStatus} from '../hooks/useQueueStatus';
import {useSyncStore} from '../store/syncStore';
import Banner from './Banner';
import IconButton from './IconButton';
import strings from './strings';

/** Shows the count of unsynced changes, except during a sync that is going well. */
const SyncBanner = () => {
  const {requestSync} = useAccount();
  const pendingChangeCount = useQueueStatus()?.pendingChangeCount;
  const isSyncing = useSyncStore(state => state.isSyncing);
  const hasFailed = useSyncStore(state => state.hasFailed);
  if (!pendingChangeCount || (isSyncing && !hasFailed)) {
    return null;
  }
  return (
    <Banner
      icon="cloud-off-outline"
      message={strings.formatPendingChanges(pendingChangeCount)}>
      <IconButton
        icon="refresh"
        label={strings.syncNow}
        color="primary"
        disabled={isSyncing}
        onPress={requestSync}
      />
    </Banner>
  );
};

export default SyncBanner;
