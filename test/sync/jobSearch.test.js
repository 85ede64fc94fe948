// Searching the jobs on a phone.
import assert from 'node:assert/strict';
import test from 'node:test';
import { openDevice } from '../support/device.js';
import { openShopFloor } from '../support/shopFloor.js';

const JOBS = [
  { jobNumber: 'J-10', partDescription: 'Ölwanne Ø120 [rev. B]', customerRef: 'PO 77_1' },
  { jobNumber: 'J-100', partDescription: 'Crankshaft, 100% UT' },
  { jobNumber: 'Ä-5', partDescription: 'Вал насоса?', customerRef: 'Straße 7' },
];

const FOUND = [
  ['j - 10', ['J-10', 'J-100']],
  ['SHAFT', ['J-100']],
  ['öLWANNE ø120 [rev', ['J-10']],
  ['ä–5', ['Ä-5']],
  ['вал НАСОСА?', ['Ä-5']],
  ['STRAßE', ['Ä-5']],
  ['%', ['J-100']],
  ['7_', ['J-10']],
  ['ö*', []],
  ['ö?wanne', []],
  ['B] PO', []],
];

test('a search ignores case in any alphabet, and takes every sign as typed', async (t) => {
  const floor = await openShopFloor(t);
  for (const job of JOBS) await floor.newJob(job);
  const phone = await (await openDevice(floor)).signIn('operator');
  await phone.sync();

  for (const [search, numbers] of FOUND) {
    for (const filters of [{ search }, { search, status: 'open', stage: 'pre_machining' }]) {
      const found = (await phone.store.listJobs(filters)).map(({ jobNumber }) => jobNumber);
      assert.deepEqual(found, numbers, search);
      assert.equal((await phone.store.countJobs(filters)).total, numbers.length, search);
    }
  }
  assert.deepEqual(await phone.store.listJobs({ search: 'J-10', status: 'on_hold' }), []);
});
