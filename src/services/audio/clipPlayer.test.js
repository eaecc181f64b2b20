import {createAudioPlayer, setAudioModeAsync} from 'expo-audio';
import {clipPlayer} from './clipPlayer';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(() => ({
    addListener: jest.fn(),
    pause: jest.fn(),
    play: jest.fn(),
    release: jest.fn(),
    remove: jest.fn(),
  })),
  setAudioModeAsync: jest.fn(),
}));

jest.useFakeTimers();

const startPlayback = () => {
  const controller = new AbortController();
  const playback = clipPlayer.playSources([1, 2], controller.signal);
  const players = createAudioPlayer.mock.results.map(result => result.value);
  return {controller, playback, players};
};

test('playback is enabled in silent mode', async () => {
  await clipPlayer.enablePlayback();
  expect(setAudioModeAsync.mock.lastCall[0].playsInSilentMode).toBe(true);
});

test('a clip starts when the previous one finishes', async () => {
  const {players} = startPlayback();
  await jest.advanceTimersByTimeAsync(0);
  expect(players[1].play).not.toHaveBeenCalled();
  for (const player of players) {
    player.addListener.mock.lastCall[1]({didJustFinish: true});
    await jest.advanceTimersByTimeAsync(0);
  }
  expect(players[1].play).toHaveBeenCalledTimes(1);
});

test('an abort skips the remaining clips and releases each player', async () => {
  const {controller, playback, players} = startPlayback();
  controller.abort();
  await playback;
  expect(players[1].play).not.toHaveBeenCalled();
  players.forEach(player => expect(player.release).toHaveBeenCalled());
});

test('a clip that never finishes times out', async () => {
  const {playback} = startPlayback();
  jest.runOnlyPendingTimers();
  await expect(playback).rejects.toThrow('playback did not finish');
});
