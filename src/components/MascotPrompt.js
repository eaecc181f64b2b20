import {StyleSheet, View} from 'react-native';
import {useIsCompact} from '../hooks/useIsCompact';
import {createBrandCorners, RADIUS} from '../theme';
import Card from './Card';
import Mascot from './Mascot';

/** The mascot with `children` in a speech bubble. */
const MascotPrompt = ({children}) => (
  <View style={styles.row}>
    <Mascot size={useIsCompact() ? 64 : 84} />
    <Card style={styles.bubble}>{children}</Card>
  </View>
);

const styles = StyleSheet.create({
  row: {alignItems: 'flex-end', flexDirection: 'row', gap: 8},
  bubble: {...createBrandCorners(RADIUS.card), flex: 1, marginBottom: 16},
});

export default MascotPrompt;
