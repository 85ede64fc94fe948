// Readings that are cut, or dated ahead, over HTTP and on the record.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { batchInto, strikeOut } from '../../domain/heat/changes.js';
import { HOUR, MINUTE } from '../../domain/heat/units.js';
import { GOOD, logOf, minutesIn } from '../support/cycles.js';
import { openDevice } from '../support/device.js';
import { openFurnace } from '../support/openFurnace.js';
import { printFrom } from '../support/printShop.js';

async function printed(shop) {
  const phone = await (await openDevice(shop.server)).signIn('inspector');
  return (await printFrom(phone, [shop.jobIds[0]], { stage: 'heat_treatment' })).text;
}

test('a log that is cut while hot needs a reason, and the record prints the cut', async (t) => {
  const shop = await openFurnace(t);
  await shop.send(shop.start());
  const [from, to] = [minutesIn(420), minutesIn(480)];
  const paste = (peak, reason) =>
    shop.send(
      batchInto(shop.loadId, {
        kind: 'pasted',
        readings: logOf([GOOD, GOOD]),
        cut: { after: { count: 6, from, to, peak, channel: 'TC2', at: to }, reason },
      }),
    );
  assert.equal((await paste(700)).code, 'reason_needed');
  assert.equal((await paste(700, ' ')).code, 'reason_needed');
  const cold = await paste(300);
  await shop.send(strikeOut(cold.record, 'Wrong log'));
  const { record } = await paste(700, 'Another <firing>');
  await shop.finish();
  const paper = await printed(shop);
  assert.match(paper, /Cut off the log’s end: 6 readings .* The highest was 700 °C, TC2 on/);
  assert.match(paper, /Reason for the cut: Another <firing>/);
  assert.doesNotMatch(paper, /highest was 300/);
  const erased = { version: record.version, cut: null };
  assert.equal(
    (await shop.inspector.call('PUT', `/heat-batches/${record.id}`, erased)).status,
    422,
  );
});

test('a log dated ahead is refused, or from a phone’s queue is kept and proves nothing', async (t) => {
  const shop = await openFurnace(t);
  const start = Date.now() - 2 * HOUR;
  await shop.send(shop.start(start));
  const log = batchInto(shop.loadId, { kind: 'pasted', readings: logOf([GOOD, GOOD], 30, start) });
  assert.equal((await shop.send(log)).status, 422);
  const at = new Date(Date.now() - MINUTE).toISOString();
  assert.equal((await shop.send({ ...log, at })).status, 201);
  const { progress, outside } = (await shop.load()).outcome;
  assert.deepEqual([progress.phase, progress.soakedMin, outside.count], ['heating', 0, 18]);
});
