// Times that do not look like times, and numbers that do.
import { DAY, MINUTE } from '../units.js';
import { ENGLISH_MONTH, momentReader } from './cells.js';

const MOST_CELLS = 6;
// A clock may show no seconds, and a day number may be rounded.
const CLOCKS_AGREE_MS = 2 * MINUTE;

const ENDS_A_STAMP = /\d:\d|^[ap]\.?m\.?$|^(?:19|20)\d\d$/i;
const CLOCK_WITHOUT_COLONS = /^\d\d?([.-])\d\d\1\d\d$|^\d{6}$/;

/** Runs of cells that hold one date and time, as in "Jan 16, 2027 13:05". The widest come first. */
export function splitStamps(rows, momentIn) {
  const spans = new Map();
  const consider = (cells, from, end) => {
    const moment = momentIn(cells.slice(from, end).join(' '));
    if (!moment?.date || !moment.clock || Number.isNaN(moment.clock.ms)) return;
    const columns = [...cells.keys()].slice(from, end);
    spans.set(`${columns}`, { columns, rowCount: (spans.get(`${columns}`)?.rowCount ?? 0) + 1 });
  };
  for (const cells of rows) {
    const bare = cells.findIndex(
      (cell, at) => CLOCK_WITHOUT_COLONS.test(cell) && momentIn(cells[at - 1])?.clock === null,
    );
    if (bare > 0) consider(cells, bare - 1, bare + 1);
    const month = cells.findIndex((cell) => !cell.includes(':') && ENGLISH_MONTH.test(cell));
    if (month < 0 || momentIn(cells[month])?.date?.parts.length === 3) continue;
    for (let from = Math.max(0, month - 1); from <= month; from += 1) {
      for (let end = month + 2; end <= Math.min(cells.length, from + MOST_CELLS); end += 1) {
        if (ENDS_A_STAMP.test(cells[end - 1])) consider(cells, from, end);
      }
    }
  }
  return [...spans.values()].sort((a, b) => b.columns.length - a.columns.length);
}

/**
 * A counter or a pressure can fall in the range of day numbers or epochs. A time moves by less
 * than a day from line to line, and keeps pace with any `wallClock` column beside it.
 */
export function keepsTime(rows, { column, read, wallClock, linesApart }) {
  const momentIn = momentReader();
  const timed = rows
    .map((cells) => ({ ms: read(cells[column]), clock: momentIn(cells[wallClock])?.clock?.ms }))
    .filter(({ ms }) => ms);
  // A countdown, a set duration or a timer that restarts is no measure of the time.
  const ticks = timed
    .slice(1)
    .map(({ clock }, before) => (clock - timed[before].clock + DAY) % DAY);
  const steady = ticks.some(Boolean) && !ticks.some((tick) => tick > DAY / 2);
  const fitting = timed.slice(1).filter(({ ms, clock }, before) => {
    const step = ms - timed[before].ms;
    const drift = Math.abs((ms - timed[0].ms - (clock - timed[0].clock)) % DAY);
    const short = Math.abs(step) < linesApart * DAY;
    return short && !(steady && Math.min(drift, DAY - drift) > CLOCKS_AGREE_MS);
  });
  return fitting.length >= Math.floor((timed.length - 1) / 2);
}
