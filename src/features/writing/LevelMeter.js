import {StyleSheet, View} from 'react-native';
import {useIsCompact} from '../../hooks/useIsCompact';
import {MAX_LEVEL_COUNT} from '../../services/audio/recorderService';
import {RADIUS, useColors} from '../../theme';

const BAR_WIDTH = 5;

/** One bar per level, from 0 to 1. The remaining bars show the remaining recording time. */
const LevelMeter = ({levels}) => {
  const colors = useColors();
  const height = useIsCompact() ? 32 : 88;
  return (
    <View aria-hidden style={[styles.row, {height}]}>
      {Array.from({length: MAX_LEVEL_COUNT}, (_, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              backgroundColor:
                index < levels.length ? colors.primary : colors.outline,
              height: height * (levels[index] ?? 0),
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
    justifyContent: 'center',
  },
  bar: {borderRadius: RADIUS.pill, minHeight: BAR_WIDTH, width: BAR_WIDTH},
});

export default LevelMeter;
