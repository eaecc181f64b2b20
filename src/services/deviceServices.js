import {createAccountDatabases} from './accountDatabase';
import {createAudioService} from './audio/audioService';
import {clipPlayer} from './audio/clipPlayer';
import {microphone} from './audio/microphone';
import {createRecorderService} from './audio/recorderService';
import {systemVoice} from './audio/systemVoice';
import {createAuthBrowser} from './authBrowser';
import {country} from './country';
import {installDictionary} from './dictionaryFile';
import {createFilePicker, readAssetText} from './filePicker';
import {sharing} from './sharing';
import {tokenStorage} from './tokenStorage';

/** Creates the services that need the phone alone, and no account with an outside party. */
export const createDeviceServices = () => ({
  accountDatabases: createAccountDatabases(installDictionary),
  audio: createAudioService({systemVoice, clipPlayer}),
  authBrowser: createAuthBrowser(),
  country,
  recorder: createRecorderService({microphone, clipPlayer}),
  filePicker: createFilePicker(readAssetText),
  sharing,
  tokenStorage,
});
