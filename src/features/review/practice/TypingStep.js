import {useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import Card from '../../../components/Card';
import Text from '../../../components/Text';
import {isAcceptedVerdict} from '../../../domain/typedAnswers';
import {useIsCompact} from '../../../hooks/useIsCompact';
import {playAnswerHaptic} from '../../../services/haptics';
import {createBrandCorners, RADIUS} from '../../../theme';
import MeaningPrompt from './MeaningPrompt';
import PracticeCard from './PracticeCard';
import strings from './strings';
import TypingFeedback from './TypingFeedback';
import TypingForm from './TypingForm';

// Smaller than a flashcard's front, so that it stays readable above the keyboard.
const TypingPrompt = ({item}) => {
  const isCompact = useIsCompact();
  return (
    <Card style={styles.card}>
      <ScrollView
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.content}>
        {item.lang === 'zh' ? (
          <>
            <Text
              variant="title"
              size={isCompact ? 36 : 64}
              align="center"
              allowFontScaling={false}
              accessibilityLanguage="zh">
              {item.headword}
            </Text>
            <Text align="center">{item.meaningMn}</Text>
          </>
        ) : (
          <>
            <MeaningPrompt item={item} isSmall={isCompact} />
            <Text variant="caption" size={14} align="center">
              {strings.formatSpellingHint(item.headword)}
            </Text>
          </>
        )}
      </ScrollView>
    </Card>
  );
};

const TypingStep = ({item, onAnswer}) => {
  const [answer, setAnswer] = useState(null);
  const submitAnswer = typedAnswer => {
    playAnswerHaptic(isAcceptedVerdict(typedAnswer.verdict));
    setAnswer(typedAnswer);
  };
  return answer ? (
    <>
      <PracticeCard isRevealed item={item} renderFront={() => null} />
      <TypingFeedback answer={answer} onNext={onAnswer} />
    </>
  ) : (
    <>
      <TypingPrompt item={item} />
      <TypingForm item={item} onSubmit={submitAnswer} />
    </>
  );
};

const styles = StyleSheet.create({
  card: {...createBrandCorners(RADIUS.hero), flex: 1, paddingVertical: 4},
  content: {flexGrow: 1, justifyContent: 'center'},
});

export default TypingStep;
