import {useNavigation} from '@react-navigation/native';
import calendarStrings from '../../components/calendarStrings';
import ListRow from '../../components/ListRow';
import sharedStrings from '../../components/strings';
import {formatLevel} from '../../domain/levels';
import {useExamPace} from '../../hooks/useExamPace';
import {ROUTES} from '../../navigation/routes';
import strings from './strings';

const ExamRow = ({lang}) => {
  const navigation = useNavigation();
  const {data: pace} = useExamPace(lang);
  return (
    <ListRow
      icon="school"
      color="yellow"
      title={
        pace
          ? sharedStrings.formatExamTitle(formatLevel(lang, pace.exam.level))
          : sharedStrings.toolTitles.examPace
      }
      description={
        pace
          ? `${calendarStrings.formatDay(pace.exam.date)} · ${sharedStrings.paceStatuses[pace.status]}`
          : strings.examHint
      }
      onPress={() => navigation.navigate(ROUTES.examPace, {lang})}
    />
  );
};

export default ExamRow;
