// Which typed temperatures are queried before they are saved.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isSlip } from '../../domain/heat/slips.js';

const PWHT = { soakLowC: 595, soakHighC: 650 };
const PREHEAT = { soakLowC: 150, soakHighC: null };

test('a missing or an extra digit is queried', () => {
  assert.equal(isSlip(62, { ...PWHT, last: 612 }), true);
  assert.equal(isSlip(2200, { ...PWHT, last: null }), true);
  assert.equal(isSlip(1600, { ...PREHEAT, last: 160 }), true);
});

test('a cold start, a fast ramp, cooling and an overshoot are not', () => {
  const plausible = [
    [null, 20],
    [20, 240],
    [425, 180],
    [120, 20],
    [640, 760],
  ];
  for (const [last, value] of plausible) assert.equal(isSlip(value, { ...PWHT, last }), false);
});
