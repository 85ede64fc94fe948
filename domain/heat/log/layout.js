// Finds how a log is laid out, from a sample of its lines: the separator and the time columns.
import Papa from 'papaparse';
import { dayNumberIn, epochIn, isNumber, isWord, momentReader, numberIn } from './cells.js';
import { elapsedLayout, headingOver, saysElapsed } from './elapsed.js';
import { spacedHeading } from './headings.js';
import { LOG_LIMITS } from './logLimits.js';
import { keepsTime, splitStamps } from './lookalikes.js';
import { tablesIn } from './sideBySide.js';
import { timeReader } from './timeline.js';

// In order of preference: commas and spaces also occur inside the cells of the other kinds.
const SEPARATORS = ['\t', ';', ',', '|', ' '];
const SAMPLED_CELLS = 64;
const SAMPLED_LINES = 150;
// Title lines hold dates too, so a candidate must serve nearly as many rows as the best one.
const NEARLY = 0.6;

/** Each line is parsed alone, so that a stray quote in a title cannot swallow the rows below. */
export function cellsOf(line, separator) {
  const text = separator === ' ' ? line.trim().replace(/\s+/g, ' ') : line;
  const cells = text.includes('"')
    ? Papa.parse(text.replaceAll(`${separator} "`, `${separator}"`), {
        delimiter: separator,
        newline: '\n',
      }).data[0]
    : text.split(separator);
  return cells.map((cell) => cell.trim());
}

function kindOf(cell, momentIn) {
  const moment = momentIn(cell);
  if (moment?.date && moment.clock) return moment.clock.ms === 0 ? 'midnight' : 'stamp';
  if (moment) return moment.date ? 'date' : 'clock';
  if (epochIn(cell)) return 'epoch';
  if (dayNumberIn(cell)) return Number.isInteger(numberIn(cell)) ? 'wholeDay' : 'dayNumber';
  if (/^[ap]\.?m\.?$/i.test(cell)) return 'half';
  return isNumber(cell) ? 'number' : 'text';
}

/** Each way that these rows might tell the time, best first, with how many rows it serves. */
function candidates(rows, top, linesApart) {
  const momentIn = momentReader();
  const kinds = rows.map((cells) => cells.map((cell) => kindOf(cell, momentIn)));
  const columns = [...Array(Math.max(...rows.map((cells) => cells.length))).keys()];
  const count = (column, ...wanted) => kinds.filter((row) => wanted.includes(row[column])).length;
  // Rows with a number beside the time count in full, so that dated titles lose to a short table.
  const served = (column, ...wanted) =>
    kinds.reduce((sum, row) => {
      if (!wanted.includes(row[column])) return sum;
      return sum + (row.includes('number') ? 1 : 0.01);
    }, 0);
  // A serial number can look like an epoch, but it never changes.
  const varies = (column, kind) => {
    const cells = rows.filter((_, row) => kinds[row][column] === kind).map((row) => row[column]);
    return cells.length === 1 || new Set(cells).size > 1;
  };
  const isFraction = (column) =>
    count(column, 'number') > 0 &&
    rows.every((cells) => !(numberIn(cells[column]) >= 1 || numberIn(cells[column]) < 0));

  // A stopwatch starts from zero, and gives way to a clock on the wall.
  const clockColumns = columns.filter((column) => served(column, 'clock') >= 1);
  const isStopwatch = (column) =>
    momentIn(rows.find((_, row) => kinds[row][column] === 'clock')?.[column])?.clock.ms === 0 ||
    saysElapsed(headingOver(top, column));
  const wallClock = clockColumns.find(
    (column) => !isStopwatch(column) && served(column, 'clock') >= rows.length / 2,
  );
  const runs = (column, read) => keepsTime(rows, { column, read, wallClock, linesApart });

  const found = { stamp: [], pair: [], epoch: [], dayNumber: [], clock: [] };
  const add = (kind, used, rowCount) => {
    const half = used.at(-1) + 1;
    const withHalf = count(half, 'half') ? [...used, half] : used;
    if (rowCount) found[kind].push({ kind, columns: withHalf, rowCount });
  };
  for (const span of splitStamps(rows, momentIn)) add('stamp', span.columns, span.rowCount);
  for (const column of columns) {
    const yields = clockColumns.includes(column) && wallClock !== undefined && isStopwatch(column);
    const clocks = yields ? 0 : served(column, 'clock');
    const dayColumn = [column - 1, column + 1, ...columns].find(
      (other) =>
        clocks &&
        count(other, 'stamp') < clocks / 2 &&
        (count(other, 'date', 'midnight') > (Math.abs(other - column) === 1 ? 0 : clocks / 2) ||
          (other === column - 1 &&
            count(other, 'wholeDay') >= clocks &&
            keepsTime(rows, { column: other, read: dayNumberIn, linesApart }))),
    );
    if (dayColumn !== undefined) {
      add('pair', [dayColumn, column], clocks);
      if (dayColumn === column - 1) found.pair.unshift(found.pair.pop());
    }
    add('clock', [column], clocks);
    if (count(column, 'stamp') || count(column, 'midnight') === 1) {
      add('stamp', [column], served(column, 'stamp', 'midnight'));
    }
    if (varies(column, 'epoch') && runs(column, epochIn))
      add('epoch', [column], served(column, 'epoch'));
    if (varies(column, 'dayNumber') && runs(column, dayNumberIn)) {
      add('dayNumber', [column], served(column, 'dayNumber', 'wholeDay'));
    } else if (count(column, 'wholeDay') && isFraction(column + 1)) {
      add('dayNumber', [column, column + 1], served(column, 'wholeDay'));
    }
  }
  return Object.values(found).flat();
}

