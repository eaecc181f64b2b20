import {useRef} from 'react';
import {getErrorMessage} from '../domain/errorMessages';
import {useServices} from '../services/ServicesContext';
import {showToast} from '../store/uiStore';

/** `shareView` shares a picture of the View that has `viewRef` and `collapsable={false}`. */
export const useShareView = () => {
  const {sharing} = useServices();
  const viewRef = useRef(null);
  const shareView = () =>
    sharing
      .shareView(viewRef)
      .catch(error => showToast(getErrorMessage(error)));
  return {viewRef, shareView};
};
