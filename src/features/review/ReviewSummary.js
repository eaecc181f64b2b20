import {StyleSheet} from 'react-native';
import Button from '../../components/Button';
import Celebration from '../../components/Celebration';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import StreakCard from '../../components/StreakCard';
import RoundActions from './RoundActions';
import SessionResults from './SessionResults';
import strings from './strings';

const ReviewSummary = ({session, onUndo, onNextRound, onFinish}) => {
  const isComplete = session.queue.length === 0;
  return (
    <Screen
      contentStyle={styles.content}
      footer={
        session.isRound && isComplete ? (
          <RoundActions
            deck={session.deck}
            onNextRound={onNextRound}
            onFinish={onFinish}
          />
        ) : (
          <Button label={strings.finish} onPress={onFinish} />
        )
      }>
      <Celebration
        title={strings.summaryTitle}
        subtitle={
          isComplete && !session.isRound
            ? strings.summaryComplete
            : strings.summaryPartial
        }
      />
      <SessionResults hasXp logs={session.logs}>
        <StreakCard />
      </SessionResults>
      {isComplete && (
        <IconButton
          icon="undo-variant"
          label={strings.undo}
          onPress={onUndo}
          style={styles.undoButton}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {justifyContent: 'center'},
  undoButton: {position: 'absolute', right: 8, top: 4},
});

export default ReviewSummary;
