import {StyleSheet, View} from 'react-native';
import {getMonthStart, listMonthWeeks} from '../domain/dates';
import IconButton from './IconButton';
import strings from './calendarStrings';
import Text from './Text';

/** A month grid with `renderDay(localDate)` in each cell. A month is given by its first date. */
const MonthCalendar = ({
  month,
  minMonth,
  maxMonth,
  onChangeMonth,
  renderDay,
}) => (
  <View>
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        color="primary"
        label={strings.previousMonth}
        disabled={month === minMonth}
        onPress={() => onChangeMonth(getMonthStart(month, -1))}
      />
      <Text
        aria-live="polite"
        variant="label"
        align="center"
        style={styles.cell}>
        {strings.formatMonth(month)}
      </Text>
      <IconButton
        icon="chevron-right"
        color="primary"
        label={strings.nextMonth}
        disabled={month === maxMonth}
        onPress={() => onChangeMonth(getMonthStart(month, 1))}
      />
    </View>
    <View aria-hidden style={[styles.row, styles.weekdays]}>
      {strings.weekdays.map(weekday => (
        <Text
          key={weekday}
          variant="caption"
          align="center"
          style={styles.cell}>
          {weekday}
        </Text>
      ))}
    </View>
    {listMonthWeeks(month).map((week, weekIndex) => (
      <View key={weekIndex} style={styles.row}>
        {week.map((localDate, dayIndex) => (
          <View key={dayIndex} style={styles.cell}>
            {localDate && renderDay(localDate)}
          </View>
        ))}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row'},
  weekdays: {marginBottom: 4},
  cell: {flex: 1},
});

export default MonthCalendar;
