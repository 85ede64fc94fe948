// Refuses tables in which a column does not hold the same thing all the way down.
import { logWords } from '../../../locales/recorderLog.js';
import { refuse } from '../../paste/pasteError.js';
import { DAY } from '../units.js';
import { isNumber, isWord, momentReader, unitAlone, unitIn } from './cells.js';
import { TIME_HEADING } from './headings.js';
import { isDayAfter } from './timeline.js';

const filledWidth = ({ cells }) => cells.findLastIndex(Boolean) + 1;
const namesTime = (row, { columns }) =>
  columns.some((at) => TIME_HEADING.test(row.cells[at] ?? ''));

/** With commas between cells too, 612,5 would be read as two thermocouples: 612 and 5. */
export function refuseSplitDecimals(heading, rows, clock) {
  if (!heading || !namesTime(heading, clock)) return;
  const isData = (column) => !clock.columns.includes(column);
  const width = filledWidth(heading);
  const names = heading.cells.slice(0, width).filter((_, column) => isData(column));
  if (!names.length || !names.every(isWord)) return;
  const isWhole = ({ cells }) =>
    cells.every((cell, column) => !isData(column) || !isNumber(cell) || /^-?\d+$/.test(cell));
  const isSplit = (row) =>
    filledWidth(row) > width &&
    filledWidth(row) <= width + names.length &&
    row.cells.slice(width, filledWidth(row)).every(isNumber);
  const split = rows.every(isWhole) && rows.find(isSplit);
  if (split) refuse(logWords.splitDecimals(split.line));
}

/** Between spaces an empty cell leaves no trace, and every reading after it moves over. */
export function refuseShiftedCells(rows, numbersIn) {
  const tally = new Map();
  for (const { cells } of rows) tally.set(cells.length, (tally.get(cells.length) ?? 0) + 1);
  if (tally.size < 2) return;
  const [[width]] = [...tally].sort((a, b) => b[1] - a[1] || b[0] - a[0]);
  const usual = numbersIn(rows.find(({ cells }) => cells.length === width));
  const shifted = rows.find((row) => {
    const own = row.cells.length === width ? [] : numbersIn(row);
    if (own.length === 0) return false;
    if (row.cells.length <= usual.at(-1)) return true;
    // Two words for one reading move the rest along. So does a reading that other rows lack.
    const moved = !usual.every((column) => own.includes(column));
    return own.at(-1) > usual.at(-1) && (moved || own.includes(usual.at(-1) + 1));
  });
  if (shifted) refuse(logWords.shifted(shifted.line));
}

/** In rows of names and readings, a sensor that is left out moves the next one into its place. */
export function refuseShiftedNames(rows, columns) {
  const fullest = rows.find(({ cells }) => isNumber(cells[columns.at(-1)]));
  const named = columns.filter((column) => isWord(fullest.cells[column - 1]));
  const names = named.map((column) => fullest.cells[column - 1]);
  if (names.length < 2 || new Set(names).size < names.length) return;
  const shifted = rows.find(
    ({ cells }) =>
      !cells[named.at(-1) - 1] &&
      named.some((column, at) => names.includes(cells[column - 1], at + 1)),
  );
  if (shifted) refuse(logWords.shiftedNames(shifted.line));
}

/** A heading further down that names other channels, or other units, begins another table. */
export function refuseNewHeadings({ titles, between }, clock, columns) {
  const textOf = ({ cells }) => columns.map((at) => (cells[at] ?? '').toLowerCase()).join();
  const known = new Set(titles.map(textOf));
  const timeHeadings = new Set(
    titles.filter((row) => namesTime(row, clock)).map((row) => row.written()),
  );
  const isHeading = (row) =>
    timeHeadings.has(row.written()) || columns.every((at) => unitAlone(row.cells[at]));
  const changed = between.find(
    (row) => columns.some((at) => row.cells[at]) && isHeading(row) && !known.has(textOf(row)),
  );
  if (changed) refuse(logWords.secondTable(changed.line));
}

/** A unit in or beside each reading may change, when someone presses the recorder's button. */
export function refuseChangedUnit(rows, column) {
  const unitOf = ({ cells }) =>
    (isNumber(cells[column]) && (unitIn(cells[column]) ?? unitAlone(cells[column + 1]))) || null;
  const unit = rows.slice(0, 20).map(unitOf).find(Boolean);
  const changed = unit && rows.find((row) => (unitOf(row) ?? unit) !== unit);
  if (changed) refuse(logWords.changedUnit(changed.line));
}

/** Rows that go over the same hours again with other readings are another sensor's. */
export function refuseSecondPass({ rows, read }, instants) {
  const steps = instants.slice(1).map((instant, before) => Math.sign(instant - instants[before]));
  const way = Math.sign(steps.reduce((sum, step) => sum + step, 0)) || 1;
  const starts = [...instants.keys()].filter((at) => steps[at - 1] === -way);
  const edges = [0, ...starts, rows.length];
  // Rows in no order make many short runs, and are simply sorted.
  if (!starts.length || edges.some((edge, at) => edge - edges[at - 1] < 2)) return;
  const readingsAt = (at) => `${instants[at]} ${read.map(({ values }) => values[at])}`;
  const [seen, times] = [new Set(), new Set()];
  let [from, to] = [Infinity, -Infinity];
  edges.slice(1).forEach((end, run) => {
    const own = Array.from({ length: end - edges[run] }, (_, at) => edges[run] + at);
    const again = own.filter(
      (at) => instants[at] >= from && instants[at] <= to && !seen.has(readingsAt(at)),
    );
    const clashes = again.filter((at) => times.has(instants[at])).length;
    const long = rows.length / edges.length >= 2 && again.length >= 3;
    if (again.length >= own.length / 2 && (long || clashes >= 2)) {
      refuse(logWords.secondTable(rows[own[0]].line));
    }
    for (const at of own) {
      seen.add(readingsAt(at));
      times.add(instants[at]);
      [from, to] = [Math.min(from, instants[at]), Math.max(to, instants[at])];
    }
  });
}

/** With no dates, a table that begins again at the first row's time would pass for the next day. */
export function refuseRestartedClock({ data, between }) {
  if (between.length === 0) return;
  const stepTo = (at) => (data[at].time.ms - data[at - 1].time.ms + DAY) % DAY;
  const again = data.find(
    (row, at) =>
      at > 1 &&
      row.time.ms === data[0].time.ms &&
      stepTo(at) > 2 * stepTo(at - 1) &&
      between.some(({ line }) => line > data[at - 1].line && line < row.line),
  );
  if (again) refuse(logWords.secondTable(again.line));
}

/** Times of day are taken to run on. A date on a line of its own may say that they don't. */
export function refuseSkippedDay({ titles, data, between }) {
  const momentIn = momentReader();
  const dateOn = ({ cells }) => cells.map((cell) => momentIn(cell)?.date).find(Boolean);
  let last = titles.map(dateOn).findLast(Boolean);
  let below = 0;
  for (const row of between) {
    const date = dateOn(row);
    if (!date || date.text === last?.text) continue;
    while (data[below].line < row.line) below += 1;
    const pastMidnight = data[below].time.ms < data[below - 1]?.time.ms;
    if (last && !(pastMidnight && isDayAfter(date, last))) {
      refuse(logWords.skippedDay(row.line, date.text));
    }
    last = date;
  }
}
