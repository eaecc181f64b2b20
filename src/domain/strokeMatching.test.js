import {getLastPoint, resamplePath, reversePath} from './strokeGeometry';
import {matchStroke} from './strokeMatching';

const ACCEPTED = {isMatch: true, isBackwards: false};
const REJECTED = {isMatch: false, isBackwards: false};
const BACKWARDS = {isMatch: false, isBackwards: true};

const getMedians = character =>
  require(`hanzi-writer-data/${character}.json`).medians;

const shiftDown = (path, distance) => path.map(([x, y]) => [x, y - distance]);

const addZigzag = (path, pointCount, amplitude) =>
  resamplePath(path, pointCount).map(([x, y], index) => [
    x,
    y + (index % 2 === 0 ? amplitude : -amplitude),
  ]);

describe.each([false, true])(
  'matchStroke with isFromMemory=%s',
  isFromMemory => {
    const matchPoints = (character, strokeIndex, points) =>
      matchStroke({
        points,
        medians: getMedians(character),
        strokeIndex,
        isFromMemory,
      });

    it.each([...'人乙心买有我谢赢'])(
      'accepts every median of %s',
      character => {
        getMedians(character).forEach((median, strokeIndex) => {
          expect(matchPoints(character, strokeIndex, median)).toEqual(ACCEPTED);
        });
      },
    );

    it.each([...'人早买有'])(
      'rejects each stroke of %s drawn one too early',
      character => {
        getMedians(character)
          .slice(1)
          .forEach((nextMedian, strokeIndex) => {
            expect(matchPoints(character, strokeIndex, nextMedian)).toEqual(
              REJECTED,
            );
          });
      },
    );

    it('reports the reversed first dot of 汉 as backwards', () => {
      expect(matchPoints('汉', 0, reversePath(getMedians('汉')[0]))).toEqual(
        BACKWARDS,
      );
    });

    it('accepts the first inner bar of 月 drawn slightly low', () => {
      expect(matchPoints('月', 2, shiftDown(getMedians('月')[2], 80))).toEqual(
        ACCEPTED,
      );
    });

    it('accepts a straight stroke given as two points', () => {
      const [median] = getMedians('一');
      expect(matchPoints('一', 0, [median[0], getLastPoint(median)])).toEqual(
        ACCEPTED,
      );
    });

    it('accepts dense input with jitter', () => {
      expect(
        matchPoints('一', 0, addZigzag(getMedians('一')[0], 2000, 12)),
      ).toEqual(ACCEPTED);
    });

    it('rejects a straight line that cuts the corner of 口', () => {
      const median = getMedians('口')[1];
      expect(matchPoints('口', 1, [median[0], getLastPoint(median)])).toEqual(
        REJECTED,
      );
    });

    it('rejects a zigzag along the median', () => {
      expect(
        matchPoints('一', 0, addZigzag(getMedians('一')[0], 12, 70)),
      ).toEqual(REJECTED);
    });

    it.each([0, 1, 10])('rejects a tap of %i points on a dot', pointCount => {
      const points = Array(pointCount).fill(getMedians('汉')[0][0]);
      expect(matchPoints('汉', 0, points)).toEqual(REJECTED);
    });

    it('throws when strokeIndex is out of range', () => {
      expect(() => matchPoints('人', 2, [])).toThrow(
        'strokeIndex must be 0 to 1; got 2',
      );
    });
  },
);

describe('matchStroke endpoint tolerance', () => {
  it.each([
    [150, false, true],
    [157, false, false],
    [250, true, true],
    [260, true, false],
  ])(
    'at offset %i with isFromMemory=%s returns isMatch=%s',
    (offset, isFromMemory, expected) => {
      const medians = getMedians('一');
      const points = shiftDown(medians[0], offset);
      expect(
        matchStroke({points, medians, strokeIndex: 0, isFromMemory}).isMatch,
      ).toBe(expected);
    },
  );
});
