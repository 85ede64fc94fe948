// Tells a table's rows of readings from its titles, headings, notes and totals.
import { logWords } from '../../../locales/recorderLog.js';
import { refuse } from '../../paste/pasteError.js';
import { isWord } from './cells.js';

const SUMMARY = /^(?:max|min|avg|average|mean|mittelwert|total|sum)(?:imum)?\.?:?$/i;
const isSummary = ({ cells }) => cells.some((cell) => SUMMARY.test(cell));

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
export function refuseLostReadings({ rows, start, numbersIn }) {
  const titles = new Set(rows.slice(0, start).map(({ cells }) => String(cells)));
  const end = rows.findLastIndex((row) => row.time);
  let before = null;
  rows.forEach((row, index) => {
    if (row.time && index >= start) before = row;
    if (row.time || index < start - 1 || !numbersIn(row).length) return;
    if (before && (isSummary(row) || titles.has(String(row.cells)))) return;
    const written = row.written().trim();
    const own = numbersIn(row).join();
    const after = rows[index + 1]?.time && rows[index + 1];
    const alike =
      before &&
      (index < end || !row.cells.some(isWord)) &&
      [before, after].some((other) => other && numbersIn(other).join() === own);
    if (alike && !written) refuse(logWords.blankTime(row.line));
    const timeLike = /^\d+[-/.:]\w+[-/.: ]|^\d+:\d/.test(written);
    if (alike || timeLike) refuse(logWords.badTime(row.line, written.slice(0, 60)));
  });
}

/** Dated totals under the table. A last reading with a "MAX" alarm has a time of its own. */
function withoutSummary(rows) {
  let end = rows.length;
  while (end > 1 && isSummary(rows[end - 1])) end -= 1;
  if (end === rows.length) return rows;
  const times = new Set(rows.slice(0, end).map((row) => row.written()));
  return rows.filter((row, at) => at < end || !times.has(row.written()));
}

/** `titles` are the rows above the readings, `data` the readings, and `between` words among them. */
export function sortOutRows(rows, numbersIn) {
  const start = firstDataRow(rows, numbersIn);
  // Some loggers stamp their headings like a reading.
  const usual = rows.length > 2 ? numbersIn(rows[rows.length >> 1]) : [];
  const isHeading = ({ cells }) =>
    usual.every((at) => isWord(cells[at])) && new Set(usual.map((at) => cells[at])).size > 2;
  const timed = rows.slice(start).filter((row) => row.time);
  const data = withoutSummary(timed.filter((row) => !isHeading(row)));
  return {
    ...{ rows, start, numbersIn },
    titles: [...rows.slice(0, start), ...timed.filter(isHeading).slice(0, 1)],
    data,
    between: rows.filter((row, at) => at > start && !row.time && row.line < data.at(-1)?.line),
  };
}
