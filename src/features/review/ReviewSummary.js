import {useState} from 'react';
import {StyleSheet} from 'react-native';
import Button from '../../components/Button';
import Celebration from '../../components/Celebration';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import StatTiles from '../../components/StatTiles';
import StreakCard from '../../components/StreakCard';
import {summarizeLogs} from '../../domain/reviewSession';
import MissedWordsSheet from './MissedWordsSheet';
import strings from './strings';

const ReviewSummary = ({session, onUndo, onFinish}) => {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {cardCount, accuracyPercent, xp, missedCardIds} = summarizeLogs(
    session.logs,
  );
  const isComplete = session.queue.length === 0;
  return (
    <Screen
      contentStyle={styles.content}
      footer={
        <>
          <Button label={strings.finish} onPress={onFinish} />
          {missedCardIds.length > 0 && (
            <Button
              variant="text"
              label={strings.formatShowMissedWords(missedCardIds.length)}
              onPress={() => setIsSheetOpen(true)}
            />
          )}
        </>
      }>
      <Celebration
        title={strings.summaryTitle}
        subtitle={isComplete ? strings.summaryComplete : strings.summaryPartial}
      />
      <StatTiles
        stats={[
          {
            icon: 'cards',
            color: 'cyan',
            value: cardCount,
            label: strings.cards,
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
      {isComplete && (
        <IconButton
          icon="undo-variant"
          label={strings.undo}
          onPress={onUndo}
          style={styles.undoButton}
        />
      )}
      {isSheetOpen && (
        <MissedWordsSheet
          cardIds={missedCardIds}
          onDismiss={() => setIsSheetOpen(false)}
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
