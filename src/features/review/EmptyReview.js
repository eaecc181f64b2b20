import {useState} from 'react';
import NewCardLimitDialog from '../../components/NewCardLimitDialog';
import StateMessage from '../../components/StateMessage';
import strings from './strings';

/** `onPractice` is set for a deck without new cards, where a higher goal would add nothing. */
const EmptyReview = ({onGoalRaised, onPractice}) => {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <StateMessage
      pose="success"
      title={strings.emptyTitle}
      message={strings.emptyMessage}
      action={
        onPractice
          ? {label: strings.practice, onPress: onPractice}
          : {label: strings.learnNewCards, onPress: () => setIsDialogOpen(true)}
      }>
      {isDialogOpen && (
        <NewCardLimitDialog
          onDismiss={() => setIsDialogOpen(false)}
          onGoalRaised={onGoalRaised}
        />
      )}
    </StateMessage>
  );
};

export default EmptyReview;
