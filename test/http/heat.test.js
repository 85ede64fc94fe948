// Heat treatment over HTTP: quick entries, loads, readings and approval.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { batchInto, jobIntoLoad, roundInto, strikeOut } from '../../domain/heat/changes.js';
import { GOOD, logOf, minutesIn } from '../support/cycles.js';
import { isoAt } from '../support/heatShop.js';
import { openFurnace } from '../support/openFurnace.js';

test('a quick entry is recorded but not verified, and its times must make sense', async (t) => {
  const { inspector, jobIds, approve } = await openFurnace(t);
  const post = (values) =>
    inspector.call('POST', `/jobs/${jobIds[0]}/heat-treatments`, {
      cycle: 'pwht',
      setTempC: 610,
      soakMin: 240,
      startAt: '2026-03-28T23:00:00+01:00',
      endAt: '2026-03-29T04:00:00+02:00',
      ...values,
    });
  assert.equal(
    (await post({ endAt: '2026-03-28T22:00:00Z' })).body.message,
    'The end must be after the start',
  );
  assert.match((await post({ soakMin: 241 })).body.message, /longer than the cycle.*240 min/);
  const saved = await post({ verdict: 'pass' });
  assert.deepEqual([saved.status, saved.body.verdict], [201, 'unverified']);
  assert.equal((await approve()).body.code, 'note_needed');
  assert.equal((await approve('Chart 114 is in the file')).status, 200);
  await post({ endAt: undefined });
  assert.equal((await approve('Anyway')).body.code, 'stage_blocked');
});

test('one load gives each of its jobs the verdict, and keeps both names', async (t) => {
  const shop = await openFurnace(t);
  await shop.send([...shop.start(), ...shop.rounds()]);
  assert.deepEqual(await shop.verdicts(), ['running', 'running']);
  assert.equal((await shop.load()).version, 1);
  const blocked = await shop.approve('Anyway');
  assert.deepEqual([blocked.status, blocked.body.code], [422, 'stage_blocked']);

  const nightShift = await shop.server.signIn('inspector2');
  const { body } = await shop.finish(nightShift);
  assert.deepEqual([body.createdBy, body.finishedBy], [shop.inspector.user.id, nightShift.user.id]);
  assert.deepEqual(await shop.verdicts(), ['pass', 'pass']);
  assert.equal((await shop.approve()).status, 200);
  assert.equal((await shop.job(1)).history.at(-1).detail.new.endAt, isoAt(400));
});

test('a wrong round fails the cycle until it is struck out, and stays in the record', async (t) => {
  const shop = await openFurnace(t);
  await shop.send([...shop.start(), ...shop.rounds()]);
  await shop.finish();
  await shop.approve();
  // The same moment as a good round: neither reading may hide the other.
  const { record } = await shop.send(roundInto(shop.loadId, minutesIn(210), { TC1: 720 }));
  assert.deepEqual(await shop.verdicts(), ['fail', 'fail']);
  assert.equal((await shop.stage()).state, 'in_progress');
  assert.match((await shop.approve()).body.message, /1 failed cycle/);

  await shop.send(strikeOut(record, 'Typed 720 for 620'));
  assert.deepEqual(await shop.verdicts(), ['pass', 'pass']);
  const { heatBatches } = (await shop.boss.call('GET', `/heat-loads/${shop.loadId}`)).body;
  assert.deepEqual(
    heatBatches.find(({ id }) => id === record.id).readings.channels[0].values,
    [720],
  );
  assert.equal((await shop.send(strikeOut({ ...record, version: 2 }, ''))).code, 'already_struck');
});

test('leaving a thermocouple out needs a reason, and so does aborting need an end', async (t) => {
  const shop = await openFurnace(t);
  await shop.send([...shop.start(), ...shop.rounds(GOOD.map(() => null))]);
  assert.equal((await shop.edit({ abortReason: 'Power cut' })).status, 422);
  assert.equal((await shop.finish()).body.outcome.deviations[0].cause, 'silent');
  assert.equal((await shop.edit({ leftOut: [{ name: 'TC2', reason: ' ' }] })).status, 422);
  await shop.edit({ leftOut: [{ name: 'TC2', reason: 'Came off the part' }] });
  assert.deepEqual(await shop.verdicts(), ['pass', 'pass']);
  await shop.edit({ abortReason: 'Power cut' });
  assert.match((await shop.approve()).body.message, /1 aborted cycle/);
});

test('a cycle keeps the revision of the procedure that it started under', async (t) => {
  const shop = await openFurnace(t);
  const revised = { version: 1, soakMin: 180, active: false };
  await shop.boss.call('PUT', `/setup/heat-procedures/${shop.procedure.id}`, revised);
  await shop.send([...shop.start(), ...shop.rounds()]);
  const { body } = await shop.edit({ endAt: isoAt(400), procedure: { soakMin: 1 } });
  assert.deepEqual([body.procedure.soakMin, body.outcome.verdict], [120, 'pass']);
});

