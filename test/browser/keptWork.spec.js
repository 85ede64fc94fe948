// Work that must outlive a shared phone, a wrong clock, and a browser's store that fails.
import { expectAccessible } from '../support/browser/audit.js';
import { expect, test } from '../support/browser/fixtures.js';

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

// Overwrites, in every file of the store, the pages that hold the job's stages.
async function spoilStages() {
  const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
  const PAGE = 4096;
  let spoilt = 0;
  for await (const handle of folder.values()) {
    const bytes = new Uint8Array(await (await handle.getFile()).arrayBuffer());
    const textAt = (at) => new TextDecoder('latin1').decode(bytes.subarray(at, at + PAGE));
    if (!textAt(PAGE).startsWith('SQLite format 3')) continue;
    for (let at = 2 * PAGE; at < bytes.length; at += PAGE) {
      if (textAt(at).includes('post_machiningpending') && bytes.fill(0xa5, at, at + PAGE))
        spoilt += 1;
    }
    const file = await handle.createWritable();
    await file.write(bytes);
    await file.close();
  }
  return spoilt;
}

test('a damaged store is rebuilt, and its unsent change arrives', async ({ openPhone, shop }) => {
  const { page, at, points } = await openDeposition({ openPhone, shop });
  await cutOff(page);
  await addPoint(page, 'Crown');
  await expect(page.text('Crown')).toBeVisible();
  await page.goto(`${shop.url}/health`);
  await expect.poll(() => page.evaluate(spoilStages).catch(() => 0)).toBeGreaterThan(0);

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
    (navigator.storage.getDirectory = () => Promise.reject(new DOMException('', 'UnknownError')));
  const hidden = await openPhone('operator', {
    prepare: (context) => context.addInitScript(refuse),
  });
  await expect(hidden.getByText(/^A private window cannot keep job cards/)).toBeVisible();
});
