import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import calendarStrings from '../../components/calendarStrings';
import MonthCalendar from '../../components/MonthCalendar';
import Text from '../../components/Text';
import {listDailyTotals} from '../../db/dailyTotals';
import {addDays, getMonthStart, parseLocalDate} from '../../domain/dates';
import {sumValues} from '../../domain/lists';
import {useLocalQuery} from '../../hooks/useLocalQuery';
import {createBrandCorners, useColors} from '../../theme';
import ChartCard from './ChartCard';
import strings from './strings';

const Day = ({localDate, totals, isToday}) => {
  const colors = useColors();
  return (
    <View
      accessible
      aria-label={`${calendarStrings.formatDay(localDate)}: ${totals ? `${totals.xp} XP` : strings.notStudied}`}
      style={[
        styles.day,
        totals && {backgroundColor: colors.yellow},
        isToday && [styles.today, {borderColor: colors.primary}],
      ]}>
      <Text
        variant={totals ? 'captionBold' : 'caption'}
        size={14}
        color={totals ? 'onAccent' : 'muted'}
        maxFontSizeMultiplier={1.3}>
        {parseLocalDate(localDate).day}
      </Text>
    </View>
  );
};

const StudyCalendar = ({today}) => {
  const currentMonth = getMonthStart(today);
  const [month, setMonth] = useState(currentMonth);
  const {data: studyDays = []} = useLocalQuery(
    ['monthTotals', month],
    database =>
      listDailyTotals(database, month, addDays(getMonthStart(month, 1), -1)),
  );
  return (
    <ChartCard title={strings.calendarTitle}>
      <MonthCalendar
        month={month}
        maxMonth={currentMonth}
        onChangeMonth={setMonth}
        renderDay={localDate => (
          <Day
            localDate={localDate}
            totals={studyDays.find(day => day.localDate === localDate)}
            isToday={localDate === today}
          />
        )}
      />
      <Text variant="caption" align="center">
        {strings.formatMonthSummary(
          studyDays.length,
          sumValues(studyDays.map(day => day.xp)),
        )}
      </Text>
    </ChartCard>
  );
};

const styles = StyleSheet.create({
  day: {
    ...createBrandCorners(14),
    alignItems: 'center',
    alignSelf: 'center',
    height: 32,
    justifyContent: 'center',
    marginVertical: 2,
    width: 32,
  },
  today: {borderWidth: 2},
});

export default StudyCalendar;
