// What a load's readings add up to, and a job's time at temperature across its cycles.
import { judgeCycle, verdictOf } from './cycle.js';
import { judgedLog, liveBatches } from './loadLog.js';
import { judgeWithChart } from './paperChart.js';
import { limitsOf } from './procedure.js';
import { cycleProgress } from './progress.js';
import { soakOf, traceOf } from './soak.js';
import { MINUTE } from './units.js';

export const minutesOf = ({ startAt, endAt }) => (Date.parse(endAt) - Date.parse(startAt)) / MINUTE;

// Time above the band is no soak, but the steel has still had it.
function minutesAtTemperature(log, limits) {
  const traces = log.channels.map((channel) => traceOf(log.times, channel));
  return soakOf(traces, { ...limits, soakHighC: Infinity, maxGapMin: Infinity }).totalMin;
}

/** `{ log, judged }`, with the spans that a curve marks. */
export function judgeLoad(load, batches) {
  const log = judgedLog(load, batches);
  const limits = limitsOf(load.procedure);
  const span = [Date.parse(load.startAt), load.endAt ? Date.parse(load.endAt) : Infinity];
  let judged = judgeCycle(log, limits);
  judged.atTemperatureMin = judged.peakC === null ? null : minutesAtTemperature(log, limits);
  // A log may hold several firings, and another one's soak proves nothing about this one.
  const stray = judged.soakSpans.find(
    ({ from, to }) => from < span[0] - MINUTE || to > span[1] + MINUTE,
  );
  if (stray) judged.holes.push({ kind: 'soak_outside', from: stray.from, at: stray.to });

  // Where two charts stand, the worse one decides.
  const charted = liveBatches(batches)
    .filter(({ chart }) => chart)
    .map(({ chart }) => judgeWithChart(judged, chart, { log, limits, span }));
  const withVerdict = (verdict) => charted.find((each) => verdictOf(each) === verdict);
  judged = withVerdict('fail') ?? withVerdict('unverified') ?? charted.at(-1) ?? judged;

  if (load.endAt) {
    return {
      log,
      judged: { ...judged, verdict: load.abortReason ? 'aborted' : verdictOf(judged) },
    };
  }
  // The soak may yet be met and the holes filled, but other deviations have already happened.
  const deviations = judged.deviations.filter(({ kind }) => kind !== 'short_soak');
  const progress = cycleProgress(log, limits);
  return { log, judged: { ...judged, verdict: 'running', deviations, holes: [], progress } };
}

/** The judgement without its long lists, small enough to store on the load. */
export function outcomeOf(load, batches) {
  const { soakSpans, deviations, ...figures } = judgeLoad(load, batches).judged;
  return {
    ...figures,
    deviations: deviations.map(({ spans, ...worst }) => worst),
    batchCount: batches.length,
  };
}

/** `cycles` are `{ entry, load }`. A cycle with no readings adds its stated soak, as `statedMin`. */
export function timeAtTemperature(cycles) {
  const total = { cycles: 0, minutes: 0, statedMin: 0 };
  for (const { entry, load } of cycles.filter((cycle) => cycle.entry.cycle !== 'preheat')) {
    const measured = load?.outcome.atTemperatureMin ?? null;
    const stated = measured === null && entry.verdict === 'unverified';
    const minutes = stated ? Math.min(entry.soakMin, minutesOf(entry)) : (measured ?? 0);
    total.cycles += 1;
    total.minutes += minutes;
    if (stated) total.statedMin += minutes;
  }
  return total;
}
