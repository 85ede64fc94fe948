// One site's records as a workbook. Import it when it is needed: the server starts without it.
import { setImmediate as giveWay } from 'node:timers/promises';
import { readShop } from '../../domain/entities/setup.js';
import { ownZone } from '../../domain/workbook.js';
import { aboutWords, headings, workbookWords } from '../../locales/workbook.js';
import { siteReader } from '../records/siteReader.js';
import { clockIn } from './clock.js';
import { openLookUps } from './lookUps.js';
import { ROLE_CHANGES, selectRoleChanges } from './roleChanges.js';
import { inSlices, PAGE_ROWS, selectRecords } from './selection.js';
import { SHEETS as ENTITY_SHEETS } from './sheets.js';
import { cellOf } from './values.js';
import { xlsxBytes } from './xlsx.js';

const SHEETS = [...ENTITY_SHEETS, ROLE_CHANGES];
const WIDTHS = { number: 13, integer: 11, boolean: 13, day: 12, instant: 19, choice: 19 };
const [WIDE, USUAL] = [60, 22];

function laidOut({ label, kind, unit, multiline, width }, { zone }) {
  const isLong = multiline || kind === 'lines' || kind === 'json';
  return {
    heading: headings.with(label, kind === 'instant' ? zone : unit),
    type: kind,
    width: width ?? WIDTHS[kind] ?? (isLong ? WIDE : USUAL),
  };
}

async function* aboutRows({ db, siteId, reader, clock }, { now, ...span }, written) {
  const site = db.selectFrom('sites').select('name').where('id', '=', siteId);
  yield [
    [aboutWords.site, ((await readShop(reader)) ?? (await site.executeTakeFirst())).name],
    [aboutWords.made, clock.show(now)],
    [aboutWords.zone, clock.zone],
    [aboutWords.span, aboutWords.spanOf(span)],
    ...[...written].map(([sheet, rows]) => [aboutWords.rowsIn(sheet), rows]),
  ];
}

async function* bytesOf(site, { onProgress, mostRows, ...asked }) {
  const { db, siteId, reader, clock } = site;
  const selected = await selectRecords(db, siteId, ENTITY_SHEETS, asked, clock);
  selected.set(ROLE_CHANGES, await selectRoleChanges(site, asked));
  const withLookUps = openLookUps(reader);
  const written = new Map(SHEETS.map(({ name }) => [name, 0]));
  // Counted in cells, since a reading takes far longer than a stage.
  const inCells = (sheet, rows) => rows * sheet.columns.length;
  const total = SHEETS.reduce((sum, sheet) => sum + inCells(sheet, selected.get(sheet).rows), 0);
  let done = 0;

  async function* pagesOf(sheet) {
    for await (const records of selected.get(sheet).pages()) {
      for (const page of inSlices(records, PAGE_ROWS)) {
        await sheet.fill?.(page, site);
        await giveWay();
        yield withLookUps(page, (record, get) => {
          const seen = { get, clock };
          return sheet.columns.map((column) => cellOf(column, record, seen));
        });
        written.set(sheet.name, written.get(sheet.name) + page.length);
        done += inCells(sheet, page.length);
        onProgress?.(Math.min(1, done / total));
        await giveWay();
      }
    }
  }

  const sheets = SHEETS.map((sheet) => ({
    name: sheet.name,
    columns: sheet.columns.map((column) => laidOut(column, clock)),
    pages: pagesOf(sheet),
  }));
  const about = {
    name: aboutWords.title,
    columns: [aboutWords.what, aboutWords.value].map((heading) => ({ heading, width: 36 })),
    pages: aboutRows(site, asked, written),
  };
  yield* xlsxBytes([...sheets, about], { mostRows });
}

/**
 * `{ name, bytes }`, where `bytes` is an async iterator that works only as it is read. Options are
 * a `workbookRequest`, `now` in milliseconds, `onProgress(fraction)`, and a sheet's `mostRows`.
 */
export function siteWorkbook(db, siteId, { zone = ownZone(), ...options }) {
  const clock = clockIn(zone);
  const today = new Date(clock.onTheWall(options.now)).toISOString().slice(0, 10);
  return {
    name: workbookWords.fileName(options, today),
    bytes: bytesOf({ db, siteId, reader: siteReader(db, siteId), clock }, options),
  };
}
