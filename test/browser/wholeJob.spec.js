// One job through all nine stages, with an operator, an inspector and a supervisor.
import { stageNames } from '../../locales/workflow.js';
import { expect, test } from '../support/browser/fixtures.js';
import { onServer, saveForm, see } from '../support/browser/jobCard.js';
import { addCrew, addJobWithWps, readJob } from '../support/jobWork.js';

/** From Job Detail into a stage and back. It waits for the stage's state to reach this phone. */
async function inStage(page, stage, state, work) {
  await page.press(`${stageNames[stage]}, ${state}`);
  await work();
  await expect(page.control('Save')).toHaveCount(0);
  await page.press('Back');
}

const add = (page, stage, state, button, fields, choices = []) =>
  inStage(page, stage, state, async () => {
    await page.press(button);
    for (const choice of choices) await page.press(choice, 'radio');
    await saveForm(page, fields);
  });

const size = (Measured) => ({
  'Feature name': 'Bore',
  Nominal: '80',
  'Tolerance +': '0.05',
  'Tolerance −': '0',
  Measured,
});

test('a job goes through all nine stages, with a reject and its rework, to dispatch', async ({
  shop,
  openPhone,
}) => {
  await addCrew(shop);
  const job = await addJobWithWps(shop);
  const at = `/job/${job.id}`;
  const operator = await openPhone('operator', { at });
  const inspector = await openPhone('inspector', { at });
  const supervisor = await openPhone('supervisor', { at });

  // The inspector approves only once `seen` is on their screen.
  const approve = (stage, seen, note) =>
    inStage(inspector, stage, 'In progress', async () => {
      await see(inspector, seen);
      await inspector.press('Approve');
      if (note) await inspector.field('Note').fill(note);
      await inspector.press('Approve stage');
      await see(inspector, 'Done');
    });

  await add(operator, 'pre_machining', 'Pending', 'Quick entry', size('80.6'));
  await approve('pre_machining', 'Bore', 'Worn, as expected');

  const crack = { Area: 'Bore', Description: 'Crack' };
  await add(inspector, 'dp', 'Pending', 'Add DP report', crack, ['Yes', 'Reject']);
  await onServer(shop, job, { status: 'rework', currentStage: 'rework' });
  await see(operator, 'In progress → Rework', 'Waiting for an inspector');
  await inStage(inspector, 'rework', 'In progress', async () => {
    await inspector.press('Close rework');
    await inspector.field('Action taken').fill('Ground out');
    await inspector.press('Close entry');
  });
  await add(inspector, 'dp', 'In progress', 'Add DP report', { Area: 'Retest' }, ['No', 'Accept']);
  await approve('dp', 'Retest', 'Clear after grinding');

  await add(operator, 'welding_line', 'Pending', 'Add entry', {
    ...{ Layer: '1', Location: 'Bore', 'Weight deposited': '2.1' },
    ...{ 'Coil weight before': '15', 'Coil weight after': '12.7' },
  });
  await add(operator, 'wps_readings', 'Pending', 'Add reading', { Layer: '1', Amperage: '140' });
  await approve('welding_line', '2.3 kg');
  await approve('wps_readings', 'In range');

  const point = { Point: 'Top', Thickness: '3.2', 'Required minimum': '3' };
  await add(inspector, 'deposition', 'Pending', 'Add point', point);
  await approve('deposition', 'Meets minimum');

  const cycle = { 'Set temperature': '620', 'Soak time': '120' };
  const times = { Start: '2027-01-04T08:00', End: '2027-01-04T16:00' };
  await add(inspector, 'heat_treatment', 'Pending', 'Quick entry', { ...cycle, ...times }, [
    'PWHT',
  ]);
  await approve('heat_treatment', 'PWHT', 'Chart is on paper');

  await add(operator, 'post_machining', 'Pending', 'Quick entry', size('80.02'));
  await approve('post_machining', 'Bore');
  await inStage(inspector, 'dispatch', 'Pending', () => inspector.press('Mark ready for dispatch'));

  await see(supervisor, 'In progress → Ready for dispatch');
  await see(supervisor, '0 of 5 ticked');
  for (const box of await supervisor.getByRole('checkbox').all()) await box.click();
  await supervisor.press('Dispatch');

  for (const page of [operator, inspector, supervisor]) {
    await see(page, 'This job is dispatched and read-only');
    await expect(page.control(/, Done$/)).toHaveCount(9);
    await expect(page.control(/Change Status|Edit job|Carry on/)).toHaveCount(0);
    await page.press('Welding line, Done');
    await page.text('Layer 1 · Bore').click();
    await see(page, 'Welding line entry');
    await expect(page.control(/^(Add entry|Edit|Delete|Reopen|Reject)$/)).toHaveCount(0);
  }
  const { history } = await readJob(shop, job);
  expect(history.filter((event) => event.toStatus).map((e) => [e.toStatus, e.userId])).toEqual([
    ['open', supervisor.user.id],
    ['in_progress', operator.user.id],
    ['rework', inspector.user.id],
    ['in_progress', inspector.user.id],
    ['ready_for_dispatch', inspector.user.id],
    ['dispatched', supervisor.user.id],
  ]);
});
