import {StyleSheet} from 'react-native';
import Card from './Card';
import IconBadge from './IconBadge';
import Text from './Text';

/** An action that shares a row equally with its siblings. */
const ShortcutTile = ({icon, color, label, onPress}) => (
  <Card onPress={onPress} style={styles.tile}>
    <IconBadge icon={icon} color={color} />
    <Text variant="captionBold" size={14} align="center">
      {label}
    </Text>
  </Card>
);

const styles = StyleSheet.create({
  tile: {alignItems: 'center', flex: 1, gap: 8, paddingHorizontal: 2},
});

export default ShortcutTile;
