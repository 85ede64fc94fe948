// The ends that were cut off a pasted log: what they held, and whether that needs a reason.
import { recordWords as words } from '../../locales/heatRecord.js';
import { isHot, limitsOf } from './procedure.js';
import { toCelsius } from './units.js';
import { dayAndClockOf } from './wording.js';

const SIDES = ['before', 'after'];

function summaryOf(log, names, isCut) {
  const side = { count: 0, from: Infinity, to: -Infinity, peak: -Infinity };
  for (const { name, values } of log.channels.filter((channel) => names.has(channel.name))) {
    log.times.forEach((time, row) => {
      if (!isCut(time) || values[row] === null) return;
      side.count += 1;
      side.from = Math.min(side.from, time);
      side.to = Math.max(side.to, time);
      if (values[row] > side.peak) {
        Object.assign(side, { peak: values[row], channel: names.get(name), at: time });
      }
    });
  }
  return side.count > 0 ? side : null;
}

/**
 * What `kept` leaves out of `log`, as `{ before, after }` in the log's own unit; null if nothing.
 * `names` maps each chosen heading to its thermocouple.
 */
export function cutOf(log, names, kept) {
  const [first, last] = [kept.times[0], kept.times.at(-1)];
  const before = summaryOf(log, names, (time) => time < first);
  const after = summaryOf(log, names, (time) => time > last);
  return before || after ? { before, after } : null;
}

/** The readings at the cut count too: a quench leaves out only cold ones. */
export function isCutHot({ cut, readings, unit }, procedure) {
  const limits = limitsOf(procedure);
  const hot = (value) => value !== undefined && isHot(toCelsius(value, unit), limits);
  const atEdge = { before: 'find', after: 'findLast' };
  return SIDES.some(
    (side) =>
      cut?.[side] &&
      (hot(cut[side].peak) ||
        readings.channels.some(({ values }) => hot(values[atEdge[side]](Number.isFinite)))),
  );
}

/** A line for each end that was cut off, and one for the reason. */
export function cutLines({ cut, unit }, showTime = dayAndClockOf) {
  const lines = SIDES.filter((side) => cut?.[side]).map((side) => {
    const { count, from, to, peak, channel, at } = cut[side];
    const span = words.readingsBetween(count, showTime(from), showTime(to));
    return words.cut[side](span, words.highest(`${peak} °${unit}`, channel, showTime(at)));
  });
  return cut?.reason ? [...lines, words.cutReason(cut.reason)] : lines;
}
