// What an auditor asks of a weld: its batches, its welder, its heat input and its hardness.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readDueSoon } from '../../domain/dueSoon.js';
import { weldedAfterDp } from '../../domain/lastDp.js';
import { HEAT_INPUT, judgeReading, showReading } from '../../domain/wpsRanges.js';
import { openWeldShop } from '../support/weldShop.js';

const METERS = { layer: 1, ampsA: 400, volts: 30, travelMmMin: 400 };

test('a wire may have many batches, but no batch twice, and a weld line names real ones', async (t) => {
  const { floor, job, addTo, weld } = await openWeldShop(t);
  const wire = await addTo('consumables', { name: 'SK 742', batchNumber: '00417' });
  const flux = await addTo('consumables', { name: 'SK 742', batchNumber: '00418' });
  const twice = { name: 'sk742', batchNumber: '00417' };
  const { body } = await floor.supervisor.call('POST', '/setup/consumables', twice);
  assert.equal(body.code, 'duplicate_name');

  const line = await weld({ consumableId: wire.id, fluxId: flux.id });
  assert.deepEqual([line.consumableId, line.fluxId], [wire.id, flux.id]);
  const unknown = await job.edit('operator', 'weld-lines', line, { fluxId: line.machineId });
  assert.deepEqual(unknown.body.fields, { fluxId: 'Not found in Setup' });
});

test('a welder lapses the day after their last, where they stand, and approval needs a note', async (t) => {
  const { job, weld } = await openWeldShop(t, { qualifiedUntil: '2026-03-31' });
  const lapsedAt = async (loggedAt) => (await weld({ loggedAt })).welderLapsed;
  assert.equal(await lapsedAt('2026-03-31T23:30:00-05:00'), false);
  assert.equal((await job.decide('inspector', 'welding_line', 'done')).status, 200);
  await job.decide('inspector', 'welding_line', 'in_progress');

  assert.equal(await lapsedAt('2026-04-01T00:30:00+02:00'), true);
  const { body } = await job.decide('inspector', 'welding_line', 'done');
  assert.match(body.message, /note is needed.*1 entry by a welder whose qualification had lapsed/);
  assert.equal((await job.decide('inspector', 'welding_line', 'done', 'Retested')).status, 200);
});

test('no renewal, claim or other edit clears a lapse, but naming the right welder does', async (t) => {
  const shop = await openWeldShop(t, { qualifiedUntil: '2026-03-31' });
  const { floor, job, welder, addTo, edit, weld } = shop;
  const claims = { welderLapsed: false, welderQualifiedUntil: '2090-01-01' };
  let line = await weld(claims);
  await edit('welders', welder, { qualifiedUntil: '2090-01-01' });
  for (const values of [{ ...claims, weightKg: 2.2 }, { loggedAt: '2026-06-01T08:00:00Z' }]) {
    line = await floor.must(job.edit('operator', 'weld-lines', line, values));
    assert.deepEqual([line.welderLapsed, line.welderQualifiedUntil], [true, '2026-03-31']);
  }
  assert.equal((await weld()).welderLapsed, false);

  const { id: welderId } = await addTo('welders', { name: 'Welder 9' });
  line = await floor.must(job.edit('operator', 'weld-lines', line, { welderId }));
  assert.equal(line.welderLapsed, false);
  assert.deepEqual((await job.read()).history.at(-1).detail.old, { welderId: welder.id });
});

test('a reading is held against the WPS that it names, heat input included', async (t) => {
  const { floor, addTo } = await openWeldShop(t);
  const buffer = await addTo('wps', { code: 'Buffer', heatInputMaxKjMm: 1.5 });
  const limits = { efficiency: 0.8, heatInputMinKjMm: 1.44, heatInputMaxKjMm: 1.44 };
  const hard = await addTo('wps', { code: 'Hard', ...limits });
  const job = await floor.newJob({ wpsId: buffer.id });
  const judged = ({ body }) => [body.ranges.code, body.heatInputKjMm, body.outOfRange];
  const read = (values) => job.add('operator', 'wps-readings', { ...METERS, ...values });

  assert.deepEqual(judged(await read({ wpsId: hard.id })), ['Hard', 1.44, []]);
  assert.deepEqual(judged(await read({ wpsId: hard.id, volts: 29 })), [
    'Hard',
    1.392,
    ['heatInput'],
  ]);
  assert.deepEqual(judged(await read({ volts: null })), ['Buffer', null, []]);
  const first = await read();
  assert.deepEqual(judged(first), ['Buffer', 1.8, ['heatInput']]);
  const corrected = await job.edit('operator', 'wps-readings', first.body, { wpsId: hard.id });
  assert.deepEqual(judged(corrected), ['Hard', 1.44, []]);

  for (const wrong of [{ efficiency: 80 }, { efficiency: 0 }, { ...limits, heatInputMinKjMm: 2 }]) {
    const { status } = await floor.supervisor.call('POST', '/setup/wps', { code: 'W', ...wrong });
    assert.equal(status, 422);
  }
});

