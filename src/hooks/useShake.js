import {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

const SHAKE_OFFSETS = [-9, 9, -6, 6, 0];
const STEP_DURATION_MS = 55;

/** `startShake` shakes the Animated.View that has `shakeStyle`, on the UI thread. */
export const useShake = () => {
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({
    transform: [{translateX: offset.get()}],
  }));
  const startShake = () =>
    offset.set(
      withSequence(
        ...SHAKE_OFFSETS.map(value =>
          withTiming(value, {duration: STEP_DURATION_MS}),
        ),
      ),
    );
  return {shakeStyle, startShake};
};
