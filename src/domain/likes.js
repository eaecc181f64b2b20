/** Sets the viewer's like of a post or a reel to `isLiked`, if `id` is its id. */
export const applyLikeChange = (item, {id, isLiked}) =>
  item.id === id
    ? {
        ...item,
        isLiked,
        likes: item.likes + Number(isLiked) - Number(item.isLiked),
      }
    : item;
