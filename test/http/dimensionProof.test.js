// What must not make a failed or doubtful reading disappear, or change a report behind its approval.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { measuringSheet } from '../../domain/dimensions/sheet.js';
import { limitsLine, tallyLine } from '../../domain/dimensions/wording.js';
import { openShopFloor } from '../support/shopFloor.js';

const floor = await openShopFloor({ after });
const { must } = floor;
const STAGES = ['pre_machining', 'post_machining'];
const BARREL = { name: 'Barrel', kind: 'outside', callout: '50 ±0.1' };

async function plannedJob(values) {
  const job = await floor.newJob();
  const feature = await must(job.add('inspector', 'plan-features', { ...BARREL, ...values }));
  const planned = {
    phase: 'pre',
    feature: 'Barrel',
    planFeatureId: feature.id,
    callout: '50 ±0.1',
  };
  async function sheet(phase = 'pre') {
    const { planFeatures, dimensions } = await job.read();
    return measuringSheet(planFeatures, dimensions, phase);
  }
  return {
    ...job,
    feature,
    sheet,
    result: async () => tallyLine((await sheet()).tally),
    measure: (who, measuredMm, rest) =>
      must(job.add(who, 'dimensions', { ...planned, measuredMm, ...rest })),
    editPlan: (edit) => must(job.edit('inspector', 'plan-features', feature, edit)),
    async approveBoth() {
      for (const name of STAGES) await must(job.decide('inspector', name, 'done', 'On paper'));
    },
    async reopened() {
      const states = await Promise.all(STAGES.map(job.stage));
      return states.filter(({ state }) => state !== 'done').map(({ stage }) => stage);
    },
  };
}

const concernsOf = async (job) =>
  (await job.decide('inspector', 'pre_machining', 'done')).body.message;

test('an edit of the plan reopens each stage whose report it changes', async () => {
  for (const [edit, reopened] of [
    [{ finishCallout: '53 h9' }, STAGES],
    [{ finishCallout: null }, STAGES],
    [{ allowanceMm: 2 }, STAGES],
    [{ kind: 'bore' }, STAGES],
    [{ name: 'Neck' }, STAGES],
    [{ balloon: '9' }, STAGES],
    [{ callout: '50 ±0.2' }, ['pre_machining']],
    [{ position: 5, name: 'Barrel' }, []],
  ]) {
    const job = await plannedJob({ finishCallout: '52 h9', allowanceMm: 1 });
    await job.approveBoth();
    await job.editPlan(edit);
    assert.deepEqual(await job.reopened(), reopened, JSON.stringify(edit));
  }
});

test('a size before welding reopens post-machining if its report prints it', async () => {
  for (const [reading, reopened] of [
    [{}, STAGES],
    [{ planFeatureId: null, feature: ' barrel' }, STAGES],
    [{ planFeatureId: null, feature: 'Keyway' }, ['pre_machining']],
  ]) {
    const job = await plannedJob();
    await job.approveBoth();
    await job.measure('inspector', 50, reading);
    assert.deepEqual(await job.reopened(), reopened);
  }
});

test('a finish size and an allowance keep their size when the unit changes', async () => {
  for (const edit of [{ callout: '2" ±.005' }, { callout: '2 ±.005', unit: 'in' }]) {
    const job = await plannedJob({ finishCallout: '52 ±0.1', allowanceMm: 1 });
    assert.equal((await job.editPlan(edit)).allowanceMm, 1);
    assert.equal(limitsLine((await job.sheet('post')).lines[0].requirement), '51.9 to 52.1 mm');
  }
});

test('the oldest reading stays superseded when the middle one is deleted', async () => {
  const job = await plannedJob();
  const first = await job.measure('operator', 50);
  const second = await job.measure('operator', 50.01, { supersedesId: first.id });
  const third = await job.measure('operator', 49, { supersedesId: second.id });
  await must(job.remove('operator', 'dimensions', second));
  assert.equal(await job.result(), '1 out');

  await must(job.remove('operator', 'dimensions', third));
  assert.equal(await job.result(), '1 in tolerance');
});

test("an operator's reading does not supersede someone else's", async () => {
  const job = await plannedJob();
  const failed = await job.measure('inspector', 49.8);
  const again = await job.measure('operator', 50, { supersedesId: failed.id });
  await must(job.edit('operator', 'dimensions', again, { supersedesId: failed.id }));
  assert.equal(await job.result(), '1 in tolerance, 1 out');
  assert.match(await concernsOf(job), /1 reading out of tolerance/);

  await job.measure('supervisor', 50, { supersedesId: failed.id });
  assert.equal(await job.result(), '2 in tolerance');
});

test('a re-measurement that is renamed no longer hides the failure', async () => {
  const job = await plannedJob();
  const pin = { planFeatureId: null, feature: 'Pin' };
  const failed = await job.measure('operator', 49.8, pin);
  const again = await job.measure('operator', 50, { ...pin, supersedesId: failed.id });
  const respelt = await must(job.edit('operator', 'dimensions', again, { feature: 'PIN' }));
  assert.equal(await job.result(), '1 in tolerance, 1 not measured');
  await must(job.edit('operator', 'dimensions', respelt, { feature: 'Keyway' }));
  assert.equal(await job.result(), '1 in tolerance, 1 out, 1 not measured');
});

test('no edit clears the mark of an overdue gauge', async () => {
  const addGauge = (name, dueOn) =>
    must(floor.supervisor.call('POST', '/setup/gauges', { id: randomUUID(), name, dueOn }));
  const old = await addGauge('Old micrometer', '2020-01-31');
  const good = await addGauge('New micrometer', `${new Date().getFullYear() + 1}-12-31`);
  const job = await plannedJob();
  let reading = await job.measure('operator', 50, { gaugeId: old.id });
  for (const edit of [
    { measuredOn: '2020-01-30' },
    { gaugeDueOn: good.dueOn },
    { gaugeId: good.id },
    { gaugeId: null, gaugeOverdue: false, overdueGaugeName: null },
  ]) {
    reading = await must(job.edit('operator', 'dimensions', reading, edit));
    assert.deepEqual([reading.gaugeOverdue, reading.overdueGaugeName], [true, 'Old micrometer']);
  }
  assert.equal(await job.result(), '1 in tolerance, 1 with an overdue gauge');
});

test('no edit clears the mark of a changed plan, or widens a planned reading’s limits', async () => {
  const job = await plannedJob();
  const reading = await job.measure('operator', 50.04);
  await job.editPlan({ callout: '50 ±0.05' });
  for (const edit of [
    { callout: '50 ±0.05' },
    { unit: 'in' },
    { callout: null, nominalMm: 50, tolPlusMm: 1, tolMinusMm: 1 },
    { planFeatureId: null },
  ]) {
    assert.equal((await job.edit('operator', 'dimensions', reading, edit)).status, 422);
  }
  await must(job.edit('operator', 'dimensions', reading, { ...reading, measuredMm: 50.03 }));
  assert.equal(await job.result(), '1 in tolerance, 1 before a plan change');
});

test('a size that passes only because the part is warm needs a note', async () => {
  const job = await plannedJob();
  const warm = await job.measure('operator', 49.92, { partTempC: 95 });
  assert.equal(await job.result(), '1 in tolerance, 1 out at 20 °C');
  assert.match(await concernsOf(job), /1 reading that would be out at 20 °C/);

  await job.measure('operator', 50.05, { partTempC: 95, supersedesId: warm.id });
  await must(job.decide('inspector', 'pre_machining', 'done'));
});
