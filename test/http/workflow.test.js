// Jobs, entries, approvals and rework, over HTTP.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import test from 'node:test';
import { openShopFloor } from '../support/shopFloor.js';

const SIZE = {
  phase: 'pre',
  feature: 'Journal',
  nominalMm: 12.7,
  tolPlusMm: 0.1,
  tolMinusMm: 0.1,
  measuredMm: 12.8,
};
const REJECT = { area: 'Toe', indications: true, result: 'reject' };

async function withJob(t, fields) {
  const floor = await openShopFloor(t);
  return { floor, must: floor.must, job: await floor.newJob(fields) };
}

test('the server sets author, status and computed fields, whatever a body says', async (t) => {
  const claims = { status: 'dispatched', createdBy: 'x', version: 9, qrPayload: 'x' };
  const { floor, must, job } = await withJob(t, { jobNumber: '  J-1001 ', ...claims });
  const { jobNumber, status, createdBy, version, qrPayload, stages } = await job.read();
  assert.deepEqual(
    [jobNumber, status, createdBy, version, qrPayload, stages.length],
    ['J-1001', 'open', floor.supervisor.user.id, 1, `WJ1:${job.id}`, 9],
  );
  const forged = { ...SIZE, measuredMm: 12.801, inTolerance: true, createdBy: 'x' };
  const entry = await must(job.add('operator', 'dimensions', forged));
  assert.deepEqual([entry.inTolerance, entry.createdBy], [false, floor.operator.user.id]);
});

test('job numbers match whatever their case or spacing', async (t) => {
  const { floor, job } = await withJob(t, { jobNumber: 'J-1001' });
  const twin = { jobNumber: 'j -1001', partDescription: 'Other' };
  const { status, body } = await floor.supervisor.call('POST', '/jobs', twin);
  assert.deepEqual([status, body.code], [422, 'duplicate_job_number']);
  const found = await floor.operator.call('GET', '/jobs?number=%20j-1001');
  assert.deepEqual(
    found.body.jobs.map(({ id }) => id),
    [job.id],
  );
});

test('only an open job with no entries is deleted, and deleting it again succeeds', async (t) => {
  const { floor, must, job } = await withJob(t);
  const remove = (who, { url }) => floor[who].call('DELETE', `${url}?version=1`);
  const { cursor } = await must(floor.operator.call('GET', '/jobs?since='));
  assert.equal((await remove('inspector', job)).status, 403);
  assert.equal((await remove('supervisor', job)).status, 200);
  assert.equal((await remove('supervisor', job)).status, 200);
  assert.equal((await remove('supervisor', { url: `/jobs/${randomUUID()}` })).status, 404);
  const { deleted } = await must(floor.operator.call('GET', `/jobs?since=${cursor}`));
  assert.ok(deleted.some(({ entity, id }) => entity === 'job' && id === job.id));

  const used = await floor.newJob();
  await used.add('operator', 'dimensions', SIZE);
  assert.equal((await remove('supervisor', used)).body.code, 'not_deletable');
});

test("a first entry starts its stage and its job, and leaves the job's version alone", async (t) => {
  const { job } = await withJob(t);
  await job.add('inspector', 'depositions', { point: 'A', thicknessMm: 3 });
  const { status, version, currentStage } = await job.read();
  assert.deepEqual([status, version, currentStage], ['in_progress', 1, 'pre_machining']);
  assert.equal((await job.stage('deposition')).state, 'in_progress');
  assert.deepEqual(await job.moves(), ['open', 'in_progress']);
});

test('operators change only their own entries, while the stage is not done', async (t) => {
  const { must, job } = await withJob(t);
  const entry = await must(job.add('operator', 'dimensions', SIZE));
  assert.equal((await job.edit('operator2', 'dimensions', entry, { feature: 'X' })).status, 403);
  assert.equal((await job.remove('operator2', 'dimensions', entry)).status, 403);
  assert.equal((await job.add('operator', 'dp-reports', REJECT)).status, 403);
  assert.equal((await job.decide('operator', 'pre_machining', 'done')).status, 403);
  await must(job.decide('inspector', 'pre_machining', 'done'));
  assert.equal((await job.edit('operator', 'dimensions', entry, { feature: 'X' })).status, 403);
  assert.equal((await job.add('operator', 'dimensions', SIZE)).status, 403);

  await must(job.edit('inspector', 'dimensions', entry, { feature: 'X' }));
  const { state, approvedBy } = await job.stage('pre_machining');
  assert.deepEqual([state, approvedBy], ['in_progress', null]);
});

