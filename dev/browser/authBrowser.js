import {maybeCompleteAuthSession} from 'expo-web-browser';
import {createAuthBrowser} from '../../src/services/authBrowser';

/** Signs in through a popup, which loads this app again and hands its address to the opener. */
export const createPopupAuthBrowser = () => {
  maybeCompleteAuthSession();
  return createAuthBrowser(`${window.location.origin}/oauth`);
};
