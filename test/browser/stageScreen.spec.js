// What only a browser shows of the job's screens: real swipes, quick ticks, and text staying text.
import { expect, test } from '../support/browser/fixtures.js';
import { onServer, saveForm, see, stageAt } from '../support/browser/jobCard.js';
import { addEntry } from '../support/jobWork.js';

const MARKUP = `<img src=x onerror="window.ran=1"><b>O'Neil</b> & "Sons" \${1} %s`;

async function swipeLeft(page, text) {
  const { x, y } = await page.text(text).boundingBox();
  await page.mouse.move(x + 250, y + 10);
  await page.mouse.down();
  await page.mouse.move(x + 50, y + 10, { steps: 8 });
  await page.mouse.up();
}

test('a swipe edits and deletes an entry, and the history keeps its values', async ({
  shop,
  openPhone,
}) => {
  const job = await shop.addJob();
  await addEntry(shop, 'inspector', job, 'depositions', { point: 'Crown', thicknessMm: 3.1 });
  const inspector = await openPhone('inspector', stageAt(job, 'deposition'));
  await swipeLeft(inspector, 'Crown');
  await inspector.press('Edit');
  await saveForm(inspector, { Thickness: '3.4' });
  await see(inspector, '3.4 mm');
  await expect(inspector.control('Edit')).toHaveCount(0);

  await swipeLeft(inspector, 'Crown');
  await inspector.press('Delete');
  await inspector.press('Delete entry');
  await onServer(shop, job, { depositions: [] });
  await inspector.press('Back');
  await see(inspector, 'Thickness: 3.1 mm → 3.4 mm', 'Deposition point deleted', 'Point: Crown');
});

test('ticks made while earlier ones are being sent are all kept', async ({ shop, openPhone }) => {
  const job = await shop.addJob();
  const items = Array.from({ length: 24 }, (_, n) => ({ label: `Item ${n + 1}`, checked: false }));
  await addEntry(shop, 'supervisor', job, 'dispatch-checklists', { items });
  const supervisor = await openPhone('supervisor', stageAt(job, 'dispatch'));
  await see(supervisor, '0 of 24 ticked');
  await supervisor.getByRole('checkbox').evaluateAll(async (boxes) => {
    for (const [n, box] of boxes.entries()) {
      box.click();
      await new Promise((resolve) => setTimeout(resolve, (n % 6) * 15));
    }
  });
  const ticked = items.map((item) => ({ ...item, checked: true }));
  await onServer(shop, job, { dispatchChecklists: [{ items: ticked, version: 25 }] });
  await see(supervisor, '24 of 24 ticked');
});

test('markup and quotes stay text', async ({ shop, openPhone }) => {
  const card = { jobNumber: `<i>J"1'</i>`, partDescription: MARKUP, customerRef: `Ref ${MARKUP}` };
  const job = await shop.addJob(card);
  const inspector = await openPhone('inspector', { at: `/job/${job.id}` });
  await see(inspector, ...Object.values(card));
  await inspector.press('DP report, Pending');
  await inspector.press('Add DP report');
  await inspector.press('Yes', 'radio');
  await inspector.press('Reject', 'radio');
  await saveForm(inspector, { Area: MARKUP, Description: '</div><script>window.ran=1</script>' });
  await see(inspector, MARKUP, '</div><script>window.ran=1</script>');
  await inspector.press('Back');
  await inspector.press('Change Status');
  await inspector.press('Put on hold');
  await inspector.field('Note').fill(`Note ${MARKUP}`);
  await inspector.press('Put on hold');
  await onServer(shop, job, { status: 'on_hold', dpReports: [{ area: MARKUP }] });

  const operator = await openPhone('operator', { at: `/job/${job.id}` });
  await see(operator, `Note ${MARKUP}`);
  await operator.shots('long-text');
  await operator.press('Rework, In progress');
  await see(operator, `DP reject at ${MARKUP}: </div><script>window.ran=1</script>`);
  for (const page of [inspector, operator]) {
    await expect(page.locator('#root').locator('img[src="x"], b, i, script')).toHaveCount(0);
    expect(await page.evaluate(() => window.ran)).toBeUndefined();
  }
});
