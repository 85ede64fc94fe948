// The measuring screens among interruptions: restarts, colleagues' changes and slips of the unit.
import { screen, waitFor } from 'expo-router/testing-library';
import { useSession } from '../../stores/sessionStore.js';
import { goTo, openApp, pathname, restartApp, shop, sync, tap } from '../support/screens/app.js';
import { fillIn, keyIn } from '../support/screens/jobCard.js';
import { BARREL, digitsAreKept, plannedJob, take } from '../support/screens/measuring.js';

const STEM = { name: 'Stem', callout: '50 ±0.1' };
const NEXT_YEAR = `${new Date().getFullYear() + 1}-12-31`;

const see = (text) => screen.findByText(text);
const reads = (text) => screen.findByLabelText(`Reading: ${text} mm`);
const valueOf = async (label) => (await screen.findByLabelText(label)).props.value;

const addGauge = async (values) =>
  (await shop.as('supervisor')).add('/setup/gauges', { dueOn: NEXT_YEAR, ...values });
const retire = async ({ id, version }) =>
  (await shop.as('supervisor')).put(`/setup/gauges/${id}`, { version, active: false });

const inspect = (job, measuredMm, rest) =>
  job.inspector.add(`${job.url}/dimensions`, {
    ...{ phase: 'pre', feature: 'Stem', planFeatureId: job.plan[0].id, callout: '50 ±0.1' },
    ...{ measuredMm, ...rest },
  });

async function choose(gauge) {
  await tap(gauge, 'radio');
  await tap('Done');
}

describe('the keypad', () => {
  test('keeps the digits of each spot, through chips, a save and a restart', async () => {
    const job = await plannedJob(BARREL);
    await openApp('operator', { at: job.measure });
    await keyIn('50.0');
    await tap('Station 1, 0°: Not measured');
    await reads('50.0');
    await tap('Station 1, 90°: Not measured');
    await take('50.02');
    await tap(/^Station 1, 90°: In tolerance/);
    await keyIn('49.9');
    await digitsAreKept(job, '49.9');

    await restartApp({ at: job.measure });
    await reads('49.9');
    await see('Replaces 50.02 mm, which stays in the record');
    await take('5');
    await tap('Station 1, 0°: Not measured, with digits not yet saved');
    await reads('50.0');
    await see('These digits were typed earlier, and not saved.');
    await take('49.80');
    await see(/is not a number/);
    const [first, second] = await job.saved();
    expect(second).toMatchObject({ measuredMm: 49.95, supersedesId: first.id });
  });

  test('keeps a half-typed "Measure again", which leaves an inspector’s failure counting', async () => {
    const job = await plannedJob(STEM);
    await inspect(job, 49.8);
    async function measureAgain() {
      await tap(/Undersize/);
      await tap('Measure again');
      await see('49.8 mm will count as well');
    }
    await openApp('operator', { at: job.stage });
    await measureAgain();
    await keyIn('50.0');
    await digitsAreKept(job, '50.0');
    await restartApp({ at: job.stage });
    await measureAgain();
    await reads('50.0');
    await tap('Save');
    await screen.findAllByText('1 in tolerance');
    expect(screen.getAllByText('1 out')).toHaveLength(2);
  });

  test('opens with the digits and the gauge that release 0.1.0 kept', async () => {
    const job = await plannedJob(BARREL);
    const gauge = await addGauge({ name: 'Micrometer' });
    await openApp('operator', { at: job.stage });
    const { shift, user } = useSession.getState();
    const draft = { key: `${job.plan[0].id}/2/1`, supersedesId: null, text: '49.9' };
    await shift.store.drafts.set(`${user.id}/measuring/${job.id}/pre`, draft);
    await shift.store.remember(`gauge/${user.id}`, gauge.id);
    await tap('Start measuring');
    await reads('49.9');
    await see('Station 2, 0°');
    await see('Micrometer');
  });

  test('does not return to a measured spot that its address names', async () => {
    const job = await plannedJob(BARREL);
    await inspect(job, 49.8);
    await openApp('inspector', { at: `${job.measure}&spot=${job.plan[0].id}/1/1` });
    await see('Station 1, 90°');
  });

  test('says when the stage is approved, the limits change or the spot is removed', async () => {
    const job = await plannedJob(BARREL);
    const feature = `${job.url}/plan-features/${job.plan[0].id}`;
    await openApp('operator', { at: job.measure });
    await keyIn('50.01');
    await job.inspector.put(feature, { version: 1, callout: '50 ±0.05' });
    await job.inspector.put(`${job.url}/stages/pre_machining`, {
      ...{ state: 'done', version: 1, note: 'On paper' },
    });
    await sync();
    await see(/^This stage is done/);
    await see('The plan now says 50 ±0.05');

    await job.inspector.delete(`${feature}?version=2`);
    await sync();
    await see('This spot was removed from the plan');
    await see('Barrel, Station 1, 0°: 50.01 mm was not saved.');
  });

  test('remembers a gauge for each feature, and asks for another once it is retired', async () => {
    const job = await plannedJob({ ...STEM, stations: 2 }, { name: 'Bore', callout: '50 H7' });
    const micrometer = await addGauge({ name: 'Micrometer' });
    await addGauge({ name: 'Bore gauge' });
    await openApp('operator', { at: job.measure });
    await tap('Choose a gauge');
    await choose('Micrometer');
    await take('50');
    await tap('Skip');
    await tap('Micrometer');
    await choose('Bore gauge');
    await take('50.01');
    await job.saved();

    await restartApp({ at: job.measure });
    await screen.findByRole('button', { name: 'Micrometer' });
    await retire(micrometer);
    await sync();
    await see(/^Micrometer has been retired/);
    await take('50.02');
    await choose('No gauge');
    await tap('Save and next');
    await see('Every reading is taken');
    const used = (await job.saved()).map(({ gaugeName }) => gaugeName);
    expect(used).toEqual(['Micrometer', 'Bore gauge', null]);
  });

  test('asks before a size before welding reopens post-machining', async () => {
    const job = await plannedJob(STEM);
    await job.inspector.put(`${job.url}/stages/post_machining`, {
      ...{ state: 'done', version: 1, note: 'On paper' },
    });
    await openApp('operator', { at: job.measure });
    await take('50');
    await see('Post-machining is already approved');
    await tap('Reopen and save');
    await see('Every reading is taken');
  });
});

