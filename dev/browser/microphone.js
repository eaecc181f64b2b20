import {AudioModule} from 'expo-audio';
import {microphone} from '../../src/services/audio/microphone';

/** Records WebM to a blob URL. */
export const browserMicrophone = {
  ...microphone,
  openPermissionSettings: () =>
    window.alert('Allow the microphone in the site settings of the browser.'),
  createRecorder: () =>
    new AudioModule.AudioRecorderWeb({isMeteringEnabled: true}),
  createFilePart: async uri => (await fetch(uri)).blob(),
  deleteFile: uri => URL.revokeObjectURL(uri),
};
