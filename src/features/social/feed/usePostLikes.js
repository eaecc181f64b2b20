import {
  useMutation,
  useMutationState,
  useQueryClient,
} from '@tanstack/react-query';
import {getErrorMessage} from '../../../domain/errorMessages';
import {applyLike} from '../../../domain/likes';
import {setPostLike} from '../../../services/api/social';
import {useServices} from '../../../services/ServicesContext';
import {showToast} from '../../../store/uiStore';
import {FEED_QUERY_KEY} from '../queries';

const MUTATION_KEY = 'postLike';

const applyLikeChange = (post, {postId, isLiked}) =>
  post.id === postId ? applyLike(post, isLiked) : post;

/** Pending likes are applied over the cached posts, so a failed one rolls back as it settles. */
export const usePostLikes = () => {
  const {apiClient} = useServices();
  const queryClient = useQueryClient();
  const {mutate} = useMutation({
    mutationKey: [MUTATION_KEY],
    // Sends the changes in order.
    scope: {id: MUTATION_KEY},
    mutationFn: change => setPostLike(apiClient, change),
    onSuccess: (_response, change) =>
      queryClient.setQueryData(FEED_QUERY_KEY, feed => ({
        ...feed,
        pages: feed.pages.map(page => ({
          ...page,
          posts: page.posts.map(post => applyLikeChange(post, change)),
        })),
      })),
    onError: error => showToast(getErrorMessage(error)),
  });
  const pendingChanges = useMutationState({
    filters: {mutationKey: [MUTATION_KEY], status: 'pending'},
    select: mutation => mutation.state.variables,
  });
  return {
    applyPendingLikes: post => pendingChanges.reduce(applyLikeChange, post),
    toggleLike: post => mutate({postId: post.id, isLiked: !post.isLiked}),
  };
};
