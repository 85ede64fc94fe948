// When the server dies or its storage fails, what it acknowledged is kept and nothing else is claimed.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import { migrate } from '../../server/database/migrate.js';
import { openSqlite } from '../../server/database/sqlite.js';
import { openDevice } from '../support/device.js';
import { newJob, newPoint, pointsOf, send } from '../support/quickChanges.js';
import { scratchFolder, startServer } from '../support/serverProcess.js';
import { openShop } from '../support/shop.js';

const BOSS = 'boss@shop.example';
const WRITERS = 8;

test('SIGKILL during writes loses no acknowledged change, and resending repeats none', async (t) => {
  const env = { DATA_DIR: scratchFolder() };
  let server = await startServer(t, env);
  const session = await server.signIn(BOSS);
  const [job] = await send(session, newJob('J-1'));
  const sent = [];
  const acknowledged = [];

  for (const killAt of [5, 40, 120]) {
    async function keepWriting(boss) {
      for (;;) {
        const change = newPoint(job.id, `P${sent.length}`);
        sent.push(change);
        await send(boss, change);
        if (acknowledged.push(change.payload.point) >= killAt) server.stop('SIGKILL');
      }
    }
    await Promise.allSettled(
      Array.from({ length: WRITERS }, () => keepWriting(server.as(session))),
    );
    assert.ok(acknowledged.length >= killAt);
    await server.run.ended;
    server = await startServer(t, env);
    const kept = new Set(await pointsOf(server.as(session), job.id));
    assert.deepEqual(
      acknowledged.filter((point) => !kept.has(point)),
      [],
    );
  }

  await send(server.as(session), ...sent);
  const everyPoint = sent.map(({ payload }) => payload.point).sort();
  assert.deepEqual(await pointsOf(server.as(session), job.id), everyPoint);
});

async function openShopOnDisk(t) {
  const file = path.join(scratchFolder(), 'shop.sqlite');
  const shop = await openShop(t, { db: await migrate(openSqlite(file)) });
  const boss = await shop.signIn(BOSS);
  const [job] = await send(boss, newJob('J-1'));
  return { file, shop, boss, job };
}

test('on a full disk a phone keeps its changes, and they arrive once there is room', async (t) => {
  const { shop, boss, job } = await openShopOnDisk(t);
  const phone = await (await openDevice(shop)).signIn(boss);
  await phone.sync();
  const points = Array.from({ length: 60 }, (_, n) => `P${n}`).sort();
  for (const point of points)
    await phone.save('deposition', 'create', newPoint(job.id, point).payload);

  // SQLite raises this limit to the file's present size, and then fails as it does on a full disk.
  await sql`pragma max_page_count = 1`.execute(shop.db);
  const changes = points.map((point) => newPoint(job.id, point));
  const { status, body } = await boss.call('POST', '/changes', { changes });
  assert.deepEqual([status, body.code], [507, 'disk_full']);
  await phone.sync();
  assert.equal((await phone.counts()).queued, points.length);
  assert.deepEqual(await pointsOf(boss, job.id), []);
  assert.match(shop.faults[0], /disk is full/);

  await sql`pragma max_page_count = 1000000`.execute(shop.db);
  await phone.sync();
  assert.deepEqual(await pointsOf(boss, job.id), points);
});

test('SQLite flushes every commit before it is answered', async (t) => {
  const { shop } = await openShopOnDisk(t);
  const FULL = 2;
  assert.deepEqual((await sql`pragma synchronous`.execute(shop.db)).rows, [{ synchronous: FULL }]);
});

const skip = process.platform === 'win32' && 'Windows does not let an open file be deleted';

test('a deleted database gives a 500, never a success or a sign-out', { skip }, async (t) => {
  const { file, shop, boss, job } = await openShopOnDisk(t);
  fs.rmSync(file);
  const replies = [
    await boss.call('POST', '/changes', { changes: [newPoint(job.id, 'P1')] }),
    await shop.call('POST', '/auth/refresh', { refreshToken: boss.refreshToken }),
    await shop.call('GET', '/health'),
  ];
  assert.deepEqual(
    replies.map(({ status }) => status),
    [500, 500, 500],
  );
  assert.match(shop.faults[0], /was deleted or replaced/);
});
