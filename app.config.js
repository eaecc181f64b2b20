const path = require('node:path');
const {isFirebaseConfigured, serviceFiles} = require('./firebase.config');
const {version} = require('./package.json');

const BRAND_COLOR = '#39B8FF';
const APPLICATION_ID = 'mn.toti.app';
const BUILD_NUMBER = process.env.BUILD_NUMBER ?? '1';

// Declared by Expo's template or by a library, and not used by the app.
const BLOCKED_PERMISSIONS = [
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Launcher badges, from expo-notifications' ShortcutBadger.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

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
      buildNumber: BUILD_NUMBER,
      googleServicesFile: serviceFiles.ios,
      config: {usesNonExemptEncryption: false},
      infoPlist: {
        CFBundleDevelopmentRegion: 'mn',
        NSLocationDefaultAccuracyReduced: true,
      },
    },
    android: {
      package: APPLICATION_ID,
      versionCode: Number(BUILD_NUMBER),
      googleServicesFile: serviceFiles.android,
      blockedPermissions: BLOCKED_PERMISSIONS,
      // A backup would restore reminders and permission records without their session.
      allowBackup: false,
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
          // Never shown. expo-location links Core Motion, so the App Store requires the text.
          motionUsagePermission:
            'Тоть хөдөлгөөний мэдээллийг тань ашигладаггүй.',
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
