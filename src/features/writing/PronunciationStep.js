import {useNetworkState} from 'expo-network';
import {SCORES} from '../../domain/pronunciationTips';
import {OFFLINE_ERROR_CODE} from '../../services/api/client';
import {playAnswerHaptic} from '../../services/haptics';
import {useServices} from '../../services/ServicesContext';
import PronunciationNote from './PronunciationNote';
import PronunciationRecorder from './PronunciationRecorder';
import PronunciationScore from './PronunciationScore';
import strings from './strings';
import {usePronunciation} from './usePronunciation';

/** `skipReason` is 'muted', 'denied' or null, and lasts for the session. */
const PronunciationStep = ({
  header,
  result,
  skipReason,
  onSkipReasonChange,
  onScored,
  onNext,
}) => {
  const {recorder} = useServices();
  const {isConnected = true} = useNetworkState();
  const pronunciation = usePronunciation(result.character.syllable, {
    onScored: score => {
      playAnswerHaptic(score === SCORES.correct);
      onScored(score);
    },
    onDenied: () => onSkipReasonChange('denied'),
  });
  const hasUploadFailed = pronunciation.error?.code === OFFLINE_ERROR_CODE;
  const sharedProps = {header, result, onNext};

  if (pronunciation.response) {
    return (
      <PronunciationScore {...sharedProps} pronunciation={pronunciation} />
    );
  }
  if (skipReason === 'muted') {
    return (
      <PronunciationNote
        {...sharedProps}
        icon="microphone-off"
        message={strings.mutedNote}
        action={{
          label: strings.canSpeak,
          onPress: () => onSkipReasonChange(null),
        }}
      />
    );
  }
  if (skipReason === 'denied') {
    const openSettings = () => {
      recorder.openPermissionSettings();
      onSkipReasonChange(null);
    };
    return (
      <PronunciationNote
        {...sharedProps}
        icon="microphone-off"
        message={strings.deniedNote}
        action={{label: strings.openSettings, onPress: openSettings}}
      />
    );
  }
  if (hasUploadFailed || (!isConnected && !pronunciation.isRecording)) {
    return (
      <PronunciationNote
        {...sharedProps}
        icon="wifi-off"
        message={strings.offlineNote}
        action={
          hasUploadFailed && {
            label: strings.resend,
            onPress: pronunciation.resubmitClip,
          }
        }
      />
    );
  }
  return (
    <PronunciationRecorder
      {...sharedProps}
      pronunciation={pronunciation}
      onMute={() => onSkipReasonChange('muted')}
    />
  );
};

export default PronunciationStep;
