// Every `press` of every browser test is a double tap. Here the second tap comes later, by touch,
// once the first has opened something beneath the finger.
import { demoTest, expect } from '../support/browser/fixtures.js';
import { keyIn, see } from '../support/browser/jobCard.js';
import { addressOf } from '../support/browser/tour.js';
import { readJob } from '../support/jobWork.js';

const test = demoTest.extend({
  openAt: async ({ shop, openPhone }, provide) => {
    await provide(async (who, route) => {
      const viewport = { width: 375, height: 667 };
      const page = await openPhone(who, { at: '/jobs', viewport, hasTouch: true });
      await expect(page.text('J-1011')).toBeVisible({ timeout: 60_000 });
      await page.clock.install();
      await page.open(addressOf(route, shop.jobs));
      return page;
    });
  },
});

/** Runs `work` with the page's clock stopped, so that a busy machine cannot spread its taps out. */
async function inAnInstant(page, work) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
  await work();
  await page.clock.resume();
}

async function middleOf(control) {
  await expect(control).toBeVisible();
  const { x, y, width, height } = await control.boundingBox();
  return [x + width / 2, y + height / 2];
}

/** Taps at a place, waits until `shown` is on screen, and taps again a little to one side. */
const tapTwice = (page, [x, y], shown) =>
  inAnInstant(page, async () => {
    await page.touchscreen.tap(x, y);
    await page.clock.runFor(250);
    await see(page, shown);
    await page.touchscreen.tap(x + 9, y + 6);
  });

test('Skip and Undo act once, while digits repeat and follow a save at once', async ({
  shop,
  openAt,
}) => {
  const page = await openAt('operator', '/job/J-1001/dimensions/measure');
  const places = {};
  for (const name of ['2', '9', '8', 'Save and next', 'Skip', 'Undo']) {
    places[name] = await middleOf(page.control(name));
  }
  await inAnInstant(page, async () => {
    for (const name of ['2', '9', '9', 'Save and next', '2', '9', '8', 'Save and next']) {
      await page.touchscreen.tap(...places[name]);
    }
  });
  await see(page, 'Station 2, 0°');
  await tapTwice(page, places.Skip, 'Station 2, 90°');
  await see(page, 'Station 2, 90°');
  await tapTwice(page, places.Undo, 'Station 2, 0°');
  await tapTwice(page, places.Undo, 'Station 1, 90°');
  await keyIn(page, '298.5');
  await page.keyboard.type('\n\n');
  await expect
    .poll(async () => (await readJob(shop, shop.jobs['J-1001'])).dimensions)
    .toMatchObject([{ measuredMm: 299 }, { measuredMm: 298.5 }]);
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a second tap reaches nothing that opens under it, and takes no focus', async ({ openAt }) => {
  const page = await openAt('supervisor', '/job/J-1004');
  await page.press('Change Status');
  await page.press('Put on hold');
  await page.press('Put on hold');
  await see(page, 'On hold');
  const change = await middleOf(page.control('Change Status'));
  await tapTwice(page, change, /^Resume/);
  await see(page, /^Resume/);
  // A tap beside the sheet shuts it, and Back lies beneath.
  await tapTwice(page, [24, 28], 'On hold');
  await expect(page.text(/^Resume/)).toBeHidden();
  await expect(page.control('J-1004', 'heading')).toBeVisible();
  await see(page, 'On hold');

  await page.open('/');
  await tapTwice(page, await middleOf(page.control('Type job number')), 'Open job');
  await expect(page.field('Job number')).toBeFocused();
});

test('a list is ticked as fast as a finger moves, and a double tap leaves its tick', async ({
  openAt,
}) => {
  const page = await openAt('supervisor', '/job/J-1008/stage/dispatch');
  // Places are measured once all that stands above the list is there.
  await see(page, 'Welded after its last DP');
  const boxes = page.getByRole('checkbox');
  const places = [];
  for (const n of [0, 1, 2, 3]) places.push(await middleOf(boxes.nth(n)));
  await tapTwice(page, places[0], '1 of 5 ticked');
  await inAnInstant(page, async () => {
    for (const place of places.slice(1)) await page.touchscreen.tap(...place);
  });
  await see(page, '4 of 5 ticked');
});

test('a toast covers neither the job’s number nor the main action', async ({ openAt }) => {
  const page = await openAt('supervisor', '/job/J-1004');
  await page.press('Edit job');
  await page.field('Material').fill('42CrMo4');
  await page.press('Save');
  const toast = page.getByRole('alert');
  await expect(toast).toBeVisible();
  const [over, number, action] = await Promise.all(
    [toast, page.control('J-1004', 'heading'), page.control(/^Carry on/)].map((part) =>
      part.boundingBox(),
    ),
  );
  expect(over.y).toBeGreaterThan(number.y + number.height);
  expect(over.y).toBeLessThan(action.y - over.height + 1);
});
