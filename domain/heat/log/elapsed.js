// Logs timed from their own start: in seconds, minutes or hours, or on a stopwatch's face.
import { logWords } from '../../../locales/recorderLog.js';
import { DAY, HOUR, MINUTE } from '../units.js';
import { numberIn } from './cells.js';
import { LogError } from './logError.js';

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
const TIME = /time|zeit|temps\b|tiempo|^t(?![a-z\d])/i;
const UNIT_ALONE = /^[([]?(?:[hms:]+|m?secs?|seconds|mins?|minutes|millis|hrs?|hours?)[)\]]?$/i;
const MINUTES_FACE = /(?<!h:|h:m)m+:ss/i;
export const COUNTDOWN = /remain|left|rest/i;

const FACE = /^(?:(\d+):)?(\d+):([0-5]\d(?:[.,]\d+)?)$/;
const SUFFIXED = /^([\d.,]+) ?([a-z]+)$/i;

/** `{ count, unit }`. On a face with one colon, the first number is counted and has no unit. */
export function durationIn(cell = '', commaGroups = false) {
  const [, hours, whole, sixtieths] = FACE.exec(cell) ?? [];
  if (whole) {
    const count = Number(whole) + numberIn(sixtieths) / 60;
    return hours ? { count: hours * 60 + count, unit: 'min', face: true } : { count, face: true };
  }
  const [, digits = cell, suffix] = SUFFIXED.exec(cell) ?? [];
  const [count, unit] = [numberIn(digits, commaGroups), suffix && unitNamed(suffix)];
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

/** The layout in which `column` counts the time from the log's start, or null. */
export function elapsedLayout(rows, top, column) {
  const heading = headingOver(top, column);
  const durationsIn = (list) => list.map((cells) => durationIn(cells[column])).filter(Boolean);
  const found = durationsIn(rows);
  const counts = found.map(({ count }) => count);
  if (new Set(counts).size < 2 || COUNTDOWN.test(heading)) return null;
  const { face, unit: own } = found[0];
  const steps = counts.slice(1).map((count, before) => count - counts[before]);
  const mostly = (sign) => steps.filter((step) => step * sign >= 0).length >= steps.length * MOSTLY;
  const [first, second = Infinity] = new Set(durationsIn(top).map(({ count }) => count));
  // A stopwatch's first row is at zero or one step in. A clock on the wall never passes 24 hours.
  const looksIt = face
    ? (first <= second - first && first < (own ? 60 : 1)) ||
      found.some(({ count, unit }) => count > (unit ? 24 * 60 : 24))
    : (own || (first === 0 && column === 0 && !heading)) && mostly(1);
  const named = saysElapsed(heading) || (!face && (TIME.test(heading) || UNIT_ALONE.test(heading)));
  if (!looksIt && !(named && (face || mostly(1) || mostly(-1)))) return null;
  const faceUnit = MINUTES_FACE.test(heading) ? 'min' : /h:m/i.test(heading) ? 'h' : undefined;
  return {
    kind: 'elapsed',
    columns: [column],
    rowCount: found.length,
    unit: face ? faceUnit : unitNamed(heading),
    // With nothing but its first row to go by, it may be a clock that began at midnight.
    mayBeClock: face && !named && found.every(({ count, unit }) => count < (unit ? 24 * 60 : 24)),
  };
}

/** Milliseconds from the start for each row. A unit that the log does not state is asked for. */
export function elapsedOf(rows, layout, { elapsedUnit, faceUnit }) {
  const mixed = rows.some(({ time }) => time.face && time.unit);
  return rows.map(({ line, time, written }) => {
    const answer = time.face ? (mixed ? 'min' : faceUnit) : elapsedUnit;
    const ms = Math.round(time.count * UNIT_MS[time.unit ?? layout.unit ?? answer]);
    if (Number.isNaN(ms)) {
      const shown = rows.find((row) => row.time.count && !row.time.unit) ?? rows[0];
      const needs = time.face ? 'faceUnit' : 'elapsedUnit';
      throw new LogError(logWords.needs[needs](shown.line, shown.written()), needs);
    }
    if (Math.abs(ms) > MOST_DAYS * DAY) throw new LogError(logWords.overAYear(line, written()));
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
      else throw new LogError(logWords.restarts(rows[at].line, rows[at].written()));
    }
    return start + days * DAY + ms;
  });
  if (Number.isNaN(start)) throw new LogError(logWords.needs.startAt(rows[0].line), 'startAt');
  return counted;
}
