import {applyLikeChange} from './likes';

test.each([
  [false, true, 4],
  [true, false, 2],
  [true, true, 3],
])(
  'changing isLiked from %s to %s turns 3 likes into %d',
  (wasLiked, isLiked, expectedLikes) => {
    const item = {id: 'first', isLiked: wasLiked, likes: 3};
    expect(applyLikeChange(item, {id: 'first', isLiked})).toMatchObject({
      isLiked,
      likes: expectedLikes,
    });
  },
);

test("another item's change is ignored", () => {
  const item = {id: 'first', isLiked: false, likes: 3};
  expect(applyLikeChange(item, {id: 'second', isLiked: true})).toBe(item);
});
