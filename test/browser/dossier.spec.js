// The PDF of a selection of jobs, made offline from the app's own page.
import { expect, test } from '../support/browser/fixtures.js';
import { untilKept } from '../support/browser/noServer.js';
import { paperOf } from '../support/browser/paper.js';
import { addOddJob, ODD } from '../support/oddJob.js';
import { rebuildRoll, ROLL, SHARER, stockForRolls } from '../support/rebuiltRoll.js';

const bare = (text) => text.replace(/\s/g, '');

// Each job's pages are numbered from 1, and no page of the PDF is the spill of another.
function pagesByJob({ text, pages }) {
  const jobs = [];
  for (const page of text.split('\f').slice(0, pages)) {
    const [, jobNumber, number, count] = /^\s*(.+?) +Page (\d+) of (\d+)/.exec(page);
    if (number === '1') jobs.push({ jobNumber, count: Number(count), pages: [] });
    const job = jobs.at(-1);
    expect([jobNumber, Number(number)]).toEqual([job.jobNumber, job.pages.push(page)]);
  }
  for (const job of jobs) expect(job.pages).toHaveLength(job.count);
  return jobs;
}

test('a full job, an empty one and one of odd text print whole on A4 and on Letter', async ({
  shop,
  openPhone,
}) => {
  await rebuildRoll(shop, await stockForRolls(shop), { open: true });
  await addOddJob(shop);
  await shop.addJob({ jobNumber: 'J-2431' });
  const desk = await openPhone('supervisor', { timezoneId: 'Europe/London' });
  await untilKept(desk);
  await desk.tab('Jobs');
  await desk.text('J-2431').waitFor();
  await desk.setOnline(false);
  await desk.press('Select jobs');
  await desk.press('Select all');
  await desk.press('Dossier');
  await expect(desk.text('Marked “Not complete”')).toBeVisible();
  await desk.shots('dossiers');

  for (const [name, sizeMm] of Object.entries({ A4: [210, 297], Letter: [216, 279] })) {
    await desk.press(name, 'radio');
    await desk.press('Print or save as PDF');
    await expect(desk.locator('#printout')).toHaveCount(1);
    const paper = paperOf(await desk.pdf({ preferCSSPageSize: true }));
    paper.shots(`dossier-${name}`);
    expect(paper.sizeMm).toEqual(sizeMm);
    await expect(desk.text(`4 jobs · ${paper.pages} pages`)).toBeVisible();

    const [odd, roll, sharer, empty] = pagesByJob(paper);
    expect([roll, sharer, empty].map(({ jobNumber }) => jobNumber)).toEqual([
      'J-2417',
      'J-2420',
      'J-2431',
    ]);
    expect(empty.count).toBe(1);
    for (const words of Object.values(ROLL)) expect(roll.pages[0]).toContain(words);
    expect(roll.pages.join('').match(/In tolerance|Undersize|Oversize/g)).toHaveLength(200);
    expect(roll.pages.join('')).not.toContain(SHARER.jobNumber);
    expect(roll.pages.at(-1)).toContain('Europe/London');

    expect(odd.jobNumber).toContain(ODD.jobNumber.slice(0, 20));
    const oddText = odd.pages.join('');
    for (const words of [ODD.markup, ODD.formula, ODD.alphabets])
      expect(bare(oddText)).toContain(bare(words));
    // Once on the cover and once in its section, with nothing lost where a page cuts it.
    for (const line of ODD.lines) expect(oddText.split(line)).toHaveLength(3);
    expect(paper.strays()).toEqual([]);
  }
});
