import {useLayoutEffect, useRef} from 'react';

/**
 * Returns `mutation` with a `mutate` that is ignored until the previous call's result has rendered.
 * A double tap arrives before the render that disables its button.
 */
export const useExclusiveMutation = mutation => {
  const isPendingRef = useRef(false);
  useLayoutEffect(() => {
    isPendingRef.current = mutation.isPending;
  });
  const mutate = (variables, options) => {
    if (!isPendingRef.current) {
      isPendingRef.current = true;
      mutation.mutate(variables, options);
    }
  };
  return {...mutation, mutate};
};
