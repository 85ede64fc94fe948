// Profile: the queue, the review list, and this device's settings.
import { expect, test } from '../support/browser/fixtures.js';
import { expectAccessible } from '../support/browser/audit.js';

test('an edit that lost a conflict waits with its values, and can be applied again', async ({
  openPhone,
  shop,
}) => {
  const colleague = await shop.as('supervisor');
  const welder = await colleague.add('/setup/welders', { name: 'Bay 2', qualificationCode: 'A' });
  const page = await openPhone('supervisor', { at: '/setup' });
  await page.text('Welders').click();
  await page.text('Bay 2').click();
  await page.setOnline(false);
  await page.field('Qualification code').fill('Mine');
  await page.press('Save');
  await page.press('Back');
  await page.tab('Profile');
  await expect(page.getByTestId('queue-count')).toHaveText('1');
  await expect(page.text('Server out of reach. Saving on this device.')).toBeVisible();
  await expectAccessible(page);
  await page.shots('profile-offline');

  await page.press('Sign out');
  await expect(page.text('1 change not sent')).toBeVisible();
  await expectAccessible(page);
  await page.shots('sign-out');
  await page.press('Cancel');

  await page.tab('Setup');
  await page.text('Welders').click();
  await colleague.put(`/setup/welders/${welder.id}`, { version: 1, qualificationCode: 'Theirs' });
  await page.setOnline(true);
  await page.press('Review');
  const card = page.getByTestId('unsent-change');
  await expect(card).toContainText('Updated by someone else — review');
  await expect(card).toContainText(/Yours.*Supervisor.*Qualification codeMineTheirs/);
  await expectAccessible(page);
  await page.shots('review');

  await page.reload();
  await page.press('Apply again');
  await expect(card).toBeHidden();
  await expect
    .poll(async () => (await colleague.get('/setup')).welders[0].qualificationCode)
    .toBe('Mine');
  await expect(page.getByTestId('queue-count')).toHaveText('0');
});

test('the chosen appearance outlasts a reload', async ({ openPhone }) => {
  const page = await openPhone('operator', { at: '/profile' });
  const title = page.getByRole('heading', { name: 'Profile' });
  await expect(title).toHaveCSS('color', 'rgb(0, 0, 0)');
  await expectAccessible(page);
  await page.shots('profile', ['phone', 'small', 'desk']);
  await page.press('Dark', 'radio');
  await page.reload();
  await expect(title).toHaveCSS('color', 'rgb(255, 255, 255)');
});
