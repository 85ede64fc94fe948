// Which settings are accepted, and what a trial on a phone would start. Nothing here listens.
import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { planTrial } from '../../scripts/trial.js';
import { greeting } from '../../server/greeting.js';
import { loadSettings, readSettings } from '../../server/settings.js';
import { scratchFolder } from '../support/serverProcess.js';

test('the default is loopback, and any other address needs TLS or an explicit choice', () => {
  assert.equal(readSettings({ HOST: ' ' }).host, '127.0.0.1');
  for (const HOST of ['localhost', '::1', '127.0.0.2'])
    assert.equal(readSettings({ HOST }).host, HOST);
  for (const HOST of ['0.0.0.0', '::', '192.168.1.20', 'shop-pc', '127.0.0.1.shop.example']) {
    assert.throws(() => readSettings({ HOST }), /unencrypted/);
    for (const way of [
      { TLS_CERT: 'a', TLS_KEY: 'b' },
      { PLAIN_HTTP: 'Proxy' },
      { PLAIN_HTTP: 'trial' },
    ]) {
      assert.equal(readSettings({ HOST, ...way }).host, HOST);
    }
  }
});

test('a bad or incomplete setting is named', () => {
  for (const [env, message] of [
    [{ PLAIN_HTTP: 'false' }, /PLAIN_HTTP must be proxy or trial/],
    [{ BACKUP_KEEP: '0' }, /BACKUP_KEEP must be a whole number from 1/],
    [{ PUBLIC_URL: 'jobs.shop.example' }, /PUBLIC_URL must be an address such as/],
    [{ PUBLIC_URL: 'https://shop.example/jobs' }, /PUBLIC_URL must be an address with no path/],
    [{ SMTP_URL: 'smtp://mail.shop.example' }, /SMTP_URL needs MAIL_FROM/],
    [{ DATABASE_URL: 'mysql://shop' }, /DATABASE_URL must be/],
    [{ TLS_KEY: 'key.pem' }, /TLS_KEY needs TLS_CERT/],
  ]) {
    assert.throws(() => readSettings(env), message);
  }
});

test('the environment wins over settings.env, where a misspelt name is refused', () => {
  const DATA_DIR = scratchFolder();
  const file = path.join(DATA_DIR, 'settings.env');
  writeFileSync(file, 'PORT=9000\nBACKUP_KEEP=7\n');
  const { port, backupKeep } = loadSettings({ DATA_DIR, PORT: '9001', BACKUP_KEEP: '' });
  assert.deepEqual([port, backupKeep], [9001, 7]);
  writeFileSync(file, 'BACKUP_FOLDER=/mnt/safe\n');
  assert.throws(() => loadSettings({ DATA_DIR }), /BACKUP_FOLDER, which is not a setting/);
});

test('a trial uses the local network and a shop of its own, and says it is unencrypted', () => {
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
  const said = greeting(settings, { port: 8080, isNew: true }).join('\n');
  assert.match(said, /http:\/\/192\.168\.1\.20:8080\/app\/[^]*unencrypted/);
  assert.equal(planTrial({ env: {}, interfaces: { eth0: interfaces.eth0 }, dataDir }), null);
});
