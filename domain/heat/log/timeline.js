// Turns the times written in a log into instants, over midnights and clock changes.
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { pasteWords } from '../../../locales/paste.js';
import { logWords } from '../../../locales/recorderLog.js';
import { dayOf, orderOf } from '../../paste/dates.js';
import { refuse } from '../../paste/pasteError.js';
import { DAY, HOUR, MINUTE } from '../units.js';
import { dayNumberIn, epochIn, momentReader, numberIn } from './cells.js';
import { BARE_CLOCK, countFromStart, durationIn, elapsedOf } from './elapsed.js';

const NEAR_START = 31 * DAY;

/**
 * Makes a reader of a row's time: `{ instant }`, or `{ date, ms, zone }` where `ms` counts on a
 * wall clock from the date, or from 1970 without one, or a duration. It gives null for a row with no time.
 */
export function timeReader({ kind, columns }) {
  const momentIn = momentReader();
  const textIn = (cells, from) =>
    columns
      .slice(from)
      .map((column) => cells[column])
      .join(' ')
      .trim()
      .replace(BARE_CLOCK, '$1:$2');
  const unlessNaN = (name, read) => (cells) => {
    const value = read(cells[columns[0]]);
    return value ? { [name]: value } : null;
  };
  let lastDay = null;
  return {
    elapsed: (cells) => durationIn(cells[columns[0]]),
    epoch: unlessNaN('instant', epochIn),
    dayNumber: unlessNaN('ms', dayNumberIn),
    stamp(cells) {
      const moment = momentIn(textIn(cells, 0));
      // Spreadsheets leave the time off at midnight.
      return moment?.date ? { date: moment.date, ms: 0, ...moment.clock } : null;
    },
    clock(cells) {
      const moment = momentIn(textIn(cells, 0));
      return moment && !moment.date ? { ...moment.clock } : null;
    },
    pair(cells) {
      const text = textIn(cells, 1);
      const fraction = numberIn(text) < 1 && { ms: Math.round(numberIn(text) * 86_400) * 1000 };
      const clock = fraction || momentIn(text)?.clock;
      if (!clock) return null;
      const cell = cells[columns[0]];
      // Sheets kept by hand give the date only on each day's first row.
      if (cell) lastDay = { date: momentIn(cell)?.date, start: dayNumberIn(cell), ms: 0, days: 0 };
      if (!lastDay?.date && !lastDay?.start) return null;
      if (clock.ms < lastDay.ms - DAY / 2) lastDay.days += 1;
      lastDay.ms = clock.ms;
      const ms = (lastDay.start || 0) + clock.ms;
      return { ...clock, date: lastDay.date, ms, days: lastDay.days };
    },
  }[kind];
}

function startDayOf(startDate) {
  const start = parseISO(String(startDate));
  return isValid(start) ? Date.UTC(start.getFullYear(), start.getMonth(), start.getDate()) : NaN;
}

function orderOfLog(rows, dateOrder, startDay) {
  const open = rows.filter(({ time }) => time.date && !time.date.order);
  const written = [...new Set(open.map(({ time }) => time.date))];
  const dates = written.map((date) => date.parts);
  const distinct = (index) => new Set(dates.map((parts) => parts[index])).size;
  // No cycle runs for years: where only the last of three short numbers moves, it is the day.
  const short = dates.every((parts) => parts[2] <= 31 && parts[1] <= 12);
  if (short && (dateOrder === 'ymd' || distinct(2) > distinct(0) + distinct(1) - 1)) return 'ymd';
  // Within one day, only the start date shows that "27/01/06" has its year first.
  const nearStart = (order) => Math.abs(dayOf({ parts: dates[0] }, order) - startDay) <= NEAR_START;
  if (short && dates.length && nearStart('ymd') && !['dmy', 'mdy'].some(nearStart)) return 'ymd';
  const order = orderOf(written, dateOrder);
  if (order) return order;
  const { line, time } = open.find(({ time: { date } }) => date.parts[0] !== date.parts[1]);
  return refuse(pasteWords.needs.dateOrder(line, time.date.text), 'dateOrder');
}

/** Whether `date` can be read as the day after `before`. */
export const isDayAfter = (date, before) =>
  ['dmy', 'mdy', 'ymd'].some((order) => {
    const day = dayOf(before, order, 0);
    return dayOf(date, order, day) - day === DAY;
  });

/** Whether most steps go back in time, as in a log with its newest row first. */
function runsBackwards(walls, wraps) {
  let balance = 0;
  for (let index = 1; index < walls.length; index += 1) {
    const step = walls[index] - walls[index - 1];
    balance += Math.sign(wraps && Math.abs(step) > DAY / 2 ? -step : step);
  }
  return balance < 0;
}

