// Each list while it loads, when its read fails, and with nothing in it.
import { act, screen, waitFor, within } from 'expo-router/testing-library';
import { entityNamed, entriesOfStage } from '../../domain/entities/index.js';
import { STAGES } from '../../domain/stages.js';
import { shellWords } from '../../locales/shell.js';
import { storeWords } from '../../locales/store.js';
import { SETUP_LISTS } from '../../screens/setup/lists.js';
import { useQueue } from '../../stores/queueStore.js';
import { save } from '../../stores/saving.js';
import { useSession } from '../../stores/sessionStore.js';
import { heatShop } from '../support/heatShop.js';
import {
  closeApp,
  openApp,
  pathname,
  phone,
  restartApp,
  shop,
  sync,
  tap,
  typeInto,
} from '../support/screens/app.js';
import { see, seeGone } from '../support/screens/jobCard.js';

jest.mock('../../services/device/passkeyDevice', () => ({ worksWith: () => true }));

const DISK_FAULT = storeWords.full;
const NO_SERVER = 'The server is out of reach';
const EMPTY_STAGES = {
  pre_machining: 'Nothing measured yet',
  heat_treatment: 'No heat treatment yet',
  post_machining: 'Nothing measured yet',
  dispatch: '0 of 5 ticked',
  rework: 'No rework',
};

const rowsOf = (entity) => `FROM "${entityNamed(entity).table}"`;
const spinners = () => screen.queryAllByLabelText('Loading').length;
const screenAround = (node) =>
  node.props.testID === 'keyboard-room' ? node : screenAround(node.parent);
// On iOS every tab is mounted, and one that is out of sight may be loading too.
function inFront() {
  const name = shellWords.tabs[pathname().slice(1)];
  if (name) return within(screenAround(screen.getByRole('heading', { name })));
  return within(screen.getAllByTestId('keyboard-room').at(-1));
}
const shows = (text) => screen.queryAllByText(text).length > 0;

// A read that a failed test left held would stall every test after it.
let fail;
afterEach(() => fail?.());

/** Holds each query or request with the words of `part`, until `fail` makes them all fail. */
function holdReads(part) {
  const held = new Promise((_, reject) => (fail = () => reject(new Error('disk I/O error'))));
  held.catch(() => {});
  const hold = jest.fn(() => held);
  phone.gate = (asked) => `${asked} `.includes(`${part} `) && hold();
  return {
    fail: () => act(async () => fail()),
    begun: () => waitFor(() => expect(hold).toHaveBeenCalled()),
  };
}

// Each of these arranges the shop, and answers with the list's address.
const at = (route) => () => route;
const inJob = (route) => async () => `/job/${(await shop.addJob()).id}${route}`;

const inCycle = (route) => async () => {
  const heat = heatShop(['J-1001']);
  const supervisor = await shop.as('supervisor');
  const { id, jobId } = (await supervisor.send([...heat.changes, ...heat.start()])).at(-1);
  return `/job/${jobId}/heat/${id}${route}`;
};

// Every shop has some of these, so only a phone that has not been sent them shows none.
const without = (entity, arrange) => async () => {
  const route = await arrange();
  await sync();
  const { write } = useSession.getState().shift.store.connection;
  await write((tx) => tx.run(`DELETE ${rowsOf(entity)}`));
  return route;
};

async function withRefusedChange() {
  await shop.set({ conflict: true });
  await save({ entity: 'machine', op: 'create', payload: { name: 'SAW 1' } });
  return '/profile';
}

// [list, how to reach it, part of its own read, what it shows at its emptiest]
const LISTS = [
  ['jobs', at('/jobs'), 'FROM jobs WHERE rowid', 'No job cards yet'],
  ['labels', at('/labels?ids=gone'), rowsOf('job'), 'No job to label'],
  [
    'history',
    without('historyEvent', inJob('/history')),
    rowsOf('historyEvent'),
    'No history on this phone yet',
  ],
  ...STAGES.map((stage) => [
    `entries of ${stage}`,
    inJob(`/stage/${stage}`),
    rowsOf(entriesOfStage(stage)[0].entity.name),
    EMPTY_STAGES[stage] ?? 'Nothing recorded yet',
  ]),
  ['measuring plan', inJob('/dimensions/plan'), rowsOf('planFeature'), 'No plan yet'],
  ['spots to measure', inJob('/dimensions/measure'), rowsOf('planFeature'), 'No plan yet'],
  ['plans to copy', inJob('/dimensions/copy'), 'FROM jobs WHERE rowid', /^No job with a plan/],
  ['heat procedures', inJob('/heat/start'), rowsOf('heatProcedure'), 'No heat procedures yet'],
  ['readings of a cycle', inCycle(''), rowsOf('heatBatch'), 'Waiting for readings'],
  ['jobs of a cycle', inCycle('/jobs'), rowsOf('heatTreatment'), 'J-1001'],
  ...SETUP_LISTS.map(({ entity, title }) => [
    `Setup > ${title}`,
    without(entity, at(`/setup-list/${entity}`)),
    rowsOf(entity),
    new RegExp(`^No ${title} yet$`, 'i'),
  ]),
  ['unsent changes', withRefusedChange, "* FROM savedChanges WHERE state = 'queued'", 'SAW 1'],
  ['users', at('/users'), 'GET /users', /\(you\)$/],
  ['passkeys', at('/profile'), 'GET /passkeys', 'No passkeys yet'],
];

