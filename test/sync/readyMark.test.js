// Marking a stage ready for inspection, over HTTP and from phones that were offline.
import assert from 'node:assert/strict';
import test from 'node:test';
import { stageId } from '../../domain/stages.js';
import { NOTHING_WAITS } from '../support/device.js';
import { openSyncFloor } from '../support/syncFloor.js';

const stage = 'pre_machining';
const SIZE = { phase: 'pre', feature: 'Bore', callout: '50 ±0.1', measuredMm: 50 };

async function openMarking(t) {
  const { floor, job, phoneOf } = await openSyncFloor(t);
  const mark = async (ready, name = stage) =>
    floor.operator.call('PUT', `${job.url}/stages/${name}/ready`, {
      ready,
      version: (await job.stage(name)).version,
    });
  async function markOn(phone, ready = true) {
    const { version } = await phone.store.get('stage', stageId(job.id, stage));
    await phone.save('readyMark', 'update', { jobId: job.id, stage, ready, version });
  }
  const isMarked = async () => Boolean((await job.stage(stage)).readyAt);
  return { floor, job, phoneOf, mark, markOn, isMarked };
}

test('a mark moves no state, status or version, and is in the history once', async (t) => {
  const { floor, job, mark, isMarked } = await openMarking(t);
  const before = await job.stage(stage);
  await mark(true);
  const { body } = await mark(true);
  assert.deepEqual(body, { ...before, readyBy: floor.operator.user.id, readyAt: body.readyAt });
  assert.ok(await isMarked());
  await mark(false);
  const { status, history } = await job.read();
  assert.deepEqual([status, await job.stage(stage)], ['open', before]);
  assert.deepEqual(
    history.map(({ action }) => action),
    ['job_created', 'marked_ready', 'mark_withdrawn'],
  );
});

test('an entry, an edit, a deletion or a decision clears it', async (t) => {
  const { floor, job, mark, isMarked } = await openMarking(t);
  const entry = async () => (await job.read()).dimensions[0];
  for (const act of [
    () => job.add('operator', 'dimensions', SIZE),
    async () => job.edit('operator', 'dimensions', await entry(), { measuredMm: 50.01 }),
    async () => job.remove('operator', 'dimensions', await entry()),
    () => job.decide('inspector', stage, 'rejected', 'Cracked'),
  ]) {
    await floor.must(mark(true));
    await floor.must(job.add('inspector', 'depositions', { point: 'P1', thicknessMm: 3 }));
    assert.ok(await isMarked());
    await floor.must(act());
    assert.ok(!(await isMarked()));
  }
});

test('only an undecided work stage of an active job takes one', async (t) => {
  const { job, mark } = await openMarking(t);
  await job.decide('inspector', stage, 'done', 'On paper');
  await job.decide('inspector', 'dp', 'rejected', 'Cracked');
  for (const name of [stage, 'dp', 'dispatch', 'rework']) {
    assert.equal((await mark(true, name)).body.code, 'stage_blocked', name);
  }
  assert.equal((await mark('yes', 'deposition')).status, 422);
  await job.move('supervisor', 'cancelled');
  assert.equal((await mark(true, 'deposition')).body.code, 'job_closed');
});

test('a mark and an approval that cross leave the stage done, and nothing to review', async (t) => {
  for (const markFirst of [true, false]) {
    const { job, phoneOf, markOn, isMarked } = await openMarking(t);
    const phones = [await phoneOf('operator'), await phoneOf('inspector')];
    await markOn(phones[0]);
    await phones[1].decide(stage, 'done', 'On paper');
    for (const phone of markFirst ? phones : phones.reverse()) {
      await phone.sync();
      assert.deepEqual(await phone.counts(), NOTHING_WAITS);
    }
    assert.deepEqual([(await job.stage(stage)).state, await isMarked()], ['done', false]);
  }
});

test('a mark made without a colleague’s entry goes to review, and can be applied again', async (t) => {
  const { job, phoneOf, markOn, isMarked } = await openMarking(t);
  const phone = await phoneOf('operator');
  await phone.add('dimension', SIZE);
  await markOn(phone);
  await job.add('inspector', 'dimensions', SIZE);
  await phone.sync();
  const [refused, ...others] = await phone.store.unsent();
  assert.deepEqual([refused.code, others, await isMarked()], ['conflict', [], false]);
  await phone.store.applyAgain(phone.user, refused.id);
  await phone.sync();
  assert.ok(await isMarked());
});
