// What `npm run phone` would start. Nothing here listens.
import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { planTrial } from '../../scripts/trial.js';
import { greeting } from '../../server/greeting.js';
import { readSettings } from '../../server/settings.js';
import { scratchFolder } from '../support/serverProcess.js';

test('a trial uses the local network and a shop of its own, and says it is unencrypted', async () => {
  const dataDir = scratchFolder();
  const interfaces = {
    lo: [{ address: '127.0.0.1' }],
    docker0: [{ address: '172.17.0.1' }],
    eth0: [{ address: '203.0.113.9' }],
    wlan0: [{ address: 'fe80::1' }, { address: '192.168.1.20' }],
  };
  const { server, expo } = planTrial({ env: {}, interfaces, dataDir });
  assert.equal(expo.EXPO_PUBLIC_SERVER_URL, 'http://192.168.1.20:8080');
  const settings = readSettings({ DATABASE_URL: 'postgres://real-records', ...server });
  assert.deepEqual(
    [settings.dataDir, settings.databaseUrl],
    [path.join(dataDir, 'trial'), undefined],
  );
  const said = (await greeting(settings, { port: 8080, isNew: true })).join('\n');
  assert.match(said, /http:\/\/192\.168\.1\.20:8080\/app\/[^]*unencrypted/);
  assert.equal(planTrial({ env: {}, interfaces: { eth0: interfaces.eth0 }, dataDir }), null);
});
