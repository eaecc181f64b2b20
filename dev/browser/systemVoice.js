import {systemVoice} from '../../src/services/audio/systemVoice';

// expo-speech never resolves its voice list in a browser that has no voices.
export const browserVoice = {
  ...systemVoice,
  hasVoice: async lang =>
    window.speechSynthesis.getVoices().length > 0 && systemVoice.hasVoice(lang),
};
