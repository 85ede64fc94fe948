// A new release reaches an installed app: whole or not at all, and never at the cost of work.
import fs from 'node:fs';
import path from 'node:path';
import { expect, test as base } from '../support/browser/fixtures.js';
import { fillIn, onServer, saveForm, see, stageAt } from '../support/browser/jobCard.js';
import { untilKept } from '../support/browser/noServer.js';
import { openRealShop } from '../support/browser/realShop.js';
import {
  copyOfServer,
  release,
  setInFront,
  untilFetched,
  untilRunning,
} from '../support/browser/updating.js';

const READY = 'A new version is ready';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from here
  shop: async ({}, provide) => {
    const { command, webDir } = copyOfServer();
    const shop = await openRealShop(command);
    await provide({ ...shop, webDir });
    await shop.close();
  },
});

test('an update waits for a safe moment, and keeps the queue and a half-typed form', async ({
  shop,
  openPhone,
}) => {
  const job = await shop.addJob();
  const phone = await openPhone('inspector');
  await untilKept(phone);
  await phone.open(stageAt(job, 'deposition').at);
  await phone.context().route('**/changes', (route) => route.abort());
  await phone.press('Add point');
  await saveForm(phone, { Point: 'Crown', Thickness: '3.10' });
  await phone.press('Add point');
  await fillIn(phone, { Point: 'Root', Thickness: '2.' });

  release(shop, 'second');
  await untilFetched(phone);
  await setInFront(phone, false);
  await setInFront(phone, true);
  await phone.field('Thickness').pressSequentially('85');
  await expect(phone.text(READY)).toBeHidden();
  for (let screens = 0; screens < 3; screens += 1) await phone.press('Back');
  await see(phone, READY);
  await phone.shots('update-offered', ['phone']);
  expect(await phone.evaluate(() => window.release)).toBeUndefined();

  // It is here whole, so it needs no server.
  await shop.close();
  await phone.tab('Profile');
  await phone.control('Update').first().click();
  await untilRunning(phone, 'second');
  await expect(phone.getByTestId('queue-count')).toHaveText('1');
  await expect.poll(() => phone.evaluate(() => caches.keys())).toHaveLength(1);
  await phone.open(stageAt(job, 'deposition').at);
  await phone.press('Add point');
  await expect(phone.field('Thickness')).toHaveValue('2.85');
  await phone.press('Save');

  await phone.context().unrouteAll();
  await shop.reopen();
  await setInFront(phone, true);
  await onServer(shop, job, { depositions: [{ thicknessMm: 3.1 }, { thicknessMm: 2.85 }] });
});

test('half a release, or one with no worker, leaves the app as it was', async ({
  shop,
  openPhone,
}) => {
  const phone = await openPhone('operator');
  await untilKept(phone);
  async function expectOldAppOpens() {
    await phone.evaluate(async () => {
      const found = await navigator.serviceWorker.getRegistration();
      await found.update().catch(() => {});
      const { installing } = found;
      if (installing) await new Promise((done) => (installing.onstatechange = done));
    });
    await shop.close();
    await phone.reload();
    await see(phone, 'Opens without the server');
    expect(await phone.evaluate(() => window.release)).toBeUndefined();
    await expect(phone.text(READY)).toBeHidden();
    await shop.reopen();
  }

  // As 0.1.0 does, the server then answers the worker's address with the page.
  fs.rmSync(path.join(shop.webDir, 'serviceWorker.js'));
  await expectOldAppOpens();

  await shop.close();
  const script = release(shop, 'second');
  const whole = fs.readFileSync(script);
  fs.truncateSync(script, whole.length >> 1);
  await shop.reopen();
  await expectOldAppOpens();

  // The browser has cached the half for good, and must still get the whole.
  fs.writeFileSync(script, whole);
  await untilFetched(phone);
  await phone.tab('Scan');
  await setInFront(phone, false);
  await untilRunning(phone, 'second');
});
