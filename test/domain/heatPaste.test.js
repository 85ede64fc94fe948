// Choosing what to keep of a pasted log, and merging it with other readings.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { clashesIn, lastingChoices } from '../../domain/heat/filing.js';
import { logOfBatches } from '../../domain/heat/loadLog.js';
import { likelyChannels, likelySpan, readingsFrom } from '../../domain/heat/paste.js';
import { logOf, minutesIn } from '../support/cycles.js';
import { isoAt } from '../support/heatShop.js';

test('set points and counters are never ticked at first', () => {
  const log = (...names) => ({
    channels: names.map((name) => ({ name, unit: /°C/.test(name) ? 'C' : null })),
  });
  assert.deepEqual(likelyChannels(log('Index', 'Set Point °C', 'Top °C', 'Fan'), 1), ['Top °C']);
  assert.deepEqual(likelyChannels(log('Column 1', 'Column 3', 'Column 4'), 2), []);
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

test('what was true of one load only is not remembered for the next log', () => {
  const layout = (...headings) => ({ columns: headings.map((heading) => ({ heading })) });
  const choices = {
    ticks: { Furnace: true, TC2: false, Drum: false },
    columns: { 0: 'reading', 1: null },
    picked: [
      ['Furnace', 'TC3'],
      ['TC2', 'TC1'],
      ['Drum', 'TC2'],
    ],
  };
  assert.deepEqual(lastingChoices(choices, layout('Furnace', 'TC2', 'Drum')), {
    ticks: { Drum: false },
    columns: {},
    picked: [['Drum', 'TC2']],
  });
  // Under a heating band, the zones' thermocouples are the ones on the part.
  const zones = { ticks: { 'Zone 1': true }, columns: {}, picked: [['Zone 1', 'TC1']] };
  assert.deepEqual(lastingChoices(zones, layout('Zone 1', 'SP')), zones);
});

test('a log clashes with an earlier one only where they differ about the same time', () => {
  const batch = (values, late = 0, unit = 'C') => {
    const { times, channels } = logOf([values]);
    return {
      kind: 'pasted',
      unit,
      readings: { channels, times: times.map((time) => time + late * 60_000) },
    };
  };
  const clashes = (...later) => clashesIn(batch(...later), [batch([600, 610, 620])]).length > 0;
  assert.deepEqual(
    [
      clashes([600.4, 610, 620, 630]),
      clashes([1112, 1130], 0, 'F'),
      clashes([630, 640], 90),
      clashes([600, 560]),
      clashes([600, 610], 5),
    ],
    [false, false, false, true, true],
  );
});
