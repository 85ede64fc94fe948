// Many changes in one save leave the phone as they would one by one, for the price of a few.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { derivedId } from '../../domain/ids.js';
import { layAllAgain } from '../../services/store/prediction.js';
import { NOTHING_WAITS } from '../support/device.js';
import { openSyncFloor } from '../support/syncFloor.js';

const create = (entity, payload) => ({ entity, op: 'create', payload });
const update = (entity, payload) => ({ entity, op: 'update', payload });
const card = (jobNumber) => ({
  id: derivedId('job', jobNumber),
  jobNumber,
  partDescription: 'Roll',
});
const feature = (jobId, name) => create('planFeature', { jobId, name, callout: '300 h9' });

const order = (count) =>
  Array.from({ length: count }, (_, n) => card(`R-${count}-${n}`)).flatMap((job) => [
    create('job', job),
    feature(job.id, 'Barrel'),
    update('job', { id: job.id, version: 1, dueDate: '2027-03-05' }),
    update('jobStatus', { jobId: job.id, version: 2, status: 'on_hold' }),
  ]);

test('tables, queue and what each change waits for are the same as one by one', async (t) => {
  const { job, phoneOf } = await openSyncFloor(t);
  const fresh = card('J-2');
  const point = { id: 'point', jobId: job.id };
  const unsent = [
    update('job', { id: job.id, version: 1, material: 'C45' }),
    create('deposition', { ...point, point: 'A', thicknessMm: 3 }),
  ];
  const changes = [
    create('job', fresh),
    feature(fresh.id, 'Barrel'),
    feature(fresh.id, 'Journal'),
    update('job', { id: fresh.id, version: 1, jobNumber: 'J-3' }),
    create('job', { ...card('again'), jobNumber: 'J-2' }),
    update('jobStatus', { jobId: fresh.id, version: 2, status: 'on_hold' }),
    update('jobStatus', { jobId: fresh.id, version: 3, status: 'open' }),
    update('jobStatus', { jobId: job.id, version: 2, status: 'on_hold' }),
    update('job', { id: job.id, version: 3, dueDate: '2027-03-05' }),
    update('deposition', { ...point, version: 1, thicknessMm: 4 }),
    update('stage', { jobId: job.id, stage: 'deposition', state: 'done', version: 3 }),
    create('dpReport', {
      id: 'dp',
      jobId: job.id,
      area: 'Face',
      indications: false,
      result: 'accept',
    }),
    { entity: 'dpReport', op: 'delete', payload: { id: 'dp', jobId: job.id, version: 1 } },
  ];

  async function leftBy(saves) {
    let made = 0;
    const phone = await phoneOf('supervisor', { newId: () => derivedId('id', ++made) });
    let time = Date.parse('2026-01-01T00:00:00Z');
    phone.store.clock.now = () => time;
    for (const some of [unsent, ...saves]) {
      await phone.store.saveAll(phone.user, some);
      time += some.length;
    }
    const rowsOf = (table) => phone.sqlite.database.prepare(`SELECT * FROM ${table}`).all();
    const inOrder = ({ after, ...row }) => JSON.stringify([row, after && JSON.parse(after).sort()]);
    const tables =
      'jobs stages history planFeatures depositions dpReports savedChanges touches serverCopies';
    return tables.split(' ').map((table) => rowsOf(table).map(inOrder).sort());
  }
  assert.deepEqual(await leftBy([changes]), await leftBy(changes.map((change) => [change])));
});

test('a long save, and laying it over a pull again, ask no more of SQLite than a short one', async (t) => {
  const { floor, phoneOf } = await openSyncFloor(t);
  const phone = await phoneOf('supervisor');
  let statements = 0;
  for (const method of ['runAsync', 'getAllAsync']) {
    const send = phone.sqlite[method];
    phone.sqlite[method] = (...given) => ((statements += 1), send(...given));
  }
  async function cost(work) {
    statements = 0;
    await work();
    return statements;
  }
  const shares = [];
  const costsOf = async (count) => [
    await cost(() =>
      phone.store.saveAll(phone.user, order(count), null, (share) => shares.push(share)),
    ),
    await cost(() => phone.store.connection.write(layAllAgain)),
  ];
  const few = await costsOf(2);
  shares.length = 0;
  assert.deepEqual(await costsOf(60), few);
  assert.ok(
    shares.length > 100 && shares.every((share, n) => share > (shares[n - 1] ?? 0) && share < 1),
  );

  await phone.sync();
  assert.deepEqual(await phone.counts(), NOTHING_WAITS);
  const { body } = await floor.operator.call('GET', `/jobs/${card('R-60-59').id}`);
  assert.deepEqual(
    [body.status, body.dueDate, body.planFeatures.length],
    ['on_hold', '2027-03-05', 1],
  );
});

test('one refusal saves none of them, and keeps the draft', async (t) => {
  const phone = await (await openSyncFloor(t)).phoneOf('supervisor');
  await phone.store.drafts.set('list', { text: 'rows' });
  for (const taken of ['j-1001', 'r-3-0']) {
    const changes = [...order(3), create('job', card(taken))];
    await assert.rejects(phone.store.saveAll(phone.user, changes, 'list'), {
      code: 'duplicate_job_number',
    });
  }
  assert.equal(await phone.store.count('job'), 1);
  assert.deepEqual(await phone.counts(), NOTHING_WAITS);
  assert.deepEqual(await phone.store.drafts.get('list'), { text: 'rows' });
});
