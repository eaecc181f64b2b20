import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {GAP, RADIUS, useColors} from '../theme';
import strings from './strings';

/** A loading state: one pulsing block for each value of `heights`. */
const Skeleton = ({heights}) => {
  const colors = useColors();
  const opacity = useSharedValue(0.35);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.8, {duration: 800}), -1, true));
  }, [opacity]);
  return (
    <Animated.View
      accessible
      aria-busy
      aria-label={strings.loading}
      style={[styles.container, {opacity}]}>
      {heights.map((height, index) => (
        <View
          key={index}
          style={[styles.block, {backgroundColor: colors.outline, height}]}
        />
      ))}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  container: {flexGrow: 1, flexShrink: 1, gap: GAP, overflow: 'hidden'},
  block: {borderRadius: RADIUS.card},
});

export default Skeleton;
