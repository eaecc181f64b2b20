// Prints matchStroke's acceptance rates. A sample file holds one JSON object
// {char, strokes} per line, in hanzi-writer-data's coordinates and stroke order.
// Usage: tsx scripts/handwriting/evaluateMatching.js TRACED_PATH FREEHAND_PATH
import {readFileSync} from 'node:fs';
import {reversePath} from '../../src/domain/strokeGeometry';
import {matchStroke} from '../../src/domain/strokeMatching';
import {
  addJitter,
  createLocalScribble,
  createRandomScribble,
  createRetracedScribble,
  interpolatePath,
} from './syntheticStrokes';

// Each returns the points to submit, or undefined when it does not apply.
const INPUT_GENERATORS = {
  correct: ({stroke}) => interpolatePath(stroke),
  'correct, as recorded': ({stroke}) => stroke,
  'correct, with jitter': ({stroke}) => addJitter(stroke),
  next: ({nextStroke}) => nextStroke && interpolatePath(nextStroke),
  'next, with jitter': ({nextStroke}) => nextStroke && addJitter(nextStroke),
  reversed: ({stroke}) => reversePath(interpolatePath(stroke)),
  'random scribble': createRandomScribble,
  'local scribble': ({median}) => createLocalScribble(median),
  'retraced scribble': ({median}) => createRetracedScribble(median),
};

const readTrials = samplePath =>
  readFileSync(samplePath, 'utf8')
    .trim()
    .split('\n')
    .flatMap(line => {
      const {char, strokes} = JSON.parse(line);
      const {medians} = require(`hanzi-writer-data/${char}.json`);
      return strokes.map((stroke, strokeIndex) => ({
        // Tolerances are tuned on the characters with an even code point only.
        isHeldOut: char.codePointAt(0) % 2 === 1,
        stroke,
        nextStroke: strokes[strokeIndex + 1],
        median: medians[strokeIndex],
        medians,
        strokeIndex,
      }));
    });

const measureAcceptance = (trials, generateInput, isFromMemory) => {
  const results = trials.flatMap(trial => {
    const {medians, strokeIndex} = trial;
    const points = generateInput(trial);
    return points
      ? matchStroke({points, medians, strokeIndex, isFromMemory})
      : [];
  });
  const matchCount = results.filter(result => result.isMatch).length;
  const percentage = ((100 * matchCount) / results.length).toFixed(2);
  return `${percentage}% (${matchCount}/${results.length})`;
};

const printReport = (samplePath, {isFromMemory}) => {
  const trials = readTrials(samplePath);
  const tuningTrials = trials.filter(trial => !trial.isHeldOut);
  const heldOutTrials = trials.filter(trial => trial.isHeldOut);
  console.log(`${samplePath}, isFromMemory=${isFromMemory}`);
  console.table(
    Object.entries(INPUT_GENERATORS).map(([input, generateInput]) => ({
      input,
      tuning: measureAcceptance(tuningTrials, generateInput, isFromMemory),
      heldOut: measureAcceptance(heldOutTrials, generateInput, isFromMemory),
    })),
  );
};

const [tracedPath, freehandPath] = process.argv.slice(2);
if (!freehandPath) {
  throw new Error('expected the arguments TRACED_PATH and FREEHAND_PATH');
}
printReport(tracedPath, {isFromMemory: false});
printReport(freehandPath, {isFromMemory: true});
