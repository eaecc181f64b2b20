import {matchesTone, resampleContour} from './toneContours';

const listMatchingTones = pitchFrames =>
  [1, 2, 3, 4, 5].filter(tone => matchesTone(pitchFrames, tone));

describe('matchesTone', () => {
  it.each([
    [[168, 172], 1, 38],
    [[112, 130, 190], 2, 38],
    [[110, 80, 122], 3, 46],
    [[205, 155, 88], 4, 29],
  ])(
    'matches the contour %j to tone %i only',
    (contour, expectedTone, frameCount) => {
      expect(
        listMatchingTones([
          null,
          ...resampleContour(contour, frameCount),
          null,
        ]),
      ).toEqual([expectedTone]);
    },
  );

  it('rejects a contour with a voicing gap in the middle', () => {
    const run = Array(18).fill(170);
    expect(matchesTone([...run, null, ...run], 1)).toBe(false);
  });

  it('rejects an unvoiced clip', () => {
    expect(listMatchingTones(Array(40).fill(null))).toEqual([]);
  });
});
