import {View} from 'react-native';
import AudioButton from '../../../components/AudioButton';
import Text from '../../../components/Text';
import {getSolution} from '../../../domain/games/sentence';
import FeedbackPanel from '../session/FeedbackPanel';
import {useTrigger} from '../session/useTrigger';
import strings from '../strings';

/** Shows and speaks the finished sentence. */
const SentenceFeedback = ({session}) => {
  const {state, round, playSound} = session;
  const {text, pinyin} = getSolution(state);
  const playSentence = audio => audio.playSentence({lang: round.lang, text});
  useTrigger(text, () => playSound(playSentence));
  return (
    <FeedbackPanel
      session={session}
      details={
        !state.feedback.isCorrect && (
          <Text size={14}>{`${strings.correctAnswer}:`}</Text>
        )
      }
      accessory={
        <AudioButton
          playAudio={playSentence}
          label={strings.listenToSentence}
          background="surface"
        />
      }>
      <View>
        <Text size={18} color="heading" accessibilityLanguage={round.lang}>
          {text}
        </Text>
        {pinyin && (
          <Text variant="reading" size={13}>
            {pinyin}
          </Text>
        )}
      </View>
    </FeedbackPanel>
  );
};

export default SentenceFeedback;
