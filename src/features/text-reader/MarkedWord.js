import {StyleSheet, View} from 'react-native';
import Text from '../../components/Text';
import {useColors} from '../../theme';

/** Marks `children` by shape and colour: new is filled, learning underlined and unlisted outlined. */
const MarkedWord = ({status, ...textProps}) => {
  const colors = useColors();
  const statusStyles = {
    new: [styles.filled, {backgroundColor: colors.yellow}],
    learning: [
      styles.underlined,
      {backgroundColor: colors.surfaceVariant, borderColor: colors.primary},
    ],
    unlisted: [styles.outlined, {borderColor: colors.muted}],
  };
  return (
    <View style={[styles.mark, statusStyles[status]]}>
      <Text color={status === 'new' ? 'onAccent' : 'heading'} {...textProps} />
    </View>
  );
};

// Border and padding add up to the same size in every status, which keeps the baseline level.
const styles = StyleSheet.create({
  mark: {maxWidth: '100%', padding: 2},
  filled: {borderRadius: 6},
  underlined: {borderBottomWidth: 2, paddingBottom: 0},
  outlined: {
    borderRadius: 6,
    borderStyle: 'dashed',
    borderWidth: 1,
    padding: 1,
  },
});

export default MarkedWord;
