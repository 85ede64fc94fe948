// What the workbook holds, read back with another library than the one that wrote it.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import Papa from 'papaparse';
import { ENTITIES } from '../../domain/entities/index.js';
import { batchInto } from '../../domain/heat/changes.js';
import { readJobRows } from '../../domain/jobs/jobRows.js';
import { titleOf } from '../../domain/title.js';
import { NO_SHEET, SHEETS } from '../../server/export/sheets.js';
import { ensureIdentity } from '../../server/network/identity.js';
import { GOOD, START } from '../support/cycles.js';
import { fillShop, WRITTEN } from '../support/everyEntity.js';
import { heatShop } from '../support/heatShop.js';
import { creation, newJob, send } from '../support/quickChanges.js';
import { openShop } from '../support/shop.js';
import { columnOf, exportedBy } from '../support/workbook.js';

const UUID = /[\da-f]{8}-[\da-f]{4}-/;

async function open(t) {
  const shop = await openShop(t);
  const boss = await shop.signIn('boss@shop.example');
  const sendAll = (...changes) =>
    send(boss, ...changes.map((change) => ({ id: randomUUID(), ...change })));
  const edit = async (entity, { id, jobId, version }, values, op = 'update') =>
    (await sendAll({ entity, op, payload: { id, jobId, version, ...values } }))[0];
  return { shop, boss, sendAll, edit, book: (query) => exportedBy(shop, boss, query) };
}

const cancel = (boss, { id }) =>
  boss
    .call('GET', `/jobs/${id}`)
    .then(({ body: { version } }) =>
      boss.call('POST', `/jobs/${id}/status`, { status: 'cancelled', version, note: 'Scrap' }),
    );

const has = (row, wanted) => assert.deepEqual(row, { ...row, ...wanted });

