// Passkeys, over HTTP, with real signatures.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { makeAuthenticator } from '../support/authenticator.js';
import { openShop } from '../support/shop.js';

const ORIGIN = 'https://jobs.shop.example';
const FINGERPRINT = Array(32).fill('FB').join(':');
const ENV = {
  PUBLIC_URL: ORIGIN,
  IOS_APP_IDS: 'ABCDE12345.example.shop.jobs',
  ANDROID_PACKAGE: 'example.shop.jobs',
  ANDROID_CERT_SHA256: FINGERPRINT.toLowerCase(),
};

async function register(person, key, how) {
  const { body: options } = await person.call('POST', '/passkeys/options');
  return person.call('POST', '/passkeys', { name: 'Phone', credential: key.create(options, how) });
}

async function openWithPasskey(t) {
  const shop = await openShop(t, { env: ENV });
  const boss = await shop.signIn('boss@shop.example');
  const key = makeAuthenticator(ORIGIN);
  const { body: passkey } = await register(boss, key);
  const assertion = async (how, signer = key) =>
    signer.get((await shop.call('POST', '/auth/passkey-options')).body, how);
  const verify = (answer) => shop.call('POST', '/auth/verify', { passkey: answer });
  return { shop, boss, key, passkey, assertion, verify };
}

test('a passkey signs its owner in, and the same assertion never works again', async (t) => {
  const { boss, assertion, verify } = await openWithPasskey(t);
  const answer = await assertion();
  const replies = await Promise.all([verify(answer), verify(answer)]);
  const [accepted, replayed] = replies.sort((a, b) => a.status - b.status);
  assert.deepEqual(accepted.body.user, boss.user);
  assert.deepEqual([replayed.status, replayed.body.code], [401, 'wrong_passkey']);
  const [listed] = (await boss.call('GET', '/passkeys')).body.passkeys;
  assert.equal(listed.name, 'Phone');
  assert.ok(listed.lastUsedAt);
});

test('the Android app is accepted by its signing certificate', async (t) => {
  const { assertion, verify } = await openWithPasskey(t);
  const origin = `android:apk-key-hash:${'-_v7'.repeat(10)}-_s`;
  assert.equal((await verify(await assertion({ origin }))).status, 200);
});

test('another site, another key, a locked phone and a stale or foreign challenge are refused', async (t) => {
  const { boss, key, passkey, assertion, verify } = await openWithPasskey(t);
  const { body: forAdding } = await boss.call('POST', '/passkeys/options');
  const otherKey = await assertion({}, makeAuthenticator(ORIGIN));
  for (const answer of [
    await assertion({ origin: 'https://other.example' }),
    await assertion({ unlocked: false }),
    otherKey,
    { ...otherKey, id: passkey.id, rawId: passkey.id },
    key.get({ rpId: forAdding.rp.id, challenge: forAdding.challenge }),
    key.get({ rpId: forAdding.rp.id, challenge: 'made-up' }),
  ]) {
    assert.equal((await verify(answer)).status, 401);
  }
  const stale = await assertion();
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 5 * 60_000 });
  assert.equal((await verify(stale)).status, 401);
});

test('only its owner can remove a passkey, and nobody else can register it', async (t) => {
  const { shop, boss, key, passkey, assertion, verify } = await openWithPasskey(t);
  const welder = await shop.hire(boss, 'welder@shop.example', 'operator');
  assert.equal((await register(welder, key)).status, 422);
  await welder.call('DELETE', `/passkeys/${passkey.id}`);
  assert.equal((await verify(await assertion())).body.user.id, boss.user.id);
  await boss.call('DELETE', `/passkeys/${passkey.id}`);
  assert.equal((await verify(await assertion())).status, 401);
});

test('a registration that carries certificates is refused', async (t) => {
  const { boss } = await openWithPasskey(t);
  const how = { fmt: 'packed', statement: [['x5c', [Buffer.from('certificate')]]] };
  assert.equal((await register(boss, makeAuthenticator(ORIGIN), how)).body.code, 'wrong_passkey');
});

test('the association files name the apps from the settings', async (t) => {
  const { call } = await openShop(t, { env: ENV });
  assert.deepEqual((await call('GET', '/.well-known/apple-app-site-association')).body, {
    webcredentials: { apps: [ENV.IOS_APP_IDS] },
  });
  assert.deepEqual((await call('GET', '/.well-known/assetlinks.json')).body[0].target, {
    namespace: 'android_app',
    package_name: ENV.ANDROID_PACKAGE,
    sha256_cert_fingerprints: [FINGERPRINT],
  });
});

test('the server says where passkeys can work', async (t) => {
  for (const [env, rpId, native] of [
    [ENV, 'jobs.shop.example', true],
    [{}, 'localhost', false],
    [{ PUBLIC_URL: 'http://jobs.shop.example' }, null, false],
    [{ PUBLIC_URL: 'https://127.0.0.1' }, null, false],
  ]) {
    const { call } = await openShop(t, { env });
    const { body } = await call('GET', '/passkeys/available');
    assert.deepEqual(body, { rpId, ios: native, android: native });
    assert.equal((await call('POST', '/auth/passkey-options')).status, rpId ? 200 : 422);
  }
});
