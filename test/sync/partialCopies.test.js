// A phone whose copy is behind the server's, or only partly there, still loses nothing.
import assert from 'node:assert/strict';
import test from 'node:test';
import { NOTHING_WAITS, openDevice } from '../support/device.js';
import { openShopFloor } from '../support/shopFloor.js';

async function openPhone(t) {
  const floor = await openShopFloor(t);
  const phone = await (await openDevice(floor)).signIn('supervisor');
  const sites = () => floor.db.updateTable('sites');
  return {
    floor,
    phone,
    // Whatever is written next falls on a later page of a full pull.
    turnPage: () =>
      sites()
        .set((eb) => ({ seq: eb('seq', '+', 50_000) }))
        .execute(),
    restore: () => sites().set({ epoch: 'restored' }).execute(),
  };
}

async function assertSettled(phone) {
  await phone.sync();
  assert.deepEqual([phone.state.error, await phone.counts()], [null, NOTHING_WAITS]);
}

test('after a restore, a job that arrives a page ahead of a stage does not stop the pull', async (t) => {
  const { floor, phone, turnPage, restore } = await openPhone(t);
  const job = await floor.newJob();
  await phone.sync();
  await turnPage();
  await phone.save('deposition', 'create', { jobId: job.id, point: 'A', thicknessMm: 3 });
  await phone.sync();
  await restore();
  await assertSettled(phone);
  assert.equal(await phone.store.count('stage'), 9);
  assert.equal(await phone.store.count('deposition'), 1);
});

test('after a restore, a reading whose gauge has not arrived does not stop the pull', async (t) => {
  const { floor, phone, restore } = await openPhone(t);
  const { call } = floor.supervisor2;
  const gauge = (await call('POST', '/setup/gauges', { name: 'Mic', dueOn: '2099-01-01' })).body;
  await phone.sync();
  const job = await phone.save('job', 'create', { jobNumber: 'J-1', partDescription: 'Roll' });
  const reading = { phase: 'pre', feature: 'Seat', callout: '50 h7', measuredMm: 50 };
  await phone.save('dimension', 'create', { ...reading, jobId: job.id, gaugeId: gauge.id });
  await phone.sync();
  await restore();
  await assertSettled(phone);
  assert.equal((await phone.store.find('dimension'))[0].gaugeName, 'Mic');
});

test('a job that a long pull left half there is fetched whole, or said to be missing', async (t) => {
  const { floor, phone, turnPage } = await openPhone(t);
  await phone.sync();
  const job = await floor.newJob();
  await turnPage();
  const { call } = floor.inspector;
  await call('POST', `${job.url}/depositions`, { point: 'A', thicknessMm: 3 });
  phone.wire = (deliver) => deliver().finally(() => (phone.online = false));
  await phone.sync();
  await assert.rejects(phone.findJob({ id: job.id }), { message: 'Job not available offline' });
  Object.assign(phone, { wire: null, online: true });
  await phone.findJob({ id: job.id });
  assert.equal(await phone.store.count('stage'), 9);
});

test('a weld recorded before its machine was deactivated is kept', async (t) => {
  const { floor, phone } = await openPhone(t);
  const { call } = floor.supervisor2;
  const job = await floor.newJob();
  const machine = (await call('POST', '/setup/machines', { name: 'MIG 1' })).body;
  const welder = (await call('POST', '/setup/welders', { name: 'Welder 1' })).body;
  await phone.sync();
  const line = { layer: 1, location: 'Seat', weightKg: 1, coilStartKg: 15, coilEndKg: 14 };
  Object.assign(line, { machineId: machine.id, welderId: welder.id });
  const now = phone.store.now();
  t.mock.timers.enable({ apis: ['Date'], now });
  await phone.save('weldLine', 'create', { ...line, jobId: job.id });
  t.mock.timers.setTime(now + 60_000);
  await call('PUT', `/setup/machines/${machine.id}`, { ...machine, active: false });
  await assertSettled(phone);
  assert.equal((await job.read()).weldLines.length, 1);
  assert.equal((await call('POST', `${job.url}/weld-lines`, line)).status, 422);
});

test('an edit applied again keeps what a colleague changed in the other fields', async (t) => {
  const { floor, phone } = await openPhone(t);
  const job = await floor.newJob();
  const sent = { point: 'A', thicknessMm: 3, requiredMinMm: 2 };
  const point = await floor.must(job.add('inspector', 'depositions', sent));
  await phone.sync();
  await phone.save('deposition', 'update', { ...point, requiredMinMm: 3, decimals: {} });
  await job.edit('inspector', 'depositions', point, {
    thicknessMm: 2.5,
    decimals: { thicknessMm: 2 },
  });
  await phone.sync();
  await phone.store.applyAgain(phone.user, (await phone.store.unsent())[0].id);
  await assertSettled(phone);
  const [{ thicknessMm, requiredMinMm, decimals, belowMinimum }] = (await job.read()).depositions;
  assert.deepEqual(
    [thicknessMm, requiredMinMm, decimals, belowMinimum],
    [2.5, 3, { thicknessMm: 2 }, true],
  );
});

test('a disk fault while unsent work is replayed over a page does not skip that page', async (t) => {
  const { floor, phone } = await openPhone(t);
  const job = await floor.newJob();
  await phone.sync();
  const point = (name) => ({ jobId: job.id, point: name, thicknessMm: 3 });
  await floor.supervisor2.call('POST', `/jobs/${job.id}/depositions`, point('Theirs'));
  await phone.save('deposition', 'create', point('Mine'));
  // Someone else's session pulls, so the unsent point stays queued and is replayed.
  await phone.signIn('inspector');
  const { getAllAsync, database } = phone.sqlite;
  phone.sqlite.getAllAsync = async (sql, values) => {
    if (!database.inTransaction || !sql.includes('FROM "stages"')) return getAllAsync(sql, values);
    database.exec('ROLLBACK');
    throw new Error('disk I/O error');
  };
  await phone.sync();
  const { error } = phone.state;
  phone.sqlite.getAllAsync = getAllAsync;
  await phone.sync();
  const points = await phone.store.find('deposition');
  assert.deepEqual(points.map((entry) => entry.point).sort(), ['Mine', 'Theirs']);
  assert.equal(error.cause.message, 'disk I/O error');
});
