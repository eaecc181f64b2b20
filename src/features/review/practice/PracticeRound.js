import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {useId, useState} from 'react';
import ProgressHeader from '../../../components/ProgressHeader';
import QueryView from '../../../components/QueryView';
import Screen from '../../../components/Screen';
import StateMessage from '../../../components/StateMessage';
import {listPracticeItems} from '../../../db/practiceItems';
import {
  applyPracticeAnswer,
  createReviewSession,
} from '../../../domain/reviewSession';
import {useAccount} from '../../../hooks/useAccount';
import {useBackButton} from '../../../hooks/useBackButton';
import {CONTROL_HEIGHT} from '../../../theme';
import PracticeSummary from './PracticeSummary';
import RecallStep from './RecallStep';
import strings from './strings';
import TypingStep from './TypingStep';

/** One round of `mode` on `source`, which is `{deck}` or `{cardIds}`. It writes nothing. */
const PracticeRound = ({source, mode, onChangeMode, onFinish}) => {
  const {database} = useAccount();
  const itemsQuery = useQuery({
    queryKey: ['practiceItems', useId()],
    queryFn: () =>
      listPracticeItems(database, {...source, mode, random: Math.random}),
    staleTime: 'static',
    gcTime: 0,
  });
  const [latestSession, setLatestSession] = useState(null);
  const [hasQuit, setHasQuit] = useState(false);
  const items = itemsQuery.data ?? [];
  const session = latestSession ?? createReviewSession(items.map(({id}) => id));
  const {queue, totalCount, stepIndex, logs} = session;
  const item = items.find(({id}) => id === queue[0]);
  const isFinished = logs.length > 0 && (hasQuit || !item);

  const quitRound = logs.length > 0 ? () => setHasQuit(true) : onChangeMode;
  useBackButton(useIsFocused() && !isFinished, quitRound);

  if (isFinished) {
    return (
      <PracticeSummary
        logs={logs}
        onRepeat={onChangeMode}
        onFinish={onFinish}
      />
    );
  }
  const header = (
    <ProgressHeader
      count={totalCount - queue.length}
      totalCount={totalCount}
      onClose={quitRound}
    />
  );
  const Step = mode === 'typing' ? TypingStep : RecallStep;
  return (
    <Screen isScrollable={false} header={header}>
      <QueryView query={itemsQuery} skeletonHeights={['85%', CONTROL_HEIGHT]}>
        {() =>
          item ? (
            <Step
              key={stepIndex}
              item={item}
              mode={mode}
              onAnswer={isCorrect =>
                setLatestSession(applyPracticeAnswer(session, isCorrect))
              }
            />
          ) : (
            <StateMessage
              title={strings.emptyTitle}
              message={strings.emptyMessage}
              action={{label: strings.changeMode, onPress: onChangeMode}}
            />
          )
        }
      </QueryView>
    </Screen>
  );
};

export default PracticeRound;
