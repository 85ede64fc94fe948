// The pull as phones ask for it: each table's rows as arrays of cells, ready to insert.
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import Negotiator from 'negotiator';
import { ENTITIES, JOB_ENTITIES } from '../../domain/entities/index.js';
import { writeTablePage } from '../../domain/tablePage.js';
import { layoutOf } from '../../domain/tables/rows.js';
import { runCompiled } from '../database/compiled.js';
import { jsonRows } from '../database/jsonRows.js';
import { changedRecords, isFarBehind, readSpan } from './pages.js';

const gzip = promisify(zlib.gzip);
// Pages are shorter while phones wait in line, which shortens the wait and leaves less garbage.
const CROWDED_SPAN = 2000;
const NO_ROWS = '[]';

const inSpan = (query, [siteId, from, to]) =>
  query.where('siteId', '=', siteId).where('seq', '>', from).where('seq', '<=', to);

const rowsQuery = (trx, entity, columns = layoutOf(entity).columns) =>
  trx.selectFrom(layoutOf(entity).table).select(jsonRows(trx, columns).as('rows'));

// A job whose own last change falls on a later page comes with its entries all the same.
function jobsWithLaterOnes(trx, bounds) {
  const ids = JOB_ENTITIES.map(({ table }) =>
    inSpan(trx.selectFrom(table).select('jobId'), bounds),
  );
  const all = ids.reduce(
    (union, more) => union.union(more),
    inSpan(trx.selectFrom('jobs').select('id'), bounds),
  );
  return rowsQuery(trx, 'job').where('siteId', '=', bounds[0]).where('id', 'in', all).execute();
}

// A phone pays for every cell, and most shops leave whole columns empty.
async function columnsInUse(trx, entity, bounds) {
  const { table, columns } = layoutOf(entity);
  const counts = (eb) => columns.map((name) => eb.fn.count(name).as(name));
  const [used] = await runCompiled(trx, `columns of ${entity}`, bounds, () =>
    inSpan(trx.selectFrom(table).select(counts), bounds),
  );
  return columns.filter((name) => used[name] > 0);
}

async function readTable(span, entity) {
  const { trx, siteId, from, to, more } = span;
  const { name, inPull } = entity;
  const { columns: all, toRow } = layoutOf(name);
  if (inPull) {
    return { columns: all, rows: JSON.stringify((await changedRecords(span, entity)).map(toRow)) };
  }
  const bounds = [siteId, from, to];
  if (name === 'job' && more) return { columns: all, ...(await jobsWithLaterOnes(trx, bounds))[0] };
  const columns = more ? await columnsInUse(trx, name, bounds) : all;
  if (columns.length === 0) return { rows: NO_ROWS };
  const [{ rows }] = await runCompiled(trx, `rows of ${name}: ${columns}`, bounds, () =>
    inSpan(rowsQuery(trx, name, columns), bounds),
  );
  return { columns, rows };
}

async function readTables(span) {
  const tables = [];
  for (const entity of ENTITIES.values()) {
    const table = await readTable(span, entity);
    if (table.rows !== NO_ROWS) tables.push({ entity: entity.name, ...table });
  }
  return tables;
}

async function pageText(db, user, asked, longest, about) {
  const { rows = [], ...page } = await readSpan(db, user.siteId, asked, readTables, longest);
  return writeTablePage(rows, { ...page, ...about(), user });
}

/** Answers a route's handler. `about()` gives what every sync answer says of the server. */
export function createTablePager(db, about) {
  let line = Promise.resolve();
  let waiting = 0;

  return async ({ user, query, headers }, reply) => {
    reply.type('application/json');
    const read = () => pageText(db, user, query, waiting > 1 ? CROWDED_SPAN : undefined, about);
    if (!(await isFarBehind(db, user.siteId, query))) return read();
    // Long pages are made and shrunk one at a time, which bounds the memory that a crowd of new
    // phones can take, and lets saves through in between.
    const shrink = new Negotiator({ headers }).encoding(['gzip']);
    const turn = line.then(async () => (shrink ? gzip(await read(), { level: 1 }) : read()));
    waiting += 1;
    const leave = () => void (waiting -= 1);
    line = turn.then(leave, leave);
    const body = await turn;
    if (shrink) reply.header('content-encoding', 'gzip');
    return body;
  };
}
