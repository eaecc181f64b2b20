import {useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {CONTROL_HEIGHT, FONTS, MAX_FONT_SCALE, RADIUS} from '../theme';
import Icon from './Icon';
import Text from './Text';

const WRAPPING_PROPS = {
  multiline: true,
  returnKeyType: 'done',
  submitBehavior: 'blurAndSubmit',
};

/**
 * A pill input with its `label` above and its `error` or `hint` below. `children` is a control
 * inside its right end. With `isWrapping`, it grows to show a long value that has no line breaks.
 * Other props go to the TextInput.
 */
const TextField = ({
  label,
  isLabelHidden = false,
  isWrapping = false,
  icon,
  error,
  hint,
  background = 'surface',
  onBlur,
  style,
  children,
  ...props
}) => {
  const {colors, dark: isDark} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = error
    ? colors.error
    : colors[isFocused ? 'brand' : 'outline'];
  const note = error || hint;
  return (
    <View style={styles.container}>
      {!isLabelHidden && (
        <Text aria-hidden variant="captionBold" size={14} style={styles.note}>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.field,
          props.multiline && styles.multilineField,
          {backgroundColor: colors[background], borderColor},
        ]}>
        {icon && <Icon name={icon} color="muted" />}
        <TextInput
          aria-label={label}
          placeholder={isLabelHidden ? label : undefined}
          placeholderTextColor={colors.muted}
          cursorColor={colors.primary}
          selectionHandleColor={colors.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[
            styles.input,
            isWrapping && styles.wrappingInput,
            props.multiline && styles.multilineInput,
            {color: colors.heading},
            style,
          ]}
          {...(isWrapping && WRAPPING_PROPS)}
          {...props}
        />
        {children}
      </View>
      {note ? (
        <Text
          role={error ? 'alert' : undefined}
          aria-live="polite"
          variant="caption"
          color={error ? 'error' : 'muted'}
          style={styles.note}>
          {note}
        </Text>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {gap: 4},
  field: {
    alignItems: 'center',
    borderRadius: CONTROL_HEIGHT / 2,
    borderWidth: 2,
    flexDirection: 'row',
    gap: 8,
    paddingLeft: 16,
  },
  multilineField: {borderRadius: RADIUS.card},
  input: {
    flex: 1,
    fontFamily: FONTS.regular,
    fontSize: 17,
    minHeight: CONTROL_HEIGHT - 4,
    paddingRight: 16,
  },
  wrappingInput: {paddingVertical: 14},
  multilineInput: {
    minHeight: 132,
    paddingVertical: 12,
    textAlignVertical: 'top',
  },
  note: {paddingHorizontal: 16},
});

export default TextField;
