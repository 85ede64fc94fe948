// What goes wrong with scanners in the field, and typing a number instead.
import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { screen, waitFor } from 'expo-router/testing-library';
import { FOREIGN_WAIT_MS } from '../../hooks/useCardReader.js';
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
