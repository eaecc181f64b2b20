import {StyleSheet} from 'react-native';
import {MIN_TARGET_SIZE, RADIUS, useColors} from '../theme';
import Text from './Text';
import Touchable from './Touchable';

/** One choice of a radio group. `background` is its colour token while it is not selected. */
const Chip = ({label, isSelected, background, onPress, style}) => (
  <Touchable
    role="radio"
    aria-checked={isSelected}
    onPress={onPress}
    style={[
      styles.chip,
      {backgroundColor: useColors()[isSelected ? 'primary' : background]},
      style,
    ]}>
    <Text
      variant="captionBold"
      size={14}
      color={isSelected ? 'onPrimary' : 'text'}
      align="center">
      {label}
    </Text>
  </Touchable>
);

const styles = StyleSheet.create({
  chip: {
    borderRadius: RADIUS.pill,
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 16,
  },
});

export default Chip;
