// The server on a shop's network, made of namespaces: its name, its addresses, and what it shows.
import assert from 'node:assert/strict';
import path from 'node:path';
import { describe, test } from 'node:test';
import { eventually } from '../support/eventually.js';
import { noNamespaces, openLan } from '../support/network/lan.js';
import { runCommand, scratchFolder, startServer } from '../support/serverProcess.js';

const BOSS = 'boss@shop.example';
const [PC, MOVED, PHONE] = ['192.168.7.10', '192.168.7.99', '192.168.7.50'];
const DESK = 'http://127.0.0.1:8080';

async function openShopPc(t, env) {
  const lan = await openLan(t);
  const [pc, phone] = [await lan.join(PC), await lan.join(PHONE)];
  const settings = { DATA_DIR: scratchFolder(), PORT: '8080', ...env };
  return { lan, pc, phone, settings, server: await startServer(t, settings, pc.server) };
}

async function signInAt(pc, server) {
  const post = (route, json) => pc.request(DESK + route, { method: 'POST', json });
  await post('/auth/code', { email: BOSS });
  return (await post('/auth/verify', { email: BOSS, code: await server.codeFor(BOSS) })).body.token;
}

const originOf = (server) => /Phones use (\S+)\/app\//.exec(server.run.stdout)[1];
const rootAt = async (phone, address) =>
  (await phone.request(`http://${address}:8080/shop-ca.crt`)).body;
const answersAt = (phone, origin, address) =>
  eventually(async () =>
    assert.deepEqual(await phone.resolve(new URL(origin).hostname), [address]),
  );
const reaches = (phone, origin, root) =>
  eventually(async () => {
    const { body, error } = await phone.request(`${origin}/health`, { root });
    assert.equal(body?.status, 'ok', error);
  });

describe('on a shop’s network', { skip: noNamespaces, concurrency: true }, () => {
  test('nothing is open until the switch is turned at the PC, and then only the set-up page is plain', async (t) => {
    const { pc, phone, server } = await openShopPc(t);
    await pc.addAddress('100.64.0.7');
    assert.deepEqual(await pc.listening(), ['127.0.0.1:8080']);
    const token = await signInAt(pc, server);
    const turn = (machine, origin, on, root) =>
      machine.request(`${origin}/server/phones`, { method: 'PUT', json: { on }, token, root });

    const { address, setUpUrls, problem } = (await turn(pc, DESK, true)).body;
    assert.deepEqual([setUpUrls, problem], [[`http://${PC}:8080/phone`], null]);
    assert.deepEqual(await pc.listening(), ['127.0.0.1:8080', `${PC}:8080`, `${PC}:8443`]);
    const root = await rootAt(phone, PC);
    await reaches(phone, address, root);
    await reaches(phone, `https://${PC}:8443`, root);

    const plain = (route, options) => phone.request(`http://${PC}:8080${route}`, options);
    assert.equal((await plain('/app/')).headers.location, '/phone');
    assert.equal((await plain('/me', { token })).status, 404);
    assert.equal(
      (await plain('/auth/code', { method: 'POST', json: { email: BOSS } })).status,
      404,
    );

    assert.equal((await turn(phone, `https://${PC}:8443`, false, root)).body.code, 'switch_locked');
    await turn(pc, DESK, false);
    assert.deepEqual(await pc.listening(), ['127.0.0.1:8080']);
    assert.deepEqual(await phone.resolve(new URL(address).hostname), []);
  });

  test('the name follows the PC to a new address, and says when it has none', async (t) => {
    const { pc, phone, server } = await openShopPc(t, { SHOP_NETWORK: 'on' });
    const [origin, root] = [originOf(server), await rootAt(phone, PC)];
    await reaches(phone, origin, root);
    await eventually(async () => {
      const records = await phone.recordsOf(new URL(origin).hostname);
      const { data } = records.find(({ type }) => type === 'NSEC');
      assert.deepEqual(data.rrtypes, ['A'], 'no phone should wait for an IPv6 address');
    });

    await pc.moveTo(MOVED);
    await reaches(phone, origin, root);
    await answersAt(phone, origin, MOVED);
    await reaches(phone, `https://${MOVED}:8443`, root);

    await pc.moveTo(null);
    await eventually(() => assert.match(server.run.stdout, /on no local network/));
    await pc.moveTo(PC);
    await reaches(phone, origin, root);
    assert.equal((await server.stop()).status, 0);
  });

  test('restored on a new PC it has the same name and trust, and does not fight the old one', async (t) => {
    const { lan, pc, phone, server, settings } = await openShopPc(t, { SHOP_NETWORK: 'on' });
    const [origin, root] = [originOf(server), await rootAt(phone, PC)];
    const token = await signInAt(pc, server);
    await reaches(phone, origin, root);
    const backup = path.join(scratchFolder(), 'shop.sqlite');
    await runCommand(['backup', backup], settings);

    const [newPc, fresh] = [await lan.join(MOVED), { ...settings, DATA_DIR: scratchFolder() }];
    await runCommand(['restore', backup], fresh);
    const restored = await startServer(t, fresh, newPc.server);
    await eventually(async () => {
      const { certificate } = (await newPc.request(`${DESK}/server`, { token })).body;
      assert.match(certificate.problem, /Another computer answers as jobs-/);
    });
    await answersAt(phone, origin, PC);

    await Promise.all([server.stop(), restored.stop()]);
    await startServer(t, fresh, newPc.server);
    await reaches(phone, origin, root);
    const me = await phone.request(`https://${MOVED}:8443/me`, { root, token });
    assert.equal(me.body.email, BOSS);
  });

  test('HOST limits every listener and the announcement to its address', async (t) => {
    const lan = await openLan(t);
    const [pc, phone] = [await lan.join(PC), await lan.join(PHONE)];
    await pc.addAddress('10.9.0.1');
    const env = { SHOP_NETWORK: 'on', HOST: '10.9.0.1', PORT: '8080' };
    await phone.addAddress('10.9.0.2');
    const server = await startServer(t, env, pc.server);
    assert.deepEqual(await pc.listening(), ['10.9.0.1:8080', '10.9.0.1:8443']);
    await reaches(phone, server.url, await rootAt(phone, '10.9.0.1'));
    await answersAt(phone, server.url, '10.9.0.1');
    assert.equal((await phone.request('http://10.9.0.1:8080/health')).status, 404);

    const elsewhere = await runCommand([], { ...env, HOST: '10.9.0.77' }, pc.server);
    assert.match(elsewhere.stderr, /^The address 10\.9\.0\.77 cannot be used[^\n]*\n$/);
  });
});
