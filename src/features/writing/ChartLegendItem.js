import {StyleSheet, View} from 'react-native';
import Reading from '../../components/Reading';
import Text from '../../components/Text';
import {RADIUS, useColors} from '../../theme';

/** Names the curve with the colour token `color`. `children` is its playback button. */
const ChartLegendItem = ({label, color, syllable, children}) => (
  <View style={styles.item}>
    {children}
    <View style={styles.labels}>
      <View style={styles.caption}>
        <View style={[styles.swatch, {backgroundColor: useColors()[color]}]} />
        <Text variant="caption">{label}</Text>
      </View>
      <Reading
        lang="zh"
        reading={syllable}
        size={18}
        numberOfLines={1}
        adjustsFontSizeToFit
      />
    </View>
  </View>
);

const styles = StyleSheet.create({
  item: {alignItems: 'center', flex: 1, flexDirection: 'row', gap: 8},
  labels: {flex: 1},
  caption: {alignItems: 'center', flexDirection: 'row', gap: 4},
  swatch: {borderRadius: RADIUS.pill, height: 6, width: 12},
});

export default ChartLegendItem;
