import {StyleSheet} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import {useColors} from '../theme';

const RIPPLE_ALPHA = 0.12;

/** A pressable container whose ripple is clipped to the corners that `style` gives it. */
const Touchable = ({role = 'button', style, children, ...props}) => (
  <TouchableRipple
    borderless
    // Before Android 9, Paper's ripple is a borderless background, which the corners do not clip.
    background={{
      color: useColors().heading,
      alpha: RIPPLE_ALPHA,
      foreground: true,
    }}
    role={role}
    style={[styles.container, style]}
    {...props}>
    <>{children}</>
  </TouchableRipple>
);

const styles = StyleSheet.create({
  container: {overflow: 'hidden'},
});

export default Touchable;
