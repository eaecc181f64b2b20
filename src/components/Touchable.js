import {StyleSheet} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

/** A pressable container whose ripple is clipped to the corners that `style` gives it. */
const Touchable = ({role = 'button', style, children, ...props}) => (
  <TouchableRipple
    borderless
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
