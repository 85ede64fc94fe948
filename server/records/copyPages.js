// A first sync: Setup, then whole jobs and furnace loads, with those on the shop floor first.
// Whatever is written meanwhile, the phone then pulls from the cursor at which it began.
import { sql } from 'kysely';
import { JOB_ENTITIES, SITE_ENTITIES } from '../../domain/entities/index.js';
import { CLOSED_STATUSES } from '../../domain/status.js';
import { inList, listParameter } from '../database/lists.js';
import { readTable } from './tableRows.js';

const CANDIDATES = 300;
const VALUES_PER_ROW = 60;

// A stage's version counts the changes to it, so their sum is about the job's number of rows.
const JOBS = {
  table: 'jobs',
  rows: sql`10 + (select sum(version) from stages where "siteId" = jobs."siteId" and "jobId" = jobs.id)`,
  links: [['job', 'id'], ...JOB_ENTITIES.map(({ name }) => [name, 'jobId'])],
};
const LOADS = {
  table: 'heatLoads',
  rows: sql`4 + (select coalesce(sum(1 + "valueCount" / ${sql.lit(VALUES_PER_ROW)}), 0) from "heatBatches"
    where "siteId" = "heatLoads"."siteId" and "loadId" = "heatLoads".id)`,
  links: [
    ['heatLoad', 'id'],
    ['heatBatch', 'loadId'],
  ],
};

const openLoadIds = (eb, siteId) =>
  eb
    .selectFrom('heatTreatments')
    .select('loadId')
    .where('siteId', '=', siteId)
    .where('frozen', 'is', null)
    .where('loadId', 'is not', null);

// A job never opens again, but a load can gain an open one, so the last part has every load.
const PARTS = [
  { ...JOBS, test: (eb) => eb('status', 'not in', CLOSED_STATUSES) },
  { ...LOADS, test: (eb, siteId) => eb('id', 'in', openLoadIds(eb, siteId)) },
  { ...JOBS, test: (eb) => eb('status', 'in', CLOSED_STATUSES) },
  { ...LOADS, test: (eb) => eb.and([]) },
];
const FIRST_CLOSED_PART = 2;
const SETUP = SITE_ENTITIES.filter(({ name }) => !LOADS.links.some(([linked]) => linked === name));

/** "start", or "<part>~<jobs and loads sent>~<their total>~<the last id sent>". */
export const COPY_MARK = /^(?:start|([0-3])~(\d{1,9})~(\d{1,9})~([\w.:-]{0,100}))$/;

async function countAll(trx, siteId) {
  let total = 0;
  for (const { table } of [JOBS, LOADS]) {
    const query = trx.selectFrom(table).select((eb) => eb.fn.countAll().as('count'));
    total += (await query.where('siteId', '=', siteId).executeTakeFirst()).count;
  }
  return total;
}

// Newest first, since the app's ids start with the time.
const candidatesOf = (trx, siteId, { table, rows, test }, lastId) =>
  trx
    .selectFrom(table)
    .select(['id', rows.as('rows')])
    .where('siteId', '=', siteId)
    .where((eb) => test(eb, siteId))
    .$if(lastId !== '', (query) => query.where('id', '<', lastId))
    .orderBy('id', 'desc')
    .limit(CANDIDATES)
    .execute();

async function readLinked(trx, siteId, { links }, ids) {
  const values = [siteId, listParameter(trx, ids)];
  const tables = [];
  for (const [entity, column] of ids.length > 0 ? links : []) {
    const narrow = (query) =>
      query.where('siteId', '=', siteId).where(inList(trx, column, values[1]));
    tables.push(...(await readTable(trx, entity, { shape: 'listed', values, narrow }, true)));
  }
  return tables;
}

async function readSetup(trx, siteId) {
  const filter = {
    shape: 'all',
    values: [siteId],
    narrow: (query) => query.where('siteId', '=', siteId),
  };
  const tables = [];
  for (const { name } of SETUP) tables.push(...(await readTable(trx, name, filter)));
  return tables;
}

/** About `room` rows from `mark` on, as { tables, copy, share, hasActive }. `copy` is null at the end. */
export async function readCopy(trx, siteId, mark, room) {
  const isStart = mark === 'start';
  const [, ...said] = COPY_MARK.exec(mark);
  const total = isStart ? await countAll(trx, siteId) : Number(said[2]);
  let [part, sent] = isStart ? [0, 0] : said.map(Number);
  let lastId = said.at(-1) ?? '';
  const tables = isStart ? await readSetup(trx, siteId) : [];
  while (part < PARTS.length && room > 0) {
    const found = await candidatesOf(trx, siteId, PARTS[part], lastId);
    const ids = [];
    for (const { id, rows } of found) {
      if (room <= 0) break;
      room -= Number(rows);
      ids.push(id);
    }
    tables.push(...(await readLinked(trx, siteId, PARTS[part], ids)));
    sent += ids.length;
    const ended = ids.length === found.length && found.length < CANDIDATES;
    [part, lastId] = ended ? [part + 1, ''] : [part, ids.at(-1)];
  }
  return {
    tables,
    copy: part < PARTS.length ? [part, sent, total, lastId].join('~') : null,
    share: Math.min(1, sent / (total || 1)),
    hasActive: part >= FIRST_CLOSED_PART,
  };
}
