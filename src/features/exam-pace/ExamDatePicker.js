import {useState} from 'react';
import {StyleSheet} from 'react-native';
import calendarStrings from '../../components/calendarStrings';
import MonthCalendar from '../../components/MonthCalendar';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import {getMonthStart, parseLocalDate} from '../../domain/dates';
import {
  createBrandCorners,
  MIN_TARGET_SIZE,
  RADIUS,
  useColors,
} from '../../theme';

const MAX_MONTH_OFFSET = 24;

/** `value` is a local date from `minDate` on, or null. */
const ExamDatePicker = ({value, minDate, onChange}) => {
  const colors = useColors();
  const [month, setMonth] = useState(getMonthStart(value ?? minDate));
  const renderDay = localDate => {
    const isSelected = localDate === value;
    const isDisabled = localDate < minDate;
    return (
      <Touchable
        role="radio"
        aria-label={calendarStrings.formatDay(localDate)}
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={() => onChange(localDate)}
        style={[
          styles.day,
          isDisabled && styles.disabled,
          isSelected && {backgroundColor: colors.primary},
        ]}>
        <Text
          variant={isSelected ? 'label' : 'body'}
          color={isSelected ? 'onPrimary' : 'text'}
          align="center">
          {parseLocalDate(localDate).day}
        </Text>
      </Touchable>
    );
  };
  return (
    <MonthCalendar
      month={month}
      minMonth={getMonthStart(minDate)}
      maxMonth={getMonthStart(minDate, MAX_MONTH_OFFSET)}
      onChangeMonth={setMonth}
      renderDay={renderDay}
    />
  );
};

const styles = StyleSheet.create({
  day: {
    ...createBrandCorners(RADIUS.card),
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
  },
  disabled: {opacity: 0.35},
});

export default ExamDatePicker;
