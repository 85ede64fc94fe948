// What phones read: pages of changed rows, whole jobs, and Setup.
import { readCursor, writeCursor } from '../../domain/cursor.js';
import { JOB_ENTITIES, SETUP_ENTITIES, SITE_ENTITIES } from '../../domain/entities/index.js';
import { inOrder } from '../../domain/order.js';
import { runCompiled } from '../database/compiled.js';
import { isUndone } from './epochs.js';
import { siteReader } from './siteReader.js';

// About one step for each row written, so this bounds the size of a page.
export const PAGE_SPAN = 10_000;
const SHORT_SPAN = 500;
const IDS_PER_QUERY = 5000;

async function readSite(db, siteId) {
  const build = () => db.selectFrom('sites').select(['epoch', 'seq']).where('id', '=', siteId);
  return (await runCompiled(db, 'site', [siteId], build))[0];
}

export const inSnapshot = (db, siteId, read) =>
  db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (trx) => read(siteReader(trx, siteId), await readSite(trx, siteId), trx));

function withArrays(job) {
  for (const { table } of JOB_ENTITIES) job[table] = [];
  return job;
}

async function changedJobs({ reader, from, to }) {
  const jobs = new Map((await reader.changed('job', from, to)).map((job) => [job.id, job]));
  const changed = [];
  for (const { name, table } of JOB_ENTITIES)
    changed.push([table, await reader.changed(name, from, to)]);

  const parents = new Set(changed.flatMap(([, rows]) => rows.map(({ jobId }) => jobId)));
  const missing = [...parents].filter((id) => !jobs.has(id));
  for (let at = 0; at < missing.length; at += IDS_PER_QUERY) {
    const found = await reader.find('job', { id: missing.slice(at, at + IDS_PER_QUERY) });
    for (const job of found) jobs.set(job.id, job);
  }
  jobs.forEach(withArrays);
  for (const [table, rows] of changed) for (const row of rows) jobs.get(row.jobId)[table].push(row);
  return [...jobs.values()];
}

const wasUndone = (db, siteId, site, text) => isUndone(db, siteId, site, text && readCursor(text));

// `since` is where the caller's rows end. `newest` is the furthest that it has heard of, as when
// a change was acknowledged and the pull that would have brought its rows never came.
async function startOf(db, siteId, site, { since, newest }) {
  const reset =
    (await wasUndone(db, siteId, site, since)) || (await wasUndone(db, siteId, site, newest));
  return { reset, from: since && !reset ? readCursor(since).seq : 0 };
}

export async function isFarBehind(db, siteId, asked) {
  const site = await readSite(db, siteId);
  return site.seq - (await startOf(db, siteId, site, asked)).from > SHORT_SPAN;
}

// How fresh an answer is, so that a phone never lays it over newer rows.
export async function freshnessOf(db, siteId, site, newest) {
  const reset = await wasUndone(db, siteId, site, newest);
  return { cursor: writeCursor(site), ...(reset && { reset }) };
}

const placeOf = (site, seq) => ({
  cursor: writeCursor({ ...site, seq }),
  more: seq < site.seq,
  head: writeCursor(site),
});

// What both forms of a page share. `rows` is what `readRows(span)` gives, unless nothing is new.
export async function readSpan(db, siteId, asked, readRows, longest = PAGE_SPAN) {
  const head = await readSite(db, siteId);
  const isAtHead = (cursor) => cursor === writeCursor(head);
  if ([asked.since, asked.newest || asked.since].every(isAtHead))
    return { deleted: [], ...placeOf(head, head.seq) };

  return inSnapshot(db, siteId, async (reader, site, trx) => {
    const { reset, from } = await startOf(trx, siteId, site, asked);
    const to = Math.min(from + longest, site.seq);
    const place = placeOf(site, to);
    const rows = await readRows({ reader, trx, siteId, from, to, more: place.more });
    const deleted = await trx
      .selectFrom('deletions')
      .select(['entity', 'id', 'jobId'])
      .where('siteId', '=', siteId)
      .where('seq', '>', from)
      .where('seq', '<=', to)
      .execute();
    return { rows, deleted, ...place, ...(reset && { reset }) };
  });
}

const NO_RECORDS = {
  jobs: [],
  ...Object.fromEntries(SITE_ENTITIES.map(({ table }) => [table, []])),
};

export async function readPage(db, siteId, asked) {
  const { rows, ...page } = await readSpan(db, siteId, asked, async (span) => {
    const lists = { jobs: await changedJobs(span) };
    for (const { name, table } of SITE_ENTITIES)
      lists[table] = await span.reader.changed(name, span.from, span.to);
    return lists;
  });
  return { ...NO_RECORDS, ...rows, ...page };
}

export const readWholeJobs = (db, siteId, where, newest) =>
  inSnapshot(db, siteId, async (reader, site, trx) => {
    const jobs = await reader.find('job', where);
    for (const job of jobs) {
      for (const { name, table } of JOB_ENTITIES) {
        job[table] = inOrder(name, await reader.find(name, { jobId: job.id }, { bulky: true }));
      }
    }
    return { jobs, ...(await freshnessOf(trx, siteId, site, newest)) };
  });

// Shaped like a page.
export const readWholeLoad = (db, siteId, id, newest) =>
  inSnapshot(db, siteId, async (reader, site, trx) => ({
    jobs: [],
    heatLoads: await reader.find('heatLoad', { id }),
    heatBatches: inOrder(
      'heatBatch',
      await reader.find('heatBatch', { loadId: id }, { bulky: true }),
    ),
    ...(await freshnessOf(trx, siteId, site, newest)),
  }));

export const readSetup = (db, siteId) =>
  inSnapshot(db, siteId, async (reader) => {
    const setup = {};
    for (const { name, table } of SETUP_ENTITIES)
      setup[table] = inOrder(name, await reader.find(name));
    return setup;
  });
