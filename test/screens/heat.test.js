// Heat treatment on the phone: procedures, rounds, pasted logs, paper charts and the record.
import { screen, waitFor } from '@testing-library/react-native';
import { GOOD } from '../support/cycles.js';
import { heatShop } from '../support/heatShop.js';
import {
  openApp,
  pathname,
  phone,
  restartApp,
  scanCodes,
  setOnline,
  shop,
  sync,
  tap,
  typeInto,
} from '../support/screens/app.js';
import { keyIn } from '../support/screens/jobCard.js';

const START = Date.now() - 8 * 3_600_000;

async function arrange(more = () => []) {
  const heat = heatShop(['J-1001']);
  const boss = await shop.as('supervisor');
  const records = await boss.send([...heat.changes, ...heat.start(START), ...more(heat)]);
  const { id, jobId } = records.find((record) => record.jobId);
  async function onServer() {
    await sync();
    const { heatLoads, heatBatches } = await boss.get(`/heat-loads/${heat.loadId}`);
    return { ...heatLoads[0], batches: heatBatches };
  }
  return { ...heat, boss, onServer, at: `/job/${jobId}/heat/${id}` };
}

test('a procedure takes starting values from a thickness, and is stored in °C when written in °F', async () => {
  await openApp('supervisor', { at: '/setup-list/heatProcedure/new' });
  await typeInto('Name', 'PWHT-50');
  await typeInto('Thickness', '50,8');
  await tap('Fill in');
  await tap('°F', 'radio');
  expect(screen.getByLabelText('Soak, lowest').props.value).toBe('1103');
  await typeInto('Soak, highest', '1202');
  await tap('Save');
  await screen.findByText('PWHT · 121 min at 1103–1202 °F');
  await sync();
  const [stored] = (await (await shop.as('supervisor')).get('/setup')).heatProcedures;
  expect(stored).toMatchObject({ soakLowC: 595, soakHighC: 650, controlAboveC: 425, unit: 'F' });
  expect(stored.maxHeatRateCH).toBeCloseTo(111, 9);
});

test('the stage leads to the running cycle’s next round, where a dropped digit is queried', async () => {
  const { jobIds, onServer } = await arrange((heat) => heat.rounds(GOOD, START).slice(0, 6));
  await openApp('inspector', { at: `/job/${jobIds[0]}/stage/heat_treatment` });
  await tap('Log a round');
  await keyIn('61');
  await tap('Next');
  await screen.findByText('Is 61 °C right?');
  await tap('Correct it');
  await keyIn('2');
  await tap('Next');
  await keyIn('611');
  await tap('Save round');
  await screen.findByText('Round saved');
  const { latest } = (await onServer()).outcome.progress;
  expect(latest.map(({ value }) => value)).toEqual([612, 611]);
});

test('a half-typed round survives a restart offline, and shares one time', async () => {
  const { at, onServer } = await arrange();
  await openApp('inspector', { at });
  await setOnline(false);
  await tap('Log a round');
  await keyIn('6000');
  await tap('Next');
  await screen.findByText('At most 1,500 °C');
  await tap('Erase');
  await tap('Next');
  await keyIn('59');
  await restartApp({ at: pathname() });
  await tap('TC2, 59', 'radio');
  await keyIn('8');
  await tap('Save round');
  await screen.findByRole('heading', { name: 'Soaking' });
  await setOnline(true);
  const { batches } = await onServer();
  expect(batches.map(({ readings }) => readings.channels.map(({ values }) => values))).toEqual([
    [[600], [598]],
  ]);
});

test('a failed cycle offers rework, and leaving a thermocouple out shows on the record', async () => {
  const { at, boss, jobIds } = await arrange((heat) => [
    ...heat.rounds(GOOD.with(5, 590), START),
    heat.end(START),
  ]);
  await openApp('inspector', { at });
  await screen.findByText(/^Soak 90 min of 120 required: TC2 reached 595 °C at/);
  await tap('Raise rework');
  expect((await screen.findByLabelText('Reason')).props.value).toMatch(/^Soak 90 min/);
  await typeInto('Reason', 'Repeat the cycle');
  await tap('Raise rework');
  await screen.findByText('Rework raised');
  await sync();
  expect((await boss.get(`/jobs/${jobIds[0]}`)).status).toBe('rework');

  await tap('TC2, Counted');
  await typeInto('Reason', 'Came <b>off</b>');
  await tap('Leave TC2 out');
  await screen.findByRole('heading', { name: 'Passed' });
  await tap('Print record');
  await tap('Print');
  await waitFor(() => expect(phone.printed).toHaveLength(1));
  expect(phone.printed[0].html).toContain('TC2 left out: Came &lt;b&gt;off&lt;/b&gt;');
});

