import {StyleSheet, View} from 'react-native';
import {useIsCompact} from '../hooks/useIsCompact';
import Button from './Button';
import Mascot from './Mascot';
import Text from './Text';

/** An empty, error or limit state. `action` holds the props of its one Button. */
const StateMessage = ({pose = 'empty', title, message, action, children}) => (
  <View style={styles.container}>
    <Mascot pose={pose} size={useIsCompact() ? 104 : 148} />
    <Text role="heading" variant="heading" size={20} align="center">
      {title}
    </Text>
    {message && (
      <Text color="muted" align="center">
        {message}
      </Text>
    )}
    {action && <Button style={styles.action} {...action} />}
    {children}
  </View>
);

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flexGrow: 1,
    gap: 8,
    justifyContent: 'center',
    padding: 12,
  },
  action: {marginTop: 12, minWidth: 220},
});

export default StateMessage;
