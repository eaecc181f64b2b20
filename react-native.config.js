const {isFirebaseConfigured} = require('./firebase.config');

// Crashlytics' native build steps need the service files, so it is linked only with them.
module.exports = {
  dependencies: isFirebaseConfigured
    ? {}
    : {
        '@react-native-firebase/crashlytics': {
          platforms: {android: null, ios: null},
        },
      },
};
