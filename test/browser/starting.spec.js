// Sign-in needs only the first script. The second comes behind it, or the app says that it has not.
import { expect, test } from '../support/browser/fixtures.js';
import { see } from '../support/browser/jobCard.js';

const MOST_SCRIPT_BYTES = 2_000_000;
const SECOND_SCRIPT = '**/secondScript-*.js';
const NOT_ARRIVED =
  'Part of the app has not arrived. Connect to the shop’s network, then try again.';

// A first visit, before the browser has its own copy.
const withoutSecondScript = (answer) => ({
  serviceWorkers: 'block',
  prepare: (context) => context.route(SECOND_SCRIPT, answer),
});

test('Sign-in shows after 2 MB of script at most, and signing in asks again for the rest', async ({
  shop,
  openPhone,
}) => {
  await shop.as('operator');
  let asked = 0;
  const lostOnce = (route) => (asked++ === 0 ? route.abort() : route.continue());
  const phone = await openPhone(null, withoutSecondScript(lostOnce));
  await phone.field('E-mail address').fill('operator@shop.test');
  await expect.poll(() => asked).toBe(1);
  const bytes = await phone.evaluate(() =>
    performance
      .getEntriesByType('resource')
      .filter(({ initiatorType }) => initiatorType === 'script')
      .reduce((sum, { decodedBodySize }) => sum + decodedBodySize, 0),
  );
  expect(bytes).toBeGreaterThan(0);
  expect(bytes).toBeLessThanOrEqual(MOST_SCRIPT_BYTES);

  await phone.press('Send code');
  await phone.field('Code').fill(await shop.codeFor('operator@shop.test'));
  await phone.press('Sign in');
  await see(phone, 'Type job number');
});

test('without the second script the app says so, and reloads only once the server answers', async ({
  openPhone,
}) => {
  const gone = (route) => route.fulfill({ status: 404 });
  const phone = await openPhone('operator', withoutSecondScript(gone));
  await see(phone, NOT_ARRIVED);
  await phone.shots('not-arrived', ['small']);

  await phone.setOnline(false);
  await Promise.all([phone.waitForRequest(SECOND_SCRIPT), phone.control('Try again').click()]);
  await see(phone, NOT_ARRIVED);

  await phone.setOnline(true);
  await phone.context().unrouteAll();
  await Promise.all([phone.waitForEvent('load'), phone.control('Try again').click()]);
  await see(phone, 'Type job number');
});
