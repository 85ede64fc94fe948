// A pasted list against the shop's cards, copies, actions on many jobs, and a part's history.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { v7 } from 'uuid';
import { readMeasured, spotFields } from '../../domain/dimensions/readings.js';
import { currentOfLine, readSheets } from '../../domain/dimensions/sheet.js';
import { copying, countedOn, freeNumbers } from '../../domain/jobs/copies.js';
import { readJobRows } from '../../domain/jobs/jobRows.js';
import { compareList, creating, updating } from '../../domain/jobs/listChanges.js';
import { earlierJobs, lastPlans } from '../../domain/jobs/partHistory.js';
import { partKeyOf } from '../../domain/jobs/partKey.js';
import { addingFeatures, plansOf } from '../../domain/jobs/plans.js';
import {
  givingPlans,
  holding,
  jobsWithIds,
  resuming,
  settingDueDate,
} from '../../domain/jobs/selection.js';
import { finishedBefore, wearOf } from '../../domain/jobs/wear.js';
import { wearLines } from '../../domain/jobs/wearWording.js';
import { stageId } from '../../domain/stages.js';
import { NOTHING_WAITS } from '../support/device.js';
import { tabbed } from '../support/pastes.js';
import { openSyncFloor } from '../support/syncFloor.js';

const BARREL = { name: 'Barrel', kind: 'outside', callout: 'Ø300 ±3', stations: 2 };
const BORE = { name: 'Seal bore', kind: 'bore', callout: 'Ø90 ±1' };

async function openOffice(t) {
  const { floor, phoneOf } = await openSyncFloor(t);
  const phone = await phoneOf('supervisor');
  const { store } = phone;
  const saveAll = (changes) => store.saveAll(phone.user, changes);
  let daysAgo = 400;
  return {
    ...{ floor, phone, phoneOf, store, saveAll },
    async addJob(jobNumber, fields, plan = []) {
      store.clock.now = () => Date.now() - daysAgo * 86_400_000;
      daysAgo -= 1;
      const job = await phone.save('job', 'create', {
        jobNumber,
        partDescription: 'Roll',
        ...fields,
      });
      await saveAll(addingFeatures(job.id, plan));
      return job;
    },
    move: ({ id }, status) => phone.save('jobStatus', 'update', { jobId: id, status, version: 1 }),
    async reachesServer() {
      await phone.sync();
      assert.deepEqual(await phone.counts(), NOTHING_WAITS);
    },
  };
}

const numbersOf = (rows) => rows.map((row) => (row.values ?? row).jobNumber);
const reasonsOf = ({ skipped }) => skipped.map(({ job, reason }) => `${job.jobNumber}: ${reason}`);

test('a list pasted again makes no second card, and updates only what differs', async (t) => {
  const { phone, store, saveAll, move, reachesServer } = await openOffice(t);
  const wps = await phone.save('wps', 'create', { code: 'WPS-114' });
  await phone.save('wps', 'create', { code: 'WPS-9', active: false });
  const compare = (...rows) =>
    compareList(store, readJobRows(tabbed(['Job|Part|Material|WPS|Due', ...rows])));
  const rows = [
    'R-1|Roll|C45|wps 114|2027-03-05',
    'R-2|Roll|C45||',
    'R-3|Roll|||',
    'R-4|Roll||WPS-9|',
    'R-5|Roll||W7|',
  ];
  const first = await compare(...rows);
  assert.deepEqual(
    first.problems.map(({ line, problem }) => [line, problem.slice(0, 21)]),
    [
      [5, 'WPS “WPS-9” is no lon'],
      [6, 'Setup has no WPS “W7”'],
    ],
  );
  const [one, two, three] = await saveAll(creating(first.fresh));
  assert.equal(one.wpsId, wps.id);
  const again = await compare(...rows);
  assert.deepEqual(
    [again.fresh, again.differing, numbersOf(again.same)],
    [[], [], ['R-1', 'R-2', 'R-3']],
  );

  await move(three, 'cancelled');
  const later = await compare('r-1|Roll|||', 'R-2|Roll||WPS-114|2027-04-01', 'R-3|Pin|||');
  assert.deepEqual(numbersOf(later.same), ['r-1']);
  assert.deepEqual(
    later.differing.map(({ differs }) => differs.sort()),
    [['dueDate', 'wpsId']],
  );
  assert.match(later.problems[0].problem, /belongs to a cancelled job/);
  const [updated] = await saveAll(updating(later.differing));
  assert.deepEqual([updated.id, updated.material, updated.dueDate], [two.id, 'C45', '2027-04-01']);
  await reachesServer();
});

