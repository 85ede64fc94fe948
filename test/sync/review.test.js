// What conflicts and what does not, and that applying a refused change again is safe.
import assert from 'node:assert/strict';
import test from 'node:test';
import { NOTHING_WAITS } from '../support/device.js';
import { putBack, takeImage } from '../support/diskImage.js';
import { heatShop } from '../support/heatShop.js';
import { openSyncFloor } from '../support/syncFloor.js';

const CONFLICT = 'Updated by someone else — review';
const LABELS = ['Cleaned', 'Oiled', 'Packed'];
const unticked = LABELS.map((label) => ({ label, checked: false }));

async function tick(phone, label, checked = true) {
  const [list] = await phone.store.find('dispatchChecklist');
  const items = list.items.map((item) => (item.label === label ? { label, checked } : item));
  return phone.edit('dispatchChecklist', list, { items });
}
const ticksOn = async (job) =>
  (await job.read()).dispatchChecklists.map(({ items }) => items.map(({ checked }) => checked));

async function syncAll(...phones) {
  for (const phone of [...phones, ...phones]) await phone.sync();
}
async function assertAllSent(...phones) {
  for (const phone of phones) assert.deepEqual(await phone.counts(), NOTHING_WAITS);
}

test('two people start a checklist and tick different items, and the job has one with both', async (t) => {
  const { job, phoneOf } = await openSyncFloor(t);
  const [a, b] = [await phoneOf('supervisor'), await phoneOf('supervisor2')];
  for (const phone of [a, b]) await phone.add('dispatchChecklist', { items: unticked });
  await tick(a, 'Cleaned');
  await tick(b, 'Packed');
  await syncAll(a, b);
  assert.deepEqual(await ticksOn(job), [[true, false, true]]);

  await tick(a, 'Oiled');
  await tick(b, 'Cleaned', false);
  await syncAll(a, b);
  assert.deepEqual(await ticksOn(job), [[false, true, true]]);
  await assertAllSent(a, b);
  const second = await job.add('supervisor', 'dispatch-checklists', { items: unticked });
  assert.deepEqual([second.status, second.body.message], [409, 'This job already has a checklist']);
});

test('rework clears the ticks, and a tick made before it does not come back', async (t) => {
  const { job, phoneOf } = await openSyncFloor(t);
  const phone = await phoneOf('supervisor');
  await phone.add('dispatchChecklist', { items: unticked });
  await tick(phone, 'Cleaned');
  await phone.sync();
  await tick(phone, 'Packed');
  await job.decide('inspector', 'dp', 'rejected');
  await phone.sync();
  assert.deepEqual(await ticksOn(job), [[false, false, false]]);
  assert.equal((await phone.counts()).review, 1);
});

test('ticks made before a rework do not arrive after it on a list that was still unsent', async (t) => {
  const { job, phoneOf } = await openSyncFloor(t);
  const phone = await phoneOf('supervisor');
  await phone.add('dispatchChecklist', { items: unticked });
  await tick(phone, 'Cleaned');
  await job.decide('inspector', 'dp', 'rejected');
  await phone.sync();
  assert.deepEqual(await ticksOn(job), [[false, false, false]]);
  assert.equal((await phone.counts()).review, 1);
});

test('a checklist that a colleague started first can be applied again, and both ticks hold', async (t) => {
  const { job, phoneOf } = await openSyncFloor(t);
  const [a, b] = [await phoneOf('supervisor'), await phoneOf('supervisor2')];
  await a.add('dispatchChecklist', { items: unticked });
  await b.add('dispatchChecklist', { items: unticked, remarks: 'By sea' });
  await tick(a, 'Cleaned');
  await tick(b, 'Packed');
  await syncAll(a, b);
  await b.store.applyAgain(b.user, (await b.store.unsent())[0].id);
  await b.sync();
  assert.deepEqual(await ticksOn(job), [[true, false, true]]);
  await assertAllSent(a, b);
});

test('two people reject one stage, and each fault gets its rework', async (t) => {
  const { job, phoneOf } = await openSyncFloor(t);
  const phone = await phoneOf('inspector');
  await phone.decide('dp', 'rejected', 'Crack');
  await job.decide('inspector2', 'dp', 'rejected', 'Pores');
  await phone.sync();
  const { reworks } = await job.read();
  assert.deepEqual(reworks.map(({ reason }) => reason).sort(), ['Crack', 'Pores']);
  assert.equal((await job.decide('inspector2', 'dp', 'rejected', 'Again')).status, 422);
});

