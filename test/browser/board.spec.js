// Jobs at a desk: the table, its counts, the keyboard and a keyboard scanner.
import { expectAccessible } from '../support/browser/audit.js';
import { demoTest as test, expect } from '../support/browser/fixtures.js';

const viewport = { width: 1440, height: 900 };

test('a desk shows fifteen jobs, and filters, sorts and opens them with no mouse', async ({
  shop,
  openPhone,
}) => {
  const desk = await openPhone('supervisor', { at: '/jobs', viewport });
  const rows = desk.getByRole('rowgroup').getByRole('row');
  const pane = desk.getByRole('complementary');
  const isOpen = (number) => expect(pane.getByRole('heading', { name: number })).toBeVisible();
  await expect(rows.nth(14)).toBeInViewport({ ratio: 1, timeout: 60_000 });

  await desk.press('Overdue, 2', 'radio');
  await expect(rows).toHaveText([/J-1006.*2 days overdue/, /RW-2031.*1 day overdue/]);
  for (const key of ['ArrowDown', 'ArrowDown', 'Enter']) await desk.keyboard.press(key);
  await isOpen('RW-2031');
  await desk.press(/^Active, /, 'radio');
  await desk.press('Due', 'columnheader');
  await expect(rows.first()).toContainText('J-1006');
  for (let n = 0; n < 17; n += 1) await desk.keyboard.press('ArrowDown');
  await expect(desk.locator('[role=row][aria-current=true]')).toBeInViewport({ ratio: 1 });

  await desk.keyboard.type('/42crmo4 crusher\n');
  await isOpen('J-1007');
  await expect(rows.first()).toContainText('J-1007');

  // The scanner types a US keyboard's keys on a German one, while a button has the focus.
  await desk.control('Create').focus();
  const code = `WJ1Ö${shop.jobs['J-1012'].id.replaceAll('-', 'ß')}`;
  await desk.keyboard.type(`${code}\n`);
  await isOpen('J-1012');
  await expect(desk.field('Search jobs')).toHaveValue('42crmo4 crusher');

  await desk.press('Select J-1007', 'checkbox');
  for (const colorScheme of ['dark', 'light']) {
    await desk.emulateMedia({ colorScheme });
    await expectAccessible(desk, colorScheme, { target: 39 });
  }
  await desk.press('Labels');
  await desk.press('Back');
  await expect(desk.text('1 selected')).toBeVisible();
  await isOpen('J-1012');
});
