import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import {countCalendarDays} from '../../domain/dates';
import strings from './strings';

const describeSchedule = ({state, dueAt}, now) => {
  if (state === 'suspended' || state === 'known') {
    return strings[state];
  }
  return state === 'new'
    ? strings.notStarted
    : strings.formatDueDate(countCalendarDays(now, dueAt));
};

const StudyStatus = ({card, groups, now, onEditGroups}) => (
  <ListCard>
    <ListRow
      icon="calendar-clock"
      title={describeSchedule(card, now)}
      description={
        card.lastReviewedAt ? strings.formatHistory(card) : undefined
      }
    />
    {groups.length > 0 && (
      <ListRow
        icon="folder"
        color="yellow"
        title={strings.groups}
        description={groups.map(group => group.name).join(', ')}
        onPress={onEditGroups}
      />
    )}
  </ListCard>
);

export default StudyStatus;
