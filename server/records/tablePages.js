// The pull as phones ask for it: each table's rows as arrays of cells, ready to insert.
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { ENTITIES, JOB_ENTITIES } from '../../domain/entities/index.js';
import { writeTablePage } from '../../domain/tablePage.js';
import { layoutOf } from '../../domain/tables/rows.js';
import { runCompiled } from '../database/compiled.js';
import { jsonRows } from '../database/jsonRows.js';
import { changedRecords, isFarBehind, readSpan } from './pages.js';

const gzip = promisify(zlib.gzip);
// Pages are shorter while phones wait in line, which shortens the wait and leaves less garbage.
const CROWDED_SPAN = 2000;

const inSpan = (query, [siteId, from, to]) =>
  query.where('siteId', '=', siteId).where('seq', '>', from).where('seq', '<=', to);

function rowsQuery(trx, entity) {
  const { table, columns } = layoutOf(entity);
  return trx.selectFrom(table).select(jsonRows(trx, columns).as('rows'));
}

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

async function rowsText(span, entity) {
  const { trx, siteId, from, to, more } = span;
  const { name, inPull } = entity;
  if (inPull) return JSON.stringify((await changedRecords(span, entity)).map(layoutOf(name).toRow));
  const bounds = [siteId, from, to];
  const [{ rows }] = await (name === 'job' && more
    ? jobsWithLaterOnes(trx, bounds)
    : runCompiled(trx, `rows of ${name}`, bounds, () => inSpan(rowsQuery(trx, name), bounds)));
  return rows;
}

async function readTables(span) {
  const tables = [];
  for (const entity of ENTITIES.values()) {
    const rows = await rowsText(span, entity);
    const { columns } = layoutOf(entity.name);
    if (rows !== '[]') tables.push({ entity: entity.name, columns, rows });
  }
  return tables;
}

async function pageText(db, user, since, longest) {
  const { rows = [], ...page } = await readSpan(db, user.siteId, since, readTables, longest);
  return writeTablePage(rows, { ...page, user });
}

/** Answers a route's handler. */
export function createTablePager(db) {
  let line = Promise.resolve();
  let waiting = 0;

  return async ({ user, query, headers }, reply) => {
    reply.type('application/json');
    const read = () => pageText(db, user, query.since, waiting > 1 ? CROWDED_SPAN : undefined);
    if (!(await isFarBehind(db, user.siteId, query.since))) return read();
    // Long pages are made and shrunk one at a time, which bounds the memory that a crowd of new
    // phones can take, and lets saves through in between.
    const shrink = /\bgzip\b(?!;q=0)/.test(headers['accept-encoding']);
    const turn = line.then(async () => (shrink ? gzip(await read(), { level: 1 }) : read()));
    waiting += 1;
    const leave = () => void (waiting -= 1);
    line = turn.then(leave, leave);
    const body = await turn;
    if (shrink) reply.header('content-encoding', 'gzip');
    return body;
  };
}
