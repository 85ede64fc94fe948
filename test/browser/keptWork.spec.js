// Work that must outlive a shared phone, a wrong clock, and a browser's store that fails.
import path from 'node:path';
import { expectAccessible } from '../support/browser/audit.js';
import { expect, test } from '../support/browser/fixtures.js';
import { damage } from '../support/damage.js';
import { openDevice } from '../support/device.js';
import { openNodeSqlite } from '../support/nodeSqlite.js';
import { scratchFolder } from '../support/serverProcess.js';

async function addPoint(page, point) {
  await page.press('Add point');
  await page.field('Point').fill(point);
  await page.field('Thickness').fill('3.2');
  await page.press('Save');
}

const cutOff = (page) => page.context().route('**/changes', (route) => route.abort());
const reconnect = (page) => page.context().unroute('**/changes');

async function openDeposition({ openPhone, shop }, options) {
  const job = await shop.addJob();
  const at = `/job/${job.id}/stage/deposition`;
  const page = await openPhone('inspector', { at, ...options });
  await expect(page.control('Add point')).toBeVisible();
  const read = async () => (await shop.as('supervisor')).get(`/jobs/${job.id}`);
  return {
    page,
    jobId: job.id,
    at,
    read,
    points: async () => (await read()).depositions.map(({ point }) => point),
  };
}

test("a supervisor sends an absent inspector's entry, which their own approval waited for", async ({
  openPhone,
  shop,
}) => {
  const { page, at, read } = await openDeposition({ openPhone, shop });
  await cutOff(page);
  await addPoint(page, 'Crown');
  await expect(page.text('Crown')).toBeVisible();
  await page.open('/profile');
  await page.press('Sign out');
  await page.press('Sign out anyway');
  await page.field('E-mail address').fill('supervisor@shop.test');
  await page.press('Send code');
  await page.field('Code').fill(await shop.codeFor('supervisor@shop.test'));
  await page.press('Sign in');
  await expect(page.control('Profile', 'tab')).toBeVisible();
  await reconnect(page);
  await page.open(at);
  await page.press('Approve');
  await page.press('Approve stage');
  await page.press('Details');
  await expect(page.text('Waiting for unsent work by Inspector, which it builds on')).toBeVisible();
  await expectAccessible(page);
  await page.text('Left by Inspector (1)').scrollIntoViewIfNeeded();
  await page.shots('left-by');

  await page.press('Send for them');
  await page.press('Send');
  await expect.poll(async () => (await read()).stages[4].state).toBe('done');
  expect((await read()).depositions[0].createdBy).toBe(page.user.id);
});

test('a clock that is years behind is named, and stamps nothing', async ({ openPhone, shop }) => {
  const prepare = (context) => context.clock.install({ time: '2020-01-01' });
  const { page, read, points } = await openDeposition({ openPhone, shop }, { prepare });
  await expect(page.getByText(/^This device’s clock is \d+ years behind/)).toBeVisible();
  await addPoint(page, 'Crown');
  await expect.poll(points).toEqual(['Crown']);
  const { createdAt, depositions } = await read();
  expect(depositions[0].createdAt.slice(0, 4)).toBe(createdAt.slice(0, 4));
});

// expo-sqlite keeps each file behind a header, which starts with the file's name.
async function replaceStore(base64) {
  const HEADER = 4096;
  const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
  const handles = [];
  for await (const handle of folder.values()) handles.push(handle);
  for (const handle of handles) {
    const header = (await handle.getFile()).slice(0, HEADER);
    const [name] = (await header.text()).split('\0');
    if (!name.includes('site-')) continue;
    const content = name.endsWith('.db')
      ? Uint8Array.from(atob(base64), (c) => c.charCodeAt(0))
      : '';
    const file = await handle.createWritable();
    await file.write(new Blob([await header.arrayBuffer(), content]));
    await file.close();
  }
}

test('a damaged store is rebuilt, and its unsent change arrives', async ({ openPhone, shop }) => {
  const { page, at, points, jobId } = await openDeposition({ openPhone, shop });
  const sqlite = openNodeSqlite(path.join(scratchFolder(), 'phone.sqlite'));
  const { user, tokens } = (await shop.as('inspector')).kept;
  const device = await (
    await openDevice(null, { sqlite, serverUrl: shop.url })
  ).signIn({ user, ...tokens });
  await device.sync();
  await device.save('deposition', 'create', { jobId, point: 'Crown', thicknessMm: 3.2 });
  const bytes = await damage(sqlite, (pagesOf) => pagesOf('stages'));
  await page.goto(`${shop.url}/health`);
  // The last page's worker may hold the files for a moment.
  await expect(() => page.evaluate(replaceStore, bytes.toString('base64'))).toPass();

  await cutOff(page);
  await page.open(at);
  await page.press('Details');
  await expect(page.text('1 change not yet sent was rescued. Nothing was lost.')).toBeVisible();
  await page.shots('rebuilt');
  await reconnect(page);
  await page.press('Sync now');
  await expect.poll(points).toEqual(['Crown']);
  await page.open(at);
  await expect(page.text('Crown')).toBeVisible();
});

test('a full quota and a private window get plain words', async ({ openPhone, shop }) => {
  const { page, points } = await openDeposition({ openPhone, shop });
  const devTools = await page.context().newCDPSession(page);
  const setQuota = (quota) =>
    devTools.send('Storage.overrideQuotaForOrigin', { origin: shop.url, ...quota });
  await setQuota({ quotaSize: 1 });
  await addPoint(page, 'Crown');
  await expect(page.getByText(/most likely because it is full/).first()).toBeVisible();
  await setQuota();
  await page.press('Save');
  await expect.poll(points).toEqual(['Crown']);

  const refuse = () =>
    navigator.storage &&
    (navigator.storage.getDirectory = () => Promise.reject(new DOMException('', 'UnknownError')));
  const hidden = await openPhone('operator', {
    prepare: (context) => context.addInitScript(refuse),
  });
  await expect(hidden.getByText(/^A private window cannot keep job cards/)).toBeVisible();
});
