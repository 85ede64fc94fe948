// Profile: stuck and refused changes, signing out, and settings.
import { screen, waitFor, within } from '@testing-library/react-native';
import { save, saveAll } from '../../stores/saving.js';
import { useSession } from '../../stores/sessionStore.js';
import { heatShop } from '../support/heatShop.js';
import {
  openApp,
  phone,
  restartApp,
  setOnline,
  shop,
  sync,
  tap,
  typeInto,
} from '../support/screens/app.js';
import { onServer, queueShows } from '../support/screens/jobCard.js';

const addMachine = (name) => save({ entity: 'machine', op: 'create', payload: { name } });
const cardShows = (words) =>
  waitFor(() => within(screen.getByTestId('unsent-change')).getByText(words));
const noCards = () =>
  waitFor(() => expect(screen.queryAllByTestId('unsent-change')).toHaveLength(0));

beforeEach(() => openApp('supervisor', { at: '/profile' }));

test('a change is shown as stuck after five tries, and "Sync now" still sends it', async () => {
  await shop.set({ fail: true });
  await addMachine('SAW 1');
  for (let tries = 0; tries < 5; tries += 1) await sync();
  await cardShows('Stuck');
  await cardShows('SAW 1');

  await shop.set({ fail: false });
  await tap('Sync now');
  await queueShows(0);
  await noCards();
});

test('a change waits while the server drops connections, and goes once it answers', async () => {
  await shop.set({ offline: true });
  await addMachine('SAW 1');
  await cardShows('Waiting for the server to be in reach');
  await queueShows(1);

  await shop.set({ offline: false });
  await tap('Sync now');
  await queueShows(0);
  const { machines } = await (await shop.as('supervisor2')).get('/setup');
  expect(machines).toMatchObject([{ name: 'SAW 1' }]);
});

test('a refused change keeps its values until it is discarded', async () => {
  await shop.set({ conflict: true });
  await addMachine('SAW 1');
  await cardShows('Updated by someone else — review');
  await tap('Discard');
  await tap('Cancel');
  await cardShows('SAW 1');

  await tap('Discard');
  await screen.findByText('Discard this change?');
  await tap('Discard');
  await noCards();
});

test('a job whose number was taken meanwhile is renumbered, and keeps its id and entries', async () => {
  await setOnline(false);
  const { id } = await save({
    entity: 'job',
    op: 'create',
    payload: { jobNumber: 'J-1001', partDescription: 'Roll' },
  });
  await save({
    entity: 'deposition',
    op: 'create',
    payload: { jobId: id, point: 'P1', thicknessMm: 3.1, requiredMinMm: 3 },
  });
  await shop.addJob({ jobNumber: 'j-1001' });
  await setOnline(true);
  await screen.findByText('Needs review (2)');
  await screen.findByText('3.1 mm');

  await tap('Renumber');
  await typeInto('Job number', 'J -1001', { enter: true });
  await screen.findByText('Job number J -1001 is already in use');
  expect(screen.getByDisplayValue('J -1001')).toBeTruthy();
  await typeInto('Job number', 'J-1002', { enter: true });
  await noCards();
  await sync();
  const job = await (await shop.as('inspector')).get(`/jobs/${id}`);
  expect(job).toMatchObject({ jobNumber: 'J-1002', depositions: [{ thicknessMm: 3.1 }] });
});

test('signing out warns of unsent changes, which the next person sees only as a count', async () => {
  await setOnline(false);
  await addMachine('SAW 1');
  await queueShows(1);
  await screen.findAllByText('Server out of reach. Saving on this device.');
  await tap('Sign out');
  await screen.findByText('1 change not sent');
  await tap('Sign out anyway');
  await screen.findByLabelText('E-mail address');

  await setOnline(true);
  await typeInto('E-mail address', 'operator@shop.test', { enter: true });
  await typeInto('Code', '123456', { enter: true });
  await screen.findByText('Type job number');
  await restartApp({ at: '/profile' });
  await screen.findByText('Left by Supervisor (1)');
  expect(screen.queryAllByText('SAW 1')).toHaveLength(0);
  await queueShows(0);
});

test('appearance and haptics are remembered, and haptics stay off', async () => {
  await tap('Dark', 'radio');
  await tap('Haptics', 'switch');
  await restartApp({ at: '/profile' });
  await screen.findByRole('radio', { name: 'Dark', checked: true });

  await screen.findByRole('switch', { name: 'Haptics', checked: false });
  phone.buzzes = [];
  await tap('Haptics', 'switch');
  expect(phone.buzzes).toEqual([]);
  await tap('Haptics', 'switch');
  expect(phone.buzzes).toEqual(['tick']);
});

