import {StyleSheet, View} from 'react-native';
import {MIN_TARGET_SIZE, RADIUS, useColors} from '../theme';
import Text from './Text';
import Touchable from './Touchable';

/** `options` is an array of `{value, label}`. */
const SegmentedControl = ({options, value, onChange, style}) => {
  const colors = useColors();
  return (
    <View
      role="tablist"
      style={[styles.track, {backgroundColor: colors.outline}, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}>
            <View
              style={[
                styles.indicator,
                isSelected && {backgroundColor: colors.segment},
              ]}>
              <Text
                variant="captionBold"
                size={14}
                color={isSelected ? 'onSegment' : 'text'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  track: {borderRadius: RADIUS.pill, flexDirection: 'row'},
  segment: {
    borderRadius: RADIUS.pill,
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TARGET_SIZE,
    padding: 4,
  },
  indicator: {
    alignItems: 'center',
    borderRadius: MIN_TARGET_SIZE / 2,
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 12,
  },
});

export default SegmentedControl;
