import {requestRecordingPermissionsAsync, setAudioModeAsync} from 'expo-audio';
import {Platform} from 'react-native';
import {clipPlayer} from './clipPlayer';
import {microphone} from './microphone';
import {createRecorderService, MAX_LEVEL_COUNT} from './recorderService';

jest.mock('expo-audio', () => ({
  ...jest.requireActual('expo-audio/build/RecordingConstants'),
  AudioModule: {AudioRecorder: jest.fn()},
  requestRecordingPermissionsAsync: jest.fn(async () => ({granted: true})),
  setAudioModeAsync: jest.fn(),
}));
jest.useFakeTimers();

const {AudioRecorder} = jest.requireMock('expo-audio').AudioModule;
const CLIP_URI = 'file:///cache/recording.m4a';
const nativeRecorder = {
  uri: CLIP_URI,
  prepareToRecordAsync: jest.fn(),
  record: jest.fn(),
  stop: jest.fn(),
  release: jest.fn(),
  getStatus: () => ({metering: -160}),
};
const deleteFile = jest.fn();
const onLevel = jest.fn();
let service;

beforeEach(() => {
  AudioRecorder.mockImplementation(() => nativeRecorder);
  service = createRecorderService({
    microphone: {...microphone, deleteFile},
    clipPlayer,
  });
});

const recordFullClip = async () => {
  const [clip] = await Promise.all([
    service.recordClip(onLevel),
    jest.advanceTimersByTimeAsync(3000),
  ]);
  return clip;
};

const listRecordingModes = () =>
  setAudioModeAsync.mock.calls.map(([mode]) => mode.allowsRecording);

test('the recorder is configured for mono AAC in an .m4a file', async () => {
  await recordFullClip();
  expect(AudioRecorder.mock.calls[0][0]).toMatchObject({
    extension: '.m4a',
    numberOfChannels: 1,
    ...Platform.select({
      android: {outputFormat: 'mpeg4', audioEncoder: 'aac'},
      ios: {outputFormat: 'aac '},
    }),
  });
});

test('recording stops after 3 s with a full meter', async () => {
  await recordFullClip();
  expect(nativeRecorder.stop).toHaveBeenCalledTimes(1);
  expect(onLevel.mock.calls).toEqual(Array(MAX_LEVEL_COUNT).fill([0]));
});

test('the playback session is restored after a recording', async () => {
  await recordFullClip();
  expect(listRecordingModes()).toEqual([true, false]);
});

test('the playback session is restored after a failure', async () => {
  nativeRecorder.prepareToRecordAsync.mockRejectedValueOnce(
    new Error('microphone is in use'),
  );
  await expect(service.recordClip(onLevel)).rejects.toMatchObject({
    code: 'recording_failed',
  });
  expect(listRecordingModes()).toEqual([true, false]);
});

test('a denied permission records nothing', async () => {
  requestRecordingPermissionsAsync.mockResolvedValueOnce({granted: false});
  await expect(service.recordClip(onLevel)).rejects.toMatchObject({
    code: 'microphone_denied',
  });
  expect(nativeRecorder.record).not.toHaveBeenCalled();
});

test('a new recording deletes the previous file', async () => {
  await recordFullClip();
  await recordFullClip();
  expect(deleteFile.mock.calls).toEqual([[CLIP_URI]]);
});

test('discardClip stops a recording and deletes its file', async () => {
  service.recordClip(onLevel);
  await jest.advanceTimersByTimeAsync(500);
  service.discardClip();
  await jest.advanceTimersByTimeAsync(100);
  expect(nativeRecorder.stop).toHaveBeenCalledTimes(1);
  expect(deleteFile).toHaveBeenCalledWith(CLIP_URI);
});
