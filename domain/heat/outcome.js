// What a load's readings add up to, and a job's time at temperature across its cycles.
import { judgeCycle, verdictOf } from './cycle.js';
import { countedThermocouples, liveBatches, logOfBatches } from './loadLog.js';
import { judgeWithChart } from './paperChart.js';
import { limitsOf } from './procedure.js';
import { cycleProgress } from './progress.js';
import { spanOf, splitProof } from './proof.js';
import { soakOf, tracesOf } from './soak.js';
import { MINUTE } from './units.js';

export const minutesOf = ({ startAt, endAt }) => (Date.parse(endAt) - Date.parse(startAt)) / MINUTE;

// Time above the band is no soak, but the steel has still had it.
const minutesAtTemperature = (log, limits) =>
  soakOf(tracesOf(log), { ...limits, soakHighC: Infinity, maxGapMin: Infinity }).totalMin;

function judgeReadings(log, proof, limits) {
  const { readTogether, heatRateCH, coolRateCH, spreadC, ...judged } = judgeCycle(log, limits, {
    proof,
  });
  // What was never measured is not a zero.
  return {
    ...judged,
    heatRateCH: heatRateCH || null,
    coolRateCH: coolRateCH || null,
    spreadC: readTogether > 1 ? spreadC : null,
    thermocoupleCount: log.channels.length,
  };
}

/** `{ log, judged }`, with the spans that a curve marks. */
export function judgeLoad(load, batches, { allIsProof } = {}) {
  const names = countedThermocouples(load, batches);
  const limits = limitsOf(load.procedure);
  const log = logOfBatches(batches, names);
  const { proof: within, outside } = allIsProof ? {} : splitProof(load, batches, names);
  const proof = outside ? logOfBatches(within, names) : log;
  let judged = { ...judgeReadings(log, proof, limits), outside };
  // Readings that were taken and then set aside do not earn the soak that the procedure states.
  const nothingTaken = batches.length === 0 && names.length > 0;
  judged.atTemperatureMin = nothingTaken ? null : minutesAtTemperature(proof, limits);

  // Where two charts stand, the worse one decides.
  const span = [Date.parse(load.startAt), load.endAt ? Date.parse(load.endAt) : Infinity];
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
  const progress = cycleProgress(proof, limits);
  return { log, judged: { ...judged, verdict: 'running', deviations, holes: [], progress } };
}

// A thermocouple that is left out may be the one that saw an overshoot, so the record says.
function peaksLeftOut({ leftOut }, batches) {
  const names = leftOut.map(({ name }) => name);
  return (names.length > 0 ? tracesOf(logOfBatches(batches, names)) : [])
    .filter(({ values }) => values.length > 0)
    .map(({ name, values }) => ({ name, peakC: values.reduce((a, b) => Math.max(a, b)) }));
}

/** The judgement without its long lists, small enough to store on the load. */
export function outcomeOf(load, batches) {
  const { soakSpans, deviations, ...figures } = judgeLoad(load, batches).judged;
  return {
    ...figures,
    deviations: deviations.map(({ spans, ...worst }) => worst),
    leftOutPeaks: peaksLeftOut(load, batches),
    batchCount: batches.length,
  };
}

/** An outcome that 0.1.0 stored took readings at any time as proof, and a closed job keeps it. */
export const countsOnlyItsOwnTimes = (outcome) => 'outside' in outcome;

/** `{ log, judged }` for the curve that goes with the load's stored outcome. */
export function drawingOf(load, batches) {
  const allIsProof = !countsOnlyItsOwnTimes(load.outcome);
  const { log, judged } = judgeLoad(load, batches, { allIsProof });
  const [start, end] = spanOf(load);
  const beyond = [
    { from: log.times[0], to: start },
    { from: end, to: log.times.at(-1) },
  ];
  const outsideSpans = beyond.filter(({ from, to }) => judged.outside && from < to);
  return { log, judged: { ...judged, outsideSpans } };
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