test('a renumbered job keeps its one rework, closed as it was', async (t) => {
  const { floor, phoneOf } = await openSyncFloor(t);
  const phone = await phoneOf('supervisor');
  const card = { jobNumber: 'J-2', partDescription: 'Roll' };
  const { id: jobId } = await phone.save('job', 'create', card);
  await phone.add('dpReport', { jobId, area: 'Crown', indications: true, result: 'reject' });
  await phone.edit('rework', (await phone.store.find('rework'))[0], { closed: true });
  await floor.newJob(card);
  await phone.sync();
  await phone.store.applyAgain(phone.user, (await phone.store.unsent())[0].id, {
    jobNumber: 'J-3',
  });
  await phone.sync();
  const { reworks, status } = (await floor.supervisor.call('GET', `/jobs/${jobId}`)).body;
  assert.deepEqual([reworks.map(({ closed }) => closed), status], [[true], 'in_progress']);
  await assertAllSent(phone);
});

test('an approval that is sent again after a restore does not cover another entry', async (t) => {
  const { floor, job, phoneOf } = await openSyncFloor(t);
  const image = await takeImage(floor.db);
  await job.add('inspector2', 'depositions', { point: 'Seen', thicknessMm: 3 });
  const phone = await phoneOf('inspector');
  await phone.decide('deposition', 'done');
  await phone.sync();
  await putBack(floor.db, image);
  await job.add('inspector2', 'depositions', { point: 'Never seen', thicknessMm: 1 });
  await phone.sync();
  assert.equal((await job.stage('deposition')).state, 'in_progress');
});

test('rework that is added already closed reopens its stage and clears the ticks', async (t) => {
  const { job } = await openSyncFloor(t);
  await job.approveAll();
  await job.tick(true);
  await job.move('inspector', 'ready_for_dispatch');
  await job.add('inspector', 'reworks', {
    reason: 'Ground out',
    stage: 'welding_line',
    closed: true,
  });
  assert.equal((await job.stage('welding_line')).state, 'in_progress');
  assert.deepEqual([(await job.read()).status, await ticksOn(job)], ['in_progress', [[false]]]);
});

for (const first of ['hold', 'edit']) {
  test(`a hold and an edit of the description both stand, the ${first} first`, async (t) => {
    const { job, phoneOf } = await openSyncFloor(t);
    const [holder, editor] = [await phoneOf('operator'), await phoneOf('supervisor')];
    await holder.move('on_hold');
    await editor.edit('job', job, { partDescription: 'Caster roll' });
    await syncAll(...(first === 'hold' ? [holder, editor] : [editor, holder]));
    const { status, partDescription } = await job.read();
    assert.deepEqual([status, partDescription], ['on_hold', 'Caster roll']);
    await assertAllSent(holder, editor);
  });
}

test('a hold asked for on a card that has since been edited is saved at once', async (t) => {
  const { floor, job, phoneOf } = await openSyncFloor(t);
  const phone = await phoneOf('operator');
  const seen = await phone.store.get('job', job.id);
  await floor.supervisor.call('PUT', job.url, { version: 1, material: 'C45' });
  await phone.sync();
  const payload = { jobId: job.id, status: 'on_hold', version: seen.version };
  await phone.store.save(phone.user, { entity: 'jobStatus', op: 'update', payload, seen });
  await phone.sync();
  assert.equal((await job.read()).status, 'on_hold');
});

test('two edits of one job conflict, and a resume does not undo a hold that it never saw', async (t) => {
  const { job, phoneOf } = await openSyncFloor(t);
  await job.move('operator', 'on_hold');
  const [a, b] = [await phoneOf('supervisor'), await phoneOf('supervisor2')];
  await b.move('open');
  await b.move('on_hold', 'Crack found');
  await b.edit('job', job, { material: 'C45' });
  await b.sync();
  await a.edit('job', job, { customerRef: 'PO 7' });
  await a.move('open');
  await a.sync();
  assert.deepEqual(
    (await a.store.unsent()).map(({ message }) => message),
    [CONFLICT, CONFLICT],
  );
  assert.equal((await job.read()).status, 'on_hold');
});

