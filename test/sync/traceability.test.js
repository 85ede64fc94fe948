// What a phone saw when it saved, the names that a closed job keeps, and where a thing was used.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readNames } from '../../domain/jobNames.js';
import { openWeldShop } from '../support/weldShop.js';

// Far enough from UTC for a day here to differ from the server's.
process.env.TZ = 'America/Los_Angeles';

const [PAST, FAR] = ['2026-03-31', '2090-01-01'];

for (const [story, seen, set, setFirst, lapsed] of [
  ['a renewal after the weld', PAST, FAR, false, true],
  ['a renewal that the phone missed', PAST, FAR, true, true],
  ['a withdrawal after the weld', FAR, PAST, false, false],
  ['a withdrawal that the phone missed', FAR, PAST, true, true],
]) {
  test(`${story} leaves the welder ${lapsed ? 'lapsed' : 'qualified'}`, async (t) => {
    const { job, welder, run, edit, phoneOf } = await openWeldShop(t, { qualifiedUntil: seen });
    const phone = await phoneOf('operator');
    if (setFirst) await edit('welders', welder, { qualifiedUntil: set });
    await phone.add('weldLine', { ...run, welderQualifiedUntil: null, utcOffsetMin: null });
    if (!setFirst) await edit('welders', welder, { qualifiedUntil: set });
    await phone.sync();
    assert.equal((await job.read()).weldLines[0].welderLapsed, lapsed);
  });
}

test('the evening of a welder’s last day is in time, though UTC has moved on', async (t) => {
  const { job, run, phoneOf } = await openWeldShop(t, { qualifiedUntil: '2027-01-03' });
  const phone = await phoneOf('operator');
  await phone.add('weldLine', run);
  await phone.sync();
  const [{ loggedAt, welderLapsed }] = (await job.read()).weldLines;
  assert.deepEqual([loggedAt.slice(0, 10), welderLapsed], ['2027-01-04', false]);
});

test('heat input is worked and judged by the revision that its author saw', async (t) => {
  const { job, addTo, edit, phoneOf } = await openWeldShop(t);
  const wps = await addTo('wps', { code: 'Hard', efficiency: 0.8, heatInputMaxKjMm: 1.4 });
  const phone = await phoneOf('operator');
  const meters = { layer: 1, ampsA: 400, volts: 30, travelMmMin: 400 };
  // A form hands over its hidden fields too, blank.
  await phone.add('wpsReading', { ...meters, wpsId: wps.id, wpsVersion: null });
  await edit('wps', wps, { efficiency: 1, heatInputMaxKjMm: 2 });
  await phone.sync();
  const [{ heatInputKjMm, outOfRange }] = (await job.read()).wpsReadings;
  assert.deepEqual([heatInputKjMm, outOfRange], [1.44, ['heatInput']]);
});

async function weldedJob(t) {
  const shop = await openWeldShop(t, { qualificationCode: 'ISO 14732' });
  const { floor, job, machine, welder, ask, addTo, edit, weld } = shop;
  const own = await addTo('shops', { name: 'Old Forge', address: 'Mill Lane' });
  const flux = await addTo('consumables', { name: 'Flux', batchNumber: '00417' });
  const wps = await addTo('wps', { code: 'W-1' });
  await ask('PUT', job.url, { version: 1, wpsId: wps.id });
  const { createdBy } = await weld({ fluxId: flux.id });

  async function renameAll() {
    await edit('shops', own, { name: 'New Forge' });
    await edit('machines', machine, { name: 'MIG 2' });
    await edit('welders', welder, { name: 'Welder 41', qualificationCode: 'None' });
    await edit('consumables', flux, { batchNumber: '9' });
    await edit('wps', wps, { code: 'W-2' });
    const { version } = (await ask('GET', '/users')).users.find(({ id }) => id === createdBy);
    await ask('PUT', `/users/${createdBy}`, { version, name: 'Renamed' });
  }
  async function namesIn(reader) {
    const { shop: kept, get, title } = await readNames(reader, await reader.get('job', job.id));
    const ids = { machine: machine.id, consumable: flux.id, wps: wps.id, person: createdBy };
    const titles = Object.entries(ids).map(([entity, id]) => title(entity, id));
    return [kept.name, get('welder', welder.id).qualificationCode, ...titles];
  }
  const first = ['Old Forge', 'ISO 14732', 'MIG 1', 'Flux, batch 00417', 'W-1'];
  return { ...shop, renameAll, namesIn, first: [...first, floor.operator.user.name] };
}

test('an open job reads Setup as it is, and a dispatched one as it was', async (t) => {
  const open = await weldedJob(t);
  await open.renameAll();
  const renamed = ['New Forge', 'None', 'MIG 2', 'Flux, batch 9', 'W-2', 'Renamed'];
  assert.deepEqual(await open.namesIn(open.reader), renamed);

  const { floor, job, reader, phoneOf, renameAll, namesIn, first } = await weldedJob(t);
  await job.approveAll();
  await job.tick(true);
  await floor.must(job.move('supervisor', 'dispatched'));
  await renameAll();
  assert.deepEqual(await namesIn(reader), first);
  assert.deepEqual(await namesIn((await phoneOf('inspector')).store), first);

  // As a job that closed under 0.1.0.
  await floor.db.deleteFrom('keptNames').execute();
  assert.deepEqual(await namesIn(reader), first.with(0, 'New Forge').with(-1, 'Renamed'));
});

