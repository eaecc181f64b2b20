import {addNetworkStateListener} from 'expo-network';
import {AppState} from 'react-native';

/**
 * Calls `listener` when the phone connects or changes network. Android repeats the same state at
 * each change of signal strength or bandwidth, so a repeated state is ignored.
 */
export const addReconnectListener = listener => {
  let previousStateKey = null;
  return addNetworkStateListener(({type, isConnected, isInternetReachable}) => {
    const stateKey = [type, isConnected, isInternetReachable].join();
    if (isConnected && stateKey !== previousStateKey) {
      listener();
    }
    previousStateKey = stateKey;
  });
};

export const addForegroundListener = listener =>
  AppState.addEventListener(
    'change',
    state => state === 'active' && listener(),
  );

/** Calls `listener` on each reconnect and return to the foreground, until `remove` is called. */
export const addRetryListener = listener => {
  const subscriptions = [
    addReconnectListener(listener),
    addForegroundListener(listener),
  ];
  return {
    remove: () => subscriptions.forEach(subscription => subscription.remove()),
  };
};
