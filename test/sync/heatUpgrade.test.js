// Cycles that the real code of release 0.1.0 judged, or queued, meet this release's rules.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { batchInto, editOfLoad, jobIntoLoad } from '../../domain/heat/changes.js';
import { comparisonOf } from '../../domain/heat/comparison.js';
import { cyclesOfJob, readCycle } from '../../domain/heat/cycleBook.js';
import { HOUR } from '../../domain/heat/units.js';
import { migrate } from '../../server/database/migrate.js';
import { openSqlite } from '../../server/database/sqlite.js';
import { GOOD, logOf } from '../support/cycles.js';
import { openDevice } from '../support/device.js';
import { heatShop, isoAt } from '../support/heatShop.js';
import { printFrom } from '../support/printShop.js';
import { firstRelease, needsHistory } from '../support/releases.js';
import { openStandIn } from '../support/standIn.js';

async function send(server, changes) {
  const body = { changes: changes.map((change) => ({ id: randomUUID(), ...change })) };
  const { results } = (await (await server.signIn('supervisor')).call('POST', '/changes', body))
    .body;
  assert.deepEqual(
    results.filter(({ status }) => status >= 300),
    [],
  );
}

test('only a closed job keeps a pass that these rules would not give', needsHistory, async (t) => {
  const db = await firstRelease.migrate(openSqlite());
  const older = await firstRelease.openStandIn({ db });
  const shop = heatShop();
  const cancel = { jobId: shop.jobIds[0], status: 'cancelled', version: 1 };
  await send(older, [
    ...shop.changes,
    ...shop.start(),
    ...shop.rounds(),
    editOfLoad({ id: shop.loadId, version: 1 }, { endAt: isoAt(270) }),
    { entity: 'jobStatus', op: 'update', payload: cancel },
  ]);
  await older.close();

  const server = await openStandIn({ db: await migrate(db) });
  t.after(() => server.close().then(() => db.destroy()));
  const boss = await server.signIn('supervisor');
  const route = `/jobs/${shop.jobIds[1]}`;
  const { stages } = (await boss.call('GET', route)).body;
  const { version } = stages.find(({ stage }) => stage === 'heat_treatment');
  const approval = await boss.call('PUT', `${route}/stages/heat_treatment`, {
    state: 'done',
    version,
  });
  assert.match(approval.body.message, /1 cycle passed under older rules/);

  await send(server, [editOfLoad({ id: shop.loadId, version: 2 }, { note: 'Checked' })]);
  const phone = await (await openDevice(server)).signIn('inspector');
  await phone.sync();
  const cycleOf = async (jobId) =>
    readCycle(phone.store, (await cyclesOfJob(phone.store, jobId))[0].entry.id);
  const [closed, active] = [await cycleOf(shop.jobIds[0]), await cycleOf(shop.jobIds[1])];
  assert.deepEqual([closed.entry.verdict, active.entry.verdict], ['pass', 'unverified']);
  assert.ok(comparisonOf(closed.load).every(({ state }) => state === 'met'));
  const paperOf = async ({ job }) => (await printFrom(phone, [job.id])).text;
  assert.match(await paperOf(closed), /Passed[^]*revision 1[^]*Every requirement/);
  assert.doesNotMatch(await paperOf(closed), /outside the cycle/i);
  assert.match(await paperOf(active), /Dated outside the cycle[^]*Outside the cycle/);
});

test('a night queued on a 0.1.0 phone arrives whole', needsHistory, async (t) => {
  const server = await openStandIn();
  t.after(server.close);
  const shop = heatShop(['J-1', 'J-2', 'J-3']);
  await send(server, shop.changes);
  const phone = await (await firstRelease.openDevice(server)).signIn('inspector');
  await phone.sync();
  const save = (...changes) =>
    phone.store.saveAll(
      phone.user,
      changes.map(({ seen, ...change }) => change),
    );

  const start = Date.now() - 8 * HOUR;
  const [load, wrongJob, rightJob] = shop.start(start);
  const entry = (await save(load, wrongJob)).at(-1);
  await save({ entity: 'heatTreatment', op: 'delete', payload: entry }, rightJob);
  const ahead = logOf([[30, 25]], 30, Date.now() + HOUR);
  await save(
    ...shop.rounds(GOOD, start),
    batchInto(shop.loadId, { kind: 'pasted', readings: ahead }),
  );
  await save(shop.end(start));
  await save(jobIntoLoad(shop.jobIds[2], load.payload, shop.procedure));
  await phone.sync();

  assert.deepEqual(phone.refusals, []);
  assert.equal(await phone.store.count('heatBatch'), GOOD.length + 1);
  const boss = await server.signIn('supervisor');
  const found = [];
  for (const id of shop.jobIds) {
    const { heatTreatments } = (await boss.call('GET', `/jobs/${id}`)).body;
    found.push(...heatTreatments.map(({ verdict, lateReason }) => [verdict, lateReason]));
  }
  assert.deepEqual(found, [
    ['pass', null],
    ['pass', 'No reason was given'],
  ]);
});
