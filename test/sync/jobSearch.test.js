// Searching the jobs on a phone, and opening one by its typed number.
import assert from 'node:assert/strict';
import test from 'node:test';
import { openDevice } from '../support/device.js';
import { openShopFloor } from '../support/shopFloor.js';

const today = '2027-01-10';

const JOBS = [
  { jobNumber: 'J-10', partDescription: 'Ölwanne Ø120 [rev. B]', customerRef: 'PO 77_1' },
  { jobNumber: 'J-100', partDescription: 'Crankshaft, 100% UT', customer: 'Mueller' },
  { jobNumber: 'Ä-5', partDescription: 'Вал насоса?', customerRef: 'Straße 7' },
  { jobNumber: 'RW-2037', partDescription: 'Führungsrolle', customer: 'Łódź Steel' },
  { jobNumber: 'K 8', partDescription: 'Drive roll', material: '42CrMo4', drawing: 'D/554' },
  { jobNumber: 'K 9', partDescription: 'Drive pin', serialNumber: 'RW 20370' },
];

const FOUND = [
  ['RW2037', ['RW-2037', 'K 9']],
  ['rw 2037', ['RW-2037', 'K 9']],
  ['2037', ['RW-2037', 'K 9']],
  ['ｒｗ－２０３７', ['RW-2037', 'K 9']],
  ['fuhrungsrolle', ['RW-2037']],
  ['FUEHRUNG', ['RW-2037']],
  ['Fu\u0308hrung', ['RW-2037']],
  ['müller', ['J-100']],
  ['lodz rolle', ['RW-2037']],
  ['42crmo4 drive', ['K 8']],
  ['  drive\t42CrMo4 ', ['K 8']],
  ['42crmo4 pin', []],
  ['d554', ['K 8']],
  ['k8', ['K 8']],
  ['j - 10', ['J-10', 'J-100']],
  ['ä–5', ['Ä-5']],
  ['100Crank', []],
  ['SHAFT', ['J-100']],
  ['öLWANNE ø120 [rev', ['J-10']],
  ['вал НАСОСА?', ['Ä-5']],
  ['strasse', ['Ä-5']],
  ['ö?wanne', []],
  ["%' or 1 --", []],
];

async function phoneWith(t, jobs) {
  const floor = await openShopFloor(t);
  const made = [];
  for (const job of jobs) made.push(await floor.newJob(job));
  const phone = await (await openDevice(floor)).signIn('supervisor');
  await phone.sync();
  const list = async (filters) => {
    const read = await phone.store.jobList({ today, ...filters });
    return { ...read, numbers: read.jobs.map(({ jobNumber }) => jobNumber) };
  };
  return { phone, made, list };
}

test('a search matches each word in any field, whatever its case, accents and signs', async (t) => {
  const { list } = await phoneWith(t, JOBS);
  for (const [search, numbers] of FOUND) {
    for (const filters of [{ search }, { search, show: 'open', stage: 'pre_machining' }]) {
      assert.deepEqual((await list(filters)).numbers, numbers, search);
      // A list that is cut short must still count every match.
      assert.equal((await list({ ...filters, limit: 1 })).counts.total, numbers.length, search);
    }
  }
  const held = await list({ search: 'J-10', show: 'on_hold' });
  assert.deepEqual([held.jobs, held.counts.byShow], [[], { active: 2, open: 2 }]);
});

test('a search follows an edit, and its being thrown away', async (t) => {
  const { phone, made, list } = await phoneWith(t, [{ jobNumber: 'J-1', customer: 'Ridgeway' }]);
  await phone.save('job', 'update', { id: made[0].id, version: 1, customer: 'Eastgate' });
  assert.deepEqual((await list({ search: 'eastgate' })).numbers, ['J-1']);
  assert.deepEqual((await list({ search: 'ridgeway' })).numbers, []);
  await phone.store.discardFor(phone.user, phone.user.id);
  assert.deepEqual((await list({ search: 'ridgeway' })).numbers, ['J-1']);
});

test('a closed job is found by its number, when asked for, or when no active one is', async (t) => {
  const parts = { 'J-1': 'Worn roll', 'J-11': 'New roll', 'J-12': 'Bush' };
  const jobs = Object.entries(parts).map(([jobNumber, partDescription]) => ({
    jobNumber,
    partDescription,
  }));
  const { phone, made, list } = await phoneWith(t, jobs);
  await made[0].move('supervisor', 'cancelled');
  await phone.sync();
  assert.deepEqual((await list({ search: 'j1' })).numbers, ['J-1', 'J-12', 'J-11']);
  assert.deepEqual((await list({ search: 'roll' })).numbers, ['J-11']);
  assert.deepEqual((await list({ search: 'roll', show: 'all' })).numbers, ['J-11', 'J-1']);
  const { numbers, show, counts } = await list({ search: 'worn' });
  assert.deepEqual([numbers, show, counts.total], [['J-1'], 'all', 0]);
  const cancelled = await list({ search: 'roll', show: 'cancelled' });
  assert.deepEqual(cancelled.counts.byShow, { active: 1, open: 1, cancelled: 1 });
});

test('a typed number opens a job only if it can be no other', async (t) => {
  const numbers = ['RW-2037', '241-1', 'A-1', 'A/1'];
  const { phone } = await phoneWith(
    t,
    numbers.map((jobNumber) => ({ jobNumber })),
  );
  phone.online = false;
  const opened = (number) =>
    phone.findJob({ number }).then(
      ({ jobNumber }) => jobNumber,
      () => null,
    );
  for (const [typed, number] of [
    ['rw2037', 'RW-2037'],
    ['RW 2037', 'RW-2037'],
    ['2411', '241-1'],
    ['241/1', '241-1'],
    ['a/1', 'A/1'],
    ['24-11', null],
    ['RW-203', null],
    ['2037', null],
    ['a1', null],
    ['-', null],
  ]) {
    assert.equal(await opened(typed), number, typed);
  }
});
