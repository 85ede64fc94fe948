// The main path with no server, for any browser and any address of the shop.
import { expect } from '@playwright/test';
import QRCode from 'qrcode';
import { addEntry, readJob } from '../jobWork.js';
import { keyIn } from './jobCard.js';

const shown = (phone, words) => phone.text(words).waitFor();

export async function scanCard(phone, job) {
  await shown(phone, 'Type job number');
  await phone.showCamera(await QRCode.toBuffer(job.qrPayload, { width: 400 }));
  await shown(phone, 'Start: Pre-machining');
}

/** A job with one size to measure, 80 ±0.1. */
export async function addJobToMeasure(shop) {
  const job = await shop.addJob();
  await addEntry(shop, 'inspector', job, 'plan-features', { name: 'Bore', callout: '80 ±0.1' });
  return job;
}

export async function untilKept(phone) {
  await phone.tab('Profile');
  await shown(phone, 'Opens without the server');
}

/**
 * Scan, close the browser, stop the server, open, scan, save, print, start the server, synced.
 * `phone` is signed in, on Scan. `restart(url)` closes its browser and answers with a phone on the
 * same profile. `origin` is the shop's address as the phone has it. `shop` has `close` and `reopen`.
 */
export async function workWithNoServer({ shop, job, phone: first, restart, origin = shop.url }) {
  await untilKept(first);
  await first.tab('Scan');
  await scanCard(first, job);
  await shop.close();

  const phone = await restart(`${origin}/`);
  await scanCard(phone, job);
  await phone.press('Start: Pre-machining');
  await keyIn(phone, '80.04');
  await phone.press('Save and next');
  await shown(phone, 'Every reading is taken');

  await phone.goto(`${origin}/app/labels?ids=${job.id}`);
  await phone.press('Print or save as PDF');
  const { text } = await phone.printed();
  expect(text).toContain(job.jobNumber);
  expect(text).not.toContain('Print or save');

  await phone.goto(`${origin}/app/job/${job.id}`);
  await phone.press('Dossier');
  await phone.press('Print or save as PDF');
  const dossier = await phone.printed();
  expect(dossier.pages).toBe(2);
  expect(dossier.text).toMatch(/J-1001 +Page 2 of 2[^]*Unsent changes[^]*80\.04 mm/);

  await phone.goto(`${origin}/app`);
  await phone.tab('Profile');
  await shown(phone, '1 change saved on this device only');
  await shop.reopen();
  await phone.press('Sync now');
  await shown(phone, 'Nothing is waiting to be sent');
  expect((await readJob(shop, job)).dimensions).toMatchObject([{ measuredMm: 80.04 }]);
  return phone;
}
