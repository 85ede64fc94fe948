// Days and instants as they are shown, in zones either side of UTC.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dayOf, showDay, showInstant, showWhen } from '../../utils/dates.js';

test('a due date is the same day in every zone', () => {
  for (const zone of ['Pacific/Honolulu', 'UTC', 'Pacific/Kiritimati']) {
    process.env.TZ = zone;
    assert.equal(showDay('2027-01-06'), '6 Jan 2027');
    assert.equal(dayOf('2027-01-06'), '2027-01-06');
  }
});

test('an instant is shown in the zone of the device, and "today" is the local day', () => {
  process.env.TZ = 'Europe/Berlin';
  const now = new Date('2027-03-28T10:00:00Z');
  assert.equal(showInstant('2027-03-28T02:00:00Z'), '28 Mar 2027, 04:00');
  assert.equal(showWhen('2027-03-27T23:30:00Z', now), 'Today, 00:30');
  assert.equal(showWhen('2027-03-27T22:00:00Z', now), 'Yesterday, 23:00');
  assert.equal(showWhen('2027-01-03T15:40:00Z', now), '3 Jan, 16:40');
  assert.equal(showWhen('2026-12-31T12:00:00Z', now), '31 Dec 2026, 13:00');
});
