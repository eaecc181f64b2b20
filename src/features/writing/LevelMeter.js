import {StyleSheet, View} from 'react-native';
import {MAX_LEVEL_COUNT} from '../../services/audio/recorderService';
import {RADIUS, useColors} from '../../theme';

const BAR_WIDTH = 5;
const MAX_BAR_HEIGHT = 32;

/** One bar per level, from 0 to 1. The remaining bars show the remaining recording time. */
const LevelMeter = ({levels}) => {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({length: MAX_LEVEL_COUNT}, (_, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              backgroundColor:
                index < levels.length ? colors.primary : colors.outline,
              height: MAX_BAR_HEIGHT * (levels[index] ?? 0),
            },
          ]}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 4,
    height: MAX_BAR_HEIGHT,
    justifyContent: 'center',
  },
  bar: {borderRadius: RADIUS.pill, minHeight: BAR_WIDTH, width: BAR_WIDTH},
});

export default LevelMeter;
