// A long sync lets someone at the phone go first, and still ends.
import assert from 'node:assert/strict';
import test from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { LINGER_MS } from '../../services/store/rightOfWay.js';
import { openDevice } from '../support/device.js';
import { newJob, send } from '../support/quickChanges.js';
import { openShopFloor } from '../support/shopFloor.js';

const JOBS = 1000;

async function newPhoneInLongShop(t) {
  const floor = await openShopFloor(t);
  const jobs = Array.from({ length: JOBS }, (_, n) => newJob(`J-${n}`));
  while (jobs.length > 0) await send(floor.supervisor, ...jobs.splice(0, 500));
  return (await openDevice(floor)).signIn('inspector');
}

test('no page is stored between the reads of a screen that is opening', async (t) => {
  const phone = await newPhoneInLongShop(t);
  const pageArrived = new Promise((resolve) => {
    phone.wire = (deliver) => deliver().finally(resolve);
  });
  async function twoReads(store) {
    const before = await store.count('job');
    await pageArrived.then(() => pause(LINGER_MS));
    return [before, await store.count('job')];
  }
  const firstResult = new Promise((resolve) => t.after(phone.store.watch(twoReads, resolve)));
  await phone.sync();
  assert.deepEqual(await firstResult, { data: [0, 0] });
  assert.equal(await phone.store.count('job'), JOBS);
});

test('a patient query holds no page back', async (t) => {
  const phone = await (await openDevice(await openShopFloor(t))).signIn('inspector');
  t.after(phone.store.watch(() => new Promise(() => {}), assert.fail, { patient: true }));
  const first = await Promise.race([phone.store.giveWay(), pause(0, 'held back')]);
  assert.equal(first, undefined);
});

test('a screen that never finishes reading does not stop the sync', async (t) => {
  const phone = await newPhoneInLongShop(t);
  t.after(phone.store.watch(() => new Promise(() => {}), assert.fail));
  await phone.sync();
  assert.equal(await phone.store.count('job'), JOBS);
});
