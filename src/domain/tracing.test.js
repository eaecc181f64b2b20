import characterData from 'hanzi-writer-data/人.json';
import {
  advanceStroke,
  applyDrawnStroke,
  INITIAL_TRACING,
  restartTracing,
  shouldShowHint,
} from './tracing';

const strokes = characterData.medians.map(median => ({median}));

const drawStrokes = strokeIndexes =>
  strokeIndexes.reduce(
    (tracing, index) =>
      applyDrawnStroke(tracing, {points: strokes[index].median, strokes}),
    INITIAL_TRACING,
  );

test('the hint appears at the third miss', () => {
  expect(shouldShowHint(drawStrokes([1, 1]))).toBe(false);
  expect(shouldShowHint(drawStrokes([1, 1, 1]))).toBe(true);
});

test('misses count per stroke and errors per character', () => {
  expect(drawStrokes([1, 1, 0, 0])).toMatchObject({
    strokeIndex: 1,
    missCount: 1,
    errorCount: 3,
  });
});

test('skipping a stroke removes its hint', () => {
  expect(shouldShowHint(advanceStroke(drawStrokes([1, 1, 1])))).toBe(false);
});

test('a restart keeps the error count', () => {
  expect(restartTracing(drawStrokes([1, 0]))).toEqual({
    ...INITIAL_TRACING,
    errorCount: 1,
  });
});

test.each([
  [false, 0],
  [true, 1],
])(
  'with isFromMemory %s, a stroke shifted by 180 units gives strokeIndex %i',
  (isFromMemory, expectedIndex) => {
    const points = strokes[0].median.map(([x, y]) => [x + 180, y]);
    expect(
      applyDrawnStroke(INITIAL_TRACING, {points, strokes, isFromMemory})
        .strokeIndex,
    ).toBe(expectedIndex);
  },
);
