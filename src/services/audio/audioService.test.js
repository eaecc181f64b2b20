import {createAudioService} from './audioService';

jest.mock('../../../assets/generated/syllableClips', () => ({
  zhi1: 'zhi1',
  ni2: 'ni2',
  hao3: 'hao3',
}));

const HELLO = {lang: 'zh', headword: '你好', reading: 'nǐ hǎo'};

const createTestService = ({hasVoice, canSpeak = true}) => {
  const systemVoice = {
    hasVoice: async () => hasVoice,
    speakText: jest.fn(async () => canSpeak),
    stopSpeaking: jest.fn(),
  };
  const clipPlayer = {enablePlayback: jest.fn(), playSources: jest.fn()};
  return {
    ...createAudioService({systemVoice, clipPlayer}),
    ...systemVoice,
    listPlayedClips: () =>
      clipPlayer.playSources.mock.calls.flatMap(([clips]) => clips),
  };
};

test('a word uses the system voice when there is one', async () => {
  const service = createTestService({hasVoice: true});
  await service.playWord(HELLO);
  expect([service.speakText.mock.calls, service.listPlayedClips()]).toEqual([
    [['你好', 'zh']],
    [],
  ]);
});

test.each([{hasVoice: false}, {hasVoice: true, canSpeak: false}])(
  'with %j a Chinese word plays its clips, with tone sandhi',
  async options => {
    const service = createTestService(options);
    await service.playWord(HELLO);
    expect(service.listPlayedClips()).toEqual(['ni2', 'hao3']);
  },
);

test('a character with several readings plays the clip of its own reading', async () => {
  const service = createTestService({hasVoice: true});
  await service.playWord({
    lang: 'zh',
    headword: '只',
    reading: 'zhī',
    hasSeveralReadings: true,
  });
  expect(service.listPlayedClips()).toEqual(['zhi1']);
});

test('an English word with no voice reports the missing voice', async () => {
  const playback = createTestService({hasVoice: false}).playWord({
    lang: 'en',
    headword: 'day',
    reading: 'deɪ',
  });
  await expect(playback).rejects.toMatchObject({code: 'voice_missing_en'});
});
