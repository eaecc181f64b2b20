import {ScrollView, StyleSheet} from 'react-native';
import {PAGE_MARGIN} from '../theme';
import Chip from './Chip';

/** A single-choice filter that scrolls to the screen's edges. `options` holds `{value, label}`. */
const ChipRow = ({options, value, onChange}) => (
  <ScrollView
    horizontal
    role="radiogroup"
    keyboardShouldPersistTaps="handled"
    showsHorizontalScrollIndicator={false}
    style={styles.row}
    contentContainerStyle={styles.content}>
    {options.map(option => (
      <Chip
        key={option.label}
        label={option.label}
        background="surface"
        isSelected={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </ScrollView>
);

const styles = StyleSheet.create({
  row: {flexGrow: 0, flexShrink: 0, marginHorizontal: -PAGE_MARGIN},
  content: {gap: 8, paddingHorizontal: PAGE_MARGIN},
});

export default ChipRow;
