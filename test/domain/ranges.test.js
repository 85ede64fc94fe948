// What a form refuses, and what it asks about.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { doubtsAbout, readForm } from '../../domain/forms.js';

const now = () => Date.parse('2026-06-01T12:00:00Z');
const CYCLE = { cycle: 'pwht', setTempC: '620', soakMin: '60', startAt: '2026-06-01T08:00:00Z' };
const problemsOf = (typed, before) =>
  readForm('heatTreatment', { ...CYCLE, ...typed }, { now, before }).problems;

test('a time may lie ten minutes ahead, and no more', () => {
  assert.deepEqual(problemsOf({ endAt: '2026-06-01T12:10:00Z' }), {});
  assert.deepEqual(problemsOf({ endAt: '2026-06-01T12:10:01Z' }), {
    endAt: 'This time is still to come',
  });
});

test('an edit is not refused for an old value that it leaves alone', () => {
  const before = { setTempC: 62_000 };
  assert.deepEqual(problemsOf({ setTempC: '62000' }, before), {});
  assert.deepEqual(problemsOf({ setTempC: '6200' }, before), { setTempC: 'At most 1,500 °C' });
});

test('a weight is asked about only if neither flux nor waste explains it', () => {
  const asked = (weightKg, wireKg) =>
    doubtsAbout('weldLine', { weightKg, coilStartKg: 30, coilEndKg: 30 - wireKg }).length > 0;
  assert.deepEqual([asked(210, 2.5), asked(21, 2.5), asked(2.1, 25)], [true, true, true]);
  assert.deepEqual([asked(2.1, 2.5), asked(6, 2.5), asked(0.4, 0)], [false, false, false]);
});

test('a thickness that may have lost its decimal mark is asked about', () => {
  const asked = (thicknessMm, requiredMinMm) =>
    doubtsAbout('deposition', { thicknessMm, requiredMinMm }).length > 0;
  assert.deepEqual([asked(25, 3), asked(6, 3), asked(25, null)], [true, false, false]);
});

test('so is a thickness that looks like a hardness, unless its minimum explains it', () => {
  const doubts = (requiredMinMm) => doubtsAbout('deposition', { thicknessMm: 45, requiredMinMm });
  assert.match(doubts(null)[0][1], /^45 mm is very thick.*Add hardness/);
  assert.deepEqual(doubts(40), []);
});
