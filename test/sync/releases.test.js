// The real code of release 0.1.0 beside this one, and a data folder that is put back.
import assert from 'node:assert/strict';
import { copyFile } from 'node:fs/promises';
import path from 'node:path';
import test from 'node:test';
import { sql } from 'kysely';
import { ENTITIES } from '../../domain/entities/index.js';
import { columnsOf, TABLE_STEP } from '../../domain/tables/index.js';
import { migrate } from '../../server/database/migrate.js';
import { openSqlite } from '../../server/database/sqlite.js';
import { NOTHING_WAITS, openDevice } from '../support/device.js';
import { openNodeSqlite } from '../support/nodeSqlite.js';
import { newJob, newPoint, pointsOf, send } from '../support/quickChanges.js';
import { firstRelease, needsHistory } from '../support/releases.js';
import { scratchFolder } from '../support/serverProcess.js';
import { openStandIn } from '../support/standIn.js';

const thisRelease = { migrate, openStandIn, openDevice };

// One address, behind which the release and the data file can change.
async function openPc(t, release) {
  const folder = scratchFolder();
  let files = 0;
  const fileAt = (n) => path.join(folder, `${n}.sqlite`);
  const pc = {
    async start(next, image) {
      await pc.stop?.();
      if (image) await copyFile(image, fileAt((files += 1)));
      const db = await next.migrate(openSqlite(fileAt(files)));
      const server = await next.openStandIn({ db });
      const stop = () => server.close().then(() => db.destroy());
      Object.assign(pc, { app: server.app, db, stop, boss: await server.signIn('supervisor') });
    },
    async image() {
      const file = path.join(scratchFolder(), 'image.sqlite');
      await sql`vacuum into ${file}`.execute(pc.db);
      return file;
    },
    points: () => pointsOf(pc.boss, pc.job.id),
    async phone(app, sqlite = openNodeSqlite()) {
      const phone = await (await app.openDevice(pc, { sqlite })).signIn('supervisor2');
      return Object.assign(phone, {
        point: (name) => phone.save('deposition', 'create', newPoint(pc.job.id, name).payload),
      });
    },
  };
  await pc.start(release);
  t.after(() => pc.stop());
  [pc.job] = await send(pc.boss, newJob('J-1'));
  return pc;
}

async function synced(opening) {
  const phone = await opening;
  await phone.sync();
  return phone;
}

test('every field has a column', () => {
  for (const { table, fields = {} } of ENTITIES.values()) {
    assert.deepEqual(
      Object.keys(fields).filter((name) => !(name in columnsOf(table))),
      [],
      table,
    );
  }
});

for (const pulled of [true, false]) {
  test(`a data folder that is put back heals unasked, ${pulled ? 'after' : 'before'} the phone has pulled`, async (t) => {
    const pc = await openPc(t, thisRelease);
    const [phone, onlooker] = [
      await synced(pc.phone(thisRelease)),
      await synced(pc.phone(thisRelease)),
    ];
    const image = await pc.image();
    await phone.point('Acknowledged');
    phone.wire = (deliver, { url }) =>
      pulled || url === '/changes' ? deliver() : Promise.reject(new Error('lost'));
    await phone.sync();
    phone.wire = null;
    await send(pc.boss, newJob('Undone'));
    await onlooker.sync();

    await pc.start(thisRelease, image);
    // Enough new work to use every lost sequence number again.
    await send(pc.boss, newJob('J-2'), newJob('J-3'));
    for (const one of [phone, onlooker]) await one.sync();
    assert.deepEqual(await pc.points(), ['Acknowledged']);
    assert.deepEqual((await onlooker.store.find('job')).map(({ jobNumber }) => jobNumber).sort(), [
      'J-1',
      'J-2',
      'J-3',
    ]);
  });
}

test(
  'a restart, an upgrade and a second process leave stored cursors good',
  needsHistory,
  async (t) => {
    const pc = await openPc(t, firstRelease);
    const cursors = [];
    for (const name of ['A', 'B', 'C']) {
      cursors.push((await pc.boss.call('GET', '/jobs')).body.cursor);
      await pc.start(thisRelease, await pc.image());
      await send(pc.boss, newPoint(pc.job.id, name));
    }
    const pages = [];
    for (const cursor of cursors)
      pages.push((await pc.boss.call('GET', `/jobs?since=${cursor}`)).body);
    assert.deepEqual(
      pages.map(({ reset, jobs }) => [reset, jobs[0].depositions.length]),
      [
        [undefined, 3],
        [undefined, 2],
        [undefined, 1],
      ],
    );
  },
);

