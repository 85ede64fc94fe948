// What a phone's browser needs that a desk's does not: installing, HTTPS, its keyboard, and help.
import { devices } from '@playwright/test';
import { expectAccessible } from '../support/browser/audit.js';
import { expect, test } from '../support/browser/fixtures.js';
import { see, stageAt } from '../support/browser/jobCard.js';

const IPHONE = { userAgent: devices['iPhone 15'].userAgent, hasTouch: true };
const ANDROID = { userAgent: devices['Pixel 7'].userAgent, hasTouch: true };
const INSTALL_FIRST = 'Add it to your home screen';

const before = (script) => ({ prepare: (context) => context.addInitScript(script) });

test('an iPhone is told to install before signing in, but not once installed or in use', async ({
  openPhone,
}) => {
  const safari = await openPhone(null, IPHONE);
  await see(safari, INSTALL_FIRST, '2. Tap Add to Home Screen');
  await expectAccessible(safari);
  await safari.shots('install-iphone');
  await safari.press('Carry on in the browser');
  await safari.reload();
  await see(safari, 'Send code');

  const installed = before(() => (navigator.standalone = true));
  await see(await openPhone(null, { ...IPHONE, ...installed }), 'Send code');

  const inUse = await openPhone('operator', { ...IPHONE, at: '/profile' });
  await inUse.control('Add to home screen').scrollIntoViewIfNeeded();
  await expectAccessible(inUse);
  await inUse.shots('profile-browser');
  await inUse.press('Add to home screen');
  await expect(inUse.getByText(/First see that the sync queue here shows 0/)).toBeVisible();
  await inUse.shots('install-later');
  await inUse.press('Close');
  await inUse.press('Sign out');
  await see(inUse, 'Send code');
});

test('Android installs with one tap where its browser offers that', async ({ openPhone }) => {
  const phone = await openPhone(null, ANDROID);
  await see(phone, INSTALL_FIRST, '1. Open the browser’s menu');
  await phone.evaluate(() => {
    const prompt = async () => ({ outcome: (window.answer = 'accepted') });
    window.dispatchEvent(Object.assign(new Event('beforeinstallprompt'), { prompt }));
  });
  await phone.shots('install-android');
  await phone.press('Install');
  await see(phone, 'Send code');
  expect(await phone.evaluate(() => window.answer)).toBe('accepted');
});

test('plain HTTP is explained before anyone signs in', async ({ shop, browser }) => {
  const page = await browser.newPage({ viewport: { width: 390, height: 844 } });
  await page.route('**', async (route) => {
    const url = shop.url + new URL(route.request().url()).pathname;
    await route.fulfill({ response: await route.fetch({ url }) });
  });
  await page.goto('http://jobs.test/app/');
  await expect(page.getByText('This address is not secure')).toBeVisible();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.close();
});

test('Sign-in, Scan and Profile help when the server is out of reach', async ({
  shop,
  openPhone,
}) => {
  const newcomer = await openPhone();
  await newcomer.field('E-mail address').fill('new@shop.test');
  const phone = await openPhone('operator');
  await see(phone, 'Type job number');
  await shop.close();

  await newcomer.press('Send code');
  await newcomer.press('Why is the server out of reach?');
  await see(newcomer, 'The server is off');
  await phone.press('Offline. Why is the server out of reach?');
  await see(phone, 'The server is off');
  await expectAccessible(phone);
  await phone.press('Close');
  await phone.tab('Profile');
  await phone.press('Why is the server out of reach?');
  await see(phone, 'The server is off');
});

// An iPhone leaves the page its size, and tells only which part of it is still in view.
function fitKeyboard() {
  const view = Object.assign(new EventTarget(), { scale: 1, offsetTop: 0 });
  Object.assign(view, { width: 390, height: 844 });
  Object.defineProperty(window, 'visualViewport', { value: view });
  window.leaveInView = (part) => Object.assign(view, part).dispatchEvent(new Event('resize'));
}

test('an iPhone’s keyboard covers neither Save nor the field', async ({ shop, openPhone }) => {
  const at = stageAt(await shop.addJob(), 'wps_readings');
  const phone = await openPhone('operator', { ...at, ...before(fitKeyboard) });
  await phone.press('Add reading');
  const [field, save] = [phone.getByRole('textbox').last(), phone.control('Save')];
  const footOf = async (control) => {
    const { y, height } = await control.boundingBox();
    return y + height;
  };
  const leaveInView = (part) => phone.evaluate((it) => window.leaveInView(it), part);
  await field.focus();

  for (const offsetTop of [0, 120]) {
    await leaveInView({ height: 400, offsetTop });
    await expect.poll(() => footOf(save)).toBe(offsetTop + 390);
    await expect.poll(() => footOf(field)).toBeLessThanOrEqual((await save.boundingBox()).y);
  }
  await leaveInView({ height: 422, offsetTop: 0, scale: 2 });
  await expect.poll(() => footOf(save)).toBe(834);
});