const usedOn = async (phone, kind, id, days) =>
  (await phone.store.usedOn({ kind, id, limit: 10, ...days })).jobs
    .map(({ jobNumber }) => jobNumber)
    .sort();

test('a batch, welder or machine lists its jobs, closed ones too, between two local days', async (t) => {
  const { floor, machine, welder, addTo, weld, phoneOf } = await openWeldShop(t);
  const { id } = await addTo('consumables', { name: 'Wire', batchNumber: '1' });
  for (const [jobNumber, loggedAt, as] of [
    ['Before', '2026-05-31T23:59:00-07:00', 'consumableId'],
    ['First', '2026-06-01T00:00:00-07:00', 'consumableId'],
    ['Last', '2026-06-30T23:59:00-07:00', 'fluxId'],
    ['Other', '2026-06-15T12:00:00-07:00', 'unknown'],
  ]) {
    const job = await floor.newJob({ jobNumber });
    for (const layer of [1, 2]) await weld({ layer, loggedAt, [as]: id }, job);
    if (jobNumber === 'Last') await job.move('supervisor', 'cancelled');
  }
  const phone = await phoneOf('supervisor');
  const june = { from: '2026-06-01', to: '2026-06-30' };
  assert.deepEqual(await usedOn(phone, 'consumable', id), ['Before', 'First', 'Last']);
  assert.deepEqual(await usedOn(phone, 'consumable', id, june), ['First', 'Last']);
  assert.deepEqual(await usedOn(phone, 'welder', welder.id, { to: '2026-05-31' }), ['Before']);
  const { total, jobs } = await phone.store.usedOn({ kind: 'machine', id: machine.id, limit: 1 });
  assert.deepEqual([total, jobs.map(({ jobNumber }) => jobNumber)], [4, ['Last']]);
});

test('a gauge lists superseded readings, and a furnace every job of a load under way', async (t) => {
  const { floor, job, ask, addTo, phoneOf } = await openWeldShop(t);
  const gauge = await addTo('gauges', { name: 'Micrometer', dueOn: FAR });
  const size = { phase: 'pre', feature: 'Bore', callout: '50 H7', measuredMm: 50.01 };
  const measure = (values) =>
    floor.must(job.add('inspector', 'dimensions', { ...size, ...values }));
  const { id: supersedesId } = await measure({ gaugeId: gauge.id, measuredOn: '2026-06-02' });
  await measure({ supersedesId });

  const furnace = await addTo('furnaces', { name: 'Bogie hearth' });
  const procedure = await addTo('heat-procedures', { name: 'PWHT', soakLowC: 600, soakMin: 60 });
  const cycle = { setTempC: 620, startAt: '2026-06-01T20:00:00-07:00' };
  const load = await ask('POST', '/heat-loads', {
    ...{ ...cycle, procedureId: procedure.id, furnaceId: furnace.id, thermocouples: ['TC1'] },
  });
  for (const one of [job, await floor.newJob({ jobNumber: 'J-1002' })]) {
    const entry = { ...cycle, cycle: 'pwht', soakMin: 60, loadId: load.id };
    await floor.must(one.add('inspector', 'heat-treatments', entry));
  }
  await ask('PUT', `/heat-loads/${load.id}`, { version: 1, endAt: '2026-06-03T04:00:00-07:00' });

  const phone = await phoneOf('supervisor');
  const day = { from: '2026-06-02', to: '2026-06-02' };
  assert.deepEqual(await usedOn(phone, 'gauge', gauge.id, day), ['J-1001']);
  assert.deepEqual(await usedOn(phone, 'gauge', gauge.id, { from: '2026-06-03' }), []);
  assert.deepEqual(await usedOn(phone, 'furnace', furnace.id, day), ['J-1001', 'J-1002']);
  assert.deepEqual(await usedOn(phone, 'furnace', furnace.id, { from: '2026-06-04' }), []);
});

test('a WPS lists jobs welded to it or read against it, and a penetrant its jobs however typed', async (t) => {
  const { floor, addTo, edit, weld, phoneOf } = await openWeldShop(t);
  const wps = await addTo('wps', { code: 'W-1' });
  await floor.newJob({ jobNumber: 'Not begun', wpsId: wps.id });
  await weld({}, await floor.newJob({ jobNumber: 'Welded', wpsId: wps.id }));
  for (const [jobNumber, penetrantBatch] of [
    ['Old', 'pb 17'],
    ['Read', 'PB17'],
  ]) {
    const job = await floor.newJob({ jobNumber });
    await job.add('operator', 'wps-readings', { layer: 1, ampsA: 140, wpsId: wps.id });
    const report = { area: 'Bore', indications: false, result: 'accept', penetrantBatch };
    await job.add('inspector', 'dp-reports', report);
    // As 0.1.0 stored it.
    if (jobNumber === 'Old')
      await floor.db.updateTable('wpsReadings').set({ wpsId: null }).execute();
  }
  await edit('wps', wps, { code: 'W-1 rev B' });
  const phone = await phoneOf('supervisor');
  assert.deepEqual(await usedOn(phone, 'wps', wps.id), ['Old', 'Read', 'Welded']);
  assert.deepEqual(await usedOn(phone, 'penetrant', 'Pb17'), ['Old', 'Read']);
});
