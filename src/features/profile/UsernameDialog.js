import {useMutation} from '@tanstack/react-query';
import {useForm} from 'react-hook-form';
import Dialog from '../../components/Dialog';
import ErrorBanner from '../../components/ErrorBanner';
import UsernameField from '../../components/settings/UsernameField';
import {normalizeUsername} from '../../domain/account';
import {updateAccount} from '../../services/api/account';
import {useServices} from '../../services/ServicesContext';
import {useSessionStore} from '../../store/sessionStore';
import strings from './strings';

const UsernameDialog = ({initialUsername, onDismiss}) => {
  const {apiClient} = useServices();
  const setUser = useSessionStore(state => state.setUser);
  const {control, handleSubmit} = useForm({
    defaultValues: {username: initialUsername},
    mode: 'onChange',
  });
  const accountUpdate = useMutation({
    mutationFn: ({username}) =>
      updateAccount(apiClient, {username: normalizeUsername(username)}),
    onSuccess: user => {
      setUser(user);
      onDismiss();
    },
  });
  const submitForm = handleSubmit(values => accountUpdate.mutate(values));
  return (
    <Dialog
      title={strings.editUsername}
      action={{
        label: strings.save,
        isLoading: accountUpdate.isPending,
        onPress: submitForm,
      }}
      onDismiss={onDismiss}>
      <UsernameField
        control={control}
        autoFocus
        background="background"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={accountUpdate.error} onRetry={submitForm} />
    </Dialog>
  );
};

export default UsernameDialog;
