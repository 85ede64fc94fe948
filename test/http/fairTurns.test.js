// One request must not stop the shop, and stored outcomes must not outgrow the records.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import test from 'node:test';
import { startSeries } from '../../domain/rules/decide.js';
import { WriteBuffer } from '../../domain/rules/WriteBuffer.js';
import { siteReader } from '../../server/records/siteReader.js';
import { heatShop } from '../support/heatShop.js';
import { newPoint, pointsOf, send } from '../support/quickChanges.js';
import { openShopFloor } from '../support/shopFloor.js';

const withId = (change) => ({ id: randomUUID(), ...change });

test("a night's rounds in one request are judged once, before whatever reads the verdict", async (t) => {
  const floor = await openShopFloor(t);
  const heat = heatShop();
  await send(floor.supervisor, ...[...heat.changes, ...heat.start()].map(withId));
  const { user } = floor.supervisor;
  const buffer = new WriteBuffer(siteReader(floor.db, user.siteId));
  const judged = [];
  const series = startSeries(buffer, (writes) => {
    for (const write of writes) buffer.keep(write);
    judged.push(
      ...writes.filter(({ entity }) => entity === 'heatLoad').map(({ after }) => after.outcome),
    );
  });
  const options = { actor: user, receivedAt: heat.end().payload.endAt };
  for (const change of [...heat.rounds(), heat.end()]) await series.decide(withId(change), options);
  const rounds = heat.rounds().length;
  assert.deepEqual(
    judged.map(({ verdict, batchCount }) => [verdict, batchCount]),
    [
      ['running', rounds],
      ['pass', rounds],
    ],
  );
});

test('a slow request is committed in parts, with a colleague’s save in between', async (t) => {
  const floor = await openShopFloor(t);
  const job = await floor.newJob();
  // Every change now seems to use up a whole turn.
  let time = 0;
  t.mock.method(performance, 'now', () => (time += 1000));
  const names = Array.from({ length: 12 }, (_, n) => `P${n}`);
  const order = [];
  const long = send(floor.inspector, ...names.map((name) => newPoint(job.id, name)));
  const short = send(floor.inspector2, newPoint(job.id, 'Quick'));
  await Promise.all([long.then(() => order.push('long')), short.then(() => order.push('short'))]);
  assert.deepEqual(order, ['short', 'long']);
  assert.deepEqual(
    (await long).map(({ point }) => point),
    names,
  );
});

test('outcomes keep a record for 30 days at most, and a repeat is still applied once', async (t) => {
  const clock = { time: Date.now() };
  const floor = await openShopFloor(t, { now: () => clock.time });
  const job = await floor.newJob();
  const [brief, full] = [newPoint(job.id, 'Brief'), newPoint(job.id, 'Full')];
  const withBodies = async () =>
    (await floor.db.selectFrom('outcomes').select(['id', 'body']).execute())
      .filter(({ body }) => body)
      .map(({ id }) => id);
  await floor.inspector.call('POST', '/changes', { brief: true, changes: [brief] });
  await send(floor.inspector, full);
  assert.deepEqual(await withBodies(), [full.id]);

  clock.time += 31 * 86_400_000;
  await floor.newJob();
  assert.deepEqual(await withBodies(), []);
  assert.deepEqual(
    (await send(floor.inspector, brief, full)).map(({ point }) => point),
    ['Brief', 'Full'],
  );
  assert.deepEqual(await pointsOf(floor.inspector, job.id), ['Brief', 'Full']);
});
