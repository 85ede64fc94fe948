// Logs timed from their own start: in seconds, minutes or hours, or on a stopwatch's face.
import { logWords } from '../../../locales/recorderLog.js';
import { refuse } from '../../paste/pasteError.js';
import { DAY, HOUR, MINUTE } from '../units.js';
import { numberIn } from './cells.js';

const UNIT_MS = { ms: 1, s: 1000, min: MINUTE, h: HOUR };
const MOST_DAYS = 366;
const MOSTLY = 0.75;

const word = (pattern) => new RegExp(`(?<![a-z])(?:${pattern})(?![a-z])`, 'i');
const UNIT_WORDS = Object.entries({
  ms: word('ms|msecs?|millis(?:econds)?'),
  s: word('s|se[ck]s?|se[ck][ou]nd(?:s|en)?'),
  min: word('mins?|minute[sn]?'),
  h: word('h|hrs?|hours?'),
});
const unitNamed = (text) => UNIT_WORDS.find(([, words]) => words.test(text))?.[0];
const ELAPSED = /elapsed|duration|run ?_?time|stopwatch|timer|relative|laufzeit|dauer/i;
const TIME = /time|zeit|temps\b|tiempo|^t(?: ?[([/]|$)(?! ?[°cf])/i;
const UNIT_ALONE = /^[([]?(?:[hms:]+|m?secs?|seconds|mins?|minutes|millis|hrs?|hours?)[)\]]?$/i;
const MINUTES_FACE = /(?<!h:|h:m)m+:ss/i;

export const BARE_CLOCK = /^(?!0\.)([01]?\d|2[0-4])[.h]?([0-5]\d)$/;
const FACE = /^(?:(\d+):)?(\d+):([0-5]\d(?:[.,]\d+)?)$/;
const SUFFIXED = /^([\d.,]+) ?([a-z]+)$/i;

/** `{ count, unit }`. On a face with one colon, the first number is counted and has no unit. */
export function durationIn(cell = '') {
  const [, hours, whole, sixtieths] = FACE.exec(cell) ?? [];
  if (whole) {
    const count = Number(whole) + numberIn(sixtieths) / 60;
    return hours ? { count: hours * 60 + count, unit: 'min', face: true } : { count, face: true };
  }
  const [, digits = cell, suffix] = SUFFIXED.exec(cell) ?? [];
  const [count, unit] = [numberIn(digits), suffix && unitNamed(suffix)];
  return Number.isNaN(count) || (suffix && !unit) ? null : { count, unit };
}

/** The words over a column in the log's first rows, with a unit that has a row of its own. */
export function headingOver(top, column) {
  const counts = (row) => /^\W?\d/.test(top[row]?.[column] ?? '');
  const run = top.findIndex((_, row) => counts(row) && counts(row + 1));
  const first = run < 0 ? top.findLastIndex((_, row) => counts(row)) : run;
  const [nearest = '', next = ''] = [1, 2].map((up) => top[first - up]?.[column]);
  return UNIT_ALONE.test(nearest) && (TIME.test(next) || ELAPSED.test(next))
    ? `${next} ${nearest}`
    : nearest;
}

export const saysElapsed = (heading) => ELAPSED.test(heading) || MINUTES_FACE.test(heading);

/** The unit that a heading gives its column's count, or the first number on its stopwatch's face. */
export function elapsedUnitOf({ heading, cells }) {
  if (!cells.some((cell) => durationIn(cell)?.face)) return unitNamed(heading);
  return MINUTES_FACE.test(heading) ? 'min' : /h:m/i.test(heading) ? 'h' : undefined;
}

/** Sheets kept by hand give 08:30 as 0830, 08.30 or "830 hrs". As a count it would stretch the soak. */
export function lacksColons(cells, heading) {
  const unit = unitNamed(heading);
  const isTelling = (cell) => /^0\d/.test(cell) || (unit && /^\d+$/.test(cell));
  const isHeaded = TIME.test(heading) && !saysElapsed(heading) && (unit ?? 'h') === 'h';
  const areClocks = Number(cells[0]) > 0 && cells.every((cell) => BARE_CLOCK.test(cell));
  return isHeaded && areClocks && cells.some(isTelling);
}

/** Whether `cells` count the time from the log's start. Some may as well be a clock from midnight. */
export function countsTime(cells, heading, mayBeUnnamed) {
  const found = cells.map((cell) => durationIn(cell)).filter(Boolean);
  const counts = found.map(({ count }) => count);
  const [first, second] = new Set(counts);
  if (second === undefined) return false;
  const { face, unit } = found[0];
  if (face) {
    // A stopwatch's first row is at zero or one step in. A clock on the wall never passes 24 hours.
    if (saysElapsed(heading) || found.some((each) => each.count > (each.unit ? 24 * 60 : 24)))
      return true;
    return first <= second - first && first < (unit ? 60 : 1) && 'orClock';
  }
  const steps = counts.slice(1).map((count, before) => count - counts[before]);
  const mostly = (sign) => steps.filter((step) => step * sign >= 0).length >= steps.length * MOSTLY;
  const named = saysElapsed(heading) || TIME.test(heading) || UNIT_ALONE.test(heading);
  return named
    ? mostly(1) || mostly(-1)
    : mostly(1) && Boolean(unit || (mayBeUnnamed && first === 0));
}

/** Milliseconds from the start for each row. A unit that the log does not state is asked for. */
export function elapsedOf(rows, clock, { elapsedUnit, faceUnit }) {
  const mixed = rows.some(({ time }) => time.face && time.unit);
  return rows.map(({ line, time, written }) => {
    const answer = time.face ? (mixed ? 'min' : faceUnit) : elapsedUnit;
    const ms = Math.round(time.count * UNIT_MS[time.unit ?? clock.unit ?? answer]);
    if (Number.isNaN(ms)) {
      const shown = rows.find((row) => row.time.count && !row.time.unit) ?? rows[0];
      const needs = time.face ? 'faceUnit' : 'elapsedUnit';
      refuse(logWords.needs[needs](shown.line, shown.written()), needs);
    }
    if (Math.abs(ms) > MOST_DAYS * DAY) refuse(logWords.overAYear(line, written()));
    return ms;
  });
}

/** Instants for rows in the order they were recorded. A timer that restarts has lost the time. */
export function countFromStart(rows, elapsed, startAt) {
  const start = new Date(startAt || NaN).getTime();
  let days = 0;
  const counted = elapsed.map((ms, at) => {
    if (ms < elapsed[at - 1]) {
      // A face may roll over at 24 hours, one usual step after its last row.
      const usual = elapsed[at - 1] - elapsed[at - 2];
      const step = ms + DAY - elapsed[at - 1];
      if (rows[at].time.face && step > 0 && step <= 2 * usual) days += 1;
      else refuse(logWords.restarts(rows[at].line, rows[at].written()));
    }
    return start + days * DAY + ms;
  });
  if (Number.isNaN(start)) refuse(logWords.needs.startAt(rows[0].line), 'startAt');
  return counted;
}
