import {listReachableReels} from './reels';

const UNLOCKED = {content: {body: 'Агуулга'}};
const LOCKED = {content: null};

test.each([null, 1])(
  'every reel is reachable with remainingCount %s',
  remainingCount => {
    const reels = [UNLOCKED, LOCKED, LOCKED];
    expect(listReachableReels(reels, remainingCount)).toEqual(reels);
  },
);

test.each([
  [[UNLOCKED, LOCKED, UNLOCKED, LOCKED, LOCKED], 4],
  [[LOCKED, LOCKED], 1],
])(
  'at the limit, one locked reel ends the feed (%#)',
  (reels, expectedCount) => {
    expect(listReachableReels(reels, 0)).toHaveLength(expectedCount);
  },
);
