import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import ProgressRing from '../../components/ProgressRing';
import Text from '../../components/Text';
import {getSelectedLevel} from '../../domain/levels';
import {useSettings} from '../../hooks/useSettings';
import MarkedWord from './MarkedWord';
import strings from './strings';

/** The known share, and a legend that counts the distinct words of each status. */
const TextSummary = ({lang, knownPercent, counts}) => {
  const hasLowerLevels = getSelectedLevel(lang, useSettings()) > 1;
  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        <View>
          <ProgressRing
            percent={knownPercent}
            label={strings.knownShare}
            size={80}
          />
          <Text aria-hidden variant="caption" align="center">
            {strings.knownCaption}
          </Text>
        </View>
        <View style={styles.legend}>
          {Object.entries(strings.statuses).map(([status, label]) => (
            <View
              key={status}
              accessible
              aria-label={`${label}: ${counts[status]}`}
              style={styles.legendRow}>
              <MarkedWord status={status} size={14} style={styles.label}>
                {label}
              </MarkedWord>
              <Text variant="label">{counts[status]}</Text>
            </View>
          ))}
        </View>
      </View>
      <Text variant="caption">
        {hasLowerLevels
          ? `${strings.tapHint} ${strings.assumptionNote}`
          : strings.tapHint}
      </Text>
      <Divider bold />
    </View>
  );
};

const styles = StyleSheet.create({
  summary: {gap: 12, padding: 16},
  row: {alignItems: 'center', flexDirection: 'row', gap: 20},
  legend: {flex: 1, gap: 4},
  legendRow: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  label: {paddingHorizontal: 4},
});

export default TextSummary;