test('a log in °F is judged in °C, and one from another firing proves nothing', async (t) => {
  const shop = await openFurnace(t);
  const fahrenheit = GOOD.map((value) => value * 1.8 + 32);
  const readings = logOf([fahrenheit, fahrenheit]);
  await shop.send([
    ...shop.start(),
    batchInto(shop.loadId, { kind: 'pasted', unit: 'F', readings }),
  ]);
  assert.equal((await shop.finish()).body.outcome.verdict, 'pass');
  const { outcome } = (await shop.edit({ startAt: isoAt(1440), endAt: isoAt(1900) })).body;
  assert.deepEqual([outcome.verdict, outcome.holes[0].kind], ['unverified', 'soak_outside']);
});

test("another firing's log does not supply the rates that a paper chart lacks", async (t) => {
  const shop = await openFurnace(t);
  const chart = { number: 'C-114', soakTempC: 610, soakMin: 120 };
  await shop.send([
    ...shop.start(),
    ...shop.rounds(),
    batchInto(shop.loadId, { kind: 'chart', chart }),
  ]);
  assert.equal((await shop.finish()).body.outcome.verdict, 'pass');
  await shop.edit({ startAt: isoAt(1440), endAt: isoAt(1900) });
  assert.deepEqual(await shop.verdicts(), ['unverified', 'unverified']);
});

test('a paper chart is checked against the procedure and against any readings', async (t) => {
  const shop = await openFurnace(t);
  await shop.send([...shop.start(), shop.rounds()[0]]);
  await shop.finish();
  async function judge(figures) {
    const chart = { number: 'C-114', soakTempC: 610, soakMin: 120, ...figures };
    const { record } = await shop.send(batchInto(shop.loadId, { kind: 'chart', chart }));
    const { verdict, deviations, holes } = (await shop.load()).outcome;
    await shop.send(strikeOut(record, 'Next case'));
    return [verdict, ...[...deviations, ...holes].map(({ kind, cause }) => cause ?? kind)].join();
  }
  const rates = { heatRateCH: 111, coolRateCH: 140, spreadC: 0 };
  assert.equal(await judge(rates), 'pass');
  assert.equal(await judge({}), 'unverified,chart_limits');
  assert.equal(await judge({ ...rates, soakMin: 119 }), 'fail,chart');
  assert.equal(await judge({ ...rates, soakTempC: 594 }), 'fail,chart_cold');
  assert.equal(
    await judge({ ...rates, soakTempC: 651, coolRateCH: 141 }),
    'fail,over_temperature,cooling_rate',
  );
  await shop.send([100, 200, 300].map((at) => roundInto(shop.loadId, minutesIn(at), { TC1: 400 })));
  assert.equal(await judge(rates), 'fail,chart_room');
});

test('readings are refused past the limits, in a bad shape, and from an operator', async (t) => {
  const shop = await openFurnace(t);
  await shop.send(shop.start());
  const paste = (readings, by) =>
    shop.send(batchInto(shop.loadId, { kind: 'pasted', readings }), by);
  const traces = (count, length) => logOf(Array(count).fill(Array(length).fill(600)), 1 / 60);
  assert.equal((await paste(traces(1, 2), await shop.server.signIn('operator'))).status, 403);
  assert.match((await paste(traces(33, 1))).message, /1 to 32/);
  assert.match((await paste(traces(10, 50_001))).message, /500,000/);
  assert.match((await paste(logOf([[600, 4001]]))).message, /at most 4,000/);
  assert.match((await paste(logOf([[600, 601]], -1))).message, /ascending/);
  assert.match((await paste(logOf([[null]]))).message, /at least one/);
  for (const shape of [
    undefined,
    'text',
    { times: 1, channels: [{ name: 'A', values: 1 }] },
    { times: [1], channels: [null] },
  ]) {
    assert.equal((await paste(shape)).status, 422);
  }
  assert.equal((await paste(traces(10, 50_000))).status, 201);
  assert.match((await paste(traces(1, 1))).message, /500,000/);
  assert.equal((await shop.load()).outcome.batchCount, 1);
});

test('a closed job keeps what it had, and a job that joins its load later gets the verdict', async (t) => {
  const shop = await openFurnace(t);
  const pull = async () => (await shop.boss.call('GET', '/jobs')).body;
  await shop.send([...shop.start(), ...shop.rounds().slice(0, 4)]);
  await shop.cancel(1);
  const kept = (await shop.job(1)).heatTreatments;
  await shop.send(shop.rounds().slice(4));
  await shop.finish();
  assert.deepEqual((await shop.job(1)).heatTreatments, kept);
  assert.deepEqual(
    [await shop.verdicts(), kept[0].frozen.batchIds.length],
    [['pass', 'unfinished'], 4],
  );
  assert.equal((await pull()).heatBatches.length, GOOD.length);

  await shop.cancel(0);
  const late = (await shop.boss.call('POST', '/jobs', { jobNumber: 'J-3', partDescription: 'Pin' }))
    .body;
  const join = jobIntoLoad(late.id, await shop.load(), shop.procedure);
  join.payload.lateReason = 'Not scanned';
  assert.equal((await shop.send(join)).record.verdict, 'pass');
  assert.equal((await pull()).heatBatches.length, GOOD.length);
  assert.equal((await shop.send(join)).code, 'already_in_load');
});
