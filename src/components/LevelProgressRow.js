import {StyleSheet, View} from 'react-native';
import {formatLevel} from '../domain/levels';
import ProgressBar from './ProgressBar';
import Text from './Text';

const BAR_COLORS = {zh: 'brand', en: 'green'};

const LevelProgressRow = ({lang, level, count, totalCount}) => (
  <View style={styles.row}>
    <Text variant="label" color="text" style={styles.level}>
      {formatLevel(lang, level)}
    </Text>
    <ProgressBar
      progress={count / totalCount}
      color={BAR_COLORS[lang]}
      height={10}
      style={styles.progressBar}
    />
    <Text
      variant="caption"
      align="right"
      style={styles.count}>{`${count} / ${totalCount}`}</Text>
  </View>
);

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row', gap: 8},
  level: {minWidth: 56},
  progressBar: {flex: 1},
  count: {minWidth: 72},
});

export default LevelProgressRow;
