import {useState} from 'react';
import {useController} from 'react-hook-form';
import Text from '../../components/Text';
import GroupChecklist from '../../components/words/GroupChecklist';
import GroupDialog from '../../components/words/GroupDialog';
import {createGroup, listGroups} from '../../db/groups';
import {useLocalMutation} from '../../hooks/useLocalMutation';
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
  const creation = useLocalMutation(createGroup, {
    onSuccess: groupId => {
      setIsCreating(false);
      toggleGroup({groupId, isSelected: true});
    },
  });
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
        <GroupDialog
          lang={lang}
          isSaving={creation.isPending}
          onSubmit={creation.mutate}
          onDismiss={() => setIsCreating(false)}
        />
      )}
    </>
  );
};

export default GroupsField;
