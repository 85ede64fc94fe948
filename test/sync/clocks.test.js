// A phone's clock may be wrong, and may change while it is offline.
import assert from 'node:assert/strict';
import test from 'node:test';
import { renewEpochs } from '../../server/accounts/sites.js';
import { NOTHING_WAITS } from '../support/device.js';
import { putBack, takeImage } from '../support/diskImage.js';
import { openSyncFloor } from '../support/syncFloor.js';

const NOON = Date.parse('2026-03-02T12:00:00Z');
const HOUR = 3_600_000;
const DAY = 24 * HOUR;
const YEARS_BEHIND = -6 * 365 * DAY;
const iso = (time) => new Date(time).toISOString();

async function openWithClock(t, error) {
  const clock = { time: NOON, error };
  const shop = await openSyncFloor(t, { now: () => clock.time });
  const phone = await shop.phoneOf('inspector', {
    now: () => clock.time + clock.error,
    ticks: () => clock.time,
  });
  return { ...shop, clock, phone };
}

for (const error of [YEARS_BEHIND, -HOUR, 40 * DAY]) {
  test(`a clock ${error / HOUR} hours out is corrected, offline and after a restart`, async (t) => {
    const { job, clock, phone } = await openWithClock(t, error);
    assert.equal(phone.state.clockError, error);
    clock.time += 8 * HOUR;
    await phone.restart();
    await phone.point('A');
    await phone.sync();
    const { depositions, history } = await job.read();
    assert.deepEqual(
      [depositions[0].createdAt, history.at(-1).at],
      [iso(clock.time), iso(clock.time)],
    );
  });
}

test('a clock that is behind does not hide an overdue gauge', async (t) => {
  const { floor, phone } = await openWithClock(t, YEARS_BEHIND);
  const gauge = await floor.must(
    floor.supervisor.call('POST', '/setup/gauges', { name: 'Mic', dueOn: '2026-01-31' }),
  );
  await phone.sync();
  const size = {
    phase: 'pre',
    feature: 'Bore',
    callout: '50 H7',
    measuredMm: 50.01,
    gaugeId: gauge.id,
  };
  assert.equal((await phone.add('dimension', size)).gaugeOverdue, true);
});

for (const [from, to] of [
  [0, YEARS_BEHIND],
  [YEARS_BEHIND, 0],
  [40 * DAY, 0],
]) {
  test(`a clock that goes from ${from / DAY} to ${to / DAY} days out while offline stamps truly`, async (t) => {
    const { clock, phone } = await openWithClock(t, from);
    Object.assign(clock, { time: NOON + HOUR, error: to });
    assert.equal((await phone.point('A')).createdAt, iso(clock.time));
  });
}

test('work stamped by a clock that jumped ahead offline is kept, under the time that it arrived', async (t) => {
  const { job, clock, phone } = await openWithClock(t, 0);
  clock.error = 3 * DAY;
  await phone.edit('deposition', await phone.point('A'), { thicknessMm: 4 });
  await phone.sync();
  const [{ createdAt, thicknessMm }] = (await job.read()).depositions;
  assert.deepEqual([createdAt, thicknessMm, await phone.counts()], [iso(NOON), 4, NOTHING_WAITS]);
});

test('opening the app with its clock 40 days ahead forgets nothing that a restore will need', async (t) => {
  const { floor, clock, phone, points } = await openWithClock(t, 0);
  await phone.point('A');
  await phone.sync();
  clock.error = 40 * DAY;
  await phone.restart();
  await phone.sync();
  for (const table of ['depositions', 'outcomes']) await floor.db.deleteFrom(table).execute();
  await renewEpochs(floor.db);
  await phone.sync();
  assert.deepEqual(await points(), ['A']);

  // The 30 days are counted from the later clock.
  clock.time += (40 + 31) * DAY;
  await phone.restart();
  await phone.sync();
  assert.deepEqual(await phone.sqlite.getAllAsync('SELECT id FROM savedChanges'), []);
});

test('a spell of a server’s clock years behind forgets nothing that a restore will need', async (t) => {
  const { floor, clock, phone, points } = await openWithClock(t, 0);
  const image = await takeImage(floor.db);
  Object.assign(clock, { time: NOON + YEARS_BEHIND, error: -YEARS_BEHIND });
  await phone.point('A');
  await phone.sync();
  Object.assign(clock, { time: NOON, error: 0 });
  await phone.sync();
  await putBack(floor.db, image);
  await phone.sync();
  assert.deepEqual(await points(), ['A']);
});