test('numbers count on, keeping their zeros and their year', () => {
  const counted = [
    'J-1009',
    '00999',
    'RW-7A',
    '12/2027',
    'A/2027',
    '27-0041',
    'SPARE',
    '9007199254740993',
  ];
  assert.deepEqual(
    counted.map((number) => countedOn(number, 1)),
    ['J-1010', '01000', 'RW-8A', '13/2027', 'A/2028', '27-0042', 'SPARE-2', '9007199254740994'],
  );
});

test('copies pass over numbers in use, and take the plan and WPS but not the serial', async (t) => {
  const { phone, store, saveAll, addJob, reachesServer } = await openOffice(t);
  const wps = await phone.save('wps', 'create', { code: 'WPS-114' });
  const job = await addJob('J-1000', { serialNumber: 'R-1', drawing: 'D-4', wpsId: wps.id }, [
    BARREL,
    BORE,
  ]);
  await addJob('j-1003');
  const numbers = await freeNumbers(store, 'J-1001', 3);
  assert.deepEqual(numbers, ['J-1002', 'J-1004', 'J-1005']);
  const source = { job, wps, plan: (await plansOf(store, [job])).get(job.id) };
  await saveAll(copying(source, numbers, { serialNumber: 'R-09' }, v7));
  await saveAll(copying({ ...source, wps: { ...wps, active: false } }, ['J-1006'], {}, v7));
  await reachesServer();
  const copies = await store.find('job', { jobKey: [...numbers, 'J-1006'] });
  assert.deepEqual(
    copies.map(({ serialNumber, drawing, wpsId }) => [serialNumber, drawing, wpsId]).sort(),
    [['', 'D-4', null], ...['R-09', 'R-10', 'R-11'].map((serial) => [serial, 'D-4', wps.id])],
  );
  for (const plan of (await plansOf(store, copies)).values()) {
    assert.deepEqual(
      plan.map(({ name, stations }) => [name, stations]),
      [
        ['Barrel', 2],
        ['Seal bore', 1],
      ],
    );
  }
  const tooMany = () =>
    copying({ ...source, plan: Array(6).fill(BORE) }, Array(2000).fill('J'), {}, v7);
  assert.throws(tooMany, /12,000 features/);
});

test('an action on many jobs says which it skipped, and why', async (t) => {
  const { phone, store, saveAll, addJob, move, reachesServer } = await openOffice(t);
  const made = [
    await addJob('A-1'),
    await addJob('A-2', { dueDate: '2027-03-05' }, [BARREL]),
    await addJob('A-3', {}, [BORE]),
    await addJob('A-4'),
    await addJob('A-10'),
  ];
  await move(made[2], 'on_hold');
  await move(made[4], 'cancelled');
  const approval = { jobId: made[3].id, stage: 'pre_machining', state: 'done', note: 'On paper' };
  await phone.save('stage', 'update', { ...approval, version: 1 });
  const read = () => jobsWithIds(store, [v7(), ...made.map(({ id }) => id)]);
  const always = ['A-10: Cancelled', 'undefined: Deleted since it was selected'];
  async function act(outcome, done, skipped) {
    assert.deepEqual(
      [numbersOf(outcome.done), reasonsOf(outcome)],
      [done, [...skipped, ...always]],
    );
    await saveAll(outcome.changes);
  }

  await act(
    await givingPlans(store, await read(), () => [BARREL]),
    ['A-1'],
    [
      'A-2: Already has this plan',
      'A-3: Has another plan. Change it on the job',
      'A-4: Its machining is approved, and a plan would reopen that. Add it on the job',
    ],
  );
  await act(
    settingDueDate(await read(), '2027-03-05'),
    ['A-1', 'A-3', 'A-4'],
    ['A-2: Already due on that day'],
  );
  await act(holding(await read(), 'No wire'), ['A-1', 'A-2', 'A-4'], ['A-3: Already on hold']);
  await act(resuming(await read()), ['A-1', 'A-2', 'A-3', 'A-4'], []);
  await reachesServer();
  assert.deepEqual(
    (await read()).slice(0, 4).map(({ status, dueDate }) => `${status} ${dueDate}`),
    ['open', 'open', 'open', 'in_progress'].map((status) => `${status} 2027-03-05`),
  );
  assert.equal((await store.get('stage', stageId(made[3].id, 'pre_machining'))).state, 'done');
});

