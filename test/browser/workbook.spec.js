// Setup > Export workbook, as one of the browser's downloads.
import { expectAccessible } from '../support/browser/audit.js';
import { demoTest as test, expect } from '../support/browser/fixtures.js';
import { columnOf, readWorkbook } from '../support/workbook.js';

test('the workbook downloads once, in the browser’s zone, and a span narrows it', async ({
  openPhone,
}) => {
  const page = await openPhone('supervisor', { at: '/setup', timezoneId: 'Pacific/Auckland' });
  const downloads = [];
  page.on('download', (download) => downloads.push(download));
  // Sooner than this, it would be the second half of a double tap.
  const exportIt = () => page.waitForTimeout(450).then(() => page.press('Export'));
  async function download() {
    const [file] = await Promise.all([page.waitForEvent('download'), exportIt()]);
    await expect(page.getByText(file.suggestedFilename())).toBeVisible();
    return readWorkbook(await file.path());
  }
  await page.text('Export workbook').click();
  const { Jobs } = await download();
  expect(columnOf(Jobs, 'Job number')).toContain('J-1004');
  expect(Jobs.headings).toContain('Created at (Pacific/Auckland)');
  await expectAccessible(page);
  await page.shots('workbook-made');

  await page.field('First day').fill('2020-02-01');
  await page.field('Last day').fill('2020-01-31');
  await exportIt();
  await expect(page.text('The last day is before the first')).toBeVisible();
  await page.shots('workbook-reversed');
  await page.field('Last day').fill('2020-02-29');
  const february = await download();
  expect([february.Jobs.rows.length, february.Machines.rows.length > 0]).toEqual([0, true]);
  expect(downloads).toHaveLength(2);
});
