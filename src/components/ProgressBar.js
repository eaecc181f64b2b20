import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {RADIUS, useColors} from '../theme';
import strings from './strings';

/** `progress` runs from 0 to 1. */
const ProgressBar = ({
  progress,
  color = 'brand',
  height = 12,
  label = strings.progress,
  style,
}) => {
  const colors = useColors();
  const percent = Math.min(100, Math.ceil((progress || 0) * 100));
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%`, {duration: 250}),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, {backgroundColor: colors.outline, height}, style]}>
      <Animated.View
        style={[
          styles.fill,
          {backgroundColor: colors[color]},
          percent > 0 && {minWidth: height},
          fillStyle,
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  track: {borderRadius: RADIUS.pill, overflow: 'hidden'},
  fill: {borderRadius: RADIUS.pill, height: '100%'},
});

export default ProgressBar;
