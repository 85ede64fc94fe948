// A phone in the machine's own Firefox, with the part of openPhone's helpers that the main path uses.
import { expect } from '@playwright/test';
import puppeteer from 'puppeteer-core';
import { findBrowser } from './chromium.js';
import { fitHardware } from './inPage.js';
import { paperOf } from './paper.js';

const PREFERENCES = {
  // Firefox would otherwise call its maker's services.
  'network.proxy.type': 0,
  'network.dns.disabled': true,
  // Says yes where a person would be asked to allow persistent storage.
  'dom.storageManager.prompt.testing': true,
  'dom.storageManager.prompt.testing.allow': true,
};

// Runs in the page. Screens beneath the top one stay there, so only what a finger would meet counts.
function inReach(selector, words) {
  return [...document.querySelectorAll(selector)].find((node) => {
    if ((node.ariaLabel ?? node.textContent) !== words || node.ariaDisabled === 'true')
      return false;
    node.scrollIntoView({ block: 'nearest' });
    const { x, y, width, height } = node.getBoundingClientRect();
    return node.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  });
}

/** Starts Firefox on the profile in `folder`, at `url`. Errors that the page leaves go to `faults`. */
export async function openFirefox({ folder, url, faults }) {
  const browser = await puppeteer.launch({
    browser: 'firefox',
    executablePath: findBrowser(['firefox-esr', 'firefox'], 'FIREFOX'),
    userDataDir: folder,
    extraPrefsFirefox: PREFERENCES,
    defaultViewport: { width: 390, height: 844 },
    timeout: 120_000,
  });
  const [page] = await browser.pages();
  page.on('pageerror', (error) => faults.push(`Uncaught: ${error.message}`));
  await page.evaluateOnNewDocument(fitHardware, { hasCamera: true, alwaysAllowed: true });
  await page.evaluateOnNewDocument(() => {
    window.keepPrintout = () => (window.hasPrinted = true);
  });

  const find = (selector, words) =>
    page.waitForFunction(inReach, { polling: 100 }, selector, words).catch((cause) => {
      throw new Error(`"${words}" is not on screen`, { cause });
    });
  const press = async (name, role = 'button') => (await find(`[role=${role}]`, name)).click();
  const goto = (address) => page.goto(address, { waitUntil: 'domcontentloaded' });

  await goto(url);
  return {
    goto,
    press,
    tab: (name) => press(name, 'tab'),
    field: (label) => ({ fill: async (text) => (await find('input', label)).type(text) }),
    text: (words) => ({ waitFor: () => find('[dir]', words) }),
    evaluate: (script) => page.evaluate(script),
    showCamera: (png) =>
      page.evaluate((encoded) => window.fakeCamera.show([encoded]), png.toString('base64')),
    async printed() {
      await expect.poll(() => page.evaluate(() => window.hasPrinted)).toBe(true);
      return paperOf(await page.pdf({ preferCSSPageSize: true }));
    },
    close: () => browser.close(),
  };
}
