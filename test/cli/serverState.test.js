// What a supervisor and a monitor are told when backups, the disk or the certificate go wrong.
import assert from 'node:assert/strict';
import { rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import { migrate } from '../../server/database/migrate.js';
import { openSqlite } from '../../server/database/sqlite.js';
import { noNamespaces, smallDisk } from '../support/network/lan.js';
import { newJob, newPoint, send } from '../support/quickChanges.js';
import { scratchFolder, startServer } from '../support/serverProcess.js';
import { openShop } from '../support/shop.js';

const BOSS = 'boss@shop.example';
const DAY = 86_400_000;
const stateOf = async (boss) => (await boss.call('GET', '/server')).body;

test('a failing backup is shown at once, and "Check again" clears it once it is mended', async (t) => {
  const BACKUP_DIR = path.join(scratchFolder(), 'nas');
  writeFileSync(BACKUP_DIR, 'a file where the folder should be');
  const boss = await (await startServer(t, { BACKUP_DIR })).signIn(BOSS);
  const failing = (await stateOf(boss)).backup;
  assert.equal(failing.lastAt, null);
  assert.match(failing.problem, /backup failed.*nas cannot be found, or is not a folder/);

  rmSync(BACKUP_DIR);
  const { backup, mail, certificate } = (await boss.call('POST', '/server/check')).body;
  assert.deepEqual([backup.problem, backup.sameDisk, mail, certificate], [null, true, null, null]);
  assert.ok(Date.now() - new Date(backup.lastAt) < DAY);
});

test(
  'on a disk that really fills, /health fails until there is room',
  { skip: noNamespaces },
  async (t) => {
    const env = { DATA_DIR: scratchFolder(), BACKUP_DIR: scratchFolder() };
    const machine = await smallDisk(t, env.DATA_DIR, '16m');
    const server = await startServer(t, env, machine.server);
    const boss = await server.signIn(BOSS);
    const { disk, backup } = await stateOf(boss);
    assert.deepEqual([disk.totalBytes, backup.sameDisk], [16 * 2 ** 20, false]);
    assert.match(disk.problem, /nearly full/);
    assert.equal((await server.call('GET', '/health')).status, 200);

    const ballast = path.join(env.DATA_DIR, 'ballast');
    await assert.rejects(machine.run('cp', '/dev/zero', ballast), /No space left/);
    const { status, body } = await server.call('GET', '/health');
    assert.deepEqual([status, body.code], [507, 'disk_full']);
    assert.match((await stateOf(boss)).disk.problem, /is full/);
    assert.equal((await boss.call('POST', '/changes', { changes: [newJob('J-1')] })).status, 507);

    await machine.run('rm', ballast);
    assert.equal((await server.call('GET', '/health')).status, 200);
  },
);

test('/health also fails while saves are refused for room that no measure shows', async (t) => {
  const shop = await openShop(t, { db: await migrate(openSqlite()) });
  const boss = await shop.signIn(BOSS);
  const [job] = await send(boss, newJob('J-1'));
  const changes = Array.from({ length: 60 }, (_, n) => newPoint(job.id, `P${n}`));
  const saveAndAsk = async (pages) => {
    await sql`pragma max_page_count = ${sql.lit(pages)}`.execute(shop.db);
    const saved = await boss.call('POST', '/changes', { changes });
    return [saved.status, (await shop.call('GET', '/health')).status];
  };
  assert.deepEqual(await saveAndAsk(1), [507, 507]);
  assert.deepEqual(await saveAndAsk(1_000_000), [200, 200]);
});

test('a shop’s own certificate is a problem from two weeks before it expires', async (t) => {
  for (const [days, problem] of [
    [15, /^null$/],
    [13, /about to expire/],
    [-1, /has expired/],
  ]) {
    const shop = await openShop(t, { ownCertificateEnds: new Date(Date.now() + days * DAY) });
    assert.match(String((await stateOf(await shop.signIn(BOSS))).certificate.problem), problem);
  }
});
