// The real decoder among several codes, and what the three layouts put on paper.
import QRCode from 'qrcode';
import { expectAccessible } from '../support/browser/audit.js';
import { expect, test } from '../support/browser/fixtures.js';

const codeOf = (text) => QRCode.toBuffer(text, { scale: 12 });

test('the camera stops off the tab, and then opens two cards among foreign codes', async ({
  shop,
  openPhone,
}) => {
  const jobs = [await shop.addJob(), await shop.addJob({ jobNumber: 'J-1002' })];
  const phone = await openPhone('operator');
  await expect.poll(phone.cameraIsOn).toBe(true);
  await phone.tab('Jobs');
  await expect.poll(phone.cameraIsOn).toBe(false);
  await phone.tab('Scan');
  for (const job of jobs) {
    const codes = ['4006381333931', job.qrPayload, 'https://example.com'].map(codeOf);
    await phone.showCamera(...(await Promise.all(codes)));
    await expect(phone.control(job.jobNumber, 'heading')).toBeVisible();
    await expect.poll(phone.cameraIsOn).toBe(false);
    await phone.press('Back');
    await expect(phone.control('Open again')).toBeVisible();
    await expect(phone.text('No job card matches this code')).toBeHidden();
  }
});

test('with no camera, a keyboard-style scanner opens the job', async ({ shop, openPhone }) => {
  const job = await shop.addJob();
  const desk = await openPhone('operator', { camera: 'missing', size: 'desk' });
  await expect(desk.text('The camera is not available')).toBeVisible();
  await desk.field('Type job number').pressSequentially(`${job.qrPayload}\n`);
  await expect(desk.control('J-1001', 'heading')).toBeVisible();
});

test('recent jobs and suggestions say when the store fails, and recover with it', async ({
  shop,
  openPhone,
}) => {
  const job = await shop.addJob();
  const phone = await openPhone('operator');
  await phone.showCamera(await codeOf(job.qrPayload));
  await expect(phone.text('Job card created')).toBeVisible();
  await phone.showCamera();
  await phone.shots('job');
  await phone.press('Back');
  await expect(phone.control('J-1001, Valve body')).toBeVisible();
  await phone.tab('Profile');
  await phone.evaluate(() => {
    window.postToWorker = Worker.prototype.postMessage;
    Worker.prototype.postMessage = () => {
      throw new Error('disk I/O error');
    };
  });

  await phone.tab('Scan');
  await expect(phone.control('Recent jobs could not be read. Try again')).toBeVisible();
  await expectAccessible(phone, 'recent jobs');
  await phone.shots('recent-failed');
  await phone.press('Type job number');
  await phone.field('Job number').fill('100');
  await expect(phone.text('Matching jobs could not be read')).toBeVisible();
  await expectAccessible(phone, 'suggestions');
  await phone.shots('matches-failed');

  await phone.evaluate(() => void (Worker.prototype.postMessage = window.postToWorker));
  await phone.press('Try again');
  await phone.press('J-1001, Valve body');
  await expect(phone.control('J-1001', 'heading')).toBeVisible();
});

test('every layout fits its paper, scans, and prints markup as text', async ({
  shop,
  openPhone,
}) => {
  const long = 'OVERLAY ON A WORN MAIN DRIVE SHAFT '.repeat(6).slice(0, 200);
  const markup = { jobNumber: '<b>1</b>', partDescription: '<img src=x>', customerRef: '</p>&lt;' };
  await shop.addJob(markup);
  await shop.addJob({
    jobNumber: 'W'.repeat(40),
    partDescription: long,
    material: long,
    customerRef: long,
  });
  for (let n = 1; n <= 9; n++) await shop.addJob({ jobNumber: `J-${n}`, dueDate: '2027-01-04' });
  const desk = await openPhone('supervisor', { at: '/jobs' });
  await desk.press('Select jobs');
  await desk.press('Select all');
  await desk.shots('jobs-select');
  await desk.press('Labels');
  await desk.shots('labels');

  const layouts = [
    [['Label'], { pages: 11, sizeMm: [100, 50] }],
    [['Sheet', 'A4'], { pages: 2, sizeMm: [210, 297] }],
    [['Sheet', 'Letter'], { pages: 2, sizeMm: [216, 279] }],
    [['Job card', 'Letter'], { pages: 11, sizeMm: [216, 279] }],
    [['Job card', 'A4'], { pages: 11, sizeMm: [210, 297] }],
  ];
  let paper;
  for (const [choices, expected] of layouts) {
    for (const choice of choices) await desk.press(choice, 'radio');
    await desk.press('Print or save as PDF');
    paper = await desk.printed();
    expect(paper).toMatchObject(expected);
    for (const text of Object.values(markup)) expect(paper.text).toContain(text);
  }

  const phone = await openPhone('operator');
  await phone.showCamera(paper.picture({ page: 1, dpi: 100 }));
  await expect(phone.control(markup.jobNumber, 'heading')).toBeVisible();
});
