// What a job's dossier says, as a phone makes it from a real server's records.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { STAGES } from '../../domain/stages.js';
import { jobCards } from '../../services/print/jobCard.js';
import { GOOD } from '../support/cycles.js';
import { heatShop } from '../support/heatShop.js';
import { addEntry, approve, WELD_RUN } from '../support/jobWork.js';
import { openPrintShop, printFrom, readPaper } from '../support/printShop.js';
import { rebuildRoll, ROLL, SETUP, stockForRolls } from '../support/rebuiltRoll.js';

const holds = (text, ...parts) =>
  parts.forEach((part) => assert.ok(text.includes(part), `"${part}" is not in: ${text}`));

test('a rebuilt roll', async (t) => {
  const shop = await openPrintShop(t);
  const setup = await stockForRolls(shop);
  const job = await rebuildRoll(shop, setup);
  const phone = await shop.phoneOf('inspector');
  const paper = await printFrom(phone, [job.id]);

  await t.test('the cover has the shop, the job, and every concession, flag and rework', () => {
    holds(
      paper.pages[0],
      ...Object.values(ROLL),
      'Riverside Hardfacing Ltd Unit 4, Forge Lane Rotherham',
      '2. DP report 3 reports, 1 reject Approved',
      '3 points, 3 hardness readings, within limits',
      '7. Post-machining 100 in tolerance Approved QC inspector',
      'Barrel (297.5 to 300.0 mm): 10 out of tolerance',
      'Concession Worn as expected.',
      'Rework 1 DP reject at Barrel: Crack 18 mm long',
      'Layer 2: Amperage 465 A (WPS: 380–450 A)',
      'concession 0417',
      'PWHT: failed Soak 60 min of 120 required',
      'Door left out: Not on a part',
      'Rework 2 The soak was short after a burner tripped Closed. Action taken: Heat treated again',
    );
    assert.doesNotMatch(paper.text, /Not complete|Unsent|may be missing|conform|undefined|null/i);
  });

  await t.test('each stage starts on the page that the cover gives', () => {
    for (const row of paper.rows.filter((each) => /^\d\. .* \| \d+$/.test(each)).slice(0, 9)) {
      const cells = row.split(' | ');
      const start = paper.pages.findIndex((page, at) => at > 0 && page.includes(cells[0]));
      assert.equal(start + 1, Number(cells.at(-1)), row);
    }
  });

  await t.test('every reading is there, and it ends with lines to sign', () => {
    const sizes = paper.rows.filter((row) => /mm \| (In tolerance|Undersize|Oversize)/.test(row));
    assert.equal(sizes.length, 200);
    holds(
      paper.rows.join('\n'),
      'Station 1, 0° | 298.42 mm | 299.91 mm | −0.09 mm | In tolerance | Lathe operator',
      '414N wire, 3.2 mm batch 26-0417 Basic flux batch F-8812 | 24.2 250 to 225.8 | 23.6',
      'Total |  |  |  |  | 73.3 | 71.6',
      'Range | 380–450 | 28–32 | 350–500 | min 250 | max 350 | 1.4–2.2',
      '2 | ! 465 | 30 | 420 | 270 | 320 | 1.99 | Out of range',
      'Middle | 45 HRC | 42–48 HRC | In range',
      'Penetrant batch R-5521 Dwell 20 min',
      'Reports packed with the part | Ticked',
    );
    assert.equal(paper.html.match(/aria-label="Temperature curve"/g).length, 4);
    assert.match(paper.pages.at(-1), /Inspected by Released by Received for the customer/);
  });

  await t.test('the load that it shared names no other job', () => {
    assert.doesNotMatch(paper.html, /2420|Dale|Crusher/);
    holds(paper.text, 'Loaded behind [other job 1] for [other customer 1]', '[other job 1] shaft');
  });

  await t.test('any stage, or one cycle, prints alone', async () => {
    for (const [at, stage] of STAGES.entries()) {
      const { rows } = await printFrom(phone, [job.id], { stage });
      assert.deepEqual(
        new Set(rows.join('\n').match(/^\d(?=\. [A-Z].* \| $)/gm)),
        new Set([`${at + 1}`]),
      );
    }
    const entryId = job.heatTreatments[1].id;
    const { text } = await printFrom(phone, [job.id], { stage: 'heat_treatment', entryId });
    holds(text, 'Heat treatment record', 'Cycle 2 of 2', 'Rework 2');
    assert.doesNotMatch(text, /Cycle 1|Rework 1/);
  });

  await t.test('its card says who approved each stage', async () => {
    const { rows, text, pages } = readPaper((await jobCards([job], 'letter', phone.store)).html);
    holds(text, ...Object.values(ROLL), SETUP.shop.name);
    assert.equal(
      rows.filter((row) => /\| QC inspector \| .* 2026 \| Approved/.test(row)).length,
      7,
    );
    assert.match(text, /Works supervisor .* Dispatched/);
    assert.equal(pages.length, 1);
  });

  await t.test('with other jobs it keeps its own page numbers', async () => {
    const empty = await shop.addJob({ jobNumber: 'J-300' });
    const { pages } = await printFrom(phone, [job.id, 'deleted', empty.id]);
    assert.match(pages[0], /^J-300 .* Page 1 of 1 Not complete .* Nothing recorded .* Signatures/);
    const count = pages.length - 1;
    for (const [at, page] of pages.slice(1).entries())
      assert.match(page, new RegExp(`^J-2417 Job dossier [^.]* Page ${at + 1} of ${count} `));
  });

  await t.test('it prints the same for anyone, after everything in Setup is renamed', async () => {
    const boss = await shop.as('supervisor');
    const renamed = (entity, { id, version }) => {
      const name = `Renamed ${id.slice(0, 4)}`;
      const values = {
        name,
        code: name,
        batchNumber: name,
        qualificationCode: name,
        address: name,
      };
      return { entity, op: 'update', payload: { id, version, ...values } };
    };
    const { flux, ...lists } = setup;
    await boss.send(
      [...Object.entries(lists), ['consumable', flux]].map((each) => renamed(...each)),
    );
    for (const { id, version, role } of (await boss.get('/users')).users)
      await boss.put(`/users/${id}`, { name: `Renamed ${id}`, role, version });
    assert.equal((await printFrom(await shop.phoneOf('operator'), [job.id])).html, paper.html);
  });
});

