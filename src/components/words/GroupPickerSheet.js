import {useState} from 'react';
import Button from '../Button';
import Icon from '../Icon';
import ListCard from '../ListCard';
import ListRow from '../ListRow';
import QueryView from '../QueryView';
import Sheet from '../Sheet';
import Text from '../Text';
import NewGroupDialog from './NewGroupDialog';
import strings from './strings';
import {useGroups} from './useGroups';

const GroupCheckbox = ({name, isSelected, onChange}) => (
  <ListRow
    role="checkbox"
    aria-label={name}
    aria-checked={isSelected}
    icon="folder"
    color="yellow"
    title={name}
    onPress={() => onChange(!isSelected)}>
    <Icon
      name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
      color={isSelected ? 'primary' : 'muted'}
    />
  </ListRow>
);

/**
 * A checkbox for each group of `lang`. `onToggle` receives `{groupId, isSelected}` with the new
 * state. Other props go to the NewGroupDialog.
 */
const GroupPickerSheet = ({
  lang,
  selectedIds,
  onToggle,
  onDismiss,
  ...props
}) => {
  const [isCreating, setIsCreating] = useState(false);
  const groupsQuery = useGroups(lang);
  return (
    <>
      <Sheet title={strings.addToGroup} onDismiss={onDismiss}>
        <QueryView query={groupsQuery} skeletonHeights={[128]}>
          {groups => (
            <>
              {groups.length === 0 && <Text>{strings.noGroups}</Text>}
              <ListCard>
                <ListRow
                  icon="plus"
                  title={strings.newGroup}
                  onPress={() => setIsCreating(true)}
                />
                {groups.map(({id, name}) => (
                  <GroupCheckbox
                    key={id}
                    name={name}
                    isSelected={selectedIds.includes(id)}
                    onChange={isSelected => onToggle({groupId: id, isSelected})}
                  />
                ))}
              </ListCard>
            </>
          )}
        </QueryView>
        <Button label={strings.done} onPress={onDismiss} />
      </Sheet>
      {isCreating && (
        <NewGroupDialog
          {...props}
          lang={lang}
          onDismiss={() => setIsCreating(false)}
        />
      )}
    </>
  );
};

export default GroupPickerSheet;
