// The Jobs list and its counts, which must stay quick with tens of thousands of jobs.
import { jobKeyOf } from '../../domain/jobNumber.js';
import { layoutOf } from '../../domain/tables/rows.js';
import { asList, IN_LIST } from './connection.js';

const contains = (text) => `%${text.replace(/[\\%_]/g, '\\$&')}%`;

const IN_FURNACE = `id IN (SELECT jobId FROM heatTreatments WHERE verdict = 'running')`;

function filtered({ search = '', numbersOnly = false, status, stage, ids, running }) {
  const tests = [];
  if (search.trim()) {
    const [key, words] = [contains(jobKeyOf(search)), contains(search.trim())];
    const like = `LIKE ? ESCAPE '\\'`;
    if (numbersOnly) tests.push([`jobKey ${like}`, key]);
    else
      tests.push([
        `(jobKey ${like} OR partDescription ${like} OR customerRef ${like})`,
        key,
        words,
        words,
      ]);
  }
  if (status) tests.push(['status = ?', status]);
  if (stage) tests.push(['currentStage = ?', stage]);
  if (running) tests.push([IN_FURNACE]);
  if (ids) tests.push([`id ${IN_LIST}`, asList(ids)]);
  const where = tests.map(([test]) => test).join(' AND ') || '1';
  return [`FROM jobs WHERE ${where}`, ...tests.flatMap(([, ...values]) => values)];
}

// The very number searched for comes first. Then jobs in the shop before closed ones, newer first.
export async function listJobs(tx, { limit = 50, ...filters } = {}) {
  const [from, ...values] = filtered(filters);
  const key = filters.search?.trim() ? jobKeyOf(filters.search) : '';
  const order = `${filters.status ? '' : `status IN ('dispatched', 'cancelled'),`} createdAt DESC`;
  // Apart, each is read off an index and stops at the limit, with no sorting.
  const listed = (test) =>
    tx.all(`SELECT * ${from} AND ${test} ORDER BY ${order} LIMIT ?`, ...values, key, limit);
  const exact = key ? await listed('jobKey = ?') : [];
  const rest = await listed('jobKey IS NOT ?');
  return [...exact, ...rest].slice(0, limit).map(layoutOf('job').toRecord);
}

// Triggers keep the counts of all jobs. Only a search has to count its matches.
function countsOf(tx, filters) {
  const [from, ...values] = filtered(filters);
  const counted =
    values.length > 0 ? `count(*) AS count ${from}` : 'sum(count) AS count FROM jobCounts';
  return tx.all(`SELECT status, currentStage, ${counted} GROUP BY 1, 2`, ...values);
}

// Each filter's counts honour the other filter, so a count is what tapping it would show.
export async function countJobs(tx, { status, stage, running, ...filters } = {}) {
  const counts = { total: 0, byStatus: {}, byStage: {} };
  for (const row of await countsOf(tx, filters)) {
    if (row.count === 0) continue;
    const inStatus = !status || row.status === status;
    const inStage = !stage || row.currentStage === stage;
    if (inStage) counts.byStatus[row.status] = (counts.byStatus[row.status] ?? 0) + row.count;
    if (inStatus) {
      counts.byStage[row.currentStage] = (counts.byStage[row.currentStage] ?? 0) + row.count;
    }
    if (inStatus && inStage) counts.total += row.count;
  }
  const [heated, ...heatedValues] = filtered({ ...filters, stage, running: true });
  counts.running = (await tx.all(`SELECT count(*) AS count ${heated}`, ...heatedValues))[0].count;
  return running ? { ...counts, total: counts.running } : counts;
}
