const path = require('node:path');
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
      config: {usesNonExemptEncryption: false},
      infoPlist: {NSLocationDefaultAccuracyReduced: true},
    },
    android: {
      package: APPLICATION_ID,
      blockedPermissions: ['android.permission.ACCESS_FINE_LOCATION'],
      adaptiveIcon: {
        foregroundImage: getImagePath('adaptive-icon.png'),
        backgroundColor: BRAND_COLOR,
      },
    },
    plugins: [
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
