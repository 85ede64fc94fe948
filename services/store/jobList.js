// The Jobs list and its counts. Closed jobs pile up for years, so they are read only when asked for.
//
// Filters are { search, show, stage, planned, sort, today }, all optional. `show` is a status,
// one of CONDITIONS, 'active', or 'all'. `sort` is { by, down }. `today` is the phone's day.
import { plainly } from '../../domain/jobSearch.js';
import { WORK_STAGES } from '../../domain/stages.js';
import { CLOSED_STATUSES, STATUSES } from '../../domain/status.js';
import { layoutOf } from '../../domain/tables/rows.js';
import {
  allOf,
  CONDITIONS,
  IS_ACTIVE,
  IS_CLOSED,
  orderBy,
  searchTests,
  STANDING,
} from './jobQuery.js';

const NEWEST = { by: 'createdAt', down: true };
const SHOWN = `id, jobNumber, partDescription, customer, customerRef, serialNumber, drawing,
  dueDate, status, currentStage, ${STANDING}`;

const isClosedStatus = (show) => CLOSED_STATUSES.includes(show);

function testsOf({ show, stage, planned, today }) {
  const tests = stage ? [['currentStage = ?', stage]] : [];
  if (planned) tests.push(['EXISTS (SELECT 1 FROM planFeatures WHERE jobId = jobs.id)']);
  if (STATUSES.includes(show)) tests.push(['status = ?', show]);
  if (show in CONDITIONS) tests.push(CONDITIONS[show](today));
  return tests;
}

// The inner query picks the rows from an index, so that `columns` are worked out for those alone.
function readRows(tx, columns, tests, [order, ...ranks], limit) {
  const [where, ...values] = allOf(tests);
  const picked = `SELECT rowid FROM jobs WHERE ${where} ORDER BY ${order} LIMIT ?`;
  const sql = `SELECT ${columns} FROM jobs WHERE rowid IN (${picked}) ORDER BY ${order}`;
  return tx.all(sql, ...values, ...ranks, limit, ...ranks);
}

// The very number searched for comes first, even if it is closed. Then active jobs, then closed ones.
async function readList(tx, columns, { limit = 50, show = 'all', search = '', sort, ...rest }) {
  const tests = testsOf({ ...rest, show });
  const order = orderBy(sort ?? NEWEST);
  const number = plainly(search);
  const others = [...tests, ...searchTests(search)];
  const parts = [];
  if (number) {
    // The plus has SQLite start from the number, and not from a status or a due date.
    const [where, ...values] = allOf([show in CONDITIONS ? IS_ACTIVE : ['1'], ...tests]);
    parts.push([[[`searchNumber = ? AND +(${where})`, number, ...values]], [order]]);
  }
  if (!isClosedStatus(show)) {
    const ranked = number && !sort ? [`instr(searchNumber, ?) = 0, ${order}`, number] : [order];
    parts.push([[IS_ACTIVE, ...others], ranked]);
  }
  if (show === 'all' || isClosedStatus(show)) parts.push([[IS_CLOSED, ...others], [order]]);

  const rows = new Map();
  for (const [wanted, ordered] of parts) {
    if (rows.size >= limit) break;
    for (const row of await readRows(tx, columns, wanted, ordered, limit)) rows.set(row.id, row);
  }
  return [...rows.values()].slice(0, limit);
}

/** Whole records. With no filter, of every job. */
export async function listJobs(tx, filters = {}) {
  const { columns, toRecord } = layoutOf('job');
  return (await readList(tx, `"${columns.join('","')}"`, filters)).map(toRecord);
}

function withStages({ waiting, ...row }) {
  const marked = waiting?.split(',') ?? [];
  return { ...row, waiting: WORK_STAGES.filter((name) => marked.includes(name)) };
}

export async function countWaiting(tx) {
  const [where] = allOf([IS_ACTIVE, CONDITIONS.waiting()]);
  return (await tx.all(`SELECT count(*) AS count FROM jobs WHERE ${where}`))[0].count;
}

// Rows of { shows, stage, count }, in one statement: each costs several trips to SQLite's thread.
function readTallies(tx, { search, show, today }) {
  const typed = searchTests(search);
  function counting(shows, ...tests) {
    const [where, ...values] = allOf([...tests, ...typed]);
    const sql = `SELECT ${shows}, currentStage, count(*) FROM jobs WHERE ${where} GROUP BY 1, 2`;
    return [sql, ...values];
  }
  // Triggers keep the counts of all jobs. Only a search has to count its matches.
  const statuses =
    typed.length > 0
      ? counting('+status', isClosedStatus(show) ? ['1'] : IS_ACTIVE)
      : ['SELECT status, currentStage, count FROM jobCounts'];
  const [sql, ...values] = allOf(
    [
      [
        `SELECT 'closed' AS shows, '' AS stage, sum(count) AS count FROM jobCounts WHERE ${IS_CLOSED}`,
      ],
      statuses,
      ...Object.entries(CONDITIONS).map(([name, test]) =>
        counting(`'${name}'`, IS_ACTIVE, test(today)),
      ),
    ],
    'UNION ALL',
  );
  return tx.all(sql, ...values);
}

/**
 * { total, byShow, byStage, hasClosed }. Each of the two filters' counts honours the other, so a
 * count is what choosing it would show. Closed jobs are counted only if `show` is their status.
 */
export async function countJobs(tx, { show = 'active', stage, ...filters }) {
  const counts = { total: 0, byShow: {}, byStage: {}, hasClosed: false };
  const add = (tally, key, count) => (tally[key] = (tally[key] ?? 0) + count);
  const chosen = show === 'all' ? 'active' : show;
  for (const row of await readTallies(tx, { ...filters, show })) {
    if (!row.count || (isClosedStatus(row.shows) && row.shows !== show)) continue;
    if (row.shows === 'closed') counts.hasClosed = true;
    const isActiveStatus = STATUSES.includes(row.shows) && !isClosedStatus(row.shows);
    for (const name of isActiveStatus ? [row.shows, 'active'] : [row.shows]) {
      if (name !== 'closed' && (!stage || row.stage === stage)) add(counts.byShow, name, row.count);
      if (name === chosen) add(counts.byStage, row.stage, row.count);
    }
  }
  return { ...counts, total: counts.byShow[chosen] ?? 0 };
}

/** The list's rows and counts. Where no active job is found, `show` widens to the closed ones. */
export async function readJobList(tx, { show = 'active', ...filters }) {
  const counts = await countJobs(tx, { ...filters, show });
  const read = async (shown) => ({
    show: shown,
    counts,
    jobs: (await readList(tx, SHOWN, { ...filters, show: shown })).map(withStages),
  });
  const list = await read(show);
  const widens = show === 'active' && !filters.stage && list.jobs.length === 0 && counts.hasClosed;
  return widens ? read('all') : list;
}