test('finishing a cycle conflicts with another finish, and not with a note', async (t) => {
  const { floor, phoneOf } = await openSyncFloor(t);
  const heat = heatShop(['H-1']);
  const boss = await phoneOf('supervisor');
  await boss.store.saveAll(boss.user, [...heat.changes, ...heat.start(), ...heat.rounds()]);
  await boss.sync();
  const [a, b] = [await phoneOf('inspector'), await phoneOf('inspector2')];
  const load = { id: heat.loadId };
  const { endAt } = heat.end().payload;
  await boss.edit('heatLoad', load, { note: 'Door seal worn' });
  await a.edit('heatLoad', load, { endAt });
  await b.edit('heatLoad', load, { endAt: new Date(Date.parse(endAt) + 60_000).toISOString() });
  await syncAll(boss, a, b);
  const [stored] = (await floor.inspector.call('GET', `/heat-loads/${load.id}`)).body.heatLoads;
  assert.deepEqual([stored.note, stored.endAt], ['Door seal worn', endAt]);
  assert.deepEqual([(await a.counts()).review, (await b.counts()).review], [0, 1]);
});

test('a refused approval is not applied again, and goes once the stage is decided afresh', async (t) => {
  const { job, phoneOf } = await openSyncFloor(t);
  const phone = await phoneOf('inspector');
  await phone.point('A');
  await phone.decide('deposition', 'done');
  await job.add('inspector2', 'depositions', { point: 'B', thicknessMm: 1 });
  await phone.sync();
  const [refused] = await phone.store.unsent();
  await assert.rejects(phone.store.applyAgain(phone.user, refused.id), { code: 'look_again' });
  await phone.decide('deposition', 'done');
  await phone.sync();
  assert.ok((await job.stage('deposition')).approvedAt > refused.at);
  await assertAllSent(phone);
});

test('a WPS reading is judged by the WPS and the revision that its author saw', async (t) => {
  const { floor, job, phoneOf } = await openSyncFloor(t);
  const setUp = (method, url, values) => floor.must(floor.supervisor.call(method, url, values));
  const wps = await setUp('POST', '/setup/wps', { code: 'W-1', ampsMin: 120, ampsMax: 160 });
  const other = await setUp('POST', '/setup/wps', { code: 'W-2', ampsMin: 170, ampsMax: 190 });
  await setUp('PUT', job.url, { version: 1, wpsId: wps.id });
  const phone = await phoneOf('operator');
  await phone.add('wpsReading', { layer: 1, ampsA: 175 });
  await setUp('PUT', `/setup/wps/${wps.id}`, { version: 1, ampsMax: 180 });
  await setUp('PUT', job.url, { version: 2, wpsId: other.id });
  await phone.sync();
  const [{ ranges, outOfRange }] = (await job.read()).wpsReadings;
  assert.deepEqual([ranges.code, ranges.amps.max, outOfRange], ['W-1', 160, ['amps']]);
});

test('two refused edits of one entry are one card, whichever of them is applied', async (t) => {
  const { job, phoneOf } = await openSyncFloor(t);
  const phone = await phoneOf('inspector');
  const entry = await phone.point('A');
  await phone.sync();
  await phone.edit('deposition', entry, { thicknessMm: 41, point: 'A1' });
  await phone.edit('deposition', entry, { thicknessMm: 4.1 });
  await job.edit('inspector2', 'depositions', entry, { requiredMinMm: 2 });
  await phone.sync();
  const [card, ...more] = await phone.store.unsent();
  assert.deepEqual([more, (await phone.counts()).review], [[], 1]);
  await phone.store.applyAgain(phone.user, card.ids.at(-1));
  await phone.sync();
  const [{ point, thicknessMm, requiredMinMm }] = (await job.read()).depositions;
  assert.deepEqual([point, thicknessMm, requiredMinMm], ['A1', 4.1, 2]);
  await assertAllSent(phone);
});

test('an edit of a deleted entry brings it back whole, under its own author', async (t) => {
  const { floor, job, phoneOf } = await openSyncFloor(t);
  const entry = await floor.must(
    job.add('inspector2', 'depositions', { point: 'A', thicknessMm: 3 }),
  );
  const phone = await phoneOf('inspector');
  await phone.edit('deposition', entry, { thicknessMm: 3.5 });
  await job.remove('supervisor', 'depositions', entry);
  await phone.sync();
  await phone.store.applyAgain(phone.user, (await phone.store.unsent())[0].id);
  await phone.sync();
  const [back] = (await job.read()).depositions;
  assert.deepEqual(
    [back.point, back.thicknessMm, back.createdBy, back.createdAt, back.updatedBy],
    ['A', 3.5, entry.createdBy, entry.createdAt, phone.user.id],
  );
});
