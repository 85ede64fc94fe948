// Setup's lists, and through them the shared record form.
import { expect, test } from '../support/browser/fixtures.js';
import { expectAccessible } from '../support/browser/audit.js';

const setupOf = async (shop) => (await shop.as('supervisor')).get('/setup');

test('a WPS is refused while a minimum is above its maximum, then saved as typed', async ({
  openPhone,
  shop,
}) => {
  const page = await openPhone('supervisor', { at: '/setup' });
  await expect(page.text('Machines')).toBeVisible();
  await expectAccessible(page);
  await page.shots('setup');
  await page.text('WPS records').click();
  await expect(page.text('No WPS records yet')).toBeVisible();
  await expectAccessible(page);
  await page.shots('setup-empty');
  await page.press('Add WPS');
  await page.field('Min. amperage').fill('160');
  await page.field('Max. amperage').fill('120');
  await expect(page.text('The minimum is above the maximum')).toBeVisible();
  await page.press('Save');
  await expect(page.text('Required')).toBeVisible();
  await expectAccessible(page);
  await page.shots('wps-form');

  await page.field('WPS code').fill('WPS-7');
  await page.field('Max. amperage').fill('180');
  await expect(page.text('The minimum is above the maximum')).toBeHidden();
  await page.field('Min. gas flow').fill('0');
  await page.field('Max. gas flow').fill('12,50');
  await page.control('Save').dblclick();
  await expect(page.getByText('160–180 A · 0–12.50 L/min')).toBeVisible();
  await expectAccessible(page);
  await page.shots('setup-list');
  await expect
    .poll(async () => (await setupOf(shop)).wps)
    .toMatchObject([{ code: 'WPS-7', ampsMin: 160, ampsMax: 180, gasMin: 0, gasMax: 12.5 }]);
});

test('a half-typed form survives a reload, and is gone once saved', async ({ openPhone }) => {
  const page = await openPhone('supervisor', { at: '/setup-list/checklistTemplate/new' });
  await page.field('Name').fill('Rolls');
  await page.field('Items').fill('Journals greased\n\nCrated');
  await page.press('Back');
  await page.press('Add checklist template');
  await expect(page.field('Name')).toHaveValue('Rolls');

  await page.reload();
  await expect(page.text('Restored what you had typed')).toBeVisible();
  await expect(page.field('Items')).toHaveValue('Journals greased\n\nCrated');
  await expectAccessible(page);
  await page.shots('draft');
  await page.press('Save');
  await expect(page.text('2 items')).toBeVisible();
  await page.press('Add checklist template');
  await expect(page.field('Name')).toHaveValue('');
});

test('Enter moves to the next field and then saves', async ({ openPhone }) => {
  const page = await openPhone('supervisor', { at: '/setup-list/welder/new' });
  await page.field('Name').click();
  await page.keyboard.type('Bay 2\nISO 9606-1\n');
  await expect(page.control('Add welder')).toBeVisible();
  await expect(page.text('ISO 9606-1')).toBeVisible();
});

test('a date typed key by key is the same day on the server', async ({ openPhone, shop }) => {
  const at = '/setup-list/gauge/new';
  const page = await openPhone('supervisor', { at, timezoneId: 'Pacific/Honolulu' });
  await page.field('Name').fill('Micrometer');
  await page.locator('input[type=date]').last().focus();
  // Day and month are alike, since their order is the browser's choice.
  await page.keyboard.type('03032031', { delay: 30 });
  await page.press('Save');
  await expect
    .poll(async () => (await setupOf(shop)).gauges)
    .toMatchObject([{ dueOn: '2031-03-03' }]);
});
