// The shared stage screen: entries, editing and deleting them, and deciding the stage.
import { act, screen } from 'expo-router/testing-library';
import { SwipeRow } from 'react-native-swipe-list-view';
import { addCrew, addEntry, approve, stateOf, WELD_RUN } from '../support/jobWork.js';
import { newPoint } from '../support/quickChanges.js';
import { openApp, shop, sync, tap } from '../support/screens/app.js';
import {
  button,
  fillIn,
  onServer,
  openStage,
  saveForm,
  see,
  seeGone,
} from '../support/screens/jobCard.js';

async function jobWithPoint(fields) {
  const job = await shop.addJob();
  const point = { point: 'Crown', thicknessMm: 3.2, ...fields };
  return { job, point: await addEntry(shop, 'inspector', job, 'depositions', point) };
}

async function swipeFirstRow() {
  const [{ instance: row }] = screen.UNSAFE_getAllByType(SwipeRow);
  const drag = { dx: -150, dy: 0, vx: 0 };
  await act(async () => {
    row.handlePanResponderMove({}, drag);
    row.handlePanResponderRelease({}, drag);
  });
}

test('an entry shows its author and mark, and is edited and deleted by tap', async () => {
  const { job } = await jobWithPoint();
  await openStage('supervisor', job, 'deposition');
  await see(new RegExp(`^${(await shop.as('inspector')).user.name} · Today`));
  await screen.findByLabelText('Synced');

  await tap(/Crown/);
  await tap('Edit');
  await saveForm({ Thickness: '3,4' });
  await see('3.4 mm');
  expect((await onServer(job)).depositions).toMatchObject([{ thicknessMm: 3.4, version: 2 }]);

  await tap(/Crown/);
  await tap('Delete');
  await tap('Delete entry');
  await see('Nothing recorded yet');
  expect((await onServer(job)).depositions).toEqual([]);
});

test('a swipe uncovers Edit and Delete', async () => {
  const { job } = await jobWithPoint();
  await openStage('inspector', job, 'deposition');
  await see('Crown');
  expect(button(/^(Edit|Delete)$/)).toBeNull();
  await swipeFirstRow();
  expect(button('Edit')).not.toBeNull();
  await tap('Delete');
  await tap('Delete entry');
  await seeGone('Crown');
  expect((await onServer(job)).depositions).toEqual([]);
});

test('an operator changes only their own entries, and none once the stage is done', async () => {
  const job = await shop.addJob();
  const run = { ...WELD_RUN, ...(await addCrew(shop)) };
  await addEntry(shop, 'operator', job, 'weld-lines', { ...run, location: 'Mine' });
  await addEntry(shop, 'operator2', job, 'weld-lines', { ...run, location: 'Theirs' });
  await openStage('operator', job, 'welding_line');
  await tap(/Theirs/);
  await see(/Operators can change only their own entries/);
  expect(button(/^(Edit|Delete)$/)).toBeNull();
  await tap('Close');
  await tap(/Mine/);
  await see('Edit');
  await tap('Close');

  await approve(shop, job, ['welding_line']);
  await sync();
  await see('This stage is done. Ask an inspector to reopen it.');
  expect(button('Add entry')).toBeNull();
});

test('a link to a form that this person may not use gives the reason', async () => {
  const job = await shop.addJob();
  await openApp('operator', { at: `/job/${job.id}/entry/dp` });
  await see('Only inspectors and supervisors can do this');
  await openStage('operator', job, 'constructor');
  await see('There is no such stage');
});

test('approving flagged entries needs a note, and changing them then asks first', async () => {
  const { job } = await jobWithPoint({ requiredMinMm: 4 });
  await openStage('inspector', job, 'deposition');
  await see('Below minimum');
  await tap('Approve');
  await see('A note is needed to approve: 1 flagged entry');
  await tap('Approve stage');
  await see('Required');
  await tap('Customer concession');
  await tap('Approve stage');
  await see(/^Approved by/);

  await tap('Add point');
  expect(await screen.findByLabelText('Required minimum')).toHaveDisplayValue('4');
  await saveForm({ Point: 'Edge', Thickness: '4' });
  await see('Deposition thickness is already approved');
  await tap('Cancel');
  expect(stateOf(await onServer(job), 'deposition')).toBe('done');
  await tap('Save');
  await tap('Reopen and save');
  await see('Meets minimum');
  expect(stateOf(await onServer(job), 'deposition')).toBe('in_progress');
});

test('an approval does not cover an entry that arrived while it was being confirmed', async () => {
  const { job } = await jobWithPoint();
  await openStage('inspector', job, 'deposition');
  await tap('Approve');
  await see('Approve deposition thickness?');
  await addEntry(shop, 'inspector2', job, 'depositions', { point: 'Edge', thicknessMm: 1 });
  await sync();
  await tap('Approve stage');
  await see('Updated by someone else — review');
  expect(stateOf(await onServer(job), 'deposition')).toBe('in_progress');
});

test('a note outlives a refused save, in the open sheet and in the next', async () => {
  const { job } = await jobWithPoint();
  await addEntry(shop, 'inspector2', job, 'depositions', {
    point: 'Crown',
    thicknessMm: 1,
    requiredMinMm: 3,
  });
  await openStage('inspector', job, 'deposition');
  await tap('Approve');
  await fillIn({ Note: 'Thin at the crown, by concession' });
  await addEntry(shop, 'inspector2', job, 'depositions', { point: 'Edge', thicknessMm: 1 });
  await sync();
  await tap('Approve stage');
  await see('Updated by someone else — review');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Thin at the crown, by concession');
  await tap('Cancel');
  await see('Edge');
  await tap('Approve');
  await tap('Approve stage');
  await see('Done');
  expect((await onServer(job)).stages[4].note).toBe('Thin at the crown, by concession');
});

test('a done stage is reopened, or rejected with a reason that becomes its rework', async () => {
  const { job } = await jobWithPoint();
  await approve(shop, job, ['deposition']);
  await openStage('inspector', job, 'deposition');
  await tap('Reopen');
  await tap('Reopen stage');
  await see('In progress');
  await tap('Reject');
  await fillIn({ Note: 'Porous' });
  await tap('Reject stage');
  await see('Rejected');
  expect(button(/Approve|Reopen/)).toBeNull();
  await tap('See rework');
  await see('Porous');
  expect(await onServer(job)).toMatchObject({
    status: 'rework',
    reworks: [{ reason: 'Porous', stage: 'deposition', closed: false }],
  });
});

test('of 1,000 entries, only those near the top are drawn', async () => {
  const job = await shop.addJob();
  const inspector = await shop.as('inspector');
  for (const length of [500, 500]) {
    await inspector.send(Array.from({ length }, () => newPoint(job.id, 'Spot')));
  }
  await openStage('operator', job, 'deposition');
  await see('1000 entries');
  expect(screen.getAllByText('Spot').length).toBeLessThan(50);
});
