import {addNetworkStateListener} from 'expo-network';
import {addReconnectListener} from './retryTriggers';

const WIFI = {type: 'WIFI', isConnected: true, isInternetReachable: true};
const CELLULAR = {...WIFI, type: 'CELLULAR'};
const CAPTIVE_PORTAL = {...WIFI, isInternetReachable: false};
const OFFLINE = {type: 'NONE', isConnected: false, isInternetReachable: false};

test.each([
  ['a repeated state is reported once', [WIFI, WIFI, WIFI], 1],
  ['a disconnection is not reported', [OFFLINE], 0],
  ['a reconnection is reported', [WIFI, OFFLINE, WIFI], 2],
  ['a change of network type is reported', [WIFI, CELLULAR], 2],
  ['a change to a reachable internet is reported', [CAPTIVE_PORTAL, WIFI], 2],
])('%s', (_, states, expectedCallCount) => {
  const listener = jest.fn();
  addReconnectListener(listener);
  states.forEach(addNetworkStateListener.mock.lastCall[0]);
  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});
