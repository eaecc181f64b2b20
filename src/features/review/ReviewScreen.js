import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import ErrorState from '../../components/ErrorState';
import ProgressHeader from '../../components/ProgressHeader';
import Screen from '../../components/Screen';
import Skeleton from '../../components/Skeleton';
import {useBackButton} from '../../hooks/useBackButton';
import {useSyncAfterSession} from '../../hooks/useSyncAfterSession';
import {ROUTES} from '../../navigation/routes';
import EmptyReview from './EmptyReview';
import {GRADE_BUTTON_HEIGHT} from './GradeButtons';
import ReviewStep from './ReviewStep';
import ReviewSummary from './ReviewSummary';
import {useReviewSession} from './useReviewSession';

const ReviewScreen = ({navigation, route}) => {
  const {
    step,
    error,
    retryStart,
    submitGrade,
    excludeCard,
    undoLastStep,
    reloadItem,
  } = useReviewSession(route.params);
  const [hasQuit, setHasQuit] = useState(false);
  const hasGrades = step?.session.logs.length > 0;
  const isFinished = hasGrades && (hasQuit || !step.item);

  const quitSession = () =>
    hasGrades ? setHasQuit(true) : navigation.goBack();
  useBackButton(useIsFocused() && !isFinished, quitSession);
  useSyncAfterSession(isFinished);

  if (!step) {
    return (
      <Screen
        isScrollable={false}
        header={<ProgressHeader onClose={quitSession} />}>
        {error ? (
          <ErrorState error={error} onRetry={retryStart} />
        ) : (
          <Skeleton heights={['85%', GRADE_BUTTON_HEIGHT]} />
        )}
      </Screen>
    );
  }
  if (isFinished) {
    return (
      <ReviewSummary
        session={step.session}
        onUndo={undoLastStep}
        onNextRound={() =>
          navigation.replace(route.name, {...route.params, isNextRound: true})
        }
        onFinish={navigation.goBack}
      />
    );
  }
  const {deck, queue, totalCount, stepIndex} = step.session;
  const openPractice = () => navigation.replace(ROUTES.practice, {deck});
  return (
    <Screen
      isScrollable={false}
      header={
        <ProgressHeader
          count={totalCount - queue.length}
          totalCount={totalCount}
          onClose={quitSession}
        />
      }>
      {step.item ? (
        <ReviewStep
          key={stepIndex}
          step={step}
          onGrade={submitGrade}
          onExclude={excludeCard}
          onItemChanged={reloadItem}
          onUndo={undoLastStep}
        />
      ) : (
        <EmptyReview
          onGoalRaised={() => navigation.replace(route.name, {deck})}
          onPractice={
            route.params?.newCardCount === 0 ? openPractice : undefined
          }
        />
      )}
    </Screen>
  );
};

export default ReviewScreen;