test('history keeps the old values of an edit and of a delete', async (t) => {
  const { floor, must, job } = await withJob(t);
  const typed = { point: 'A', thicknessMm: 3.1, decimals: { thicknessMm: 2 } };
  const entry = await must(job.add('inspector', 'depositions', typed));
  const edited = await must(job.edit('inspector2', 'depositions', entry, { thicknessMm: 3.4 }));
  assert.equal((await job.edit('inspector', 'depositions', entry, { point: 'B' })).status, 409);
  await must(job.remove('inspector', 'depositions', edited));
  const [edit, removal] = (await job.read()).history.slice(-2);
  assert.deepEqual(
    [edit.userId, edit.detail.old, edit.detail.new],
    [
      floor.inspector2.user.id,
      { thicknessMm: 3.1, decimals: typed.decimals },
      { thicknessMm: 3.4 },
    ],
  );
  assert.deepEqual(removal.detail.old, { point: 'A', thicknessMm: 3.4, requiredMinMm: null });
});

test('an empty or flagged stage needs a note, and flags raise no rework', async (t) => {
  const { must, job } = await withJob(t);
  assert.equal((await job.decide('inspector', 'dp', 'done', ' ')).body.code, 'note_needed');
  const approved = await must(job.decide('inspector', 'dp', 'done', 'Not required'));
  assert.equal(approved.note, 'Not required');

  await job.add('inspector', 'depositions', { point: 'A', thicknessMm: 3, requiredMinMm: 3 });
  await must(job.decide('inspector', 'deposition', 'done'));
  await job.add('inspector', 'depositions', { point: 'B', thicknessMm: 2.99, requiredMinMm: 3 });
  assert.equal((await job.decide('inspector', 'deposition', 'done')).body.code, 'note_needed');
  assert.deepEqual((await job.read()).reworks, []);
  for (const name of ['dispatch', 'rework']) {
    assert.equal((await job.decide('supervisor', name, 'done', 'By hand')).status, 422);
  }
});

test('an approval covers only the entries its author saw', async (t) => {
  const { floor, job } = await withJob(t);
  await job.add('operator', 'dimensions', SIZE);
  const { version } = await job.stage('pre_machining');
  await job.add('operator', 'dimensions', SIZE);
  const url = `${job.url}/stages/pre_machining`;
  assert.equal((await floor.inspector.call('PUT', url, { state: 'done', version })).status, 409);
});

test('a DP reject opens one rework, which may name another stage, until it is closed', async (t) => {
  const { must, job } = await withJob(t);
  const states = async () => {
    const { status, stages, currentStage } = await job.read();
    return [status, currentStage, ...[1, 2, 8].map((n) => stages[n].state)];
  };
  const report = await must(job.add('inspector', 'dp-reports', REJECT));
  assert.deepEqual(await states(), ['rework', 'rework', 'rejected', 'pending', 'in_progress']);
  assert.equal((await job.decide('inspector', 'dp', 'done', 'Anyway')).status, 422);

  const accepted = await must(job.edit('inspector', 'dp-reports', report, { result: 'accept' }));
  const again = await must(job.edit('inspector', 'dp-reports', accepted, { result: 'reject' }));
  await must(job.remove('inspector', 'dp-reports', again));
  const { reworks } = await job.read();
  assert.equal(reworks.length, 1);

  const named = await must(job.edit('inspector', 'reworks', reworks[0], { stage: 'welding_line' }));
  assert.deepEqual(await states(), ['rework', 'rework', 'in_progress', 'rejected', 'in_progress']);
  await must(job.edit('inspector', 'reworks', named, { action: 'Rewelded', closed: true }));
  assert.deepEqual(await states(), [
    'in_progress',
    'pre_machining',
    'in_progress',
    'in_progress',
    'done',
  ]);
  assert.deepEqual(await job.moves(), ['open', 'in_progress', 'rework', 'in_progress']);
});

test('a job leaves rework with its last open entry, closed or deleted', async (t) => {
  const { must, job } = await withJob(t);
  const raise = () => must(job.add('inspector', 'reworks', { reason: 'Porosity', stage: 'dp' }));
  const [first, second] = [await raise(), await raise()];
  await job.edit('inspector', 'reworks', first, { closed: true });
  assert.equal((await job.stage('dp')).state, 'rejected');
  await job.remove('inspector', 'reworks', second);
  assert.equal((await job.read()).status, 'in_progress');
});

