// The main path from a cold start with no server, in Chromium and in Firefox.
import { readdirSync } from 'node:fs';
import { WEB_DIR } from '../../server/release.js';
import { browserOnDisk } from '../support/browser/chromium.js';
import { openFirefox } from '../support/browser/firefox.js';
import { expect, test } from '../support/browser/fixtures.js';
import { addJobToMeasure, workWithNoServer } from '../support/browser/noServer.js';
import { paperOf } from '../support/browser/paper.js';
import { openPhone } from '../support/browser/phone.js';
import { scratchFolder } from '../support/serverProcess.js';

async function openChromium({ shop, folder, url, faults }) {
  const browser = browserOnDisk(folder);
  const phone = await openPhone({ browser, shop, faults }, null, { at: '/' });
  await phone.goto(url);
  return Object.assign(phone, { close: browser.close });
}

async function mainPath(shop, open, andThen) {
  const job = await addJobToMeasure(shop);
  await shop.as('operator');
  const rig = { shop, folder: scratchFolder(), faults: [] };
  let phone = await open({ ...rig, url: shop.url });
  async function restart(url) {
    await phone.close();
    return (phone = await open({ ...rig, url }));
  }
  try {
    await phone.field('E-mail address').fill('operator@shop.test');
    await phone.press('Send code');
    await phone.field('Code').fill(await shop.codeFor('operator@shop.test'));
    await phone.press('Sign in');
    await workWithNoServer({ shop, job, phone, restart });
    await andThen(phone, job);
  } finally {
    await phone.close();
  }
  expect(rig.faults).toEqual([]);
}

test('Chromium opens, scans, saves and prints with no server, and can install the app', ({
  shop,
}) =>
  mainPath(shop, openChromium, async (phone, job) => {
    // The browser's own cache could hide a file that the worker lacks.
    const kept = await phone.evaluate(async () => {
      const [name] = await caches.keys();
      return (await (await caches.open(name)).keys()).length;
    });
    const exported = readdirSync(WEB_DIR, { recursive: true, withFileTypes: true }).filter(
      (entry) => entry.isFile() && !['.built-from', 'serviceWorker.js'].includes(entry.name),
    );
    expect(kept).toBe(exported.length);

    const devtools = await phone.context().newCDPSession(phone);
    expect(await devtools.send('Page.getInstallabilityErrors')).toEqual({
      installabilityErrors: [],
    });
    await phone.text('Storage is not protected').waitFor();

    // What the printer is given is the app's own page, so nothing of the app may show on it.
    const second = await shop.addJob({ jobNumber: 'J-1002' });
    await phone.tab('Jobs');
    await phone.text('J-1002').waitFor();
    await phone.open(`/labels?ids=${job.id},${second.id}`);
    await phone.emulateMedia({ colorScheme: 'dark' });
    await phone.press('Label', 'radio');
    await phone.press('Print or save as PDF');
    const { text } = await phone.printed();
    expect(paperOf(await phone.pdf({ preferCSSPageSize: true }))).toMatchObject({
      text,
      pages: 2,
      sizeMm: [100, 50],
    });
    await expect(phone).toHaveTitle(/label/i);
    await expect(async () => {
      await phone.keyboard.press('Shift');
      expect(await phone.title()).toBe('Welding Job Tracker');
    }).toPass();
    await expect(phone.locator('#printout')).toHaveCount(0);
  }));

test('Firefox opens, scans, saves and prints with no server', ({ shop }) =>
  mainPath(shop, openFirefox, async (phone) => {
    await phone.text('Storage is protected').waitFor();
    await phone.tab('Scan');
    await expect
      .poll(() => phone.evaluate(() => window.fakeCamera.askedFor))
      .toMatchObject({
        facingMode: { ideal: 'environment' },
        width: { ideal: 1280 },
        height: { ideal: 720 },
      });
  }));
