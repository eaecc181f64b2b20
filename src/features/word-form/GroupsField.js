import {useState} from 'react';
import {useController} from 'react-hook-form';
import Text from '../../components/Text';
import GroupChecklist from '../../components/words/GroupChecklist';
import NewGroupDialog from '../../components/words/NewGroupDialog';
import {listGroups} from '../../db/groups';
import {useLocalQuery} from '../../hooks/useLocalQuery';
import strings from './strings';

const GroupsField = ({control, lang}) => {
  const [isCreating, setIsCreating] = useState(false);
  const {
    field: {value: groupIds, onChange},
  } = useController({control, name: 'groupIds'});
  const {data: groups = []} = useLocalQuery(['groups', lang], database =>
    listGroups(database, lang),
  );
  const toggleGroup = ({groupId, isSelected}) =>
    onChange(
      isSelected
        ? [...groupIds, groupId]
        : groupIds.filter(id => id !== groupId),
    );
  return (
    <>
      <Text role="heading" variant="heading">
        {strings.groupsTitle}
      </Text>
      <GroupChecklist
        groups={groups}
        selectedIds={groupIds}
        onToggle={toggleGroup}
        onCreate={() => setIsCreating(true)}
      />
      {isCreating && (
        <NewGroupDialog
          lang={lang}
          onCreated={groupId => toggleGroup({groupId, isSelected: true})}
          onDismiss={() => setIsCreating(false)}
        />
      )}
    </>
  );
};

export default GroupsField;
