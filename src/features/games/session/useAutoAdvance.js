import {useEffect, useEffectEvent} from 'react';

/** Dismisses each answer's feedback after its delay, unless the game is paused. */
export const useAutoAdvance = (
  {state: {feedback}, isPaused, dispatch},
  {correctDelayMs, wrongDelayMs},
) => {
  const advanceRound = useEffectEvent(() => dispatch({type: 'advance'}));
  useEffect(() => {
    if (!feedback || isPaused) {
      return undefined;
    }
    const timer = setTimeout(
      () => advanceRound(),
      feedback.isCorrect ? correctDelayMs : wrongDelayMs,
    );
    return () => clearTimeout(timer);
  }, [feedback, isPaused, correctDelayMs, wrongDelayMs]);
};
