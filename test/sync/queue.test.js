// The queue's promise, one story at a time, on the real sync code and the real server.
import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import { NOTHING_WAITS, openDevice } from '../support/device.js';
import { openShopFloor } from '../support/shopFloor.js';

const FAULT = { status: 500, data: '{"code":"server_error","message":"Down"}', headers: {} };

async function openPhone(t, who = 'inspector', options = {}) {
  const floor = await openShopFloor(t);
  const job = await floor.newJob({ jobNumber: 'J-1001' });
  const phone = await (await openDevice(floor, options)).signIn(who);
  await phone.sync();
  const add = (thicknessMm, jobId = job.id) =>
    phone.save('deposition', 'create', { jobId, point: 'A', thicknessMm });
  const sizesIn = (records) => records.map(({ thicknessMm }) => thicknessMm).sort();
  return {
    ...{ floor, job, phone, add },
    edit: (record, thicknessMm) => phone.save('deposition', 'update', { ...record, thicknessMm }),
    onServer: async () => sizesIn((await job.read()).depositions),
    onPhone: async () => sizesIn(await phone.store.find('deposition')),
  };
}

async function syncThrough(phone, onPush, how) {
  phone.wire = (deliver, request) =>
    request.url === '/changes' ? onPush(deliver, request) : deliver();
  await phone.sync(how);
  phone.wire = null;
}

const loseReply = (deliver) => deliver().then(() => Promise.reject(new Error('lost')));

test('field case: a reply is lost, and then the session expires', async (t) => {
  const { floor, job, phone, add, onPhone } = await openPhone(t);
  await add(1);
  await syncThrough(phone, loseReply);
  await add(2);
  await add(3);
  await floor.expireSessions();
  await phone.sync();
  assert.equal(phone.user, null);
  await (await phone.signIn('inspector')).sync();
  assert.equal((await phone.api.get(job.url)).depositions.length, 3);
  assert.deepEqual([await onPhone(), await phone.counts()], [[1, 2, 3], NOTHING_WAITS]);
});

test('field case: an edit after a broken send', async (t) => {
  const { phone, add, edit, onServer, onPhone } = await openPhone(t);
  const record = await add(3.1);
  await syncThrough(phone, loseReply);
  await phone.restart();
  await edit(record, 3.4);
  await phone.sync();
  assert.deepEqual([await onServer(), await onPhone()], [[3.4], [3.4]]);
  assert.deepEqual(await phone.counts(), NOTHING_WAITS);
});

test("field case: a shared phone sends A's entries only as A, and B is not held up", async (t) => {
  const { floor, job, phone, add, onServer, onPhone } = await openPhone(t);
  await add(1);
  await add(2);
  await phone.signIn('inspector2');
  await add(3);
  await phone.sync();
  assert.deepEqual([await onServer(), await onPhone()], [[3], [1, 2, 3]]);
  assert.deepEqual(await phone.counts(), { ...NOTHING_WAITS, others: 2 });
  await (await phone.signIn('inspector')).sync();
  const { depositions } = await job.read();
  const ofA = depositions.filter(({ createdBy }) => createdBy === floor.inspector.user.id);
  assert.deepEqual(ofA.map(({ thicknessMm }) => thicknessMm).sort(), [1, 2]);
});

test('field case: a pull does not revive a record that awaits deletion', async (t) => {
  const { phone, add, onServer, onPhone } = await openPhone(t);
  const record = await add(3);
  phone.wire = async (deliver, { url }) => {
    if (url === '/changes') return (await onServer()).length > 0 ? FAULT : deliver();
    await phone.save('deposition', 'delete', record);
    return deliver();
  };
  await phone.sync();
  assert.deepEqual([await onServer(), await onPhone()], [[3], []]);
  phone.wire = null;
  await phone.sync();
  assert.deepEqual([await onServer(), await onPhone()], [[], []]);
});

test('numbers and typed zeros survive sync and reopening, to the last digit', async (t) => {
  const { floor, job, phone } = await openPhone(t);
  const digits = fc.tuple(fc.integer({ min: 1, max: 999_999_999 }), fc.integer({ min: 6, max: 9 }));
  const sizes = fc.sample(digits, { seed: 1, numRuns: 200 }).map(([n, e]) => Number(`${n}e-${e}`));
  const decimals = { thicknessMm: 9 };
  for (const thicknessMm of sizes) {
    await phone.save('deposition', 'create', { jobId: job.id, point: 'A', thicknessMm, decimals });
  }
  await phone.sync();
  const other = await (await openDevice(floor)).signIn('operator');
  await other.sync();
  await other.restart();
  const records = await other.store.find('deposition');
  assert.deepEqual(records.map(({ thicknessMm }) => thicknessMm).sort(), sizes.sort());
  for (const record of records) assert.deepEqual(record.decimals, decimals);
});

