// A job's entries read in one statement, as Job Detail reads them.
import assert from 'node:assert/strict';
import test from 'node:test';
import { JOB_ENTITIES } from '../../services/store/jobEntries.js';
import { openSyncFloor } from '../support/syncFloor.js';

test('entries read at once are those that each table gives, to the last digit', async (t) => {
  const { floor, job, phoneOf } = await openSyncFloor(t);
  const other = await floor.newJob({ jobNumber: 'J-1002' });
  const phone = await phoneOf('supervisor');
  const size = { feature: 'Land', callout: 'Ø120 ±0.2', measuredMm: 120.1 + 0.1 + 1e-13 };
  await phone.add('dimension', { ...size, phase: 'pre' });
  await phone.add('dimension', { ...size, phase: 'post' });
  await phone.add('dpReport', { area: '007', indications: false, result: 'accept' });
  await phone.add('dispatchChecklist', { items: [{ label: 'Oiled', checked: true }] });
  await phone.point('P1');
  await phone.point('P2');
  await phone.add('deposition', { jobId: other.id, point: 'P3', thicknessMm: 3 });

  const reader = await phone.store.withEntriesOf(job.id);
  const questions = [
    ...JOB_ENTITIES.map((entity) => [entity, { jobId: job.id }]),
    ['dimension', { jobId: job.id, phase: 'post' }],
    ['deposition', { jobId: job.id, point: ['P2', 'P3'] }],
    ['deposition', { jobId: other.id }],
    ['stage', { jobId: job.id }],
  ];
  for (const question of questions) {
    assert.deepEqual(await reader.find(...question), await phone.store.find(...question));
  }
});

test('a query on them runs again when the job gains an entry', async (t) => {
  const { job, phoneOf } = await openSyncFloor(t);
  const phone = await phoneOf('supervisor');
  const read = async (store) =>
    (await store.withEntriesOf(job.id)).find('deposition', { jobId: job.id });
  const seen = new Promise((resolve) => {
    t.after(phone.store.watch(read, ({ data }) => data.length > 0 && resolve(data)));
  });
  await phone.point('P1');
  assert.equal((await seen)[0].point, 'P1');
});
