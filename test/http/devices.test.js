// Setup > Devices, over HTTP.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { openShop } from '../support/shop.js';

const [MINUTE, DAY] = [60_000, 86_400_000];

async function openWithSharedPhone(t) {
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
  const shop = await openShop(t);
  const boss = await shop.signIn('boss@shop.example');
  const welder = await shop.hire(boss, 'welder@shop.example', 'operator');
  const qc = await shop.hire(boss, 'qc@shop.example', 'inspector');
  const bay = { id: randomUUID(), name: 'Bay 2', release: '0.2.0', unsent: 3 };
  const report = (session, facts) => session.call('PUT', '/me/device', { ...bay, ...facts });
  for (const session of [welder, qc]) await report(session);
  const listed = async (by = boss) => (await by.call('GET', '/devices')).body.devices;
  return { shop, boss, welder, qc, bay, report, listed };
}

const namesOn = (devices) => devices.map(({ users }) => users.map(({ name }) => name).join());

test('a device is listed once, with everyone on it and what it said last', async (t) => {
  const { shop, welder, qc, bay, report, listed } = await openWithSharedPhone(t);
  const signedInAt = new Date().toISOString();
  t.mock.timers.tick(MINUTE);
  await shop.call('POST', '/auth/refresh', { refreshToken: welder.refreshToken });
  await report(qc, { unsent: 0 });

  const devices = await listed();
  assert.deepEqual(namesOn(devices), ['Qc,Welder', 'Boss']);
  const [{ users, ...phone }, silent] = devices;
  assert.deepEqual(phone, { ...bay, unsent: 0, lastSyncAt: new Date().toISOString() });
  assert.deepEqual([silent.name, silent.unsent, silent.lastSyncAt], [null, null, signedInAt]);

  await shop.call('POST', '/auth/sign-out', { refreshToken: qc.refreshToken });
  assert.deepEqual(namesOn(await listed()).sort(), ['Boss', 'Welder']);
});

test('signing a device out ends every session on it and no other, and is logged', async (t) => {
  const { shop, boss, welder, qc, bay, listed } = await openWithSharedPhone(t);
  const ownPhone = await shop.signIn('welder@shop.example');
  const statusOf = async (session) => (await session.call('GET', '/me')).status;
  await boss.call('POST', `/devices/${bay.id}/sign-out`);
  assert.deepEqual(await Promise.all([welder, qc, ownPhone].map(statusOf)), [401, 401, 200]);
  const renewed = await shop.call('POST', '/auth/refresh', { refreshToken: qc.refreshToken });
  assert.equal(renewed.status, 401);
  const { events } = (await boss.call('GET', '/account-events')).body;
  assert.equal(events.filter(({ action }) => action === 'signed_out').length, 2);

  const silent = (await listed()).find(({ users }) => users[0].name === 'Welder');
  await boss.call('POST', `/devices/${silent.id}/sign-out`);
  assert.equal(await statusOf(ownPhone), 401);
});

test('on a phone that two sites share, each sees and signs out only its own people', async (t) => {
  const { shop, welder, bay, report, listed } = await openWithSharedPhone(t);
  const north = await shop.openSite('North', 'north@shop.example');
  assert.equal((await north.call('POST', `/devices/${bay.id}/sign-out`)).status, 404);
  await report(north, { unsent: 9 });
  assert.deepEqual(namesOn(await listed(north)), ['North']);
  assert.equal((await listed()).find(({ id }) => id === bay.id).unsent, 3);
  await north.call('POST', `/devices/${bay.id}/sign-out`);
  assert.equal((await welder.call('GET', '/me')).status, 200);
});

test('a device whose sessions have lapsed is forgotten', async (t) => {
  const { shop, listed } = await openWithSharedPhone(t);
  t.mock.timers.tick(61 * DAY);
  assert.deepEqual(namesOn(await listed(await shop.signIn('boss@shop.example'))), ['Boss']);
  assert.deepEqual(await shop.db.selectFrom('deviceReports').selectAll().execute(), []);
});
