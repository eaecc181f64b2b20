import {useQuery} from '@tanstack/react-query';
import {useId, useState} from 'react';
import {
  loadStep,
  revertLastStep,
  saveExclusion,
  saveGrade,
  startSession,
} from '../../db/reviewSteps';
import {useAccount} from '../../hooks/useAccount';
import {useExclusiveMutation} from '../../hooks/useExclusiveMutation';
import {useLocalMutation} from '../../hooks/useLocalMutation';

/** Runs a review of `deck`. Each action is saved before the next card is shown. */
export const useReviewSession = ({deck, isNextRound} = {}) => {
  const {database} = useAccount();
  const firstStepQuery = useQuery({
    queryKey: ['reviewSession', useId()],
    queryFn: async () => {
      const now = Date.now();
      return loadStep(
        database,
        await startSession(database, {deck, isNextRound, now}),
        now,
      );
    },
    staleTime: 'static',
    gcTime: 0,
  });
  const [latestStep, setLatestStep] = useState(null);
  const step = latestStep ?? firstStepQuery.data;

  const {mutate: runAction} = useExclusiveMutation(
    useLocalMutation(
      async (_, saveAction) => {
        const now = Date.now();
        return loadStep(database, await saveAction(step.session, now), now);
      },
      {
        shouldSync: false,
        onSuccess: nextStep => setLatestStep(nextStep),
      },
    ),
  );

  return {
    step,
    error: firstStepQuery.error,
    retryStart: firstStepQuery.refetch,
    submitGrade: grade =>
      runAction((session, now) => saveGrade(database, session, {grade, now})),
    excludeCard: flag =>
      runAction((session, now) =>
        saveExclusion(database, session, {flag, now}),
      ),
    undoLastStep: () => runAction(session => revertLastStep(database, session)),
    reloadItem: () => runAction(session => session),
  };
};
