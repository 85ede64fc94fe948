// Changes that share a commit also share their reads, and must come out as if sent one by one.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { LIMITS } from '../../domain/limits.js';
import { buildServer } from '../../server/app.js';
import { newJob, newPoint, pointsOf, send } from '../support/quickChanges.js';
import { openShop } from '../support/shop.js';

async function openTwoJobs(t) {
  const shop = await openShop(t);
  const boss = await shop.signIn('boss@shop.example');
  const jobs = await send(boss, newJob('J-1'), newJob('J-2'));
  return { shop, boss, ids: jobs.map(({ id }) => id) };
}

const withPayload = (change, values) => ({ ...change, payload: { ...change.payload, ...values } });

test('each job in a batch keeps its own stages and the order of its own history', async (t) => {
  const { boss, ids } = await openTwoJobs(t);
  const [first, second] = ids;
  await send(boss, newPoint(first, 'P1'));
  const third = newJob('J-3');
  const more = [second, first, third.payload.id, second.toUpperCase(), first];
  await send(boss, third, ...more.map((id, n) => newPoint(id, `Q${n}`)));

  const seen = [];
  for (const id of [...ids, third.payload.id]) {
    const { stages, history, depositions } = (await boss.call('GET', `/jobs/${id}`)).body;
    const { version } = stages.find(({ stage }) => stage === 'deposition');
    seen.push([depositions.length, version, history.map(({ position }) => position)]);
  }
  assert.deepEqual(seen, [
    [3, 4, [0, 1]],
    [2, 3, [0, 1]],
    [1, 2, [0, 1]],
  ]);
});

test('an id that is deleted and used again on another job, in one batch, moves', async (t) => {
  const { boss, ids } = await openTwoJobs(t);
  const [{ id, version }] = await send(boss, newPoint(ids[0], 'Old'));
  const payload = { id, jobId: ids[0], version };
  const removal = { id: randomUUID(), entity: 'deposition', op: 'delete', payload };
  await send(boss, removal, withPayload(newPoint(ids[1], 'New'), { id }));
  assert.deepEqual([await pointsOf(boss, ids[0]), await pointsOf(boss, ids[1])], [[], ['New']]);
});

test("a job's limit of entries follows what earlier commits added and deleted", async (t) => {
  const { boss, ids } = await openTwoJobs(t);
  const [full, other] = ids;
  const points = (length) => Array.from({ length }, () => newPoint(full, 'P'));
  let stored;
  for (let n = 0; n < LIMITS.entriesPerType; n += LIMITS.changesPerBatch) {
    stored = await send(boss, ...points(LIMITS.changesPerBatch));
  }
  await assert.rejects(send(boss, newPoint(other, 'Q'), ...points(1)), /too_many/);
  assert.deepEqual(await pointsOf(boss, other), ['Q']);

  const [edited, gone] = stored.map(({ id }) => `/jobs/${full}/depositions/${id}`);
  assert.equal((await boss.call('PUT', edited, { version: 1, point: 'R' })).status, 200);
  assert.equal((await boss.call('DELETE', `${gone}?version=1`)).status, 200);
  await send(boss, ...points(1));
  await assert.rejects(send(boss, ...points(1)), /too_many/);
});

test('a job that another server closed, or that a failed commit closed, is judged as stored', async (t) => {
  const { shop, boss, ids } = await openTwoJobs(t);
  const other = await buildServer({ db: shop.db });
  t.after(() => other.close());
  const cancel = { status: 'cancelled', version: 1 };
  const addPoint = (id) => boss.call('POST', `/jobs/${id}/depositions`, newPoint(id, 'P').payload);
  for (const id of ids) await addPoint(id);

  await shop.db.schema.alterTable('history').renameColumn('detail', 'broken').execute();
  assert.equal((await boss.call('POST', `/jobs/${ids[0]}/status`, cancel)).status, 500);
  await shop.db.schema.alterTable('history').renameColumn('broken', 'detail').execute();
  assert.equal((await addPoint(ids[0])).status, 201);

  const headers = { authorization: `Bearer ${boss.token}` };
  await other.inject({ method: 'POST', url: `/jobs/${ids[1]}/status`, headers, payload: cancel });
  assert.equal((await addPoint(ids[1])).body.code, 'job_closed');
});

test('a job can be made and deleted in one batch, and takes no entry afterwards', async (t) => {
  const { boss } = await openTwoJobs(t);
  const job = newJob('J-3');
  const { id } = job.payload;
  const removal = { id: randomUUID(), entity: 'job', op: 'delete', payload: { id, version: 1 } };
  await send(boss, job, removal);
  await assert.rejects(send(boss, newPoint(id, 'P1')), /no_job/);
});

test('ids that cannot be stored are refused alone, and a brief answer says why', async (t) => {
  const { boss, ids } = await openTwoJobs(t);
  const point = () => newPoint(ids[0], 'P1');
  const odd = [{ id: 'a\0' }, { jobId: 'a\0' }, { id: { a: 1 } }, { jobId: [ids[1]] }];
  const changes = [...odd.map((values) => withPayload(point(), values)), point()];
  for (const attempt of ['first', 'repeat']) {
    const { results } = (await boss.call('POST', '/changes', { changes, brief: true })).body;
    assert.deepEqual(results.pop(), { id: changes.at(-1).id, status: 201 }, attempt);
    assert.deepEqual(
      results.map(({ code }) => code),
      odd.map(() => 'invalid'),
    );
  }
  assert.deepEqual(await pointsOf(boss, ids[0]), ['P1']);
});