const everyNth = (list, step) => list.filter((_, index) => index % step === 0);
const stepThrough = (list) => Math.ceil(list.length / SAMPLED_LINES);
// Between spaces, headings must first be lined up with their columns.
const topOf = (rows, separator) =>
  rows.map((cells) =>
    separator === ' ' && isWord(cells[0]) && !cells.some(isNumber)
      ? spacedHeading(cells, rows.at(-1).length)
      : cells,
  );
const elapsedLayouts = (rows, top) =>
  [...Array(Math.max(...rows.map((cells) => cells.length))).keys()]
    .map((column) => elapsedLayout(rows, top, column))
    .filter(Boolean);

/** A start time that is repeated on every row tells no row's time. */
function moves({ columns, rows }) {
  const times = rows.map((cells) => columns.map((column) => cells[column] ?? '').join(' '));
  return new Set(times.filter((time) => /\d/.test(time))).size > 1;
}

function bestOf(layouts) {
  const most = Math.max(...layouts.map((layout) => layout.rowCount));
  const good = layouts.filter((layout) => layout.rowCount >= most * NEARLY);
  return good.find((layout) => layout.separator === good[0].separator && moves(layout)) ?? good[0];
}

/** `{ separator, kind, columns }`, or undefined when no column holds a time. */
export function findLayout(lines, { startDate, startAt }) {
  const step = stepThrough(lines);
  const sample = everyNth(lines, step);
  const tables = SEPARATORS.filter((mark) => sample.some(({ text }) => text.includes(mark))).map(
    (separator) => {
      const cut = ({ text }) => cellsOf(text, separator).slice(0, SAMPLED_CELLS);
      return {
        separator,
        rows: sample.map(cut),
        top: topOf(lines.slice(0, LOG_LIMITS.titleLines).map(cut), separator),
      };
    },
  );
  const found = (find) =>
    bestOf(tables.flatMap((table) => find(table).map((layout) => ({ ...table, ...layout }))));
  const wall = found(({ rows, top }) => candidates(rows, top, step));
  if (wall && (wall.kind === 'clock' || wall.kind === 'pair')) {
    const face = elapsedLayout(wall.rows, wall.top, wall.columns[wall.kind === 'pair' ? 1 : 0]);
    const isClock = face?.mayBeClock && (wall.kind === 'pair' || (startDate && !startAt));
    if (face && !isClock) return { ...wall, ...face };
  }
  if (wall && moves(wall) && wall.rowCount >= sample.length * NEARLY) return wall;
  const elapsed = found(({ rows, top }) => elapsedLayouts(rows, top));
  if (!wall || !elapsed) return wall ?? elapsed;
  return moves(wall) && wall.rowCount >= elapsed.rowCount * NEARLY ? wall : elapsed;
}

/** The tables that stand side by side in `lines`, each as `{ layout, isData }`. Usually one. */
export function findTables(lines, layout) {
  const first = lines.slice(0, LOG_LIMITS.titleLines + SAMPLED_LINES);
  const top = topOf(
    first.map(({ cells }) => cells),
    layout.separator,
  );
  const step = stepThrough(lines);
  const below = everyNth(lines.slice(top.length), step).map(({ cells }) => cells);
  const rows = [...top, ...below].filter(timeReader(layout));
  if (rows.length === 0) return tablesIn(layout, []);
  const others =
    layout.kind === 'elapsed' ? elapsedLayouts(rows, top) : candidates(rows, top, step);
  return tablesIn(layout, others, rows, top);
}
