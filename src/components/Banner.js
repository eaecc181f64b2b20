import {StyleSheet, View} from 'react-native';
import {GAP, MIN_TARGET_SIZE, RADIUS, useColors} from '../theme';
import Icon from './Icon';
import Text from './Text';

/** An inline note. `children` is an optional control at the right. */
const Banner = ({
  icon = 'information-outline',
  message,
  isError = false,
  children,
}) => {
  const colors = useColors();
  const color = isError ? 'error' : 'text';
  return (
    <View
      style={[
        styles.banner,
        {
          backgroundColor: isError
            ? colors.errorSurface
            : colors.surfaceVariant,
        },
      ]}>
      <Icon name={icon} color={color} size={22} />
      <Text
        role={isError ? 'alert' : undefined}
        aria-live="polite"
        size={14}
        color={color}
        style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    borderRadius: RADIUS.button,
    flexDirection: 'row',
    minHeight: MIN_TARGET_SIZE,
    paddingLeft: 16,
  },
  message: {flex: 1, paddingHorizontal: GAP, paddingVertical: 8},
});

export default Banner;
