// Getting in and out: codes, waiting for a role, passkeys, and a second tab.
import { expect, test } from '../support/browser/fixtures.js';
import { expectAccessible } from '../support/browser/audit.js';
import { publicApiAt } from '../support/colleague.js';

async function signInByCode(page, shop, email) {
  await page.field('E-mail address').fill(email);
  await page.press('Send code');
  await page.field('Code').fill(await shop.codeFor(email));
  await page.press('Sign in');
}

async function fitAuthenticator(page) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('WebAuthn.enable');
  await devtools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

test('the first person in becomes supervisor, after a wrong address and a wrong code', async ({
  openPhone,
  shop,
}) => {
  const page = await openPhone();
  await expect(page.control('Sign in with a passkey')).toBeVisible();
  await expectAccessible(page);
  await page.shots('sign-in');
  await page.field('E-mail address').fill('owner');
  await page.press('Send code');
  await expect(page.text('Enter an e-mail address such as name@example.com')).toBeVisible();

  await page.field('E-mail address').fill(' Owner@Shop.test ');
  await page.press('Send code');
  const code = await shop.codeFor('owner@shop.test');
  await page.field('Code').fill(code === '111111' ? '222222' : '111111');
  await page.press('Sign in');
  await expect(page.text('That code is wrong or has expired')).toBeVisible();
  await expectAccessible(page);
  await page.shots('code');

  await page.field('Code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await page.keyboard.press('Enter');
  await expect(page.control('Setup', 'tab')).toBeVisible();
  await page.reload();
  await expect(page.control('Setup', 'tab')).toBeVisible();
});

test('a newcomer waits for a role, then lands on the page that was asked for', async ({
  openPhone,
  shop,
}) => {
  await shop.as('supervisor');
  const newcomer = await openPhone(null, { at: '/profile' });
  await signInByCode(newcomer, shop, 'new.hand@shop.test');
  await expect(newcomer.text('Ask your supervisor for access')).toBeVisible();
  await expectAccessible(newcomer);
  await newcomer.shots('no-role');

  const office = await openPhone('supervisor', { at: '/users' });
  await expect(office.text('New Hand')).toBeVisible();
  await expectAccessible(office);
  await office.shots('users');
  await office.text('New Hand').click();
  await office.press('Role: No access');
  await expectAccessible(office);
  await office.shots('role-sheet');
  await office.press('Inspector');
  await office.press('Save');
  await expect(office.text('Inspector · new.hand@shop.test')).toBeVisible();

  await expect(newcomer.control('Sync now')).toBeVisible();
  await expect(newcomer.text('Inspector')).toBeVisible();
  await expect(newcomer.control('Setup', 'tab')).toBeHidden();
});

test('an invitation’s code can be typed by someone with no mailbox and no camera', async ({
  openPhone,
}) => {
  const office = await openPhone('supervisor', { at: '/users' });
  await office.press('Add user');
  await office.field('Name').fill('Bay 2');
  await expectAccessible(office);
  await office.shots('user-form');
  await office.press('Save');
  await office.press('Invite Bay 2');
  await expect(office.text('Phones cannot reach the server yet.')).toBeVisible();
  const code = await office.getByTestId('issued-code').textContent();
  await expectAccessible(office);
  await office.shots('invitation');

  const page = await openPhone(null, { camera: 'denied' });
  await page.press('Scan invitation');
  await expect(page.text('Camera access is off')).toBeVisible();
  await page.press('Back');
  await page.field('E-mail address').fill('bay.2');
  await page.press('I have a code');
  await page.field('Code').fill(code);
  await page.press('Sign in');
  await page.tab('Profile');
  await expect(page.text('Bay 2')).toBeVisible();
});

test('a passkey is registered and used, and refused when replayed or removed', async ({
  openPhone,
  shop,
}) => {
  const page = await openPhone('operator', { at: '/profile' });
  await fitAuthenticator(page);
  await page.press('Add a passkey');
  await expect(page.control('Remove passkey Browser')).toBeVisible();
  await page.control('Sign out').scrollIntoViewIfNeeded();
  await expectAccessible(page);
  await page.shots('passkeys');
  await page.press('Sign out');

  const verifying = page.waitForRequest('**/auth/verify');
  await page.press('Sign in with a passkey');
  await expect(page.control('Scan', 'tab')).toHaveAttribute('aria-selected', 'true');
  await page.tab('Profile');
  await expect(page.text('operator@shop.test')).toBeVisible();

  const replay = publicApiAt(shop.url).post('/auth/verify', (await verifying).postDataJSON());
  await expect(replay).rejects.toMatchObject({ status: 401, code: 'wrong_passkey' });

  await page.press('Remove passkey Browser');
  await page.press('Remove');
  await expect(page.control('Remove passkey Browser')).toBeHidden();
  await page.press('Sign out');
  await page.press('Sign in with a passkey');
  await expect(
    page.getByRole('alert').filter({ hasText: 'That passkey was not accepted' }),
  ).toBeVisible();
});

test('a second tab says why it waits, can take over, and carries on when the other closes', async ({
  openPhone,
}) => {
  const first = await openPhone('operator', { at: '/profile' });
  await expect(first.control('Sync now')).toBeVisible();
  const second = await first.context().newPage();
  await second.goto(first.url());
  await expect(second.getByText('Already open in another tab')).toBeVisible();
  await second.getByRole('button', { name: 'Use it here' }).click();
  await expect(second.getByRole('button', { name: 'Sync now' })).toBeVisible();
  await expect(first.text('Already open in another tab')).toBeVisible();
  await first.shots('second-tab', ['small']);
  await second.close();
  await expect(first.control('Sync now')).toBeVisible();
});
