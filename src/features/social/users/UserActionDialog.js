import Dialog from '../../../components/Dialog';
import {useRelationshipMutation} from './relationshipActions';

/** Confirms and applies an `action` that has a `confirmation`. */
const UserActionDialog = ({action, userId, username, onDismiss}) => {
  const mutation = useRelationshipMutation(userId, {onSuccess: onDismiss});
  return (
    <Dialog
      title={action.confirmation.formatTitle(username)}
      message={action.confirmation.message}
      action={{
        label: action.label,
        variant: 'danger',
        isLoading: mutation.isPending,
        onPress: () => mutation.mutate(action),
      }}
      onDismiss={onDismiss}
    />
  );
};

export default UserActionDialog;
