// How the web build is served, and the headers on every answer.
import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { listRelease } from '../../scripts/listRelease.js';
import { scratchFolder } from '../support/serverProcess.js';
import { openShop } from '../support/shop.js';

const PAGE = '<!doctype html><title>app</title>';

function openShopWithBuild(t) {
  const folder = scratchFolder();
  const webDir = path.join(folder, 'dist');
  mkdirSync(path.join(webDir, 'assets/node_modules'), { recursive: true });
  writeFileSync(path.join(webDir, 'index.html'), PAGE);
  writeFileSync(path.join(webDir, 'assets/node_modules/reader.1a2b.wasm'), 'wasm');
  writeFileSync(path.join(webDir, '[id] (1)-3c4d.js'), 'chunk');
  writeFileSync(path.join(webDir, '.built-from'), 'stamp');
  listRelease(webDir);
  writeFileSync(path.join(folder, 'outside.txt'), 'private');
  return openShop(t, { webDir });
}

test('every screen’s address gives the app, which is never cached', async (t) => {
  const { call } = await openShopWithBuild(t);
  for (const url of ['/', '/app']) assert.equal((await call('GET', url)).headers.location, '/app/');
  for (const url of ['/app/', '/app/jobs', '/app/job/1/stage/dp?x=1.5']) {
    const { status, body, headers } = await call('GET', url);
    assert.deepEqual([status, body, headers['cache-control']], [200, PAGE, 'no-cache']);
  }
});

test('bundled files are cached for good, and a missing one is a 404', async (t) => {
  const { call } = await openShopWithBuild(t);
  const { headers } = await call('GET', '/app/assets/node_modules/reader.1a2b.wasm');
  assert.equal(headers['content-type'], 'application/wasm');
  assert.match(headers['cache-control'], /immutable/);
  assert.equal((await call('GET', '/app/_expo/static/js/old.js')).status, 404);
});

test('the service worker may answer for /, and lists every file as it is served', async (t) => {
  const { call } = await openShopWithBuild(t);
  const { headers, body } = await call('GET', '/app/serviceWorker.js');
  assert.equal(headers['service-worker-allowed'], '/');
  assert.equal(headers['cache-control'], 'no-cache');
  const { files } = JSON.parse(/^self\.RELEASE = ([^;]+);/.exec(body)[1]);
  assert.deepEqual(Object.keys(files), [
    '/app/[id]%20(1)-3c4d.js',
    '/app/assets/node_modules/reader.1a2b.wasm',
    '/app/index.html',
  ]);
  for (const [url, integrity] of Object.entries(files)) {
    const served = (await call('GET', url)).body;
    assert.equal(`sha256-${createHash('sha256').update(served).digest('base64')}`, integrity);
  }
});

test('an odd address reaches no file outside the build and causes no fault', async (t) => {
  const { call, faults } = await openShopWithBuild(t);
  for (const url of [
    '/app/..%2foutside.txt',
    '/app/%2e%2e/outside.txt',
    '/app/%00',
    '/app/%zz',
    `/app/${'a'.repeat(3000)}`,
    '/app/index.html/x',
  ]) {
    assert.notEqual((await call('GET', url)).body, 'private');
  }
  assert.deepEqual(faults, []);
});

test('the content policy allows only this server, and API answers are not stored', async (t) => {
  const { call } = await openShopWithBuild(t);
  const policy = (await call('GET', '/app/')).headers['content-security-policy'];
  assert.match(policy, /default-src 'self';script-src 'self' 'wasm-unsafe-eval';/);
  assert.doesNotMatch(policy, /https?:|\*|upgrade-insecure-requests/);
  const { headers } = await call('GET', '/me');
  assert.deepEqual(
    [headers['cache-control'], headers['x-content-type-options']],
    ['no-store', 'nosniff'],
  );
  assert.match(headers['content-security-policy'], /^default-src 'none'/);
  const { headers: screen } = await call('GET', '/app/jobs');
  assert.equal(screen['content-security-policy'], policy);
});

test('with no build, the app’s address says how to make one', async (t) => {
  const { call } = await openShop(t);
  assert.match((await call('GET', '/app/')).body.message, /npm run build/);
});
