import Constants from 'expo-constants';
import { registerApp } from '../src/bootstrap/registerApp';
import { derivePublicKey } from '../src/lib/crypto/signatures';
import { createNativeDependencies } from '../src/platform/createNativeDependencies';
import { DEV_AUTHORITY_PRIVATE_KEY } from './credentials';
import { DEV_SERVER_PORT } from './ports';

// `npm run dev` starts the server on the machine that runs Metro.
const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';

void registerApp(
  createNativeDependencies({
    apiUrl: `http://${metroHost}:${DEV_SERVER_PORT}`,
    authorityPublicKey: derivePublicKey(DEV_AUTHORITY_PRIVATE_KEY),
  }),
);
