// Judges a cycle's readings against its procedure. The phone and the server both run this.
import { limitsOf } from './procedure.js';
import { soakOf, traceOf, whyShort } from './soak.js';
import { HOUR, MINUTE, above, below } from './units.js';

/** Follows one quantity: its worst value, and every span in which it was past its limit. */
function watch(kind, limit, floor = 0) {
  let worst = { value: floor };
  const spans = [];
  return {
    see(value, channel, from, at) {
      if (value > worst.value) worst = { value, channel, from, at };
      if (above(value, limit)) spans.push({ from, to: at });
    },
    worst: () => worst.value,
    deviations: () => (spans.length ? [{ kind, limit, ...worst, spans: joined(spans) }] : []),
  };
}

function joined(spans) {
  const result = [];
  for (const span of spans.sort((a, b) => a.from - b.from)) {
    const last = result.at(-1);
    if (last && span.from <= last.to + MINUTE) last.to = Math.max(last.to, span.to);
    else result.push(span);
  }
  return result;
}

function watchRates({ name, times, values }, limits, heating, cooling) {
  const raised = (index) => Math.max(values[index], limits.controlAboveC);
  for (let from = 0, to = 1; from < times.length; from += 1) {
    to = Math.max(to, from + 1);
    while (below((times[to] - times[from]) / MINUTE, limits.rateWindowMin)) to += 1;
    if (to >= times.length) return;
    const rate = ((raised(to) - raised(from)) * HOUR) / (times[to] - times[from]);
    (rate > 0 ? heating : cooling).see(Math.abs(rate), name, times[from], times[to]);
  }
}

/** Returns whether any two thermocouples were read together in the controlled range. */
function watchSpread({ times, channels }, limits, spread) {
  let compared = false;
  times.forEach((time, index) => {
    let hottest, coldest;
    let count = 0;
    for (const channel of channels) {
      const value = channel.values[index];
      if (!Number.isFinite(value)) continue;
      count += 1;
      if (!hottest || value > hottest.values[index]) hottest = channel;
      if (!coldest || value < coldest.values[index]) coldest = channel;
    }
    if (count < 2 || !above(hottest.values[index], limits.controlAboveC)) return;
    compared = true;
    spread.see(hottest.values[index] - coldest.values[index], hottest.name, time, time);
  });
  return compared;
}

function* rateHoles({ name: channel, times, values }, limits) {
  const heatLimited = limits.maxHeatRateCH < Infinity;
  const coolLimited = limits.maxCoolRateCH < Infinity;
  if (!heatLimited && !coolLimited) return;
  const hot = (index) => above(values[index], limits.controlAboveC);
  const reading = (index) => ({ channel, at: times[index], value: values[index] });
  if (heatLimited && hot(0)) yield { kind: 'starts_hot', ...reading(0) };
  if (coolLimited && hot(times.length - 1))
    yield { kind: 'ends_hot', ...reading(times.length - 1) };
  for (let to = 1; to < times.length; to += 1) {
    const minutes = (times[to] - times[to - 1]) / MINUTE;
    if ((hot(to - 1) || hot(to)) && above(minutes, limits.maxGapMin)) {
      yield { kind: 'rate_gap', channel, from: times[to - 1], at: times[to] };
    }
    if (hot(to - 1) === hot(to) || below(minutes, limits.rateWindowMin)) continue;
    const slope = (Math.abs(values[to] - values[to - 1]) * 60) / minutes;
    if (above(slope, hot(to) ? limits.maxHeatRateCH : limits.maxCoolRateCH)) {
      yield { kind: 'steep_crossing', channel, from: times[to - 1], at: times[to], value: slope };
    }
  }
}

export const verdictOf = ({ deviations, holes }) =>
  deviations.length ? 'fail' : holes.length ? 'unverified' : 'pass';

/**
 * `log` is `{ times, channels: [{ name, values }] }`, in epoch milliseconds and °C. The result
 * has at most one deviation and one hole of each kind: the worst deviation, the first hole.
 */
export function judgeCycle(log, procedure) {
  const limits = limitsOf(procedure);
  const traces = log.channels.map((channel) => traceOf(log.times, channel));
  const read = traces.some((trace) => trace.times.length);

  const peak = watch('over_temperature', limits.soakHighC, -Infinity);
  const heating = watch('heating_rate', limits.maxHeatRateCH);
  const cooling = watch('cooling_rate', limits.maxCoolRateCH);
  const spread = watch('spread', limits.maxSpreadC);
  const holes = new Map();
  const hole = (found) => holes.has(found.kind) || holes.set(found.kind, found);

  const soak = soakOf(traces, limits);
  const shortSoak = [];
  if (!read) hole({ kind: 'no_readings' });
  else if (!soak.met) {
    const figures = { soakMin: soak.countedMin, limit: limits.soakMin };
    if (soakOf(traces, { ...limits, maxGapMin: Infinity }).met) {
      hole({ kind: 'soak_gap', ...figures });
    } else shortSoak.push({ kind: 'short_soak', ...figures, ...whyShort(traces, limits, soak) });
  }

  for (const trace of traces) {
    trace.times.forEach((time, index) => peak.see(trace.values[index], trace.name, time, time));
    watchRates(trace, limits, heating, cooling);
    for (const found of rateHoles(trace, limits)) hole(found);
  }
  const compared = watchSpread(log, limits, spread);
  if (read && !compared && traces.length > 1 && limits.maxSpreadC < Infinity) {
    hole({ kind: 'never_together' });
  }

  const deviations = [
    ...shortSoak,
    ...[peak, heating, cooling, spread].flatMap((watched) => watched.deviations()),
  ];
  return {
    verdict: verdictOf({ deviations, holes: [...holes.values()] }),
    soakLongestMin: soak.longestMin,
    soakTotalMin: soak.totalMin,
    soakCountedMin: soak.countedMin,
    soakSpans: soak.counted,
    peakC: read ? peak.worst() : null,
    heatRateCH: heating.worst(),
    coolRateCH: cooling.worst(),
    spreadC: spread.worst(),
    deviations,
    holes: [...holes.values()],
  };
}
