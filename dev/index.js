import 'react-native-get-random-values';
import {registerRootComponent} from 'expo';
import {Platform} from 'react-native';
import App from '../App';
import {createDeviceServices} from '../src/services/deviceServices';
import {createSessionApiClient} from '../src/services/session';
import {API_URL} from './addresses';
import {fakeBilling} from './billing.fake';
import {createBrowserServices} from './browser/browserServices';
import {addHanFallbackFont} from './browser/hanFallbackFont';
import './browser/nativeLayout.css';
import {ignorePlaybackInterruptions} from './browser/playbackInterruptions';
import {crashReporterFake} from './crashReporter.fake';
import {createPushFake} from './push.fake';

// Global, so that the debugger's console and the end-to-end tests can reach it.
globalThis.pushFake = createPushFake();

const services = {
  crashReporter: crashReporterFake,
  push: globalThis.pushFake,
  apiClient: createSessionApiClient(API_URL),
  billing: fakeBilling,
  ...createDeviceServices(),
  ...(Platform.OS === 'web' && createBrowserServices()),
};

if (Platform.OS === 'web') {
  addHanFallbackFont();
  ignorePlaybackInterruptions();
}

const DevelopmentApp = () => <App services={services} />;

registerRootComponent(DevelopmentApp);
