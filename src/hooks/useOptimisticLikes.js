import {useMutation, useMutationState} from '@tanstack/react-query';
import {applyLikeChange} from '../domain/likes';
import {showErrorToast} from '../store/uiStore';

/**
 * Calls `sendChange({id, isLiked})` for each toggle, in order. Pending changes are applied over the
 * loaded items, so a failed one rolls back as it settles.
 */
export const useOptimisticLikes = ({scopeId, sendChange, onSuccess}) => {
  const {mutate} = useMutation({
    mutationKey: [scopeId],
    scope: {id: scopeId},
    mutationFn: sendChange,
    onSuccess,
    onError: showErrorToast,
  });
  const pendingChanges = useMutationState({
    filters: {mutationKey: [scopeId], status: 'pending'},
    select: mutation => mutation.state.variables,
  });
  return {
    applyPendingLikes: item => pendingChanges.reduce(applyLikeChange, item),
    toggleLike: item => mutate({id: item.id, isLiked: !item.isLiked}),
  };
};
