// The Jobs list, the job form, and labels for several jobs.
import { Dimensions } from 'react-native';
import { act, screen, waitFor } from 'expo-router/testing-library';
import { useQueue } from '../../stores/queueStore.js';
import { findJob } from '../../stores/fetching.js';
import { followClock } from '../../utils/shopClock.js';
import { newJob } from '../support/quickChanges.js';
import {
  arriveAt,
  openApp,
  pathname,
  phone,
  shop,
  sync,
  tap,
  typeInto,
} from '../support/screens/app.js';

const listed = (numbers) =>
  waitFor(() => {
    const rows = screen.queryAllByRole('button', { name: /^J-\d+, / });
    expect(rows.map((row) => row.props.accessibilityLabel.split(',')[0])).toEqual(numbers);
  });

test('search and filters narrow the list, with counts and overdue marks', async () => {
  await shop.addJob({ jobNumber: 'J-10', dueDate: '2020-01-01' });
  const held = await shop.addJob({ jobNumber: 'J-100' });
  const supervisor = await shop.as('supervisor');
  await supervisor.post(`/jobs/${held.id}/status`, { status: 'on_hold', version: 1, note: 'Wire' });
  await openApp('operator', { at: '/jobs' });
  await listed(['J-100', 'J-10']);
  expect(screen.getByText('Wire')).toBeVisible();
  expect(screen.getByText(/days overdue$/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Create' })).toBeNull();

  await typeInto('Search jobs', 'j-10');
  await listed(['J-10', 'J-100']);
  await tap('On hold, 1', 'radio');
  await listed(['J-100']);
  await tap('Stage');
  await tap('Rework');
  await screen.findByText('No jobs match');
  await tap('Clear search and filters');
  await listed(['J-100', 'J-10']);
});

test.each([
  ['inspector', 'Waiting for inspection, 0'],
  ['supervisor', 'Overdue, 0'],
])('the %s’s own question comes straight after Active', async (role, pill) => {
  await shop.addJob({ jobNumber: 'J-10' });
  await openApp(role, { at: '/jobs' });
  await listed(['J-10']);
  await waitFor(() => expect(screen.getAllByRole('radio')[1]).toHaveAccessibleName(pill));
});

test('“Due today” turns over at midnight, and the list sorts by due date', async () => {
  await shop.addJob({ jobNumber: 'J-1', dueDate: '2031-03-04' });
  await shop.addJob({ jobNumber: 'J-2', dueDate: '2031-03-11' });
  await openApp('operator', { at: '/jobs' });
  let now = new Date(2031, 2, 4, 23, 59, 59, 950).getTime();
  followClock(() => now);
  await tap('Sort: Newest first');
  await tap('Due date');
  await listed(['J-1', 'J-2']);
  await tap('Due this week, 1', 'radio');
  await listed(['J-1']);
  expect(screen.getByText('Due today')).toBeVisible();

  now += 50;
  await listed(['J-2']);
  await tap('Overdue, 1', 'radio');
  await screen.findByText('1 day overdue');
});

test('closed jobs are left out until they are asked for, or nothing else matches', async () => {
  await shop.addJob({ jobNumber: 'J-1' });
  const { id } = await shop.addJob({ jobNumber: 'J-2', customer: 'Müller' });
  await (
    await shop.as('supervisor')
  ).post(`/jobs/${id}/status`, { status: 'cancelled', version: 1 });
  await openApp('operator', { at: '/jobs' });
  await listed(['J-1']);
  await typeInto('Search jobs', 'muller');
  await listed(['J-2']);
  expect(screen.getByText('No active job was found. These are closed.')).toBeVisible();
  await typeInto('Search jobs', '');
  await tap('Show closed jobs too');
  await listed(['J-1', 'J-2']);
  expect(screen.getByRole('radio', { name: 'Active, 1' })).toBeChecked();
});

test('a scanner’s code opens its job from the search, and leaves the search as it was', async () => {
  const job = await shop.addJob();
  await openApp('operator', { at: '/jobs' });
  await typeInto('Search jobs', 'https://example.com/wire', { enter: true });
  await screen.findByText('No job card matches this code');
  await typeInto('Search jobs', `roll${job.qrPayload}`, { enter: true });
  await arriveAt(`/job/${job.id}`);
  await tap('Back');
  expect(await screen.findByLabelText('Search jobs')).toHaveDisplayValue('roll');
});

test('“Type job number” lists part of a number with no error, and opens a whole one', async () => {
  const job = await shop.addJob({ jobNumber: 'RW-2037' });
  await openApp('operator', { at: '/job-number' });
  await typeInto('Job number', '2037', { enter: true });
  await screen.findByText(/^Choose the job below/);
  expect(screen.queryByText('No job card matches this code')).toBeNull();
  await typeInto('Job number', 'rw 2037', { enter: true });
  await arriveAt(`/job/${job.id}`);
});

describe('on a tablet', () => {
  const window = Dimensions.get('window');
  const resize = (size) => act(async () => Dimensions.set({ window: size }));
  afterEach(() => resize(window));

  test('the table sorts, and opens a job beside itself', async () => {
    await shop.addJob({ jobNumber: 'J-9' });
    await shop.addJob({ jobNumber: 'J-10' });
    await openApp('supervisor', { at: '/jobs' });
    await resize({ ...window, width: 1180, height: 820, fontScale: 1 });
    const numbers = () => screen.getAllByText(/^J-\d+$/).map(({ props }) => props.children);
    await tap('Job', 'columnheader');
    await waitFor(() => expect(numbers()).toEqual(['J-9', 'J-10']));
    await tap(/J-9/, 'row');
    await tap('Delete job');
    await tap('Delete job');
    await waitFor(() => expect(numbers()).toEqual(['J-10']));
    expect([pathname(), screen.queryByText('Job card')]).toEqual(['/jobs', null]);
  });
});

test('an edit refuses a number in use, and offers a new label once renumbered', async () => {
  await shop.addJob();
  const job = await shop.addJob({ jobNumber: 'J-1002' });
  await openApp('supervisor', { at: `/job/${job.id}/edit` });
  await typeInto('Job number', 'j-1001');
  await tap('Save');
  await screen.findAllByText('Job number j-1001 is already in use');
  await typeInto('Job number', 'J-2000');
  await tap('Save');
  await arriveAt(`/job/${job.id}`);
  await screen.findByText('The old label still opens this job, but it reads J-1002.');
  await tap('Print new label');
  await screen.findByLabelText('QR code of J-2000');
});

test('selected jobs print on one sheet, and markup in them stays text', async () => {
  await shop.addJob({ jobNumber: 'J-1', partDescription: '<img src=x> & "flange"' });
  await shop.addJob({ jobNumber: 'J-2' });
  await shop.addJob({ jobNumber: 'J-3' });
  await openApp('supervisor', { at: '/jobs' });
  await tap('Select jobs');
  await tap('Select all');
  await screen.findByText('3 selected');
  await tap(/^J-2,/, 'checkbox');
  await tap('Labels');
  await tap('Print');
  await waitFor(() => expect(phone.printed).toHaveLength(1));
  const { html } = phone.printed[0];
  expect(html.match(/>J-\d</g)).toEqual(['>J-1<', '>J-3<']);
  expect(html).toContain('&lt;img src=x&gt;<br />&amp; &quot;flange&quot;');
  await tap('Back');
  await screen.findByText('2 selected');
});

test('while a long sync brings jobs, the rows hold still and the count rises', async () => {
  const supervisor = await shop.as('supervisor');
  const changes = Array.from({ length: 30 }, (_, n) => newJob(`J-${n}`));
  await supervisor.post('/changes', { changes });
  await openApp('operator', { at: '/jobs' });
  await screen.findByRole('radio', { name: 'Active, 30' });
  await act(async () => useQueue.setState({ progress: 0.5, hasActive: false }));
  await screen.findByRole('progressbar', { name: 'Getting the shop’s jobs' });

  const { id } = await shop.addJob({ jobNumber: 'J-500' });
  await act(() => findJob({ id }));
  await screen.findByRole('radio', { name: 'Active, 31' });
  expect(screen.queryByText('J-500')).toBeNull();
  await sync();
  await screen.findByText('J-500');
  expect(screen.queryByRole('progressbar')).toBeNull();
});
