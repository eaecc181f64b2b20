import NewCardsPausedBanner from '../../components/NewCardsPausedBanner';
import QueryView from '../../components/QueryView';
import ReminderBanner from '../../components/ReminderBanner';
import Screen from '../../components/Screen';
import SyncBanner from '../../components/SyncBanner';
import {getHomeSummary} from '../../db/homeSummary';
import {useLocalQuery} from '../../hooks/useLocalQuery';
import BacklogHero from './BacklogHero';
import CaughtUpHero from './CaughtUpHero';
import HomeHeader from './HomeHeader';
import LevelProgressCard from './LevelProgressCard';
import ReviewHero from './ReviewHero';
import Shortcuts from './Shortcuts';
import WeekCard from './WeekCard';

const QueueHero = ({dueCount, newCount, hasBacklog}) => {
  if (hasBacklog) {
    return <BacklogHero dueCount={dueCount} />;
  }
  return dueCount + newCount > 0 ? (
    <ReviewHero dueCount={dueCount} newCount={newCount} />
  ) : (
    <CaughtUpHero />
  );
};

const HomeScreen = () => {
  const summaryQuery = useLocalQuery(['homeSummary'], database =>
    getHomeSummary(database, Date.now()),
  );
  return (
    <Screen>
      <QueryView query={summaryQuery} skeletonHeights={[54, 216, 78, 106, 92]}>
        {({streak, todayXp, week, levels, ...queue}) => (
          <>
            <HomeHeader streak={streak} todayXp={todayXp} />
            <QueueHero {...queue} />
            <NewCardsPausedBanner />
            <SyncBanner />
            <ReminderBanner />
            <WeekCard week={week} />
            <Shortcuts />
            <LevelProgressCard levels={levels} />
          </>
        )}
      </QueryView>
    </Screen>
  );
};

export default HomeScreen;
