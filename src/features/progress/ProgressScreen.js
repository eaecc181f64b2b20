import ListCard from '../../components/ListCard';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import StatTiles from '../../components/StatTiles';
import {getProgressSummary} from '../../db/progressSummary';
import {sumValues} from '../../domain/lists';
import {useLocalQuery} from '../../hooks/useLocalQuery';
import {useSettings} from '../../hooks/useSettings';
import ExamRow from './ExamRow';
import ForecastChart from './ForecastChart';
import HardestWords from './HardestWords';
import LevelChart from './LevelChart';
import RetentionChart from './RetentionChart';
import strings from './strings';
import StudyCalendar from './StudyCalendar';

const listStats = ({streak, levels}) => {
  const learnedCount = sumValues(levels.map(level => level.learnedCount));
  const startedCount = sumValues(levels.map(level => level.startedCount));
  return [
    {icon: 'fire', color: 'coral', value: streak, label: strings.streak},
    {
      icon: 'check-bold',
      color: 'green',
      value: learnedCount,
      label: strings.learnedWords,
    },
    {
      icon: 'cards',
      color: 'cyan',
      value: startedCount - learnedCount,
      label: strings.learningWords,
    },
  ];
};

/** Lists the languages that have an exam, or the first language if none has. */
const listExamLanguages = settings => {
  const languages = settings.targets.filter(lang => settings[`${lang}Exam`]);
  return languages.length > 0 ? languages : settings.targets.slice(0, 1);
};

const ProgressScreen = ({navigation}) => {
  const settings = useSettings();
  const summaryQuery = useLocalQuery(['progressSummary'], database =>
    getProgressSummary(database, Date.now()),
  );
  return (
    <Screen
      header={
        <ScreenHeader title={strings.title} onBack={navigation.goBack} />
      }>
      <QueryView query={summaryQuery} skeletonHeights={[124, 64, 340, 260]}>
        {summary => (
          <>
            <StatTiles stats={listStats(summary)} />
            <ListCard>
              {listExamLanguages(settings).map(lang => (
                <ExamRow key={lang} lang={lang} />
              ))}
            </ListCard>
            <StudyCalendar today={summary.today} />
            <LevelChart levels={summary.levels} />
            <RetentionChart retention={summary.retention} />
            <ForecastChart forecast={summary.forecast} />
            <HardestWords items={summary.hardestItems} />
          </>
        )}
      </QueryView>
    </Screen>
  );
};

export default ProgressScreen;
