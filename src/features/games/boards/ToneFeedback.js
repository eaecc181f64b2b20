import {StyleSheet, View} from 'react-native';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import Reading from '../../../components/Reading';
import Text from '../../../components/Text';
import {getMeaningLabel} from '../../../domain/games/glosses';
import {listToneClips} from '../../../domain/games/tone';
import {RADIUS} from '../../../theme';
import FeedbackPanel from '../session/FeedbackPanel';
import {useTrigger} from '../session/useTrigger';
import strings from '../strings';
import ToneLabel from './ToneLabel';

const ToneSample = ({session, question, tone, caption}) => (
  <Card
    aria-label={`${caption}: ${strings.formatTone(tone)}`}
    onPress={() =>
      session.playSound(audio => audio.playClips(listToneClips(question, tone)))
    }
    style={styles.sample}>
    <View style={styles.row}>
      <Icon name="volume-high" color="primary" size={18} />
      <Text variant="caption" maxFontSizeMultiplier={1.15}>
        {caption}
      </Text>
    </View>
    <View style={styles.row}>
      <ToneLabel letters={question.letters} tone={tone} size={18} />
    </View>
  </Card>
);

/** Shows the word. After a miss it plays the chosen tone and the right one, and offers both again. */
const ToneFeedback = ({session, question}) => {
  const {feedback, selection} = session.state;
  const {item} = question;
  const samples = [
    {tone: selection[0], caption: strings.yourAnswer},
    {tone: question.tone, caption: strings.correctAnswer},
  ];
  useTrigger(!feedback.isCorrect, () =>
    session.playSound(audio =>
      audio.playClips(
        samples.flatMap(({tone}) => listToneClips(question, tone)),
      ),
    ),
  );
  return (
    <FeedbackPanel
      session={session}
      details={
        <Text size={15}>
          {`${item.headword} `}
          <Reading lang={item.lang} reading={item.reading} size={15} />
          {` · ${getMeaningLabel(item)}`}
        </Text>
      }>
      {!feedback.isCorrect && (
        <View style={styles.samples}>
          {samples.map(sample => (
            <ToneSample
              key={sample.tone}
              session={session}
              question={question}
              {...sample}
            />
          ))}
        </View>
      )}
    </FeedbackPanel>
  );
};

const styles = StyleSheet.create({
  samples: {flexDirection: 'row', gap: 8},
  sample: {
    alignItems: 'center',
    borderRadius: RADIUS.button,
    flex: 1,
    padding: 6,
  },
  row: {alignItems: 'center', flexDirection: 'row', gap: 6},
});

export default ToneFeedback;
