import Icon from '../Icon';
import ListCard from '../ListCard';
import ListRow from '../ListRow';
import strings from './strings';

/** A checkbox for each group. `onToggle` receives `{groupId, isSelected}` with the new state. */
const GroupChecklist = ({groups, selectedIds, onToggle, onCreate}) => (
  <ListCard>
    {groups.map(({id, name}) => {
      const isSelected = selectedIds.includes(id);
      return (
        <ListRow
          key={id}
          role="checkbox"
          aria-label={name}
          aria-checked={isSelected}
          icon="folder"
          color="yellow"
          title={name}
          onPress={() => onToggle({groupId: id, isSelected: !isSelected})}>
          <Icon
            name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
            color={isSelected ? 'primary' : 'muted'}
          />
        </ListRow>
      );
    })}
    <ListRow icon="plus" title={strings.newGroup} onPress={onCreate} />
  </ListCard>
);

export default GroupChecklist;
