// Checks figures read from a paper chart against the procedure, and against any readings.
import { verdictOf } from './cycle.js';
import { inBand, tracesOf } from './soak.js';
import { MINUTE, above, below } from './units.js';

const CHECKS = [
  ['heating_rate', 'heatRateCH', 'maxHeatRateCH'],
  ['cooling_rate', 'coolRateCH', 'maxCoolRateCH'],
  ['spread', 'spreadC', 'maxSpreadC'],
];

/** Time between a thermocouple's consecutive readings that are both outside the band. */
function timeRuledOut(log, limits, [start, end]) {
  const spans = tracesOf(log).flatMap(({ times, values }) => {
    const rulesOut = (at) =>
      !inBand(values[at - 1], limits) &&
      !inBand(values[at], limits) &&
      !above((times[at] - times[at - 1]) / MINUTE, limits.maxGapMin);
    const own = [];
    for (let at = 1; at < times.length; at += 1) {
      if (!rulesOut(at)) continue;
      if (own.at(-1)?.to === times[at - 1]) own.at(-1).to = times[at];
      else own.push({ from: times[at - 1], to: times[at] });
    }
    return own;
  });
  let [total, reached] = [0, start];
  for (const { from, to } of spans.sort((a, b) => a.from - b.from)) {
    total += Math.max(0, Math.min(to, end) - Math.max(from, reached));
    reached = Math.max(reached, to);
  }
  return total;
}

/** The longest soak that the cycle's times, and its readings outside the band, leave room for. */
function roomForSoak(log, limits, [start, end]) {
  if (limits.cumulativeSoak)
    return (end - start - timeRuledOut(log, limits, [start, end])) / MINUTE;
  const { times, channels } = log;
  const isOut = (index) =>
    channels.some(({ values }) => Number.isFinite(values[index]) && !inBand(values[index], limits));
  const breaks = times.filter((time, at) => time > start && time < end && isOut(at));
  const edges = [start, ...breaks, end];
  return edges.slice(1).reduce((most, time, at) => Math.max(most, time - edges[at]), 0) / MINUTE;
}

/** The chart speaks for the soak. Whatever else the readings found wrong still stands. */
export function judgeWithChart(judged, chart, { log, limits, span }) {
  const cold = below(chart.soakTempC, limits.soakLowC);
  const room = roomForSoak(log, limits, span);
  const soakMin = cold ? 0 : Math.min(chart.soakMin, room);
  const highest = Math.max(chart.soakTempC, chart.peakC ?? -Infinity);
  const found = [];
  if (below(soakMin, limits.soakMin)) {
    const cause = cold ? 'chart_cold' : room < chart.soakMin ? 'chart_room' : 'chart';
    found.push({ kind: 'short_soak', cause, soakMin, value: chart.soakTempC });
  }
  if (above(highest, limits.soakHighC)) found.push({ kind: 'over_temperature', value: highest });
  const figures = {};
  const missing = [];
  for (const [kind, figure, limit] of CHECKS) {
    const value = chart[figure] ?? null;
    figures[figure] = value === null ? judged[figure] : Math.max(value, judged[figure] ?? 0);
    const applies = limits[limit] < Infinity && (kind !== 'spread' || log.channels.length > 1);
    if (value === null && applies) missing.push(kind);
    if (above(value, limits[limit])) found.push({ kind, value, limit: limits[limit] });
  }
  const stands = ({ kind }) => kind !== 'short_soak' && !found.some((own) => own.kind === kind);
  const deviations = [...found, ...judged.deviations.filter(stands)];
  // A chart is drawn by the thermocouples, so with all of them left out it proves nothing.
  if (log.channels.length === 0) return { ...judged, deviations };

  const holes = judged.holes.filter(({ stepC, kind }) => stepC || kind === 'spread_apart');
  if (missing.length > 0 && verdictOf(judged) !== 'pass')
    holes.push({ kind: 'chart_limits', missing });
  const peakC = Math.max(highest, judged.peakC ?? -Infinity);
  return {
    ...judged,
    ...figures,
    chartNumber: chart.number,
    soakCountedMin: soakMin,
    atTemperatureMin: soakMin,
    peakC,
    peakUnread: !chart.peakC && peakC !== judged.peakC,
    deviations,
    holes,
  };
}