// No cell is JSON, code's own word for something, or an id outside a column of ids.
function assertAllWords(book) {
  for (const [name, { headings, cells }] of Object.entries(book)) {
    assert.equal(new Set(headings).size, headings.length, `${name} repeats a heading`);
    for (const [n, cell] of cells.flatMap((row) => [...row.entries()])) {
      const where = `${name}, ${headings[n]}: ${cell}`;
      assert.doesNotMatch(String(cell), /[{}]|\[|undefined|NaN|Invalid|\b[a-z]+_[a-z]+/, where);
      if (!/^(Entry i|I)d$/.test(headings[n])) assert.doesNotMatch(String(cell), UUID, where);
    }
  }
}

test('every entity has a sheet, and every field a column that holds its value in its type', async (t) => {
  const { boss, book } = await open(t);
  const made = await fillShop(boss, '00417');
  const sheets = await book();
  const AS_A_CELL = {
    number: (value) => value,
    integer: (value) => value,
    day: (value) => new Date(value),
    instant: (value) => new Date(value),
    boolean: (value) => (value ? 'Yes' : 'No'),
    choice: (value, { options }) => options.find((option) => option.value === value).label,
    text: (value) => value,
  };
  assert.deepEqual(NO_SHEET, ['keptNames']);
  for (const entity of [...ENTITIES.values()].filter(({ name }) => !NO_SHEET.includes(name))) {
    const { name, columns } = SHEETS.find((sheet) => sheet.entity === entity);
    const { cells, rows } = sheets[name];
    assert.ok(rows.length > 0, `${name} is empty`);
    const record = made[entity.name];
    const row = cells[rows.findIndex(({ Id }) => Id === record?.id)];
    for (const [key, field] of Object.entries({ ...entity.fields, ...entity.computed })) {
      const at = columns.findIndex((column) => column.name === key);
      assert.ok(at >= 0, `${entity.name}.${key} has no column`);
      const [value, cell] = [record[key], row[at]];
      const said = `${entity.name}.${key}: ${cell}`;
      if ([undefined, null, ''].includes(value) || value.length === 0) continue;
      if (AS_A_CELL[field.kind]) assert.deepEqual(cell, AS_A_CELL[field.kind](value, field), said);
      else assert.ok(cell.includes(field.entity ? titleOf(made[field.entity]) : ''), said);
    }
    if (entity.belongsTo === 'job') assert.equal(cells[0][0], '00417', name);
  }
  assertAllWords(sheets);
});

test('text comes back as it was typed, and never as a number or a formula', async (t) => {
  const { boss, book } = await open(t);
  const TEXTS = [
    ...['00417', '=1+1', '+49 30', '-5', '@SUM(A1)', '1e3', '2027-01-04', 'TRUE', "'quoted"],
    ...[
      '<b>&amp;"</b>',
      'ø 🔥 שלום',
      'two\nlines',
      'a\r\nb\tc  d',
      '\u0001\u001d\u007f\uffff',
      '_x0041_',
    ],
  ];
  await send(
    boss,
    ...TEXTS.map((text, n) => creation('job', { jobNumber: `J${n}`, partDescription: text })),
  );
  const { Jobs } = await book();
  assert.deepEqual(columnOf(Jobs, 'Part description').sort(), TEXTS.sort());
});

test('history says what changed in words, for every entity that can be edited or deleted', async (t) => {
  const { boss, book, edit, sendAll } = await open(t);
  const made = await fillShop(boss, 'Bore');
  const [machine] = await sendAll(creation('machine', { name: 'MIG 2' }));
  await edit('weldLine', made.weldLine, { machineId: machine.id, weightKg: 3.5 });
  const items = [{ label: 'Bore', checked: true }];
  const stored = async (table) => (await boss.call('GET', `/jobs/${made.job.id}`)).body[table][0];
  await edit('dispatchChecklist', await stored('dispatchChecklists'), { items });
  await edit('checklistTemplate', made.checklistTemplate, { items: ['Bore', 'Oiled'] });
  for (const { name, table } of WRITTEN.filter(({ belongsTo }) => belongsTo === 'job')) {
    await edit(name, await stored(table), {}, 'delete');
  }
  const sheets = await book();
  const event = (words) => sheets.History.rows.find(({ Event }) => Event === words);
  has(event('Welding line entry edited'), {
    By: boss.user.name,
    Stage: 'Welding line',
    Changes: 'Machine: Bore → MIG 2\nWeight deposited: 12.5 kg → 3.5 kg',
  });
  has(event('Dispatch checklist edited'), { Changes: 'Items: Not ticked: Bore → Ticked: Bore' });
  const deleted = event('Welding line entry deleted');
  assert.equal(deleted.Entry, 'Layer 1, Bore');
  assert.match(deleted.Changes, /^Coil weight after: 12.5 kg$[^]*^Created by boss.* \(UTC\)$/im);
  has(sheets['Setup history'].rows.at(-1), {
    ...{ List: 'Checklist template', Record: 'Bore', Event: 'Edited' },
    Changes: 'Items: — → Oiled',
  });
  assertAllWords(sheets);
});

test('an event that the workbook has no words for is still told', async (t) => {
  const { shop, boss, book } = await open(t);
  await send(boss, newJob('J-1'));
  const detail = JSON.stringify({ crate: { weightKg: 40, sealed: true, marks: ['A', 'B'] } });
  await shop.db.updateTable('history').set({ action: 'crate_packed', detail }).execute();
  has((await book()).History.rows[0], {
    Event: 'Crate packed',
    Changes: 'Crate: Weight kg: 40, Sealed: Yes, Marks: A, B',
  });
});

test('verdicts, flags and approvals are there, and a reading that was replaced says so', async (t) => {
  const { boss, book, sendAll } = await open(t);
  const [wps] = await sendAll(creation('wps', { code: 'WPS-7', ampsMin: 120, ampsMax: 160 }));
  const [{ id: jobId }] = await sendAll(newJob('J-1'));
  const size = { jobId, phase: 'pre', feature: 'Bore', callout: '2 in ±0.002' };
  const [first] = await sendAll(creation('dimension', { ...size, measuredMm: 50.9016 }));
  await sendAll(
    creation('dimension', { ...size, measuredMm: 50.8, supersedesId: first.id }),
    creation('wpsReading', { jobId, wpsId: wps.id, layer: 1, ampsA: 175 }),
    creation('dpReport', { jobId, area: 'Toe', indications: true, result: 'reject' }),
    {
      ...{ entity: 'stage', op: 'update', saw: {} },
      payload: { jobId, version: 0, stage: 'wps_readings', state: 'done', note: 'Concession 12' },
    },
  );
  const sheets = await book();
  has(sheets.Dimensions.rows[0], {
    ...{ 'Measured (mm)': 50.9016, 'As entered': '2.004 in' },
    ...{ 'In tolerance': 'No', 'Measured again since': 'Yes' },
  });
  has(sheets.Dimensions.rows[1], {
    ...{ 'In tolerance': 'Yes', 'Measured again since': 'No' },
    'Re-measures': 'Bore, 50.9016 mm',
  });
  has(sheets['WPS readings'].rows[0], {
    ...{ WPS: 'WPS-7', 'Out of range': 'Amperage' },
    'WPS ranges': 'Amperage 120 to 160 A',
  });
  has(sheets.Rework.rows[0], { 'Affected stage': 'DP report', 'Raised by DP report': 'Toe' });
  has(sheets.Jobs.rows[0], { Status: 'Rework' });
  has(sheets.Stages.rows[3], {
    ...{ Stage: 'WPS readings', State: 'Done' },
    ...{ 'Approved by': boss.user.name, Note: 'Concession 12' },
  });
  assertAllWords(sheets);
});

test('a furnace cycle has its verdict, figures and readings, with every time in the zone asked for', async (t) => {
  const { book, sendAll } = await open(t);
  const heat = heatShop();
  const side = { count: 2, from: START - 120_000, to: START - 60_000, peak: 21, channel: 'TC1' };
  const log = batchInto(heat.loadId, {
    kind: 'pasted',
    readings: { times: [START, START + 60_000], channels: [{ name: 'TC1', values: [300, 301] }] },
    cut: { before: { ...side, at: side.to }, reason: 'Idle' },
  });
  const tooHot = GOOD.map((value) => (value === 620 ? 660 : value));
  await sendAll(...heat.changes, ...heat.start(), ...heat.rounds(tooHot));
  await sendAll(log, heat.end());
  const sheets = await book({ zone: 'Asia/Kolkata' });
  const cycle = {
    ...{ Verdict: 'Failed', 'Highest reading (°C)': 660, Procedure: 'PWHT-01, revision 1' },
    'Start (Asia/Kolkata)': new Date('2027-01-06T02:30:00Z'),
  };
  has(sheets['Furnace cycles'].rows[0], { ...cycle, Furnace: 'Furnace 2' });
  assert.deepEqual(sheets['Furnace cycles'].rows[0].Jobs.split(', ').sort(), ['J-1001', 'J-1002']);
  const [entry] = sheets['Heat treatments'].rows;
  has(entry, { ...cycle, 'Furnace cycle': 'Furnace 2, 2027-01-06 02:30 (Asia/Kolkata)' });
  assert.match(
    entry['Deviations and gaps in the evidence'],
    /^Too hot: TC2 read 660 °C at 2027-01-06 06:00 \(Asia\/Kolkata\), limit 650$/m,
  );
  const { rows } = sheets['Temperature readings'];
  assert.equal(rows.filter(({ Readings }) => Readings === 'TC1 620 · TC2 660 °C').length, 1);
  has(rows.at(-1), { 'Number of readings': 2, 'Lowest and highest': 'TC1 300 to 301 °C' });
  assert.match(rows.at(-1)['Cut off the log'], /from 2027-01-06 02:28 \(Asia\/Kolkata\)/);
  assertAllWords(sheets);
});

test('a closed job keeps the names that it closed with, also one that 0.1.0 closed', async (t) => {
  const { shop, boss, book, edit, sendAll } = await open(t);
  const at = '2027-01-04T08:00:00.000Z';
  const [machine, welder] = await sendAll(
    creation('machine', { name: 'Old name' }),
    creation('welder', { name: 'Welder 7' }),
  );
  const jobs = await sendAll(...['kept', 'older', 'open'].map(newJob));
  const run = { layer: 1, location: 'Bore', weightKg: 2, coilStartKg: 15, coilEndKg: 12.5 };
  const crew = { machineId: machine.id, welderId: welder.id };
  await sendAll(...jobs.map(({ id }) => creation('weldLine', { jobId: id, ...run, ...crew })));
  for (const job of jobs.slice(0, 2)) await cancel(boss, job);
  await shop.db.deleteFrom('keptNames').where('jobId', '=', jobs[1].id).execute();
  await shop.db.updateTable('jobs').set({ updatedAt: at }).where('id', '=', jobs[1].id).execute();
  await edit('machine', machine, { name: 'New name' });
  const { rows } = (await book())['Weld lines'];
  assert.deepEqual(Object.fromEntries(rows.map((row) => [row['Job number'], row.Machine])), {
    kept: 'Old name',
    older: 'Old name',
    open: 'New name',
  });
});

test('a span holds the work of its days, by the zone’s midnight, and the jobs that it was done on', async (t) => {
  const { boss, book, sendAll } = await open(t);
  const on = (at, change) => ({ ...change, at });
  const [worked, idle] = await sendAll(
    ...['worked', 'idle'].map((number) => on('2026-02-01T12:00:00Z', newJob(number))),
    on('2026-03-10T12:00:00Z', newJob('new')),
    on('2026-02-01T12:00:00Z', creation('machine', { name: 'MIG 1' })),
  );
  // Berlin's clocks go forward on 29 March.
  const POINTS = {
    before: '2026-02-28T22:59:59Z',
    first: '2026-02-28T23:00:00Z',
    last: '2026-03-31T21:59:59Z',
    after: '2026-03-31T22:00:00Z',
  };
  const point = (jobId, name) =>
    on(POINTS[name], creation('deposition', { jobId, point: name, thicknessMm: 3 }));
  await sendAll(
    ...Object.keys(POINTS).map((name) => point(worked.id, name)),
    point(idle.id, 'after'),
  );
  const zone = 'Europe/Berlin';
  const march = await book({ from: '2026-03-01', to: '2026-03-31', zone });
  assert.deepEqual(columnOf(march.Deposition, 'Point'), ['first', 'last']);
  const times = columnOf(march.Deposition, `Created at (${zone})`);
  assert.deepEqual(
    times.map((time) => time.toISOString()),
    ['2026-03-01T00:00:00.000Z', '2026-03-31T23:59:59.000Z'],
  );
  assert.deepEqual(columnOf(march.Jobs, 'Job number'), ['worked', 'new']);
  assert.equal(march.Stages.rows.length, 18);
  assert.deepEqual(columnOf(march.Machines, 'Name'), ['MIG 1']);
  assert.ok(march.About.cells.some((row) => row.join() === 'Dates,2026-03-01 to 2026-03-31'));
  for (const query of [
    { from: '', to: '' },
    { from: '0001-01-01', to: '9999-12-31' },
  ]) {
    assert.equal((await book(query)).Deposition.rows.length, 5);
  }

  for (const [query, message] of [
    ['from=01.03.2026', /^from: Must be a date/],
    ['from=2026-03-02&to=2026-03-01', /^to: The last day is before the first/],
    ['zone=Berlin', /^zone: Must be a time zone/],
  ]) {
    const { status, body } = await boss.call('GET', `/export.xlsx?${query}`);
    assert.equal(status, 422);
    assert.match(body.message, message);
  }
});

test('the sheet of jobs pastes back in as the same job list', async (t) => {
  const { boss, book, sendAll } = await open(t);
  const [wps] = await sendAll(creation('wps', { code: '007' }));
  const full = {
    ...{ jobNumber: '00417', partDescription: 'Führungsrolle, 12" "long"', material: '1.4404' },
    ...{ customer: 'Smith; Sons', customerRef: '=1+1', serialNumber: '0012', drawing: '03/04' },
    dueDate: '2027-03-04',
  };
  const bare = { jobNumber: 'RW-2', partDescription: 'Shaft' };
  const [first] = await sendAll(
    { ...creation('job', { ...full, wpsId: wps.id }), at: '2026-02-01T12:00:00Z' },
    creation('job', bare),
  );
  await boss.call('POST', `/jobs/${first.id}/status`, { status: 'on_hold', version: 1, note: 'x' });
  const { headings, cells } = (await book({ zone: 'Europe/Berlin' })).Jobs;
  // A spreadsheet copies what its cells show, with tabs between.
  const shown = (cell) =>
    cell instanceof Date
      ? cell
          .toISOString()
          .replace(/T00:00:00.*|\..*/, '')
          .replace('T', ' ')
      : cell;
  const rows = [headings, ...cells.map((row) => row.map(shown))];
  assert.deepEqual(readJobRows(Papa.unparse(rows, { delimiter: '\t' })), [
    { line: 2, job: { ...full, wpsCode: '007' } },
    { line: 3, job: { ...bare, dueDate: null } },
  ]);
});

test('people have their roles, and each change of role says who made it', async (t) => {
  const { shop, boss, book } = await open(t);
  const { user } = await shop.hire(boss, 'ann@shop.example', 'operator');
  const { version } = (await boss.call('GET', '/users')).body.users.find(
    ({ id }) => id === user.id,
  );
  await boss.call('PUT', `/users/${user.id}`, { version, role: 'inspector' });
  const sheets = await book();
  has(
    sheets.People.rows.find(({ Id }) => Id === user.id),
    { Role: 'Inspector' },
  );
  has(sheets['Role changes'].rows.at(-1), {
    ...{ Person: user.name, By: boss.user.name },
    ...{ 'Role before': 'Operator', 'Role after': 'Inspector' },
  });
  assert.deepEqual((await book({ to: '2020-01-01' }))['Role changes'].rows, []);
});

test('it holds nothing of another site, and no key, token or code', async (t) => {
  const { shop, boss, book } = await open(t);
  const north = await shop.openSite('North', 'north@shop.example');
  const theirs = await fillShop(north, 'Confidential');
  // Ids come from phones, so two sites may hold the same one.
  await send(boss, creation('job', { ...newJob('J-1').payload, id: theirs.job.id }));
  await shop.signIn('waiting@shop.example');
  await shop.requestCode('boss@shop.example');
  await ensureIdentity(shop.db);
  const sheets = await book();
  const all = JSON.stringify(sheets);
  assert.deepEqual(columnOf(sheets.Jobs, 'Job number'), ['J-1']);
  assert.deepEqual(columnOf(sheets.People, 'E-mail'), ['boss@shop.example']);
  assert.doesNotMatch(all, /Confidential|north|waiting@|PRIVATE KEY/i);
  const secrets = [boss.token, boss.refreshToken];
  for (const { name, columns } of await shop.db.introspection.getTables()) {
    const secret = columns.map((column) => column.name).filter((key) => /hash|key$/i.test(key));
    if (secret.length === 0 || name === 'jobs') continue;
    const rows = await shop.db.selectFrom(name).select(secret).execute();
    secrets.push(...rows.flatMap(Object.values).filter(Boolean));
  }
  assert.ok(secrets.length > 8);
  for (const secret of secrets) assert.ok(!all.includes(secret));
});
