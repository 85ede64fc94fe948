// A phone is a browser profile of its own, with a fake camera and printer.
import path from 'node:path';
import { expect } from '@playwright/test';
import { fitHardware } from './inPage.js';
import { putOnPaper } from './paper.js';

const SIZES = {
  phone: { width: 390, height: 844 },
  small: { width: 360, height: 640 },
  desk: { width: 1280, height: 800 },
};

const KEY = /^(\d|Decimal mark|Erase|Minus)$/;

/** Adds to `faults` each request to another origin, and each error that the page leaves uncaught. */
async function watchForFaults(context, origin, faults) {
  context.on('request', (request) => {
    const url = new URL(request.url());
    if (/^(http|ws)/.test(url.protocol) && url.origin !== origin) faults.push(`Asked for ${url}`);
  });
  context.on('weberror', (event) => faults.push(`Uncaught: ${event.error().stack}`));
  // The server's content policy stops most such requests before they are made.
  context.on('console', (message) => {
    if (/Content Security Policy/.test(message.text())) faults.push(message.text());
  });
}

/**
 * A Playwright page, with the helpers below, signed in as `who` if given. `camera` is 'granted',
 * 'denied' or 'missing'. `prepare(context)` runs before the app does. Other options, such as
 * `locale` or `timezoneId`, go to the profile.
 */
export async function openPhone({ browser, shop, faults }, who, options = {}) {
  const { at = '/', camera = 'granted', size = 'phone', prepare, ...profile } = options;
  const colleague = who && (await shop.as(who)) && (await shop.signIn(`${who}@shop.test`));
  const localStorage = Object.entries(colleague?.kept ?? {}).map(([name, value]) => ({
    name,
    value: JSON.stringify(value),
  }));
  const context = await browser.newContext({
    viewport: SIZES[size],
    locale: 'en-GB',
    storageState: { cookies: [], origins: [{ origin: shop.url, localStorage }] },
    ...profile,
  });
  await watchForFaults(context, shop.url, faults);
  await context.grantPermissions(camera === 'denied' ? [] : ['camera']);
  const printouts = [];
  await context.exposeFunction('keepPrintout', (html) => printouts.push(html));
  await context.addInitScript(fitHardware, { hasCamera: camera !== 'missing' });
  await prepare?.(context);
  const page = await context.newPage();
  const control = (name, role = 'button') => page.getByRole(role, { name, exact: true });

  Object.assign(page, {
    user: colleague?.user,
    open: (route) => page.goto(`${shop.url}/app${route}`),
    control,
    // As a glove does, twice. Only a keypad's keys may repeat.
    press: (name, role) => control(name, role).click({ clickCount: KEY.test(name) ? 1 : 2 }),
    tab: (name) => control(name, 'tab').click(),
    field: (label) => page.getByLabel(label, { exact: true }).filter({ visible: true }),
    // Screens beneath the top one stay in the page, so only what is visible counts.
    text: (words) => page.getByText(words, { exact: true }).filter({ visible: true }).first(),
    setOnline: (online) => context.setOffline(!online),

    /** Holds these PNGs before the camera, until the next call. */
    showCamera: (...pngs) =>
      page.evaluate(
        (encoded) => window.fakeCamera.show(encoded),
        pngs.map((png) => png.toString('base64')),
      ),
    cameraIsOn: () => page.evaluate(() => window.fakeCamera.isRunning()),

    /** The next thing that the app prints, on paper. */
    async printed() {
      await expect.poll(() => printouts.length, { timeout: 20_000 }).toBeGreaterThan(0);
      return putOnPaper(context, printouts.shift());
    },

    /** With SHOTS set to a folder, saves the screen there at two sizes, light and dark. */
    async shots(name, sizes = ['phone', 'small']) {
      if (!process.env.SHOTS) return;
      for (const shown of sizes) {
        await page.setViewportSize(SIZES[shown]);
        for (const colorScheme of ['dark', 'light']) {
          await page.emulateMedia({ colorScheme });
          await page.waitForTimeout(300);
          const file = path.join(process.env.SHOTS, `${name}-${shown}-${colorScheme}.png`);
          await page.screenshot({ path: file });
        }
      }
      await page.setViewportSize(SIZES[size]);
    },
  });
  await page.open(at);
  return page;
}
