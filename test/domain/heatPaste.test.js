// Choosing what to keep of a pasted log, and merging it with other readings.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { logOfBatches } from '../../domain/heat/loadLog.js';
import { assignNames, likelyChannels, likelySpan, readingsFrom } from '../../domain/heat/paste.js';
import { logOf, minutesIn } from '../support/cycles.js';
import { isoAt } from '../support/heatShop.js';

test('set points and counters are never ticked at first', () => {
  const log = (...names) => ({
    channels: names.map((name) => ({ name, unit: /°C/.test(name) ? 'C' : null })),
  });
  assert.deepEqual(likelyChannels(log('Index', 'Set Point °C', 'Top °C', 'Fan'), 1), ['Top °C']);
  assert.deepEqual(likelyChannels(log('Column 1', 'Column 3', 'Column 4'), 2), []);
});

test('a channel counts as the thermocouple picked, its namesake, or the next one free', () => {
  const names = (picked) =>
    [...assignNames(['Top', 'TC1 (°C)', 'End'], ['TC1', 'TC2'], new Map(picked))].sort().join(' ');
  assert.equal(names([]), 'End,End TC1 (°C),TC1 Top,TC2');
  assert.equal(names([['End', 'TC1']]), 'End,TC1 TC1 (°C),TC1 (°C) Top,TC2');
});

test("of several firings, the cycle's own is kept", () => {
  const log = logOf([[20, 600, 20, 610, null, 30]]);
  const span = likelySpan(log, { startAt: isoAt(60), endAt: isoAt(150) });
  assert.deepEqual(readingsFrom(log, new Map([['TC1', 'TC2']]), span), {
    times: [60, 90, 150].map((minute) => minutesIn(minute)),
    channels: [{ name: 'TC2', heading: 'TC1', values: [20, 610, 30] }],
  });
});

test('merging batches loses no reading, whatever order they arrive in', () => {
  const values = fc.array(fc.option(fc.integer({ min: 598, max: 602 })), {
    minLength: 3,
    maxLength: 3,
  });
  const property = (pairs) => {
    const batches = pairs.map((traces, id) => ({ id, unit: 'C', readings: logOf(traces) }));
    const merged = logOfBatches(batches, ['TC1', 'TC2']);
    assert.deepEqual(logOfBatches(batches.toReversed(), ['TC1', 'TC2']), merged);
    const pointsOf = (log) =>
      log.channels.flatMap(({ name, values: list }) =>
        list.flatMap((value, at) =>
          Number.isFinite(value) ? `${name} ${Math.floor(log.times[at] / 1000)} ${value}` : [],
        ),
      );
    assert.deepEqual(
      new Set(pointsOf(merged)),
      new Set(batches.flatMap(({ readings }) => pointsOf(readings))),
    );
  };
  fc.assert(fc.property(fc.array(fc.tuple(values, values), { maxLength: 5 }), property), {
    seed: 7,
  });
});
