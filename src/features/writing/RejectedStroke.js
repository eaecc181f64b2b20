import {useEffect, useEffectEvent} from 'react';
import {StyleSheet} from 'react-native';
import {
  ReduceMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import {Path} from 'react-native-svg';
import {useShake} from '../../hooks/useShake';
import {useColors} from '../../theme';
import CharacterLayer from './CharacterLayer';
import {formatPolyline} from './coordinates';

const FADE_DELAY_MS = 900;

/** Shakes in red on mount, then fades out. */
const RejectedStroke = ({points}) => {
  const colors = useColors();
  const {shakeStyle, startShake} = useShake();
  const opacity = useSharedValue(1);
  const startAnimation = useEffectEvent(() => {
    startShake();
    opacity.set(withDelay(FADE_DELAY_MS, withTiming(0), ReduceMotion.Never));
  });
  useEffect(() => startAnimation(), []);
  return (
    <CharacterLayer style={[styles.layer, shakeStyle, {opacity}]}>
      <Path
        testID="rejected-stroke"
        d={formatPolyline(points)}
        fill="none"
        stroke={colors.error}
      />
    </CharacterLayer>
  );
};

const styles = StyleSheet.create({
  // Above the DrawingSurface's fading copy of the same path.
  layer: {zIndex: 1},
});

export default RejectedStroke;
