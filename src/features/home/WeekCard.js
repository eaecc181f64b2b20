import {StyleSheet, View} from 'react-native';
import calendarStrings from '../../components/calendarStrings';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import {useColors} from '../../theme';
import strings from './strings';

const DayMarker = ({isStudied, isToday}) => {
  const colors = useColors();
  if (isStudied) {
    return (
      <View style={[styles.marker, {backgroundColor: colors.yellow}]}>
        <Icon name="check-bold" color="onAccent" size={18} />
      </View>
    );
  }
  return (
    <View
      style={[
        styles.marker,
        isToday
          ? [styles.todayMarker, {borderColor: colors.brand}]
          : {backgroundColor: colors.surfaceVariant},
      ]}
    />
  );
};

const WeekCard = ({week}) => (
  <Card style={styles.card}>
    {week.map(({localDate, isStudied, isToday}, index) => (
      <View
        key={localDate}
        accessible
        aria-label={`${strings.weekdayNames[index]}: ${isStudied ? strings.studied : strings.notStudied}`}
        style={styles.day}>
        <Text variant={isToday ? 'captionBold' : 'caption'}>
          {calendarStrings.weekdays[index]}
        </Text>
        <DayMarker isStudied={isStudied} isToday={isToday} />
      </View>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingVertical: 12,
  },
  day: {alignItems: 'center', gap: 4},
  marker: {
    alignItems: 'center',
    borderRadius: 16,
    height: 32,
    justifyContent: 'center',
    width: 32,
  },
  todayMarker: {borderStyle: 'dashed', borderWidth: 2},
});

export default WeekCard;
