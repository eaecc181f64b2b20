import {Children} from 'react';
import {Text as NativeText, StyleSheet} from 'react-native';
import {FONTS, MAX_FONT_SCALE, TEXT_VARIANTS, useColors} from '../theme';

const HAN_RUN = /([\u3000-\u303f\u3400-\u9fff\uff00-\uffef]+)/;
const LINE_HEIGHT_RATIO = 1.35;

// Splitting on a capturing group puts the Han runs at the odd indexes.
const applyHanFont = child =>
  typeof child === 'string' && HAN_RUN.test(child)
    ? child.split(HAN_RUN).map((run, index) =>
        index % 2 === 1 ? (
          <NativeText key={index} style={styles.han}>
            {run}
          </NativeText>
        ) : (
          run
        ),
      )
    : child;

/** `color` is the name of a colour token. Han characters get the bundled Chinese font. */
const Text = ({
  variant = 'body',
  color,
  size,
  align,
  style,
  children,
  ...props
}) => {
  const colors = useColors();
  const defaults = TEXT_VARIANTS[variant];
  const fontSize = size ?? defaults.size;
  const variantStyle = {
    color: colors[color ?? defaults.color],
    fontFamily: defaults.fontFamily,
    fontSize,
    lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO),
    textAlign: align,
  };
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[variantStyle, style]}
      {...props}>
      {Children.map(children, applyHanFont)}
    </NativeText>
  );
};

const styles = StyleSheet.create({
  han: {fontFamily: FONTS.han},
});

export default Text;
