// What the web app does about browsers that the browser tests cannot run, and about a lost server.
import assert from 'node:assert/strict';
import { resolveObjectURL } from 'node:buffer';
import { test } from 'node:test';
import { runInNewContext } from 'node:vm';
import { reachCauses } from '../../services/api/reachCauses.js';

/** How often the probe asks for a file that is refused twice with this error. */
async function triesAfter(t, name) {
  let tries = 0;
  const file = {
    async createSyncAccessHandle() {
      if (++tries < 3) throw new DOMException('', name);
      return { close() {} };
    },
  };
  const folder = { getDirectoryHandle: async () => ({ values: () => [file] }) };
  const navigator = { storage: { getDirectory: async () => folder } };
  globalThis.Worker = class {
    constructor(url) {
      const scope = { navigator, performance, setTimeout, postMessage: () => this.onmessage() };
      const reading = resolveObjectURL(url).text();
      reading.then((script) => runInNewContext(script, scope));
    }
    terminate() {}
  };
  t.after(() => delete globalThis.Worker);
  const { filesFree } = await import(`../../services/sqlite/filesFree.web.js?${name}`);
  await filesFree();
  return tries;
}

test('a held file is waited for under either of its names, and no other fault is', async (t) => {
  assert.equal(await triesAfter(t, 'NoModificationAllowedError'), 3);
  assert.equal(await triesAfter(t, 'InvalidStateError'), 3);
  assert.equal(await triesAfter(t, 'UnknownError'), 1);
});

test('the cause that the device shows comes first, and none is called likely without a sign', () => {
  const shop = 'https://jobs-7k2f.local:8443';
  const all = ['otherNetwork', 'mobileData', 'stopped', 'trust'];
  assert.deepEqual(reachCauses(shop, { isConnected: true }), { likely: null, causes: all });
  assert.deepEqual(reachCauses(shop, { isConnected: false }).causes, ['noNetwork']);
  assert.deepEqual(reachCauses(shop, { isConnected: true, onMobileData: true }), {
    likely: 'mobileData',
    causes: ['mobileData', 'otherNetwork', 'stopped', 'trust'],
  });
  for (const own of ['http://localhost:8080', 'http://127.0.0.1', 'http://[::1]:80']) {
    assert.deepEqual(reachCauses(own, { isConnected: false }).causes, ['stopped']);
  }
  assert.deepEqual(reachCauses('https://localhost.example.com', {}).causes, all);
});
