import * as Speech from 'expo-speech';
import {Platform} from 'react-native';
import {systemVoice} from './systemVoice';

jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
}));

test.each([
  ['zh', 'zh-CN', true],
  ['zh', 'cmn-TW', true],
  ['zh', 'zh-HK', false],
  ['zh', 'en-US', false],
  ['en', 'en-GB', true],
])('hasVoice(%p) with a %s voice is %p', async (lang, language, expected) => {
  Speech.getAvailableVoicesAsync.mockResolvedValue([{language}]);
  expect(await systemVoice.hasVoice(lang)).toBe(expected);
});

test('a phone without a speech engine has no voice', async () => {
  Speech.getAvailableVoicesAsync.mockRejectedValue(new Error('no engine'));
  expect(await systemVoice.hasVoice('en')).toBe(false);
});

test('the language tag has a region only on iOS', () => {
  systemVoice.speakText('你好', 'zh');
  expect(Speech.speak.mock.lastCall[1].language).toBe(
    Platform.select({android: 'zh', ios: 'zh-CN'}),
  );
});

test.each([
  ['onDone', true],
  ['onStopped', true],
  ['onError', false],
])('after %s, speakText resolves to %p', async (callbackName, expected) => {
  Speech.speak.mockImplementationOnce((_, options) => options[callbackName]());
  expect(await systemVoice.speakText('hello', 'en')).toBe(expected);
});
