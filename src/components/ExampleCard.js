import {StyleSheet, View} from 'react-native';
import {findHeadwordRanges} from '../domain/headwordRanges';
import {formatSentence} from '../domain/sentenceTiles';
import {useIsCompact} from '../hooks/useIsCompact';
import {createBrandCorners, RADIUS, useColors} from '../theme';
import AudioButton from './AudioButton';
import strings from './strings';
import Text from './Text';

const SENTENCE_SIZES = {zh: 21, en: 18};
const COMPACT_SENTENCE_SIZES = {zh: 18, en: 16};

const HighlightedSentence = ({item, text}) => {
  const size = (useIsCompact() ? COMPACT_SENTENCE_SIZES : SENTENCE_SIZES)[
    item.lang
  ];
  // Consecutive boundaries alternate between plain text and the headword.
  const boundaries = [0, ...findHeadwordRanges(text, item).flat()];
  return (
    <Text size={size} accessibilityLanguage={item.lang}>
      {boundaries.map((start, index) => (
        <Text
          key={index}
          size={size}
          color={index % 2 === 1 ? 'primary' : 'heading'}
          variant={index % 2 === 1 ? 'label' : 'body'}>
          {text.slice(start, boundaries[index + 1])}
        </Text>
      ))}
    </Text>
  );
};

/** An example of the study item `item`, with its headword highlighted. Sits on a Card. */
const ExampleCard = ({item, example}) => {
  const colors = useColors();
  const text = formatSentence(example.text, item.lang);
  return (
    <View style={[styles.container, {backgroundColor: colors.background}]}>
      <View style={styles.lines}>
        <HighlightedSentence item={item} text={text} />
        {example.pinyin && (
          <Text variant="reading" size={13} color="muted">
            {example.pinyin}
          </Text>
        )}
        {example.mn ? <Text size={15}>{example.mn}</Text> : null}
      </View>
      <AudioButton
        label={strings.listenToExample}
        background="background"
        playAudio={audio => audio.playSentence({lang: item.lang, text})}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    ...createBrandCorners(RADIUS.card),
    alignItems: 'center',
    flexDirection: 'row',
    paddingLeft: 16,
    paddingVertical: 12,
  },
  lines: {flex: 1, gap: 2},
});

export default ExampleCard;
