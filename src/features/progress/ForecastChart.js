import {StyleSheet, View} from 'react-native';
import calendarStrings from '../../components/calendarStrings';
import Text from '../../components/Text';
import {parseLocalDate} from '../../domain/dates';
import {sumValues} from '../../domain/lists';
import {useColors} from '../../theme';
import ChartCard from './ChartCard';
import strings from './strings';

const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 88;

const DayBar = ({localDate, dueCount, maxCount, isToday}) => {
  const colors = useColors();
  const barColor = isToday ? colors.yellow : colors.brand;
  const labelProps = {
    align: 'center',
    allowFontScaling: false,
    style: styles.label,
  };
  return (
    <View
      accessible
      aria-label={`${calendarStrings.formatDay(localDate)}: ${strings.formatWordCount(dueCount)}`}
      style={styles.column}>
      {dueCount > 0 && (
        <Text variant="captionBold" size={10} {...labelProps}>
          {dueCount}
        </Text>
      )}
      <View
        style={[
          styles.bar,
          {
            backgroundColor: dueCount > 0 ? barColor : colors.outline,
            height: Math.max(
              MIN_BAR_HEIGHT,
              (MAX_BAR_HEIGHT * dueCount) / maxCount,
            ),
          },
        ]}
      />
      <Text
        variant={isToday ? 'captionBold' : 'caption'}
        size={11}
        {...labelProps}>
        {parseLocalDate(localDate).day}
      </Text>
    </View>
  );
};

const ForecastChart = ({forecast}) => {
  const dueCounts = forecast.map(day => day.dueCount);
  const maxCount = Math.max(...dueCounts);
  return (
    <ChartCard title={strings.forecastTitle}>
      <Text size={15} color="muted">
        {maxCount > 0
          ? strings.formatForecastSummary(dueCounts[0], sumValues(dueCounts))
          : strings.noForecast}
      </Text>
      {maxCount > 0 && (
        <View style={styles.chart}>
          {forecast.map((day, index) => (
            <DayBar
              key={day.localDate}
              {...day}
              maxCount={maxCount}
              isToday={index === 0}
            />
          ))}
        </View>
      )}
    </ChartCard>
  );
};

const styles = StyleSheet.create({
  chart: {alignItems: 'flex-end', flexDirection: 'row', gap: 4},
  column: {flex: 1, gap: 2},
  bar: {borderTopLeftRadius: 6, borderTopRightRadius: 6},
  label: {marginHorizontal: -8},
});

export default ForecastChart;
