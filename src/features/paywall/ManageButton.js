import {Linking} from 'react-native';
import Button from '../../components/Button';
import {getErrorMessage} from '../../domain/errorMessages';
import {showToast} from '../../store/uiStore';
import strings from './strings';

const MANAGEMENT_URLS = {
  app_store: 'https://apps.apple.com/account/subscriptions',
  google_play: 'https://play.google.com/store/account/subscriptions',
};

/** Opens the subscription page of `store`, which may be the other platform's. */
const ManageButton = ({store}) => (
  <Button
    icon="open-in-new"
    label={strings.manage}
    onPress={() =>
      Linking.openURL(MANAGEMENT_URLS[store]).catch(error =>
        showToast(getErrorMessage(error)),
      )
    }
  />
);

export default ManageButton;
