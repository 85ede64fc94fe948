// Several people on one phone: whose name the work goes under, and how it gets out.
import { screen, waitFor } from '@testing-library/react-native';
import { useQueue } from '../../stores/queueStore.js';
import { useSession } from '../../stores/sessionStore.js';
import { saveAll } from '../../stores/saving.js';
import {
  arriveAt,
  goTo,
  openApp,
  phone,
  restartApp,
  setAppState,
  setOnline,
  shop,
  sync,
  tap,
  typeInto,
} from '../support/screens/app.js';
import {
  holderIs,
  keyPin,
  openSharedPhone,
  openSwitch,
  PINS,
  switchTo,
} from '../support/screens/sharing.js';

const valueOf = async (label) => (await screen.findByLabelText(label)).props.value;

async function openJob() {
  const office = await shop.as('supervisor2');
  const job = await shop.addJob();
  const form = `/job/${job.id}/entry/deposition`;
  const users = async () => (await office.get('/users')).users;
  const userOf = async (who) => (await users()).find(({ email }) => email === `${who}@shop.test`);
  return {
    job,
    office,
    form,
    userOf,
    async addPoint(point) {
      await goTo(`/job/${job.id}/stage/deposition`);
      await goTo(form);
      await typeInto('Point', point);
      await typeInto('Thickness', '3');
      await tap('Save');
      await screen.findByText(point);
    },
    async authors() {
      const names = new Map((await users()).map(({ id, name }) => [id, name]));
      const { depositions } = await office.get(`/jobs/${job.id}`);
      return depositions
        .map(({ point, createdBy }) => `${point} by ${names.get(createdBy)}`)
        .sort();
    },
    async change(who, changes) {
      const { id, version } = await userOf(who);
      await office.put(`/users/${id}`, { version, ...changes });
    },
  };
}

test('a phone with one user shows no name, no lock and no PIN', async () => {
  await openApp('operator', { at: '/profile' });
  await screen.findByText('Share this device');
  expect(screen.queryByLabelText(/^Recording as/)).toBeNull();
  expect(screen.queryByText('Change my PIN')).toBeNull();
  await restartApp();
  await screen.findByText('Type job number');
});

test('offline, people switch by name and PIN, and every queue goes out while the phone is locked', async () => {
  const { job, addPoint, authors, office } = await openJob();
  await openSharedPhone('supervisor', 'inspector');
  await setOnline(false);
  await addPoint('Crown');
  await switchTo('supervisor');
  await arriveAt('/');
  await addPoint('Root');
  // It builds on the inspector's unsent entry, which is no cause for a warning.
  await tap('Approve');
  await tap('Approve stage');
  await screen.findByText('Reopen');
  expect(screen.queryByText(/waits for a colleague/)).toBeNull();

  await restartApp();
  await screen.findByText('Who is recording?');
  await setOnline(true);
  await waitFor(async () => {
    const { stages } = await office.get(`/jobs/${job.id}`);
    expect(stages.find(({ stage }) => stage === 'deposition').state).toBe('done');
  });
  expect(await authors()).toEqual(['Crown by Inspector', 'Root by Supervisor']);
  const { history } = await office.get(`/jobs/${job.id}`);
  expect(history.map(({ action }) => action)).not.toContain('sent_late');
});

test('a half-typed form stays its author’s, who comes back to it', async () => {
  const { form, authors, userOf } = await openJob();
  await openSharedPhone('supervisor', 'inspector');
  await goTo(form);
  await typeInto('Point', 'Half typed');
  await openSwitch();
  await tap('Lock');
  await tap('Inspector');
  await keyPin(PINS.inspector);
  expect(await valueOf('Point')).toBe('Half typed');

  await switchTo('supervisor');
  await arriveAt('/');
  await goTo(form);
  expect(await valueOf('Point')).toBe('');
  const theirDraft = `${(await userOf('inspector')).id}/deposition`;
  await expect(saveAll([], theirDraft)).rejects.toThrow('changed hands');

  await switchTo('inspector');
  await goTo(form);
  expect(await valueOf('Point')).toBe('Half typed');
  expect(await authors()).toEqual([]);
});

