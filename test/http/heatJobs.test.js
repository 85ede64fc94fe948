// Jobs joining and leaving a load, and a procedure's revisions, over HTTP.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { jobIntoLoad } from '../../domain/heat/changes.js';
import { GOOD } from '../support/cycles.js';
import { isoAt } from '../support/heatShop.js';
import { openFurnace } from '../support/openFurnace.js';

/** A load with the first job in it, and the change that would add the second. */
async function withOneJob(t, readings) {
  const shop = await openFurnace(t);
  const [load, first, second] = shop.start();
  await shop.send([load, first, ...shop.rounds(readings)]);
  async function takeOut(at, more = '') {
    const [{ id, jobId, version }] = (await shop.job(at)).heatTreatments;
    return shop.inspector.call(
      'DELETE',
      `/jobs/${jobId}/heat-treatments/${id}?version=${version}${more}`,
    );
  }
  return { ...shop, second, takeOut };
}

test('a job that joins an ended load needs a reason, which its history keeps', async (t) => {
  const shop = await withOneJob(t);
  await shop.finish();
  const join = (more) =>
    shop.inspector.call('POST', `/jobs/${shop.jobIds[1]}/heat-treatments`, {
      ...shop.second.payload,
      ...more,
    });
  assert.equal((await join({ lateReason: ' ' })).body.code, 'reason_needed');
  const { body } = await join({ lateReason: 'Not scanned' });
  assert.deepEqual([body.verdict, body.lateReason], ['pass', 'Not scanned']);
  const { action, detail } = (await shop.job(1)).history.find((event) => event.detail?.note);
  assert.deepEqual([action, detail.note], ['joined_late', 'Not scanned']);
});

test('a phone that could not know of the end keeps its job, marked if it came late', async (t) => {
  for (const [minute, reason] of [
    [10, null],
    [410, 'No reason was given'],
  ]) {
    const shop = await withOneJob(t);
    await shop.finish();
    const { record } = await shop.send({ ...shop.second, at: isoAt(minute) });
    assert.deepEqual([record.verdict, record.lateReason], ['pass', reason]);
  }
});

test('a cycle that is recorded with its end takes its first job without a reason', async (t) => {
  const shop = await openFurnace(t);
  const [load, first, second] = shop.start();
  load.payload.endAt = isoAt(400);
  assert.equal((await shop.send([load, first])).status, 201);
  assert.equal((await shop.send(second)).code, 'reason_needed');
});

test('a cycle ends when its last active job is taken out or closed', async (t) => {
  for (const leave of ['takeOut', 'cancel']) {
    const shop = await withOneJob(t);
    await shop.send(shop.second);
    await shop[leave](1);
    assert.equal((await shop.load()).endAt, null);
    await shop[leave](0);
    const { endAt, outcome } = await shop.load();
    assert.ok(endAt > isoAt(0));
    assert.notEqual(outcome.verdict, 'running');
  }
});

test('leaving a failed load needs a reason, and the failure stays in history and at approval', async (t) => {
  const shop = await withOneJob(t, GOOD.with(7, 655));
  await shop.send(shop.second);
  assert.equal((await shop.takeOut(0)).body.code, 'reason_needed');
  await shop.finish();
  assert.equal((await shop.takeOut(0, '&reason=%20')).body.code, 'reason_needed');
  assert.equal((await shop.takeOut(0, '&reason=Wrong%20card')).status, 200);
  const [{ id, jobId, version }] = (await shop.job(1)).heatTreatments;
  const queued = { entity: 'heatTreatment', op: 'delete', payload: { id, jobId, version } };
  await shop.send({ ...queued, at: isoAt(10) });
  for (const [at, reason] of ['Wrong card', 'No reason was given'].entries()) {
    const { lost, note } = (await shop.job(at)).history.find(({ detail }) => detail?.lost).detail;
    assert.deepEqual(
      [lost.verdict, lost.missed, note],
      ['fail', ['short_soak', 'over_temperature'], reason],
    );
    assert.match((await shop.approve('', at)).body.message, /aken out of 1 cycle that had not/);
  }
});

test('leaving a load that passed needs no reason', async (t) => {
  const shop = await withOneJob(t);
  await shop.finish();
  assert.equal((await shop.takeOut(0)).status, 200);
  assert.doesNotMatch((await shop.approve()).body.message, /aken out/);
});

test('a pass far over the set temperature of a band with no top needs a note', async (t) => {
  const shop = await openFurnace(t);
  const { id } = shop.procedure;
  await shop.boss.call('PUT', `/setup/heat-procedures/${id}`, { version: 1, soakHighC: null });
  shop.procedure.version = 2;
  await shop.send([...shop.start(), ...shop.rounds(GOOD.with(7, 665)), shop.end()]);
  assert.deepEqual(await shop.verdicts(), ['pass', 'pass']);
  assert.match((await shop.approve()).body.message, /1 cycle far over the set temperature/);
});

test('a control temperature at or above the soak is refused, unless already stored', async (t) => {
  const shop = await openFurnace(t);
  const high = { ...shop.procedure, id: 'high', controlAboveC: 595 };
  const call = async (method, path, body) =>
    (await shop.boss.call(method, `/setup/heat-procedures${path}`, body)).body;
  assert.match((await call('POST', '', high)).fields.controlAboveC, /below the soak/);
  assert.ok((await call('PUT', `/${shop.procedure.id}`, { version: 1, soakLowC: 425 })).fields);
  const queued = { entity: 'heatProcedure', op: 'create', payload: high, at: isoAt(0) };
  assert.equal((await shop.send(queued, shop.boss)).status, 201);
  assert.equal((await call('PUT', '/high', { version: 1, active: false })).active, false);
});

test('an emptied cycle goes on for a job that a phone had put in it offline', async (t) => {
  const shop = await withOneJob(t);
  await shop.takeOut(0);
  const direct = jobIntoLoad(shop.jobIds[0], await shop.load(), shop.procedure);
  assert.equal((await shop.send(direct)).code, 'reason_needed');
  const { record } = await shop.send({ ...shop.second, at: isoAt(10) });
  assert.deepEqual([record.verdict, record.endAt, record.lateReason], ['running', null, null]);
  await shop.send({ ...shop.end(), at: isoAt(400) });
  assert.equal((await shop.job(1)).heatTreatments[0].verdict, 'pass');
});

test('only a change to what a procedure says makes a revision', async (t) => {
  const shop = await openFurnace(t);
  const put = async (version, values) =>
    (
      await shop.boss.call('PUT', `/setup/heat-procedures/${shop.procedure.id}`, {
        version,
        ...values,
      })
    ).body;
  const same = await put(1, { maxHeatRateCH: 111.00000000000001, active: false });
  assert.deepEqual([same.revision, same.revisions, same.maxHeatRateCH], [1, [], 111]);
  assert.equal((await put(2, { soakMin: 180, active: true })).revision, 2);
  assert.equal((await put(3, { soakHighC: null })).revision, 3);

  const startUnder = async (procedureVersion) => {
    const [{ payload, ...change }] = shop.start();
    const id = `load-${procedureVersion}`;
    const { record } = await shop.send({
      ...change,
      payload: { ...payload, id, procedureVersion },
    });
    return record && [record.procedure.revision, record.procedure.soakMin];
  };
  const found = [];
  for (const version of [1, 2, 3, 5]) found.push(await startUnder(version));
  assert.deepEqual(found, [[1, 120], [1, 120], [2, 180], undefined]);
});
