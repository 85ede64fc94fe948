// The Jobs list and its counts, which must stay quick with tens of thousands of jobs.
import { jobKeyOf } from '../../domain/jobNumber.js';
import { layoutOf } from '../../domain/tables/rows.js';
import { asList, IN_LIST } from './connection.js';

// As the indexes have it, so that a search never opens the rows that it passes over.
const WORDS = `jobKey || char(10) || partDescription || char(10) || coalesce(customerRef, '')`;
const IN_FURNACE = `id IN (SELECT jobId FROM heatTreatments WHERE verdict = 'running')`;

function inEitherCase(letter) {
  const cases = [letter.toLowerCase(), letter.toUpperCase()].filter((one) => one.length === 1);
  return /[\p{L}*?[]/u.test(letter) ? `[${letter}${cases.join('')}]` : letter;
}

// LIKE is the quicker, but ignores case only from A to Z.
function containing(column, text) {
  return /^[ -~]*$/.test(text)
    ? [`${column} LIKE ? ESCAPE '\\'`, `%${text.replace(/[\\%_]/g, '\\$&')}%`]
    : [`${column} GLOB ?`, `*${[...text].map(inEitherCase).join('')}*`];
}

function searchTest(search, numbersOnly) {
  const [inNumber, key] = containing('jobKey', jobKeyOf(search));
  const [inWords, words] = containing(WORDS, search.trim());
  if (numbersOnly) return [inNumber, key];
  if (key === words.toUpperCase()) return [inWords, words];
  return [`(${inNumber} OR ${inWords})`, key, words];
}

function filtered({ search = '', numbersOnly, key, status, stage, ids, running }, searched) {
  const tests = search.trim() ? [searchTest(search, numbersOnly)] : [];
  const index = tests.length > 0 && !running ? `INDEXED BY ${searched}` : '';
  if (key) tests.push(['jobKey = ?', key]);
  // The plus has SQLite start from the one number or the furnace's few jobs, not a whole stage.
  const last = key || running ? '+' : '';
  if (status) tests.push([`${last}status = ?`, status]);
  if (stage) tests.push([`${last}currentStage = ?`, stage]);
  if (running) tests.push([IN_FURNACE]);
  if (ids) tests.push([`id ${IN_LIST}`, asList(ids)]);
  const where = tests.map(([test]) => test).join(' AND ') || '1';
  return [`FROM jobs ${index} WHERE ${where}`, ...tests.flatMap(([, ...values]) => values)];
}

// The very number searched for comes first. Then jobs in the shop before closed ones, newer first.
export async function listJobs(tx, { limit = 50, ...filters } = {}) {
  const key = jobKeyOf(filters.search ?? '');
  // Each order is that of an index, so a list stops at the limit with no sorting.
  const closedLast = key || !filters.status ? `status IN ('dispatched', 'cancelled'),` : '';
  function listed(wanted) {
    const [from, ...values] = filtered(wanted, 'jobs_listed');
    return tx.all(
      `SELECT * ${from} ORDER BY ${closedLast} createdAt DESC LIMIT ?`,
      ...values,
      limit,
    );
  }
  const exact = key ? await listed({ ...filters, search: '', key }) : [];
  const rest = (await listed(filters)).filter(({ jobKey }) => jobKey !== key);
  return [...exact, ...rest].slice(0, limit).map(layoutOf('job').toRecord);
}

// Triggers keep the counts of all jobs. Only a search has to count its matches.
function countsOf(tx, filters) {
  const [from, ...values] = filtered(filters, 'jobs_counted');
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

/** The list and its counts. A search that found all of its few matches counts just those. */
export async function readJobList(tx, { limit, ...filters }) {
  const jobs = await listJobs(tx, { ...filters, limit });
  const { search, ...others } = filters;
  const isWhole = search && jobs.length < limit && !Object.values(others).some(Boolean);
  const counted = isWhole ? { ids: jobs.map(({ id }) => id) } : filters;
  return { jobs, counts: await countJobs(tx, counted) };
}
