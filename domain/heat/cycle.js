// Judges a cycle's readings against its procedure. The phone and the server both run this.
import { coldAt, limitsOf } from './procedure.js';
import { soakOf, tracesOf, whyShort } from './soak.js';
import { HOUR, MINUTE, above, below } from './units.js';

function extend(spans, from, to) {
  const last = spans[spans.length - 1];
  if (last && from >= last.from && from <= last.to + MINUTE) last.to = Math.max(last.to, to);
  else spans.push({ from, to });
  return spans;
}

/** Follows one quantity: its worst value, and every span in which it was past its limit. */
class Watch {
  constructor(kind, limit, floor = 0) {
    Object.assign(this, { kind, limit, value: floor, spans: [] });
    Object.assign(this, { channel: '', from: NaN, at: NaN });
  }

  see(value, channel, from, at) {
    if (value > this.value) {
      this.value = value;
      this.channel = channel;
      this.from = from;
      this.at = at;
    }
    if (above(value, this.limit)) extend(this.spans, from, at);
  }

  get deviations() {
    const spans = this.spans
      .sort((a, b) => a.from - b.from)
      .reduce((joined, { from, to }) => extend(joined, from, to), []);
    return spans.length > 0 ? [{ ...this, spans }] : [];
  }
}

function watchPeak({ name, times, values }, peak) {
  for (let at = 0; at < times.length; at += 1) peak.see(values[at], name, times[at], times[at]);
}

function watchRates({ name, times, values }, limits, heating, cooling, jumps) {
  const { controlAboveC, rateWindowMin } = limits;
  for (let from = 0, to = 1; from < times.length; from += 1) {
    if (to <= from) to = from + 1;
    while (to < times.length && below((times[to] - times[from]) / MINUTE, rateWindowMin)) to += 1;
    const start = Math.max(values[from], controlAboveC);
    if (to < times.length) {
      const rate =
        ((Math.max(values[to], controlAboveC) - start) * HOUR) / (times[to] - times[from]);
      (rate > 0 ? heating : cooling).see(Math.abs(rate), name, times[from], times[to]);
    }
    // A quench can hide in a step that is too short to measure, yet more than a window allows.
    const step = Math.max(values[to - 1], controlAboveC) - start;
    const watched = step > 0 ? heating : cooling;
    if (above((Math.abs(step) * 60) / rateWindowMin, watched.limit) && !jumps.has(watched)) {
      jumps.set(watched, {
        channel: name,
        from: times[from],
        at: times[to - 1],
        stepC: Math.abs(step),
      });
    }
  }
}

/** Answers the most thermocouples that were read together in the controlled range. */
function watchSpread({ times, channels }, limits, spread) {
  const columns = channels.map(({ values }) => values);
  let together = 0;
  for (let row = 0; row < times.length && columns.length > 1; row += 1) {
    let high = -Infinity;
    let low = Infinity;
    let hottest = 0;
    let count = 0;
    for (let column = 0; column < columns.length; column += 1) {
      const value = columns[column][row];
      if (!Number.isFinite(value)) continue;
      count += 1;
      if (value < low) low = value;
      if (value > high) {
        high = value;
        hottest = column;
      }
    }
    if (count < 2 || !above(high, limits.controlAboveC)) continue;
    if (count > together) together = count;
    spread?.see(high - low, channels[hottest].name, times[row], times[row]);
  }
  return together;
}

/**
 * Thermocouples that are read at different times give no spread. Yet a reading that is past the limit
 * from both of the readings that another has around it is no sign of an even part.
 */
function spreadApart(traces, { maxSpreadC, controlAboveC, maxGapMin }) {
  for (const own of traces) {
    for (const other of traces.filter(({ times }) => times !== own.times)) {
      for (let row = 0, next = 0; row < own.times.length; row += 1) {
        const at = own.times[row];
        while (other.times[next] < at) next += 1;
        const minutes = (other.times[next] - other.times[next - 1]) / MINUTE;
        if (other.times[next] === at || !(minutes <= maxGapMin)) continue;
        const low = Math.min(other.values[next - 1], other.values[next]);
        const high = Math.max(other.values[next - 1], other.values[next]);
        const value = Math.max(own.values[row] - high, low - own.values[row]);
        if (above(value, maxSpreadC) && above(Math.max(own.values[row], low), controlAboveC)) {
          return { channel: own.name, other: other.name, at, value, limit: maxSpreadC };
        }
      }
    }
  }
  return null;
}

