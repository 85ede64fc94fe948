// Furnace loads on phones that work offline.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { editOfLoad, roundInto } from '../../domain/heat/changes.js';
import { cyclesOfJob, readCycle } from '../../domain/heat/cycleBook.js';
import { minutesOf, timeAtTemperature } from '../../domain/heat/outcome.js';
import { stageId } from '../../domain/stages.js';
import { fetchLoad } from '../../services/sync/lookUp.js';
import { GOOD, minutesIn } from '../support/cycles.js';
import { openDevice } from '../support/device.js';
import { heatShop, isoAt } from '../support/heatShop.js';
import { openStandIn } from '../support/standIn.js';

async function openNight(t) {
  const server = await openStandIn();
  t.after(server.close);
  const shop = heatShop();
  const phoneOf = async (who) => (await openDevice(server)).signIn(who);
  const phones = [
    await phoneOf('supervisor'),
    await phoneOf('inspector'),
    await phoneOf('inspector2'),
  ];
  const [boss, day, night] = phones;
  const save = (phone, changes) => phone.store.saveAll(phone.user, [changes].flat());
  const syncAll = async () => {
    for (const phone of [...phones, ...phones]) await phone.sync();
  };
  await save(boss, shop.changes);
  await syncAll();
  return {
    ...{ ...shop, boss, day, night, phones, phoneOf, save, syncAll },
    finish: async (phone, endAt = isoAt(400)) =>
      save(phone, editOfLoad(await phone.store.get('heatLoad', shop.loadId), { endAt })),
    cycle: async (phone, at) =>
      readCycle(phone.store, (await cyclesOfJob(phone.store, shop.jobIds[at]))[0].entry.id),
    cancel: (at) =>
      boss.save('jobStatus', 'update', { jobId: shop.jobIds[at], status: 'cancelled', version: 1 }),
  };
}

test('two inspectors add readings offline, and one finishes, with no conflict', async (t) => {
  const shop = await openNight(t);
  await shop.save(shop.day, shop.start());
  await shop.syncAll();
  await shop.save(shop.day, shop.rounds().slice(0, 7));
  await shop.save(shop.night, shop.rounds().slice(7));
  await shop.finish(shop.night);
  await shop.day.restart();
  assert.equal((await shop.cycle(shop.day, 0)).load.outcome.progress.coolFrom, minutesIn(270));
  await shop.night.sync();
  await shop.syncAll();
  for (const phone of shop.phones) {
    assert.deepEqual(phone.refusals, []);
    for (const at of [0, 1]) {
      const { entry, batches } = await shop.cycle(phone, at);
      assert.deepEqual([entry.verdict, batches.length], ['pass', GOOD.length]);
    }
  }
});

test('a job cancelled while its cycle was started offline takes no reading with it', async (t) => {
  const shop = await openNight(t);
  await shop.save(shop.day, [...shop.start(), ...shop.rounds()]);
  await shop.finish(shop.day);
  await shop.cancel(1);
  await shop.syncAll();
  assert.deepEqual(
    shop.day.refusals.map(({ code }) => code),
    ['job_closed'],
  );
  assert.equal((await shop.day.counts()).review, 1);
  assert.equal((await shop.cycle(shop.night, 0)).entry.verdict, 'pass');
});

test('readings that arrive after an approval reopen the stage', async (t) => {
  const shop = await openNight(t);
  const stage = (phone) => phone.store.get('stage', stageId(shop.jobIds[0], 'heat_treatment'));
  await shop.save(shop.day, [...shop.start(), ...shop.rounds()]);
  await shop.syncAll();
  await shop.save(shop.night, roundInto(shop.loadId, minutesIn(215), { TC1: 655 }));
  await shop.finish(shop.day);
  await shop.day.save('stage', 'update', { ...(await stage(shop.day)), state: 'done' });
  await shop.day.sync();
  assert.equal((await stage(shop.day)).state, 'done');
  await shop.syncAll();
  assert.equal((await stage(shop.day)).state, 'in_progress');
  assert.equal((await shop.cycle(shop.day, 0)).entry.verdict, 'fail');
});

test("a closed job's readings reach a new phone, as it last saw them", async (t) => {
  const shop = await openNight(t);
  await shop.save(shop.day, [...shop.start(), ...shop.rounds().slice(0, 4)]);
  await shop.syncAll();
  await shop.cancel(1);
  await shop.save(shop.day, shop.rounds().slice(4));
  await shop.syncAll();
  await shop.cancel(0);
  await shop.syncAll();

  const fresh = await shop.phoneOf('operator');
  await fresh.sync();
  const [whole, part] = [await shop.cycle(fresh, 0), await shop.cycle(fresh, 1)];
  assert.deepEqual(
    [whole.batches.length, part.batches.length, part.complete],
    [GOOD.length, 4, true],
  );

  // As when a first sync has yet to reach them.
  await fresh.sqlite.execAsync('DELETE FROM heatBatches');
  assert.equal((await shop.cycle(fresh, 1)).complete, false);
  await fetchLoad(fresh, shop.loadId);
  assert.equal((await shop.cycle(fresh, 1)).complete, true);
});

test('a cycle over midnight and a clock change lasts the same in every zone', async (t) => {
  const shop = await openNight(t);
  const zone = process.env.TZ;
  t.after(() => (zone ? (process.env.TZ = zone) : delete process.env.TZ));
  process.env.TZ = 'Europe/Berlin';
  const [start, end] = [new Date(2026, 2, 28, 23), new Date(2026, 2, 29, 6, 30)];
  await shop.save(shop.day, [...shop.start(+start), ...shop.rounds(GOOD, +start)]);
  await shop.finish(shop.day, end.toISOString());
  const quick = {
    cycle: 'stress_relief',
    setTempC: 600,
    soakMin: 45,
    startAt: isoAt(0),
    endAt: isoAt(90),
  };
  for (const cycle of ['stress_relief', 'preheat']) {
    await shop.day.save('heatTreatment', 'create', { jobId: shop.jobIds[0], ...quick, cycle });
  }
  for (const [index, name] of ['UTC', 'America/St_Johns', 'Asia/Kolkata'].entries()) {
    process.env.TZ = name;
    await shop.syncAll();
    const cycles = await cyclesOfJob(shop.phones[index].store, shop.jobIds[0]);
    assert.deepEqual([minutesOf(cycles[0].entry), cycles[0].entry.verdict], [390, 'pass']);
    assert.deepEqual(timeAtTemperature(cycles), { cycles: 2, minutes: 165, statedMin: 45 });
  }
});
