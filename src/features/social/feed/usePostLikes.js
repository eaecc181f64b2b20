import {useQueryClient} from '@tanstack/react-query';
import {applyLikeChange} from '../../../domain/likes';
import {useOptimisticLikes} from '../../../hooks/useOptimisticLikes';
import {setPostLike} from '../../../services/api/social';
import {useServices} from '../../../services/ServicesContext';
import {FEED_QUERY_KEY} from '../queries';

export const usePostLikes = () => {
  const {apiClient} = useServices();
  const queryClient = useQueryClient();
  return useOptimisticLikes({
    scopeId: 'postLike',
    sendChange: ({id, isLiked}) =>
      setPostLike(apiClient, {postId: id, isLiked}),
    onSuccess: (_response, change) =>
      queryClient.setQueryData(FEED_QUERY_KEY, feed => ({
        ...feed,
        pages: feed.pages.map(page => ({
          ...page,
          posts: page.posts.map(post => applyLikeChange(post, change)),
        })),
      })),
  });
};
