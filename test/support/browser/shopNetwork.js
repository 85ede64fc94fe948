// The shop network as a browser meets it, all on loopback, with no flag that ignores an error.
import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { scratchFolder } from '../serverProcess.js';
import { launchOptions } from './chromium.js';
import { openRealShop } from './realShop.js';

// mDNS stays off the real network, so the browser is told where these names are.
const NAMES_ON_LOOPBACK = '--host-resolver-rules=MAP *.local 127.0.0.1, MAP *.example 127.0.0.1';

/**
 * A real shop whose switch is still off. `turnOn()` and `phones()` answer as GET /server/phones
 * does. After `close()`, `reopen()` gives the same shop at the same addresses.
 */
export async function openNetworkShop({ dataDir, port, httpsPort = 0 } = {}) {
  const env = { HOST: '127.0.0.1', HTTPS_PORT: String(httpsPort) };
  const shop = await openRealShop(undefined, { dataDir, port, env });
  async function ask(method, body) {
    const phones = await (await shop.as('supervisor'))[method]('/server/phones', body);
    if (phones.address) httpsPort = new URL(phones.address).port;
    return phones;
  }
  return {
    ...shop,
    phones: () => ask('get'),
    turnOn: () => ask('put', { on: true }),
    reopen: (changes) =>
      openNetworkShop({
        dataDir: shop.dataDir,
        port: new URL(shop.url).port,
        httpsPort,
        ...changes,
      }),
  };
}

/**
 * A handset has its own trusted roots and its own profile, and keeps both from one `newContext`
 * to the next. It can be given to openPhone as the `browser`.
 */
export function newHandset({ findsNames = true } = {}) {
  const [HOME, profile] = [scratchFolder(), scratchFolder()];
  const roots = path.join(HOME, '.pki/nssdb');
  const certutil = (words, input) =>
    execFileSync('certutil', ['-d', `sql:${roots}`, ...words.split(' ')], { input });
  mkdirSync(roots, { recursive: true });
  certutil('-N --empty-password');
  const { args, ...launch } = launchOptions();
  const names = findsNames ? NAMES_ON_LOOPBACK : '--host-resolver-rules=MAP *.local ~NOTFOUND';
  let context;

  return {
    /** What a person does in the phone's settings. Chromium heeds it from its next start. */
    trust: (pem) => certutil('-A -a -n shop -t C,,', pem),
    async newContext({ storageState, ...options } = {}) {
      await context?.close();
      context = await chromium.launchPersistentContext(profile, {
        ...launch,
        args: [...args, names],
        env: { PATH: process.env.PATH, HOME },
        ...options,
      });
      return context;
    },
    close: () => context?.close(),
  };
}
