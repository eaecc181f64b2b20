import {
  getLastPoint,
  getPathLength,
  resamplePath,
  reversePath,
} from '../../src/domain/strokeGeometry';

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

// A seeded Lehmer generator keeps the evaluation repeatable.
let randomState = 1;

const getRandomOffset = amplitude => {
  randomState = (randomState * MULTIPLIER) % MODULUS;
  return amplitude * ((2 * randomState) / MODULUS - 1);
};

const displacePoints = (path, amplitude) =>
  path.map(point => point.map(value => value + getRandomOffset(amplitude)));

const resampleBySpacing = (path, spacing) =>
  resamplePath(path, Math.max(2, Math.ceil(getPathLength(path) / spacing) + 1));

/** Keeps the points of `path` and adds one about every 30 units between them. */
export const interpolatePath = path => [
  path[0],
  ...path
    .slice(1)
    .flatMap((end, index) =>
      resampleBySpacing([path[index], end], 30).slice(1),
    ),
];

/** Returns a point every 4 units, each displaced by up to 12 units per axis. */
export const addJitter = path => displacePoints(resampleBySpacing(path, 4), 12);

/** Returns a path through 8 random points of the character box. */
export const createRandomScribble = () =>
  interpolatePath(displacePoints(Array(8).fill([512, 388]), 512));

/** Returns a path with the ends of `median` and 16 random points near it. */
export const createLocalScribble = median =>
  interpolatePath([
    median[0],
    ...displacePoints(resamplePath(median, 16), 150),
    getLastPoint(median),
  ]);

/** Returns `median` drawn forwards, backwards and forwards again. */
export const createRetracedScribble = median =>
  interpolatePath([...median, ...reversePath(median), ...median]);
