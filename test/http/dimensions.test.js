// Readings, plans and gauges over HTTP.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { openShopFloor } from '../support/shopFloor.js';

const floor = await openShopFloor({ after });
const { supervisor } = floor;

const pick = (record, ...names) => names.map((name) => record[name]);

async function openJob() {
  const job = await floor.newJob();
  return {
    ...job,
    measure: (body) =>
      job.add('operator', 'dimensions', { phase: 'pre', feature: 'Barrel', ...body }),
    plan: (body, who = 'inspector') => job.add(who, 'plan-features', { name: 'Barrel', ...body }),
    edit: (...edit) => job.edit('inspector', ...edit),
    approve: (note) => job.decide('inspector', 'pre_machining', 'done', note),
  };
}

const PLAIN = { nominalMm: 12.7, tolPlusMm: 0.1, tolMinusMm: 0.1, measuredMm: 12.8 };

test('the plain four fields are enough, and the server gives the verdict', async () => {
  const job = await openJob();
  assert.equal((await job.measure(PLAIN)).body.inTolerance, true);
  const out = await job.measure({ ...PLAIN, measuredMm: 12.801, inTolerance: true });
  assert.deepEqual([out.status, out.body.inTolerance], [201, false]);
  assert.equal((await job.measure({ ...PLAIN, tolMinusMm: 0 })).body.tolMinusMm, 0);
});

test('a bad reading is refused at its field, and nothing is stored', async () => {
  const job = await openJob();
  for (const [field, body] of [
    ['measuredMm', { ...PLAIN, measuredMm: ' ' }],
    ['measuredMm', { ...PLAIN, measuredMm: 0 }],
    ['measuredMm', { callout: '12 min', measuredMm: 0 }],
    ['nominalMm', { ...PLAIN, nominalMm: undefined }],
    ['tolPlusMm', { ...PLAIN, tolPlusMm: null }],
    ['tolMinusMm', { ...PLAIN, tolMinusMm: -0.1 }],
    ['callout', { ...PLAIN, callout: '35 H7/g6' }],
    ['partTempC', { ...PLAIN, partTempC: 2000 }],
    ['gaugeId', { ...PLAIN, gaugeId: 'none' }],
  ]) {
    const { status, body: answer } = await job.measure(body);
    assert.deepEqual([status, Object.keys(answer.fields)], [422, [field]]);
  }
  assert.deepEqual((await job.read()).dimensions, []);
});

test('a callout gives the requirement, whatever else the body says', async () => {
  const job = await openJob();
  for (const [body, expected] of [
    [{ ...PLAIN, callout: 'Ø35 p6', measuredMm: 35 }, [35, 0.042, -0.026, false]],
    [{ callout: '0.05 max', measuredMm: 0 }, [0.05, 0, null, true]],
    [{ callout: '(120)', measuredMm: 3 }, [120, null, null, null]],
    [{ callout: '120', generalTolerance: 'm', measuredMm: 120.3 }, [120, 0.3, 0.3, true]],
    [
      { callout: '1,250 ±0,005', unit: 'in', decimalMark: ',', measuredMm: 31.877 },
      [31.75, 0.127, 0.127, true],
    ],
  ]) {
    const saved = (await job.measure(body)).body;
    assert.deepEqual(pick(saved, 'nominalMm', 'tolPlusMm', 'tolMinusMm', 'inTolerance'), expected);
  }
});

test('an edit is judged again, and cannot quietly contradict its callout', async () => {
  const job = await openJob();
  const first = (await job.measure({ callout: '35 p6', measuredMm: 35 })).body;
  const second = (await job.edit('dimensions', first, { ...first, measuredMm: 35.03 })).body;
  assert.equal(second.inTolerance, true);
  assert.equal((await job.edit('dimensions', second, { nominalMm: 36 })).status, 422);
  const plain = await job.edit('dimensions', second, { ...PLAIN, callout: null });
  assert.deepEqual(pick(plain.body, 'nominalMm', 'inTolerance'), [12.7, true]);
});

