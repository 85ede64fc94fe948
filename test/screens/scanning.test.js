// What goes wrong with scanners in the field, and typing a number instead.
import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { DOUBLE_TAP_MS } from '../../components/kit/doubleTap.js';
import { FOREIGN_WAIT_MS } from '../../hooks/useCardReader.js';
import { useSession } from '../../stores/sessionStore.js';
import {
  arriveAt,
  goBack,
  goTo,
  openApp,
  pathname,
  phone,
  scanCodes,
  setAppState,
  setOnline,
  shop,
  sync,
  tap,
  typeInto,
} from '../support/screens/app.js';

const NO_JOB = 'No job card matches this code';
const lookUps = (id) => phone.requests.filter((request) => request === `GET /jobs/${id}`);
const cameraStops = () => waitFor(() => expect(phone.camera.view).toBeNull());

test('the camera runs only on Scan and in front, and two cards open in turn', async () => {
  const jobs = [await shop.addJob(), await shop.addJob({ jobNumber: 'J-1002' })];
  await openApp('operator');
  await tap('Torch', 'switch');
  await waitFor(() => expect(phone.camera.view.enableTorch).toBe(true));
  await setAppState('background');
  await cameraStops();
  await setAppState('active');
  await goTo('/jobs');
  await cameraStops();
  await goTo('/');
  for (const job of jobs) {
    await scanCodes(job.qrPayload);
    await arriveAt(`/job/${job.id}`);
    await cameraStops();
    await goBack();
  }
});

test('repeated reads open one screen, and a card still in view stays shut', async () => {
  const { id, qrPayload } = await shop.addJob();
  await openApp('operator');
  await screen.findByTestId('camera');
  const { onBarcodeScanned } = phone.camera.view;
  await scanCodes(...Array(10).fill(qrPayload));
  await arriveAt(`/job/${id}`);
  await goBack();
  await arriveAt('/');
  await scanCodes(qrPayload);
  await screen.findByRole('button', { name: 'Open again' });
  expect(pathname()).toBe('/');

  await goTo('/profile');
  await cameraStops();
  onBarcodeScanned({ data: qrPayload });
  await pause(100);
  expect(pathname()).toBe('/profile');
  expect(phone.buzzes).toEqual(['tick']);
});

test('among several codes the job opens once, and no error shows', async () => {
  const { id, qrPayload } = await shop.addJob();
  await openApp('operator');
  await scanCodes('4006381333931', qrPayload, 'https://example.com');
  await arriveAt(`/job/${id}`);
  await pause(2 * FOREIGN_WAIT_MS);
  await goBack();
  await arriveAt('/');
  expect(screen.queryByText(NO_JOB)).toBeNull();
  expect(phone.buzzes).toEqual(['tick']);
});

test('a code that the server does not know is asked about once, and scanning goes on', async () => {
  const job = await shop.addJob();
  const id = randomUUID();
  await openApp('operator');
  await scanCodes(`WJ1:${id}`, `WJ1:${id}`);
  await screen.findByText(NO_JOB);
  await scanCodes(`WJ1:${id}`);
  expect(lookUps(id)).toHaveLength(1);
  await scanCodes(job.qrPayload);
  await arriveAt(`/job/${job.id}`);
});

test('offline, a cached job opens and another is not available until the phone reconnects', async () => {
  const cached = await shop.addJob();
  await openApp('operator');
  await setOnline(false);
  const later = await shop.addJob({ jobNumber: 'J-1002' });
  await scanCodes(cached.qrPayload);
  await screen.findByRole('heading', { name: 'J-1001' });
  await goBack();
  await scanCodes(later.qrPayload);
  await screen.findByText('Job not available offline');
  await setOnline(true);
  await tap('Try again');
  await arriveAt(`/job/${later.id}`);
});

test('a typed number ignores case and spaces, finds a closed job, and takes a whole code', async () => {
  const job = await shop.addJob();
  const supervisor = await shop.as('supervisor');
  await supervisor.post(`/jobs/${job.id}/status`, {
    status: 'cancelled',
    version: 1,
    note: 'Void',
  });
  await openApp('operator');
  for (const typed of [' j - 1001 ', job.qrPayload.toUpperCase()]) {
    await tap('Type job number');
    await typeInto('Job number', typed, { enter: true });
    await arriveAt(`/job/${job.id}`);
    await goBack();
    await arriveAt('/');
  }
  await tap('Type job number');
  await typeInto('Job number', 'J-9', { enter: true });
  await screen.findByText(NO_JOB);
  await typeInto('Job number', '100');
  await tap('J-1001, Valve body');
  await arriveAt(`/job/${job.id}`);
});

