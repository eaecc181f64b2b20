import {StyleSheet, View} from 'react-native';
import AudioButton from '../../../components/AudioButton';
import Text from '../../../components/Text';
import {getCurrentQuestion} from '../../../domain/games/questions';
import {listToneClips, TONES} from '../../../domain/games/tone';
import {NEUTRAL_TONE} from '../../../domain/pinyin';
import {useIsCompact} from '../../../hooks/useIsCompact';
import {GAP, MIN_TARGET_SIZE, RADIUS, useColors} from '../../../theme';
import GameLayout from '../session/GameLayout';
import {useTrigger} from '../session/useTrigger';
import strings from '../strings';
import Tile, {getTileStatus} from './Tile';
import ToneFeedback from './ToneFeedback';
import ToneLabel from './ToneLabel';

const RING_WIDTH = 11;

const ReplayButton = ({playAudio}) => {
  const ringStyle = [styles.ring, {backgroundColor: useColors().brand}];
  return (
    <View style={styles.replay}>
      <View style={[ringStyle, {inset: 0}]} />
      <View style={[ringStyle, {inset: RING_WIDTH}]} />
      <AudioButton
        playAudio={playAudio}
        label={strings.replay}
        color="onPrimary"
        background="primary"
        size={useIsCompact() ? 88 : 104}
      />
    </View>
  );
};

const ToneOption = ({session: {state, dispatch}, question, tone}) => {
  const isCompact = useIsCompact();
  const isNeutral = tone === NEUTRAL_TONE;
  const fullToneHeight = isCompact ? 60 : 88;
  return (
    <Tile
      status={getTileStatus(state, tone, tone === question.tone)}
      aria-label={strings.formatTone(tone)}
      onPress={() => dispatch({type: 'select', tone})}
      style={[
        styles.option,
        {height: isNeutral ? MIN_TARGET_SIZE + 4 : fullToneHeight},
      ]}
      contentStyle={styles.optionContent}>
      <ToneLabel
        letters={question.letters}
        tone={tone}
        size={isCompact || isNeutral ? 20 : 25}
      />
      {isNeutral && (
        <Text color="muted" size={15} maxFontSizeMultiplier={1.3}>
          {strings.formatTone(tone)}
        </Text>
      )}
    </Tile>
  );
};

const ToneBoard = ({session}) => {
  const {state, isPaused, playSound} = session;
  const isCompact = useIsCompact();
  const question = getCurrentQuestion(state);
  const playQuestion = audio =>
    audio.playClips(listToneClips(question, question.tone));
  useTrigger(!isPaused && question, () => playSound(playQuestion));
  return (
    <GameLayout
      session={session}
      count={state.total}
      totalCount={state.questions.length}
      title={
        question.leadingClipNames.length > 0
          ? strings.secondToneTitle
          : strings.toneTitle
      }
      footer={
        state.feedback && <ToneFeedback session={session} question={question} />
      }>
      {!(isCompact && state.feedback) && (
        <ReplayButton playAudio={playQuestion} />
      )}
      <View style={styles.options}>
        {TONES.map(tone => (
          <ToneOption
            key={tone}
            session={session}
            question={question}
            tone={tone}
          />
        ))}
      </View>
    </GameLayout>
  );
};

const styles = StyleSheet.create({
  replay: {alignSelf: 'center', padding: 2 * RING_WIDTH},
  ring: {borderRadius: RADIUS.pill, opacity: 0.15, position: 'absolute'},
  options: {flexDirection: 'row', flexWrap: 'wrap', gap: GAP},
  option: {flexBasis: '40%', flexGrow: 1},
  optionContent: {borderRadius: RADIUS.card, flexDirection: 'row', gap: 10},
});

export default ToneBoard;
