// What gloves, wired gauges, small phones and mice do to the screens.
import { demoTest, expect } from '../support/browser/fixtures.js';
import { fillIn, see } from '../support/browser/jobCard.js';
import { addressOf } from '../support/browser/tour.js';
import { readJob } from '../support/jobWork.js';

const test = demoTest.extend({
  openAt: async ({ shop, openPhone }, provide) => {
    await provide(async (who, route, size = 'small') => {
      const page = await openPhone(who, { at: '/jobs', size });
      await expect(page.text('J-1011')).toBeVisible({ timeout: 60_000 });
      await page.open(addressOf(route, shop.jobs));
      return page;
    });
  },
});

const MEASURE = '/job/J-1001/dimensions/measure';

const jobOnServer = (shop, number) => readJob(shop, shop.jobs[number]);
const expectSizes = (shop, sizes) =>
  expect
    .poll(async () => (await jobOnServer(shop, 'J-1001')).dimensions.map((d) => d.measuredMm))
    .toEqual(sizes);

test('neither a gauge nor a double tap answers a question', async ({ shop, openAt }) => {
  const page = await openAt('operator', MEASURE);
  await see(page, 'Station 1, 0°');
  await page.keyboard.type('2986.2\n');
  await see(page, 'Is 2986.2 mm right?');
  await page.keyboard.type('\n298.58\n');
  const { x, y, width, height } = await page.control('Save it').boundingBox();
  await page.press('Correct it');

  // Here the question's "Save it" comes up under the finger.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.mouse.dblclick(x + width - 20, y + height / 2, { delay: 150 });
  await page.clock.resume();
  await page.press('Correct it');
  for (let erased = 0; erased < 3; erased += 1) await page.press('Erase');
  await page.keyboard.type('.62\n');
  await expectSizes(shop, [298.62]);
});

test('a reading sent straight after Undo arrives whole', async ({ shop, openAt }) => {
  const page = await openAt('operator', MEASURE);
  await see(page, 'Station 1, 0°');
  await page.keyboard.type('298.11\n');
  await see(page, 'Station 1, 90°');
  await page.press('Undo');
  await page.keyboard.type('298.62\n', { delay: 30 });
  await expectSizes(shop, [298.62]);
  await see(page, 'Station 1, 90°');
});

test('a long reading and its verdict stay whole on a small phone', async ({ openAt }) => {
  const page = await openAt('operator', MEASURE);
  await page.setViewportSize({ width: 360, height: 568 });
  await see(page, 'Station 1, 0°');
  await page.setOnline(false);
  await page.keyboard.type('298.123456');
  for (const words of ['298.123456', 'Station 1, 0°', /^In tolerance/]) {
    await expect(page.text(words)).toBeInViewport({ ratio: 1 });
  }
  await page.setViewportSize({ width: 360, height: 640 });
  await expect(page.text('297.5')).toBeInViewport({ ratio: 1 });
  const hidden = (node) => node.scrollWidth - node.clientWidth;
  await expect.poll(() => page.text('298.123456').evaluate(hidden)).toBe(0);
  for (const key of await page.getByTestId('keypad').getByRole('button').all()) {
    const { width, height } = await key.boundingBox();
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(64);
  }

  // The same phone with its browser's text at 130%.
  await page.setOnline(true);
  await page.setViewportSize({ width: 277, height: 492 });
  await expect(page.text(/^In tolerance/)).toBeInViewport({ ratio: 1 });
  await expect(page.control('Save and next')).toBeInViewport({ ratio: 1 });
});

test('a half-typed time is refused, not saved as a blank', async ({ shop, openAt }) => {
  const page = await openAt('inspector', '/job/J-1006/entry/heat_treatment');
  await page.press('PWHT', 'radio');
  await fillIn(page, { 'Set temperature': '620', 'Soak time': '120', Start: '2026-01-04T08:00' });
  await page.field('End').pressSequentially('0101');
  await page.press('Save');
  await see(page, 'Fill in the whole date and time');
  await page.press('Clear End');
  await page.press('Save');
  await expect
    .poll(async () => (await jobOnServer(shop, 'J-1006')).heatTreatments)
    .toMatchObject([{ setTempC: 620, endAt: null }]);
});

test('a year typed as two digits or four lies in this century', async ({ shop, openAt }) => {
  const page = await openAt('inspector', '/job/J-1006/entry/heat_treatment');
  await page.press('PWHT', 'radio');
  await fillIn(page, { 'Set temperature': '620', 'Soak time': '120' });
  // The first of January reads alike in any order of day and month, and A picks the morning.
  await page.field('Start').pressSequentially('010126');
  await page.keyboard.press('Tab');
  await page.keyboard.type('0800A');
  await page.field('End').pressSequentially('010120261100A');
  await expect(page.field('Start')).toHaveValue('2026-01-01T08:00');
  await page.press('Save');
  const inYear = expect.stringMatching(/^202[56]-/);
  await expect
    .poll(async () => (await jobOnServer(shop, 'J-1006')).heatTreatments)
    .toMatchObject([{ startAt: inYear, endAt: inYear }]);
});

test('a mouse reaches every filter, and scrolls a list from beside it', async ({ openAt }) => {
  const page = await openAt('supervisor', '/jobs');
  // Wider than the list, and too narrow for the table.
  await page.setViewportSize({ width: 960, height: 800 });
  await expect(page.control(/^Cancelled/, 'radio')).toBeInViewport({ ratio: 1 });
  await expect(page.text('J-1011')).toBeInViewport();
  await page.mouse.move(40, 500);
  await page.mouse.wheel(0, 600);
  await expect(page.text('J-1011')).not.toBeInViewport();
});

test('a supervisor adds a WPS without leaving the job card’s form', async ({ openAt }) => {
  const page = await openAt('supervisor', '/job/new');
  await page.field('Job number').fill('J-2001');
  await page.press('WPS: Choose');
  await page.press('Add WPS');
  await page.field('WPS code').fill('WPS-200');
  await page.press('Save');
  await expect(page.control('WPS: WPS-200')).toBeVisible();
  await expect(page.field('Job number')).toHaveValue('J-2001');
});
