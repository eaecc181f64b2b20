/** Returns a post or a reel with the viewer's like set to `isLiked`. */
export const applyLike = (item, isLiked) => ({
  ...item,
  isLiked,
  likes: item.likes + Number(isLiked) - Number(item.isLiked),
});
