import {ActivityIndicator, StyleSheet} from 'react-native';
import {CONTROL_HEIGHT, MIN_TARGET_SIZE, RADIUS, useColors} from '../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const VARIANTS = {
  primary: {background: 'primary', foreground: 'onPrimary'},
  success: {background: 'success', foreground: 'onPrimary'},
  danger: {background: 'error', foreground: 'onPrimary'},
  coral: {background: 'coral', foreground: 'onAccent'},
  green: {background: 'green', foreground: 'onAccent'},
  outlined: {background: 'surface', foreground: 'text', border: 'outline'},
  onBrand: {background: 'white', foreground: 'onAccent'},
  onBrandOutlined: {foreground: 'onAccent', border: 'white'},
  text: {foreground: 'primary'},
};

const getColorNames = (variant, isDisabled) =>
  isDisabled
    ? {
        background: variant === 'text' ? undefined : 'outline',
        foreground: 'muted',
      }
    : VARIANTS[variant];

const getLabelSize = (variant, isStacked) => {
  if (isStacked) {
    return 13;
  }
  return variant === 'text' ? 16 : 17;
};

/** `isStacked` puts the icon above a one-line label, so that three buttons fit in a row. */
const Button = ({
  label,
  variant = 'primary',
  icon,
  isStacked = false,
  isLoading = false,
  disabled = false,
  style,
  ...props
}) => {
  const colors = useColors();
  const {background, foreground, border} = getColorNames(variant, disabled);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        variant === 'text' && styles.textButton,
        border && styles.bordered,
        isStacked && styles.stacked,
        {backgroundColor: colors[background], borderColor: colors[border]},
        style,
      ]}
      {...props}>
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isLoading && <Icon name={icon} color={foreground} />}
      <Text
        variant="label"
        size={getLabelSize(variant, isStacked)}
        color={foreground}
        align="center"
        numberOfLines={isStacked ? 1 : undefined}
        adjustsFontSizeToFit={isStacked}
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADIUS.button,
    flexDirection: 'row',
    gap: 8,
    justifyContent: 'center',
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 12,
    paddingVertical: 4,
  },
  textButton: {minHeight: MIN_TARGET_SIZE},
  bordered: {borderWidth: 2},
  stacked: {flexDirection: 'column', gap: 0, paddingHorizontal: 0},
  label: {flexShrink: 1},
});

export default Button;
