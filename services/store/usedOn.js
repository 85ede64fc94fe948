// The jobs that a batch, gauge, furnace, welder, machine or procedure touched between two days.
import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { jobKeyOf as keyOf } from '../../domain/jobNumber.js';
import { asList, IN_LIST } from './connection.js';
import { tableReader } from './tables.js';

const [EARLIEST, LATEST] = ['0000', '9999'];

// The days are the reader's own, and both count.
const spanOf = ({ from, to }) => ({
  days: [from || EARLIEST, to || LATEST],
  instants: [
    from ? parseISO(from).toISOString() : EARLIEST,
    to ? new Date(addDays(parseISO(to), 1) - 1).toISOString() : LATEST,
  ],
});

// A source is [sql, ...values], for rows of (jobId, first, last).
const entries = (table, time, test, values, span) => [
  `SELECT jobId, ${time} AS first, ${time} AS last FROM ${table}
   WHERE ${test} AND ${time} BETWEEN ? AND ?`,
  ...values,
  ...span,
];

const weldLines = (column, id, { instants }) =>
  entries('weldLines', 'loggedAt', `${column} = ?`, [id], instants);

// Every job in a load that was under way at any time in the span.
const loads = (column, id, { instants }) => [
  `SELECT jobId, load.startAt AS first, coalesce(load.endAt, load.startAt) AS last
   FROM heatLoads load CROSS JOIN heatTreatments ON loadId = load.id
   WHERE ${column} = ? AND coalesce(load.endAt, '${LATEST}') >= ? AND load.startAt <= ?`,
  id,
  ...instants,
];

// A job is welded to the WPS on its card, whether or not a reading was taken.
async function wpsSources(tx, id, span) {
  const reader = tableReader(tx);
  const history = await reader.find('setupEvent', { recordId: id, entity: 'wps' });
  const codes = [await reader.get('wps', id), ...history.map(({ old }) => old)];
  const readings = (test, value) =>
    entries('wpsReadings', 'createdAt', test, [value], span.instants);
  const onCards = 'jobId IN (SELECT id FROM jobs WHERE wpsId = ?)';
  return [
    readings('wpsId = ?', id),
    // A reading from release 0.1.0 names its WPS only by the code that it had then.
    readings(
      `wpsId IS NULL AND ranges ->> 'code' ${IN_LIST}`,
      asList(codes.flatMap((wps) => wps?.code ?? [])),
    ),
    entries('weldLines', 'loggedAt', onCards, [id], span.instants),
  ];
}

/** Each as { title, spellings }. It is typed, so its case and spaces vary. */
export async function readPenetrantBatches(tx) {
  const rows = await tx.all(`SELECT penetrantBatch FROM dpReports WHERE penetrantBatch > ''
    GROUP BY penetrantBatch ORDER BY max(createdAt) DESC`);
  const batches = new Map();
  for (const { penetrantBatch: title } of rows) {
    if (!batches.has(keyOf(title))) batches.set(keyOf(title), { title, spellings: [] });
    batches.get(keyOf(title)).spellings.push(title);
  }
  return [...batches.values()];
}

async function penetrantSources(tx, typed, { instants }) {
  const batch = (await readPenetrantBatches(tx)).find(({ title }) => keyOf(title) === keyOf(typed));
  const test = `penetrantBatch > '' AND penetrantBatch ${IN_LIST}`;
  return [entries('dpReports', 'createdAt', test, [asList(batch?.spellings ?? [])], instants)];
}

const SOURCES = {
  machine: (tx, id, span) => [weldLines('machineId', id, span)],
  welder: (tx, id, span) => [weldLines('welderId', id, span)],
  consumable: (tx, id, span) => ['consumableId', 'fluxId'].map((as) => weldLines(as, id, span)),
  gauge: (tx, id, { days }) => [entries('dimensions', 'measuredOn', 'gaugeId = ?', [id], days)],
  furnace: (tx, id, span) => [loads('furnaceId', id, span)],
  heatProcedure: (tx, id, span) => [loads('procedureId', id, span)],
  wps: wpsSources,
  penetrant: penetrantSources,
};

export const isTraced = (kind) => Object.hasOwn(SOURCES, kind);

/**
 * { total, jobs }, the last used first, each job with its `first` and `last` use. `kind` is a Setup
 * entity, or 'penetrant' with the batch as its `id`. A day that is left out sets no limit.
 */
export async function readUsedOn(tx, { kind, id, limit, ...days }) {
  const sources = await SOURCES[kind](tx, id, spanOf(days));
  const rows = await tx.all(
    `SELECT id, jobNumber, partDescription, customer, serialNumber, status, first, last, total
     FROM (SELECT jobId, min(first) AS first, max(last) AS last, count(*) OVER () AS total
       FROM (${sources.map(([sql]) => sql).join(' UNION ALL ')})
       GROUP BY jobId ORDER BY last DESC, jobId DESC LIMIT ?)
     CROSS JOIN jobs ON id = jobId ORDER BY last DESC, jobId DESC`,
    ...sources.flatMap(([, ...values]) => values),
    limit,
  );
  return { total: rows[0]?.total ?? 0, jobs: rows };
}
