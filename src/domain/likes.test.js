import {applyLike} from './likes';

test.each([
  [false, true, 4],
  [true, false, 2],
  [true, true, 3],
])(
  'changing isLiked from %s to %s turns 3 likes into %d',
  (wasLiked, isLiked, expectedLikes) => {
    expect(applyLike({isLiked: wasLiked, likes: 3}, isLiked)).toEqual({
      isLiked,
      likes: expectedLikes,
    });
  },
);