test("a conflict restores the server's copy, and keeps the last offline edit for review", async (t) => {
  const { job, phone, add, edit, onServer, onPhone } = await openPhone(t);
  const record = await add(3);
  await phone.sync();
  await edit(await edit(record, 4), 5);
  await job.edit('inspector2', 'depositions', record, { thicknessMm: 9 });
  await syncThrough(phone, () => FAULT);
  assert.deepEqual(await onPhone(), [5], 'a pull leaves unsent work on the screen');

  await phone.sync();
  assert.deepEqual([await onServer(), await onPhone()], [[9], [9]]);
  const review = await phone.store.unsent();
  assert.deepEqual(
    review.map(({ mark, payload }) => [mark, payload.thicknessMm]),
    [['review', 5]],
  );
  assert.equal(review[0].message, 'Updated by someone else — review');

  await phone.store.applyAgain(phone.user, review[0].id);
  await phone.sync();
  assert.deepEqual([await onServer(), await phone.counts()], [[5], NOTHING_WAITS]);
});

test('an offline approval is refused if the stage gained an entry meanwhile', async (t) => {
  const { job, phone, add } = await openPhone(t);
  await add(3);
  const [{ version }] = await phone.store.find('stage', { jobId: job.id, stage: 'deposition' });
  await phone.save('stage', 'update', {
    jobId: job.id,
    stage: 'deposition',
    state: 'done',
    version,
  });
  await job.add('inspector2', 'depositions', { point: 'B', thicknessMm: 1, requiredMinMm: 3 });
  await phone.sync();
  assert.equal((await job.stage('deposition')).state, 'in_progress');
  assert.deepEqual(await phone.counts(), { ...NOTHING_WAITS, review: 1 });
});

test('a job refused for its number is renumbered, with its id and entries', async (t) => {
  const { floor, phone, add } = await openPhone(t, 'supervisor');
  const mine = await phone.save('job', 'create', { jobNumber: 'J-2', partDescription: 'Shaft' });
  await add(3, mine.id);
  await floor.newJob({ jobNumber: 'j-2' });
  await phone.sync();
  const [refused] = await phone.store.unsent();
  assert.equal(refused.code, 'duplicate_job_number');
  await phone.store.applyAgain(phone.user, refused.id, { jobNumber: 'J-3' });
  await phone.sync();
  const { jobNumber, qrPayload, depositions } = await phone.api.get(`/jobs/${mine.id}`);
  assert.deepEqual([jobNumber, qrPayload, depositions.length], ['J-3', mine.qrPayload, 1]);
  assert.deepEqual(await phone.counts(), NOTHING_WAITS);
});

test('offline counts no try; five failures are stuck; a stuck change still goes', async (t) => {
  const clock = { ms: 0 };
  const { phone, add, onServer } = await openPhone(t, 'inspector', { ticks: () => clock.ms });
  const tries = async () => (await phone.store.unsent())[0].tries;
  await add(3);
  phone.online = false;
  await phone.sync();
  assert.deepEqual([await tries(), phone.state.reachable], [0, false]);

  phone.online = true;
  const portal = { status: 200, data: '<html>Accept the terms</html>', headers: {} };
  const replies = [FAULT, { ...FAULT, status: 429 }, { ...FAULT, status: 408 }, portal, FAULT];
  for (const [n, reply] of replies.entries()) {
    phone.wire = () => reply;
    await phone.sync();
    await phone.sync({});
    assert.equal(await tries(), n + 1, 'an unforced sync waits out the back-off');
  }
  assert.deepEqual(await phone.counts(), { ...NOTHING_WAITS, queued: 1, stuck: 1 });
  phone.wire = null;
  clock.ms += 60_000;
  await phone.sync({});
  assert.deepEqual([await onServer(), await phone.counts()], [[3], NOTHING_WAITS]);
});

test('a job whose changes keep failing holds up no other job', async (t) => {
  const { floor, phone, add, onServer } = await openPhone(t);
  const cursed = await floor.newJob();
  await phone.sync();
  await add(1, cursed.id);
  await add(2);
  const failCursed = (deliver, { payload }) => (payload.includes(cursed.id) ? FAULT : deliver());
  await syncThrough(phone, failCursed);
  await syncThrough(phone, failCursed);
  assert.deepEqual([await onServer(), (await phone.counts()).queued], [[2], 1]);
});

test('a cached job needs no request, and a miss says why', async (t) => {
  const { floor, job, phone } = await openPhone(t);
  const fresh = await floor.newJob();
  phone.online = false;
  assert.equal((await phone.findJob({ number: ' j-1001' })).id, job.id);
  await assert.rejects(phone.findJob({ id: fresh.id }), { message: 'Job not available offline' });
  phone.online = true;
  assert.equal((await phone.findJob({ id: fresh.id })).id, fresh.id);
  await assert.rejects(phone.findJob({ number: 'J-9' }), {
    message: 'No job card matches this code',
  });
});

test('work goes on with a job whose stages a broken-off sync has not brought yet', async (t) => {
  const { job, phone, add, onServer } = await openPhone(t);
  phone.sqlite.database.exec(`DELETE FROM stages WHERE stage IN ('deposition', 'rework')`);
  await add(3);
  assert.equal((await phone.store.get('job', job.id)).status, 'in_progress');
  await phone.sync();
  assert.deepEqual([await onServer(), await phone.counts()], [[3], NOTHING_WAITS]);
});
