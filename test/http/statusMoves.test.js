// Every status move, for each role, allowed and refused.
import assert from 'node:assert/strict';
import test from 'node:test';
import { ROLES } from '../../domain/roles.js';
import { STATUSES } from '../../domain/status.js';
import { openShopFloor } from '../support/shopFloor.js';

const ANYONE = ROLES;
const INSPECTORS = ['inspector', 'supervisor'];
const SUPERVISOR = ['supervisor'];
const HOLD_OR_CANCEL = { on_hold: ANYONE, cancelled: SUPERVISOR };

const start = (job) => job.move('operator', 'in_progress');
const finish = (job) => job.approveAll().then(() => job.tick(true));
const makeReady = (job) => finish(job).then(() => job.move('inspector', 'ready_for_dispatch'));
const reject = (job) => job.decide('inspector', 'dp', 'rejected');
const held = (arrange) => async (job) => {
  await arrange(job);
  await job.move('operator', 'on_hold');
};

// [situation, its status, how to get there, who may make each move]. All else is refused.
const SITUATIONS = [
  ['new', 'open', () => {}, { in_progress: ANYONE, ...HOLD_OR_CANCEL }],
  ['stages left', 'in_progress', start, HOLD_OR_CANCEL],
  [
    'stages done, no checklist',
    'in_progress',
    (job) => job.approveAll(),
    { ready_for_dispatch: INSPECTORS, ...HOLD_OR_CANCEL },
  ],
  [
    'stages done, all ticked',
    'in_progress',
    finish,
    { ready_for_dispatch: INSPECTORS, dispatched: SUPERVISOR, ...HOLD_OR_CANCEL },
  ],
  ['rejected', 'rework', reject, HOLD_OR_CANCEL],
  ['all ticked', 'ready_for_dispatch', makeReady, { dispatched: SUPERVISOR, ...HOLD_OR_CANCEL }],
  [
    'one unticked',
    'ready_for_dispatch',
    (job) =>
      job
        .approveAll()
        .then(() => job.tick(true, false))
        .then(() => job.move('inspector', 'ready_for_dispatch')),
    HOLD_OR_CANCEL,
  ],
  ['from open', 'on_hold', held(() => {}), { open: ANYONE, cancelled: SUPERVISOR }],
  ['from in_progress', 'on_hold', held(start), { in_progress: ANYONE, cancelled: SUPERVISOR }],
  ['from rework', 'on_hold', held(reject), { rework: ANYONE, cancelled: SUPERVISOR }],
  ['from ready', 'on_hold', held(makeReady), { ready_for_dispatch: ANYONE, cancelled: SUPERVISOR }],
  ['gone', 'dispatched', (job) => finish(job).then(() => job.move('supervisor', 'dispatched')), {}],
  ['dropped', 'cancelled', (job) => job.move('supervisor', 'cancelled'), {}],
];

const WHO_MAY_ASK = {
  ready_for_dispatch: INSPECTORS,
  dispatched: SUPERVISOR,
  cancelled: SUPERVISOR,
};

for (const [situation, from, arrange, allowed] of SITUATIONS) {
  test(`moves of a job that is ${from} (${situation})`, async (t) => {
    const floor = await openShopFloor(t);
    let job;
    for (const to of STATUSES) {
      for (const role of ROLES) {
        if (!job) await arrange((job = await floor.newJob()));
        const before = await job.read();
        assert.equal(before.status, from);
        const { status } = await job.move(role, to);
        const after = await job.read();
        if (allowed[to]?.includes(role)) {
          assert.deepEqual([status, after.status, after.version], [200, to, before.version + 1]);
          const { toStatus, userId } = after.history.at(-1);
          assert.deepEqual([toStatus, userId], [to, floor[role].user.id]);
          job = null;
        } else {
          const expected = (WHO_MAY_ASK[to] ?? ANYONE).includes(role) ? 422 : 403;
          assert.equal(status, expected, `${role}: ${from} to ${to}`);
          assert.deepEqual(after, before);
        }
      }
    }
  });
}

test('dispatch from in_progress makes both moves, and the job is then read-only', async (t) => {
  const job = await (await openShopFloor(t)).newJob();
  await finish(job);
  await job.move('supervisor', 'dispatched');
  assert.deepEqual(await job.moves(), ['open', 'in_progress', 'ready_for_dispatch', 'dispatched']);
  assert.equal((await job.stage('dispatch')).state, 'done');
  const late = await job.add('inspector', 'depositions', { point: 'A', thicknessMm: 3 });
  assert.deepEqual([late.status, late.body.code], [422, 'job_closed']);
  assert.equal((await job.decide('inspector', 'dp', 'in_progress')).status, 422);
});

test('a hold resumes to rework if one was raised meanwhile', async (t) => {
  const job = await (await openShopFloor(t)).newJob();
  await held(start)(job);
  await reject(job);
  assert.equal((await job.read()).status, 'on_hold');
  assert.equal((await job.move('operator', 'in_progress')).body.status, 'rework');
});

test('reopening or rejecting a stage takes a ready job back', async (t) => {
  const floor = await openShopFloor(t);
  for (const [state, tail] of [
    ['in_progress', ['in_progress']],
    ['rejected', ['in_progress', 'rework']],
  ]) {
    const job = await floor.newJob();
    await makeReady(job);
    await job.decide('inspector', 'deposition', state);
    assert.deepEqual(await job.moves(), ['open', 'in_progress', 'ready_for_dispatch', ...tail]);
  }
});

test('a move with an old version is a 409 that carries the job', async (t) => {
  const floor = await openShopFloor(t);
  const job = await floor.newJob();
  await start(job);
  const stale = { status: 'on_hold', version: 1 };
  const { status, body } = await floor.operator.call('POST', `${job.url}/status`, stale);
  assert.deepEqual(
    [status, body.message, body.current.version],
    [409, 'Updated by someone else — review', 2],
  );
});
