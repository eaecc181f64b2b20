import {useMutation} from '@tanstack/react-query';
import {useRef} from 'react';
import {useServices} from '../services/ServicesContext';
import {showErrorToast} from '../store/uiStore';
import {useExclusiveMutation} from './useExclusiveMutation';

/** `shareView` shares a picture of the View that has `viewRef` and `collapsable={false}`. */
export const useShareView = () => {
  const {sharing} = useServices();
  const viewRef = useRef(null);
  const {mutate} = useExclusiveMutation(
    useMutation({
      mutationFn: () => sharing.shareView(viewRef),
      onError: showErrorToast,
    }),
  );
  return {viewRef, shareView: () => mutate()};
};