test('coil weights: exact consumption, an emptied coil, and an end above the start', async (t) => {
  const { floor, must, job } = await withJob(t);
  const setUp = (list) => must(floor.supervisor.call('POST', `/setup/${list}`, { name: 'No. 1' }));
  const [machine, welder] = [await setUp('machines'), await setUp('welders')];
  const run = {
    layer: 1,
    location: 'Bore',
    machineId: machine.id,
    welderId: welder.id,
    weightKg: 2,
  };
  const weld = (values) => job.add('operator', 'weld-lines', { ...run, ...values });
  assert.equal((await weld({ coilStartKg: 15.3, coilEndKg: 15.1 })).body.consumedKg, 0.2);
  assert.equal((await weld({ coilStartKg: 15, coilEndKg: 0 })).body.coilEndKg, 0);
  const wrong = await job.add('operator', 'weld-lines', { coilStartKg: 12, coilEndKg: 14 });
  assert.deepEqual([wrong.status, wrong.body.message], [422, 'End weight exceeds start']);
  for (const bad of [
    { layer: 0 },
    { layer: 100 },
    { layer: 1.5 },
    { weightKg: 0 },
    { weightKg: '' },
  ]) {
    assert.equal((await weld({ coilStartKg: 2, coilEndKg: 1, ...bad })).status, 422);
  }
  await floor.supervisor.call('PUT', `/setup/machines/${machine.id}`, {
    version: 1,
    active: false,
  });
  assert.match((await weld({ coilStartKg: 2, coilEndKg: 1 })).body.message, /^Machine: No longer/);
});

test('a WPS reading keeps the ranges that it was judged against', async (t) => {
  const floor = await openShopFloor(t);
  const { must, supervisor } = floor;
  const limits = { code: 'W1', ampsMin: 120, ampsMax: 160, preheatMinC: 150, interpassMaxC: 250 };
  assert.equal(
    (await supervisor.call('POST', '/setup/wps', { ...limits, ampsMin: 161 })).status,
    422,
  );
  const wps = await must(supervisor.call('POST', '/setup/wps', limits));
  const job = await floor.newJob({ wpsId: wps.id });
  const values = { layer: 1, ampsA: 175, preheatC: 149.9, interpassC: 250, gasLMin: 0 };
  const reading = await must(job.add('operator', 'wps-readings', values));
  assert.deepEqual(reading.outOfRange, ['amps', 'preheat']);

  await must(supervisor.call('PUT', `/setup/wps/${wps.id}`, { version: 1, ampsMax: 200 }));
  const edited = await must(job.edit('operator', 'wps-readings', reading, { preheatC: 150 }));
  assert.deepEqual([edited.outOfRange, edited.ranges.amps], [['amps'], { min: 120, max: 160 }]);
  assert.equal((await job.add('operator', 'wps-readings', { layer: 2 })).status, 422);
});

test('a repeated Idempotency-Key gives the first answer, and writes once', async (t) => {
  const { floor, job } = await withJob(t);
  const point = { point: 'A', thicknessMm: 3 };
  const post = (who) =>
    floor[who].call('POST', `${job.url}/depositions`, point, { 'idempotency-key': 'once' });
  const answers = await Promise.all([post('inspector'), post('inspector'), post('inspector')]);
  await job.move('supervisor', 'cancelled');
  for (const answer of [...answers, await post('inspector')]) assert.deepEqual(answer, answers[0]);
  assert.equal((await post('inspector2')).status, 422);
  assert.equal((await job.read()).depositions.length, 1);
});

test('a pull carries only the rows that changed', async (t) => {
  const { floor, must, job } = await withJob(t);
  await job.add('inspector', 'depositions', { point: 'A', thicknessMm: 3 });
  await floor.newJob();
  const pull = (since) => must(floor.operator.call('GET', `/jobs?since=${since}`));
  const first = await pull('');
  assert.deepEqual([first.jobs.length, first.checklistTemplates.length], [2, 1]);
  assert.deepEqual((await pull(first.cursor)).jobs, []);
  await job.add('inspector', 'depositions', { point: 'B', thicknessMm: 3 });
  const { jobs } = await pull(first.cursor);
  assert.deepEqual(
    jobs.map(({ id, depositions, stages }) => [id, depositions.map((d) => d.point), stages.length]),
    [[job.id, ['B'], 1]],
  );
});

test('other clients may declare JSON on a delete, and spell a time in any ISO way', async (t) => {
  const { floor, must, job } = await withJob(t);
  const times = { startAt: '2026-03-28T23:00+01:00', endAt: '2026-03-29T04:00:00+0200' };
  const cycle = { cycle: 'pwht', setTempC: 600, soakMin: 240, ...times };
  const { id, startAt, endAt } = await must(job.add('inspector', 'heat-treatments', cycle));
  assert.deepEqual([startAt, endAt], ['2026-03-28T22:00:00.000Z', '2026-03-29T02:00:00.000Z']);
  const url = `${job.url}/heat-treatments/${id}?version=1`;
  const headers = { 'content-type': 'application/json' };
  await must(floor.inspector.call('DELETE', url, undefined, headers));
  assert.deepEqual((await job.read()).heatTreatments, []);
});
