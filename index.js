import 'react-native-get-random-values';
import {registerRootComponent} from 'expo';
import App from './App';
import {parseApiUrl} from './src/config/network';
import {createDeviceServices} from './src/services/deviceServices';
import {createSessionApiClient} from './src/services/session';

const services = {
  apiClient: createSessionApiClient(
    parseApiUrl(process.env.EXPO_PUBLIC_API_URL),
  ),
  ...createDeviceServices(),
};

const ProductionApp = () => <App services={services} />;

registerRootComponent(ProductionApp);
