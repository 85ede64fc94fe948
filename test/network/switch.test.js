// The switch, the set-up page and the server's identity. HOST keeps every listener on loopback.
import assert from 'node:assert/strict';
import { X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { eventually } from '../support/eventually.js';
import { request } from '../support/network/request.js';
import { runCommand, scratchFolder, startServer } from '../support/serverProcess.js';

const BOSS = 'boss@shop.example';
const onLoopback = (env) => ({
  DATA_DIR: scratchFolder(),
  HOST: '127.0.0.1',
  HTTPS_PORT: '0',
  ...env,
});
const turn = (who, on) => who.call('PUT', '/server/phones', { on });
const phonesOf = async (who) => (await who.call('GET', '/server/phones')).body;
const rootOf = async (server) => (await request(`${server.url}/shop-ca.crt`)).body;

test('the switch opens HTTPS under a lasting name, is remembered, and closes it again', async (t) => {
  const env = onLoopback();
  const file = path.join(env.DATA_DIR, 'settings.env');
  writeFileSync(file, '\uFEFF# Ours\r\nSHOP_NETWORK = off\r\nBACKUP_DIR="old\\new"');
  const server = await startServer(t, env);
  const boss = await server.signIn(BOSS);
  assert.equal((await phonesOf(boss)).way, 'off');
  assert.equal((await request(`${server.url}/shop-ca.crt`)).status, 404);

  const { address, fingerprint } = (await turn(boss, true)).body;
  assert.match(address, /^https:\/\/jobs-\w{4}\.local:\d+$/);
  const root = await rootOf(server);
  assert.equal(new X509Certificate(root).fingerprint256, fingerprint);
  assert.equal((await request(`${address}/me`, { root, token: boss.token })).body.email, BOSS);
  const { rpId } = (await request(`${address}/passkeys/available`, { root })).body;
  assert.equal(rpId, new URL(address).hostname);
  assert.match(
    readFileSync(file, 'utf8'),
    /^# Ours\r\nBACKUP_DIR="old\\new"\s+SHOP_NETWORK=on\s+$/,
  );
  assert.ok((await server.stop()).stdout.includes(`${address}/app/`));

  const again = await startServer(t, { ...env, HTTPS_PORT: new URL(address).port });
  assert.equal((await request(`${address}/health`, { root })).status, 200);
  await turn(again.as(boss), false);
  assert.match((await request(`${address}/health`, { root })).error, /ECONNREFUSED/);
});

test('the switch is refused through a proxy, when it cannot be saved, and where the settings decide', async (t) => {
  const shop = onLoopback();
  const server = await startServer(t, shop);
  const boss = await server.signIn(BOSS);
  const relayed = await fetch(`${server.url}/server/phones`, {
    method: 'PUT',
    body: '{"on":true}',
    headers: {
      authorization: `Bearer ${boss.token}`,
      'content-type': 'application/json',
      'x-forwarded-for': '192.168.1.50',
    },
  });
  assert.ok((await relayed.json()).message.includes(`at the server’s PC, in ${server.url}/app/`));
  mkdirSync(path.join(shop.DATA_DIR, 'settings.env'));
  assert.match((await turn(boss, true)).body.message, /could not be saved in settings\.env/);
  assert.equal((await phonesOf(boss)).way, 'off');

  for (const [env, way, reason] of [
    [{ SHOP_NETWORK: 'off' }, 'off', /Set by SHOP_NETWORK/],
    [{ SHOP_NETWORK: 'on', PLAIN_HTTP: 'proxy' }, 'own', /settings decide/],
  ]) {
    const other = await (await startServer(t, onLoopback(env))).signIn(BOSS);
    assert.match((await turn(other, true)).body.message, reason);
    assert.equal((await phonesOf(other)).way, way);
  }
});

test('a port that is in use is told, and taken once it is free', async (t) => {
  const busy = createServer().listen(0, '127.0.0.1');
  await once(busy, 'listening');
  t.after(() => busy.close());
  const { port } = busy.address();
  const server = await startServer(t, onLoopback({ SHOP_NETWORK: 'on', HTTPS_PORT: port }));
  const boss = await server.signIn(BOSS);
  const { certificate } = (await boss.call('GET', '/server')).body;
  assert.match(certificate.problem, new RegExp(`^Port ${port} is in use.*HTTPS_PORT`));
  assert.ok(server.run.stdout.includes(certificate.problem));
  busy.close();
  await eventually(async () => assert.ok((await phonesOf(boss)).address));
});

test('the set-up page gives the steps for the phone that opens it, and nothing that was typed', async (t) => {
  const server = await startServer(t, onLoopback({ SHOP_NETWORK: 'on' }));
  const pageFor = async (agent, query = '') =>
    (await fetch(`${server.url}/phone${query}`, { headers: { 'user-agent': agent } })).text();
  assert.match(
    await pageFor('Mozilla/5.0 (iPhone; CPU iPhone OS 18_0)'),
    /Certificate Trust Settings/,
  );
  assert.match(await pageFor('Mozilla/5.0 (Linux; Android 10; K)'), /Install anyway/);
  assert.match(await pageFor('Mozilla/5.0 (Windows NT 10.0)'), /Trusted Root Certification/);
  assert.match(await pageFor('Mozilla/5.0 (Macintosh)', '?for=iphone'), /Profile Downloaded/);
  assert.doesNotMatch(await pageFor('<typed>', '?for=<typed>&for=constructor'), /typed/);
});

test('a restore keeps the name and the root, from a backup made before the switch or the upgrade', async (t) => {
  const env = onLoopback();
  const [early, old] = ['early', 'old'].map((name) => path.join(env.DATA_DIR, name));
  await (await startServer(t, env)).stop();
  await runCommand(['backup', early], env);
  const sample = new URL('../samples/0.1.0/server.sqlite.gz', import.meta.url);
  writeFileSync(old, gunzipSync(readFileSync(sample)));
  async function rootIn(settings) {
    const server = await startServer(t, { ...settings, SHOP_NETWORK: 'on' });
    return rootOf(server).finally(() => server.stop());
  }
  const root = await rootIn(env);

  const newPc = onLoopback();
  assert.notEqual(await rootIn(newPc), root);
  assert.match((await runCommand(['restore', early], newPc)).stdout, /switch in Setup > Phones/);
  assert.equal(await rootIn(newPc), root);
  assert.equal((await runCommand(['restore', old], env)).status, 0);
  assert.equal(await rootIn(env), root);
});
