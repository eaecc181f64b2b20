import {createGroup} from '../../db/groups';
import {useExclusiveMutation} from '../../hooks/useExclusiveMutation';
import {useLocalMutation} from '../../hooks/useLocalMutation';
import GroupDialog from './GroupDialog';

/** Creates a group that holds `cardIds`, closes, and calls `onCreated(groupId)`. */
const NewGroupDialog = ({cardIds, onCreated, onDismiss, ...props}) => {
  const creation = useExclusiveMutation(
    useLocalMutation(createGroup, {
      onSuccess: groupId => {
        onDismiss();
        onCreated?.(groupId);
      },
    }),
  );
  return (
    <GroupDialog
      {...props}
      isSaving={creation.isPending}
      onSubmit={group => creation.mutate({...group, cardIds})}
      onDismiss={onDismiss}
    />
  );
};

export default NewGroupDialog;
