import {getStreak} from '../db/dailyTotals';
import {countCardsDueTomorrow} from '../db/homeSummary';
import {getLocalDate} from '../domain/dates';
import {useLocalQuery} from '../hooks/useLocalQuery';
import ListCard from './ListCard';
import ListRow from './ListRow';
import QueryView from './QueryView';
import strings from './strings';

const getStreakSummary = async database => ({
  streak: await getStreak(database, getLocalDate(Date.now())),
  dueTomorrowCount: await countCardsDueTomorrow(database, Date.now()),
});

/** The streak and tomorrow's reviews, for the end of a session. */
const StreakCard = () => (
  <QueryView
    query={useLocalQuery(['streakSummary'], getStreakSummary, {gcTime: 0})}
    skeletonHeights={[64]}>
    {({streak, dueTomorrowCount}) => (
      <ListCard>
        <ListRow
          icon="fire"
          color="coral"
          title={strings.formatStreak(streak)}
          description={strings.formatDueTomorrow(dueTomorrowCount)}
        />
      </ListCard>
    )}
  </QueryView>
);

export default StreakCard;
