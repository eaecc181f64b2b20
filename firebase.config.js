// The operator's Firebase service files, read from this directory when they exist.
const {existsSync} = require('node:fs');
const path = require('node:path');

const findFile = name => [path.join(__dirname, name)].find(existsSync);

const serviceFiles = {
  android: findFile('google-services.json'),
  ios: findFile('GoogleService-Info.plist'),
};

module.exports = {
  serviceFiles,
  isFirebaseConfigured: Boolean(serviceFiles.android ?? serviceFiles.ios),
};
