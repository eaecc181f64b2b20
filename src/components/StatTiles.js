import {StyleSheet, View} from 'react-native';
import {GAP} from '../theme';
import Card from './Card';
import IconBadge from './IconBadge';
import Text from './Text';

/** A row of figures. `stats` is an array of `{icon, color, value, label}`. */
const StatTiles = ({stats}) => (
  <View style={styles.row}>
    {stats.map(({icon, color, value, label}) => (
      <Card
        key={label}
        accessible
        aria-label={`${value} ${label}`}
        style={styles.tile}>
        <IconBadge icon={icon} color={color} size={36} />
        <Text
          variant="title"
          size={24}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.value}>
          {value}
        </Text>
        <Text variant="caption" align="center">
          {label}
        </Text>
      </Card>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: GAP},
  tile: {alignItems: 'center', flex: 1, paddingHorizontal: 4},
  value: {marginTop: 4},
});

export default StatTiles;
