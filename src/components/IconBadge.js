import {StyleSheet, View} from 'react-native';
import {createBrandCorners, useColors} from '../theme';
import Icon from './Icon';

/** An icon on the brand shape. `color` and `iconColor` are names of colour tokens. */
const IconBadge = ({icon, color, iconColor = 'onAccent', size = 48}) => (
  <View
    style={[
      styles.badge,
      createBrandCorners(size * 0.44),
      {backgroundColor: useColors()[color], height: size, width: size},
    ]}>
    <Icon name={icon} color={iconColor} size={size * 0.56} />
  </View>
);

const styles = StyleSheet.create({
  badge: {alignItems: 'center', justifyContent: 'center'},
});

export default IconBadge;
