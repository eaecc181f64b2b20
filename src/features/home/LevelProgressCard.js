import {StyleSheet, View} from 'react-native';
import Card from '../../components/Card';
import ProgressBar from '../../components/ProgressBar';
import Text from '../../components/Text';
import {formatLevel} from '../../domain/levels';
import {GAP} from '../../theme';
import strings from './strings';

const BAR_COLORS = {zh: 'brand', en: 'green'};

const LevelProgressCard = ({levels}) => (
  <Card style={styles.card}>
    <Text role="heading" variant="heading">
      {strings.progressTitle}
    </Text>
    {levels.map(({lang, level, startedCount, totalCount}) => (
      <View key={lang} style={styles.row}>
        <Text variant="label" color="text" style={styles.level}>
          {formatLevel(lang, level)}
        </Text>
        <ProgressBar
          progress={startedCount / totalCount}
          color={BAR_COLORS[lang]}
          height={10}
          style={styles.progressBar}
        />
        <Text
          variant="caption"
          align="right"
          style={styles.count}>{`${startedCount} / ${totalCount}`}</Text>
      </View>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  card: {gap: GAP},
  row: {alignItems: 'center', flexDirection: 'row', gap: 8},
  level: {minWidth: 56},
  progressBar: {flex: 1},
  count: {minWidth: 72},
});

export default LevelProgressCard;
