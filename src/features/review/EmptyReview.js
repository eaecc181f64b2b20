import {useState} from 'react';
import NewCardLimitDialog from '../../components/NewCardLimitDialog';
import StateMessage from '../../components/StateMessage';
import strings from './strings';

const EmptyReview = ({onGoalRaised}) => {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <StateMessage
      pose="success"
      title={strings.emptyTitle}
      message={strings.emptyMessage}
      action={{
        label: strings.learnNewCards,
        onPress: () => setIsDialogOpen(true),
      }}>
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