test('an entry that names a machine out of use opens its own form, filled in', async () => {
  const boss = await shop.as('supervisor2');
  const [job, welder] = [await shop.addJob(), await boss.add('/setup/welders', { name: 'Bay 2' })];
  const [gone, spare] = [
    await boss.add('/setup/machines', { name: 'SAW 1' }),
    await boss.add('/setup/machines', { name: 'SAW 2' }),
  ];
  await sync();
  await setOnline(false);
  await boss.put(`/setup/machines/${gone.id}`, { version: 1, active: false });
  const weld = { layer: 2, location: 'Barrel', weightKg: 2, coilStartKg: 15, coilEndKg: 12.5 };
  const payload = { ...weld, jobId: job.id, machineId: gone.id, welderId: welder.id };
  const { id } = await save({ entity: 'weldLine', op: 'create', payload });
  await setOnline(true);
  await cardShows('Machine: No longer in use. Choose another.');

  await tap('Edit');
  await screen.findByDisplayValue('Barrel');
  await tap('Machine: SAW 1');
  await tap('SAW 2');
  await tap('Save');
  expect((await noCards().then(() => onServer(job))).weldLines).toMatchObject([
    { ...weld, id, machineId: spare.id },
  ]);
});

test('a card shows both sides in the unit that was typed, with who made each', async () => {
  const [job, inspector] = [await shop.addJob(), await shop.as('inspector')];
  const url = `/jobs/${job.id}/dimensions`;
  const reading = await inspector.add(url, {
    phase: 'pre',
    feature: 'Bore',
    callout: '1.250" ±.005',
    measuredMm: 31.75,
  });
  await sync();
  await setOnline(false);
  await save({ entity: 'dimension', op: 'update', payload: { ...reading, measuredMm: 31.7754 } });
  await inspector.put(`${url}/${reading.id}`, { version: 1, measuredMm: 31.8008 });
  await setOnline(true);
  for (const words of ['Inspector', 'Yours', 'Bore', '1.251 in', '1.252 in'])
    await cardShows(words);
});

test('someone whose access ends is shown no job at the next contact', async () => {
  await shop.addJob();
  const { id } = await openApp('operator', { at: '/jobs' });
  await screen.findByText('J-1001');
  const { store } = useSession.getState().shift;
  await (await shop.as('supervisor')).put(`/users/${id}`, { version: 1, role: null });
  await sync();
  await screen.findByText('Ask your supervisor for access');
  expect(screen.queryAllByText('J-1001')).toHaveLength(0);
  await waitFor(async () => expect(await store.count('job')).toBe(0));
});

test('a refused cycle is corrected in its own unit, and its job and readings follow it', async () => {
  const heat = heatShop(['J-1001']);
  await (await shop.as('supervisor2')).send(heat.changes);
  await sync();
  await shop.set({ conflict: true });
  const [start, ...rest] = [...heat.start(), ...heat.rounds().slice(0, 2)];
  await saveAll([{ ...start, payload: { ...start.payload, unit: 'F' } }, ...rest]);
  await screen.findByText('Needs review (4)');
  await screen.findByText('1130 °F');
  await shop.set({ conflict: false });

  await tap('Edit');
  await screen.findByDisplayValue('1130');
  await typeInto('Set temperature', '1148');
  await tap('Save');
  await noCards();
  const { heatTreatments } = await onServer({ id: heat.jobIds[0] });
  expect(heatTreatments).toMatchObject([{ setTempC: 620, verdict: 'running' }]);
  const { heatBatches } = await (await shop.as('inspector')).get(`/heat-loads/${heat.loadId}`);
  expect(heatBatches).toHaveLength(2);
});

test('a refused reading that is put right keeps its day, its plan and its overdue gauge', async () => {
  const [job, boss] = [await shop.addJob(), await shop.as('supervisor2')];
  const gauge = await boss.add('/setup/gauges', { name: 'Micrometer', dueOn: '2099-01-01' });
  const stem = await boss.add(`/jobs/${job.id}/plan-features`, { name: 'Stem', callout: '35 p6' });
  await sync();
  await shop.set({ conflict: true });
  const then = { planFeatureId: stem.id, measuredOn: '2024-03-05', gaugeDueOn: '2024-03-01' };
  const reading = { jobId: job.id, phase: 'pre', feature: 'Stem', callout: '35 p6', ...then };
  const payload = { ...reading, gaugeId: gauge.id, measuredMm: 35.03 };
  await save({ entity: 'dimension', op: 'create', payload });
  await screen.findByText('Needs review (1)');
  await shop.set({ conflict: false });

  await tap('Edit');
  await typeInto('Measured', '35.04');
  expect(screen.queryByDisplayValue('35 p6')).toBeNull();
  await tap('Save');
  await noCards();
  expect((await onServer(job)).dimensions).toMatchObject([
    { ...then, measuredMm: 35.04, gaugeOverdue: true },
  ]);
});
