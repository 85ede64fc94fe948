// Acceptance checks 5 to 10, in Chromium against the real server.
import { expect, test } from '../support/browser/fixtures.js';
import { fillIn, onServer, saveForm, see, stageAt } from '../support/browser/jobCard.js';
import {
  addCrew,
  addEntry,
  addJobAwaitingOneTick,
  addJobWithWps,
  WELD_RUN,
} from '../support/jobWork.js';

test('5. Coil weight check', async ({ shop, openPhone }) => {
  await addCrew(shop);
  const job = await shop.addJob();
  const operator = await openPhone('operator', stageAt(job, 'welding_line'));
  await operator.press('Add entry');
  await fillIn(operator, { 'Coil weight before': '12', 'Coil weight after': '14' });
  await see(operator, 'End weight exceeds start');
  await saveForm(operator, { Layer: '1', Location: 'Bore', 'Weight deposited': '2' });
  await see(
    operator,
    'Not saved. Coil weight after: End weight exceeds start',
    'End weight exceeds start',
  );
  await operator.shots('coil-check');

  await saveForm(operator, { 'Coil weight after': '9.7' });
  await onServer(shop, job, { weldLines: [{ coilEndKg: 9.7, consumedKg: 2.3 }] });
});

test('6. WPS range warning', async ({ shop, openPhone }) => {
  const job = await addJobWithWps(shop);
  const operator = await openPhone('operator', stageAt(job, 'wps_readings'));
  await operator.press('Add reading');
  await fillIn(operator, { Layer: '1', Amperage: '175', Voltage: '24' });
  await see(operator, '120–160 A', 'Outside the WPS range (120–160 A)');
  await operator.press('Save');

  const amps = operator.field('Amperage 175 A, out of range');
  await expect(amps).toBeVisible();
  const ground = await amps.evaluate((cell) => getComputedStyle(cell).backgroundColor);
  await expect(operator.field('Voltage 24 V')).not.toHaveCSS('background-color', ground);
  await onServer(shop, job, { wpsReadings: [{ ampsA: 175, outOfRange: ['amps'] }] });
});

test('7. Operator cannot approve', async ({ shop, openPhone }) => {
  const job = await shop.addJob();
  await addEntry(shop, 'operator', job, 'weld-lines', { ...WELD_RUN, ...(await addCrew(shop)) });
  const operator = await openPhone('operator', stageAt(job, 'welding_line'));
  await see(operator, 'Layer 1 · Bore', 'In progress', 'Add entry');
  await expect(operator.control(/approve|reject|done/i)).toHaveCount(0);

  const inspector = await openPhone('inspector', stageAt(job, 'welding_line'));
  await inspector.press('Approve');
  await inspector.press('Approve stage');
  await see(operator, 'Done', 'This stage is done. Ask an inspector to reopen it.');
  await expect(operator.control(/reopen|reject|add/i)).toHaveCount(0);
});

test('8. Rework cycle', async ({ shop, openPhone }) => {
  const job = await shop.addJob();
  const inspector = await openPhone('inspector', { at: `/job/${job.id}` });
  await inspector.press('DP report, Pending');
  await inspector.press('Add DP report');
  await inspector.press('Yes', 'radio');
  await inspector.press('Reject', 'radio');
  await inspector.shots('dp-form');
  await saveForm(inspector, { Area: 'Root', Description: 'Crack' });
  await onServer(shop, job, { status: 'rework' });

  await inspector.press('Back');
  await see(inspector, 'In progress → Rework');
  await inspector.press('Carry on: Rework');
  await inspector.press('Close rework');
  await inspector.press('Ground out and rewelded');
  await inspector.press('Close entry');
  await onServer(shop, job, { status: 'in_progress', reworks: [{ closed: true }] });
  await inspector.press('Back');
  await see(inspector, 'Rework → In progress');
});

test('9. Dispatch gate', async ({ shop, openPhone }) => {
  const job = await addJobAwaitingOneTick(shop);
  const supervisor = await openPhone('supervisor', { at: `/job/${job.id}` });
  await see(supervisor, '1 checklist item is not ticked');
  await expect(supervisor.control('Dispatch')).toBeDisabled();

  await supervisor.press('Packed', 'checkbox');
  await expect(supervisor.control('Dispatch')).toBeEnabled();
  await supervisor.press('Dispatch');
  await onServer(shop, job, { status: 'dispatched' });
  await see(supervisor, 'This job is dispatched and read-only');
  await expect(supervisor.control(/Change Status|Edit job|Carry on/)).toHaveCount(0);
  await supervisor.press('Dispatch checklist, Done');
  await expect(supervisor.control('Packed', 'checkbox')).toBeDisabled();
  await supervisor.shots('dispatched');
});

test('10. Offline sync', async ({ shop, openPhone }) => {
  const job = await shop.addJob();
  const second = await openPhone('operator', stageAt(job, 'deposition'));
  const inspector = await openPhone('inspector', { at: '/jobs' });
  await inspector.text('J-1001').click();
  await inspector.press('Deposition thickness, Pending');
  await inspector.setOnline(false);
  await inspector.press('Add point');
  await saveForm(inspector, { Point: 'Crown', Thickness: '3.10' });
  await see(inspector, 'On this device only');
  await inspector.shots('offline-entry');
  await inspector.press('Back');
  await see(inspector, 'Waiting for the server');
  await inspector.press('Back');
  await inspector.control(/Profile/, 'tab').click();
  await expect(inspector.getByTestId('queue-count')).toHaveText('1');
  await see(second, 'Nothing recorded yet');

  await inspector.setOnline(true);
  await expect(inspector.getByTestId('queue-count')).toHaveText('0');
  await see(second, 'Crown', '3.10 mm');
});
