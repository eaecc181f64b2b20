// The state of one character's tracing.
import {matchStroke} from './strokeMatching';

const HINT_MISS_COUNT = 3;

/** `missCount` covers the current stroke; `errorCount` covers the whole character. */
export const INITIAL_TRACING = {
  strokeIndex: 0,
  missCount: 0,
  errorCount: 0,
  rejectedStroke: null,
};

const moveToStroke = ({errorCount}, strokeIndex) => ({
  ...INITIAL_TRACING,
  strokeIndex,
  errorCount,
});

export const advanceStroke = tracing =>
  moveToStroke(tracing, tracing.strokeIndex + 1);

export const restartTracing = tracing => moveToStroke(tracing, 0);

export const shouldShowHint = tracing => tracing.missCount >= HINT_MISS_COUNT;

export const applyDrawnStroke = (tracing, {points, strokes, isFromMemory}) => {
  const {isMatch, isBackwards} = matchStroke({
    points,
    medians: strokes.map(stroke => stroke.median),
    strokeIndex: tracing.strokeIndex,
    isFromMemory,
  });
  return isMatch
    ? advanceStroke(tracing)
    : {
        ...tracing,
        missCount: tracing.missCount + 1,
        errorCount: tracing.errorCount + 1,
        rejectedStroke: {points, isBackwards},
      };
};
