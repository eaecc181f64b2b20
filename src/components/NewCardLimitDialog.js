import {getDailyTotals} from '../db/dailyTotals';
import {updateSettings} from '../db/settings';
import {getLocalDate} from '../domain/dates';
import {MAX_DAILY_GOAL} from '../domain/settings';
import {useLocalMutation} from '../hooks/useLocalMutation';
import {useLocalQuery} from '../hooks/useLocalQuery';
import {useSettings} from '../hooks/useSettings';
import Dialog from './Dialog';
import sharedStrings from './strings';

const GOAL_INCREMENT = 5;

const strings = sharedStrings.newCardLimit;

/** Explains why no new card is available, and offers a higher daily goal where that helps. */
const NewCardLimitDialog = ({onDismiss, onGoalRaised}) => {
  const {dailyGoal, newCardsPaused} = useSettings();
  const {data: totals} = useLocalQuery(
    ['todayTotals'],
    database => getDailyTotals(database, getLocalDate(Date.now())),
    {gcTime: 0},
  );
  const goalUpdate = useLocalMutation(updateSettings, {
    onSuccess: () => {
      onDismiss();
      onGoalRaised();
    },
  });
  if (!totals) {
    return null;
  }

  if (newCardsPaused) {
    return (
      <Dialog
        title={strings.pausedTitle}
        message={strings.pausedMessage}
        action={{
          label: strings.resume,
          isLoading: goalUpdate.isPending,
          onPress: () => goalUpdate.mutate({newCardsPaused: false}),
        }}
        onDismiss={onDismiss}
      />
    );
  }
  const noticeProps = {dismissLabel: sharedStrings.acknowledge, onDismiss};
  if (totals.newCardCount < dailyGoal) {
    return (
      <Dialog
        title={strings.levelFinishedTitle}
        message={strings.levelFinishedMessage}
        {...noticeProps}
      />
    );
  }
  if (totals.newCardCount >= MAX_DAILY_GOAL) {
    return (
      <Dialog
        title={strings.goalReachedTitle}
        message={strings.maxGoalMessage}
        {...noticeProps}
      />
    );
  }
  const raisedGoal = Math.min(
    MAX_DAILY_GOAL,
    totals.newCardCount + GOAL_INCREMENT,
  );
  return (
    <Dialog
      title={strings.goalReachedTitle}
      message={strings.formatRaiseGoalMessage(dailyGoal)}
      action={{
        label: strings.formatRaiseGoal(raisedGoal),
        isLoading: goalUpdate.isPending,
        onPress: () => goalUpdate.mutate({dailyGoal: raisedGoal}),
      }}
      onDismiss={onDismiss}
    />
  );
};

export default NewCardLimitDialog;
