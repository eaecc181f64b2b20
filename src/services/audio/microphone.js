import {
  AudioModule,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import {File} from 'expo-file-system';
import {Linking, Platform} from 'react-native';

// Mono AAC, 24 KB for 3 s. The native constructor takes the platform's options at the top level.
// HIGH_QUALITY selects AAC on both platforms; LOW_QUALITY selects AMR on Android.
const RECORDING_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY[Platform.OS],
  extension: '.m4a',
  sampleRate: 44100,
  numberOfChannels: 1,
  bitRate: 64000,
  isMeteringEnabled: true,
};

export const microphone = {
  requestPermission: async () =>
    (await requestRecordingPermissionsAsync()).granted,

  openPermissionSettings: () => Linking.openSettings(),

  enableRecording: () =>
    setAudioModeAsync({
      playsInSilentMode: true,
      allowsRecording: true,
      interruptionMode: 'doNotMix',
    }),

  // eslint-disable-next-line import/namespace -- The native module defines its classes at run time.
  createRecorder: () => new AudioModule.AudioRecorder(RECORDING_OPTIONS),

  createFilePart: async uri => ({uri, name: 'clip.m4a', type: 'audio/mp4'}),

  deleteFile: uri => new File(uri).delete(),
};
