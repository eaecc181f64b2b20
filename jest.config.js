const {transformIgnorePatterns} = require('jest-expo/jest-preset');

process.env.TZ = 'Asia/Ulaanbaatar';

// These import nothing from React Native, so they run once and not per platform.
const PLATFORM_INDEPENDENT_DIRECTORIES = [
  'scripts',
  'src/config',
  'src/db',
  'src/domain',
  'src/services/api',
].map(directory => `<rootDir>/${directory}/`);
const ES_MODULE_PACKAGES =
  'marked|github-slugger|@jsamr|@rapideditor|@shopify/flash-list|uuid';

const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/scripts'],
  clearMocks: true,
};

const createPlatformProject = platform => ({
  ...sharedConfig,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/nativeModuleMocks.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/testingLibrarySetup.js'],
  testPathIgnorePatterns: PLATFORM_INDEPENDENT_DIRECTORIES,
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: transformIgnorePatterns.map(pattern =>
    pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
  ),
});

module.exports = {
  testTimeout: 120000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testMatch: PLATFORM_INDEPENDENT_DIRECTORIES.map(
        directory => `${directory}**/*.test.js`,
      ),
    },
    createPlatformProject('android'),
    createPlatformProject('ios'),
  ],
};
