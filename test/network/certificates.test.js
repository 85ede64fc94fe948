// What the shop's root can vouch for, and the server's certificate over time. All on loopback.
import assert from 'node:assert/strict';
import { createPrivateKey, X509Certificate } from 'node:crypto';
import { test } from 'node:test';
import { shopAddresses } from '../../server/network/addresses.js';
import { makeAuthority, makeServerCertificate } from '../../server/network/certificates.js';
import { openListeners } from '../../server/network/listeners.js';
import { serveAs } from '../support/network/impostor.js';
import { request } from '../support/network/request.js';

const DAY = 86_400_000;
const SERVER_AUTH = '1.3.6.1.5.5.7.3.1';
const name = 'jobs-7k2f.local';
const identity = { name, ...(await makeAuthority(name)) };
const { root } = identity;

test('the root vouches for the shop’s name, and for no other', async (t) => {
  const visit = async (host) =>
    request(`https://${host}:${await serveAs(t, identity, host)}`, { root });
  assert.equal((await visit(name)).body, 'Believed');
  for (const other of ['bank.example', 'printer.local', `x${name}`, `${name}.example`]) {
    assert.match((await visit(other)).error, /permitted subtree violation/, other);
  }
});

test('the only key that is kept is the issuer’s, which is for servers and lasts for decades', () => {
  const [top, issuer] = [root, identity.issuer].map((pem) => new X509Certificate(pem));
  assert.equal(JSON.stringify(identity).match(/BEGIN PRIVATE KEY/g).length, 1);
  const key = createPrivateKey(identity.issuerKey);
  assert.deepEqual([top.checkPrivateKey(key), issuer.checkPrivateKey(key)], [false, true]);
  assert.deepEqual(issuer.keyUsage, [SERVER_AUTH]);
  assert.equal(new Date(issuer.validTo).getUTCFullYear(), 2099);
});

test('the server’s certificate is one that Apple accepts, and leaves out an address beyond the limits', async () => {
  const at = async (address) =>
    new X509Certificate((await makeServerCertificate(identity, address)).cert);
  const own = await at('192.168.1.20');
  assert.equal(own.subjectAltName, `DNS:${name}, IP Address:192.168.1.20`);
  assert.deepEqual(own.keyUsage, [SERVER_AUTH]);
  assert.ok(new Date(own.validTo) - new Date(own.validFrom) < 398 * DAY);
  assert.equal((await at('100.64.0.7')).subjectAltName, `DNS:${name}`);
});

test('it renews itself while running, also when the PC’s clock is put right', async (t) => {
  const today = Date.now();
  t.mock.timers.enable({ apis: ['Date'], now: today - 400 * DAY });
  const listeners = await openListeners({
    address: '127.0.0.1',
    identity,
    ports: { secure: 0, plain: null },
    answerSecurely: (_, response) => response.end(),
  });
  t.after(listeners.close);
  const visit = () => request(`https://${name}:${listeners.securePort}`, { root });
  async function visitAt(now) {
    t.mock.timers.setTime(now);
    await listeners.renew();
    return visit();
  }
  assert.match((await visit()).error, /CERT_HAS_EXPIRED/);
  assert.equal((await visitAt(today)).status, 200);
  assert.match((await visitAt(today + 90 * DAY)).error, /CERT_NOT_YET_VALID/);
  assert.equal((await visitAt(today)).status, 200);
});

test('only private addresses of real networks are opened unasked', () => {
  const on = (...addresses) => addresses.map((address) => ({ address }));
  const virtual = { lo: on('127.0.0.1'), docker0: on('172.17.0.1'), tun0: on('10.8.0.2') };
  const hyperV = { 'vEthernet (External)': on('172.20.0.1') };
  const real = { Ethernet: on('203.0.113.9', '10.0.0.4'), 'Wi-Fi': on('fe80::1', '192.168.1.20') };
  assert.deepEqual(shopAddresses({ ...virtual, ...hyperV, ...real }), ['10.0.0.4', '192.168.1.20']);
  assert.deepEqual(shopAddresses({ ...virtual, ...hyperV }), ['172.20.0.1']);
  assert.deepEqual(shopAddresses(virtual), []);
});
