import {useState} from 'react';
import {useController} from 'react-hook-form';
import {Keyboard} from 'react-native';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import GroupPickerSheet from '../../components/words/GroupPickerSheet';
import {useGroups} from '../../components/words/useGroups';
import strings from './strings';

const GroupsField = ({control, lang}) => {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const {
    field: {value: groupIds, onChange},
  } = useController({control, name: 'groupIds'});
  const {data: groups = []} = useGroups(lang);
  const selectedNames = groups
    .filter(group => groupIds.includes(group.id))
    .map(group => group.name);
  const openPicker = () => {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  };
  const toggleGroup = ({groupId, isSelected}) =>
    onChange(
      isSelected
        ? [...groupIds, groupId]
        : groupIds.filter(id => id !== groupId),
    );
  return (
    <>
      <ListCard>
        <ListRow
          icon="folder"
          color="yellow"
          title={strings.groupsTitle}
          description={selectedNames.join(', ') || strings.noGroupSelected}
          onPress={openPicker}
        />
      </ListCard>
      {isPickerOpen && (
        <GroupPickerSheet
          lang={lang}
          selectedIds={groupIds}
          onToggle={toggleGroup}
          onCreated={groupId => toggleGroup({groupId, isSelected: true})}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
};

export default GroupsField;
