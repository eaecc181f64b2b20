import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Button from '../../../components/Button';
import {playAnswerHaptic} from '../../../services/haptics';
import CardFront from '../CardFront';
import reviewStrings from '../strings';
import ListeningPrompt from './ListeningPrompt';
import MeaningPrompt from './MeaningPrompt';
import PracticeCard from './PracticeCard';
import strings from './strings';

/** A self-graded card of the `meaning` or the `listening` mode. */
const RecallStep = ({item, mode, onAnswer}) => {
  const [isRevealed, setIsRevealed] = useState(false);
  const revealAnswer = () => setIsRevealed(true);
  const submitAnswer = isCorrect => {
    playAnswerHaptic(isCorrect);
    onAnswer(isCorrect);
  };
  const renderFront = () =>
    mode === 'listening' ? (
      <ListeningPrompt item={item} />
    ) : (
      <CardFront hint={strings.meaningHint} onReveal={revealAnswer}>
        <MeaningPrompt item={item} />
      </CardFront>
    );
  return (
    <>
      <PracticeCard
        item={item}
        isRevealed={isRevealed}
        renderFront={renderFront}
      />
      {isRevealed ? (
        <View style={styles.row}>
          <Button
            variant="coral"
            label={strings.missed}
            style={styles.button}
            onPress={() => submitAnswer(false)}
          />
          <Button
            variant="green"
            label={strings.recalled}
            style={styles.button}
            onPress={() => submitAnswer(true)}
          />
        </View>
      ) : (
        <Button label={reviewStrings.showAnswer} onPress={revealAnswer} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 8},
  button: {flex: 1, paddingHorizontal: 4},
});

export default RecallStep;
