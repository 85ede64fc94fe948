// What is particular to the welding line, WPS readings, rework and dispatch screens.
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { PALETTES } from '../../constants/palette.js';
import {
  addCrew,
  addEntry,
  addJobAwaitingOneTick,
  addJobWithWps,
  approve,
  WELD_RUN,
} from '../support/jobWork.js';
import { setOnline, shop, sync, tap } from '../support/screens/app.js';
import {
  button,
  fillIn,
  onServer,
  openJob,
  openStage,
  saveForm,
  see,
  seeGone,
} from '../support/screens/jobCard.js';

test('a weld entry starts from the last one, and the coil is totalled down to zero', async () => {
  const job = await shop.addJob();
  const crew = await addCrew(shop);
  await (await shop.as('supervisor')).add('/setup/machines', { name: 'Lathe 2' });
  await addEntry(shop, 'operator', job, 'weld-lines', { ...WELD_RUN, ...crew });
  await openStage('operator', job, 'welding_line');
  await tap('Add entry');
  expect(await screen.findByLabelText('Coil weight before')).toHaveDisplayValue('12.5');
  await screen.findByRole('button', { name: 'Machine: MIG 1' });
  await fillIn({ Layer: '2', Location: 'Face', 'Weight deposited': '11.9' });
  await fillIn({ 'Coil weight after': '0' });
  await see('12.5 kg consumed');
  await tap('Save');
  await see('13.9 kg');
  await see('15.0 kg');
  expect((await onServer(job)).weldLines[1]).toMatchObject({ ...crew, coilEndKg: 0 });

  await tap('Add entry');
  expect(await screen.findByLabelText('Coil weight before')).toHaveDisplayValue('');
});

test('an impossible weight is refused, and an unlikely one is asked about once', async () => {
  const job = await shop.addJob();
  await addCrew(shop);
  await openStage('operator', job, 'welding_line');
  await tap('Add entry');
  await fillIn({ Layer: '1', Location: 'Face', 'Coil weight before': '15' });
  await saveForm({ 'Coil weight after': '12.5', 'Weight deposited': '21000' });
  await see('At most 10,000 kg');
  await saveForm({ 'Weight deposited': '2100' });
  await see('Is the weight deposited right?');
  // A hurried thumb goes for the blue button.
  const blue = { backgroundColor: PALETTES.light.action };
  expect(screen.getByRole('button', { name: 'Correct it' })).toHaveStyle(blue);
  expect(screen.getByRole('button', { name: 'Save it' })).not.toHaveStyle(blue);
  await tap('Correct it');
  await saveForm({ 'Weight deposited': '210' });
  await see(/^210 kg is unlikely from 2.5 kg of wire/);
  await tap('Save it');
  await tap(/^Layer 1/);
  await tap('Edit');
  await saveForm({ Location: 'Bore' });
  await see('Layer 1 · Bore');
  expect((await onServer(job)).weldLines).toMatchObject([{ weightKg: 210, location: 'Bore' }]);
});

test('with no machine or welder in Setup, each role is shown a way on', async () => {
  const job = await shop.addJob();
  await openStage('operator', job, 'welding_line');
  await tap('Add entry');
  await see('Setup has no machine in use');
  await see(/^Ask a supervisor to add one/);

  await openStage('supervisor', job, 'welding_line');
  await tap('Add entry');
  await fillIn({ Location: 'Bore' });
  await tap('Add a machine');
  await saveForm({ Name: 'MIG 9' });
  await screen.findByRole('button', { name: 'Machine: MIG 9' });
  await seeGone('Setup has no machine in use');
  expect(screen.getByLabelText('Location')).toHaveDisplayValue('Bore');
});

