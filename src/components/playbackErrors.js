import {Platform} from 'react-native';
import strings from './strings';

/** Returns the `{title, message}` that explain an error of the audio service. */
export const describePlaybackError = ({code}) =>
  code in strings.missingVoiceTitles
    ? {
        title: strings.missingVoiceTitles[code],
        message: Platform.select(strings.voiceInstructions),
      }
    : {title: strings.playbackFailed, message: strings.playbackFailedHint};