test('the plain stages’ flags, and a rework that was deleted, reach the cover', async (t) => {
  const shop = await openPrintShop(t);
  const boss = await shop.as('supervisor');
  const job = await shop.addJob();
  const add = (route, fields) => addEntry(shop, 'supervisor', job, route, fields);
  const machine = await boss.add('/setup/machines', { name: 'MIG 1' });
  const welder = await boss.add('/setup/welders', {
    name: 'Welder 14',
    qualifiedUntil: '2020-01-31',
  });
  const pore = { indications: true, description: 'One pore', timing: 'before_welding' };
  await add('dp-reports', { area: 'Seat', result: 'accept', ...pore });
  await add('weld-lines', { ...WELD_RUN, machineId: machine.id, welderId: welder.id });
  await add('wps-readings', { layer: 1, ampsA: 140 });
  await add('depositions', { point: 'Top', thicknessMm: 2.5, requiredMinMm: 3 });
  await add('hardness-readings', { point: 'Top', value: 38, scale: 'HRC', least: 42 });
  const { id, version } = await add('reworks', { stage: 'deposition', reason: 'Too thin' });
  await boss.send([{ entity: 'rework', op: 'delete', payload: { id, version, jobId: job.id } }]);
  await approve(shop, job, ['heat_treatment']);

  const { pages } = await printFrom(await shop.phoneOf('operator'), [job.id]);
  holds(
    pages[0],
    '2. DP report 1 report, accepted',
    'Indications accepted at Seat: One pore',
    'No DP is recorded since the last weld',
    'by Welder 14, qualified until 31 Jan 2020',
    '1 reading with no WPS limit',
    'Top: 2.5 mm, below the minimum of 3 mm',
    'Top: hardness 38 HRC, required min 42 HRC',
    'Rework 1 Too thin Deleted.',
    '6. Heat treatment Concession Done on paper',
  );
  assert.doesNotMatch(pages[0], /within limits/);
});

test('the cover keeps a failed cycle that the job was taken out of', async (t) => {
  const shop = await openPrintShop(t);
  const heat = heatShop(['J-1001']);
  const boss = await shop.as('supervisor');
  const failed = [...heat.changes, ...heat.start(), ...heat.rounds(GOOD.with(5, 590)), heat.end()];
  const { id, jobId, version } = (await boss.send(failed)).find((record) => record.jobId);
  const payload = { id, jobId, version, reason: 'Wrong card scanned' };
  await boss.send([{ entity: 'heatTreatment', op: 'delete', payload }]);
  const { pages } = await printFrom(await shop.phoneOf('operator'), [jobId]);
  holds(pages[0], 'Taken out of the PWHT cycle', 'Failed (not met: soak', 'Wrong card scanned');
});
