import {ScrollView, StyleSheet} from 'react-native';
import {MIN_TARGET_SIZE, PAGE_MARGIN, RADIUS, useColors} from '../theme';
import Text from './Text';
import Touchable from './Touchable';

/** A single-choice filter that scrolls to the screen's edges. `options` holds `{value, label}`. */
const ChipRow = ({options, value, onChange}) => {
  const colors = useColors();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.chip,
              {backgroundColor: isSelected ? colors.primary : colors.surface},
            ]}>
            <Text
              variant="captionBold"
              size={14}
              color={isSelected ? 'onPrimary' : 'text'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  row: {flexGrow: 0, flexShrink: 0, marginHorizontal: -PAGE_MARGIN},
  content: {gap: 8, paddingHorizontal: PAGE_MARGIN},
  chip: {
    borderRadius: RADIUS.pill,
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 16,
  },
});

export default ChipRow;
