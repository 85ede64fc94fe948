// Acceptance checks 1, 2, 3, 4 and 11, from a printed label to a second user's camera.
import QRCode from 'qrcode';
import { expect, test } from '../support/browser/fixtures.js';

const PRINT = 'Print or save as PDF';

async function createAndPrint(desk) {
  await desk.press('Create');
  await desk.field('Job number').fill('J-1001');
  await desk.field('Part description').fill('Gate valve body');
  await desk.shots('job-form');
  await desk.press('Save');
  await expect(desk.text('J-1001 is ready')).toBeVisible();
  await desk.shots('job-saved');
  await desk.press('Show QR label');
  await expect(desk.control('QR code of J-1001', 'img')).toBeVisible();
  await desk.press(PRINT);
  return desk.printed();
}

test('1. Empty start', async ({ openPhone }) => {
  const desk = await openPhone('supervisor');
  await desk.tab('Jobs');
  await expect(desk.text('No job cards yet')).toBeVisible();
  await expect(desk.control('Create')).toBeEnabled();
  await desk.shots('jobs-empty');
});

test('2. Create and print label', async ({ openPhone }) => {
  const desk = await openPhone('supervisor', { at: '/jobs' });
  const label = await createAndPrint(desk);
  expect(label).toMatchObject({ pages: 1, sizeMm: [100, 50] });
  expect(label.text).toContain('J-1001');
  await desk.shots('label');
  await desk.press('Back');
  await expect(desk.control(/^J-1001, Gate valve body, Open,/)).toBeVisible();
});

test('3. Scan a known card, online and then offline', async ({ openPhone }) => {
  const label = await createAndPrint(await openPhone('supervisor', { at: '/jobs' }));
  const phone = await openPhone('operator', { at: '/jobs' });
  await expect(phone.text('J-1001')).toBeVisible();
  const jobDetail = phone.control('J-1001', 'heading');
  await phone.tab('Scan');
  await phone.showCamera(label.picture());
  await expect(jobDetail).toBeVisible();

  await phone.press('Back');
  await expect(phone.control('Open again')).toBeVisible();
  await expect(jobDetail).toBeHidden();
  await expect(phone.control('J-1001, Gate valve body')).toBeVisible();
  await phone.shots('scan-again');

  // A fresh start forgets the card in view. The decoder must be at hand when the network goes.
  await phone.open('/');
  await expect.poll(phone.cameraIsOn).toBe(true);
  await phone.setOnline(false);
  await expect(phone.text('Offline')).toBeVisible();
  await phone.showCamera(label.picture());
  await expect(jobDetail).toBeVisible();
});

test('4. Scan an unknown code', async ({ openPhone }) => {
  const phone = await openPhone('operator');
  const lookUps = [];
  phone.on(
    'request',
    (request) => /\/jobs(\/|\?number)/.test(request.url()) && lookUps.push(request.url()),
  );
  await phone.showCamera(await QRCode.toBuffer('https://example.com/catalogue', { scale: 12 }));
  await expect(phone.text('No job card matches this code')).toBeVisible();
  await phone.shots('scan-unknown');
  expect(lookUps).toEqual([]);
  expect(await phone.cameraIsOn()).toBe(true);
});

test('11. Camera denied', async ({ shop, openPhone }) => {
  await shop.addJob();
  const phone = await openPhone('operator', { camera: 'denied' });
  await expect(phone.getByText('The camera is needed to read the QR code')).toBeVisible();
  await phone.field('Type job number').fill('J-1001');
  await phone.shots('scan-denied');
  await phone.keyboard.press('Enter');
  await expect(phone.control('J-1001', 'heading')).toBeVisible();

  await phone.context().grantPermissions(['camera']);
  await phone.press('Back');
  await expect.poll(phone.cameraIsOn).toBe(true);
});
