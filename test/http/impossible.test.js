// What cannot have happened is refused, and what was stored before stays editable.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ENTITIES } from '../../domain/entities/index.js';
import { openDevice } from '../support/device.js';
import { WELD_RUN } from '../support/jobWork.js';
import { openShopFloor } from '../support/shopFloor.js';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const inMs = (ms) => new Date(Date.now() + ms).toISOString();
const CYCLE = { cycle: 'pwht', setTempC: 620, soakMin: 60, startAt: '2026-01-05T08:00:00Z' };
const TO_COME = 'This time is still to come';
const WRONG_YEAR = 'The year must be from 2000 to 2099';

const refusedFor = async (request, fields) => {
  const { status, body } = await request;
  assert.deepEqual({ status, fields: body.fields }, { status: 422, fields });
};

async function openShop(t) {
  const floor = await openShopFloor(t);
  const { call } = floor.supervisor;
  const add = (route, values) => floor.must(call('POST', route, values));
  const edit = (route, { id, version }, values) =>
    call('PUT', `${route}/${id}`, { version, ...values });
  // As an earlier release would have let it be stored.
  const overwrite = (table, { id }, values) =>
    floor.db.updateTable(table).set(values).where('id', '=', id).execute();
  const startLoad = async () => {
    const procedure = { name: 'P1', soakLowC: 595, soakMin: 60 };
    const { id: procedureId } = await add('/setup/heat-procedures', procedure);
    return add('/heat-loads', { ...CYCLE, procedureId, thermocouples: ['TC1'] });
  };
  return { floor, call, add, edit, overwrite, startLoad, job: await floor.newJob() };
}

test('every quantity, day and time of every entity has a range', () => {
  const extremes = { number: 1e7, day: '9999-01-01', instant: '0027-01-01T00:00:00Z' };
  for (const { name, fields = {} } of ENTITIES.values()) {
    for (const [column, { kind, impossible }] of Object.entries(fields)) {
      if (kind in extremes) assert.ok(impossible(extremes[kind], {}), `${name}.${column}`);
    }
  }
});

test('a cycle next year, in the year 27 or past 1,500 °C is refused', async (t) => {
  const { job } = await openShop(t);
  const post = (values) => job.add('inspector', 'heat-treatments', { ...CYCLE, ...values });
  await refusedFor(post({ startAt: inMs(365 * DAY) }), { startAt: TO_COME });
  await refusedFor(post({ endAt: inMs(12 * MINUTE) }), { endAt: TO_COME });
  await refusedFor(post({ startAt: '0027-01-05T08:00:00Z' }), { startAt: WRONG_YEAR });
  await refusedFor(post({ setTempC: 62_000 }), { setTempC: 'At most 1,500 °C' });
  await refusedFor(post({ setTempC: 1500.1 }), { setTempC: 'At most 1,500 °C' });
  await refusedFor(post({ soakMin: 50_000 }), { soakMin: 'At most 43,200 min' });
  assert.deepEqual((await job.read()).heatTreatments, []);
  assert.equal((await post({ setTempC: 1500, endAt: inMs(9 * MINUTE) })).status, 201);
});

test('next week’s weld line is refused, whatever the sender says the time is', async (t) => {
  const { floor, add, job } = await openShop(t);
  const machineId = (await add('/setup/machines', { name: 'MIG 1' })).id;
  const welderId = (await add('/setup/welders', { name: 'Welder 14' })).id;
  const at = inMs(7 * DAY);
  const payload = { ...WELD_RUN, machineId, welderId, jobId: job.id, loggedAt: at };
  await refusedFor(job.add('operator', 'weld-lines', payload), { loggedAt: TO_COME });
  const changes = [{ id: 'c1', entity: 'weldLine', op: 'create', at, payload }];
  const { body } = await floor.operator.call('POST', '/changes', { changes });
  assert.deepEqual(body.results[0].fields, { loggedAt: TO_COME });

  const phone = await (await openDevice(floor)).signIn('operator');
  await phone.sync();
  phone.online = false;
  await assert.rejects(phone.save('weldLine', 'create', payload), { message: /still to come/ });
  // The unlikely is the form's to ask about.
  const heavy = { ...payload, loggedAt: null, weightKg: 210 };
  assert.equal((await job.add('operator', 'weld-lines', heavy)).status, 201);
});

test('days lie in this century, and a calibration not in the future', async (t) => {
  const { call } = await openShop(t);
  const job = { jobNumber: 'J-1', partDescription: 'Roll', dueDate: '0027-03-01' };
  await refusedFor(call('POST', '/jobs', job), { dueDate: WRONG_YEAR });
  const gauge = { name: 'M1', calibratedOn: inMs(2 * DAY).slice(0, 10), dueOn: '2099-01-01' };
  await refusedFor(call('POST', '/setup/gauges', gauge), {
    calibratedOn: 'This day is still to come',
  });
});

