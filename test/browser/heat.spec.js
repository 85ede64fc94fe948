// A furnace cycle in Chromium: across a shift change, from a pasted log, and on paper.
import QRCode from 'qrcode';
import { HOUR } from '../../domain/heat/units.js';
import { expect, test } from '../support/browser/fixtures.js';
import { keyIn } from '../support/browser/jobCard.js';
import { GOOD, recorderText } from '../support/cycles.js';
import { heatShop } from '../support/heatShop.js';
import { readReference } from '../support/referenceData.js';

const local = (time) => new Date(time).toISOString().slice(0, 16);
const hoursAgo = (hours) => Math.floor(Date.now() / 60_000) * 60_000 - hours * HOUR;
const inUtc = { timezoneId: 'UTC' };

async function openCycle(phone, jobId) {
  await phone.open(`/job/${jobId}/stage/heat_treatment`);
  await phone.text('PWHT').click();
}

test('one inspector starts a cycle for two jobs offline, and the next shift finishes it', async ({
  shop,
  openPhone,
}) => {
  const { changes, jobIds } = heatShop();
  const boss = await shop.as('supervisor');
  Object.assign(changes[0].payload, { maxHeatRateCH: null, maxCoolRateCH: null });
  await boss.send(changes);
  const day = await openPhone('inspector', {
    ...inUtc,
    at: `/job/${jobIds[0]}/stage/heat_treatment`,
  });
  await day.press('Start a cycle');
  const start = hoursAgo(4);
  await day.field('Start').fill(local(start));
  await day.shots('heat-start');
  await day.press('Start cycle');
  await day.press('Add jobs');
  await day.showCamera(await QRCode.toBuffer(`WJ1:${jobIds[1]}`, { width: 400 }));
  await expect(day.text('J-1002 added to the load')).toBeVisible();
  await day.shots('heat-jobs');
  await day.press('Done');

  await day.setOnline(false);
  const rounds = [
    [0, 410, 400],
    [1, 560, 540],
    [2, 605, 590],
    [3, 612, 601],
    [4, 615, 611],
  ];
  for (const [hour, ...values] of rounds) {
    await day.press('Log a round');
    await day.press('Read at: Now');
    await day.field('Read at').fill(local(start + hour * HOUR));
    await day.press('Done');
    for (const [index, value] of values.entries()) {
      await keyIn(day, String(value));
      if (hour === 4 && index) await day.shots('heat-round');
      await day.press(index ? 'Save round' : 'Next');
    }
    await expect(day.control('Finish')).toBeVisible();
  }
  await expect(day.field('Soak remaining: 1 h')).toBeVisible();
  await expect(day.field(`Earliest cooling: ${local(start + 5 * HOUR).slice(11)}`)).toBeVisible();
  await day.setOnline(true);
  await expect.poll(async () => (await boss.get('/jobs')).heatBatches.length).toBe(5);

  const night = await openPhone('inspector2', { ...inUtc, at: '/jobs' });
  await night.press('Cycle running, 2', 'radio');
  await night.shots('heat-filter', ['phone']);
  await night.text('J-1002').click();
  await expect(night.text('PWHT running, soaking')).toBeVisible();
  await openCycle(night, jobIds[1]);
  await night.shots('heat-running');
  await night.press('Finish');
  await night.shots('heat-finish');
  await night.press('Finish cycle');
  const verdict = `Soak 60 min of 120 required: TC2 reached 595 °C at ${local(start + 3 * HOUR).slice(11)}`;
  for (const phone of [night, day]) {
    await expect(phone.control('Raise rework')).toBeVisible();
    await expect(phone.text(verdict)).toBeVisible();
  }
  await day.shots('heat-failed');
  await day.press('Back');
  await day.shots('heat-stage');
});

