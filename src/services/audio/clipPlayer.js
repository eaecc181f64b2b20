import {createAudioPlayer, setAudioModeAsync} from 'expo-audio';

// Longer than any clip or recording, so that only a player that never finishes reaches it.
const PLAYBACK_TIMEOUT_MS = 8000;

const playToEnd = (player, signal) =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(
      () =>
        reject(
          new Error(`playback did not finish in ${PLAYBACK_TIMEOUT_MS} ms`),
        ),
      PLAYBACK_TIMEOUT_MS,
    );
    const finishPlayback = () => {
      clearTimeout(timer);
      resolve();
    };
    signal.addEventListener('abort', finishPlayback);
    player.addListener('playbackStatusUpdate', status => {
      if (status.didJustFinish) {
        finishPlayback();
      }
    });
    player.play();
  });

export const clipPlayer = {
  /** Makes clips and the system voice audible with the iPhone's silent switch on. */
  enablePlayback: () =>
    setAudioModeAsync({
      playsInSilentMode: true,
      allowsRecording: false,
      interruptionMode: 'mixWithOthers',
    }),

  /** Plays expo-audio `sources` in order, until `signal` aborts. All load first, to avoid gaps. */
  playSources: async (sources, signal) => {
    // By default iOS deactivates the session 100 ms after a pause, which would stop a new recording.
    const players = sources.map(source =>
      createAudioPlayer(source, {keepAudioSessionActive: true}),
    );
    try {
      for (const player of players) {
        if (!signal.aborted) {
          await playToEnd(player, signal);
        }
      }
    } finally {
      for (const player of players) {
        player.pause();
        player.remove();
        player.release();
      }
    }
  },
};
