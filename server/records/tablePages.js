// The pull as phones ask for it: each table's rows as arrays of cells, ready to insert.
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import Negotiator from 'negotiator';
import { ENTITIES, JOB_ENTITIES } from '../../domain/entities/index.js';
import { writeTablePage } from '../../domain/tablePage.js';
import { readCopy } from './copyPages.js';
import { freshnessOf, inSnapshot, isFarBehind, PAGE_SPAN, readSpan } from './pages.js';
import { readTable } from './tableRows.js';

const gzip = promisify(zlib.gzip);
// Pages are shorter while phones wait in line, which shortens the wait and leaves less garbage.
const CROWDED_SPAN = 2000;

const inSpan = (query, [siteId, from, to]) =>
  query.where('siteId', '=', siteId).where('seq', '>', from).where('seq', '<=', to);

// A job whose own last change falls on a later page comes with its entries all the same.
function withLaterJobs(trx, bounds) {
  const sources = [['jobs', 'id'], ...JOB_ENTITIES.map(({ table }) => [table, 'jobId'])];
  const ids = () =>
    sources
      .map(([table, column]) => inSpan(trx.selectFrom(table).select(column), bounds))
      .reduce((union, more) => union.union(more));
  return {
    shape: 'with later ones',
    values: [bounds[0], ...sources.flatMap(() => bounds)],
    narrow: (query) => query.where('siteId', '=', bounds[0]).where('id', 'in', ids()),
  };
}

async function readChanged({ trx, siteId, from, to, more }) {
  const values = [siteId, from, to];
  const changed = { shape: 'changed', values, narrow: (query) => inSpan(query, values) };
  const tables = [];
  for (const name of ENTITIES.keys()) {
    const read =
      name === 'job' && more
        ? readTable(trx, name, withLaterJobs(trx, values))
        : readTable(trx, name, changed, more);
    tables.push(...(await read));
  }
  return tables;
}

async function readTables(db, siteId, asked, longest) {
  if (!asked.copy) {
    const { rows: tables = [], ...page } = await readSpan(db, siteId, asked, readChanged, longest);
    return { tables, ...page };
  }
  return inSnapshot(db, siteId, async (reader, site, trx) => {
    const { cursor, reset } = await freshnessOf(trx, siteId, site, asked.newest || asked.since);
    const copied = reset ? { tables: [], reset } : await readCopy(trx, siteId, asked.copy, longest);
    return { ...copied, cursor, head: cursor };
  });
}

/** Answers a route's handler. `about()` gives what every sync answer says of the server. */
export function createTablePager(db, about) {
  let line = Promise.resolve();
  let waiting = 0;

  return async ({ user, query, headers }, reply) => {
    reply.type('application/json');
    async function read() {
      const longest = waiting > 1 ? CROWDED_SPAN : PAGE_SPAN;
      const { tables, ...page } = await readTables(db, user.siteId, query, longest);
      return writeTablePage(tables, { ...page, ...about(), user });
    }
    if (!query.copy && !(await isFarBehind(db, user.siteId, query))) return read();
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
