import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';

const FLIP_DURATION_MS = 280;

const Face = ({rotation, offsetDegrees, isActive, children}) => {
  // Opacity hides the far face, since backfaceVisibility is unreliable on Android.
  const animatedStyle = useAnimatedStyle(() => {
    const degrees = rotation.get() + offsetDegrees;
    return {
      opacity: Math.abs(degrees) < 90 ? 1 : 0,
      transform: [{perspective: 1200}, {rotateY: `${degrees}deg`}],
    };
  });
  return (
    <Animated.View
      aria-hidden={!isActive}
      style={[
        StyleSheet.absoluteFill,
        !isActive && styles.inactive,
        animatedStyle,
      ]}>
      {children}
    </Animated.View>
  );
};

/** Turns between `front` and `back` on the UI thread. `style` must give it a size. */
const FlipView = ({isFlipped, front, back, style}) => {
  const rotation = useDerivedValue(() =>
    withTiming(isFlipped ? 180 : 0, {duration: FLIP_DURATION_MS}),
  );
  return (
    // If this View is flattened, iOS draws the receding half of a face behind the page.
    <View collapsable={false} style={style}>
      <Face rotation={rotation} offsetDegrees={0} isActive={!isFlipped}>
        {front}
      </Face>
      <Face rotation={rotation} offsetDegrees={-180} isActive={isFlipped}>
        {back}
      </Face>
    </View>
  );
};

const styles = StyleSheet.create({
  inactive: {pointerEvents: 'none', zIndex: -1},
});

export default FlipView;
