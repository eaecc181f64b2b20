import {useEffect, useState} from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useTrigger} from '../session/useTrigger';

/** Returns a shared value that runs from 0 to 1 on the UI thread while `isRunning`. */
export const useFallProgress = ({durationMs, isRunning, onTimeout}) => {
  const progress = useSharedValue(0);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const timing = {
      duration: durationMs * (1 - progress.get()),
      easing: Easing.linear,
      // This is the question's time limit, which reduced motion would end at once.
      reduceMotion: ReduceMotion.Never,
    };
    progress.set(
      withTiming(1, timing, isFinished => {
        if (isFinished) {
          scheduleOnRN(setHasTimedOut, true);
        }
      }),
    );
    return () => cancelAnimation(progress);
  }, [progress, durationMs, isRunning]);
  useTrigger(hasTimedOut && isRunning, onTimeout);
  return progress;
};
