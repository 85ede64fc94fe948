// A code counts once each time it comes into view.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSightings, OUT_OF_VIEW_MS } from '../../utils/sightings.js';

function filming() {
  const clock = { now: 0 };
  const sightings = createSightings(() => clock.now);
  sightings.resume();
  const seeAfter = (ms, code = 'card') => {
    clock.now += ms;
    return sightings.see(code);
  };
  return { clock, sightings, seeAfter };
}

test('a card held in view arrives once, and again after it has been away', () => {
  const { seeAfter } = filming();
  const gaps = [0, OUT_OF_VIEW_MS, OUT_OF_VIEW_MS, OUT_OF_VIEW_MS + 1];
  assert.deepEqual(
    gaps.map((ms) => seeAfter(ms)),
    [true, false, false, true],
  );
});

test('time with the camera off is not time away', () => {
  const { clock, sightings, seeAfter } = filming();
  seeAfter(0, 'taken away');
  seeAfter(OUT_OF_VIEW_MS + 1);
  sightings.pause();
  clock.now += 3_600_000;
  sightings.resume();
  assert.equal(seeAfter(500), false);
  assert.equal(seeAfter(0, 'taken away'), true);
});