test('a plan is for inspectors, keeps its order and starts no stage', async () => {
  const job = await openJob();
  assert.equal((await job.plan({ callout: '50 h7' }, 'operator')).status, 403);
  assert.match(
    (await job.plan({ callout: '50 h7', finishCallout: '52' })).body.fields.finishCallout,
    /No tolerance/,
  );
  await job.plan({ callout: '50 h7' });
  assert.equal((await job.plan({ callout: '60 h7' })).body.position, 2);
  assert.equal((await job.read()).status, 'open');
});

test('what is out or not measured needs a note, until it is measured again', async () => {
  const job = await openJob();
  const feature = (await job.plan({ callout: '50 ±0.1', stations: 2 })).body;
  const at = (station) => ({
    planFeatureId: feature.id,
    callout: '50 ±0.1',
    station,
    direction: 1,
  });
  const out = (await job.measure({ ...at(1), measuredMm: 49.8 })).body;
  assert.match(
    (await job.approve()).body.message,
    /1 reading out of tolerance; 1 planned reading not measured/,
  );

  const elsewhere = await job.measure({ ...at(2), measuredMm: 50, supersedesId: out.id });
  assert.equal(elsewhere.body.supersedesId, null);
  await job.measure({ ...at(1), measuredMm: 50 });
  assert.match((await job.approve()).body.message, /: 1 reading out of tolerance$/);

  await job.measure({ ...at(1), measuredMm: 50, supersedesId: out.id });
  assert.equal((await job.approve()).status, 200);
  assert.equal((await job.read()).dimensions.length, 4);
});

test('a reading keeps its requirement when the plan changes, and the approval lapses', async () => {
  const job = await openJob();
  let feature = (await job.plan({ callout: '50 ±0.1' })).body;
  const reading = { planFeatureId: feature.id, callout: '50 ±0.1', measuredMm: 50.1 };
  await job.measure(reading);
  await job.approve();
  feature = (await job.edit('plan-features', feature, { ...feature, position: 7 })).body;
  assert.equal((await job.stage('pre_machining')).state, 'done');

  feature = (await job.edit('plan-features', feature, { callout: '50 ±0.05' })).body;
  assert.equal((await job.stage('pre_machining')).state, 'in_progress');
  assert.deepEqual(pick((await job.read()).dimensions[0], 'callout', 'inTolerance'), [
    '50 ±0.1',
    true,
  ]);
  assert.match((await job.approve()).body.message, /before the plan changed/);

  await job.remove('inspector', 'plan-features', feature);
  assert.equal((await job.measure(reading)).status, 201);
});

test('a gauge is overdue by the day of the reading, whatever happens to it later', async () => {
  const job = await openJob();
  const body = { id: randomUUID(), name: 'Micrometer', serial: 'M-7', dueOn: '2027-01-05' };
  await supervisor.call('POST', '/setup/gauges', body);
  const on = async (measuredOn, rest) =>
    (await job.measure({ ...PLAIN, gaugeId: body.id, measuredOn, ...rest })).body;
  assert.deepEqual(pick(await on('2027-01-05'), 'gaugeName', 'gaugeOverdue'), [
    'Micrometer (M-7)',
    false,
  ]);
  const late = await on('2027-01-06', { gaugeDueOn: '2030-01-01' });
  assert.equal(late.gaugeOverdue, true);

  await supervisor.call('PUT', `/setup/gauges/${body.id}`, {
    version: 1,
    dueOn: '2028-01-07',
    active: false,
  });
  assert.equal((await on('2027-01-06', { gaugeDueOn: '2027-01-05' })).gaugeOverdue, true);
  assert.equal((await job.edit('dimensions', late, { measuredMm: 12.7 })).body.gaugeOverdue, true);
  assert.match((await job.approve()).body.message, /2 readings taken with an overdue gauge/);
});
