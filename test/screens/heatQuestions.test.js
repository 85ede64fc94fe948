// What heat treatment asks before it takes something as proof.
import { screen, waitFor } from '@testing-library/react-native';
import { HOUR, toCelsius } from '../../domain/heat/units.js';
import { formWords } from '../../locales/form.js';
import { stageWords } from '../../locales/stage.js';
import { useSession } from '../../stores/sessionStore.js';
import { GOOD } from '../support/cycles.js';
import { heatShop } from '../support/heatShop.js';
import {
  goTo,
  openApp,
  phone,
  scanCodes,
  shop,
  sync,
  tap,
  typeInto,
} from '../support/screens/app.js';
import { keyIn } from '../support/screens/jobCard.js';

const START = Date.now() - 8 * HOUR;

/** J-1001 and J-1002 share a load that is running. */
async function arrange(more = () => [], jobNumbers) {
  const heat = heatShop(jobNumbers);
  const boss = await shop.as('supervisor');
  const records = await boss.send([...heat.changes, ...heat.start(START), ...more(heat)]);
  const { id, jobId } = records.find((record) => record.jobId);
  async function get(route) {
    await sync();
    return boss.get(route);
  }
  return { ...heat, get, at: `/job/${jobId}/heat/${id}` };
}

test('a procedure that limits a rate asks for its control temperature, and is one revision', async () => {
  await openApp('supervisor', { at: '/setup-list/heatProcedure/new' });
  await typeInto('Name', 'SR-1');
  await tap('°F', 'radio');
  await typeInto('Soak, lowest', '1100');
  await typeInto('Soak, highest', '1200');
  await typeInto('Least soak time', '60');
  await typeInto('Fastest heating', '400');
  await tap('Save');
  await screen.findByText(/^Say above what temperature the rates count/);
  await typeInto('Control rates and spread above', '1100');
  await screen.findByText(/^Must be below the soak/);
  await typeInto('Control rates and spread above', '800');
  await tap('Save');
  await screen.findByText('PWHT · 60 min at 1100–1200 °F');
  await sync();
  const boss = await shop.as('supervisor');
  const stored = async () => (await boss.get('/setup')).heatProcedures[0];
  await goTo(`/setup-list/heatProcedure/${(await stored()).id}`);
  await tap('Save');
  await screen.findByText('PWHT · 60 min at 1100–1200 °F');
  await sync();
  expect(await stored()).toMatchObject({ revision: 1, controlAboveC: toCelsius(800, 'F') });

  await goTo(`/job/${(await shop.addJob({ jobNumber: 'J-7' })).id}/heat/start`);
  expect((await screen.findByLabelText('Set temperature')).props.value).toBe('1150');
  await tap('Start cycle');
  await screen.findByText('SR-1, revision 1');
  expect(screen.getByText('1150 °F')).toBeTruthy();
});

test.each([
  ['Now', 0],
  [/The time it had/, 5],
])('a round that was begun hours ago asks when it was read: %s', async (answer, hoursAgo) => {
  const { at, loadId, get } = await arrange();
  await openApp('inspector', { at });
  const { shift, user } = useSession.getState();
  const begun = { typed: [['TC1', '6']], at: new Date(Date.now() - 5 * HOUR).toISOString() };
  await shift.store.drafts.set(`${user.id}/round/${loadId}/C`, begun);
  await tap('Log a round');
  await keyIn('12');
  await tap('Next');
  await keyIn('611');
  await tap('Save round');
  await screen.findByText('TC1 612 · TC2 611');
  await tap(answer);
  await screen.findByText('Round saved');
  const [{ readings }] = (await get(`/heat-loads/${loadId}`)).heatBatches;
  expect(Math.round((Date.now() - readings.times[0]) / HOUR)).toBe(hoursAgo);
});

test('a job that is added after the end gives its reason, for history and the record', async () => {
  const { at, get } = await arrange((heat) => [...heat.rounds(GOOD, START), heat.end(START)]);
  const late = await shop.addJob({ jobNumber: 'J-2002' });
  await openApp('inspector', { at });
  await tap('Add jobs');
  await scanCodes(late.qrPayload);
  await screen.findByText('Why is J-2002 added now?');
  await typeInto('Reason', 'Card was <lost>');
  await tap('Add');
  await screen.findByText('J-2002 added to the load');
  const [{ id }] = (await get(`/jobs/${late.id}`)).heatTreatments;
  await goTo(`/job/${late.id}/heat/${id}`);
  await tap('Print record');
  await tap('Print');
  await waitFor(() => expect(phone.printed).toHaveLength(1));
  expect(phone.printed[0].html).toMatch(/added to the load late, on .*: Card was &lt;lost&gt;/);
  await tap('Close');
  await goTo(`/job/${late.id}`);
  await screen.findByText('Added to a furnace load late');
  expect(screen.getByText('Card was <lost>')).toBeTruthy();
});

