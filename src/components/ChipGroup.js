import {StyleSheet, View} from 'react-native';
import {MIN_TARGET_SIZE, RADIUS, useColors} from '../theme';
import Text from './Text';
import Touchable from './Touchable';

/** A single-choice form field, three chips to a row, on a Card. `options` holds `{value, label}`. */
const ChipGroup = ({label, options, value, onChange}) => {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.chip,
              {
                backgroundColor:
                  colors[isSelected ? 'primary' : 'surfaceVariant'],
              },
            ]}>
            <Text
              variant="captionBold"
              size={14}
              color={isSelected ? 'onPrimary' : 'text'}
              align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  group: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  chip: {
    borderRadius: RADIUS.pill,
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    minWidth: '28%',
    paddingHorizontal: 8,
  },
});

export default ChipGroup;
