// When the part was in its soak band, and what kept the soak short.
import { MINUTE, above, below } from './units.js';

/** One thermocouple's own readings, without the times at which it has none. */
function traceOf(times, { name, values }) {
  let count = 0;
  for (let row = 0; row < times.length; row += 1) if (Number.isFinite(values[row])) count += 1;
  if (count === times.length) return { name, times, values, runs: {} };
  const trace = { name, times: Array(count), values: Array(count), runs: {} };
  for (let row = 0, at = 0; at < count; row += 1) {
    if (!Number.isFinite(values[row])) continue;
    trace.times[at] = times[row];
    trace.values[at] = values[row];
    at += 1;
  }
  return trace;
}

// Judging, following and drawing one log all ask for its traces and their runs. A log never changes.
const traced = new WeakMap();

export function tracesOf(log) {
  if (!traced.has(log))
    traced.set(
      log,
      log.channels.map((channel) => traceOf(log.times, channel)),
    );
  return traced.get(log);
}

export const inBand = (value, limits) =>
  !below(value, limits.soakLowC) && !above(value, limits.soakHighC);

function findRuns({ times, values }, soakLowC, soakHighC, maxGapMin) {
  const runs = [];
  let first = -1;
  for (let at = 0; at < times.length; at += 1) {
    const within = !below(values[at], soakLowC) && !above(values[at], soakHighC);
    if (first >= 0 && (!within || above((times[at] - times[at - 1]) / MINUTE, maxGapMin))) {
      runs.push({ from: times[first], to: times[at - 1] });
      first = -1;
    }
    if (within && first < 0) first = at;
  }
  if (first >= 0) runs.push({ from: times[first], to: times.at(-1) });
  return runs;
}

/** Unbroken runs of readings in the band. A lone reading is a run of no length. */
export function runsInBand(trace, { soakLowC, soakHighC, maxGapMin }) {
  const key = `${soakLowC} ${soakHighC} ${maxGapMin}`;
  trace.runs[key] ??= findRuns(trace, soakLowC, soakHighC, maxGapMin);
  return trace.runs[key];
}

function overlap(left, right) {
  const spans = [];
  for (let l = 0, r = 0; l < left.length && r < right.length;) {
    const from = Math.max(left[l].from, right[r].from);
    const to = Math.min(left[l].to, right[r].to);
    if (to > from) spans.push({ from, to });
    if (left[l].to < right[r].to) l += 1;
    else r += 1;
  }
  return spans;
}

const lengthOf = (span) => (span ? span.to - span.from : 0);
const best = (items, score) => items.reduce((a, b) => (score(b) > score(a) ? b : a), items[0]);

/** `counted` holds the spans that count towards `soakMin`, and `countedMin` their length. */
export function soakOf(traces, limits) {
  const always = traces.length ? [{ from: -Infinity, to: Infinity }] : [];
  const spans = traces.map((trace) => runsInBand(trace, limits)).reduce(overlap, always);
  const longest = best(spans, lengthOf);
  const longestMin = lengthOf(longest) / MINUTE;
  const totalMin = spans.reduce((sum, span) => sum + lengthOf(span), 0) / MINUTE;
  const countedMin = limits.cumulativeSoak ? totalMin : longestMin;
  return {
    spans,
    longest,
    longestMin,
    totalMin,
    counted: limits.cumulativeSoak || !longest ? spans : [longest],
    countedMin,
    met: !below(countedMin, limits.soakMin),
  };
}

function whyNoSoak(traces, limits) {
  const silent = traces.find((trace) => !trace.times.length);
  if (silent) return { cause: 'silent', channel: silent.name };
  const peaks = traces.map(({ name, times, values }) => {
    const value = values.reduce((a, b) => (b > a ? b : a));
    return { channel: name, value, at: times[values.indexOf(value)] };
  });
  const coldest = best(peaks, (peak) => -peak.value);
  return below(coldest.value, limits.soakLowC) ? { cause: 'cold', ...coldest } : { cause: 'apart' };
}

/** The thermocouple and the moment that best explain a short soak. */
export function whyShort(traces, limits, { longest, spans }) {
  if (!longest) return whyNoSoak(traces, limits);
  const runs = traces.map((trace) => ({
    trace,
    ...runsInBand(trace, limits).find((run) => run.from <= longest.from && run.to >= longest.to),
  }));
  // Where the soak was broken, the break next to its longest part is the cause.
  const broken = spans.length > 1;
  const before = broken && longest === spans.at(-1) ? spans.at(-2) : longest;
  if (!broken) {
    const lateBy = longest.from - Math.min(...runs.map((run) => run.from));
    const earlyBy = Math.max(...runs.map((run) => run.to)) - longest.to;
    if (lateBy > earlyBy) {
      const { trace } = runs.find((run) => run.from === longest.from);
      const previous = trace.values[trace.times.indexOf(longest.from) - 1];
      const cause = below(previous, limits.soakLowC) ? 'late' : 'entered';
      return { cause, channel: trace.name, at: longest.from };
    }
  }
  const endsIt = (run) => run.to === before.to;
  const trace = traces.find((each) => runsInBand(each, limits).some(endsIt));
  const next = trace.times.indexOf(before.to) + 1;
  const value = trace.values[next];
  return value === undefined || inBand(value, limits)
    ? { cause: 'stopped', channel: trace.name, at: before.to }
    : { cause: 'left', channel: trace.name, at: trace.times[next], value };
}
