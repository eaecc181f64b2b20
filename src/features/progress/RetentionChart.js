import {StyleSheet, View} from 'react-native';
import ProgressRing from '../../components/ProgressRing';
import Text from '../../components/Text';
import ChartCard from './ChartCard';
import strings from './strings';

const RetentionChart = ({retention}) => (
  <ChartCard title={strings.retentionTitle}>
    {retention.percent === null ? (
      <Text size={15} color="muted">
        {strings.noRetention}
      </Text>
    ) : (
      <View style={styles.row}>
        <ProgressRing
          percent={retention.percent}
          label={strings.retentionTitle}
        />
        <Text size={15} style={styles.description}>
          {strings.formatRetention(retention)}
        </Text>
      </View>
    )}
  </ChartCard>
);

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row', gap: 16},
  description: {flex: 1},
});

export default RetentionChart;
