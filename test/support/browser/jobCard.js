// What browser tests of a job's screens do again and again.
import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { readJob } from '../jobWork.js';

export const stageAt = (job, stage) => ({ at: `/job/${job.id}/stage/${stage}` });

export async function see(page, ...texts) {
  for (const text of texts) await expect(page.text(text)).toBeVisible();
}

export async function fillIn(page, fields) {
  for (const [label, text] of Object.entries(fields)) await page.field(label).fill(text);
}

export async function saveForm(page, fields) {
  await fillIn(page, fields);
  await page.press('Save');
}

/** Waits until the server's copy of the job matches. */
export const onServer = (shop, job, wanted) =>
  expect.poll(() => readJob(shop, job)).toMatchObject(wanted);

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
  expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
}
