// Reads text pasted from a temperature recorder's export or a spreadsheet, of any make.
import { pasteWords } from '../../locales/paste.js';
import { logWords } from '../../locales/recorderLog.js';
import { refuse } from '../paste/pasteError.js';
import { arrangeLog, splitLog } from './log/arrange.js';
import { LOG_LIMITS as MOST } from './log/logLimits.js';
import { tracesOf } from './log/traces.js';
import { DAY } from './units.js';

// So few may be one round of sensors.
const FEW_ROWS = 13;

/** Of readings that share a time, the highest of all or else the one that moved most is kept. */
function laidOut(values, order, slots, length) {
  const laid = Array(length).fill(null);
  const peak = values.reduce((most, value) => Math.max(most, value ?? most), -Infinity);
  let [previous, lastSlot] = [0, -1];
  for (const index of order) {
    const [value, slot] = [values[index], slots[index]];
    if (value === null) continue;
    if (slot !== lastSlot) previous = laid[lastSlot] ?? 0;
    lastSlot = slot;
    const kept = laid[slot];
    const further = Math.abs(value - previous) - Math.abs(kept - previous) || value - kept;
    if (kept === null || value === peak || (further > 0 && kept !== peak)) laid[slot] = value;
  }
  return laid;
}

function onOneTimeLine(traces) {
  const times = [...new Set(traces.flatMap(({ instants }) => instants))].sort((a, b) => a - b);
  const named = traces.flatMap(({ channels }) => channels);
  if (times.length * named.length > MOST.cells) refuse(logWords.tooManyCells);
  const slotOf = new Map(times.map((time, slot) => [time, slot]));
  const laid = traces.flatMap(({ instants, channels }) => {
    const slots = instants.map((instant) => slotOf.get(instant));
    const order = [...slots.keys()].sort((a, b) => slots[a] - slots[b]);
    return channels.map(({ values }) => laidOut(values, order, slots, times.length));
  });
  const taken = new Set();
  const channels = named.map(({ name: own, column, unit }, at) => {
    let name = own;
    while (taken.has(name)) name = `${name} (${pasteWords.column(column + 1)})`;
    taken.add(name);
    return { name, unit, values: laid[at] };
  });
  return { times, channels, sources: named.map(({ column }) => column) };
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

function readLog(layout, options) {
  const { parts, rows, columns, body } = layout;
  // A start time that is repeated on every row tells no row's time.
  const runs = ({ data }) =>
    data.some((row) => data.length < FEW_ROWS || row.written() !== data[0].written());
  if (!parts.some(runs)) {
    const { line, cells } = rows[rows.length >> 1];
    refuse(logWords.noTime(line, cells.join(' ').trim().slice(0, 60)), 'columns');
  }
  const clocks = parts.map(({ clock }) => clock);
  const isIdle = ({ owns }) =>
    columns.every(({ at, role }) => !owns(at) || /time|elapsed/.test(role));
  const isDated = ({ kind }) => kind !== 'clock' && kind !== 'elapsed';
  if (
    clocks.length > 1 &&
    clocks.some((each) => isIdle(each) || isDated(each) !== isDated(clocks[0]))
  )
    refuse(logWords.oddTimeColumn(clocks[1].columns.at(-1) + 1), 'columns');
  const traces = parts.flatMap((part) => tracesOf(part, layout, options));
  if (!traces.length) refuse(logWords.noReadings(body[0].line), 'columns');
  return onOneTimeLine(clocks[0].kind === 'clock' ? startedTogether(traces) : traces);
}

export const logPaste = { name: 'log', split: splitLog, arrange: arrangeLog, read: readLog };

/**
 * Returns `{ times, channels: [{ name, unit, values }], sources }`, with ascending, distinct times,
 * every column that holds readings, and the column of each. Throws a PasteError that names the cause.
 * Options are the column step's `headerLine`, `columns` and `units`; `decimalMark`, `dateOrder` and
 * `startDate`; for elapsed time `startAt`, `elapsedUnit` and `faceUnit`; and `nearDate`, a hint that
 * is never taken as the start.
 */
export function parseRecorderLog(text, given) {
  const options = given ?? {};
  return readLog(arrangeLog(splitLog(text), options), options);
}
