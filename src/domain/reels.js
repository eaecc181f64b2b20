/** At the daily limit, the feed ends one locked reel after the last unlocked one. */
export const listReachableReels = (reels, remainingCount) =>
  remainingCount === 0
    ? reels.slice(0, reels.findLastIndex(reel => reel.content) + 2)
    : reels;
