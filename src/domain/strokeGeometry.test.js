import {
  getAngleBetween,
  getHausdorffDistance,
  resamplePath,
  smoothPath,
} from './strokeGeometry';

const parsePath = text =>
  text.split(' ').map(point => point.split(',').map(Number));

const CORNER_PATH = parsePath('0,0 100,0 100,100');

describe('resamplePath', () => {
  it('spaces points evenly around a corner', () => {
    expect(resamplePath(CORNER_PATH, 5)).toEqual(
      parsePath('0,0 50,0 100,0 100,50 100,100'),
    );
  });

  it('skips repeated points', () => {
    expect(resamplePath(parsePath('0,0 0,0 10,0 10,0'), 3)).toEqual(
      parsePath('0,0 5,0 10,0'),
    );
  });
});

describe('smoothPath', () => {
  it('keeps widely spaced corners', () => {
    expect(smoothPath(CORNER_PATH, 30)).toEqual(CORNER_PATH);
  });

  it('replaces nearby points with their centroid', () => {
    expect(smoothPath(parsePath('0,0 48,10 52,-10 100,0'), 30)).toEqual(
      parsePath('0,0 50,0 100,0'),
    );
  });
});

describe('getHausdorffDistance', () => {
  it('counts the part of the second path that the first does not cover', () => {
    expect(getHausdorffDistance(parsePath('0,0 100,0'), CORNER_PATH)).toBe(100);
  });
});

describe('getAngleBetween', () => {
  it('returns the smaller angle across the negative x axis', () => {
    expect(
      getAngleBetween(parsePath('0,0 -1,1'), parsePath('0,0 -1,-1')),
    ).toBeCloseTo(90);
  });
});
