import {useQuery} from '@tanstack/react-query';
import {useId, useRef, useState} from 'react';
import {updateCardPreference} from '../../db/cardPreferences';
import {recordGrade, undoGrade} from '../../db/reviews';
import {getSettings} from '../../db/settings';
import {listStudyItems} from '../../db/studyItems';
import {buildStudyQueue} from '../../db/studyQueue';
import {getLocalDate} from '../../domain/dates';
import {
  applyGrade,
  applySuspension,
  createReviewSession,
  skipCard,
} from '../../domain/reviewSession';
import {useAccount} from '../../hooks/useAccount';
import {useLocalMutation} from '../../hooks/useLocalMutation';

/** Pairs `session` with its current study item, which is undefined when the queue is empty. */
const loadStep = async (database, session) => {
  if (session.queue.length === 0) {
    return {session};
  }
  const [item] = await listStudyItems(database, session.queue.slice(0, 1));
  if (!item) {
    // The word was deleted after the queue was built.
    return loadStep(database, skipCard(session));
  }
  const isPractice =
    getLocalDate(item.card.lastReviewedAt ?? 0) === getLocalDate(Date.now());
  return {session, item, isPractice};
};

const startSession = async (database, deck) => {
  const settings = await getSettings(database);
  const cardIds = await buildStudyQueue(database, {
    settings,
    deck,
    now: Date.now(),
  });
  return loadStep(database, createReviewSession(cardIds));
};

const saveGrade = async (database, session, grade) => {
  const log = await recordGrade(database, {
    cardId: session.queue[0],
    grade,
    now: Date.now(),
  });
  return applyGrade(session, grade, log);
};

const saveSuspension = async (database, session) => {
  await updateCardPreference(database, session.queue[0], {suspended: true});
  return applySuspension(session);
};

const revertLastStep = async (database, {undoStep}) => {
  if (undoStep.log) {
    await undoGrade(database, undoStep.log);
  }
  if (undoStep.suspendedCardId) {
    await updateCardPreference(database, undoStep.suspendedCardId, {
      suspended: false,
    });
  }
  return undoStep.session;
};

/** Runs a review of `deck`. Each action is saved before the next card is shown. */
export const useReviewSession = deck => {
  const {database} = useAccount();
  const firstStepQuery = useQuery({
    queryKey: ['reviewSession', useId()],
    queryFn: () => startSession(database, deck),
    staleTime: 'static',
    gcTime: 0,
  });
  const [latestStep, setLatestStep] = useState(null);
  const step = latestStep ?? firstStepQuery.data;

  const transition = useLocalMutation(
    async (_, saveAction) =>
      loadStep(database, await saveAction(database, step.session)),
    {
      shouldSync: false,
      onSuccess: nextStep => setLatestStep(nextStep),
    },
  );
  // A ref, because a double tap arrives before the render that would disable the button.
  const isSavingRef = useRef(false);
  const runAction = saveAction => {
    if (!isSavingRef.current) {
      isSavingRef.current = true;
      transition.mutate(saveAction, {
        onSettled: () => {
          isSavingRef.current = false;
        },
      });
    }
  };

  return {
    step,
    error: firstStepQuery.error,
    retryStart: firstStepQuery.refetch,
    submitGrade: grade =>
      runAction((_, session) => saveGrade(database, session, grade)),
    suspendCard: () => runAction(saveSuspension),
    undoLastStep: () => runAction(revertLastStep),
  };
};
