// Measuring by a plan, quick entries, the plan's screens and the report.
import { screen, waitFor } from 'expo-router/testing-library';
import {
  goBack,
  goTo,
  openApp,
  pathname,
  phone,
  restartApp,
  shop,
  sync,
  tap,
} from '../support/screens/app.js';
import { fillIn, keyIn } from '../support/screens/jobCard.js';
import { BARREL, digitsAreKept, plannedJob, take } from '../support/screens/measuring.js';

const see = (text) => screen.findByText(text);
const sizes = (readings) => readings.map((reading) => reading.measuredMm);

describe('measuring by a plan', () => {
  test('gives a live verdict, feels different for a failure and adds up what it found', async () => {
    const job = await plannedJob(BARREL);
    await openApp('operator', { at: job.stage });
    await tap('Start measuring');
    await keyIn('50.1');
    await see('In tolerance, +0.1 mm from nominal');
    await tap('Save and next');
    await see(/1 of 4 measured/);
    const pass = phone.buzzes.at(-1);
    await keyIn('49.899');
    await see('Undersize, 0.001 mm under the minimum');
    await tap('Save and next');
    await see(/2 of 4 measured/);
    expect(phone.buzzes.at(-1)).not.toEqual(pass);

    await take('50');
    await take('50.04');
    await tap('See the results');
    for (const figure of ['0.201 mm', '0.0205 mm', '1.5505 mm']) await see(figure);
    expect((await job.saved()).map((reading) => reading.inTolerance)).toEqual([
      true,
      false,
      true,
      true,
    ]);
  });

  test('skips, undoes and resumes, with the digits that were typed', async () => {
    const job = await plannedJob(BARREL);
    await openApp('operator', { at: job.measure });
    await tap('Skip');
    await take('50.01');
    await take('50.02');
    await tap('Undo');
    await see('Removed 50.02 mm');
    await waitFor(async () => expect(sizes(await job.saved())).toEqual([50.01]));

    await restartApp({ at: job.measure });
    await see('Station 2, 0°');
    await take('50.03');
    await keyIn('50.0');
    await digitsAreKept(job, '50.0');
    await restartApp({ at: job.measure });
    await screen.findByLabelText('Reading: 50.0 mm');
    await take('4');
    await tap('Measure the rest');
    await see('Station 1, 0°');
    expect(sizes(await job.saved())).toEqual([50.01, 50.03, 50.04]);
  });

  test('refuses a blank, and asks once about a slipped point', async () => {
    const job = await plannedJob(BARREL);
    await openApp('operator', { at: job.measure });
    await tap('Save and next');
    await see('Required');
    await take('500.2');
    await tap('Correct it');
    await screen.findByLabelText('Reading: 500.2 mm');
    expect(await job.saved()).toEqual([]);
    await tap('Save and next');
    await tap('Save it');
    await see(/1 of 4 measured/);
  });

  test('keeps the digits when a colleague has approved the stage meanwhile', async () => {
    const job = await plannedJob(BARREL);
    await openApp('operator', { at: job.measure });
    await keyIn('50.01');
    await job.inspector.put(`${job.url}/stages/pre_machining`, {
      state: 'done',
      version: 1,
      note: 'On paper',
    });
    await sync();
    await tap('Save and next');
    await see(/^Not saved\. This stage is done/);
    await see('Station 1, 0°');
    await screen.findByLabelText('Reading: 50.01 mm');
  });

  test("does not replace a colleague's reading that arrives while typing", async () => {
    const job = await plannedJob(BARREL);
    await openApp('operator', { at: job.measure });
    await keyIn('50');
    const theirs = {
      phase: 'pre',
      feature: 'Barrel',
      planFeatureId: job.plan[0].id,
      callout: '50 ±0.1',
      measuredMm: 49,
    };
    await job.inspector.add(`${job.url}/dimensions`, theirs);
    await sync();
    await tap('Save and next');
    await goTo(job.stage);
    expect(await screen.findAllByText('1 out')).toHaveLength(2);
  });

  test('remembers the gauge, flags it when overdue, and keeps a superseded reading in view', async () => {
    const job = await plannedJob({ name: '<b>Neck</b>', callout: '1.250" ±.005' });
    await (
      await shop.as('supervisor')
    ).add('/setup/gauges', { name: 'Micrometer', dueOn: '2020-01-31' });
    await openApp('operator', { at: job.stage });
    await tap('Start measuring');
    await tap('Choose a gauge');
    await tap('Micrometer', 'radio');
    await tap('Done');
    await see('Calibration was due 31 Jan 2020');
    await take('1.2560');
    await tap('See the results');
    await tap(/Oversize/);
    await tap('Measure again');
    await see('Replaces 1.2560 in, which stays in the record');
    await keyIn('1.2550');
    await tap('Save');
    await see('Superseded');

    const [first, second] = await job.saved();
    expect(second).toMatchObject({
      measuredMm: 31.877,
      inTolerance: true,
      supersedesId: first.id,
      gaugeOverdue: true,
    });
    await tap('Print this stage');
    await tap('Print');
    await waitFor(() => expect(phone.printed).toHaveLength(1));
    for (const words of ['1.2560 in', '1.2550 in', 'Gauge overdue', '&lt;b&gt;Neck']) {
      expect(phone.printed[0].html).toContain(words);
    }
  });
});

