// Job Detail: its header, timeline, carry-on button, status moves, history and deletion.
import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { addEntry, addJobWithWps, approve, readJob } from '../support/jobWork.js';
import {
  arriveAt,
  goBack,
  goTo,
  openApp,
  setOnline,
  shop,
  sync,
  tap,
} from '../support/screens/app.js';
import {
  button,
  fillIn,
  onServer,
  openJob,
  saveForm,
  see,
  seeGone,
} from '../support/screens/jobCard.js';

const POINT = { point: 'Crown', thicknessMm: 2.5, requiredMinMm: 3 };

test('shows the card, and follows a colleague’s work on the timeline', async () => {
  const card = { material: 'C45', customerRef: 'PO 77', dueDate: '2020-03-01' };
  const job = await addJobWithWps(shop, card);
  await openJob('operator', job);
  await screen.findByRole('heading', { name: 'J-1001' });
  for (const text of ['Valve body', 'C45', 'PO 77', 'WPS-7', '1 Mar 2020', 'Overdue', 'Open']) {
    await see(text);
  }
  expect(screen.getAllByRole('button', { name: /, Pending$/ })).toHaveLength(9);
  expect(button(/Edit job|Show QR label|Delete job/)).toBeNull();

  await approve(shop, job, ['pre_machining']);
  await addEntry(shop, 'inspector', job, 'depositions', POINT);
  await sync();
  await see('1 point, 1 below minimum');
  expect(button('Pre-machining, Done')).not.toBeNull();
  expect(button('Deposition thickness, In progress')).not.toBeNull();
});

test('the carry-on button says whose turn it is', async () => {
  const job = await shop.addJob();
  await approve(shop, job, ['pre_machining']);
  await openJob('operator', job);
  await see('Waiting for an inspector');
  expect(button('View: DP report')).not.toBeNull();

  await openJob('inspector', job);
  await tap('Start: DP report');
  await arriveAt(`/job/${job.id}/stage/dp`);
});

test('an operator holds and resumes, and is offered nothing else', async () => {
  const job = await shop.addJob();
  await openJob('operator', job);
  await tap('Change Status');
  await see('Start work');
  expect(button(/ready|^Dispatch$|Cancel job/)).toBeNull();
  await tap('Put on hold');
  await tap('Machine down');
  await tap('Put on hold');
  await see('This job is on hold');
  await see('Machine down');
  expect((await onServer(job)).status).toBe('on_hold');

  await tap('Change Status');
  await tap('Resume');
  await see('On hold → Open');
  expect((await onServer(job)).status).toBe('open');
});

test('a blocked move says why, and a move made offline waits for the server', async () => {
  const job = await shop.addJob();
  await approve(shop, job, ['pre_machining', 'dp', 'welding_line', 'wps_readings', 'deposition']);
  await openJob('supervisor', job);
  await setOnline(false);
  await tap('Change Status');
  await see('Not done yet: Heat treatment, Post-machining');
  expect(button('Mark ready for dispatch')).toBeDisabled();
  await tap('Cancel job');
  await fillIn({ Note: 'Scrapped' });
  await tap('Cancel job');
  await see('Waiting for the server');
  await see('This job is cancelled and read-only');

  await setOnline(true);
  await seeGone('Waiting for the server');
  expect((await readJob(shop, job)).status).toBe('cancelled');
});

test('the history keeps old and new values, and reads on as it is scrolled', async () => {
  const job = await shop.addJob();
  const inspector = await shop.as('inspector');
  const { id } = await addEntry(shop, 'inspector', job, 'depositions', POINT);
  const edits = Array.from({ length: 60 }, (_, n) => ({
    ...{ id: randomUUID(), entity: 'deposition', op: 'update' },
    payload: { id, jobId: job.id, version: n + 1, thicknessMm: n + 1 },
  }));
  await inspector.post('/changes', { changes: edits });
  await inspector.delete(`/jobs/${job.id}/depositions/${id}?version=61`);

  await openJob('operator', job);
  await see('Deposition point deleted');
  await see('Point: Crown');
  await see('Thickness: 59 mm → 60 mm');
  await see(new RegExp(`^${inspector.user.name} · Today`));
  await tap('Show all 63 events');
  const list = await screen.findByLabelText('History');
  await screen.findByText('Thickness: 54 mm → 55 mm');
  const loaded = () => screen.UNSAFE_getAllByProps({ 'aria-label': 'History' })[0].props.data;
  expect(loaded()).toHaveLength(50);
  fireEvent(list, 'endReached');
  await waitFor(() => expect(loaded()).toHaveLength(63));
  expect(loaded().at(-1).action).toBe('job_created');
});

test('a supervisor reaches the label and edits the card, and the history keeps the old value', async () => {
  const job = await shop.addJob();
  await openJob('supervisor', job);
  await tap('Show QR label');
  await see('QR label');
  await goBack();
  await tap('Edit job');
  await saveForm({ 'Part description': 'Pump casing' });
  await see('Part description: Valve body → Pump casing');
});

test('a supervisor deletes an empty open job, but only after confirming', async () => {
  const job = await shop.addJob();
  const begun = await shop.addJob({ jobNumber: 'J-1002' });
  await addEntry(shop, 'inspector', begun, 'depositions', POINT);
  await openJob('supervisor', begun);
  await see('Open → In progress');
  expect(button('Delete job')).toBeNull();

  await goTo(`/job/${job.id}`);
  await tap('Delete job');
  await see('Delete J-1001?');
  await tap('Cancel');
  expect((await onServer(job)).id).toBe(job.id);
  await tap('Delete job');
  await tap('Delete job');
  await see('J-1001 deleted');
  await expect(onServer(job)).rejects.toMatchObject({ status: 404 });
});

test('a link to a job that is not on the phone says why', async () => {
  await openApp('operator', { at: '/job/nonsense' });
  await see('No job card matches this code');

  await setOnline(false);
  const job = await shop.addJob();
  await goTo(`/job/${job.id}`);
  await see('Job not available offline');
  await setOnline(true);
  await see('Valve body');
});
