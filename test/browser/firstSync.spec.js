// A new phone in a shop of several pages: it shows how far it is, and work goes on meanwhile.
import QRCode from 'qrcode';
import { LIMITS } from '../../domain/limits.js';
import { expectAccessible } from '../support/browser/audit.js';
import { expect, test } from '../support/browser/fixtures.js';
import { onServer, saveForm, see } from '../support/browser/jobCard.js';
import { newJob } from '../support/quickChanges.js';

const JOBS = 2000;
const PULL = /\/jobs\?since/;

async function fill(shop) {
  const supervisor = await shop.as('supervisor');
  const changes = Array.from({ length: JOBS - 1 }, (_, n) => newJob(`J-${n}`));
  while (changes.length > 0) {
    await supervisor.post('/changes', { changes: changes.splice(0, LIMITS.changesPerBatch) });
  }
  // Jobs come in falling order of their ids.
  return shop.addJob({ id: '00000000-0000-4000-8000-000000000000', jobNumber: 'LAST-1' });
}

// Holds every pull back. Answers a function that lets some more through.
async function holdPages(context) {
  const held = [];
  let allowed = 0;
  const letThrough = (count) => {
    for (allowed += count; allowed > 0 && held.length > 0; allowed--) held.shift().continue();
  };
  await context.route(PULL, (route) => {
    held.push(route);
    letThrough(0);
  });
  return letThrough;
}

test('a first sync shows its progress, and a job can be scanned and saved to before it arrives', async ({
  shop,
  openPhone,
}) => {
  test.slow();
  const job = await fill(shop);
  let letThrough;
  const prepare = async (context) => (letThrough = await holdPages(context));
  const phone = await openPhone('inspector', { prepare, size: 'small' });
  await see(phone, 'Getting jobs 0%');
  await phone.tab('Jobs');
  await see(phone, 'Jobs are on their way');
  await expectAccessible(phone, 'before the first page');
  await phone.shots('sync-start');

  // A page counts once the next one is in hand.
  letThrough(2);
  const bar = phone.getByRole('progressbar', { name: 'Getting the shop’s jobs' });
  await expect(bar).toHaveAttribute('aria-valuenow', /^[1-8]\d$/, { timeout: 30_000 });
  await expectAccessible(phone, 'on the way');
  await phone.shots('sync-list');
  await phone.field('Search jobs').fill('last');
  await see(phone, 'No match so far');
  await phone.shots('sync-search');

  await phone.tab('Scan');
  await expect(phone.getByText(/^Getting jobs [1-9]\d%$/)).toBeVisible();
  await phone.showCamera(await QRCode.toBuffer(job.qrPayload, { scale: 12 }));
  await phone.press('Deposition thickness, Pending');
  await phone.showCamera();
  await phone.press('Add point');
  await saveForm(phone, { Point: 'Crown', Thickness: '3.10' });
  await see(phone, 'Crown', '3.10 mm');

  letThrough(Infinity);
  await onServer(shop, job, { depositions: [{ point: 'Crown', thicknessMm: 3.1 }] });
  await phone.open('/jobs');
  await expect(phone.control(`Active, ${JOBS}`, 'radio')).toBeVisible({ timeout: 30_000 });
  await expect(bar).toBeHidden();
  await phone.text('LAST-1').click();
  await phone.press('Deposition thickness, In progress');
  await see(phone, 'Crown', '3.10 mm');
});

test('a first sync that broke off says so after a restart, and then ends', async ({
  shop,
  openPhone,
}) => {
  test.slow();
  await fill(shop);
  let cut = true;
  const isFirstPage = (route) => !new URL(route.request().url()).searchParams.get('since');
  const prepare = (context) =>
    context.route(PULL, (route) => (cut && !isFirstPage(route) ? route.abort() : route.continue()));
  const phone = await openPhone('operator', { prepare, at: '/jobs' });
  const missing = phone.text('Some jobs have not reached this phone yet');
  await expect(missing).toBeVisible({ timeout: 30_000 });
  await phone.reload();
  await expect(missing).toBeVisible();
  await phone.shots('sync-broken');

  cut = false;
  await phone.reload();
  await expect(phone.text('LAST-1')).toBeVisible({ timeout: 30_000 });
  await expect(phone.getByRole('progressbar')).toBeHidden();
});

// As the worker of a page that was reloaded while it stored a page of jobs does.
function holdStoreFiles() {
  const holder = `(async () => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    const { value: file } = await folder.values().next();
    while (!(self.held = await file.createSyncAccessHandle().catch(() => null)));
    postMessage(null);
  })()`;
  window.holder = new Worker(URL.createObjectURL(new Blob([holder], { type: 'text/javascript' })));
  return new Promise((resolve, onerror) =>
    Object.assign(window.holder, { onmessage: () => resolve(), onerror }),
  );
}

test('the app waits for the last page to let go of its store', async ({ shop, openPhone }) => {
  await shop.addJob();
  const phone = await openPhone('operator', { at: '/jobs' });
  await see(phone, 'J-1001');
  await phone.goto('about:blank');
  const last = await phone.context().newPage();
  await last.goto(`${shop.url}/app/metadata.json`);
  await last.evaluate(holdStoreFiles);

  await phone.open('/jobs');
  await expect(phone.getByLabel('Loading', { exact: true })).toBeVisible();
  await phone.waitForTimeout(2000);
  await last.close();
  await see(phone, 'J-1001');
});

test('a page whose SQLite worker did not load says to reload it', async ({ openPhone }) => {
  const phone = await openPhone('operator', { serviceWorkers: 'block' });
  await expect(phone.control('Type job number')).toBeVisible();
  await phone.context().clock.install();
  await phone.context().route(/\/worker-\w+\.js/, (route) => route.abort());
  await phone.reload();
  await expect(async () => {
    await phone.context().clock.fastForward(30_000);
    await expect(phone.getByText(/then reload this page/)).toBeVisible({ timeout: 500 });
  }).toPass({ timeout: 15_000 });
});