function addDays(walls, startDay) {
  let day = startDay;
  return walls.map((wall, index) => {
    const step = wall - walls[index - 1];
    if (step <= -DAY / 2) day += DAY;
    // A row from just before midnight that was written just after it.
    else if (step > DAY - 2 * HOUR && step < DAY) day -= DAY;
    return day + wall;
  });
}

/** An orderly log that drops from 12:59 to 1:00 lacks its PM or its date. Sorting would scramble it. */
function refuseHiddenTurn(walls, rows, kind) {
  const drops = [...walls.keys()].filter((at) => walls[at] < walls[at - 1]);
  const allLong = drops.every((at) => walls[at - 1] - walls[at] > DAY / 4);
  const onTheDial = (wall) => wall % DAY >= HOUR && wall % DAY < 13 * HOUR;
  if (drops.length && allLong && (kind === 'clock' || walls.every(onTheDial))) {
    const { line, written } = rows[drops[0]];
    refuse(logWords.goesBack(line, written()));
  }
}

const offsetAt = (instant) => -new Date(instant).getTimezoneOffset() * MINUTE;

/** Reads wall-clock times, given in the order they were recorded, in the device's zone. */
function inDeviceZone(walls) {
  const offsets = new Map();
  const around = (wall) => {
    const day = Math.floor(wall / DAY) * DAY;
    if (!offsets.has(day)) offsets.set(day, [offsetAt(day - DAY), offsetAt(day + 2 * DAY)]);
    return offsets.get(day);
  };
  const instants = [];
  // Set once the recorder is seen to have ignored a clock change, which would invent or lose an hour.
  let kept = null;
  walls.forEach((wall, index) => {
    const [before, after] = around(wall);
    if (kept !== null || before === after) return instants.push(wall - (kept ?? before));
    const fits = [before, after].filter((by) => offsetAt(wall - by) === by).map((by) => wall - by);
    const previous = instants[index - 1];
    const step = wall - walls[index - 1];
    const hourly = previous - instants[index - 2] >= HOUR / 2;
    const repeated = fits.length > 1 && (fits[0] < previous || (fits[0] === previous && hourly));
    const instant = fits[repeated ? 1 : 0];
    if (!fits.length || (step > 0 && step <= HOUR / 4 && instant - previous > step)) kept = before;
    return instants.push(kept === null ? instant : wall - kept);
  });
  return instants;
}

/** Each row's time as the log wrote it, in milliseconds. Rows are `{ line, time, written }`. */
export function wallsOf(rows, clock, options) {
  const { kind } = clock;
  const { dateOrder, startDate, nearDate } = options;
  if (kind === 'epoch') return rows.map(({ time }) => time.instant);
  if (kind === 'elapsed') return elapsedOf(rows, clock, options);
  const startDay = startDayOf(startDate);
  const undated = kind === 'clock' ? rows[0] : rows.find(({ time }) => time.date?.parts.length < 3);
  if (undated && Number.isNaN(startDay)) {
    const words = kind === 'clock' ? logWords.needs.startDate : logWords.needs.year;
    refuse(words(undated.line), 'startDate');
  }
  const order = orderOfLog(rows, clock.order ?? dateOrder, startDayOf(startDate ?? nearDate));
  const days = new Map();
  return rows.map(({ line, time, written: text }) => {
    const { date, ms } = time;
    if (date && !days.has(date)) days.set(date, dayOf(date, order, startDay));
    const wall = date && ms > DAY ? NaN : (date ? days.get(date) : 0) + ms + (time.days ?? 0) * DAY;
    if (Number.isNaN(wall)) refuse(logWords.badTime(line, text()));
    return wall;
  });
}

/** The instants of `rows`, which one clock timed, given what `wallsOf` read in them. */
export function instantsOf(rows, written, { kind, zone: headed }, { startDate, startAt }) {
  if (kind === 'epoch') return written;
  const startDay = startDayOf(startDate);
  const backwards = runsBackwards(written, kind === 'clock' || rows[0].time.face);
  const inOrder = (list) => (backwards ? [...list].reverse() : list);
  if (kind === 'elapsed') return inOrder(countFromStart(inOrder(rows), inOrder(written), startAt));
  const walls = kind === 'clock' ? addDays(inOrder(written), startDay) : inOrder(written);
  refuseHiddenTurn(walls, inOrder(rows), kind);
  const local = inOrder(inDeviceZone(walls));
  return inOrder(walls).map((wall, index) => {
    const { zone = headed } = rows[index].time;
    return zone === undefined ? local[index] : wall - zone * MINUTE;
  });
}