test('a reading is not shown as in range unless it had a limit', async () => {
  const job = await shop.addJob();
  await addEntry(shop, 'operator', job, 'wps-readings', { layer: 1, ampsA: 140 });
  await openStage('operator', job, 'wps_readings');
  await see('This job has no WPS');
  await see('Not judged');

  const limited = await addJobWithWps(shop, { jobNumber: 'J-1002' });
  await addEntry(shop, 'operator', limited, 'wps-readings', { layer: 1, gasLMin: 15 });
  await addEntry(shop, 'operator', limited, 'wps-readings', { layer: 2, ampsA: 160 });
  await openStage('operator', limited, 'wps_readings');
  const row = (name) => screen.findByRole('button', { name });
  expect(await row(/Layer 1/)).toHaveTextContent(/Not judged/);
  expect(await row(/Layer 2/)).toHaveTextContent(/In range/);
});

test('with two rework entries open, the job stays in rework until both are closed', async () => {
  const job = await shop.addJob();
  await addEntry(shop, 'inspector', job, 'reworks', { reason: 'Undercut', stage: 'welding_line' });
  await openStage('inspector', job, 'rework');
  await tap('Raise rework');
  await tap('Affected stage: Choose');
  await tap('Deposition thickness');
  await saveForm({ Reason: 'Thin edge' });
  await tap('Close rework');
  await tap('Undercut');
  await tap('Close entry');
  await see('Closed');
  expect((await onServer(job)).status).toBe('rework');

  await tap(/Thin edge/);
  await tap('Delete');
  await see(/^This counts as closing it/);
  await tap('Delete entry');
  await seeGone('Thin edge');
  expect((await onServer(job)).status).toBe('in_progress');
});

test('a checklist starts once, and ticks that outrun the screen are all kept', async () => {
  const job = await shop.addJob();
  const { id: supervisor } = await openStage('supervisor', job, 'dispatch');
  const boxes = await screen.findAllByRole('checkbox');
  await act(async () => [...boxes, boxes[0]].forEach((box) => fireEvent.press(box)));
  await see('5 of 5 ticked');
  await see(/^Completed by/);
  await tap(/^Remarks/);
  await saveForm({ Remarks: 'Crate 4' });
  await see('Crate 4');

  const { dispatchChecklists } = await onServer(job);
  expect(dispatchChecklists).toMatchObject([
    { version: 6, completedBy: supervisor, remarks: 'Crate 4' },
  ]);
  await see(/^Not done yet: Pre-machining/);
  expect(button('Dispatch')).toBeDisabled();
});

test('with two templates one is chosen first, and a list ticked earlier is asked about', async () => {
  const job = await shop.addJob();
  await approve(shop, job);
  const supervisor = await shop.as('supervisor');
  await supervisor.add('/setup/checklist-templates', { name: 'Export', items: ['Crated'] });
  await openJob('supervisor', job);
  await tap('Which checklist?: Choose');
  expect(screen.queryByRole('checkbox')).toBeNull();
  await tap('Export');
  await see('0 of 1 ticked');

  await addEntry(shop, 'supervisor', job, 'dispatch-checklists', {
    items: [{ label: 'Oiled', checked: true }],
  });
  await sync();
  await tap('Dispatch');
  await see('Dispatch J-1001?');
  expect((await onServer(job)).status).toBe('in_progress');
  await tap('Dispatch job');
  await see('This job is dispatched and read-only');
});

test('a dispatch made offline shows as waiting for the server', async () => {
  const job = await addJobAwaitingOneTick(shop);
  await openStage('supervisor', job, 'dispatch');
  await setOnline(false);
  await tap('Packed', 'checkbox');
  await tap('Dispatch');
  await see('Waiting for the server');
  expect(screen.queryByText('Dispatched')).toBeNull();

  await setOnline(true);
  await see('Dispatched');
  expect((await onServer(job)).status).toBe('dispatched');
});

test('an inspector can mark a job ready, but not tick or dispatch it', async () => {
  const job = await shop.addJob();
  await openStage('inspector', job, 'dispatch');
  await see('This stage is filled in by supervisors');
  expect(screen.queryByRole('checkbox')).toBeNull();

  await approve(shop, job);
  await sync();
  await tap('Mark ready for dispatch');
  await see('J-1001: Ready for dispatch');
  expect(button('Dispatch')).toBeNull();
  expect((await onServer(job)).status).toBe('ready_for_dispatch');
});
