// Renders marked's tokens with the app's Text, which gives Han characters their font. Unsupported
// syntax, such as HTML, links and images, is shown as typed.
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {MarkedLexer} from 'react-native-marked';
import Text from '../../components/Text';
import {createBrandCorners, useColors} from '../../theme';

const EXAMPLE_FONT_SCALE = 1.2;
const GLOSS_FONT_SCALE = 0.93;

const createInlineProps = fontSize => ({
  strong: {variant: 'readingBold', color: 'primary'},
  em: {color: 'muted', size: Math.round(fontSize * GLOSS_FONT_SCALE)},
  del: {color: 'error', style: styles.deleted},
});

const renderText = (tokens, textProps, context, key) => (
  <Text key={key} {...textProps}>
    {tokens.map((token, index) => {
      const inlineProps = context.inlineProps[token.type];
      if (inlineProps) {
        const nestedProps = {
          ...textProps,
          style: styles.nested,
          ...inlineProps,
        };
        return renderText(token.tokens, nestedProps, context, index);
      }
      if (token.type === 'br') {
        return '\n';
      }
      return token.type === 'escape' ? token.text : token.raw;
    })}
  </Text>
);

const renderBlock = (token, textProps, context) => {
  switch (token.type) {
    case 'paragraph':
    case 'text':
      return renderText(token.tokens, textProps, context);
    case 'heading':
      return renderText(
        token.tokens,
        {...textProps, variant: 'readingBold', color: 'heading'},
        context,
      );
    case 'blockquote':
      return (
        <View style={[styles.example, context.exampleStyle]}>
          {renderBlocks(token.tokens, context.exampleProps, context)}
        </View>
      );
    case 'list':
      return token.items.map((item, index) => (
        <View key={index} style={styles.listItem}>
          <Text {...textProps} variant="readingBold" color="primary">
            {token.ordered ? `${token.start + index}.` : '•'}
          </Text>
          <View style={styles.listContent}>
            {renderBlocks(item.tokens, textProps, context)}
          </View>
        </View>
      ));
    default:
      return <Text {...textProps}>{token.raw.trim()}</Text>;
  }
};

const renderBlocks = (tokens, textProps, context) =>
  tokens
    .filter(token => token.type !== 'space')
    .map((token, index) => (
      <View key={index} style={styles.block}>
        {renderBlock(token, textProps, context)}
      </View>
    ));

const ReelMarkdown = ({source, fontSize}) => {
  const colors = useColors();
  const spacing = Math.round(fontSize * 0.6);
  const textProps = {variant: 'reading', size: fontSize};
  const context = {
    inlineProps: createInlineProps(fontSize),
    exampleProps: {
      ...textProps,
      color: 'heading',
      size: Math.round(fontSize * EXAMPLE_FONT_SCALE),
    },
    exampleStyle: {
      backgroundColor: colors.background,
      paddingVertical: spacing,
    },
  };
  return (
    <View style={{gap: spacing}}>
      {renderBlocks(MarkedLexer(source), textProps, context)}
    </View>
  );
};

const styles = StyleSheet.create({
  block: {gap: 4},
  // A nested Text inherits the line height, so that a smaller span does not clip its line.
  nested: {lineHeight: undefined},
  deleted: {textDecorationLine: 'line-through'},
  example: {...createBrandCorners(16), gap: 4, paddingHorizontal: 12},
  listItem: {flexDirection: 'row', gap: 8},
  listContent: {flex: 1},
});

export default memo(ReelMarkdown);
