// The workbook past a spreadsheet's limits, and with downloaders who are slow or gone.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { get } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import { strFromU8, unzipSync } from 'fflate';
import { MOST_AT_ONCE } from '../../server/export/routes.js';
import { siteWorkbook } from '../../server/export/workbook.js';
import { xlsxBytes } from '../../server/export/xlsx.js';
import { eventually } from '../support/eventually.js';
import { creation, newJob, newPoint, send } from '../support/quickChanges.js';
import { openShop } from '../support/shop.js';
import { columnOf, exportedBy, readWorkbook } from '../support/workbook.js';

async function open(t) {
  const shop = await openShop(t);
  const boss = await shop.signIn('boss@shop.example');
  const workbook = (options) => siteWorkbook(shop.db, boss.user.siteId, { now: 0, ...options });
  return { shop, boss, workbook };
}

const numbered = (count, name) => Array.from({ length: count }, (_, n) => `${name}${n}`);

test('a sheet that is full goes on in another, with its headings, and loses no row', async (t) => {
  const { boss, workbook } = await open(t);
  const [job] = await send(boss, ...numbered(120, 'J').map(newJob));
  const points = numbered(250, 'P');
  await send(boss, ...points.map((name) => newPoint(job.id, name)));
  const fractions = [];
  const { bytes } = workbook({ mostRows: 121, onProgress: (done) => fractions.push(done) });
  const sheets = await readWorkbook(await buffer(bytes));
  const parts = ['Deposition', 'Deposition (2)', 'Deposition (3)'].map((name) => sheets[name]);
  assert.deepEqual(
    parts.map(({ rows }) => rows.length),
    [120, 120, 10],
  );
  assert.deepEqual(parts.flatMap((part) => columnOf(part, 'Point')).sort(), points.sort());
  assert.deepEqual([sheets.Jobs.rows.length, sheets['Jobs (2)']], [120, undefined]);
  assert.ok(sheets.About.cells.some((row) => row.join() === 'Rows in Stages,1080'));
  assert.deepEqual(fractions.toSorted(), fractions);
  assert.ok(fractions[0] < 0.5 && fractions.at(-1) === 1);
});

test('a list of any length is read to its end', async (t) => {
  const { shop, boss } = await open(t);
  const names = numbered(1001, 'Welder ');
  const welders = names.map((name, n) => ({ siteId: boss.user.siteId, id: `w${n}`, name }));
  await shop.db.insertInto('welders').values(welders).execute();
  assert.deepEqual(columnOf((await exportedBy(shop, boss)).Welders, 'Name').sort(), names.sort());
});

test('text that no cell can hold goes on to the right, and says where', async () => {
  const texts = [
    `${'x'.repeat(32_706)}${'🔥&'.repeat(15_000)}`,
    'y'.repeat(32_767),
    'z'.repeat(32_768),
  ];
  const columns = texts.map((_, n) => ({ heading: `Text ${n}`, width: 10 }));
  const bytes = xlsxBytes([{ name: 'Long', columns, pages: [[texts]] }]);
  const [row] = (await readWorkbook(await buffer(bytes))).Long.cells;
  assert.ok(row.every((cell) => cell.length <= 32_767));
  function whole(cell) {
    const [, piece, next] = /^(.*) \[continued in column (\w)\]$/.exec(cell) ?? [];
    return next ? piece + whole(row[next.charCodeAt(0) - 65]) : cell;
  }
  assert.deepEqual(row.slice(0, 3).map(whole), texts);
});

test('a number shows the places that were typed, and a day that no spreadsheet has stays text', async (t) => {
  const { shop, boss, workbook } = await open(t);
  const [{ id: jobId }] = await send(boss, newJob('J-1'));
  const point = { jobId, point: 'P1', thicknessMm: 3.1, decimals: { thicknessMm: 3 } };
  await send(boss, creation('deposition', point));
  await shop.db.updateTable('jobs').set({ dueDate: '0027-01-04' }).execute();
  const file = await buffer(workbook().bytes);
  const sheets = await readWorkbook(file);
  assert.deepEqual(columnOf(sheets.Deposition, 'Thickness (mm)'), [3.1]);
  assert.match(strFromU8(unzipSync(file)['xl/styles.xml']), /formatCode="0\.000"/);
  assert.deepEqual(columnOf(sheets.Jobs, 'Due date'), ['0027-01-04']);
});

// A shop in which reading this table waits until `release` is called, or fails if it is given an error.
async function openHeld(t, table) {
  const { shop, boss } = await open(t);
  await send(boss, ...numbered(120, 'J').map(newJob));
  let release;
  const held = new Promise((resolve) => (release = resolve));
  shop.app.db = shop.db.withPlugin({
    transformQuery({ node, queryId }) {
      queryId.isHeld = JSON.stringify([node.from, node.selections]).includes(table);
      return node;
    },
    async transformResult({ result, queryId }) {
      const error = queryId.isHeld && (await held);
      if (error) throw error;
      return result;
    },
  });
  const url = await shop.app.listen({ host: '127.0.0.1', port: 0 });
  const headers = { authorization: `Bearer ${boss.token}` };
  const download = async () =>
    (await once(get(`${url}/export.xlsx`, { headers, agent: false }), 'response'))[0];
  const progress = async () => (await boss.call('GET', '/export/progress')).body.fraction;
  return { shop, boss, release, download, progress };
}

test('saves go on beside exports, only a few run at once, and one that is left stops', async (t) => {
  const { shop, boss, release, download, progress } = await openHeld(t, '"email"');
  const downloads = await Promise.all(Array.from({ length: MOST_AT_ONCE }, download));
  await eventually(async () => assert.ok((await progress()) > 0));
  await send(boss, newJob('Meanwhile'));
  const refused = await boss.call('GET', '/export.xlsx');
  assert.deepEqual([refused.status, refused.headers['retry-after']], [429, '60']);
  for (const reply of downloads) reply.destroy();
  release();
  await eventually(async () => assert.equal(await progress(), null));
  assert.equal((await exportedBy(shop, boss)).Jobs.rows.length, 121);
  assert.deepEqual(shop.faults, []);
});

test('a failure part-way breaks the download, and is logged', async (t) => {
  const { shop, release, download } = await openHeld(t, '"email"');
  const reply = await download();
  release(new Error('The disk is on fire'));
  await assert.rejects(buffer(reply), /aborted/);
  assert.match(shop.faults.join(), /GET \/export\.xlsx: .*on fire/);
});
