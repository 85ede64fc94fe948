// Which settings are accepted. Nothing here listens.
import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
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
    [{ SHOP_NETWORK: 'wifi' }, /SHOP_NETWORK must be on or off/],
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

test('with the shop network on, the whole server is still never plain on the network', () => {
  for (const [HOST, host, onlyHost] of [
    [undefined, '127.0.0.1', undefined],
    ['0.0.0.0', '127.0.0.1', undefined],
    ['127.0.0.1', '127.0.0.1', '127.0.0.1'],
    ['192.168.1.20', null, '192.168.1.20'],
  ]) {
    const settings = readSettings({ HOST, SHOP_NETWORK: 'On' });
    assert.deepEqual([settings.host, settings.onlyHost], [host, onlyHost]);
  }
  const own = readSettings({ HOST: '0.0.0.0', SHOP_NETWORK: 'on', TLS_CERT: 'a', TLS_KEY: 'b' });
  assert.deepEqual([own.host, own.hasOwnWay], ['0.0.0.0', true]);
});

test('a Windows path is read as it was written, in any quotes or none', () => {
  const DATA_DIR = scratchFolder();
  for (const written of [
    String.raw`\\nas\backups`,
    String.raw`D:\new shop\records\tuesday`,
    'E:\\nightly\\',
  ]) {
    const wanted = path.resolve(DATA_DIR, written);
    for (const quote of ['', '"', "'"]) {
      const lines = `BACKUP_DIR=${quote}${written}${quote}\r\nBACKUP_KEEP="7"\r\n`;
      writeFileSync(path.join(DATA_DIR, 'settings.env'), lines);
      const { backupDir, backupKeep } = loadSettings({ DATA_DIR });
      assert.deepEqual([backupDir, backupKeep], [wanted, 7]);
    }
    assert.equal(loadSettings({ DATA_DIR, BACKUP_DIR: `"${written}"` }).backupDir, wanted);
  }
});
