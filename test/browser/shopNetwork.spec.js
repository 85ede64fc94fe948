// From the switch at the desk to the app on a phone, with the certificate really trusted.
import { X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { devices } from '@playwright/test';
import { phonesWords } from '../../locales/serverSetup.js';
import { setUpWords } from '../../locales/setUpPage.js';
import { withDatabase } from '../../server/database/open.js';
import { storedIdentity } from '../../server/network/identity.js';
import { readSettings } from '../../server/settings.js';
import { expectAccessible } from '../support/browser/audit.js';
import { expect, test as base } from '../support/browser/fixtures.js';
import { newHandset, openNetworkShop } from '../support/browser/shopNetwork.js';
import { serveAs } from '../support/network/impostor.js';
import { runCommand, scratchFolder } from '../support/serverProcess.js';

const { userAgent, viewport } = devices['Pixel 7'];

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from here
  shop: async ({}, provide) => {
    const shop = await openNetworkShop();
    await provide(shop);
    await shop.close();
  },
  // eslint-disable-next-line no-empty-pattern -- as above
  cleanUp: async ({}, provide) => {
    const steps = [];
    await provide({ after: (step) => steps.push(step) });
    for (const step of steps) await step();
  },
});

test('a phone is set up from the desk’s code, believes no other name, and outlives the PC', async ({
  shop,
  openPhone,
  cleanUp,
}) => {
  const desk = await openPhone('supervisor', { at: '/setup', size: 'desk' });
  await desk.getByRole('button', { name: phonesWords.detail }).click();
  await desk.press(phonesWords.switch, 'switch');
  const code = desk.getByRole('img', { name: phonesWords.codeOf('') });
  const setUpUrl = (await code.getAttribute('aria-label')).replace(phonesWords.codeOf(''), '');
  const { address } = await shop.phones();
  await desk.shots('phones-on', ['desk', 'phone']);

  const handset = newHandset();
  cleanUp.after(handset.close);
  const openBrowser = async () => (await handset.newContext({ userAgent, viewport })).newPage();
  let page = await openBrowser();
  await expect(page.goto(`${address}/health`)).rejects.toThrow(/ERR_CERT_AUTHORITY_INVALID/);
  page = await page.context().newPage();
  await page.goto(setUpUrl);
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await expectAccessible(page, `The set-up page, ${colorScheme}`);
  }
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('link', { name: setUpWords.download }).click(),
  ]);
  const root = readFileSync(await download.path());
  const fingerprint = new X509Certificate(root).fingerprint256.replaceAll(':', ' ');
  for (const screen of [desk, page]) await expect(screen.getByText(fingerprint)).toBeVisible();

  handset.trust(root);
  page = await openBrowser();
  // On a phone the page is already open, and has been refused, when the trust begins.
  await page.route(`${address}/health`, (route) => route.abort(), { times: 2 });
  await page.goto(setUpUrl, { waitUntil: 'commit' });
  await page.waitForURL(`${address}/app/**`);
  expect(await page.evaluate(() => window.isSecureContext)).toBe(true);

  const identity = await withDatabase(readSettings({ DATA_DIR: shop.dataDir }), storedIdentity);
  const visit = async (name) =>
    (await page.context().newPage()).goto(
      `https://${name}:${await serveAs(cleanUp, identity, name)}`,
    );
  expect(await (await visit(identity.name)).text()).toBe('Believed');
  for (const other of ['bank.example', 'printer.local']) {
    await expect(visit(other)).rejects.toThrow(/ERR_CERT_/);
  }

  const [backup, dataDir] = [path.join(scratchFolder(), 'shop.sqlite'), scratchFolder()];
  await runCommand(['backup', backup], { DATA_DIR: shop.dataDir });
  await desk.close();
  await shop.close();
  await runCommand(['restore', backup], { DATA_DIR: dataDir });
  const newPc = await shop.reopen({ dataDir });
  cleanUp.after(newPc.close);
  await newPc.turnOn();
  page = await openBrowser();
  expect(await (await page.goto(`${address}/health`)).json()).toMatchObject({ status: 'ok' });
});
