import {
  centerPath,
  getAngleBetween,
  getDistance,
  getHausdorffDistance,
  getLastPoint,
  getMeanDistance,
  getPathLength,
  resamplePath,
  reversePath,
  smoothPath,
} from './strokeGeometry';

// Distances are in hanzi-writer-data's units.
export const BOX_SIZE = 1024;
const SAMPLE_COUNT = 20;

// Movement within this radius is finger jitter. Higher is more lenient.
const JITTER_RADIUS = 30;

// Input whose ends are closer than this is a tap. Lower is more lenient.
const MIN_CHORD_LENGTH = 20;

// Added to both terms of a length ratio, because dots vary most in relative
// size. Higher is more lenient.
const LENGTH_PADDING = 100;

// Added to both terms of the bend ratio, so that a slight curve or a small hook
// may be drawn straight. Higher is more lenient.
const BEND_PADDING = 60;

// Writers shift strokes more than they deform them, so shape outweighs position
// when a stroke is compared with several medians.
const SHAPE_ERROR_WEIGHT = 3;

// A higher max… value and a lower min… value are more lenient.
const TRACING_TOLERANCE = {
  maxEndpointDistance: 0.15 * BOX_SIZE,
  maxAngleDegrees: 60,
  maxShapeDistance: 0.13 * BOX_SIZE,
  minLengthRatio: 0.6,
  maxLengthRatio: 1.8,
  maxTortuosityRatio: 1.35,
  minBendRatio: 0.4,
  maxLaterStrokeErrorRatio: 1.3,
};

const MEMORY_TOLERANCE = {
  maxEndpointDistance: 0.25 * BOX_SIZE,
  maxAngleDegrees: 70,
  maxShapeDistance: 0.18 * BOX_SIZE,
  minLengthRatio: 0.5,
  maxLengthRatio: 2.1,
  maxTortuosityRatio: 1.5,
  minBendRatio: 0.35,
  maxLaterStrokeErrorRatio: 1.1,
};

const getChordLength = path => getDistance(path[0], getLastPoint(path));

const getLengthRatio = (length, referenceLength) =>
  (length + LENGTH_PADDING) / (referenceLength + LENGTH_PADDING);

// Tortuosity is length over chord length, and is high for a scribble. Bend is
// the largest distance from the chord, and is low when a corner is cut.
const measureStroke = path => {
  const samples = resamplePath(path, SAMPLE_COUNT);
  const length = getPathLength(path);
  return {
    samples,
    shape: centerPath(samples),
    length,
    tortuosity: getLengthRatio(length, getChordLength(path)),
    bend: getHausdorffDistance(samples, [path[0], getLastPoint(path)]),
  };
};

const getEndpointDistance = (firstPath, secondPath) =>
  Math.max(
    getDistance(firstPath[0], secondPath[0]),
    getDistance(getLastPoint(firstPath), getLastPoint(secondPath)),
  );

const fitsMedian = (stroke, median, tolerance) => {
  const lengthRatio = getLengthRatio(stroke.length, median.length);
  const bendRatio = (stroke.bend + BEND_PADDING) / (median.bend + BEND_PADDING);
  return (
    getEndpointDistance(stroke.samples, median.samples) <=
      tolerance.maxEndpointDistance &&
    getAngleBetween(stroke.samples, median.samples) <=
      tolerance.maxAngleDegrees &&
    lengthRatio >= tolerance.minLengthRatio &&
    lengthRatio <= tolerance.maxLengthRatio &&
    bendRatio >= tolerance.minBendRatio &&
    stroke.tortuosity / median.tortuosity <= tolerance.maxTortuosityRatio &&
    getHausdorffDistance(stroke.shape, median.shape) <=
      tolerance.maxShapeDistance
  );
};

const getFitError = (stroke, median) =>
  getMeanDistance(stroke.samples, median.samples) +
  SHAPE_ERROR_WEIGHT * getMeanDistance(stroke.shape, median.shape);

const matchesFirstMedian = (path, [median, ...laterMedians], tolerance) => {
  const stroke = measureStroke(path);
  const fitError = getFitError(stroke, median);
  const fitsClearlyBetter = laterMedian =>
    fitError >
    getFitError(stroke, laterMedian) * tolerance.maxLaterStrokeErrorRatio;
  return (
    fitsMedian(stroke, median, tolerance) &&
    !laterMedians.some(fitsClearlyBetter)
  );
};

/**
 * Compares drawn `points` with `medians[strokeIndex]`. Points are [x, y] in
 * hanzi-writer-data's coordinates, at any density. `isFromMemory` selects the
 * wider tolerance. `isBackwards` is true when only the reversed points match.
 *
 * @returns {{isMatch: boolean, isBackwards: boolean}}
 */
export const matchStroke = ({
  points,
  medians,
  strokeIndex,
  isFromMemory = false,
}) => {
  if (!medians[strokeIndex]) {
    throw new RangeError(
      `strokeIndex must be 0 to ${medians.length - 1}; got ${strokeIndex}`,
    );
  }
  if (points.length < 2 || getChordLength(points) < MIN_CHORD_LENGTH) {
    return {isMatch: false, isBackwards: false};
  }
  const tolerance = isFromMemory ? MEMORY_TOLERANCE : TRACING_TOLERANCE;
  const path = smoothPath(points, JITTER_RADIUS);
  const remainingMedians = medians.slice(strokeIndex).map(measureStroke);
  const isMatch = matchesFirstMedian(path, remainingMedians, tolerance);
  const isBackwards =
    !isMatch &&
    matchesFirstMedian(reversePath(path), remainingMedians, tolerance);
  return {isMatch, isBackwards};
};