test('a role that changes or ends is noticed while someone else holds the phone', async () => {
  const { addPoint, authors, change } = await openJob();
  await openSharedPhone('supervisor', 'inspector');
  await change('supervisor', { role: 'inspector' });
  await change('operator', { role: null });
  await setAppState('active');
  await openSwitch();
  await screen.findByText('No access');
  await waitFor(() => expect(screen.queryAllByText('Supervisor')).toHaveLength(1));
  await tap('Cancel');
  await addPoint('Crown');
  await sync();
  expect(await authors()).toEqual(['Crown by Inspector']);

  await setOnline(false);
  await openSwitch();
  await tap('Operator');
  await keyPin(PINS.operator);
  await screen.findByText('Ask your supervisor for access');
  await tap('Switch person');
  await tap('Supervisor');
  await keyPin(PINS.supervisor);
  await holderIs('supervisor');
  await goTo('/jobs');
  await screen.findByText('J-1001');
  expect(screen.queryByText('Create')).toBeNull();
});

test('one person’s ended session keeps their work, and disturbs nobody else', async () => {
  const { addPoint, authors, change } = await openJob();
  await openSharedPhone('supervisor', 'inspector');
  await setOnline(false);
  await addPoint('Crown');
  await switchTo('supervisor');
  await addPoint('Root');
  await tap('Approve');
  await tap('Approve stage');
  await screen.findByText('Reopen');
  await change('inspector', { email: 'qc@shop.test' });
  await setOnline(true);
  await sync();
  await screen.findAllByText(/waits for a colleague/);
  expect(await authors()).toEqual(['Root by Supervisor']);
  await holderIs('supervisor');
  expect(useQueue.getState()).toMatchObject({ error: null, reachable: true });

  await openSwitch();
  await screen.findByText('Must sign in again');
  await tap('Inspector');
  await tap('Sign in again');
  await typeInto('E-mail address', 'qc@shop.test');
  await tap('I have a code');
  await typeInto('Code', '123456');
  await tap('Sign in');
  await screen.findByText('Choose a PIN of 4 digits');
  await waitFor(async () => expect(await authors()).toContain('Crown by Inspector'));
});

test('Setup lists the phone with its people, polls write no report, and a lost one is signed out', async () => {
  const { office } = await openJob();
  const listed = async () =>
    (await office.get('/devices')).devices.find(({ name }) => name !== null);
  await openSharedPhone('inspector');
  await waitFor(async () =>
    expect(await listed()).toMatchObject({
      unsent: 0,
      users: [{ name: 'Inspector' }, { name: 'Operator' }],
    }),
  );
  phone.requests.length = 0;
  for (let poll = 0; poll < 3; poll += 1) await sync();
  expect(phone.requests).not.toContain('PUT /me/device');

  await office.post(`/devices/${(await listed()).id}/sign-out`);
  await screen.findByText('Your session has ended');
  await waitFor(() => expect(useSession.getState().people.filter(({ api }) => api)).toEqual([]));
  await tap('Back');
  expect(await screen.findAllByText('Must sign in again')).toHaveLength(2);
});

test('a supervisor signs out another device, and is told what waits on it', async () => {
  const lost = await shop.as('operator');
  const id = '0b6f6f0e-5a0c-4a53-9a55-3f1d6c1f7b10';
  await lost.put('/me/device', { id, name: 'Bay 2', release: '0.2.0', unsent: 3 });
  await openApp('supervisor', { at: '/devices' });
  await screen.findByText('3 unsent');
  await tap('Sign out Operator on Bay 2');
  await screen.findByText(/It holds 3 unsent changes/);
  await tap('Sign out');
  await screen.findByText('Device signed out');
  await expect(lost.get('/me')).rejects.toMatchObject({ status: 401 });
});
