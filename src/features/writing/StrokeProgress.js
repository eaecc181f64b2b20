import {StyleSheet, View} from 'react-native';
import {RADIUS, useColors} from '../../theme';
import strings from './strings';

const getSegmentColor = (index, strokeIndex) => {
  if (index === strokeIndex) {
    return 'brand';
  }
  return index < strokeIndex ? 'green' : 'outline';
};

/** One segment per stroke. */
const StrokeProgress = ({strokeCount, strokeIndex}) => {
  const colors = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={strings.strokeProgress}
      aria-valuemin={0}
      aria-valuemax={strokeCount}
      aria-valuenow={strokeIndex}
      style={styles.row}>
      {Array.from({length: strokeCount}, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            {backgroundColor: colors[getSegmentColor(index, strokeIndex)]},
          ]}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 4},
  segment: {borderRadius: RADIUS.pill, flex: 1, height: 8},
});

export default StrokeProgress;
