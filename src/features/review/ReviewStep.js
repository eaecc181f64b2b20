import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import Button from '../../components/Button';
import {useServices} from '../../services/ServicesContext';
import CardActionsSheet from './CardActionsSheet';
import CardToolbar from './CardToolbar';
import Flashcard from './Flashcard';
import GradeButtons, {GRADE_BUTTON_HEIGHT} from './GradeButtons';
import strings from './strings';

/** One card, from its question to its grade. */
const ReviewStep = ({
  step: {session, item, isPractice},
  onGrade,
  onSuspend,
  onUndo,
}) => {
  const {audio} = useServices();
  const [isRevealed, setIsRevealed] = useState(false);
  const [areActionsOpen, setAreActionsOpen] = useState(false);
  const revealAnswer = () => setIsRevealed(true);

  useEffect(
    () => () => {
      audio.stopPlayback();
    },
    [audio],
  );

  return (
    <>
      <Flashcard
        item={item}
        isRevealed={isRevealed}
        onReveal={revealAnswer}
        toolbar={
          <CardToolbar
            item={item}
            isPractice={isPractice}
            canUndo={session.undoStep !== null}
            onUndo={onUndo}
            onOpenActions={() => setAreActionsOpen(true)}
          />
        }
      />
      {isRevealed ? (
        <GradeButtons
          card={item.card}
          isPractice={isPractice}
          onGrade={onGrade}
        />
      ) : (
        <Button
          label={strings.showAnswer}
          onPress={revealAnswer}
          style={styles.revealButton}
        />
      )}
      {areActionsOpen && (
        <CardActionsSheet
          onSuspend={onSuspend}
          onDismiss={() => setAreActionsOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  revealButton: {minHeight: GRADE_BUTTON_HEIGHT},
});

export default ReviewStep;
