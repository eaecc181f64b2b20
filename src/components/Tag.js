import {StyleSheet, View} from 'react-native';
import {createBrandCorners, useColors} from '../theme';
import Text from './Text';

const Tag = ({label, background = 'surfaceVariant', color = 'text'}) => (
  <View style={[styles.tag, {backgroundColor: useColors()[background]}]}>
    <Text variant="captionBold" size={12} color={color}>
      {label}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  tag: {...createBrandCorners(12), paddingHorizontal: 10, paddingVertical: 4},
});

export default Tag;
