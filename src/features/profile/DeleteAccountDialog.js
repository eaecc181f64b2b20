import {useMutation} from '@tanstack/react-query';
import Banner from '../../components/Banner';
import Dialog from '../../components/Dialog';
import ErrorBanner from '../../components/ErrorBanner';
import {ACCOUNT_DELETED_CODE, deleteAccount} from '../../services/api/account';
import {useServices} from '../../services/ServicesContext';
import {useSessionStore} from '../../store/sessionStore';
import strings from './strings';

const DeleteAccountDialog = ({onDismiss}) => {
  const {apiClient} = useServices();
  const endSession = useSessionStore(state => state.endSession);
  const deletion = useMutation({
    mutationFn: () => deleteAccount(apiClient),
    onSuccess: () => endSession(ACCOUNT_DELETED_CODE),
  });
  return (
    <Dialog
      title={strings.deleteTitle}
      message={strings.deleteMessage}
      action={{
        variant: 'danger',
        label: strings.deleteAction,
        isLoading: deletion.isPending,
        onPress: () => deletion.mutate(),
      }}
      onDismiss={() => !deletion.isPending && onDismiss()}>
      <Banner icon="crown-outline" message={strings.deleteSubscriptionNote} />
      <ErrorBanner error={deletion.error} onRetry={deletion.mutate} />
    </Dialog>
  );
};

export default DeleteAccountDialog;
