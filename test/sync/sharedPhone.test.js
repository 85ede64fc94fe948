// Phones that several people use, and access that ends.
import assert from 'node:assert/strict';
import test from 'node:test';
import { NOTHING_WAITS } from '../support/device.js';
import { putBack, takeImage } from '../support/diskImage.js';
import { openSyncFloor } from '../support/syncFloor.js';

const DP_REJECT = { area: 'Crown', indications: true, result: 'reject' };

// A leaves an entry unsent. B takes the phone and approves its stage.
async function afterHandOver(t) {
  const shop = await openSyncFloor(t);
  const phone = await shop.phoneOf('inspector');
  await phone.point('By A');
  await phone.signIn('inspector2');
  await phone.decide('deposition', 'done');
  return { ...shop, phone, a: shop.floor.inspector.user };
}

async function setRole({ supervisor }, { id }, role) {
  const { users } = (await supervisor.call('GET', '/users')).body;
  const { version } = users.find((user) => user.id === id);
  assert.equal((await supervisor.call('PUT', `/users/${id}`, { version, role })).status, 200);
}

const URGENT = {
  'a DP reject': [(phone) => phone.add('dpReport', DP_REJECT), 'rework'],
  'a reject of the same stage': [(phone) => phone.decide('deposition', 'rejected'), 'rework'],
  'a hold': [(phone) => phone.move('on_hold'), 'on_hold'],
};
for (const [name, [act, status]] of Object.entries(URGENT)) {
  test(`${name} goes out while an approval waits for a colleague, and says so`, async (t) => {
    const { job, phone, a } = await afterHandOver(t);
    await act(phone);
    await phone.sync();
    assert.equal((await job.read()).status, status);
    const waiting = (await phone.store.unsent()).filter(({ authorId }) => authorId !== a.id);
    assert.deepEqual(
      waiting.map(({ entity, waitsFor }) => [entity, waitsFor]),
      [['stage', a.id]],
    );
    assert.equal(await phone.store.countBlocked(phone.user.id), 1);
  });
}

for (const [name, [act, status]] of Object.entries(URGENT)) {
  test(`${name} does not wait for a colleague's unsent checklist`, async (t) => {
    const { job, phoneOf } = await openSyncFloor(t);
    const phone = await phoneOf('supervisor');
    await phone.add('dispatchChecklist', { items: [{ label: 'Packed' }] });
    await act(await phone.signIn('inspector'));
    await phone.sync();
    assert.equal((await job.read()).status, status);
  });
}

test("a result that is changed to reject does not wait for a colleague's edit of its text", async (t) => {
  const { job, phoneOf } = await openSyncFloor(t);
  const phone = await phoneOf('inspector');
  const report = await phone.add('dpReport', { ...DP_REJECT, result: 'accept' });
  await phone.sync();
  await phone.edit('dpReport', report, { description: 'Two pores' });
  await (await phone.signIn('inspector2')).edit('dpReport', report, { result: 'reject' });
  await phone.sync();
  assert.equal((await job.read()).status, 'rework');
});

test("after a restore, an absent person's old work covers nothing, and only what was lost waits", async (t) => {
  const { floor, job, phoneOf } = await openSyncFloor(t);
  const phone = await phoneOf('supervisor');
  const entry = await phone.edit('deposition', await phone.point('A'), { thicknessMm: 41 });
  await phone.move('on_hold');
  await phone.sync();
  await job.move('inspector', 'in_progress');
  await job.edit('inspector', 'depositions', entry, { thicknessMm: 4.1 });
  const image = await takeImage(floor.db);
  await phone.point('Lost');
  await phone.sync();

  await putBack(floor.db, image);
  await (await phone.signIn('inspector')).sync();
  assert.equal((await phone.store.get('job', job.id)).status, 'in_progress');
  assert.equal((await phone.store.get('deposition', entry.id)).thicknessMm, 4.1);
  assert.deepEqual(
    (await phone.store.unsent()).map(({ payload }) => payload.point),
    ['Lost'],
  );
});

