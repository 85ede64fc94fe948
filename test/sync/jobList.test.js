// The Jobs list on a phone: its filters, counts and orders, and how each job stands.
import assert from 'node:assert/strict';
import test from 'node:test';
import { openDevice } from '../support/device.js';
import { openShopFloor } from '../support/shopFloor.js';
import { openSyncFloor } from '../support/syncFloor.js';

const HOUR = 3_600_000;

const DUE = {
  'J-9': '2027-01-09',
  'J-10': '2027-01-10',
  'J-11': '2027-01-16',
  'J-12': '2027-01-17',
  'J-13': null,
  'J-14': '2027-01-02',
};

async function openList(t) {
  const floor = await openShopFloor(t);
  const jobs = {};
  for (const [jobNumber, dueDate] of Object.entries(DUE)) {
    jobs[jobNumber] = await floor.newJob({ jobNumber, dueDate });
  }
  for (const number of ['J-14', 'J-12']) {
    const mark = { ready: true, version: 1 };
    await floor.must(floor.operator.call('PUT', `${jobs[number].url}/stages/dp/ready`, mark));
  }
  await jobs['J-14'].move('supervisor', 'cancelled');
  await jobs['J-9'].decide('inspector', 'pre_machining', 'done', 'On paper');
  const phone = await (await openDevice(floor)).signIn('operator');
  await phone.sync();
  return async (filters) => {
    const { jobs: rows, counts } = await phone.store.jobList({ today: '2027-01-10', ...filters });
    return { ...counts, numbers: rows.map(({ jobNumber }) => jobNumber) };
  };
}

test('each count is what its filter shows, and closed jobs are in none unless chosen', async (t) => {
  const list = await openList(t);
  const { byShow, byStage, hasClosed } = await list({});
  const shown = { waiting: ['J-12'], overdue: ['J-9'], week: ['J-10', 'J-11'] };
  assert.deepEqual(byShow, { active: 5, open: 4, in_progress: 1, waiting: 1, overdue: 1, week: 2 });
  assert.deepEqual([byStage, hasClosed], [{ pre_machining: 4, dp: 1 }, true]);
  for (const [show, numbers] of Object.entries({ ...shown, cancelled: ['J-14'] })) {
    const read = await list({ show, sort: { by: 'dueDate' } });
    assert.deepEqual([read.numbers, read.total], [numbers, numbers.length], show);
  }
  assert.deepEqual((await list({ stage: 'dp' })).byShow, { active: 1, in_progress: 1, overdue: 1 });
  assert.deepEqual((await list({ show: 'week' })).byStage, { pre_machining: 2 });
  const tomorrow = (await list({ today: '2027-01-11' })).byShow;
  assert.deepEqual([tomorrow.overdue, tomorrow.week], [2, 2]);
});

test('jobs sort either way, with blanks last and numbers by their value', async (t) => {
  const list = await openList(t);
  const sorted = async (by, down) => (await list({ sort: { by, down } })).numbers.join(' ');
  assert.equal(await sorted('dueDate'), 'J-9 J-10 J-11 J-12 J-13');
  assert.equal(await sorted('dueDate', true), 'J-12 J-11 J-10 J-9 J-13');
  assert.equal(await sorted('jobNumber', true), 'J-13 J-12 J-11 J-10 J-9');
  assert.equal(await sorted('atStageSince'), 'J-10 J-11 J-12 J-13 J-9');
  assert.equal(await sorted('currentStage', true), 'J-9 J-10 J-11 J-12 J-13');
});

test('time at stage runs from when the job came to it, and a hold keeps its reason', async (t) => {
  const start = Date.UTC(2027, 0, 4);
  let hours = 0;
  const now = () => start + hours * HOUR;
  const { job, phoneOf } = await openSyncFloor(t, { now });
  const phone = await phoneOf('supervisor', { now, ticks: now });
  async function after(action) {
    hours += 1;
    await action();
    const { atStageSince, heldFor } = (await phone.store.card({ id: job.id })).standing;
    return [(Date.parse(atStageSince) - start) / HOUR, heldFor];
  }
  const decide = (stage, state) => after(() => phone.decide(stage, state, 'Seen'));

  assert.deepEqual(await decide('deposition', 'done'), [0, null]);
  assert.deepEqual(await decide('pre_machining', 'done'), [2, null]);
  assert.deepEqual(await after(() => phone.move('on_hold', 'No wire')), [2, 'No wire']);
  assert.deepEqual(await after(() => phone.move('on_hold')), [2, 'No wire']);
  assert.deepEqual(await after(() => phone.move('in_progress')), [2, null]);
  assert.deepEqual(await decide('pre_machining', 'in_progress'), [6, null]);
  assert.deepEqual(await decide('welding_line', 'rejected'), [7, null]);
  const [rework] = await phone.store.find('rework');
  assert.deepEqual(await after(() => phone.edit('rework', rework, { closed: true })), [8, null]);
  assert.deepEqual(await after(() => phone.move('on_hold')), [8, null]);
});
