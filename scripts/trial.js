// Works out what `npm run phone` starts: the address that a phone can reach, and the settings.
import path from 'node:path';
import { shopAddresses } from '../server/network/addresses.js';

/** The trial is unencrypted, so it gets a shop of its own, away from any real records. */
export function planTrial({ env, interfaces, dataDir }) {
  const host = env.HOST || shopAddresses(interfaces)[0];
  if (!host) return null;
  const url = `http://${host}:${env.PORT || 8080}`;
  return {
    url,
    server: {
      HOST: host,
      PLAIN_HTTP: 'trial',
      DATA_DIR: env.DATA_DIR || path.join(dataDir, 'trial'),
      DATABASE_URL: undefined,
      PUBLIC_URL: undefined,
      TLS_CERT: undefined,
      TLS_KEY: undefined,
    },
    expo: { EXPO_PUBLIC_SERVER_URL: url, REACT_NATIVE_PACKAGER_HOSTNAME: host },
  };
}
