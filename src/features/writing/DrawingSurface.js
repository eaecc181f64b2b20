import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {Path} from 'react-native-svg';
import {scheduleOnRN} from 'react-native-worklets';
import {useColors} from '../../theme';
import CharacterLayer from './CharacterLayer';
import {convertToCharacterPoint, formatPolyline} from './coordinates';
import strings from './strings';

const FADE_DURATION_MS = 200;

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Draws the finger's path on the UI thread, and calls `onStroke(points)` when the finger lifts. */
const DrawingSurface = ({size, isEnabled, onStroke}) => {
  const colors = useColors();
  const points = useSharedValue([]);
  const opacity = useSharedValue(1);
  const pathProps = useAnimatedProps(() => ({d: formatPolyline(points.get())}));

  const gesture = Gesture.Pan()
    .withTestId('drawing-gesture')
    .enabled(isEnabled)
    .minDistance(1)
    .maxPointers(1)
    .onBegin(event => {
      opacity.set(1);
      points.set([convertToCharacterPoint(event, size)]);
    })
    .onUpdate(event => {
      points.set([...points.get(), convertToCharacterPoint(event, size)]);
    })
    .onEnd((event, isSuccessful) => {
      if (isSuccessful) {
        const lastPoint = convertToCharacterPoint(event, size);
        scheduleOnRN(onStroke, [...points.get(), lastPoint]);
      }
    })
    .onFinalize(() => {
      opacity.set(withTiming(0, {duration: FADE_DURATION_MS}));
    });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        aria-label={strings.canvas}
        collapsable={false}
        style={StyleSheet.absoluteFill}>
        <CharacterLayer style={{opacity}}>
          <AnimatedPath
            animatedProps={pathProps}
            fill="none"
            stroke={colors.heading}
          />
        </CharacterLayer>
      </View>
    </GestureDetector>
  );
};

export default DrawingSurface;
