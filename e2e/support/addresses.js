import {getPorts} from '../../dev/ports';

// Apart from the ports of `npm run dev`, so that both can run at once.
export const PORTS = getPorts(process.env.E2E_PORT ?? 8181);

export const APP_URL = `http://127.0.0.1:${PORTS.bundler}`;
export const API_URL = `http://127.0.0.1:${PORTS.api}`;
export const STAND_IN_URL = `http://127.0.0.1:${PORTS.standIn}`;
