import {CodedError} from '../../domain/CodedError';

const MAX_DURATION_MS = 3000;
const METERING_INTERVAL_MS = 100;
const SILENCE_DECIBELS = -55;

/** The number of `onLevel` calls in a recording of the maximum duration. */
export const MAX_LEVEL_COUNT = MAX_DURATION_MS / METERING_INTERVAL_MS;
export const MICROPHONE_DENIED_CODE = 'microphone_denied';

/** Converts dBFS to a level from 0 to 1. */
const convertDecibels = (decibels = SILENCE_DECIBELS) =>
  Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));

/** Reports levels until MAX_DURATION_MS has elapsed or `signal` aborts. */
const monitorRecording = async (recorder, {signal, onLevel}) => {
  const deadline = performance.now() + MAX_DURATION_MS;
  while (!signal.aborted && performance.now() < deadline) {
    onLevel(convertDecibels(recorder.getStatus().metering));
    const delayMs = Math.min(
      METERING_INTERVAL_MS,
      deadline - performance.now(),
    );
    await new Promise(resolve => setTimeout(resolve, delayMs));
  }
};

/** Records short clips. Only the latest clip's file is kept, until `discardClip`. */
export const createRecorderService = ({microphone, clipPlayer}) => {
  let recording = new AbortController();
  let latestClip = null;

  const recordFile = async options => {
    const recorder = microphone.createRecorder();
    try {
      await microphone.enableRecording();
      await recorder.prepareToRecordAsync();
      recorder.record();
      await monitorRecording(recorder, options);
      await recorder.stop();
      return recorder.uri;
    } catch (error) {
      throw new CodedError('recording_failed', error.message);
    } finally {
      recorder.release();
      await clipPlayer.enablePlayback();
    }
  };

  const createClip = async options => {
    if (!(await microphone.requestPermission())) {
      throw new CodedError(
        MICROPHONE_DENIED_CODE,
        'microphone permission is denied',
      );
    }
    const uri = await recordFile(options);
    return {uri, filePart: await microphone.createFilePart(uri)};
  };

  const discardClip = async () => {
    recording.abort();
    const clip = latestClip;
    latestClip = null;
    // A failed recording has no file, and `recordClip` has already rejected with its error.
    await clip?.then(({uri}) => microphone.deleteFile(uri)).catch(() => {});
  };

  return {
    discardClip,
    openPermissionSettings: microphone.openPermissionSettings,
    stopRecording: () => recording.abort(),

    /** Resolves to `{uri, filePart}` when recording ends. `onLevel` receives values from 0 to 1. */
    recordClip: onLevel => {
      const discarded = discardClip();
      recording = new AbortController();
      const {signal} = recording;
      latestClip = discarded.then(() => createClip({signal, onLevel}));
      return latestClip;
    },
  };
};
