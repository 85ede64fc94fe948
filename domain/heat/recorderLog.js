// Reads text pasted from a temperature recorder's export or a spreadsheet, of any make.
import { logWords } from '../../locales/recorderLog.js';
import { uniqueNames } from './log/headings.js';
import { cellsOf, findLayout, findTables } from './log/layout.js';
import { LogError } from './log/logError.js';
import { LOG_LIMITS as MOST } from './log/logLimits.js';
import { readTable } from './log/table.js';
import { DAY } from './units.js';

function linesOf(text) {
  if (text.length > MOST.characters) throw new LogError(logWords.tooLong);
  const lines = [];
  text.split(/\r\n|\r|\n/).forEach((content, index) => {
    if (content.length > MOST.lineLength) throw new LogError(logWords.tooWide(index + 1));
    if (!/[^\s,;"|]/.test(content)) return;
    if (lines.length > MOST.rows + MOST.titleLines)
      throw new LogError(logWords.tooManyRows(MOST.rows));
    lines.push({ line: index + 1, text: content });
  });
  if (!lines.length) throw new LogError(logWords.empty);
  return lines;
}

function withCells(lines, separator) {
  let cellCount = 0;
  return lines.map(({ line, text }) => {
    const cells = cellsOf(text, separator);
    cellCount += cells.length;
    if (cells.length > MOST.columns) throw new LogError(logWords.tooWide(line));
    if (cellCount > MOST.cells) throw new LogError(logWords.tooManyCells);
    return { line, cells };
  });
}

/** Of readings that share a time, the one that moved most is kept, so a spike or a dip survives. */
function laidOut(values, order, slots, length) {
  const laid = Array(length).fill(null);
  let [previous, lastSlot] = [0, -1];
  for (const index of order) {
    const [value, slot] = [values[index], slots[index]];
    if (value === null) continue;
    if (slot !== lastSlot) previous = laid[lastSlot] ?? 0;
    lastSlot = slot;
    const kept = laid[slot];
    const further = Math.abs(value - previous) - Math.abs(kept - previous) || value - kept;
    if (kept === null || further > 0) laid[slot] = value;
  }
  return laid;
}

function onOneTimeLine(traces) {
  const times = [...new Set(traces.flatMap(({ instants }) => instants))].sort((a, b) => a - b);
  const named = traces.flatMap(({ channels }) => channels);
  if (times.length * named.length > MOST.cells) throw new LogError(logWords.tooManyCells);
  const slotOf = new Map(times.map((time, slot) => [time, slot]));
  const laid = traces.flatMap(({ instants, channels }) => {
    const slots = instants.map((instant) => slotOf.get(instant));
    const order = [...slots.keys()].sort((a, b) => slots[a] - slots[b]);
    return channels.map(({ values }) => laidOut(values, order, slots, times.length));
  });
  const channels = uniqueNames(named).map((name, at) => ({
    name,
    unit: named[at].unit,
    values: laid[at],
  }));
  return { times, channels };
}

/** Undated clocks all count from the start date, though one may begin just past midnight. */
function startedTogether(traces) {
  const startOf = ({ instants }) => Math.min(instants[0], instants.at(-1));
  const latest = Math.max(...traces.map(startOf));
  return traces.map((trace) =>
    latest - startOf(trace) > DAY / 2
      ? { ...trace, instants: trace.instants.map((instant) => instant + DAY) }
      : trace,
  );
}

/**
 * Returns `{ times, channels: [{ name, unit, values }] }`, with ascending, distinct times and every
 * column that holds readings. Throws a LogError that names the line and the cause.
 * Options are `dateOrder` and `startDate`; for elapsed time `startAt`, `elapsedUnit` and `faceUnit`;
 * and `nearDate`, a hint that is never taken as the start.
 */
export function parseRecorderLog(text, given) {
  const options = given ?? {};
  const lines = linesOf(text);
  const layout = findLayout(lines, options);
  if (!layout) {
    const { line, text: shown } = lines[Math.floor(lines.length / 2)];
    throw new LogError(logWords.noTime(line, shown.trim().slice(0, 60)));
  }
  const rows = withCells(lines, layout.separator);
  const traces = findTables(rows, layout).flatMap((table) => readTable(rows, table, options));
  return onOneTimeLine(layout.kind === 'clock' ? startedTogether(traces) : traces);
}
