import {useInfiniteQuery, useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {listReachableReels} from '../../domain/reels';
import {useOptimisticLikes} from '../../hooks/useOptimisticLikes';
import {listReels, setReelLike, viewReel} from '../../services/api/reels';
import {useServices} from '../../services/ServicesContext';

const LIMIT_ERROR_CODE = 'reel_limit_reached';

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

  const viewMutation = useMutation({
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

  const {applyPendingLikes, toggleLike} = useOptimisticLikes({
    scopeId: 'reelLike',
    sendChange: ({id, isLiked}) =>
      setReelLike(apiClient, {reelId: id, isLiked}),
    onSuccess: (likeState, {id}) => updateReel(id, likeState),
  });

  const applyChanges = reel =>
    applyPendingLikes({...reel, ...changesById[reel.id]});
  const pages = query.data?.pages ?? [];
  const remainingCount = latestRemainingCount ?? pages[0]?.remainingCount;

  return {
    query,
    remainingCount,
    reels: listReachableReels(
      pages.flatMap(page => page.reels).map(applyChanges),
      remainingCount,
    ),
    recordView: reel =>
      viewMutation.mutate(reel.id, {onError: handleViewError}),
    getViewError: reel =>
      viewMutation.variables === reel.id ? viewMutation.error : null,
    toggleLike,
  };
};