test('a scanner with the wrong layout opens the job, and a foreign code asks nobody', async () => {
  const job = await shop.addJob();
  await openApp('operator', { at: '/job-number' });
  // Asking the server would now give "Job not available offline".
  await setOnline(false);
  for (const foreign of ['https://example.com/a', `WJ2Ö${job.id}-7`, 'WJ1:0123']) {
    await typeInto('Job number', foreign, { enter: true });
    await screen.findByText(NO_JOB);
    expect(screen.getByLabelText('Job number').props.value).toBe('');
  }
  await typeInto('Job number', `WJ1Ö${job.id.replaceAll('-', 'ß')}`, { enter: true });
  await arriveAt(`/job/${job.id}`);
});

test('an unseen mark of direction neither hides a job nor turns its number round', async () => {
  await shop.addJob({ jobNumber: 'J-\u202E1002' });
  await openApp('operator', { at: '/job-number' });
  await typeInto('Job number', 'J-1002', { enter: true });
  await screen.findByRole('heading', { name: 'J-1002' });
});

test('of two taps that a busy phone hands over late, only the first acts', async () => {
  await openApp('operator');
  const torch = await screen.findByRole('switch', { name: 'Torch' });
  const touch = (timestamp, pageX) =>
    act(async () => fireEvent.press(torch, { nativeEvent: { timestamp, pageX, pageY: 80 } }));
  await touch(1000, 40);
  await pause(DOUBLE_TAP_MS);
  await touch(1200, 50);
  expect(torch).toBeChecked();
  await touch(1000 + DOUBLE_TAP_MS, 40);
  expect(torch).not.toBeChecked();
});

test('a job opened before is one tap away', async () => {
  const job = await shop.addJob();
  await openApp('operator');
  await scanCodes(job.qrPayload);
  await arriveAt(`/job/${job.id}`);
  await screen.findByRole('heading', { name: 'J-1001' });
  await goBack();
  await tap('J-1001, Valve body');
  await arriveAt(`/job/${job.id}`);
});

// Takes a table away for a while, as a failing disk might.
async function withoutTable(table, work) {
  const { write } = useSession.getState().shift.store.connection;
  await write((tx) => tx.run(`ALTER TABLE ${table} RENAME TO away`));
  await work();
  await write((tx) => tx.run(`ALTER TABLE away RENAME TO ${table}`));
}

test('recent jobs that cannot be read say so, and come back on another try', async () => {
  const job = await shop.addJob();
  await openApp('operator');
  await scanCodes(job.qrPayload);
  await screen.findByText('Job card created');
  await withoutTable('jobs', async () => {
    await goBack();
    await screen.findByText('Recent jobs could not be read');
  });
  await tap('Recent jobs could not be read. Try again');
  await screen.findByRole('button', { name: 'J-1001, Valve body' });

  await withoutTable('jobs', async () => {
    await tap('Type job number');
    await screen.findByText(/no such table/);
    expect(screen.getByText('Recent jobs could not be read')).toBeVisible();
  });
  await tap('Try again');
  await screen.findByText('Recently opened');
});

test('suggestions that cannot be read say so, and keep what was typed', async () => {
  const job = await shop.addJob();
  await openApp('operator', { at: '/job-number' });
  await withoutTable('jobs', async () => {
    await typeInto('Job number', '100');
    await screen.findByText('Matching jobs could not be read');
  });
  await tap('Try again');
  await screen.findByText('Matching jobs');
  expect(screen.getByLabelText('Job number').props.value).toBe('100');
  await tap('J-1001, Valve body');
  await arriveAt(`/job/${job.id}`);
});

test('a scanned card shows its WPS at once, and follows later changes', async () => {
  const supervisor = await shop.as('supervisor');
  const wps = await supervisor.add('/setup/wps', { code: 'WPS-114', ampsMin: 120, ampsMax: 160 });
  const job = await shop.addJob({ wpsId: wps.id });
  await openApp('operator');
  await scanCodes(job.qrPayload);
  await screen.findByRole('heading', { name: 'J-1001' });
  expect(screen.getByText('WPS-114')).toBeVisible();
  await screen.findByRole('button', { name: 'Deposition thickness, Pending' });

  await supervisor.put(`/setup/wps/${wps.id}`, { version: wps.version, code: 'WPS-115' });
  await sync();
  await screen.findByText('WPS-115');
  const point = { point: 'Crown', thicknessMm: 3.1, requiredMinMm: 3 };
  await supervisor.add(`/jobs/${job.id}/depositions`, point);
  await sync();
  await screen.findByRole('button', { name: 'Deposition thickness, In progress' });
});
