const path = require('node:path');
const {isFirebaseConfigured, serviceFiles} = require('./firebase.config');
const {version} = require('./package.json');

const BRAND_COLOR = '#39B8FF';
const APPLICATION_ID = 'mn.toti.app';

// `projectRoot` is this directory, or dev/ when its config re-exports this one.
module.exports = ({projectRoot}) => {
  const getImagePath = name =>
    path.relative(projectRoot, path.join(__dirname, 'assets/generated', name));
  return {
    name: 'Тоть',
    slug: 'toti',
    scheme: 'toti',
    version,
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: getImagePath('icon.png'),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      googleServicesFile: serviceFiles.ios,
      config: {usesNonExemptEncryption: false},
      infoPlist: {NSLocationDefaultAccuracyReduced: true},
    },
    android: {
      package: APPLICATION_ID,
      googleServicesFile: serviceFiles.android,
      blockedPermissions: ['android.permission.ACCESS_FINE_LOCATION'],
      adaptiveIcon: {
        foregroundImage: getImagePath('adaptive-icon.png'),
        backgroundColor: BRAND_COLOR,
      },
    },
    plugins: [
      ...(isFirebaseConfigured
        ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics']
        : []),
      // React Native Firebase resolves its iOS SDK with Swift Package Manager, which needs this.
      ['expo-build-properties', {ios: {useFrameworks: 'dynamic'}}],
      [
        'expo-notifications',
        {icon: getImagePath('notification-icon.png'), color: BRAND_COLOR},
      ],
      [
        'expo-audio',
        {
          microphonePermission:
            'Ханзны дуудлагыг тань шалгахын тулд микрофон ашиглана.',
          enableBackgroundPlayback: false,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Худалдан авалт хийж буй улсыг тань тодорхойлоход ойролцоо байршлыг ашиглана.',
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      ['expo-secure-store', {faceIDPermission: false}],
      [
        'expo-splash-screen',
        {
          image: getImagePath('splash.png'),
          imageWidth: 140,
          backgroundColor: BRAND_COLOR,
        },
      ],
    ],
  };
};