test('a pasted log draws its curve, and the record prints offline with text kept as text', async ({
  shop,
  openPhone,
}) => {
  const markup = '<b>&"</b><script>x</script>';
  const heat = heatShop([`J-<i>1`]);
  for (const { payload } of heat.changes)
    Object.assign(payload, { name: markup, partDescription: markup });
  const start = hoursAgo(18);
  const boss = await shop.as('supervisor');
  await boss.send([...heat.changes, ...heat.start(start)]);
  const phone = await openPhone('inspector', inUtc);
  await openCycle(phone, heat.jobIds[0]);
  await phone.press('Paste a recorder log');
  await phone.field('Recorder log').fill('10:00,600\n10:70,601\n10:20,602');
  await expect(phone.text('Line 2: "10:70" is not a date and time that exists.')).toBeVisible();
  await phone.shots('heat-paste-error', ['small']);
  await phone.field('Recorder log').fill('Time,TC1,TC2\n00:00,20,21\n00:30,90,92');
  await phone.press('Hours:minutes', 'radio');
  await expect(phone.getByText(/Choose when its timer was at zero\.$/)).toBeVisible();
  await phone.shots('heat-paste-start');
  await phone.press('Set the log’s start');
  await phone.field('Timer was at zero').fill(local(start + HOUR));
  await phone.shots('heat-paste-zero', ['small']);
  await phone.press('Done');
  await expect(
    phone.getByText(new RegExp(`^2 rows, .*${local(start + HOUR).slice(11)} to`)),
  ).toBeVisible();
  await phone.shots('heat-paste-elapsed', ['small']);
  await phone.press('Clear');
  await phone
    .field('Recorder log')
    .fill(
      recorderText({ rows: 1021, channels: 2, stepSeconds: 60, start }).replace(
        'TC2',
        markup.replace('"', ''),
      ),
    );
  await phone.press('Add 1,021 readings');
  await phone.press('Yes, tick it');
  await expect(phone.getByTestId('trace')).toHaveCount(2);
  await phone.shots('heat-paste');
  await phone.press('Add 2,042 readings');
  await phone.press('Count as TC2');
  await phone.press('Finish');
  await phone.press('Finish cycle');
  await expect(phone.control('Passed', 'heading')).toBeVisible();
  const curve = phone.control('Temperature curve', 'img');
  await curve.click({ position: { x: 190, y: 100 } });
  await expect(phone.getByText(/^6[12]\d(\.\d)? °C$/).first()).toBeVisible();
  await phone.shots('heat-passed');

  await phone.setOnline(false);
  await phone.press('Print record');
  await phone.press('Print or save as PDF');
  const paper = await phone.printed();
  paper.shots('heat-record');
  expect(paper.html).not.toMatch(/<(b|i|script)>/);
  for (const words of [
    'Passed',
    'J-<i>1',
    markup,
    '120 min at 595–650 °C',
    'at least 30 min later',
  ]) {
    expect(paper.text.replace(/\s+/g, ' ')).toContain(words);
  }
});

test('a real export is read and drawn', async ({ shop, openPhone }) => {
  test.skip(!process.env.REFERENCE_DATA, 'Needs REFERENCE_DATA');
  const heat = heatShop();
  const boss = await shop.as('supervisor');
  await boss.send([...heat.changes, ...heat.start(hoursAgo(1))]);
  const phone = await openPhone('inspector', inUtc);
  await openCycle(phone, heat.jobIds[0]);
  await phone.press('Paste a recorder log');
  await phone.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  const log = readReference('recorder-logs', 'omron-e5ar.txt');
  await phone.evaluate((text) => navigator.clipboard.writeText(text), log);
  await phone.press('Paste from the clipboard');
  await phone.press('Move the cycle to these times', 'switch');
  await phone.shots('heat-real');
  await phone.press('Add 3,132 readings');
  await phone.press('Count as TC1');
  await expect(phone.control('Log a round')).toBeVisible();
  await expect(phone.getByTestId('trace')).toHaveCount(1);
  await expect(phone.text('Highest reading 307.9 °C')).toBeVisible();
});

test('a failed record numbers its deviations on the curve', async ({ shop, openPhone }) => {
  const heat = heatShop();
  const start = hoursAgo(8);
  const boss = await shop.as('supervisor');
  await boss.send([
    ...heat.changes,
    ...heat.start(start),
    ...heat.rounds(GOOD.with(7, 662), start),
    heat.end(start),
  ]);
  const phone = await openPhone('operator', inUtc);
  await openCycle(phone, heat.jobIds[0]);
  await expect(phone.control('Failed', 'heading')).toBeVisible();
  await expect(phone.control('Raise rework')).toHaveCount(0);
  await phone.press('Soak', 'radio');
  await phone.shots('heat-deviations');
  await phone.press('Print record');
  await phone.press('Print or save as PDF');
  const paper = await phone.printed();
  paper.shots('heat-record-failed');
  expect(paper.text).toMatch(/2\. Too hot: TC2 read 662 °C/);
});
