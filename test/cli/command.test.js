// The welding-job-tracker command, as whoever sets up a shop meets it.
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { get } from 'node:https';
import { connect, createServer } from 'node:net';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { COMMANDS } from '../../server/commands.js';
import { VERSION } from '../../server/release.js';
import { codesIn } from '../support/consoleCodes.js';
import { newJob, send } from '../support/quickChanges.js';
import { runCommand, scratchFolder, startServer } from '../support/serverProcess.js';

const BOSS = 'boss@shop.example';

test('--help lists every command and --version gives the version', async () => {
  const [help, version] = await Promise.all([runCommand(['--help']), runCommand(['--version'])]);
  for (const name of Object.keys(COMMANDS))
    assert.match(help.stdout, new RegExp(`^  ${name} `, 'm'));
  assert.equal(version.stdout, `${VERSION}\n`);
});

test('a mistake gets one line that names it, and never repeats a password', async (t) => {
  const busy = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(busy, 'listening');
  t.after(() => busy.close());
  const { port } = busy.address();
  for (const [args, env, line] of [
    [['bakup'], {}, /^There is no command "bakup"/],
    [['restore'], {}, /^Usage: welding-job-tracker restore <file>/],
    [['code', BOSS], {}, /^There is no shop at/],
    [[], { PORT: 'eighty' }, /^PORT must be a whole number/],
    [[], { PORT: port }, new RegExp(`^Port ${port} is in use`)],
    [[], { TLS_CERT: 'absent.pem', TLS_KEY: 'absent.key' }, /^TLS_CERT and TLS_KEY .*absent\.pem/],
    [
      [],
      { DATABASE_URL: `postgres://shop:hunter2@127.0.0.1:${port}/shop` },
      /^DATABASE_URL cannot/,
    ],
  ]) {
    const { status, stderr } = await runCommand(args, env);
    assert.equal(status, 1);
    assert.match(stderr, line);
    assert.match(stderr, /^[^\n]+\n$/);
    assert.doesNotMatch(stderr, /hunter2/);
  }
});

test('add-site and code work beside a running server, and its files stay private', async (t) => {
  const env = { DATA_DIR: path.join(scratchFolder(), 'new') };
  const server = await startServer(t, env);
  const boss = await server.signIn(BOSS);
  await runCommand(['add-site', 'North works', 'North@shop.example'], env);
  const email = 'north@shop.example';
  const [code] = codesIn((await runCommand(['code', email], env)).stdout, email);
  const { user } = (await server.call('POST', '/auth/verify', { email, code })).body;
  assert.equal(user.role, 'supervisor');
  assert.notEqual(user.siteId, boss.user.siteId);
  assert.match((await runCommand(['add-site', 'Again', email], env)).stderr, /already has this/);

  await runCommand(['backup'], env);
  if (process.platform === 'win32') return;
  for (const name of ['.', ...readdirSync(env.DATA_DIR, { recursive: true })]) {
    assert.equal(statSync(path.join(env.DATA_DIR, name)).mode & 0o077, 0, name);
  }
});

test('SIGTERM finishes a request in flight and does not wait for an idle connection', async (t) => {
  const server = await startServer(t);
  const { token } = await server.signIn(BOSS);
  const { port } = new URL(server.url);
  const spare = connect(port, '127.0.0.1').on('error', () => {});
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const slow = request(`${server.url}/changes`, { method: 'POST', headers });
  await once(slow, 'continue');
  const ended = server.stop('SIGTERM');
  while (await server.call('GET', '/health').catch(() => null)) await pause(10);
  slow.end(JSON.stringify({ changes: [newJob('J-1')] }));
  const [reply] = await once(slow, 'response');
  assert.equal((await json(reply)).results[0].status, 201);
  assert.equal((await ended).status, 0);
  spare.destroy();
});

test('no token reaches the log, even from a request that fails', async (t) => {
  const server = await startServer(t);
  const boss = await server.signIn(BOSS);
  await send(boss, newJob('J-1'));
  await boss.call('GET', `/nowhere?token=${boss.token}`);
  await boss.call('POST', '/auth/refresh', { refreshToken: [boss.refreshToken] });
  const { stdout, stderr } = await server.stop();
  for (const secret of [boss.token, boss.refreshToken])
    assert.ok(!(stdout + stderr).includes(secret));
});

const skip = Boolean(spawnSync('openssl', ['version']).error) && 'needs openssl';

test('settings.env can turn on HTTPS, with files named beside it', { skip }, async (t) => {
  const DATA_DIR = scratchFolder();
  const words =
    'req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out cert.pem -subj /CN=shop -addext subjectAltName=IP:127.0.0.1';
  spawnSync('openssl', words.split(' '), { cwd: DATA_DIR });
  const asNotepadSavesIt = '\uFEFFTLS_CERT=cert.pem\r\n# the key\r\nTLS_KEY = "key.pem"\r\n';
  writeFileSync(path.join(DATA_DIR, 'settings.env'), asNotepadSavesIt);
  const { url } = await startServer(t, { DATA_DIR });
  const ca = readFileSync(path.join(DATA_DIR, 'cert.pem'));
  const [reply] = await once(get(`${url}/health`, { ca }), 'response');
  assert.equal((await json(reply)).status, 'ok');
  assert.match(reply.headers['strict-transport-security'], /max-age/);
});
