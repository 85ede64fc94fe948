// Tables that are not one plain row for each time: dated headings, and one row for each sensor.
import { logWords } from '../../../locales/recorderLog.js';
import { isNumber } from './cells.js';
import { LogError } from './logError.js';

const MOST_SENSORS = 64;
const SAMPLED_ROWS = 50;
const IN_TURN = 0.9;

const isWord = (cell) => /[a-z]/i.test(cell ?? '') && !isNumber(cell);

/** Some loggers stamp their heading like a reading. It has a different word over each column. */
export function datedHeadings(rows, numbersIn) {
  const usual = rows.length > 2 ? numbersIn(rows[rows.length >> 1]) : [];
  if (usual.length < 3) return new Set();
  const isHeading = ({ cells }) =>
    usual.every((column) => isWord(cells[column])) &&
    new Set(usual.map((column) => cells[column])).size === usual.length;
  return new Set(rows.filter(isHeading));
}

const TIME_HEADING = /time|dat[eu]|zeit|heure|hora/i;
const SUMMARY = /^(?:max|min|avg|average|mean|total|sum)(?:imum)?\.?:?$/i;

/** Dated totals under the table. A last reading with a "MAX" alarm has a time of its own. */
export function withoutSummary(rows) {
  let end = rows.length;
  while (end > 1 && rows[end - 1].cells.some((cell) => SUMMARY.test(cell))) end -= 1;
  if (end === rows.length) return rows;
  const times = new Set(rows.slice(0, end).map((row) => row.written()));
  return rows.filter((row, at) => at < end || !times.has(row.written()));
}

/** With commas between cells too, 612,5 would be read as two thermocouples: 612 and 5. */
export function refuseSplitDecimals(heading, rows, isData) {
  const names = heading?.cells.filter((_, column) => isData(column)) ?? [];
  const namesTime = heading?.cells.some((cell, at) => !isData(at) && TIME_HEADING.test(cell));
  if (!namesTime || !names.length || !names.every(isWord)) return;
  const isSplit = ({ cells }) =>
    cells.length === heading.cells.length + names.length &&
    cells.every((cell, column) => !isData(column) || /^-?\d+$/.test(cell));
  if (rows.every(isSplit)) throw new LogError(logWords.splitDecimals(rows[0].line));
}

/** The column in which a few names take turns, row after row, or -1. */
function sensorColumn(rows, isData) {
  const sample = rows.slice(0, SAMPLED_ROWS + 2 * MOST_SENSORS);
  return sample[0].cells.findIndex((_, column) => {
    if (!isData(column) || !sample.every(({ cells }) => isWord(cells[column]))) return false;
    const names = rows.map(({ cells }) => cells[column]);
    const turns = names.filter((name, at) => name !== names[at - 1]).length;
    const count = new Set(names).size;
    return (
      count > 1 &&
      count <= Math.min(MOST_SENSORS, names.length / 2) &&
      turns >= names.length * IN_TURN
    );
  });
}

/** Read as one channel, several sensors' rows would hide a cold thermocouple behind a hot one. */
export function splitBySensor(channels, rows, { isData, mostCells }) {
  const column = sensorColumn(rows, isData);
  if (column < 0) return channels;
  const sensors = rows.map(({ cells }) => cells[column] ?? '');
  const names = [...new Set(sensors)];
  if (names.length * channels.length * rows.length > mostCells)
    throw new LogError(logWords.tooManyCells);
  return names.flatMap((sensor) =>
    channels
      .map(({ name, unit, values }) => ({
        name: `${sensor} ${name}`.trim(),
        unit,
        values: values.map((value, row) => (sensors[row] === sensor ? value : null)),
      }))
      .filter(({ values }) => values.some((value) => value !== null)),
  );
}
