// Acceptance checks 5 to 10, on the stand-in.
import { screen } from 'expo-router/testing-library';
import {
  addCrew,
  addEntry,
  addJobAwaitingOneTick,
  addJobWithWps,
  readJob,
  stateOf,
  WELD_RUN,
} from '../support/jobWork.js';
import { goBack, goTo, setOnline, shop, tap } from '../support/screens/app.js';
import {
  button,
  fillIn,
  onServer,
  openJob,
  openStage,
  queueShows,
  saveForm,
  see,
} from '../support/screens/jobCard.js';

test('5. Coil weight check', async () => {
  await addCrew(shop);
  const job = await shop.addJob();
  await openStage('operator', job, 'welding_line');
  await tap('Add entry');
  await fillIn({ 'Coil weight before': '12', 'Coil weight after': '14' });
  await see('End weight exceeds start');

  await saveForm({ Layer: '1', Location: 'Bore', 'Weight deposited': '2' });
  await see('Not saved. Coil weight after: End weight exceeds start');
  await see('End weight exceeds start');
  expect((await onServer(job)).weldLines).toEqual([]);
});

test('6. WPS range warning', async () => {
  const job = await addJobWithWps(shop);
  await openStage('operator', job, 'wps_readings');
  await tap('Add reading');
  await see('120–160 A');
  await fillIn({ Layer: '1', Amperage: '175', Voltage: '24' });
  await see('Outside the WPS range (120–160 A)');
  await tap('Save');

  await screen.findByLabelText('Amperage 175 A, out of range');
  await screen.findByLabelText('Voltage 24 V');
  expect((await onServer(job)).wpsReadings).toMatchObject([{ ampsA: 175, outOfRange: ['amps'] }]);
});

test('7. Operator cannot approve', async () => {
  const job = await shop.addJob();
  await addEntry(shop, 'operator', job, 'weld-lines', { ...WELD_RUN, ...(await addCrew(shop)) });
  await openStage('operator', job, 'welding_line');
  await see('Layer 1 · Bore');
  expect(button('Add entry')).not.toBeNull();
  expect(button(/approve|reject|done/i)).toBeNull();

  await openStage('inspector', job, 'welding_line');
  await tap('Approve');
  await tap('Approve stage');
  await see('Done');
  expect(stateOf(await onServer(job), 'welding_line')).toBe('done');
});

test('8. Rework cycle', async () => {
  const job = await shop.addJob();
  await openJob('inspector', job);
  await tap('DP report, Pending');
  await tap('Add DP report');
  await tap('Yes', 'radio');
  await tap('Reject', 'radio');
  await saveForm({ Area: 'Root', Description: 'Crack' });
  await see('Rejected');
  expect((await onServer(job)).status).toBe('rework');

  await goBack();
  await tap('Carry on: Rework');
  await see('DP reject at Root: Crack');
  await tap('Close rework');
  await fillIn({ 'Action taken': 'Ground out' });
  await tap('Close entry');
  await see('Closed');
  expect(await onServer(job)).toMatchObject({
    status: 'in_progress',
    reworks: [{ action: 'Ground out', closed: true }],
  });
  await goBack();
  await see('Rework → In progress');
});

test('9. Dispatch gate', async () => {
  const job = await addJobAwaitingOneTick(shop);
  await openJob('supervisor', job);
  await see('1 checklist item is not ticked');
  expect(button('Dispatch')).toBeDisabled();

  await tap('Packed', 'checkbox');
  await tap('Dispatch');
  await see('This job is dispatched and read-only');
  expect((await onServer(job)).status).toBe('dispatched');
  expect(button(/Change Status|Edit job|Carry on/)).toBeNull();

  await tap('Dispatch checklist, Done');
  await see('This job is dispatched and can no longer be changed');
  expect(screen.getByRole('checkbox', { name: 'Packed' })).toBeDisabled();
  await goBack();
  await tap('DP report, Done');
  await see('Nothing recorded yet');
  expect(button(/Add|Reopen|Reject/)).toBeNull();
});

test('10. Offline sync', async () => {
  const job = await shop.addJob();
  await openStage('inspector', job, 'deposition');
  await setOnline(false);
  await tap('Add point');
  await saveForm({ Point: 'Crown', Thickness: '3.10' });
  await see('On this device only');
  await goTo('/profile');
  await queueShows(1);
  expect((await readJob(shop, job)).depositions).toEqual([]);

  await setOnline(true);
  await queueShows(0);
  await openStage('operator', job, 'deposition');
  await see('Crown');
  await see('3.10 mm');
});