test('a heat input never shows rounded on to the other side of its limit', () => {
  const ranges = { heatInput: { min: 1.444, max: 1.5 } };
  const shown = (heatInputKjMm) => showReading({ heatInputKjMm, ranges }, HEAT_INPUT);
  assert.deepEqual([1.46666, 1.5, 1.5004, 1.4441].map(shown), ['1.47', '1.50', '1.5004', '1.444']);
  // The ranges that 0.1.0 kept have neither an efficiency nor a heat input.
  assert.deepEqual(judgeReading(METERS, { amps: { min: 120, max: 160 } }), {
    heatInputKjMm: 1.8,
    outOfRange: ['amps'],
  });
});

test('hardness is an entry of the deposition stage, judged on its own scale', async (t) => {
  const { job } = await openWeldShop(t);
  const add = (values) =>
    job.add('inspector', 'hardness-readings', { point: 'Crown', scale: 'HRC', ...values });
  const verdicts = [];
  for (const values of [{}, { least: 45, most: 45 }, { least: 46 }, { most: 44.9 }]) {
    verdicts.push((await add({ value: 45, ...values })).body.inRange);
  }
  assert.deepEqual(verdicts, [null, true, false, false]);
  assert.deepEqual((await add({ value: 450 })).body.fields, { value: 'At most 80 HRC' });
  assert.equal((await add({ value: 450, scale: 'HV' })).status, 201);
  assert.equal((await add({ value: 45, least: 50, most: 40 })).status, 422);
  const { body } = await job.decide('inspector', 'deposition', 'done');
  assert.equal(body.message, 'A note is needed to approve: 2 hardness readings out of range');
});

test('only a DP that follows the last weld, and is not from before welding, has seen it', () => {
  const welds = ['T2', 'T4', 'T3'].map((loggedAt) => ({ loggedAt }));
  const after = (createdAt, timing = null) => weldedAfterDp(welds, [{ createdAt, timing }]);
  assert.deepEqual(
    [after('T3', 'final'), after('T5', 'before_welding'), after('T5'), after('T5', 'final')],
    ['T4', 'T4', null, null],
  );
  assert.deepEqual([weldedAfterDp(welds, []), weldedAfterDp([], [])], ['T4', null]);
});

test('due soon is what is in use, and overdue or due within 30 days', async (t) => {
  const { reader, addTo } = await openWeldShop(t, { qualifiedUntil: '2027-03-31' });
  await addTo('gauges', { name: 'Later', dueOn: '2027-04-01' });
  await addTo('gauges', { name: 'Retired', dueOn: '2027-01-01', active: false });
  await addTo('gauges', { name: 'Today', dueOn: '2027-03-01' });
  await addTo('furnaces', { name: 'Late', calibrationDue: '2027-02-28' });
  await addTo('furnaces', { name: 'Undated' });
  assert.deepEqual(
    (await readDueSoon(reader, '2027-03-01')).map(({ record, daysLeft }) => [
      record.name,
      daysLeft,
    ]),
    [
      ['Late', -1],
      ['Today', 0],
      ['Welder 14', 30],
    ],
  );
});

test('the history of Setup and of roles says who changed what, and from what', async (t) => {
  const { floor, welder, edit } = await openWeldShop(t);
  const renamed = await edit('welders', welder, { name: 'Welder 41', qualificationCode: '' });
  await edit('welders', renamed, { name: 'Welder 41' });
  const { setupHistory } = await floor.must(floor.supervisor.call('GET', '/jobs'));
  const events = setupHistory.filter(({ recordId }) => recordId === welder.id);
  const boss = floor.supervisor.user.id;
  assert.deepEqual(
    events.map((event) => [event.userId, event.old, event.new.name]),
    [
      [boss, null, 'Welder 14'],
      [boss, { name: 'Welder 14' }, 'Welder 41'],
    ],
  );

  const call = (...request) => floor.must(floor.supervisor.call(...request));
  let user = await call('POST', '/users', { email: 'new@shop.test', role: 'operator' });
  for (const role of ['inspector', null]) {
    user = await call('PUT', `/users/${user.id}`, { version: user.version, role });
  }
  const { changes } = await call('GET', '/account-events/roles');
  assert.deepEqual(
    changes.slice(0, 3).map(({ userId, byUserId, from, to }) => [userId, byUserId, from, to]),
    [
      [user.id, boss, 'inspector', null],
      [user.id, boss, 'operator', 'inspector'],
      [user.id, boss, null, 'operator'],
    ],
  );
});
