import {StyleSheet, View} from 'react-native';
import Chip from './Chip';

/** A single-choice form field, three chips to a row, on a Card. `options` holds `{value, label}`. */
const ChipGroup = ({label, options, value, onChange}) => (
  <View role="radiogroup" aria-label={label} style={styles.group}>
    {options.map(option => (
      <Chip
        key={option.label}
        label={option.label}
        background="surfaceVariant"
        isSelected={option.value === value}
        onPress={() => onChange(option.value)}
        style={styles.chip}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  group: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  chip: {flexGrow: 1, minWidth: '28%', paddingHorizontal: 8},
});

export default ChipGroup;
