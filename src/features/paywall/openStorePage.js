import {Linking} from 'react-native';
import {showErrorToast} from '../../store/uiStore';

const MANAGEMENT_URLS = {
  app_store: 'https://apps.apple.com/account/subscriptions',
  google_play: 'https://play.google.com/store/account/subscriptions',
};

/** Opens the page that manages a subscription. Its store may be the other platform's. */
export const openStorePage = ({store}) =>
  Linking.openURL(MANAGEMENT_URLS[store]).catch(showErrorToast);