test('a part is its serial number with its customer, however they are typed', () => {
  const keyOf = ([serialNumber, customer]) => partKeyOf({ serialNumber, customer });
  assert.equal(keyOf(['R-0417', 'Stahl Süd AG']), keyOf(['r 0417', 'STAHL SUD A.G.']));
  const distinct = [
    ['R-417', 'Acme'],
    ['R-417', 'Apex'],
    ['R-417', null],
    ['1-12', 'Acme'],
    ['11-2', 'Acme'],
  ];
  assert.equal(new Set(distinct.map(keyOf)).size, distinct.length);
  for (const serial of [null, '', '-', 'n/a', 'None', 'TBC', '?', '0'])
    assert.equal(keyOf([serial, 'Acme']), null);
});

test('a returning part has its earlier jobs and last plan, found by an index', async (t) => {
  const { phone, store, addJob, reachesServer } = await openOffice(t);
  const roll = { serialNumber: 'R-93', customer: 'Acme' };
  await addJob('H-1', roll, [BORE]);
  const second = await addJob('H-2', roll, [BARREL]);
  await addJob('H-3', roll);
  const others = await addJob('H-4', { ...roll, customer: 'Apex' }, [BORE]);
  const typo = await addJob('H-5', { ...roll, serialNumber: 'R-39' });
  assert.deepEqual(await earlierJobs(store, typo), []);
  await phone.save('job', 'update', { id: typo.id, version: 1, serialNumber: 'r93' });
  await reachesServer();
  const job = await store.get('job', typo.id);
  assert.deepEqual(numbersOf(await earlierJobs(store, job)), ['H-3', 'H-2', 'H-1']);
  assert.deepEqual(numbersOf(await earlierJobs(store, second)), ['H-1']);
  const plans = await lastPlans(store, [job, others]);
  assert.deepEqual(
    [...plans].map(([id, last]) => [id, last.job.jobNumber, last.plan[0].name]),
    [[job.id, 'H-2', 'Barrel']],
  );
  const asked = phone.sqlite.database.prepare(
    'EXPLAIN QUERY PLAN SELECT * FROM jobs WHERE partKey IS ?',
  );
  assert.match(asked.get('').detail, /USING INDEX jobs_partKey/);
});

test('wear is the metal lost since each feature was last finished', async (t) => {
  const { store, saveAll, addJob } = await openOffice(t);
  async function measure(job, phase, sizes) {
    const { spots } = (await readSheets(store, job.id, phase)).sheet;
    const payloadOf = (size, n) => ({
      ...spotFields(spots[n], phase),
      ...readMeasured(size, spots[n].requirement),
    });
    await saveAll(
      sizes.map((size, n) => ({ entity: 'dimension', op: 'create', payload: payloadOf(size, n) })),
    );
  }
  let visit = 0;
  async function shown(plan, sizes, earlier) {
    const part = { serialNumber: `R-${++visit}` };
    for (const [n, [oldPlan, finished]] of earlier.entries()) {
      await measure(await addJob(`W${visit}-${n}`, part, oldPlan), 'post', finished);
    }
    const job = await addJob(`W${visit}`, part, plan);
    await measure(job, 'pre', sizes);
    const sheets = {
      ...(await readSheets(store, job.id, 'pre')),
      visits: await finishedBefore(store, job),
    };
    return sheets.sheet.lines.map((line) => {
      const current = currentOfLine(line);
      const lines = wearLines(wearOf(sheets, line.feature, current), current);
      return lines.map(({ label, text }) => `${label}: ${text}`).join('; ');
    });
  }

  const both = [
    [BARREL, BORE],
    ['300.10', '299.90', '90.02'],
  ];
  assert.deepEqual(await shown([BORE, BARREL], ['90.14', '298.20', '298.10'], [both]), [
    'Finished on W1-0: 90.02 mm; Wear since, on diameter: 0.12 mm',
    'Finished on W1-0: 299.90 mm to 300.10 mm; Wear since, on diameter: Up to 1.9 mm',
  ]);
  const once = { ...BARREL, name: ' barrel', stations: 1 };
  assert.deepEqual(await shown([once, BORE], ['298.5'], [both, [[BARREL], ['299', '299.2']]]), [
    'Finished on W2-1: 299 mm to 299.2 mm; Wear since, on diameter: 0.6 mm',
    'Finished on W2-0: 90.02 mm',
  ]);
  assert.deepEqual(await shown([BORE, { ...BARREL, kind: 'bore' }], ['89.98'], [both]), [
    'Finished on W3-0: 90.02 mm; Change since: −0.04 mm',
    '',
  ]);
  const journal = (balloon) => ({ ...BORE, name: 'Journal', kind: 'outside', balloon });
  assert.deepEqual(
    await shown(['2', '3'].map(journal), [], [[['1', '2'].map(journal), ['90.1', '90.2']]]),
    ['Finished on W4-0: 90.2 mm', ''],
  );
});
