import Constants from 'expo-constants';
import {Platform} from 'react-native';
import {getPorts} from './ports';

// The host that served the bundle also runs the API, so a phone on the same network reaches it.
const bundlerHost =
  Platform.OS === 'web' ? window.location.host : Constants.expoConfig.hostUri;
const {hostname, port} = new URL(`http://${bundlerHost}`);

export const API_URL = `http://${hostname}:${getPorts(port).api}`;
export const STAND_IN_URL = `http://${hostname}:${getPorts(port).standIn}`;
