import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import {createBrandCorners, PAGE_MARGIN, useColors} from '../../../theme';
import BestScore from '../BestScore';
import strings from '../strings';
import {useTrigger} from './useTrigger';

const MIN_VISIBLE_COMBO = 2;

/** A label that pulses when `value` changes. */
const Counter = ({value, label, icon, background, color}) => {
  const colors = useColors();
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.get()}],
  }));
  useTrigger(value, () =>
    scale.set(
      withSequence(
        withTiming(1.14, {duration: 100}),
        withTiming(1, {duration: 160}),
      ),
    ),
  );
  return (
    <Animated.View
      style={[
        styles.counter,
        {backgroundColor: colors[background]},
        animatedStyle,
      ]}>
      <Icon name={icon} color={color} size={16} />
      <Text variant="captionBold" color={color} allowFontScaling={false}>
        {label}
      </Text>
    </Animated.View>
  );
};

/** The score and the combo. `children` replaces the personal best at the right. */
const ScoreBar = ({state: {score, combo}, bestScore, children}) => (
  <View style={styles.bar}>
    <Counter
      value={score}
      label={strings.formatScore(score)}
      icon="star"
      background="surface"
      color="text"
    />
    {combo >= MIN_VISIBLE_COMBO && (
      <Counter
        value={combo}
        label={strings.formatCombo(combo)}
        icon="fire"
        background="yellow"
        color="onAccent"
      />
    )}
    <View style={styles.status}>
      {children ?? (bestScore !== null && <BestScore score={bestScore} />)}
    </View>
  </View>
);

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 6,
    marginTop: -4,
    paddingBottom: 4,
    paddingHorizontal: PAGE_MARGIN,
  },
  counter: {
    ...createBrandCorners(14),
    alignItems: 'center',
    flexDirection: 'row',
    gap: 2,
    height: 28,
    paddingHorizontal: 8,
  },
  status: {marginLeft: 'auto'},
});

export default ScoreBar;
