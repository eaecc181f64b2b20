import {create} from 'zustand';
import {getErrorMessage} from '../domain/errorMessages';

export const useUiStore = create(() => ({
  themePreference: 'system',
  toast: null,
}));

/** Shows `message` briefly. `action` is an optional `{label, onPress}`. */
export const showToast = (message, action) =>
  useUiStore.setState({toast: {message, action}});

export const showErrorToast = error => showToast(getErrorMessage(error));

export const hideToast = () => useUiStore.setState({toast: null});
