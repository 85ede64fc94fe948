// Setup > Users, over HTTP.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { openShop } from '../support/shop.js';

const WELDER = 'welder@shop.example';

async function openWithBoss(t) {
  const shop = await openShop(t);
  return { shop, boss: await shop.signIn('boss@shop.example') };
}

const listed = async (boss) => (await boss.call('GET', '/users')).body.users;

async function change(boss, { user }, changes) {
  const { version } = (await listed(boss)).find(({ id }) => id === user.id);
  return boss.call('PUT', `/users/${user.id}`, { version, ...changes });
}

test('requests that arrive together are each answered for their own token', async (t) => {
  const { shop, boss } = await openWithBoss(t);
  const welder = await shop.hire(boss, WELDER, 'operator');
  const tokens = [welder.token, 'made-up', boss.token, boss.refreshToken, welder.token];
  const answers = await Promise.all(
    tokens.map((token) => shop.call('GET', '/me', undefined, { token })),
  );
  assert.deepEqual(
    answers.map(({ status, body }) => body.role ?? status),
    ['operator', 401, 'supervisor', 401, 'operator'],
  );
});

test('someone added ahead of time signs in with their role, and adding twice is harmless', async (t) => {
  const { shop, boss } = await openWithBoss(t);
  const person = { id: randomUUID(), email: WELDER, name: 'Bay 2 <b>', role: 'operator' };
  for (let n = 0; n < 2; n++) assert.equal((await boss.call('POST', '/users', person)).status, 200);
  assert.deepEqual((await shop.signIn(WELDER)).user, { ...person, siteId: boss.user.siteId });
  const again = await boss.call('POST', '/users', {
    email: WELDER.toUpperCase(),
    role: 'inspector',
  });
  assert.deepEqual([again.status, again.body.code], [422, 'email_taken']);
});

test('a role given or taken away applies at the next request', async (t) => {
  const { shop, boss } = await openWithBoss(t);
  const waiting = await shop.signIn(WELDER);
  assert.equal((await waiting.call('GET', '/users')).status, 403);
  await change(boss, waiting, { role: 'supervisor' });
  assert.equal((await waiting.call('GET', '/users')).status, 200);
  await change(boss, waiting, { name: 'Renamed' });
  assert.equal((await waiting.call('GET', '/me')).body.role, 'supervisor');
  await change(boss, waiting, { role: null });
  assert.equal((await waiting.call('GET', '/users')).status, 403);
});

test('a stale edit is a 409 with the current person', async (t) => {
  const { shop, boss } = await openWithBoss(t);
  const welder = await shop.hire(boss, WELDER, 'operator');
  await change(boss, welder, { name: 'First' });
  const { status, body } = await change(boss, welder, { name: 'Second', version: 1 });
  assert.deepEqual([status, body.current.name], [409, 'First']);
});

test('the last supervisor stays, even when two demote themselves at once', async (t) => {
  const { shop, boss } = await openWithBoss(t);
  assert.equal((await change(boss, boss, { role: 'operator' })).body.code, 'last_supervisor');
  const second = await shop.hire(boss, 'second@shop.example', 'supervisor');
  const replies = await Promise.all([boss, second].map((s) => change(s, s, { role: null })));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 422]);
});

test('correcting an address signs out whoever used the wrong one', async (t) => {
  const { shop, boss } = await openWithBoss(t);
  const stranger = await shop.hire(boss, 'weldre@shop.example', 'operator');
  await change(boss, stranger, { email: WELDER });
  assert.equal((await stranger.call('GET', '/me')).status, 401);
  assert.equal((await shop.signIn(WELDER)).user.id, stranger.user.id);
  assert.equal((await shop.signIn('weldre@shop.example')).user.role, null);
});

test('an issued code is logged, and outlasts a request for a mailed one', async (t) => {
  const { shop, boss } = await openWithBoss(t);
  const { body: welder } = await boss.call('POST', '/users', { email: WELDER, role: 'operator' });
  const { body: issued } = await boss.call('POST', `/users/${welder.id}/code`);
  await shop.requestCode(WELDER);
  assert.equal((await shop.signIn(WELDER, issued.code)).user.id, welder.id);
  const [latest] = (await boss.call('GET', '/account-events')).body.events;
  assert.deepEqual(
    [latest.action, latest.userId, latest.byUserId],
    ['code_issued', welder.id, boss.user.id],
  );
});

test('a supervisor cannot see, change, take or sign in as the people of another site', async (t) => {
  const { shop, boss } = await openWithBoss(t);
  const welder = await shop.hire(boss, WELDER, 'operator');
  await shop.signIn('waiting@shop.example');
  const other = await shop.openSite('North', 'north@shop.example');
  assert.deepEqual(
    (await listed(other)).map(({ email }) => email),
    ['north@shop.example'],
  );
  const path = `/users/${welder.user.id}`;
  assert.equal((await other.call('PUT', path, { role: null, version: 1 })).status, 404);
  assert.equal((await other.call('POST', `${path}/code`)).status, 404);
  assert.equal(
    (await other.call('POST', '/users', { email: WELDER, role: 'operator' })).status,
    422,
  );
  const taken = await other.call('POST', '/users', {
    email: 'waiting@shop.example',
    role: 'operator',
  });
  assert.equal(taken.body.siteId, other.user.siteId);
});
