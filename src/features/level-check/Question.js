import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Headword from '../../components/Headword';
import Reading from '../../components/Reading';
import Text from '../../components/Text';
import {useIsCompact} from '../../hooks/useIsCompact';
import {
  createBrandCorners,
  MIN_TARGET_SIZE,
  PAGE_MARGIN,
  RADIUS,
} from '../../theme';
import strings from './strings';

const CARD_PADDING = 16;

const Question = ({question: {entry, options}, onAnswer}) => {
  const isCompact = useIsCompact();
  const contentWidth =
    useWindowDimensions().width - 2 * (PAGE_MARGIN + CARD_PADDING);
  return (
    <>
      <Card style={styles.prompt}>
        <Text variant="caption" size={14}>
          {strings.question}
        </Text>
        <Headword
          testID="question-headword"
          item={entry}
          maxWidth={contentWidth}
          maxSize={isCompact ? 60 : 84}
        />
        <Reading
          lang={entry.lang}
          reading={entry.pinyin ?? entry.ipa}
          size={20}
          align="center"
        />
      </Card>
      <View style={styles.options}>
        {options.map(({label, outcome}) => (
          <Button
            key={label}
            testID="question-option"
            variant="outlined"
            label={label}
            style={isCompact && styles.compactOption}
            onPress={() => onAnswer(outcome)}
          />
        ))}
        <Button
          variant="text"
          label={strings.skip}
          onPress={() => onAnswer('skipped')}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  prompt: {
    ...createBrandCorners(RADIUS.hero),
    alignItems: 'center',
    flexGrow: 1,
    justifyContent: 'center',
    padding: CARD_PADDING,
  },
  options: {gap: 8},
  compactOption: {minHeight: MIN_TARGET_SIZE},
});

export default Question;
