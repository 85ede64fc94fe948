// Planning, measuring, approving and printing, in Chromium against the real server.
import QRCode from 'qrcode';
import { measuredRoll } from '../../scripts/demo/measuredRoll.js';
import { expect, test } from '../support/browser/fixtures.js';
import { fillIn, keyIn } from '../support/browser/jobCard.js';
import { readJob } from '../support/jobWork.js';

const MARKUP = '<img src=x onerror=alert(1)><b>Neck</b>';
const READINGS =
  `298.62 298.58 297.91 297.84 297.36 297.22 297.88 297.80 298.55 298.57 140.028 140.031
  140.024 140.026 90.11 90.14 1250.3 0.03 2.5010 2.4950`.split(/\s+/);

async function rollJob(shop, ...parts) {
  const job = await shop.addJob({ partDescription: 'Caster roll', material: '42CrMo4' });
  const roll = measuredRoll(job.id, new Date().toISOString().slice(0, 10));
  await (await shop.as('supervisor')).send(parts.flatMap((part) => roll[part]));
  return job;
}

const readingsOn = async (shop, job) => (await readJob(shop, job)).dimensions;

test('20 readings taken offline are approved and printed by someone else', async ({
  shop,
  openPhone,
}) => {
  const job = await rollJob(shop, 'gauge', 'plan');
  const neck = { balloon: '6', name: MARKUP, callout: '2.500" ±.005', stations: 2 };
  await (await shop.as('inspector')).add(`/jobs/${job.id}/plan-features`, neck);
  const phone = await openPhone('operator', { at: '/jobs' });
  await expect(phone.text('J-1001')).toBeVisible();
  await phone.tab('Scan');
  await phone.setOnline(false);

  await phone.showCamera(await QRCode.toBuffer(job.qrPayload, { width: 400 }));
  await phone.press('Start: Pre-machining');
  for (const reading of READINGS) {
    await keyIn(phone, reading);
    if (reading === '297.22') await phone.shots('measure-out');
    await phone.press('Save and next');
  }
  await expect(phone.text('Every reading is taken')).toBeVisible();
  await expect(phone.text('16 in tolerance')).toBeVisible();
  await phone.shots('measure-done');
  expect(await readingsOn(shop, job)).toEqual([]);

  await phone.setOnline(true);
  await expect.poll(async () => (await readingsOn(shop, job)).length).toBe(20);
  const inspector = await openPhone('inspector', { at: `/job/${job.id}` });
  await expect(inspector.text('16 in tolerance, 4 out')).toBeVisible();
  await inspector.press('Pre-machining, In progress');
  await expect(inspector.text('2.89 mm')).toBeVisible();
  await inspector.shots('stage');
  await inspector.press('Approve');
  await expect(inspector.getByText(/4 readings out of tolerance/)).toBeVisible();
  await inspector.field('Note').fill('Worn as received <i>ok</i>');
  await inspector.field('Note').press('Enter');
  await expect(inspector.control('Reopen')).toBeVisible();

  await inspector.press('Print this stage');
  await inspector.press('Print or save as PDF');
  const paper = await inspector.printed();
  paper.shots('report');
  for (const words of [
    ...READINGS,
    'Approved by',
    'Worn as received <i>ok</i>',
    '140.015 to 140.040 mm',
    '2.4950 in',
    '<img',
  ]) {
    expect(paper.text).toContain(words);
  }
  expect(paper.html).not.toMatch(/<(img|b|i)\b/);
});

test('a gauge that types needs no touch, and a slipped point asks once', async ({
  shop,
  openPhone,
}) => {
  const job = await rollJob(shop, 'gauge', 'plan');
  const phone = await openPhone('operator', { at: `/job/${job.id}/dimensions/measure?phase=pre` });
  await phone.press('Choose a gauge');
  await phone.press('Micrometer set (MS-04)', 'radio');
  await phone.field('Part temperature').fill('95');
  await phone.shots('conditions');
  await phone.press('Done');
  await expect(phone.getByText(/At 95 °C steel reads 0.257 mm too large/)).toBeVisible();
  await phone.shots('measure-warm');

  await phone.keyboard.type('298.62\n298.58\n\n297.91\n2978.4\n');
  await expect(phone.text('Is 2978.4 mm right?')).toBeVisible();
  await phone.press('Correct it');
  for (let erased = 0; erased < 3; erased += 1) await phone.keyboard.press('Backspace');
  await phone.keyboard.type('.84\n');
  await expect
    .poll(async () =>
      (await readingsOn(shop, job))
        .map((reading) => [
          reading.station,
          reading.direction,
          reading.measuredMm,
          reading.gaugeName,
        ])
        .sort(),
    )
    .toEqual(
      [298.62, 298.58, 297.91, 297.84].map((mm, n) => [
        1 + (n >> 1),
        1 + (n % 2),
        mm,
        'Micrometer set (MS-04)',
      ]),
    );

  await phone.reload();
  await expect(phone.text('Station 3, 0°')).toBeVisible();
  await keyIn(phone, '298.4');
  await phone.shots('measure-in');
});