test('a busy furnace is asked about, and joining its soak needs a reason', async () => {
  const { get, loadId } = await arrange((heat) => heat.rounds(GOOD, START).slice(0, 7));
  const [joining, second] = [
    await shop.addJob({ jobNumber: 'J-2002' }),
    await shop.addJob({ jobNumber: 'J-3003' }),
  ];
  const loadOf = async ({ id }) => (await get(`/jobs/${id}`)).heatTreatments[0].loadId;
  await openApp('inspector', { at: `/job/${joining.id}/heat/start` });
  await tap('Start cycle');
  await screen.findByText('Furnace 2 is in use');
  await tap('Add this job to that cycle');
  await tap('Loaded, but not scanned');
  await tap('Add');
  await screen.findByRole('heading', { name: 'Soaking' });
  expect(await loadOf(joining)).toBe(loadId);

  await goTo(`/job/${second.id}/heat/start`);
  await tap('Start cycle');
  await tap('Start a second cycle in it');
  await screen.findByRole('heading', { name: 'Waiting for readings' });
  expect(await loadOf(second)).not.toBe(loadId);
});

test('taking out the only job says that the cycle ends', async () => {
  const { at, get, loadId } = await arrange(undefined, ['J-1001']);
  await openApp('inspector', { at });
  await tap('More actions');
  await tap('Take this job out');
  await screen.findByText(/^It is the only job in the cycle, so the cycle ends/);
  await tap(stageWords.removeNow);
  await screen.findByText('No heat treatment yet');
  expect((await get(`/heat-loads/${loadId}`)).heatLoads[0].endAt).not.toBeNull();
});

test('taking a job out of a failed load asks why, and its history shows the verdict', async () => {
  const { at, jobIds } = await arrange((heat) => [
    ...heat.rounds(GOOD.with(7, 655), START),
    heat.end(START),
  ]);
  await openApp('inspector', { at });
  await tap('More actions');
  await tap('Take this job out');
  await tap('Wrong card scanned');
  await tap(stageWords.removeNow);
  await screen.findByText('No heat treatment yet');
  await goTo(`/job/${jobIds[0]}`);
  await screen.findByText('Verdict then: Failed (not met: soak, highest reading)');
  await screen.findByText('Wrong card scanned');
});

test('rework after a shared load offers every job in it', async () => {
  const { at, get, jobIds } = await arrange(
    (heat) => [...heat.rounds(GOOD.with(5, 590), START), heat.end(START)],
    ['J-1001', 'J-1002', 'J-1003'],
  );
  await openApp('inspector', { at });
  await tap('Raise rework');
  await tap('J-1002', 'checkbox');
  await tap('Next');
  await screen.findByText('J-1001, J-1003');
  await tap('Raise rework');
  await screen.findByText('Rework raised on 2 jobs');
  const statuses = [];
  for (const id of jobIds) statuses.push((await get(`/jobs/${id}`)).status === 'rework');
  expect(statuses).toEqual([true, false, true]);
});

test('a set temperature outside the band is asked about once', async () => {
  const heat = heatShop(['J-1001']);
  const boss = await shop.as('supervisor');
  await boss.send(heat.changes);
  await openApp('inspector', { at: `/job/${heat.jobIds[0]}/heat/start` });
  await typeInto('Set temperature', '1150');
  await tap('Start cycle');
  await screen.findByText('1150 °C is outside the procedure’s band, 595–650 °C.');
  await tap(formWords.correctIt);
  await typeInto('Set temperature', '660');
  await tap('Start cycle');
  await tap(formWords.saveIt);
  await screen.findByRole('heading', { name: 'Waiting for readings' });

  await tap('More actions');
  await tap('Edit times and note');
  await typeInto('Note', 'The furnace reads 10 °C high');
  await tap('Save');
  await screen.findByRole('heading', { name: 'Waiting for readings' });
  await tap('More actions');
  await tap('Edit times and note');
  await typeInto('Set temperature', '590');
  await tap('Save');
  await screen.findByText('590 °C is outside the procedure’s band, 595–650 °C.');
});

test('a later pass does not hide an earlier failure on Job Detail', async () => {
  const { jobIds, procedure } = await arrange((heat) => [
    ...heat.rounds(GOOD.with(5, 590), START),
    heat.end(START),
  ]);
  const again = heatShop();
  const [load, job] = again.start(START + HOUR);
  Object.assign(load.payload, { procedureId: procedure.id, furnaceId: null });
  job.payload.jobId = jobIds[0];
  const boss = await shop.as('supervisor');
  await boss.send([load, job, ...again.rounds(GOOD, START + HOUR), again.end(START + HOUR)]);
  await openApp('inspector', { at: `/job/${jobIds[0]}` });
  await screen.findByText(/PWHT passed, 1 earlier not passed/);
});
