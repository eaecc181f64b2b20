import * as Speech from 'expo-speech';
import {Platform} from 'react-native';

// Android passes the tag to Locale(language), which does not accept a region.
const LANGUAGE_TAGS = Platform.select({
  android: {zh: 'zh', en: 'en'},
  default: {zh: 'zh-CN', en: 'en-US'},
});
// The voices of Hong Kong and Macau speak Cantonese.
const VOICE_LANGUAGE_PATTERNS = {zh: /^(zh|cmn)\b(?!.*(HK|MO))/, en: /^en\b/};
const SPEECH_RATE = 0.9;

/** The phone's own text-to-speech. */
export const systemVoice = {
  hasVoice: async lang => {
    const voices = await Speech.getAvailableVoicesAsync().catch(() => []);
    return voices.some(voice =>
      VOICE_LANGUAGE_PATTERNS[lang].test(voice.language),
    );
  },

  /** Resolves to false if speaking fails, as with a listed voice that is not downloaded. */
  speakText: (text, lang) =>
    new Promise(resolve => {
      Speech.speak(text, {
        language: LANGUAGE_TAGS[lang],
        rate: SPEECH_RATE,
        onDone: () => resolve(true),
        onStopped: () => resolve(true),
        onError: () => resolve(false),
      });
    }),

  stopSpeaking: () => Speech.stop(),
};
