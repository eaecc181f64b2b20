import {useState} from 'react';
import {StyleSheet} from 'react-native';
import Button from '../../components/Button';
import Headword from '../../components/Headword';
import EntryReportDialog from '../../components/words/EntryReportDialog';
import wordStrings from '../../components/words/strings';
import CardActionsSheet from './CardActionsSheet';
import CardFront from './CardFront';
import CardToolbar from './CardToolbar';
import Flashcard from './Flashcard';
import GradeButtons, {GRADE_BUTTON_HEIGHT} from './GradeButtons';
import strings from './strings';

/** One card, from its question to its grade. */
const ReviewStep = ({
  step: {session, item, isPractice},
  onGrade,
  onExclude,
  onUndo,
  onItemChanged,
}) => {
  const [isRevealed, setIsRevealed] = useState(false);
  const [overlay, setOverlay] = useState(null);
  const revealAnswer = () => setIsRevealed(true);
  const closeOverlay = () => setOverlay(null);

  const renderFront = contentWidth => (
    <>
      <CardFront
        hint={
          item.card.state === 'new' ? strings.newCardHint : strings.recallHint
        }
        onReveal={revealAnswer}>
        <Headword
          testID="flashcard-headword"
          item={item}
          maxWidth={contentWidth}
        />
      </CardFront>
      {item.card.state === 'new' && (
        <Button
          variant="text"
          icon="check-all"
          label={wordStrings.markKnown}
          onPress={() => onExclude('known')}
          style={styles.knownButton}
        />
      )}
    </>
  );

  return (
    <>
      <Flashcard
        item={item}
        isRevealed={isRevealed}
        renderFront={renderFront}
        toolbar={
          <CardToolbar
            item={item}
            isPractice={isPractice}
            canUndo={session.undoStep !== null}
            onUndo={onUndo}
            onOpenActions={() => setOverlay('actions')}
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
      {overlay === 'actions' && (
        <CardActionsSheet
          item={item}
          onExclude={onExclude}
          onReport={() => setOverlay('report')}
          onDismiss={closeOverlay}
        />
      )}
      {overlay === 'report' && (
        <EntryReportDialog
          item={item}
          onSaved={onItemChanged}
          onDismiss={closeOverlay}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  knownButton: {alignSelf: 'center', marginBottom: 12},
  revealButton: {minHeight: GRADE_BUTTON_HEIGHT},
});

export default ReviewStep;
