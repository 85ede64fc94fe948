// Codes and sessions, over HTTP.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openShop } from '../support/shop.js';

const BOSS = 'boss@shop.example';
const MINUTE = 60_000;
const otherThan = (code) => (code === '000000' ? '000001' : '000000');
const verify = (shop, email, code) => shop.call('POST', '/auth/verify', { email, code });
const refresh = (shop, refreshToken) => shop.call('POST', '/auth/refresh', { refreshToken });

function takeClock(t) {
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
  return (ms) => t.mock.timers.tick(ms);
}

test('the first person to verify runs the shop, and the next has no role', async (t) => {
  const shop = await openShop(t);
  const boss = await shop.signIn(BOSS);
  const visitor = await shop.signIn('night.shift@shop.example');
  assert.equal(boss.user.role, 'supervisor');
  assert.deepEqual((await boss.call('GET', '/me')).body, boss.user);
  const { id, ...rest } = (await visitor.call('GET', '/me')).body;
  assert.deepEqual(rest, {
    email: 'night.shift@shop.example',
    name: 'Night Shift',
    role: null,
    siteId: null,
  });
});

test('of several people verifying at once, one becomes supervisor', async (t) => {
  const shop = await openShop(t);
  const emails = ['a', 'b', 'c', 'd'].map((name) => `${name}@shop.example`);
  const codes = await Promise.all(emails.map(shop.requestCode));
  const people = await Promise.all(emails.map((email, n) => shop.signIn(email, codes[n])));
  assert.equal(people.filter(({ user }) => user.role === 'supervisor').length, 1);
});

test('an address and a code match as people type them', async (t) => {
  const shop = await openShop(t);
  const code = await shop.requestCode(' Boss@Shop.Example ');
  const { body } = await verify(
    shop,
    'BOSS@shop.example',
    ` ${code.slice(0, 3)} ${code.slice(3)}\n`,
  );
  assert.equal(body.user.email, BOSS);
});

test('a code works once, for its own address, even when sent twice at once', async (t) => {
  const shop = await openShop(t);
  const code = await shop.requestCode(BOSS);
  assert.equal((await verify(shop, 'other@shop.example', code)).status, 401);
  const replies = await Promise.all([verify(shop, BOSS, code), verify(shop, BOSS, code)]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 401]);
});

test('a code lasts ten minutes', async (t) => {
  const shop = await openShop(t);
  const wait = takeClock(t);
  for (const [age, status] of [
    [10 * MINUTE - 1, 200],
    [10 * MINUTE, 401],
  ]) {
    const code = await shop.requestCode(BOSS);
    wait(age);
    assert.equal((await verify(shop, BOSS, code)).status, status);
  }
});

test('a code survives four wrong guesses and dies on the fifth', async (t) => {
  const shop = await openShop(t);
  for (const [guesses, status] of [
    [4, 200],
    [5, 401],
  ]) {
    const code = await shop.requestCode(BOSS);
    await Promise.all(Array.from({ length: guesses }, () => verify(shop, BOSS, otherThan(code))));
    assert.equal((await verify(shop, BOSS, code)).status, status);
  }
});

test('requests are limited per address, by the quarter hour and by the day', async (t) => {
  const shop = await openShop(t);
  const wait = takeClock(t);
  const ask = (email = BOSS) => shop.call('POST', '/auth/code', { email });
  for (let round = 0; round < 4; round++) {
    for (let n = 0; n < 5; n++) assert.equal((await ask()).status, 200);
    assert.equal((await ask()).status, 429);
    wait(15 * MINUTE);
  }
  const refused = await ask();
  assert.match(refused.body.message, /Try again in 23 hours/);
  assert.equal(refused.headers['retry-after'], String(23 * 3600));
  assert.equal((await ask('colleague@shop.example')).status, 200);
});

test('a whole shift can ask from one network, but not without end', async (t) => {
  const shop = await openShop(t);
  const ask = (n, more) => shop.call('POST', '/auth/code', { email: `w${n}@shop.example` }, more);
  for (let n = 0; n < 300; n++) assert.equal((await ask(n)).status, 200);
  const claimed = { headers: { 'x-forwarded-for': '127.0.0.9' } };
  assert.equal((await ask(300, claimed)).body.code, 'too_many_requests');
  assert.equal((await ask(301, { remoteAddress: '127.0.0.2' })).status, 200);
});

test('the answers are the same for a known and an unknown address', async (t) => {
  const shop = await openShop(t);
  await shop.signIn(BOSS);
  const answersFor = async (email) =>
    [await shop.call('POST', '/auth/code', { email }), await verify(shop, email, 'abcdef')].map(
      ({ status, body }) => ({ status, body }),
    );
  assert.deepEqual(await answersFor(BOSS), await answersFor('nobody@shop.example'));
});

test('neither the database nor the log holds a token, and codes are stored hashed', async (t) => {
  const shop = await openShop(t);
  const { token, refreshToken } = await shop.signIn(BOSS);
  const code = await shop.requestCode(BOSS);
  const rows = (table) => shop.db.selectFrom(table).selectAll().execute();
  const kept = JSON.stringify([await rows('tokens'), shop.printed, shop.faults]);
  assert.ok(!kept.includes(token) && !kept.includes(refreshToken));
  assert.ok(!(await rows('signInCodes'))[0].hash.includes(code));
});

test('a refresh rotates the token, with a short grace for a lost reply', async (t) => {
  const shop = await openShop(t);
  const wait = takeClock(t);
  const boss = await shop.signIn(BOSS);
  wait(12 * 60 * MINUTE);
  assert.equal((await boss.call('GET', '/me')).status, 401);
  await refresh(shop, boss.refreshToken);
  wait(1.5 * MINUTE);
  const { body: renewed } = await refresh(shop, boss.refreshToken);
  assert.deepEqual(
    (await shop.call('GET', '/me', undefined, { token: renewed.token })).body,
    boss.user,
  );
  wait(0.5 * MINUTE);
  assert.equal((await refresh(shop, boss.refreshToken)).status, 401);
  assert.equal((await refresh(shop, renewed.refreshToken)).status, 200);
});

test('neither kind of token can stand in for the other', async (t) => {
  const shop = await openShop(t);
  const boss = await shop.signIn(BOSS);
  assert.equal((await refresh(shop, boss.token)).status, 401);
  assert.equal(
    (await boss.call('GET', '/me', undefined, { token: boss.refreshToken })).status,
    401,
  );
});

test('signing out ends every token of that session and no other session', async (t) => {
  const shop = await openShop(t);
  const phone = await shop.signIn(BOSS);
  const desk = await shop.signIn(BOSS);
  const { body: renewed } = await refresh(shop, phone.refreshToken);
  await shop.call('POST', '/auth/sign-out', { refreshToken: renewed.refreshToken });
  assert.equal((await phone.call('GET', '/me')).status, 401);
  assert.equal((await refresh(shop, phone.refreshToken)).status, 401);
  assert.equal((await refresh(shop, renewed.refreshToken)).status, 401);
  assert.equal((await desk.call('GET', '/me')).status, 200);
});
