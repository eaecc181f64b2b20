jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-video', () => ({}));

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(() => ({remove: jest.fn()})),
  useNetworkState: () => ({isConnected: true}),
}));
