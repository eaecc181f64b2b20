import {
  useInfiniteQuery,
  useMutation,
  useMutationState,
} from '@tanstack/react-query';
import {useState} from 'react';
import {getErrorMessage} from '../../domain/errorMessages';
import {applyLike} from '../../domain/likes';
import {listReachableReels} from '../../domain/reels';
import {listReels, setReelLike, viewReel} from '../../services/api/reels';
import {useServices} from '../../services/ServicesContext';
import {showToast} from '../../store/uiStore';

const LIMIT_ERROR_CODE = 'reel_limit_reached';
const LIKE_MUTATION_KEY = 'reelLike';

/** The caller remounts when `feedKey` changes, which discards the state held here. */
export const useReelFeed = ({feedKey, filters, onLimitReached}) => {
  const {apiClient} = useServices();
  // Kept outside the query cache, where a page that is loading would overwrite them.
  const [changesById, setChangesById] = useState({});
  const [latestRemainingCount, setLatestRemainingCount] = useState(null);
  const updateReel = (reelId, changes) =>
    setChangesById(previous => ({
      ...previous,
      [reelId]: {...previous[reelId], ...changes},
    }));

  const query = useInfiniteQuery({
    queryKey: ['reels', feedKey],
    queryFn: ({pageParam}) =>
      listReels(apiClient, {...filters, cursor: pageParam}),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    // Each view changes the server's order, so a feed is neither refetched nor reused.
    staleTime: 'static',
    gcTime: 0,
  });

  const view = useMutation({
    mutationFn: reelId => viewReel(apiClient, reelId),
    onSuccess: ({content, remainingCount}, reelId) => {
      updateReel(reelId, {content});
      setLatestRemainingCount(remainingCount);
    },
  });
  const handleViewError = error => {
    if (error.code === LIMIT_ERROR_CODE) {
      setLatestRemainingCount(0);
      onLimitReached();
    }
  };

  const like = useMutation({
    mutationKey: [LIKE_MUTATION_KEY],
    scope: {id: LIKE_MUTATION_KEY},
    mutationFn: variables => setReelLike(apiClient, variables),
    onSuccess: (likeState, {reelId}) => updateReel(reelId, likeState),
    onError: error => showToast(getErrorMessage(error)),
  });
  const pendingLikes = useMutationState({
    filters: {mutationKey: [LIKE_MUTATION_KEY], status: 'pending'},
    select: mutation => mutation.state.variables,
  });

  const applyChanges = fetchedReel => {
    const reel = {...fetchedReel, ...changesById[fetchedReel.id]};
    const pendingLike = pendingLikes.findLast(({reelId}) => reelId === reel.id);
    return pendingLike ? applyLike(reel, pendingLike.isLiked) : reel;
  };
  const pages = query.data?.pages ?? [];
  const remainingCount = latestRemainingCount ?? pages[0]?.remainingCount;

  return {
    query,
    remainingCount,
    reels: listReachableReels(
      pages.flatMap(page => page.reels).map(applyChanges),
      remainingCount,
    ),
    recordView: reel => view.mutate(reel.id, {onError: handleViewError}),
    getViewError: reel => (view.variables === reel.id ? view.error : null),
    toggleLike: reel => like.mutate({reelId: reel.id, isLiked: !reel.isLiked}),
  };
};
