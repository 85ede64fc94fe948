// What is said about the ends that are cut off a pasted log.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cutLines, cutOf, isCutHot } from '../../domain/heat/cut.js';
import { GOOD, PWHT, logOf } from '../support/cycles.js';

process.env.TZ = 'UTC';

/** Keeps rows `first` to `last` of TC1 and TC2. A third trace is a column that was not chosen. */
function cutting(traces, first, last, unit = 'C') {
  const log = logOf(traces);
  const chosen = log.channels.slice(0, 2);
  const part = (list) => list.slice(first, last + 1);
  const readings = {
    times: part(log.times),
    channels: chosen.map(({ name, values }) => ({ name, values: part(values) })),
  };
  const names = new Map(chosen.map(({ name }) => [name, name]));
  return { unit, readings, cut: cutOf(log, names, readings) };
}

test('a cut counts the chosen channels’ readings at each end, and gives their peak', () => {
  const batch = cutting([[20, ...GOOD, 500, 700], [null, ...GOOD, 510, null], [900]], 1, 14);
  assert.deepEqual(cutLines({ ...batch, cut: { ...batch.cut, reason: 'Another firing' } }), [
    'Cut off the log’s start: 1 reading on 5 Jan 21:00. The highest was 20 °C, TC1 on 5 Jan 21:00.',
    'Cut off the log’s end: 3 readings from 6 Jan 04:30 to 6 Jan 05:00. The highest was 700 °C, TC1 on 6 Jan 05:00.',
    'Reason for the cut: Another firing',
  ]);
  assert.equal(cutting([GOOD], 0, 13).cut, null);
});

test('a cut is hot if what it leaves out is, or the readings beside it are', () => {
  const hot = (values, first, last, procedure = PWHT, unit = 'C') =>
    Boolean(isCutHot(cutting([values], first, last, unit), procedure));
  assert.equal(hot(GOOD, 0, 13), false);
  assert.equal(hot(GOOD, 1, 12), false);
  assert.equal(hot([...GOOD, 700], 0, 13), true);
  assert.equal(hot([700, ...GOOD], 1, 14), true);
  assert.equal(hot([300, 600, 20], 0, 1), true);
  const preheat = { soakLowC: 150, soakMin: 30 };
  assert.equal(hot([20, 50, 160, 50, 20], 1, 3, preheat), false);
  assert.equal(hot([20, 50, 160, 51, 20], 1, 3, preheat), true);
  assert.equal(hot([68, 122, 320, 122, 68], 1, 3, preheat, 'F'), false);
  assert.equal(hot([20, 160, 20, 160], 0, 2, { ...preheat, controlAboveC: 425 }), true);
});
