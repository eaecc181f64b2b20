import {StyleSheet} from 'react-native';
import {MIN_TARGET_SIZE, RADIUS, useColors} from '../theme';
import Icon from './Icon';
import Touchable from './Touchable';

/** `label` is the accessibility label. `color` and `background` are names of colour tokens. */
const IconButton = ({
  icon,
  label,
  color = 'muted',
  background,
  size = MIN_TARGET_SIZE,
  disabled,
  style,
  ...props
}) => (
  <Touchable
    aria-label={label}
    disabled={disabled}
    style={[
      styles.button,
      {backgroundColor: useColors()[background], height: size, width: size},
      disabled && styles.disabled,
      style,
    ]}
    {...props}>
    <Icon name={icon} color={color} size={size * 0.54} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    justifyContent: 'center',
  },
  disabled: {opacity: 0.35},
});

export default IconButton;
