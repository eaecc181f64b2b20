import {StyleSheet, View} from 'react-native';
import Button from '../../components/Button';
import Celebration from '../../components/Celebration';
import Icon from '../../components/Icon';
import ListCard from '../../components/ListCard';
import Screen from '../../components/Screen';
import StatTiles from '../../components/StatTiles';
import StreakCard from '../../components/StreakCard';
import Text from '../../components/Text';
import WordRow from '../../components/WordRow';
import {summarizeResults} from '../../domain/writingSession';
import strings from './strings';

const ResultRow = ({result: {character, attempt}}) => (
  <WordRow
    item={{
      lang: 'zh',
      headword: character.char,
      reading: character.syllable,
      meaningMn: strings.formatStrokeErrors(attempt.strokeErrors),
    }}>
    {attempt.pronunciationScore !== null && (
      <View style={styles.score}>
        <Icon name="microphone" color="muted" size={18} />
        <Text variant="captionBold">
          {strings.formatScore(attempt.pronunciationScore)}
        </Text>
      </View>
    )}
  </WordRow>
);

const WritingSummary = ({results, isComplete, onFinish}) => {
  const {accuracyPercent, xp} = summarizeResults(results);
  return (
    <Screen
      contentStyle={styles.content}
      footer={<Button label={strings.finish} onPress={onFinish} />}>
      <Celebration
        title={strings.summaryTitle}
        subtitle={isComplete ? strings.summaryComplete : strings.summaryPartial}
      />
      <StatTiles
        stats={[
          {
            icon: 'brush',
            color: 'cyan',
            value: results.length,
            label: strings.characters,
          },
          {
            icon: 'bullseye',
            color: 'green',
            value: `${accuracyPercent}%`,
            label: strings.accuracy,
          },
          {
            icon: 'lightning-bolt',
            color: 'yellow',
            value: `+${xp}`,
            label: strings.xp,
          },
        ]}
      />
      <StreakCard />
      <ListCard>
        {results.map(result => (
          <ResultRow key={result.attempt.id} result={result} />
        ))}
      </ListCard>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {justifyContent: 'center'},
  score: {alignItems: 'center', flexDirection: 'row'},
});

export default WritingSummary;
