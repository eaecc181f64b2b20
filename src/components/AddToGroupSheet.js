import {
  addToGroup,
  listContainingGroupIds,
  removeFromGroup,
} from '../db/groups';
import {useLocalMutation} from '../hooks/useLocalMutation';
import {useLocalQuery} from '../hooks/useLocalQuery';
import GroupPickerSheet from './words/GroupPickerSheet';

/** Adds `cardIds` to groups of `lang`, or removes them. Each change is saved at once. */
const AddToGroupSheet = ({lang, cardIds, onDismiss}) => {
  const {data: selectedIds = []} = useLocalQuery(
    ['containingGroupIds', cardIds],
    database => listContainingGroupIds(database, cardIds),
  );
  const linkUpdate = useLocalMutation((database, {groupId, isSelected}) =>
    (isSelected ? addToGroup : removeFromGroup)(database, {groupId, cardIds}),
  );
  return (
    <GroupPickerSheet
      lang={lang}
      cardIds={cardIds}
      selectedIds={selectedIds}
      onToggle={linkUpdate.mutate}
      onDismiss={onDismiss}
    />
  );
};

export default AddToGroupSheet;
