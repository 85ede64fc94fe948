// Where a running cycle stands. It follows from stored times alone, so a restart loses nothing.
import { coldAt, limitsOf } from './procedure.js';
import { inBand, runsInBand, soakOf, tracesOf } from './soak.js';
import { MINUTE, above, below } from './units.js';

function phaseOf(latest, limits, soak) {
  if (!latest.some(Number.isFinite)) return 'waiting';
  if (latest.every((value) => value !== undefined && inBand(value, limits))) {
    return soak.met ? 'soaked' : 'soaking';
  }
  if (latest.some((value) => above(value, limits.soakHighC))) return 'too_hot';
  if (soak.met) return 'cooling';
  return soak.spans.length ? 'interrupted' : 'heating';
}

/**
 * Only readings count as soak, never the clock. `coolFrom` is when the soak will be long enough
 * if the part stays in the band, and `readBy` is when the next round is due.
 */
export function cycleProgress(log, procedure) {
  const limits = limitsOf(procedure);
  const traces = tracesOf(log);
  const soak = soakOf(traces, limits);
  const latest = traces.map((trace) => trace.values.at(-1));
  const phase = phaseOf(latest, limits, soak);
  const lastTimes = traces.flatMap((trace) => trace.times.slice(-1));
  const readUntil = Math.min(...lastTimes);

  let soakedMin = soak.met || limits.cumulativeSoak ? soak.countedMin : 0;
  let coolFrom = null;
  if (phase === 'soaking') {
    const since = Math.max(...traces.map((trace) => runsInBand(trace, limits).at(-1).from));
    if (!limits.cumulativeSoak) soakedMin = Math.max(0, readUntil - since) / MINUTE;
    coolFrom = Math.max(since, readUntil) + (limits.soakMin - soakedMin) * MINUTE;
  }
  const watched = !soak.met || latest.some((value) => above(value, coldAt(limits)));
  return {
    phase,
    soakedMin,
    remainingMin: below(soakedMin, limits.soakMin) ? limits.soakMin - soakedMin : 0,
    coolFrom,
    readBy: lastTimes.length && watched ? readUntil + limits.maxGapMin * MINUTE : null,
    latest: traces.map(({ name, times, values }) => ({
      name,
      value: values.at(-1) ?? null,
      at: times.at(-1) ?? null,
    })),
  };
}
