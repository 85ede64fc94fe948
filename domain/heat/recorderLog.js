// Reads text pasted from a temperature recorder's export or a spreadsheet, of any make.
import { logWords } from '../../locales/recorderLog.js';
import { isNumber, numberIn } from './log/cells.js';
import { describeColumns } from './log/headings.js';
import { cellsOf, findLayout } from './log/layout.js';
import { LogError } from './log/logError.js';
import { datedHeadings, refuseSplitDecimals, splitBySensor, withoutSummary } from './log/shapes.js';
import { instantsOf, timeReader } from './log/timeline.js';
import { isTemperature } from './units.js';

// Wider than a cycle's own limits, since the user goes on to choose channels and a span.
const MOST = { characters: 10 * 1024 * 1024, lineLength: 16_000, rows: 500_000, cells: 4_000_000 };
const MOST_COLUMNS = 512;
const TITLE_LINES = 60;

function linesOf(text) {
  if (text.length > MOST.characters) throw new LogError(logWords.tooLong);
  const lines = [];
  text.split(/\r\n|\r|\n/).forEach((content, index) => {
    if (content.length > MOST.lineLength) throw new LogError(logWords.tooWide(index + 1));
    if (!/[^\s,;"|]/.test(content)) return;
    if (lines.length > MOST.rows + TITLE_LINES) throw new LogError(logWords.tooManyRows(MOST.rows));
    lines.push({ line: index + 1, text: content });
  });
  if (!lines.length) throw new LogError(logWords.empty);
  return lines;
}

function rowsOf(lines, layout) {
  const timeIn = timeReader(layout);
  let cellCount = 0;
  return lines.map(({ line, text }) => {
    const cells = cellsOf(text, layout.separator);
    cellCount += cells.length;
    if (cells.length > MOST_COLUMNS) throw new LogError(logWords.tooWide(line));
    if (cellCount > MOST.cells) throw new LogError(logWords.tooManyCells);
    const written = () => layout.columns.map((column) => cells[column] ?? '').join(' ');
    return { line, cells, time: timeIn(cells), written };
  });
}

/** Where the readings begin. A title may carry a date too, but it lacks the table's numbers. */
function firstDataRow(rows, numbersIn) {
  for (let from = 0; ;) {
    while (from < rows.length && !rows[from].time) from += 1;
    let next = from;
    while (rows[next]?.time && next < from + 4) next += 1;
    if (rows[next]?.time) return from;
    while (next < rows.length && !rows[next].time) next += 1;
    if (next >= rows.length) return from;
    const own = new Set(rows.slice(from, next).flatMap((row) => (row.time ? numbersIn(row) : [])));
    if (own.size && numbersIn(rows[next]).every((column) => own.has(column))) return from;
    from = next;
  }
}

/** A reading whose time cannot be read is refused, never skipped. Notes and totals are skipped. */
function refuseLostReadings(rows, start, numbersIn) {
  rows.forEach((row, index) => {
    if (row.time || index < start - 1 || !numbersIn(row).length) return;
    const written = row.written().trim();
    const neighbours = [rows[index - 1], rows[index + 1]].filter((other) => other?.time);
    const own = numbersIn(row).join();
    const alike =
      neighbours.length === 2 && neighbours.some((other) => numbersIn(other).join() === own);
    if (alike && !written) throw new LogError(logWords.blankTime(row.line));
    const timeLike = /^\d+[-/.:]\w+[-/.: ]|^\d+:\d/.test(written);
    if (alike || (timeLike && (index > start || neighbours.length))) {
      throw new LogError(logWords.badTime(row.line, written.slice(0, 60)));
    }
  });
}

function readColumn(rows, column, separator) {
  // Only among comma-separated cells can "1,150" be a thousand, and only if no comma says otherwise.
  const commaGroups =
    separator === ',' &&
    rows.every(
      ({ cells }) => !/,/.test(cells[column] ?? '') || /^[1-3],\d{3}\b/.test(cells[column]),
    );
  return rows.map(({ cells }) => {
    const value = numberIn(cells[column], commaGroups);
    return isTemperature(value) ? value : null;
  });
}

/** Of readings that share a time, the one that moved most is kept, so a spike or a dip survives. */
function mergeByTime(values, groups) {
  let previous = 0;
  return groups.map((group) => {
    let kept = null;
    for (const index of group) {
      const value = values[index];
      if (value === null) continue;
      const further = Math.abs(value - previous) - Math.abs(kept - previous) || value - kept;
      if (kept === null || further > 0) kept = value;
    }
    previous = kept ?? previous;
    return kept;
  });
}

/**
 * Returns `{ times, channels: [{ name, unit, values }] }`, with ascending, distinct times and every
 * column that holds readings. Throws a LogError that names the line and the cause.
 * Options are `dateOrder`, `startDate`, and `nearDate`: a hint that is never taken as the start.
 */
export function parseRecorderLog(text, options = {}) {
  const lines = linesOf(text);
  const layout = findLayout(lines);
  if (!layout) {
    const { line, text: shown } = lines[Math.floor(lines.length / 2)];
    throw new LogError(logWords.noTime(line, shown.trim().slice(0, 60)));
  }
  const rows = rowsOf(lines, layout);
  const isData = (column) => !layout.columns.includes(column);
  const numbersIn = ({ cells }) =>
    [...cells.keys()].filter((at) => isData(at) && isNumber(cells[at]));
  const start = firstDataRow(rows, numbersIn);
  refuseLostReadings(rows, start, numbersIn);
  const timed = rows.slice(start).filter((row) => row.time);
  const headings = datedHeadings(timed, numbersIn);
  const data = withoutSummary(timed.filter((row) => !headings.has(row)));
  if (layout.separator === ',' && data.length) refuseSplitDecimals(rows[start - 1], data, isData);
  const width = data.reduce((most, row) => Math.max(most, row.cells.length), 0);
  if (width * data.length > MOST.cells) throw new LogError(logWords.tooManyCells);

  const read = [...Array(width).keys()]
    .filter(isData)
    .map((column) => ({ column, values: readColumn(data, column, layout.separator) }))
    .filter(({ values }) => values.some((value) => value !== null));
  if (!read.length) throw new LogError(logWords.noReadings((data[0] ?? rows[0]).line));

  const instants = instantsOf(data, layout.kind, options ?? {});
  const times = [];
  const groups = [];
  for (const index of [...instants.keys()].sort((a, b) => instants[a] - instants[b])) {
    if (instants[index] === times.at(-1)) groups.at(-1).push(index);
    else {
      times.push(instants[index]);
      groups.push([index]);
    }
  }

  // Between spaces, one heading stands over a date and a time, so headings align from the right.
  const aligned = ({ cells }) =>
    layout.separator === ' ' && cells.length === width - 1 ? ['', ...cells] : cells;
  const described = describeColumns(
    read.map(({ column }) => column),
    [...rows.slice(Math.max(0, start - TITLE_LINES), start), ...[...headings].slice(0, 1)].map(
      aligned,
    ),
    data.slice(0, 20).map((row) => row.cells),
  );
  const columns = read.map(({ values }, at) => ({ ...described[at], values }));
  return {
    times,
    channels: splitBySensor(columns, data, { isData, mostCells: MOST.cells }).map(
      ({ values, ...channel }) => ({
        ...channel,
        values: mergeByTime(values, groups),
      }),
    ),
  };
}
