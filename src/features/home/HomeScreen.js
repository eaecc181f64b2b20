import QueryView from '../../components/QueryView';
import ReminderBanner from '../../components/ReminderBanner';
import Screen from '../../components/Screen';
import SyncBanner from '../../components/SyncBanner';
import {getHomeSummary} from '../../db/homeSummary';
import {useLocalQuery} from '../../hooks/useLocalQuery';
import CaughtUpHero from './CaughtUpHero';
import HomeHeader from './HomeHeader';
import LevelProgressCard from './LevelProgressCard';
import ReviewHero from './ReviewHero';
import Shortcuts from './Shortcuts';
import WeekCard from './WeekCard';

const HomeScreen = () => {
  const summaryQuery = useLocalQuery(['homeSummary'], database =>
    getHomeSummary(database, Date.now()),
  );
  return (
    <Screen>
      <QueryView query={summaryQuery} skeletonHeights={[54, 216, 78, 106, 92]}>
        {({streak, todayXp, dueCount, newCount, week, levels}) => (
          <>
            <HomeHeader streak={streak} todayXp={todayXp} />
            {dueCount + newCount > 0 ? (
              <ReviewHero dueCount={dueCount} newCount={newCount} />
            ) : (
              <CaughtUpHero />
            )}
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
