// Profile: stuck and refused changes, signing out, and settings.
import { screen, waitFor, within } from '@testing-library/react-native';
import { save } from '../../stores/saving.js';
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
import { queueShows } from '../support/screens/jobCard.js';

const addMachine = (name) => save({ entity: 'machine', op: 'create', payload: { name } });
const cardShows = async (words) =>
  within(await screen.findByTestId('unsent-change')).findByText(words);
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
  await screen.findAllByText('Server out of reach. Saving on this device.');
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
  await waitFor(() => expect(phone.plainStore.has('user')).toBe(true));
  await restartApp({ at: '/profile' });
  await screen.findByText(/^1 change by colleagues/);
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
