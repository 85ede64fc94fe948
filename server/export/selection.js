// Which of a site's records the workbook holds, and reading them in pages that keep no save waiting.
// No transaction is held, since it would last as long as the slowest download.
import { setImmediate as giveWay } from 'node:timers/promises';
import { inOrder } from '../../domain/order.js';
import { columnsOf } from '../../domain/tables/index.js';
import { layoutOf } from '../../domain/tables/rows.js';
import { inList, listParameter } from '../database/lists.js';

export const PAGE_ROWS = 100;
const LISTED_AT_ONCE = 1000;
const COUNTED_AT_ONCE = 50;
const ORDERED_BY = ['id', 'createdAt', 'at', 'version'];
// No stored time sorts after this one, and "+010000" would sort before them all.
const LAST_DAY = '9999-12-30';

export function* inSlices(list, size) {
  for (let at = 0; at < list.length; at += size) yield list.slice(at, at + size);
}

/** The span as instants, of which the `end` is outside it. Either may be missing. */
export const instantsOf = ({ from, to }, clock) => ({
  start: from && clock.startOf(from),
  end: to <= LAST_DAY && clock.startOf(to, 1),
});

// [operator, bound] pairs that a sheet's `dated` column must pass.
function testsFor({ dated, columns }, { from, to }, clock) {
  if (!dated) return [];
  const isDay = columns.find(({ name }) => name === dated).kind === 'day';
  const { start, end } = instantsOf({ from, to }, clock);
  const tests = isDay ? { '>=': from, '<=': to } : { '>=': start, '<': end };
  return Object.entries(tests).filter(([, bound]) => bound);
}

/** Answers a Map from each sheet to `{ rows, pages() }`. `pages` yields lists of records. */
export async function selectRecords(db, siteId, sheets, span, clock) {
  const tableOf = ({ entity }) => db.selectFrom(entity.table).where('siteId', '=', siteId);
  const inSpan = (sheet) =>
    testsFor(sheet, span, clock).reduce(
      (query, test) => query.where(sheet.dated, ...test),
      tableOf(sheet),
    );
  const among = (column, ids) => inList(db, column, listParameter(db, ids));

  async function idsInOrder({ entity }, query) {
    const columns = ORDERED_BY.filter((name) => name in columnsOf(entity.table));
    const paged = query.select(columns).orderBy('id').limit(LISTED_AT_ONCE);
    const found = [];
    for (let last = ''; last !== undefined; await giveWay()) {
      const page = await paged.where('id', '>', last).execute();
      found.push(...page);
      last = page[LISTED_AT_ONCE - 1]?.id;
    }
    return inOrder(entity.name, found).map(({ id }) => id);
  }

  // How many of a sheet's rows each of these jobs or loads has, leaving out those with none.
  async function countRows(sheet, ownerIds) {
    const { key } = sheet.owner;
    const query = inSpan(sheet).select([key, (eb) => eb.fn.countAll().as('rows')]);
    const counts = new Map();
    for (const ids of inSlices(ownerIds, COUNTED_AT_ONCE)) {
      const found = await query.where(among(key, ids)).groupBy(key).execute();
      for (const row of found) counts.set(row[key], row.rows);
      await giveWay();
    }
    return counts;
  }

  function pagesOf(sheet, query, key, groups) {
    const { name } = sheet.entity;
    const { lightColumns, toRecord } = layoutOf(name);
    return async function* pages() {
      for (const ids of groups) {
        const rows = await query.select(lightColumns).where(among(key, ids)).execute();
        const byOwner = new Map(ids.map((id) => [id, []]));
        for (const row of rows) byOwner.get(row[key]).push(toRecord(row));
        yield [...byOwner.values()].flatMap((own) => sheet.inOrder(name, own));
      }
    };
  }

  const selected = new Map();

  async function selectOwned(sheet, ownerIds) {
    const counts = await countRows(sheet, ownerIds);
    const groups = [];
    let [rows, room] = [0, 0];
    for (const id of ownerIds.filter((one) => counts.has(one))) {
      if (counts.get(id) > room) {
        groups.push([]);
        room = PAGE_ROWS;
      }
      groups.at(-1).push(id);
      rows += counts.get(id);
      room -= counts.get(id);
    }
    selected.set(sheet, { rows, pages: pagesOf(sheet, inSpan(sheet), sheet.owner.key, groups) });
    return counts.keys();
  }

  for (const sheet of sheets.filter(({ owner }) => !owner)) {
    const owned = sheets.filter(({ owner }) => owner?.entity === sheet.entity.name);
    const all = await idsInOrder(sheet, tableOf(sheet));
    // A job is in the span if it was made then, or has a dated row that is.
    const wanted = new Set(await idsInOrder(sheet, inSpan(sheet)));
    for (const each of owned.filter(({ dated }) => dated)) {
      for (const id of await selectOwned(each, all)) wanted.add(id);
    }
    const ids = all.filter((id) => wanted.has(id));
    for (const each of owned.filter(({ dated }) => !dated)) await selectOwned(each, ids);
    const groups = [...inSlices(ids, PAGE_ROWS)];
    selected.set(sheet, { rows: ids.length, pages: pagesOf(sheet, tableOf(sheet), 'id', groups) });
  }
  return selected;
}
