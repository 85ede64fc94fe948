// What browser tests of a job's screens do again and again.
import { expect } from '@playwright/test';
import { readJob } from '../jobWork.js';

export const stageAt = (job, stage) => ({ at: `/job/${job.id}/stage/${stage}` });

export async function see(page, ...texts) {
  for (const text of texts) await expect(page.text(text)).toBeVisible();
}

export async function fillIn(page, fields) {
  for (const [label, text] of Object.entries(fields)) await page.field(label).fill(text);
}

export async function keyIn(page, text) {
  for (const key of text) await page.press(key === '.' ? 'Decimal mark' : key);
}

export async function saveForm(page, fields) {
  await fillIn(page, fields);
  await page.press('Save');
}

/** Waits until the server's copy of the job matches. */
export const onServer = (shop, job, wanted) =>
  expect.poll(() => readJob(shop, job)).toMatchObject(wanted);
