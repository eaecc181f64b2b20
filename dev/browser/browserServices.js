import {createAccountDatabases} from '../../src/services/accountDatabase';
import {createAudioService} from '../../src/services/audio/audioService';
import {clipPlayer} from '../../src/services/audio/clipPlayer';
import {createPopupAuthBrowser} from './authBrowser';
import {country} from './country';
import {createRecorderService} from '../../src/services/audio/recorderService';
import {createFilePicker} from '../../src/services/filePicker';
import {installDictionary} from './dictionaryFile';
import {browserMicrophone} from './microphone';
import {browserVoice} from './systemVoice';
import {sharing} from './sharing';
import {tokenStorage} from './tokenStorage';

/** Creates stand-ins for the device services that do not work in a browser. */
export const createBrowserServices = () => ({
  accountDatabases: createAccountDatabases(installDictionary),
  audio: createAudioService({systemVoice: browserVoice, clipPlayer}),
  authBrowser: createPopupAuthBrowser(),
  country,
  recorder: createRecorderService({microphone: browserMicrophone, clipPlayer}),
  filePicker: createFilePicker(asset => asset.file.text()),
  sharing,
  tokenStorage,
});