test('a pasted log asks for the date order, and a paper chart is marked as such', async () => {
  const { at, onServer } = await arrange((heat) => [heat.end(START)]);
  await openApp('inspector', { at });
  await tap('Paste a recorder log');
  phone.clipboard =
    'Time;Set point;Top [°F];End [°F]\n03.01.2027 10:00;1100;68,5;70\n03.01.2027 10:30;1100;200;210';
  await tap('Paste from the clipboard');
  await tap('Day first', 'radio');
  await tap('Add 4 readings');
  await tap('Count as TC1, TC2');
  await screen.findByText('Readings added');
  const [{ unit, names }] = (await onServer()).batches;
  expect([unit, names]).toEqual(['F', ['TC1', 'TC2']]);

  await tap('Read a paper chart');
  await typeInto('Chart number', 'C-114');
  await typeInto('Actual soak temperature', '610');
  await typeInto('Actual soak time', '110');
  await tap('Save');
  await screen.findByText('Soak 110 min of 120 required: read from the paper chart');
  await screen.findByText('Read from paper chart C-114');
});

test('a log timed from zero asks for its start, and the paste survives a restart until it is added', async () => {
  const { at, onServer } = await arrange();
  await openApp('inspector', { at });
  await tap('Paste a recorder log');
  phone.clipboard = 'Time;Top;End\n00:00;20;21\n00:30;200;210';
  await tap('Paste from the clipboard');
  await tap('Hours:minutes', 'radio');
  await tap('Set the log’s start');
  await tap('Done');
  await tap(/^Top/, 'checkbox');
  await tap('°F', 'radio');
  await restartApp({ at: pathname() });
  await tap('Add 2 readings');
  await tap('Count as TC1');
  await screen.findByText('Readings added');
  const { startAt, batches } = await onServer();
  expect(batches).toMatchObject([{ unit: 'F', readings: { channels: [{ values: [21, 210] }] } }]);
  expect(batches[0].readings.times.map((time) => time - Date.parse(startAt))).toEqual([
    0, 1_800_000,
  ]);
  await tap('Paste a recorder log');
  expect((await screen.findByLabelText('Recorder log')).props.value).toBe('');
});

test('finishing takes nothing from a half-typed edit, and keeps its end when a colleague edits', async () => {
  const { at, boss, loadId, onServer } = await arrange();
  await openApp('inspector', { at: `${at}/times` });
  await typeInto('Note', 'Never saved');
  await restartApp({ at });
  await tap('Finish');
  expect((await screen.findByLabelText('Note')).props.value).toBe('');
  const leftOut = [{ name: 'TC2', reason: 'Not fitted' }];
  await boss.put(`/heat-loads/${loadId}`, { version: 1, leftOut });
  await sync();
  await tap('Finish cycle');
  await screen.findByRole('heading', { name: 'Not verified' });
  expect(await onServer()).toMatchObject({ note: '', leftOut, endAt: expect.any(String) });
});

test('a scanned card joins the load, and an abort reaches every job', async () => {
  const { at, boss, onServer } = await arrange();
  const second = await shop.addJob({ jobNumber: 'J-2002' });
  await openApp('inspector', { at });
  await tap('Add jobs');
  await scanCodes(second.qrPayload);
  await screen.findByText('J-2002 added to the load');
  await tap('Done');
  await tap('More actions');
  await tap('Abort cycle');
  await typeInto('Reason', 'Burner tripped');
  await tap('Abort cycle');
  await screen.findByText('Aborted: Burner tripped');
  await onServer();
  expect((await boss.get(`/jobs/${second.id}`)).heatTreatments[0].verdict).toBe('aborted');
});

test("a closed job's readings are fetched when it is opened, and cannot be changed", async () => {
  const cancel = ({ jobIds }) => ({
    entity: 'jobStatus',
    op: 'update',
    payload: { jobId: jobIds[0], status: 'cancelled', version: 1 },
  });
  const { at } = await arrange((heat) => [
    ...heat.rounds(GOOD, START),
    heat.end(START),
    cancel(heat),
  ]);
  await openApp('inspector', { at });
  await screen.findByLabelText('Temperature curve');
  expect(screen.queryByRole('button', { name: 'More actions' })).toBeNull();
  expect(screen.queryByRole('button', { name: 'Log a round' })).toBeNull();
});
