// An order goes from a spreadsheet to labels with no typing, and a roll that returns has its past.
import { demoTest as test, expect } from '../support/browser/fixtures.js';
import { onServer, see } from '../support/browser/jobCard.js';
import { orderList } from '../support/pastes.js';

const MOST_TAPS = 12;

// Counts in the page, so that no step of the test can leave one out.
function countHands() {
  window.hands = { taps: 0, typed: 0 };
  addEventListener('click', ({ detail }) => (window.hands.taps += detail === 1), true);
  for (const event of ['keydown', 'input']) {
    addEventListener(event, () => (window.hands.typed += 1), true);
  }
}

async function openOffice(openPhone, options) {
  async function prepare(context) {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await context.addInitScript(countHands);
  }
  const desk = await openPhone('supervisor', { prepare, ...options });
  desk.copy = (text) => desk.evaluate((rows) => navigator.clipboard.writeText(rows), text);
  return desk;
}

test('24 rolls get their cards, plan and labels in 12 taps, and a label opens its job', async ({
  shop,
  openPhone,
}) => {
  test.slow();
  const desk = await openOffice(openPhone);
  await desk.copy(orderList(24));
  await desk.tab('Jobs');
  await see(desk, 'J-1011');
  await desk.press('Paste a job list');
  await desk.press('Paste from the clipboard');
  await see(desk, '24 new jobs');
  await desk.shots('order-preview');
  await desk.press('Create 24 jobs');
  await see(desk, '24 selected');
  await desk.shots('order-selected');
  await desk.press('Plan');
  await see(desk, 'J-1001');
  await desk.shots('order-plan');
  await desk.press(/^J-1001/);
  await desk.press('Give the plan');
  await desk.press('Labels');
  await see(desk, '24 QR labels');
  await desk.shots('order-labels');
  await desk.press('Label', 'radio');
  await desk.press('Print or save as PDF');
  const labels = await desk.printed();
  const { taps, typed } = await desk.evaluate(() => window.hands);
  expect(taps).toBeGreaterThan(0);
  expect(taps).toBeLessThanOrEqual(MOST_TAPS);
  expect(typed).toBe(0);
  test.info().annotations.push({ type: 'taps', description: `${taps}` });
  expect(labels).toMatchObject({ pages: 24, sizeMm: [100, 50] });
  for (const words of ['RW-0017', 'S/N CR-0017', 'Drg D-4471', 'Nordstahl', 'PO 0045001']) {
    expect(labels.text).toContain(words);
  }

  const boss = await shop.as('supervisor');
  const idOf = () => boss.get('/jobs?number=RW-0024').then(({ jobs }) => jobs[0]?.id);
  await expect.poll(idOf).toBeTruthy();
  await onServer(shop, { id: await idOf() }, { planFeatures: Array(5).fill({}) });
  const phone = await openPhone('operator');
  await phone.showCamera(labels.picture({ page: 17 }));
  await expect(phone.control('RW-0017', 'heading')).toBeVisible({ timeout: 30_000 });
  await see(phone, 'CR-0017', 'WPS-114');
  await phone.press(/^Pre-machining,/);
  await see(phone, '5 features, 18 readings');
});
