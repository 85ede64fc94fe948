// The plain stages' traceability, and Setup's answers to an auditor.
import { act, screen, waitFor } from 'expo-router/testing-library';
import { useQueue } from '../../stores/queueStore.js';
import { dayOf } from '../../utils/dates.js';
import { addCrew, addEntry, addJobWithWps, WELD_RUN } from '../support/jobWork.js';
import {
  goBack,
  goTo,
  openApp,
  phone,
  restartApp,
  setOnline,
  shop,
  sync,
  tap,
} from '../support/screens/app.js';
import { fillIn, onServer, openStage, saveForm, see, seeGone } from '../support/screens/jobCard.js';

const addTo = async (list, values) => (await shop.as('supervisor')).add(`/setup/${list}`, values);
const shows = (label, text) =>
  waitFor(() => expect(screen.getByLabelText(label)).toHaveDisplayValue(text));
const chosen = (name) => screen.findByRole('button', { name });

async function weldingJob() {
  const job = await addJobWithWps(shop);
  const wire = await addTo('consumables', { name: 'SK 742', batchNumber: '417' });
  const run = { ...WELD_RUN, ...(await addCrew(shop)), consumableId: wire.id };
  const weld = (who, values) => addEntry(shop, who, job, 'weld-lines', { ...run, ...values });
  await weld('operator');
  return { job, run, weld, form: `/job/${job.id}/entry/welding_line` };
}

test('a coil start follows a colleague’s entry, in a draft too, until it is typed', async () => {
  const { job, weld, form } = await weldingJob();
  await openStage('operator', job, 'welding_line');
  await tap('Next layer');
  await fillIn({ 'Weight deposited': '2.4' });
  await goBack();
  await weld('inspector', { coilStartKg: 12.5, coilEndKg: 9 });
  await sync();
  await restartApp({ at: form });
  await shows('Weight deposited', '2.4');
  await shows('Layer', '2');
  await shows('Coil weight before', '9');

  await weld('inspector', { coilStartKg: 9, coilEndKg: 7 });
  await sync();
  await shows('Coil weight before', '7');
  await fillIn({ 'Coil weight before': '4' });
  await weld('inspector', { coilStartKg: 7, coilEndKg: 5 });
  await sync();
  await see('The last entry left 5 kg');
  await restartApp({ at: form });
  await shows('Coil weight before', '4');
  await fillIn({ 'Coil weight before': '15' });
  await see(/^A new coil\?/);
});

test('two welders at two machines each go on with their own crew, wire and coil', async () => {
  const { job, run, weld } = await weldingJob();
  const other = {
    machineId: (await addTo('machines', { name: 'Lathe' })).id,
    welderId: (await addTo('welders', { name: 'Welder 9', qualifiedUntil: '2020-01-31' })).id,
    consumableId: (await addTo('consumables', { name: 'SK 742', batchNumber: '418' })).id,
  };
  await weld('inspector', { ...other, layer: 7, coilStartKg: 30, coilEndKg: 27 });
  await openStage('operator', job, 'welding_line');
  await see('Qualification lapsed');
  await tap('Next layer');
  await saveForm({ 'Weight deposited': '2', 'Coil weight after': '10' });
  await see('Layer 2 · Bore');
  const next = { ...run, layer: 2, coilStartKg: 12.5, coilEndKg: 10, welderLapsed: false };
  expect((await onServer(job)).weldLines.at(-1)).toMatchObject(next);

  await tap('Add entry');
  await tap('Machine: MIG 1');
  await tap('Lathe');
  await chosen('Wire: SK 742, batch 418');
  await shows('Coil weight before', '27');
  await tap('Wire: SK 742, batch 418');
  await tap('SK 742, batch 417');
  await shows('Coil weight before', '');
  await tap('Welder: Welder 14');
  await tap('Welder 9');
  await see(/^The qualification ran out on 31 Jan 2020/);
});

test('a layer’s reading names another WPS, and is judged as the form showed it', async () => {
  const { job } = await weldingJob();
  const hard = await addTo('wps', { code: 'Hard', efficiency: 0.8, heatInputMaxKjMm: 1.4 });
  await openStage('operator', job, 'welding_line');
  await setOnline(false);
  await tap('WPS reading, layer 1');
  await tap('WPS: WPS-7');
  await tap('Hard');
  await see('The job’s WPS is WPS-7');
  await fillIn({ Amperage: '400', Voltage: '30', 'Travel speed': '400' });
  await see('Heat input 1.44 kJ/mm');
  await see('Outside the WPS range (max 1.4 kJ/mm)');
  await tap('Save');
  await see('Saved, but out of range');
  await chosen('Next layer');

  await (await shop.as('supervisor')).put(`/setup/wps/${hard.id}`, { version: 1, efficiency: 0.6 });
  await setOnline(true);
  expect((await onServer(job)).wpsReadings).toMatchObject([
    { layer: 1, wpsId: hard.id, heatInputKjMm: 1.44, outOfRange: ['heatInput'] },
  ]);
});

