import {StyleSheet, View} from 'react-native';
import Card from '../../components/Card';
import ProgressBar from '../../components/ProgressBar';
import Text from '../../components/Text';
import wordStrings from '../../components/words/strings';
import {GAP} from '../../theme';
import {countStartedCards} from './deckSummaries';
import strings from './strings';

const OPTIONAL_STATES = ['known', 'suspended'];

const DeckCounts = ({counts}) => (
  <Card style={styles.card}>
    <View style={styles.progress}>
      <Text variant="heading">{strings.formatWordCount(counts.total)}</Text>
      <ProgressBar
        progress={countStartedCards(counts) / counts.total}
        height={10}
        style={styles.progressBar}
      />
    </View>
    <View style={styles.states}>
      {Object.entries(wordStrings.cardStates)
        .filter(
          ([state]) => !OPTIONAL_STATES.includes(state) || counts[state] > 0,
        )
        .map(([state, label]) => (
          <View
            key={state}
            accessible
            aria-label={`${label}: ${counts[state]}`}
            style={styles.state}>
            <Text variant="title" size={22}>
              {counts[state]}
            </Text>
            <Text variant="caption" size={12}>
              {label}
            </Text>
          </View>
        ))}
    </View>
  </Card>
);

const styles = StyleSheet.create({
  card: {gap: 8, marginBottom: GAP},
  progress: {alignItems: 'center', flexDirection: 'row', gap: GAP},
  progressBar: {flex: 1},
  states: {flexDirection: 'row', flexWrap: 'wrap', gap: 4},
  state: {alignItems: 'center', flexGrow: 1},
});

export default DeckCounts;
