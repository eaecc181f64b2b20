import {StyleSheet, View} from 'react-native';
import AudioButton from '../../components/AudioButton';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import IconBadge from '../../components/IconBadge';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import {getTone, toMarkedSyllable} from '../../domain/pinyin';
import {SCORES, selectTipName} from '../../domain/pronunciationTips';
import {useIsCompact} from '../../hooks/useIsCompact';
import {CONTROL_HEIGHT, createBrandCorners, GAP, RADIUS} from '../../theme';
import ChartLegendItem from './ChartLegendItem';
import PitchChart from './PitchChart';
import strings from './strings';
import SyllableButton from './SyllableButton';

const BADGES = {
  [SCORES.correct]: {icon: 'check-bold', color: 'green'},
  [SCORES.wrongTone]: {icon: 'sine-wave', color: 'yellow'},
  [SCORES.wrongSyllable]: {icon: 'ear-hearing', color: 'coral'},
};

const PronunciationScore = ({
  header,
  result: {character},
  pronunciation: {response, clip, startRecording},
  onNext,
}) => {
  const isCompact = useIsCompact();
  const {score, heardSyllable, heardTone, pitchCurve} = response;
  const isCorrect = score === SCORES.correct;
  const nextAction = {label: strings.next, onPress: onNext};
  const retryAction = {
    icon: 'microphone',
    label: strings.recordAgain,
    onPress: startRecording,
  };
  const characterLabel = (
    <Text
      size={isCompact ? 40 : 104}
      color="heading"
      align="center"
      allowFontScaling={false}>
      {character.char}
    </Text>
  );
  return (
    <Screen
      header={header}
      footer={
        <>
          <Button
            variant={isCorrect ? 'success' : 'primary'}
            {...(isCorrect ? nextAction : retryAction)}
          />
          <Button variant="text" {...(isCorrect ? retryAction : nextAction)} />
        </>
      }>
      <View style={styles.heading}>
        <IconBadge size={CONTROL_HEIGHT} {...BADGES[score]} />
        <View accessible role="alert" style={styles.titles}>
          <Text variant="title">{strings.formatScore(score)}</Text>
          <Text>{strings.scoreTitles[score]}</Text>
        </View>
        {isCompact && characterLabel}
      </View>
      <Card style={styles.card}>
        {!isCompact && characterLabel}
        <PitchChart
          tone={getTone(character.syllable)}
          pitchCurve={pitchCurve}
        />
        <View style={styles.legend}>
          <ChartLegendItem
            label={strings.expected}
            color="brand"
            syllable={character.syllable}>
            <SyllableButton
              character={character}
              label={strings.playExpected}
            />
          </ChartLegendItem>
          <ChartLegendItem
            label={strings.heard}
            color="heading"
            syllable={toMarkedSyllable(`${heardSyllable}${heardTone}`)}>
            <AudioButton
              icon="play"
              label={strings.playRecording}
              playAudio={audio => audio.playRecording(clip.uri)}
            />
          </ChartLegendItem>
        </View>
      </Card>
      <Banner
        icon="lightbulb-on-outline"
        message={strings.tips[selectTipName(character.syllable, response)]}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  heading: {alignItems: 'center', flexDirection: 'row', gap: GAP},
  titles: {flex: 1},
  card: {
    ...createBrandCorners(RADIUS.hero),
    flexGrow: 1,
    gap: 8,
    justifyContent: 'space-evenly',
  },
  legend: {flexDirection: 'row'},
});

export default PronunciationScore;