function findRateHoles({ name: channel, times, values }, limits, hole) {
  const { maxHeatRateCH, maxCoolRateCH, controlAboveC, maxGapMin, rateWindowMin } = limits;
  const coldC = coldAt(limits);
  const hotEnd = (kind, at) =>
    above(values[at], coldC) && hole({ kind, channel, at: times[at], value: values[at], coldC });
  if (maxHeatRateCH < Infinity) hotEnd('starts_hot', 0);
  if (maxCoolRateCH < Infinity) hotEnd('ends_hot', times.length - 1);
  for (let to = 1; to < times.length; to += 1) {
    const minutes = (times[to] - times[to - 1]) / MINUTE;
    if (above(minutes, maxGapMin) && above(Math.max(values[to - 1], values[to]), coldC)) {
      hole({ kind: 'rate_gap', channel, from: times[to - 1], at: times[to] });
    }
    if (below(minutes, rateWindowMin)) continue;
    const rising = above(values[to], controlAboveC);
    const slope = (Math.abs(values[to] - values[to - 1]) * 60) / minutes;
    const crosses = rising !== above(values[to - 1], controlAboveC);
    if (crosses && above(slope, rising ? maxHeatRateCH : maxCoolRateCH)) {
      hole({ kind: 'steep_crossing', channel, from: times[to - 1], at: times[to], value: slope });
    }
  }
}

export const verdictOf = ({ deviations, holes }) =>
  deviations.length ? 'fail' : holes.length ? 'unverified' : 'pass';

/**
 * `log` is `{ times, channels: [{ name, values }] }`, in epoch milliseconds and °C. Any reading in it
 * can be a deviation, but only those in `proof`, a part of it, show that a requirement was met.
 * The result has at most one deviation and one hole of each kind: the worst deviation, the first hole.
 */
export function judgeCycle(log, procedure, { proof = log } = {}) {
  const limits = limitsOf(procedure);
  const peak = new Watch('over_temperature', limits.soakHighC, -Infinity);
  const heating = new Watch('heating_rate', limits.maxHeatRateCH);
  const cooling = new Watch('cooling_rate', limits.maxCoolRateCH);
  const spread = new Watch('spread', limits.maxSpreadC);
  const jumps = new Map();
  for (const trace of tracesOf(log)) {
    watchPeak(trace, peak);
    watchRates(trace, limits, heating, cooling, jumps);
  }
  const compared = watchSpread(log, limits, spread);

  const holes = new Map();
  const hole = (found) => holes.has(found.kind) || holes.set(found.kind, found);
  const traces = tracesOf(proof);
  const read = traces.filter((trace) => trace.times.length > 0);
  const soak = soakOf(traces, limits);
  const shortSoak = [];
  const strayed = proof !== log && !soak.met && soakOf(tracesOf(log), limits);
  if (strayed.met) {
    hole({ kind: 'soak_outside', from: strayed.counted[0].from, at: strayed.counted.at(-1).to });
  }
  if (read.length === 0) hole({ kind: 'no_readings' });
  else if (!soak.met) {
    const figures = { soakMin: soak.countedMin, limit: limits.soakMin };
    if (soakOf(traces, { ...limits, maxGapMin: Infinity }).met) {
      hole({ kind: 'soak_gap', ...figures });
    } else shortSoak.push({ kind: 'short_soak', ...figures, ...whyShort(traces, limits, soak) });
  }

  if (limits.maxHeatRateCH < Infinity || limits.maxCoolRateCH < Infinity) {
    for (const trace of read) findRateHoles(trace, limits, hole);
  }
  for (const [watched, jump] of jumps) {
    const { limit, spans } = watched;
    const value = (jump.stepC * HOUR) / (jump.at - jump.from);
    if (spans.length === 0) hole({ kind: 'steep_crossing', ...jump, value, limit });
  }
  if (read.length > 0 && traces.length > 1 && limits.maxSpreadC < Infinity) {
    const together = proof === log ? compared : watchSpread(proof, limits);
    if (together < Math.max(2, read.length)) hole({ kind: 'never_together' });
    else if (spread.spans.length === 0) {
      const apart = spreadApart(tracesOf(log), limits);
      if (apart) hole({ kind: 'spread_apart', ...apart });
    }
  }

  const deviations = [
    ...shortSoak,
    ...[peak, heating, cooling, spread].flatMap((watched) => watched.deviations),
  ];
  return {
    verdict: verdictOf({ deviations, holes: [...holes.values()] }),
    soakLongestMin: soak.longestMin,
    soakTotalMin: soak.totalMin,
    soakCountedMin: soak.countedMin,
    soakSpans: soak.counted,
    peakC: peak.value > -Infinity ? peak.value : null,
    heatRateCH: heating.value,
    coolRateCH: cooling.value,
    spreadC: spread.value,
    readTogether: compared,
    deviations,
    holes: [...holes.values()],
  };
}
