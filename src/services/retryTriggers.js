import {addNetworkStateListener} from 'expo-network';
import {AppState} from 'react-native';

/** Calls `listener` on each reconnect and return to the foreground, until `remove` is called. */
export const addRetryListener = listener => {
  const subscriptions = [
    addNetworkStateListener(({isConnected}) => isConnected && listener()),
    AppState.addEventListener(
      'change',
      state => state === 'active' && listener(),
    ),
  ];
  return {
    remove: () => subscriptions.forEach(subscription => subscription.remove()),
  };
};