test('the times and temperatures inside a batch of readings have ranges too', async (t) => {
  const { call, startLoad } = await openShop(t);
  const loadId = (await startLoad()).id;
  const soon = Date.parse(CYCLE.startAt) + MINUTE;
  const post = (values) => call('POST', '/heat-batches', { loadId, kind: 'typed', ...values });
  const round = (time, value, more) =>
    post({ readings: { times: [time], channels: [{ name: 'TC1', values: [value] }] }, ...more });
  await refusedFor(round(Date.now() + DAY, 600), { readings: TO_COME });
  await refusedFor(round(soon / 1000, 600), { readings: WRONG_YEAR });
  await refusedFor(round(soon, 1600), { readings: 'At most 1,500 °C' });
  await refusedFor(round(soon, 2800, { unit: 'F' }), { readings: 'At most 2,732 °F' });
  assert.equal((await round(soon, 62_000, { kind: 'pasted' })).status, 422);
  assert.equal((await round(soon, 1600, { unit: 'F' })).status, 201);
  const chart = { number: '7', soakTempC: 6200, soakMin: 60 };
  await refusedFor(post({ kind: 'chart', chart }), { chart: 'At most 1,500 °C' });
});

test('a preheat of 0 °C or below is a reading, and is held against the WPS', async (t) => {
  const { floor, add } = await openShop(t);
  const wps = await add('/setup/wps', { code: 'WPS-1', preheatMinC: 0 });
  const job = await floor.newJob({ wpsId: wps.id });
  const read = (preheatC) => job.add('operator', 'wps-readings', { layer: 1, preheatC });
  assert.deepEqual((await read(0)).body.outOfRange, []);
  assert.deepEqual((await read(-5)).body.outOfRange, ['preheat']);
  await refusedFor(read(-300), { preheatC: 'At least −100 °C' });
});

test('an old cycle outside the ranges syncs, and can be finished but not made worse', async (t) => {
  const { floor, edit, overwrite, startLoad } = await openShop(t);
  const load = await startLoad();
  const old = { setTempC: 62_000, startAt: '0027-01-05T08:00:00.000Z' };
  await overwrite('heatLoads', load, old);
  await refusedFor(edit('/heat-loads', load, { setTempC: 6200 }), { setTempC: 'At most 1,500 °C' });

  const phone = await (await openDevice(floor)).signIn('inspector');
  await phone.sync();
  const endAt = inMs(-MINUTE);
  await phone.save('heatLoad', 'update', { id: load.id, version: load.version, ...old, endAt });
  await phone.sync();
  assert.deepEqual(phone.refusals, []);
  const { body } = await floor.inspector.call('GET', `/heat-loads/${load.id}`);
  assert.deepEqual(body.heatLoads[0], { ...body.heatLoads[0], ...old, endAt });
});

for (const [table, field, rest] of [
  ['machines', 'name'],
  ['gauges', 'name', { dueOn: '2099-01-01' }],
  ['furnaces', 'name'],
  ['wps', 'code'],
]) {
  test(`two ${table} in use cannot share a ${field}`, async (t) => {
    const { floor, call, add, edit, overwrite } = await openShop(t);
    const route = `/setup/${table}`;
    const named = (name) => ({ ...rest, [field]: name });
    const taken = { [field]: '“Bay 1” is already in use. Add something to tell the two apart' };
    const first = await add(route, named('Bay 1'));
    await refusedFor(call('POST', route, named(' BAY  1')), taken);
    const second = await add(route, named('Bay 2'));
    await refusedFor(edit(route, second, named('bay 1')), taken);

    await overwrite(table, second, { [field]: 'Bay 1' });
    const edited = await floor.must(edit(route, second, named('Bay 1')));
    const retired = await floor.must(edit(route, edited, { active: false }));
    await refusedFor(edit(route, retired, { active: true }), taken);
    await floor.must(edit(route, first, { active: false }));
    await add(route, named('Bay 1'));
  });
}

test('a name given on two phones offline is found by the server, and can be changed', async (t) => {
  const { floor } = await openShop(t);
  const phones = [];
  for (const who of ['supervisor', 'supervisor2']) {
    phones.push(await (await openDevice(floor)).signIn(who));
    await phones.at(-1).save('machine', 'create', { name: 'MIG 1' });
  }
  const [first, second] = phones;
  await first.sync();
  await second.sync();
  const [{ id: changeId, code }] = await second.store.unsent();
  assert.equal(code, 'duplicate_name');
  await second.store.applyAgain(second.user, changeId, { name: 'MIG 2' });
  await second.sync();
  const { machines } = (await floor.operator.call('GET', '/setup')).body;
  assert.deepEqual(machines.map(({ name }) => name).sort(), ['MIG 1', 'MIG 2']);
});
