// A pull of several pages, in the form that phones ask for.
import assert from 'node:assert/strict';
import test from 'node:test';
import { readTablePage, writeTablePage } from '../../domain/tablePage.js';
import { openDevice } from '../support/device.js';
import { newJob, newPoint, send } from '../support/quickChanges.js';
import { openShopFloor } from '../support/shopFloor.js';

// SQLite's number for `synchronous = FULL`.
const FULL = 2;

test('a first sync in pages brings every row, and a save made on the way', async (t) => {
  const floor = await openShopFloor(t);
  const early = await floor.newJob({ jobNumber: 'J-0' });
  await send(floor.supervisor, newPoint(early.id, 'A'));
  const [{ version }] = await send(floor.supervisor, newJob('J-1'));
  for (const batch of [1, 2, 3]) {
    const jobs = Array.from({ length: 400 }, (_, n) => newJob(`J-${batch}-${n}`));
    await send(floor.supervisor, ...jobs);
  }
  // This moves the job's own row to the last page, and leaves its entry on the first.
  const hold = { status: 'on_hold', version, note: 'No wire' };
  assert.equal((await floor.supervisor.call('POST', `/jobs/${early.id}/status`, hold)).status, 200);

  const phone = await (
    await openDevice(floor, { serverUrl: await floor.listen() })
  ).signIn('inspector');
  const first = await phone.api.get('/jobs', { params: { since: '', form: 'tables' } });
  assert.equal(first.more, true);
  assert.ok(
    first.tables.find(({ entity }) => entity === 'job').rows.some(([id]) => id === early.id),
  );

  const { runAsync, database } = phone.sqlite;
  const flushing = new Set();
  phone.sqlite.runAsync = (sql, values) => {
    if (/INTO "savedChanges"/.test(sql))
      flushing.add(database.pragma('synchronous')[0].synchronous);
    return runAsync(sql, values);
  };

  let saving;
  const stop = phone.store.watch(
    (store) => store.get('job', early.id),
    ({ data }) => {
      const point = { jobId: early.id, point: 'B', thicknessMm: 0.1 + 0.2 };
      if (data) saving ??= phone.save('deposition', 'create', point).then(() => phone.sync());
    },
  );
  t.after(stop);
  await phone.sync();
  await saving;

  const byPoint = (a, b) => a.point.localeCompare(b.point);
  const onServer = (await early.read()).depositions.sort(byPoint);
  assert.equal(onServer.length, 2);
  assert.deepEqual((await phone.store.find('deposition')).sort(byPoint), onServer);
  assert.equal(await phone.store.count('stage'), 9 * 1202);
  const { byShow } = await phone.store.countJobs({ today: '2027-01-10' });
  assert.deepEqual(byShow, { active: 1202, open: 1201, on_hold: 1 });
  assert.equal(phone.state.progress, null);
  assert.deepEqual([...flushing], [FULL], 'a save between pages is flushed');
});

test('a new phone gets Setup and the open jobs whole before the closed ones, and misses no change', async (t) => {
  const floor = await openShopFloor(t);
  const [open, closing] = [await floor.newJob({ jobNumber: 'Open' }), await floor.newJob()];
  await send(floor.supervisor, newPoint(open.id, 'A'));
  for (const batch of [1, 2, 3]) {
    const jobs = await send(
      floor.supervisor,
      ...Array.from({ length: 400 }, (_, n) => newJob(`J-${batch}-${n}`)),
    );
    const cancel = ({ id }) => ({
      id: `cancel-${id}`,
      entity: 'jobStatus',
      op: 'update',
      payload: { jobId: id, status: 'cancelled', version: 1 },
    });
    await send(floor.supervisor, ...jobs.map(cancel));
  }
  const phone = await (await openDevice(floor)).signIn('inspector');
  phone.wire = (deliver) => deliver().finally(() => (phone.online = false));
  await phone.sync();
  assert.equal(phone.state.hasActive, true);
  assert.ok((await phone.store.count('job')) < 1202);
  assert.equal((await phone.findJob({ number: 'Open' })).id, open.id);
  assert.deepEqual(
    [await phone.store.count('deposition'), await phone.store.count('checklistTemplate')],
    [1, 1],
  );

  await send(floor.supervisor, newPoint(open.id, 'B'));
  await closing.move('supervisor', 'cancelled');
  Object.assign(phone, { wire: null, online: true });
  await phone.restart();
  await phone.sync();
  assert.deepEqual(
    [
      await phone.store.count('job', { status: 'cancelled' }),
      await phone.store.count('stage'),
      await phone.store.count('deposition'),
    ],
    [1201, 9 * 1202, 2],
  );
  assert.equal(phone.state.progress, null);
});

test('an entry that is deleted between a scan and the first page does not stay', async (t) => {
  const floor = await openShopFloor(t);
  const job = await floor.newJob();
  const [entry] = await send(floor.supervisor, newPoint(job.id, 'A'));
  const phone = await (await openDevice(floor)).signIn('inspector');
  await phone.findJob({ id: job.id });
  await job.remove('supervisor', 'depositions', entry);
  await phone.sync();
  assert.equal(await phone.store.count('deposition'), 0);
});

test('line breaks and quotes in what people typed come through a page as they were', async (t) => {
  const floor = await openShopFloor(t);
  const job = await floor.newJob();
  const description = 'Crack "A"\r\n]]\n},\\n\u2028Ø 5 🔥';
  const report = { area: 'Bore', indications: true, description, result: 'accept' };
  await floor.supervisor.call('POST', `/jobs/${job.id}/dp-reports`, report);

  const phone = await (await openDevice(floor)).signIn('inspector');
  await phone.sync();
  assert.equal((await phone.store.find('dpReport'))[0].description, description);
});

test("a newer server's extra columns and entities are passed over", async (t) => {
  const floor = await openShopFloor(t);
  await floor.newJob({ jobNumber: 'J-7' });
  const phone = await (await openDevice(floor)).signIn('inspector');
  const widened = ({ entity, columns, rows }) => ({
    entity,
    columns: ['colour', ...columns],
    rows: JSON.stringify(JSON.parse(rows).map((row) => ['red', ...row])),
  });
  phone.wire = async (deliver) => {
    const reply = await deliver();
    const { tables, ...rest } = readTablePage(reply.data);
    const pallets = { entity: 'pallet', columns: ['id'], rows: '[["P1"]]' };
    return { ...reply, data: writeTablePage([pallets, ...tables.map(widened)], rest) };
  };
  await phone.sync();
  assert.equal((await phone.store.listJobs())[0].jobNumber, 'J-7');
});
