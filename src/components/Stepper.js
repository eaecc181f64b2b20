import {StyleSheet, View} from 'react-native';
import IconButton from './IconButton';
import strings from './strings';
import Text from './Text';

/** Shows `value` between two buttons, which call `onStep` with -1 or 1. */
const Stepper = ({
  label,
  value,
  onStep,
  canDecrease = true,
  canIncrease = true,
  isVertical = false,
}) => (
  <View
    style={[styles.stepper, isVertical ? styles.vertical : styles.horizontal]}>
    <IconButton
      icon="minus"
      label={strings.formatDecrease(label)}
      color="primary"
      background="surfaceVariant"
      disabled={!canDecrease}
      onPress={() => onStep(-1)}
    />
    <Text
      aria-live="polite"
      variant="title"
      size={44}
      align="center"
      style={styles.value}>
      {value}
    </Text>
    <IconButton
      icon="plus"
      label={strings.formatIncrease(label)}
      color="primary"
      background="surfaceVariant"
      disabled={!canIncrease}
      onPress={() => onStep(1)}
    />
  </View>
);

const styles = StyleSheet.create({
  stepper: {alignItems: 'center', justifyContent: 'center'},
  horizontal: {flexDirection: 'row', gap: 12},
  vertical: {flexDirection: 'column-reverse'},
  value: {minWidth: 80},
});

export default Stepper;