describe('a quick entry', () => {
  const PLAIN = {
    'Feature name': 'Pin',
    Nominal: '1.15',
    'Tolerance +': '0.05',
    'Tolerance −': '0',
  };

  test('needs no plan, carries the last feature over and can be edited', async () => {
    const job = await plannedJob();
    await openApp('operator', { at: job.stage });
    await tap('Quick entry');
    await fillIn({ ...PLAIN, Measured: ' ' });
    await tap('Save');
    await see('Required');
    await fillIn({ Measured: '1,15' });
    await tap('Save');

    await tap('Quick entry');
    await tap('Same as Pin');
    await fillIn({ Measured: '1.210' });
    await tap('Save');
    await tap(/1\.210 mm/);
    await tap('Edit');
    expect((await screen.findByLabelText('Measured')).props.value).toBe('1.210');
    await fillIn({ Measured: '1.200' });
    await tap('Save');
    await see('1.200 mm');
    expect(await job.saved()).toMatchObject([
      { measuredMm: 1.15, tolMinusMm: 0, inTolerance: true },
      { feature: 'Pin', nominalMm: 1.15, measuredMm: 1.2, inTolerance: true, version: 2 },
    ]);
  });

  test('takes a callout, and names what is wrong with one', async () => {
    const job = await plannedJob();
    await openApp('operator', { at: job.stage });
    await tap('Quick entry');
    await tap('As drawn', 'radio');
    await fillIn({ 'Feature name': 'Seat', Requirement: '35 H7/p6', Measured: '35.03' });
    await tap('Save');
    await see(/^H7\/p6 .*pair of fits/);
    await fillIn({ Requirement: '35 p6' });
    await see('35.026 to 35.042 mm');
    await tap('Save');
    await see('35.03 mm');
    expect(await job.saved()).toMatchObject([
      { callout: '35 p6', tolMinusMm: -0.026, inTolerance: true },
    ]);
  });
});

describe('the plan', () => {
  test('is pasted with its bad rows named, and an operator only reads it', async () => {
    const job = await plannedJob();
    const plan = `/job/${job.id}/dimensions/plan`;
    await openApp('inspector', { at: plan });
    await tap('Paste rows');
    phone.clipboard = 'Name\tSize\nStem\t35 p6\nThread\tM20';
    await tap('Paste from the clipboard');
    await see('Row 3: Thread · M20');
    await restartApp({ at: pathname() });
    await tap('Add 1 feature');
    await see('1 feature added');
    expect(await job.saved('planFeatures')).toMatchObject([{ name: 'Stem' }]);
    await tap('Paste rows');
    await screen.findByRole('button', { name: 'Paste from the clipboard' });

    await openApp('operator', { at: plan });
    await see('Stem');
    expect(screen.queryByRole('button', { name: 'Add a feature' })).toBeNull();
  });

  test('asks before an edit reopens an approved stage, and marks the earlier reading', async () => {
    const job = await plannedJob({ name: 'Stem', callout: '50 ±0.1' });
    await openApp('inspector', { at: job.stage });
    await tap('Start measuring');
    await take('50.1');
    await tap('See the results');
    await tap('Approve');
    await tap('Approve stage');
    await tap(/Measuring plan/);
    await tap(/Stem/);
    await tap('Edit feature');
    await fillIn({ Requirement: '50 ±0.05' });
    await tap('Save');
    await tap('Change and reopen');
    await screen.findByRole('button', { name: 'Paste rows' });
    await goBack();
    await see('Plan changed');
    expect(screen.getAllByText('1 before a plan change')).toHaveLength(2);
    expect(await job.saved()).toMatchObject([{ callout: '50 ±0.1', inTolerance: true }]);
  });
});
