// Searching the jobs on a phone.
import assert from 'node:assert/strict';
import test from 'node:test';
import { openDevice } from '../support/device.js';
import { openShopFloor } from '../support/shopFloor.js';

const JOBS = [
  { jobNumber: 'J-10', partDescription: 'Ölwanne Ø120 [rev. B]', customerRef: 'PO 77_1' },
  { jobNumber: 'J-100', partDescription: 'Crankshaft, 100% UT' },
  { jobNumber: 'Ä-5', partDescription: 'Вал насоса?', customerRef: 'Straße 7' },
  { jobNumber: 'Maß-1', partDescription: 'Bush' },
];

const FOUND = [
  ['j - 10', ['J-10', 'J-100']],
  ['j-100', ['J-100']],
  ['ä-5', ['Ä-5']],
  ['maß', ['Maß-1']],
  ['100Crank', []],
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
      // A list that is cut short must still count every match.
      for (const limit of [1, 30]) {
        const { counts } = await phone.store.jobList({ ...filters, limit });
        assert.equal(counts.total, numbers.length, search);
      }
    }
  }
  const held = await phone.store.jobList({ search: 'J-10', status: 'on_hold', limit: 30 });
  assert.deepEqual([held.jobs, held.counts.byStatus], [[], { open: 2 }]);
});
