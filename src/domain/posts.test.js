import {applyLike, getPostLength, normalizePostText} from './posts';

test('keeps line breaks and removes NUL and lone surrogates', () => {
  expect(normalizePostText(' а\0\nб\ud83e🦜 \n')).toBe('а\nб🦜');
});

test('counts an emoji as one character', () => {
  expect(getPostLength(' 🦜好 ')).toBe(2);
});

test.each([
  [false, true, 4],
  [true, true, 3],
  [true, false, 2],
])('a like from %s to %s turns 3 likes into %i', (wasLiked, isLiked, likes) => {
  expect(applyLike({isLiked: wasLiked, likes: 3}, isLiked)).toEqual({
    isLiked,
    likes,
  });
});
