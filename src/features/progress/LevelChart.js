import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Text from '../../components/Text';
import LanguageToggle from '../../components/words/LanguageToggle';
import {formatLevel} from '../../domain/levels';
import {useSettings} from '../../hooks/useSettings';
import {GAP, RADIUS, useColors} from '../../theme';
import ChartCard from './ChartCard';
import strings from './strings';

const LevelBar = ({lang, level, learnedCount, startedCount, totalCount}) => {
  const colors = useColors();
  const label = formatLevel(lang, level);
  const learningCount = startedCount - learnedCount;
  const renderSegment = (count, color) =>
    count > 0 && (
      <View
        style={[
          styles.segment,
          {
            backgroundColor: colors[color],
            width: `${(100 * count) / totalCount}%`,
          },
        ]}
      />
    );
  return (
    <View
      accessible
      aria-label={`${label}, ${strings.formatWordCount(totalCount)}. ${strings.learned}: ${learnedCount}. ${strings.learning}: ${learningCount}`}
      style={styles.row}>
      <Text variant="label" size={15} color="text" style={styles.level}>
        {label}
      </Text>
      <View style={[styles.track, {backgroundColor: colors.outline}]}>
        {renderSegment(learnedCount, 'green')}
        {renderSegment(learningCount, 'primary')}
      </View>
      <Text
        variant="caption"
        align="right"
        style={styles.count}>{`${startedCount} / ${totalCount}`}</Text>
    </View>
  );
};

const LegendItem = ({color, label}) => (
  <View style={styles.row}>
    <View style={[styles.swatch, {backgroundColor: useColors()[color]}]} />
    <Text variant="caption">{label}</Text>
  </View>
);

const LevelChart = ({levels}) => {
  const {targets} = useSettings();
  const [lang, setLang] = useState(targets[0]);
  return (
    <ChartCard title={strings.levelsTitle}>
      {targets.length > 1 && <LanguageToggle value={lang} onChange={setLang} />}
      {levels
        .filter(progress => progress.lang === lang)
        .map(progress => (
          <LevelBar key={progress.level} {...progress} />
        ))}
      <View style={styles.legend}>
        <LegendItem color="green" label={strings.learned} />
        <LegendItem color="primary" label={strings.learning} />
      </View>
    </ChartCard>
  );
};

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row', gap: 8},
  level: {minWidth: 48},
  track: {
    borderRadius: RADIUS.pill,
    flex: 1,
    flexDirection: 'row',
    height: 12,
    overflow: 'hidden',
  },
  segment: {minWidth: 4},
  count: {minWidth: 72},
  legend: {
    columnGap: GAP,
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: 4,
  },
  swatch: {borderRadius: 6, height: 12, width: 12},
});

export default LevelChart;