beforeEach(() => openApp('supervisor'));

async function openHeld(arrange, read) {
  const route = await arrange();
  await sync();
  // A late read by the app that is open would pass for the next one's.
  await closeApp();
  const reads = holdReads(read);
  await restartApp({ at: route });
  await reads.begun();
  return reads;
}

test.each(LISTS)(
  '%s: loading, failed, and read on another try',
  async (_, arrange, read, least) => {
    const reads = await openHeld(arrange, read);
    await waitFor(() => inFront().getAllByLabelText('Loading'));
    expect(shows(least)).toBe(false);

    await reads.fail();
    const cause = read.startsWith('GET') ? NO_SERVER : DISK_FAULT;
    await waitFor(() => inFront().getAllByText(cause));
    await waitFor(() => expect(inFront().queryAllByLabelText('Loading').length).toBe(0));
    expect(shows(least)).toBe(false);

    phone.gate = null;
    await tap('Try again');
    await see(least);
    await seeGone(cause);
  },
);

test('a sheet of choices from Setup says which of the three states it opened in', async () => {
  async function sheetSays(words) {
    await tap('WPS: Choose');
    await see(words);
    await tap('Cancel');
  }
  const reads = await openHeld(at('/job/new'), rowsOf('wps'));
  await sheetSays('Loading');
  await reads.fail();
  await tap('WPS: Choose');
  await see(DISK_FAULT);

  phone.gate = null;
  await tap('Try again');
  await sheetSays('There are none yet.');
});

test('a sheet that opened before its choices arrived fills by itself', async () => {
  await restartApp({ at: '/job/new' });
  await tap('WPS: Choose');
  await see('There are none yet.');
  await (await shop.as('supervisor2')).add('/setup/wps', { code: 'WPS-9' });
  await sync();
  await tap('WPS-9');
  await screen.findByRole('button', { name: 'WPS: WPS-9' });
});

test("Job Detail says so when the stages' results cannot be read", async () => {
  const reads = await openHeld(inJob(''), rowsOf('planFeature'));
  await reads.fail();
  await see('The stages’ results could not be read');
  phone.gate = null;
  await tap('Try again');
  await seeGone(DISK_FAULT);
});

test('a typed number says so when it matches no job', async () => {
  await restartApp({ at: '/job-number' });
  await typeInto('Job number', 'Z9');
  await see(/^No match on this phone/);
  await typeInto('Job number', '');
  await seeGone(/^No match on this phone/);
});

test.each([
  ['its own list', at('/setup-list/machine'), [], /^No machines yet/i],
  ['a sheet of choices', at('/job/new'), ['WPS: Choose'], 'There are none yet.'],
  ['starting a cycle', inJob('/heat/start'), [], 'No heat procedures yet'],
  ['a welding run', inJob('/entry/welding_line'), [], 'Setup has no welder in use'],
])(
  '%s says that Setup has none only once it has all arrived',
  async (_, arrange, presses, none) => {
    const route = await arrange();
    await sync();
    phone.online = false;
    await restartApp({ at: route });
    await act(async () => useQueue.setState({ progress: 0.5, hasActive: false }));
    for (const name of presses) await tap(name);
    await see('Setup is on its way');
    expect(shows(none)).toBe(false);

    await restartApp({ at: route });
    for (const name of presses) await tap(name);
    await see(none);
  },
);

test.each([
  ['a quick entry', '/entry/pre_machining', []],
  ['measuring', '/dimensions/measure', ['Choose a gauge']],
])('%s waits for the gauges, and says so when they cannot be read', async (_, route, presses) => {
  async function planned() {
    const { id } = await shop.addJob();
    const inspector = await shop.as('inspector');
    await inspector.add(`/jobs/${id}/plan-features`, { name: 'Stem', callout: '35 p6' });
    return `/job/${id}${route}`;
  }
  const reads = await openHeld(planned, rowsOf('gauge'));
  await waitFor(() => expect(spinners()).toBe(1));
  await reads.fail();
  for (const name of presses) await tap(name);
  await see('The gauges could not be read');
  expect(shows('A supervisor adds gauges in Setup.')).toBe(false);
});
