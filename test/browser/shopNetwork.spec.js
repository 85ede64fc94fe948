// From the switch at the desk to a welder's reading, with the certificate really trusted.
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
import { addJobToMeasure, workWithNoServer } from '../support/browser/noServer.js';
import { openPhone as openApp } from '../support/browser/phone.js';
import { newHandset, openNetworkShop } from '../support/browser/shopNetwork.js';
import { serveAs } from '../support/network/impostor.js';
import { readJob } from '../support/jobWork.js';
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

/** The set-up page, from a browser that refuses the server to one that opens the app. */
async function trustTheShop({ handset, desk, setUpUrl, address }) {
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
  await expect(page.getByText('Add it to your home screen')).toBeVisible();
}

test('the whole way: switch on, trust, invitation, scan, work with no server, synced', async ({
  shop,
  openPhone,
  cleanUp,
}) => {
  test.slow();
  const job = await addJobToMeasure(shop);
  const desk = await openPhone('supervisor', { at: '/setup', size: 'desk' });
  await desk.getByRole('button', { name: phonesWords.detail }).click();
  await desk.press(phonesWords.switch, 'switch');
  const code = desk.getByRole('img', { name: phonesWords.codeOf('') });
  const setUpUrl = (await code.getAttribute('aria-label')).replace(phonesWords.codeOf(''), '');
  const { address } = await shop.phones();
  await desk.shots('phones-on', ['desk', 'phone']);

  const handset = newHandset();
  cleanUp.after(handset.close);
  await trustTheShop({ handset, desk, setUpUrl, address });

  await desk.getByRole('button', { name: phonesWords.invite }).click();
  await desk.press('Add user');
  await desk.field('Name').fill('Bay 2');
  await desk.press('Save');
  await desk.press('Invite Bay 2');
  const invitation = desk.getByRole('img', { name: 'QR code that signs Bay 2 in' });
  await desk.shots('invitation-on', ['desk']);

  const faults = [];
  async function restart(url) {
    const rig = { browser: handset, shop: { url: address }, faults };
    const page = await openApp(rig, null, { userAgent, viewport });
    await page.goto(url);
    return page;
  }
  const phone = await restart(`${address}/app/`);
  await phone.press('Carry on in the browser');
  await phone.shots('sign-in-on-phone');
  await phone.press('Scan invitation');
  await phone.showCamera(await invitation.screenshot());
  await phone.text('Type job number').waitFor();
  await phone.showCamera();

  const reopen = async () => cleanUp.after((await shop.reopen()).close);
  await workWithNoServer({ shop: { ...shop, reopen }, job, phone, restart, origin: address });

  await desk.open('/devices');
  await expect(desk.getByText(/^Android, browser · Release/)).toBeVisible();
  await desk.shots('devices');
  const { users } = await (await shop.as('supervisor')).get('/users');
  const [reading] = (await readJob(shop, job)).dimensions;
  expect(users.find(({ id }) => id === reading.createdBy).name).toBe('Bay 2');
  expect(faults).toEqual([]);
});

test('a phone that trusts the shop believes no other name, and outlives the PC', async ({
  shop,
  cleanUp,
}) => {
  const { address } = await shop.turnOn();
  const identity = await withDatabase(readSettings({ DATA_DIR: shop.dataDir }), storedIdentity);
  const handset = newHandset();
  cleanUp.after(handset.close);
  handset.trust(identity.root);
  const browser = await handset.newContext();
  const visit = async (url) => (await browser.newPage()).goto(url);
  const visitAs = async (name) =>
    visit(`https://${name}:${await serveAs(cleanUp, identity, name)}`);
  expect(await (await visitAs(identity.name)).text()).toBe('Believed');
  for (const other of ['bank.example', 'printer.local']) {
    await expect(visitAs(other)).rejects.toThrow(/ERR_CERT_/);
  }

  const [backup, dataDir] = [path.join(scratchFolder(), 'shop.sqlite'), scratchFolder()];
  await runCommand(['backup', backup], { DATA_DIR: shop.dataDir });
  await shop.close();
  await runCommand(['restore', backup], { DATA_DIR: dataDir });
  const newPc = await shop.reopen({ dataDir });
  cleanUp.after(newPc.close);
  await newPc.turnOn();
  expect(await (await visit(`${address}/health`)).json()).toMatchObject({ status: 'ok' });
});
