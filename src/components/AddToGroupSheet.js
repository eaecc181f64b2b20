import {useState} from 'react';
import {
  addToGroup,
  listContainingGroupIds,
  listGroups,
  removeFromGroup,
} from '../db/groups';
import {useLocalMutation} from '../hooks/useLocalMutation';
import {useLocalQuery} from '../hooks/useLocalQuery';
import Button from './Button';
import QueryView from './QueryView';
import Sheet from './Sheet';
import Text from './Text';
import GroupChecklist from './words/GroupChecklist';
import NewGroupDialog from './words/NewGroupDialog';
import strings from './words/strings';

/** Adds `cardIds` to groups of `lang`, or removes them. Each change is saved at once. */
const AddToGroupSheet = ({lang, cardIds, onDismiss}) => {
  const [isCreating, setIsCreating] = useState(false);
  const groupsQuery = useLocalQuery(
    ['groupSelection', lang, cardIds],
    async database => ({
      groups: await listGroups(database, lang),
      selectedIds: await listContainingGroupIds(database, cardIds),
    }),
  );
  const linkUpdate = useLocalMutation((database, {groupId, isSelected}) =>
    (isSelected ? addToGroup : removeFromGroup)(database, {groupId, cardIds}),
  );
  return (
    <>
      <Sheet title={strings.addToGroup} onDismiss={onDismiss}>
        <QueryView query={groupsQuery} skeletonHeights={[128]}>
          {({groups, selectedIds}) => (
            <>
              {groups.length === 0 && <Text>{strings.noGroups}</Text>}
              <GroupChecklist
                groups={groups}
                selectedIds={selectedIds}
                onToggle={linkUpdate.mutate}
                onCreate={() => setIsCreating(true)}
              />
            </>
          )}
        </QueryView>
        <Button label={strings.done} onPress={onDismiss} />
      </Sheet>
      {isCreating && (
        <NewGroupDialog
          lang={lang}
          cardIds={cardIds}
          onDismiss={() => setIsCreating(false)}
        />
      )}
    </>
  );
};

export default AddToGroupSheet;
