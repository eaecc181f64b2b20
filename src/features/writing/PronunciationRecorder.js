import {View} from 'react-native';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import LevelMeter from './LevelMeter';
import strings from './strings';
import WrittenCharacter from './WrittenCharacter';

const getButtonProps = (pronunciation, isListening) => {
  if (isListening) {
    return {
      variant: 'danger',
      icon: 'stop',
      label: strings.stop,
      onPress: pronunciation.stopRecording,
    };
  }
  if (pronunciation.isScoring) {
    return {label: strings.scoring, isLoading: true};
  }
  return {
    icon: 'microphone',
    label: pronunciation.error ? strings.recordAgain : strings.record,
    isLoading: pronunciation.isRecording,
    onPress: pronunciation.startRecording,
  };
};

const PronunciationRecorder = ({
  header,
  result,
  pronunciation,
  onMute,
  onNext,
}) => {
  const {levels, isRecording, isScoring, error} = pronunciation;
  // The first level arrives once the permission is granted and the microphone is open.
  const isListening = isRecording && levels.length > 0;
  return (
    <Screen
      isScrollable={false}
      header={header}
      footer={
        <>
          <Button {...getButtonProps(pronunciation, isListening)} />
          <Button
            variant="text"
            label={error ? strings.skipPronunciation : strings.cannotSpeak}
            disabled={isRecording || isScoring}
            onPress={error ? onNext : onMute}
          />
        </>
      }>
      <WrittenCharacter result={result} isAudioDisabled={isRecording} />
      {error ? (
        <ErrorBanner error={error} />
      ) : (
        <View>
          <LevelMeter levels={levels} />
          <Text aria-live="polite" color="muted" align="center">
            {isScoring && strings.recorded}
            {isListening && strings.listening}
            {!isScoring && !isListening && strings.speakPrompt}
          </Text>
        </View>
      )}
    </Screen>
  );
};

export default PronunciationRecorder;
