// Two people on one phone, in a browser, with its reloads and its Back button.
import QRCode from 'qrcode';
import { invitationText } from '../../domain/invitation.js';
import { expectAccessible } from '../support/browser/audit.js';
import { expect, test } from '../support/browser/fixtures.js';
import { keyIn } from '../support/browser/jobCard.js';
import { addJobToMeasure, scanCard } from '../support/browser/noServer.js';
import { readJob } from '../support/jobWork.js';

const holder = (page, name) => page.control(`Recording as ${name}. Switch person`);

async function choosePin(page, pin) {
  for (const step of ['Choose a PIN of 4 digits', 'Enter it once more']) {
    await expect(page.text(step)).toBeVisible();
    await keyIn(page, pin);
  }
}

async function takeOver(page, name, pin) {
  await page.press(name);
  await expect(page.text('Enter your PIN')).toBeVisible();
  await page.keyboard.type(pin);
  await expect(holder(page, name)).toBeVisible();
}

test('a phone changes hands offline, and each reading arrives under its author', async ({
  openPhone,
  shop,
}) => {
  const job = await addJobToMeasure(shop);
  const office = await shop.as('supervisor');
  const { user: inspector } = await shop.as('inspector');
  const page = await openPhone('operator', { at: '/profile', size: 'small' });
  await page.press('Share this device');
  await page.press('Choose my PIN');
  await choosePin(page, '2580');

  await page.shots('add-person');
  await page.press('Scan invitation');
  await expectAccessible(page);
  await page.shots('scan-invitation');
  const issued = await office.post(`/users/${inspector.id}/code`);
  await page.showCamera(await QRCode.toBuffer(invitationText({ ...issued, address: shop.url })));
  await expect(page.text('Choose a PIN of 4 digits')).toBeVisible();
  await page.showCamera();
  await expectAccessible(page);
  await page.shots('pin');
  await choosePin(page, '7091');
  await expect(holder(page, 'Inspector')).toBeVisible();

  await page.setOnline(false);
  await page.shots('shared-scan');
  await scanCard(page, job);
  await page.showCamera();
  await page.shots('shared-job');
  await page.press('Start: Pre-machining');
  await keyIn(page, '79.9');
  await page.shots('shared-measure');
  await holder(page, 'Inspector').click();
  await expectAccessible(page);
  await page.shots('switch');
  await takeOver(page, 'Operator', '2580');
  await expect(page.text('Type job number')).toBeVisible();

  // Neither the inspector's digits nor the PIN's may end up in this reading.
  await scanCard(page, job);
  await page.showCamera();
  await page.press('Start: Pre-machining');
  await keyIn(page, '80.04');
  await page.press('Save and next');
  await expect(page.text('Every reading is taken')).toBeVisible();
  await holder(page, 'Operator').click();
  await page.press('Lock');
  await takeOver(page, 'Operator', '2580');
  await expect(page.text('Every reading is taken')).toBeVisible();

  await holder(page, 'Operator').click();
  await page.press('Inspector');
  await page.setOnline(true);
  await page.reload();
  await expect(page.text('Who is recording?')).toBeVisible();
  await expectAccessible(page);
  await page.shots('names');
  await page.goBack();
  await expect(page.text('Who is recording?')).toBeVisible();
  await expect
    .poll(async () => (await readJob(shop, job)).dimensions)
    .toMatchObject([{ measuredMm: 80.04, createdBy: page.user.id }]);
});
