// Acceptance checks 1, 2, 3, 4 and 11, on the real routes, store and sync.
import * as Linking from 'expo-linking';
import { screen, waitFor } from 'expo-router/testing-library';
import {
  arriveAt,
  goTo,
  openApp,
  pathname,
  phone,
  scanCodes,
  setAppState,
  shop,
  sync,
  tap,
  typeInto,
} from '../support/screens/app.js';

async function createJobAndShowLabel() {
  await openApp('supervisor', { at: '/jobs' });
  await tap('Create');
  await typeInto('Job number', 'J-1001');
  await typeInto('Part description', 'Valve body');
  await tap('Save');
  await tap('Show QR label');
  await arriveAt('/labels');
  const code = await screen.findByRole('img', { name: 'QR code of J-1001' });
  return code.findByProps({ ecl: 'H' }).props.value;
}

test('1. Empty start', async () => {
  await openApp('supervisor', { at: '/jobs' });
  expect(await screen.findByText('No job cards yet')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Create' })).toBeEnabled();
});

test('2. Create and print label', async () => {
  await createJobAndShowLabel();
  await tap('Print');
  await waitFor(() => expect(phone.printed).toHaveLength(1));
  // 100 x 50 mm, in points.
  expect(phone.printed[0]).toMatchObject({ width: 283, height: 142 });
  expect(phone.printed[0].html).toContain('>J-1001<');
  await tap('Share PDF');
  await waitFor(() => expect(phone.shared).toMatchObject([{ uri: 'cache/Label-J-1001.pdf' }]));
  await tap('Back');
  expect(await screen.findByRole('button', { name: /^J-1001, Valve body, Open,/ })).toBeVisible();
});

test('3. Scan a known card', async () => {
  const payload = await createJobAndShowLabel();
  await sync();
  await openApp('operator');
  await scanCodes(payload);
  await arriveAt(`/job/${payload.slice('WJ1:'.length)}`);
  expect(await screen.findByRole('heading', { name: 'J-1001' })).toBeVisible();
  expect(phone.buzzes).toEqual(['tick']);
});

test('4. Scan an unknown code', async () => {
  await openApp('operator');
  await scanCodes('https://example.com/catalogue');
  expect(await screen.findByText('No job card matches this code')).toBeVisible();
  expect(phone.requests.filter((request) => request.startsWith('GET /jobs/'))).toEqual([]);
  expect(pathname()).toBe('/');
});

test('11. Camera denied', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const job = await shop.addJob();
  await openApp('operator', { camera: { permission: 'undetermined', answer: 'denied' } });
  expect(await screen.findByText(/camera is needed to read the QR code/)).toBeVisible();
  await tap('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
  await typeInto('Type job number', 'J-1001', { enter: true });
  await arriveAt(`/job/${job.id}`);
  expect(await screen.findByRole('heading', { name: 'J-1001' })).toBeVisible();

  await tap('Back');
  await goTo('/');
  await setAppState('background');
  phone.camera.permission = 'granted';
  await setAppState('active');
  expect(await screen.findByTestId('camera')).toBeOnTheScreen();
});
