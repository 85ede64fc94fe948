// Input past each limit is refused and nothing is stored, by a server with a small cap on memory.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CAPPED_MEMORY, oversizedRequests, sendOversized } from '../support/oversized.js';
import { startServer } from '../support/serverProcess.js';

test('past each limit', async (t) => {
  const server = await startServer(t, CAPPED_MEMORY);
  const boss = await server.signIn('boss@shop.example');
  const requests = await oversizedRequests(boss);
  const head = async () => (await boss.call('GET', '/jobs')).body.head;
  const before = await head();
  for (const request of requests) {
    await t.test(request.name, async () => {
      const { status, message, connection } = await sendOversized(server, request);
      assert.equal(status, request.status, message);
      assert.notEqual(connection, 'close', 'the caller must be able to finish sending');
      assert.ok(message.length < 300);
      assert.equal(await head(), before);
    });
  }
});
