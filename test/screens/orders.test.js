// Pasting a job list, acting on the selection, copying a job, and a part that comes back.
import { act, screen, waitFor } from 'expo-router/testing-library';
import { saveAll } from '../../stores/saving.js';
import { currentShift } from '../../stores/sessionStore.js';
import { readJob } from '../support/jobWork.js';
import { tabbed } from '../support/pastes.js';
import {
  arriveAt,
  goTo,
  openApp,
  phone,
  restartApp,
  setOnline,
  shop,
  sync,
  tap,
  typeInto,
} from '../support/screens/app.js';

const BARREL = { name: 'Barrel', kind: 'outside', callout: 'Ø300 ±3' };

async function paste(...rows) {
  phone.clipboard = tabbed(rows);
  await tap('Paste from the clipboard');
}

async function jobNumbered(number) {
  await sync();
  return (await (await shop.as('supervisor')).get(`/jobs?number=${number}`)).jobs[0];
}

test('a list asks what it cannot tell, saves offline, and updates only when asked', async () => {
  await openApp('supervisor', { at: '/jobs' });
  await setOnline(false);
  await tap('Paste a job list');
  await paste('Job|Part|Date', 'A-1|Roll|03/04/2099', 'A-2|Roll|04/04/2099', 'A-3|Pin|ASAP');
  await tap('Due dates');
  await screen.findByText(/the day and the month cannot be told apart/);
  await tap('Day first', 'radio');
  await screen.findByText('3 Apr 2099');
  await screen.findByText(/^The due date “ASAP” is not a date/);
  await restartApp({ at: '/paste-jobs' });
  await tap('Create 2 jobs');
  await screen.findByText('2 selected');

  await setOnline(true);
  await goTo('/paste-jobs');
  await paste('Job|Part|Date', 'a-1|Roll|05/04/2099', 'A-2|Roll|04/04/2099', 'A-3|Pin|');
  await screen.findByText('Due date: 3 Apr 2099 → 5 Apr 2099');
  await screen.findByText('1 row has its card already');
  await tap('Create 1 job');
  await screen.findByText('1 selected');
  expect(await jobNumbered('A-1')).toMatchObject({ dueDate: '2099-04-03' });

  await goTo('/paste-jobs');
  await paste('Job|Part|Date', 'A-1|Roll|05/04/2099');
  await tap('Update 1 card', 'switch');
  await tap('Update 1 job');
  await arriveAt('/jobs');
  expect(await jobNumbered('A-1')).toMatchObject({ jobNumber: 'A-1', dueDate: '2099-04-05' });
});

test('an order that another device entered first is discarded at once, but for its work', async () => {
  await openApp('supervisor', { at: '/paste-jobs' });
  await setOnline(false);
  const numbers = ['A-1', 'A-2', 'A-3'];
  await paste('Job|Part', ...numbers.map((number) => `${number}|Roll`));
  await tap('Create 3 jobs');
  await screen.findByText('3 selected');
  const [planned, , worked] = await currentShift().store.find('job');
  const entry = (entity, payload) => ({ entity, op: 'create', payload });
  await act(() =>
    saveAll([
      entry('planFeature', { ...BARREL, jobId: planned.id }),
      entry('deposition', { jobId: worked.id, point: 'P1', thicknessMm: 3 }),
    ]),
  );
  for (const jobNumber of numbers) await shop.addJob({ jobNumber });
  await setOnline(true);
  await sync();
  await goTo('/profile');
  await tap('Discard these 2 jobs');
  await tap('Discard all');
  await waitFor(() => expect(screen.getAllByTestId('unsent-change')).toHaveLength(2));
  await screen.findByText('P1');
});

test('selected jobs get a pasted plan, a due date and a hold, and the skipped are named', async () => {
  const boss = await shop.as('supervisor');
  const job = await shop.addJob({ jobNumber: 'A-1' });
  const gone = await shop.addJob({ jobNumber: 'A-2' });
  await openApp('supervisor', { at: '/jobs' });
  await tap('Select jobs');
  await tap('Select all');
  await screen.findByText('2 selected');
  await boss.post(`/jobs/${gone.id}/status`, { status: 'cancelled', version: 1 });
  await sync();

  await tap('Plan');
  await tap(/^Paste a plan/);
  await paste('Feature|Requirement', 'Barrel|300 h9');
  await tap('Add 1 feature');
  await screen.findByText('1 job given a plan');
  await screen.findByText('1 job skipped');
  expect(screen.getAllByText('A-2')).not.toHaveLength(0);
  await tap('Close');
  await arriveAt('/jobs');

  await tap('Due date');
  await tap('Set due date');
  await screen.findAllByText(/Required$/);
  await tap(/Today$/i);
  await tap('Set due date');
  await screen.findByText(/^1 job due /);
  await tap('Close');
  await tap('Hold');
  await tap('Machine down');
  await tap('Put on hold');
  await tap('Close');
  await sync();
  expect(await readJob(shop, job)).toMatchObject({
    ...{ status: 'on_hold', dueDate: expect.any(String) },
    planFeatures: [{ name: 'Barrel' }],
  });
  await tap('Hold');
  await tap('Resume');
  await screen.findByText('1 job resumed');
});

test('copies count on past numbers in use, and a typed one that is in use is refused', async () => {
  const job = await shop.addJob({ jobNumber: 'A-08', serialNumber: 'R-1', dueDate: '2020-01-01' });
  await (await shop.as('supervisor')).post(`/jobs/${job.id}/plan-features`, BARREL);
  await shop.addJob({ jobNumber: 'A-10' });
  await openApp('supervisor', { at: `/job/${job.id}` });
  await tap('Copy job');
  await typeInto('Copies', '3');
  await screen.findByText('A-09 to A-12');
  await typeInto('First job number', 'a-10');
  await tap('Create 3 jobs');
  await screen.findAllByText(/a-10 is already in use/);
  await typeInto('First job number', 'A-09');
  await tap('Create 3 jobs');
  await screen.findByText('3 selected');
  expect(await jobNumbered('A-12')).toMatchObject({
    ...{ serialNumber: '', dueDate: null },
    planFeatures: [{ name: 'Barrel' }],
  });
});

test('a roll that returns lists its last job, takes its plan, and shows its wear', async () => {
  const boss = await shop.as('supervisor');
  const last = await shop.addJob({ jobNumber: 'A-1', customer: 'Acme', serialNumber: 'R-93' });
  await boss.post(`/jobs/${last.id}/plan-features`, BARREL);
  const size = { feature: 'Barrel', callout: BARREL.callout };
  await boss.post(`/jobs/${last.id}/dimensions`, { ...size, phase: 'post', measuredMm: 300.1 });
  await openApp('supervisor', { at: '/job/new' });
  const card = {
    'Job number': 'A-2',
    'Part description': 'Roll',
    Customer: 'ACME',
    'Serial number': 'r93',
  };
  for (const [label, text] of Object.entries(card)) await typeInto(label, text);
  await screen.findByText(/^A-1 has this serial number too/);
  await tap('Save');
  await tap('Open job');
  await screen.findByText('Earlier jobs on this part');
  await tap(/^Use the plan of A-1/);
  await waitFor(() => expect(screen.queryByText('Use the plan of A-1')).toBeNull());

  const { id } = await jobNumbered('A-2');
  await boss.post(`/jobs/${id}/dimensions`, { ...size, phase: 'pre', measuredMm: 298.4 });
  await sync();
  await tap(/^Pre-machining,/);
  await screen.findByText('Finished on A-1');
  await screen.findByText('1.7 mm');
});
