// The size at which each feature of a part last left the shop, and how far it has worn since.
import Big from 'big.js';
import { formOf } from '../dimensions/form.js';
import { currentOfLine, measuringSheet, nameKey } from '../dimensions/sheet.js';
import { earlierJobs } from './partHistory.js';
import { plansOf } from './plans.js';

// Features that were last finished longer ago than this are not looked for.
const VISITS_READ = 3;
// Which way a size moves as metal is lost.
const WEARS = { outside: -1, length: -1, bore: 1 };

/** `{ job, sheet }` of the part's last few post-machining stages, newest first. */
export async function finishedBefore(reader, job) {
  const jobs = (await earlierJobs(reader, job)).slice(0, VISITS_READ);
  if (jobs.length === 0) return [];
  const plans = await plansOf(reader, jobs);
  const sheetOf = async ({ id }) =>
    measuringSheet(
      plans.get(id),
      await reader.find('dimension', { jobId: id, phase: 'post' }),
      'post',
    );
  return Promise.all(jobs.map(async (each) => ({ job: each, sheet: await sheetOf(each) })));
}

const named = (sheet, name) =>
  sheet.lines.filter(({ feature }) => nameKey(feature.name) === nameKey(name));

// The earlier `{ feature, results }` of the same name. Namesakes must share their balloon too.
function counterpart(earlier, feature, sheet) {
  const [theirs, ours] = [earlier, sheet].map((each) => named(each, feature.name));
  const isAlone = theirs.length <= 1 && ours.length <= 1;
  const lines = theirs.filter(
    ({ feature: { balloon } }) => isAlone || (balloon && balloon === feature.balloon),
  );
  if (!isAlone && lines.length !== 1) return null;
  const [line] = lines;
  const [was, is] = [line?.feature.kind, feature.kind];
  if (WEARS[was] && WEARS[is] && was !== is) return null;
  const planned = line ? currentOfLine(line) : [];
  if (planned.length > 0) return { feature: line.feature, results: planned };
  const quick = isAlone && earlier.currentAt.get(nameKey(feature.name));
  return quick ? { results: quick } : null;
}

const middleOf = (results) => {
  const { least, most } = formOf(results.map(({ reading }) => reading));
  return least.plus(most).div(2);
};

// Spot against spot where both plans have the same spots, and otherwise against the middle size.
function changesSince(last, feature, current) {
  const sameSpots = ['stations', 'directions'].every(
    (name) => feature[name] && last.feature?.[name] === feature[name],
  );
  return current.map(({ reading, spot }) => {
    const isThere = (then) =>
      then.spot.station === spot?.station && then.spot.direction === spot?.direction;
    const there = sameSpots ? last.results.filter(isThere) : [];
    return new Big(reading.measuredMm).minus(middleOf(there.length > 0 ? there : last.results));
  });
}

/**
 * For a `feature` of `sheet` (or a quick entry's `{ name }`) with its `current` results: the `job`
 * that last finished it and those `results`, or null. Once it is measured, `wear` is the most that
 * it has lost. A feature that has lost nothing, or whose kind gives no direction, has its greatest
 * `change` instead.
 */
export function wearOf({ visits = [], sheet }, feature, current) {
  for (const { job, sheet: earlier } of visits) {
    const last = counterpart(earlier, feature, sheet);
    if (!last) continue;
    const found = { job, results: last.results };
    if (current.length === 0) return found;
    const changes = changesSince(last, feature, current);
    const kind = WEARS[feature.kind] ? feature.kind : last.feature?.kind;
    const way = WEARS[kind];
    const greatest = (size) => changes.reduce((a, b) => (size(b).gt(size(a)) ? b : a));
    const wear = way && greatest((change) => change.times(way)).times(way);
    return wear?.gte(0)
      ? { ...found, kind, wear }
      : { ...found, change: greatest((each) => each.abs()) };
  }
  return null;
}