test(
  'a 0.1.0 phone works with this server, and once upgraded fetches what it skipped',
  needsHistory,
  async (t) => {
    const pc = await openPc(t, thisRelease);
    const url = `/jobs/${pc.job.id}`;
    const { body: held } = await pc.boss.call('POST', `${url}/status`, {
      status: 'on_hold',
      version: 1,
    });
    const old = await synced(pc.phone(firstRelease));
    await old.point('Sent by the old app');
    await old.sync();
    await old.point('Left by the old app');

    const phone = await pc.phone(thisRelease, old.sqlite);
    const stale = await phone.store.get('job', held.id);
    assert.equal(stale.movedAt, null);
    await phone.save('job', 'update', { ...stale, material: 'C45' });
    const { payload } = (await phone.store.unsent()).at(-1);
    assert.deepEqual(
      Object.keys(payload).filter((name) => name in ENTITIES.get('job').fields),
      ['material'],
    );
    await phone.sync();
    const { movedAt, material } = await phone.store.get('job', held.id);
    assert.deepEqual([movedAt, material], [held.movedAt, 'C45']);
    assert.deepEqual(await pc.points(), ['Left by the old app', 'Sent by the old app']);
  },
);

test(
  'a phone that is ahead of its server reads, keeps its queue, and says why',
  needsHistory,
  async (t) => {
    const pc = await openPc(t, firstRelease);
    const phone = await synced(pc.phone(thisRelease));
    await phone.point('Kept');
    await phone.sync();
    assert.deepEqual(
      [phone.state.release, await phone.counts(), await pc.points()],
      ['ahead', { ...NOTHING_WAITS, queued: 1 }, []],
    );
    await pc.start(thisRelease);
    await phone.sync();
    assert.deepEqual([phone.state.release, await pc.points()], [null, ['Kept']]);
  },
);

test(
  'a rollback to 0.1.0 opens the store, and the newer work returns with the newer release',
  needsHistory,
  async (t) => {
    const pc = await openPc(t, firstRelease);
    const beforeUpgrade = await pc.image();
    await pc.start(thisRelease);
    const phone = await synced(pc.phone(thisRelease));
    await phone.point('Acknowledged');
    await phone.sync();
    await phone.point('Unsent');

    await pc.start(firstRelease, beforeUpgrade);
    await (await phone.signIn('supervisor2')).sync();
    assert.deepEqual([phone.state.release, await pc.points()], ['ahead', []]);
    const old = await synced(pc.phone(firstRelease, phone.sqlite));
    await old.point('Meanwhile');
    await old.sync();
    assert.equal((await old.store.listJobs({ search: 'J-' })).length, 1);
    assert.deepEqual([old.state.error, await pc.points()], [null, ['Meanwhile']]);

    await pc.start(thisRelease);
    const back = await pc.phone(thisRelease, phone.sqlite);
    assert.equal((await back.store.listJobs({ search: 'j1' })).length, 1);
    await synced(back);
    assert.deepEqual(await pc.points(), ['Acknowledged', 'Meanwhile', 'Unsent']);
  },
);

test('a phone learns that it is behind, and a server takes nothing from one that is ahead', async (t) => {
  const pc = await openPc(t, thisRelease);
  const phone = await pc.phone(thisRelease);
  phone.wire = async (deliver) => {
    const reply = await deliver();
    return {
      ...reply,
      data: reply.data.replace(`"step":${TABLE_STEP}`, `"step":${TABLE_STEP + 1}`),
    };
  };
  await phone.sync();
  await phone.point('A');
  await phone.sync();
  assert.deepEqual([phone.state.release, await pc.points()], ['behind', ['A']]);

  const ahead = { step: TABLE_STEP + 1, changes: [newPoint(pc.job.id, 'B')] };
  assert.equal((await pc.boss.call('POST', '/changes', ahead)).status, 426);
  assert.deepEqual(await pc.points(), ['A']);
});

test("an app that is rolled back opens a newer store, and leaves the newer app's changes alone", async (t) => {
  const pc = await openPc(t, thisRelease);
  const phone = await synced(pc.phone(thisRelease));
  await phone.point('Newer');
  await phone.sqlite.execAsync(`
    ALTER TABLE depositions ADD COLUMN later TEXT;
    UPDATE notes SET value = value + 1 WHERE key = 'tableStep';
    UPDATE notes SET value = json_set(value, '$.step', ${TABLE_STEP + 1}) WHERE key = 'place';
    UPDATE savedChanges SET step = step + 1`);
  await phone.restart();
  await phone.point('Older');
  await phone.sync();
  assert.deepEqual(await pc.points(), ['Older']);
  assert.deepEqual(
    (await phone.store.unsent()).map(({ fromNewerApp }) => fromNewerApp),
    [true],
  );
});
