import {useEffect, useReducer, useRef} from 'react';
import {saveGameResult} from '../../../db/gameResults';
import {reduceGameState, summarizeGame} from '../../../domain/games/gameState';
import {useLocalMutation} from '../../../hooks/useLocalMutation';
import {useSyncAfterSession} from '../../../hooks/useSyncAfterSession';
import {playAnswerHaptic} from '../../../services/haptics';
import {useGameAudio} from './useGameAudio';
import {usePause} from './usePause';
import {useTrigger} from './useTrigger';

/** Runs the reducer of `round`, and saves the result after each answer. */
export const useGameSession = round => {
  const [state, dispatchAction] = useReducer(
    reduceGameState,
    round.initialState,
  );
  const pauseControls = usePause();
  const audioControls = useGameAudio(pauseControls.isPaused);

  const turnStartTimeRef = useRef(0);
  useEffect(() => {
    turnStartTimeRef.current = performance.now();
  }, [state.feedback]);
  const dispatch = action =>
    dispatchAction({
      ...action,
      responseMs: performance.now() - turnStartTimeRef.current,
    });

  const saveMutation = useLocalMutation(
    (database, result) => saveGameResult(database, result, Date.now()),
    {shouldSync: state.isFinished},
  );
  const saveResult = () =>
    saveMutation.mutate({
      id: round.resultId,
      lang: round.lang,
      ...summarizeGame(state),
    });
  useTrigger(state.total, saveResult);
  useTrigger(state.feedback, ({isCorrect}) => playAnswerHaptic(isCorrect));
  useSyncAfterSession(state.isFinished);

  return {
    ...pauseControls,
    ...audioControls,
    round,
    state,
    dispatch,
    saveResult,
    hasSaveFailed: saveMutation.isError,
  };
};