test('a plan is pasted, added to by hand and copied to the next job', async ({
  shop,
  openPhone,
}) => {
  const job = await shop.addJob();
  const next = await shop.addJob({ jobNumber: 'J-1002' });
  const phone = await openPhone('inspector', { at: `/job/${job.id}/stage/pre_machining` });
  await expect(phone.text('Make a plan')).toBeVisible();
  await phone.shots('stage-empty');
  await phone.text('Make a plan').click();
  await phone.press('Paste rows');
  await phone
    .field('Rows')
    .fill(
      'No\tFeature\tKind\tSize\tStations\n1\tStem\tOD\tØ35 p6\t3\n2\tSeat\tBore\t80 H7/g6\n3\tFace\tLength\t120 ±0,1',
    );
  await expect(phone.getByText(/Row 3: .*Seat/)).toBeVisible();
  await phone.shots('paste');
  await phone.press('Add 2 features');

  await phone.press('Add a feature');
  await phone.field('Feature name').fill('Gland');
  await phone.field('Requirement').pressSequentially('1.250');
  await phone.control('Inch mark').first().click();
  await phone.control('Plus or minus').first().click();
  await phone.keyboard.type('.005');
  await expect(phone.text('1.245 to 1.255 in')).toBeVisible();
  await phone.press('Kind: Choose');
  await phone.press('Bore');
  await phone.field('Machining allowance').fill('0.05');
  await phone.field('Feature name').click();
  await phone.shots('feature');
  await phone.press('Save');
  await expect(phone.text('Bore · Allowance 0.05 in')).toBeVisible();
  await phone.text('Gland').click();
  await phone.press('Move up');
  const namesOn = async (planned) => {
    const { planFeatures } = await readJob(shop, planned);
    return planFeatures.sort((a, b) => a.position - b.position).map(({ name }) => name);
  };
  await expect.poll(() => namesOn(job)).toEqual(['Stem', 'Gland', 'Face']);
  await phone.shots('plan');

  await phone.open(`/job/${next.id}/dimensions/copy`);
  await expect(phone.text(/· 3 features$/)).toBeVisible();
  await phone.shots('copy');
  await phone.text('J-1001').click();
  await phone.press('Copy');
  await expect.poll(() => namesOn(next)).toEqual(['Stem', 'Gland', 'Face']);
});

test('post-machining shows the size before welding, and takes a quick entry', async ({
  shop,
  openPhone,
}) => {
  const job = await rollJob(shop, 'gauge', 'plan', 'pre');
  const phone = await openPhone('operator', { at: `/job/${job.id}/stage/post_machining` });
  await phone.press('Start measuring');
  await expect(phone.text('Ø300 h9')).toBeVisible();
  await expect(phone.text('298.62 mm')).toBeVisible();
  await keyIn(phone, '299.95');
  await phone.shots('measure-post');
  await phone.press('Save and next');
  await phone.press('Back');

  await phone.press('Quick entry');
  await fillIn(phone, {
    'Feature name': 'Keyway',
    Nominal: '20',
    'Tolerance +': '0.035',
    'Tolerance −': '0',
    Measured: '20.038',
  });
  await expect(phone.text('Oversize')).toBeVisible();
  await phone.shots('quick');
  await phone.press('Save');
  await phone.text('Keyway').scrollIntoViewIfNeeded();
  await phone.shots('entries');
  await phone.text('Keyway').click();
  await phone.shots('details');
  await phone.press('Measure again');
  await phone.field('Measured').fill('20.035');
  await phone.shots('again');
  await phone.press('Save');
  await expect(phone.text('Superseded')).toBeVisible();

  await phone.press('Print this stage');
  await phone.press('Print or save as PDF');
  const paper = await phone.printed();
  paper.shots('report-post');
  for (const words of [
    '20.000 to 20.035 mm',
    '20.038 mm',
    'Superseded',
    'Not measured',
    '298.62 mm',
    'Not approved',
  ]) {
    expect(paper.text).toContain(words);
  }
});
