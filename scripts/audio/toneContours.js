const FRAME_DURATION = 0.01;
const MAX_MEAN_ERROR_SEMITONES = 0.75;

// The analysis window and the fade-out leave the last frames unmeasured.
const MAX_MISSING_FRAME_COUNT = 5;

// The pitch tracker places the voicing onset within three frames.
const ONSET_LAGS = [-3, -2, -1, 0, 1, 2, 3];

/**
 * Per tone: evenly spaced pitch values in Hz, and the duration in seconds and
 * RMS level of the voiced part. Tones 1 to 4 are 55, 35, 214 and 51 in Chao
 * tone numbers, fitted to the speaker's range.
 */
export const TONE_TARGETS = {
  1: {
    contour: [170, 170, 170, 170, 170, 170, 170],
    duration: 0.38,
    levelDbfs: -19,
  },
  2: {
    contour: [118, 114, 118, 132, 153, 176, 190],
    duration: 0.38,
    levelDbfs: -19,
  },
  3: {contour: [112, 98, 87, 84, 91, 110, 128], duration: 0.46, levelDbfs: -19},
  4: {
    contour: [196, 194, 176, 148, 121, 101, 88],
    duration: 0.29,
    levelDbfs: -19,
  },
  5: {
    contour: [128, 125, 121, 117, 113, 109, 106],
    duration: 0.17,
    levelDbfs: -22,
  },
};

export const toSemitones = frequency => 12 * Math.log2(frequency);

/** Returns the longest run of non-null values in `pitchFrames`. */
export const findVoicedRun = pitchFrames => {
  let longestRun = [];
  let currentRun = [];
  for (const frequency of pitchFrames) {
    currentRun = frequency === null ? [] : [...currentRun, frequency];
    if (currentRun.length > longestRun.length) {
      longestRun = currentRun;
    }
  }
  return longestRun;
};

export const resampleContour = (contour, sampleCount) =>
  Array.from({length: sampleCount}, (_, index) => {
    const position = (index * (contour.length - 1)) / (sampleCount - 1);
    const lower = contour[Math.floor(position)];
    const upper = contour[Math.ceil(position)];
    return lower + (upper - lower) * (position % 1);
  });

const getMeanError = (voicedRun, expectedFrames, lag) => {
  const errors = voicedRun.map((frequency, index) => {
    const expectedIndex = Math.min(
      Math.max(index + lag, 0),
      expectedFrames.length - 1,
    );
    return toSemitones(frequency / expectedFrames[expectedIndex]);
  });
  return (
    errors.reduce((sum, error) => sum + Math.abs(error), 0) / errors.length
  );
};

/** Tests that `pitchFrames` are continuously voiced and follow `tone`'s target. */
export const matchesTone = (pitchFrames, tone) => {
  const {contour, duration} = TONE_TARGETS[tone];
  const expectedFrames = resampleContour(
    contour,
    Math.round(duration / FRAME_DURATION),
  );
  const voicedRun = findVoicedRun(pitchFrames);
  return (
    voicedRun.length >= expectedFrames.length - MAX_MISSING_FRAME_COUNT &&
    ONSET_LAGS.some(
      lag =>
        getMeanError(voicedRun, expectedFrames, lag) <=
        MAX_MEAN_ERROR_SEMITONES,
    )
  );
};