describe('a quick entry', () => {
  const SEAT = { 'Feature name': 'Seat', Nominal: '35', Measured: '35.000' };

  test('obeys a plus under Tolerance −, and asks about limits that would pass anything', async () => {
    const job = await plannedJob();
    await openApp('operator', { at: job.stage });
    await tap('Quick entry');
    await fillIn({ ...SEAT, 'Tolerance +': '42', 'Tolerance −': '26' });
    await tap('Save');
    await see('Is 9 to 77 mm right?');
    await tap('Correct it');
    await fillIn({ 'Tolerance +': '0.042', 'Tolerance −': '+0.026' });
    await see('Undersize');
    await tap('Save');
    await see('1 out');
    expect(await job.saved()).toMatchObject([{ tolMinusMm: -0.026, inTolerance: false }]);
  });

  test('offers the gauges in use by serial number, and each feature’s own first', async () => {
    const job = await plannedJob();
    await addGauge({ name: 'Micrometer', serial: 'M-7' });
    await addGauge({ name: 'Caliper', serial: 'C-2' });
    await retire(await addGauge({ name: 'Bent rule' }));
    await openApp('operator', { at: job.stage });
    async function enter(name, gauge) {
      await tap('Quick entry');
      await fillIn({ ...SEAT, 'Feature name': name, 'Tolerance +': '0.1', 'Tolerance −': '0.1' });
      if (gauge) {
        await tap(/^Gauge: /);
        await see(gauge);
        expect(screen.queryByText('Bent rule')).toBeNull();
        await tap(gauge);
      }
      await tap('Save');
    }
    await enter('Seat', /Micrometer \(M-7\)$/);
    await enter('Slot', /Caliper \(C-2\)$/);
    await enter('seat');
    await see('3 in tolerance');
    const used = (await job.saved()).map(({ gaugeName }) => gaugeName);
    expect(used).toEqual(['Micrometer (M-7)', 'Caliper (C-2)', 'Micrometer (M-7)']);
  });
});

describe('the plan', () => {
  test('keeps the finish size and the allowance when the requirement turns to inches', async () => {
    const job = await plannedJob({ ...BARREL, allowanceMm: 1 });
    await openApp('inspector', {
      at: `/job/${job.id}/dimensions/feature?feature=${job.plan[0].id}`,
    });
    await fillIn({ Requirement: '2" ±.005' });
    await waitFor(async () => expect(await valueOf('Machining allowance')).toBe('1 mm'));
    expect(await valueOf('Finish size')).toBe('52 h9 mm');
    await tap('Save');
    await waitFor(async () =>
      expect(await job.saved('planFeatures')).toMatchObject([
        { callout: '2" ±.005', finishCallout: '52 h9 mm', allowanceMm: 1 },
      ]),
    );
  });

  test('is not doubled by a second copy', async () => {
    await plannedJob(BARREL, STEM);
    const { id } = await shop.addJob({ jobNumber: 'J-1002' });
    const copy = `/job/${id}/dimensions/copy`;
    await openApp('inspector', { at: copy });
    await tap(/J-1001/);
    await tap('Copy');
    await waitFor(() => expect(pathname()).not.toBe(copy));
    await goTo(copy);
    await tap(/J-1001/);
    await see('2 already in the plan');
    await see(/2 features, 5 readings/);
  });
});

test('Job Detail gives a result with its marks', async () => {
  const job = await plannedJob(STEM);
  const { id: gaugeId } = await addGauge({ name: 'Micrometer', dueOn: '2020-01-31' });
  await inspect(job, 50, { gaugeId, callout: '50 ±0.2' });
  await openApp('operator', { at: `/job/${job.id}` });
  await see('1 in tolerance, 1 before a plan change, 1 with an overdue gauge');
});
