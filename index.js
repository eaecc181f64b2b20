import 'react-native-get-random-values';
import {registerRootComponent} from 'expo';
import App from './App';
import {parseApiUrl} from './src/config/network';
import {createCrashReporter} from './src/services/crashReporter';
import {billing} from './src/services/billing';
import {createDeviceServices} from './src/services/deviceServices';
import {createPushService} from './src/services/pushService';
import {createSessionApiClient} from './src/services/session';

const services = {
  crashReporter: createCrashReporter(),
  push: createPushService(),
  apiClient: createSessionApiClient(
    parseApiUrl(process.env.EXPO_PUBLIC_API_URL),
  ),
  billing,
  ...createDeviceServices(),
};

const ProductionApp = () => <App services={services} />;

registerRootComponent(ProductionApp);