test('hardness is added, edited and deleted beside thickness, and keeps its requirement', async () => {
  const job = await shop.addJob();
  const thickness = { point: 'End', thicknessMm: 3.2, requiredMinMm: 3 };
  await addEntry(shop, 'inspector', job, 'depositions', thickness);
  await openStage('inspector', job, 'deposition');
  await tap('Add hardness');
  await tap('HRC', 'radio');
  await saveForm({ Point: 'Crown', Hardness: '41', 'Required minimum': '42' });
  await see('Out of range');
  await tap(/^Crown/);
  await tap('Edit');
  await saveForm({ Hardness: '45.0' });
  await see('45.0 HRC');

  await tap('Add point');
  await shows('Required minimum', '3');
  await goBack();
  await tap('Add hardness');
  await tap('HV', 'radio');
  await shows('Required minimum', '');
  await tap('HRC', 'radio');
  await saveForm({ Point: 'Flank', Hardness: '44' });
  await tap(/^Crown/);
  await tap('Delete');
  await tap('Delete entry');
  await seeGone('Crown');
  expect(await onServer(job)).toMatchObject({
    depositions: [thickness],
    hardnessReadings: [{ point: 'Flank', value: 44, scale: 'HRC', least: 42, inRange: true }],
  });
});

test('a DP’s method carries over, and dispatch says when welding came after it', async () => {
  const { job } = await weldingJob();
  const method = { procedure: 'PT-1', penetrantBatch: '0042', dwellMin: 15, developingMin: 10 };
  const report = { area: 'Bore', indications: false, result: 'accept', timing: 'before_welding' };
  await addEntry(shop, 'inspector', job, 'dp-reports', { ...report, ...method });
  await openStage('supervisor', job, 'dispatch');
  await see('Welded after its last DP');

  await goTo(`/job/${job.id}/entry/dp`);
  await tap('Tested: Choose');
  await tap('Final');
  await tap('No', 'radio');
  await tap('Accept', 'radio');
  await saveForm({ Area: 'Face' });
  await seeGone('Welded after its last DP');
  expect((await onServer(job)).dpReports[1]).toMatchObject({ ...method, timing: 'final' });
});

test('a WPS or heat procedure that is made from a form is chosen on return', async () => {
  await openApp('supervisor', { at: '/job/new' });
  await fillIn({ 'Job number': 'J-7' });
  await tap('WPS: Choose');
  await tap('Add WPS');
  await saveForm({ 'WPS code': 'WPS-9' });
  await chosen('WPS: WPS-9');
  await shows('Job number', 'J-7');

  await addTo('heat-procedures', { name: 'PWHT', soakLowC: 600, soakMin: 60 });
  const job = await shop.addJob();
  await sync();
  await goTo(`/job/${job.id}/heat/start`);
  await tap('Procedure: PWHT');
  await tap('Add procedure');
  await saveForm({
    Name: 'Temper',
    'Soak, lowest': '500',
    'Soak, highest': '540',
    'Least soak time': '90',
  });
  await chosen('Procedure: Temper');
  await shows('Set temperature', '520');
});

test('Setup says what a new shop needs and what is due, but counts nothing that has not arrived', async () => {
  await addTo('gauges', { name: 'Micrometer', dueOn: dayOf(Date.now() + 5 * 86_400_000) });
  await addTo('welders', { name: 'Welder 9', qualifiedUntil: '2020-01-31' });
  await openApp('supervisor', { at: '/setup' });
  await see('Qualification until 31 Jan 2020');
  await see(/^In \d days$/);
  await see('Add a heat procedure');
  expect(screen.queryByText('Add a welder')).toBeNull();
  await tap(/^Add a machine/);
  await saveForm({ Name: 'MIG 1' });
  await seeGone('Add a machine');
  await tap(/^Name and address/);
  await saveForm({ 'Shop name': 'Old Forge' });
  await see('Old Forge');

  await sync();
  phone.online = false;
  await restartApp({ at: '/setup' });
  const furnaces = () => screen.getByRole('button', { name: /^Furnaces/ });
  await waitFor(() => expect(furnaces()).toHaveTextContent(/0/));
  await act(async () => useQueue.setState({ progress: 0.1, hasActive: false }));
  await see('Setup is on its way');
  expect(furnaces()).not.toHaveTextContent(/0/);
  expect(screen.queryByText('Still needed')).toBeNull();
});

test('a batch lists its jobs and its history, and a new number is asked about', async () => {
  const { run } = await weldingJob();
  await openApp('supervisor', { at: `/setup-list/consumable/${run.consumableId}` });
  await tap(/^Used on/);
  await see('J-1001');
  await goBack();
  await saveForm({ 'Batch number': '471' });
  await tap('It was mistyped');
  await see('SK 742, batch 471');

  await goTo('/setup-history');
  await see('Batch number: 417 → 471');
  await see('Role: No access → Operator');
});

test('a recall selects the jobs that are still in the shop, ready to hold', async () => {
  const { run } = await weldingJob();
  await shop.addJob({ jobNumber: 'J-UNTOUCHED' });
  await openApp('supervisor', { at: `/used-on?kind=consumable&id=${run.consumableId}` });
  await tap('Select those still in the shop');
  await see('1 selected');
  await screen.findByRole('button', { name: 'Hold', disabled: false });
});
