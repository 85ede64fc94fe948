// Works out what `npm run phone` starts: the address that a phone can reach, and the settings.
import path from 'node:path';

const PRIVATE = /^(192\.168|10|172\.(1[6-9]|2\d|3[01]))\./;
const VIRTUAL = /^(docker|br-|veth|virbr|vmnet|vboxnet|utun|tun|bridge)|virtual|vmware/i;

/** `interfaces` is os.networkInterfaces(). A public address is never chosen unasked. */
function addressOnNetwork(interfaces) {
  return Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL.test(name))
    .flatMap(([, addresses]) => addresses)
    .find(({ address }) => PRIVATE.test(address))?.address;
}

/** The trial is unencrypted, so it gets a shop of its own, away from any real records. */
export function planTrial({ env, interfaces, dataDir }) {
  const host = env.HOST || addressOnNetwork(interfaces);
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
