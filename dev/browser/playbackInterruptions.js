/**
 * A browser rejects `play()` when a clip is stopped before it starts, and expo-audio leaves that
 * promise unhandled.
 */
export const ignorePlaybackInterruptions = () =>
  window.addEventListener('unhandledrejection', event => {
    if (
      event.reason?.name === 'AbortError' &&
      event.reason.message.includes('play()')
    ) {
      event.preventDefault();
    }
  });