test('work that arrived, though its author left before the reply, holds nobody up', async (t) => {
  const { job, phoneOf } = await openSyncFloor(t);
  const phone = await phoneOf('inspector');
  await phone.point('A');
  phone.wire = (deliver) => deliver().then(() => Promise.reject(new Error('lost')));
  await phone.sync();
  phone.wire = null;
  await (await phone.signIn('inspector2')).decide('deposition', 'done');
  await phone.sync();
  assert.equal((await job.stage('deposition')).state, 'done');
  assert.deepEqual(await phone.counts(), NOTHING_WAITS);
});

test("a hold does not wait for a colleague's unsent resume, which then cannot undo it", async (t) => {
  const { job, phoneOf } = await openSyncFloor(t);
  await job.move('operator', 'on_hold');
  const phone = await phoneOf('operator');
  await phone.move('open');
  await phone.signIn('inspector');
  await phone.move('on_hold', 'Crack found');
  await phone.sync();
  await (await phone.signIn('operator')).sync();
  const { status, history } = await job.read();
  assert.deepEqual([status, history.at(-1).detail.note], ['on_hold', 'Crack found']);
  assert.equal((await phone.counts()).review, 1);
});

test("a supervisor sends an absent person's work as theirs, and what waited follows", async (t) => {
  const { floor, job, phone, a } = await afterHandOver(t);
  await assert.rejects(phone.store.sendFor(phone.user, a.id), { status: 403 });
  await setRole(floor, a, null);
  await phone.signIn('supervisor');
  await phone.store.sendFor(phone.user, a.id);
  await phone.sync();
  await (await phone.signIn('inspector2')).sync();
  const { depositions, history } = await job.read();
  assert.equal(depositions[0].createdBy, a.id);
  const { userId, detail } = history.find(({ action }) => action === 'sent_late');
  assert.deepEqual([userId, detail.sentBy], [a.id, floor.supervisor.user.id]);
  assert.equal((await job.stage('deposition')).state, 'done');
  assert.deepEqual(await phone.counts(), NOTHING_WAITS);
});

test("a supervisor discards an absent person's work, and what built on it goes to review", async (t) => {
  const { phone, a, points } = await afterHandOver(t);
  await phone.signIn('supervisor');
  await phone.store.discardFor(phone.user, a.id);
  await (await phone.signIn('inspector2')).sync();
  assert.deepEqual([await points(), await phone.store.find('deposition')], [[], []]);
  assert.deepEqual(await phone.counts(), { ...NOTHING_WAITS, review: 1 });
});

test("only a supervisor can send in another's name, and only a colleague's", async (t) => {
  const { floor, job, points } = await openSyncFloor(t);
  async function sendAs(who, id) {
    const payload = { jobId: job.id, point: 'A', thicknessMm: 3 };
    const change = {
      id: who,
      entity: 'deposition',
      op: 'create',
      payload,
      author: { id, role: 'inspector' },
    };
    return (await floor[who].call('POST', '/changes', { changes: [change] })).body.results[0]
      .status;
  }
  assert.equal(await sendAs('operator', floor.inspector.user.id), 403);
  assert.equal(await sendAs('supervisor', 'a-stranger'), 422);
  assert.deepEqual(await points(), []);
});

test('ended access removes the records and keeps the unsent work, which history then marks', async (t) => {
  const { floor, job, phoneOf, points } = await openSyncFloor(t);
  const phone = await phoneOf('inspector');
  await setRole(floor, phone.user, null);
  await phone.point('Late');
  await phone.sync();
  for (const entity of ['job', 'stage', 'person', 'deposition'])
    assert.equal(await phone.store.count(entity), 0);
  assert.deepEqual([(await phone.counts()).queued, await points()], [1, []]);

  await setRole(floor, phone.user, 'inspector');
  await (await phone.signIn('inspector')).sync();
  assert.deepEqual([await points(), await phone.store.count('job')], [['Late'], 1]);
  assert.deepEqual((await job.read()).history.at(-1).detail, {
    entity: 'deposition',
    lapsed: true,
  });
});

test('the records stay when someone else on the phone uses them', async (t) => {
  const { floor, phoneOf } = await openSyncFloor(t);
  const phone = await (await phoneOf('operator')).signIn('inspector');
  await setRole(floor, phone.user, null);
  await phone.sync();
  assert.ok(phone.accessEnded);
  assert.equal(await phone.store.count('job'), 1);
});
