// Reads one table, which has one way of telling the time, into a trace for each channel.
import { logWords } from '../../../locales/recorderLog.js';
import { isTemperature } from '../units.js';
import { isNumber, isWord, numberIn } from './cells.js';
import { describeColumns, spacedHeading, spreadOverTime } from './headings.js';
import { LogError } from './logError.js';
import { LOG_LIMITS } from './logLimits.js';
import { sortOutRows } from './readingRows.js';
import { refuseUnnamedSensors, sensorColumn } from './sensors.js';
import {
  refuseChangedUnit,
  refuseNewHeadings,
  refuseOtherScale,
  refuseRestartedClock,
  refuseSecondPass,
  refuseShiftedCells,
  refuseShiftedNames,
  refuseSkippedDay,
  refuseSplitDecimals,
} from './shapes.js';
import { instantsOf, timeReader, wallsOf } from './timeline.js';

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

function timedRows(lines, layout) {
  const timeIn = timeReader(layout);
  return lines.map(({ line, cells }) => ({
    line,
    cells,
    time: timeIn(cells),
    written: () => layout.columns.map((column) => cells[column] ?? '').join(' '),
  }));
}

/** Splits `part` by each column that names sensors: a logger, say, and then its channel. */
function bySensor(part, columns, context) {
  const { headingOf, timeAll } = context;
  const key = sensorColumn(part, columns, headingOf);
  // Rows that take turns share one clock. A block of rows has its own midnights.
  const instants = part.instants ?? (key?.inBlocks ? null : timeAll(part));
  if (!key) return [{ ...part, instants }];
  const rowsOf = new Map(key.labels.map((label) => [label, []]));
  key.labels.forEach((label, at) => rowsOf.get(label).push(at));
  return [...rowsOf].flatMap(([label, own]) => {
    const pick = (list) => list && own.map((at) => list[at]);
    const name = isNumber(label) ? `${headingOf(key.column) || logWords.sensor} ${label}` : label;
    const sensor = {
      ...{ dated: part.dated, label: `${part.label} ${name}`.trim() },
      ...{ rows: pick(part.rows), walls: pick(part.walls), instants: pick(instants) },
      read: part.read
        .filter(({ column }) => column !== key.column)
        .map(({ column, values }) => ({ column, values: pick(values) })),
    };
    return bySensor(
      sensor,
      columns.filter((column) => column !== key.column),
      context,
    );
  });
}

const hasReadings = ({ values }) => values.some((value) => value !== null);

/** `[{ instants, channels: [{ column, name, unit, values }] }]`: one item, or one for each sensor. */
export function readTable(lines, { layout, isData }, options) {
  const rows = timedRows(lines, layout);
  const numbersIn = ({ cells }) =>
    [...cells.keys()].filter((at) => isData(at) && isNumber(cells[at]));
  const sorted = sortOutRows(rows, numbersIn);
  const { data } = sorted;
  const above =
    layout.separator === ' ' ? sorted.titles : spreadOverTime(sorted.titles, data, layout);
  if (layout.separator === ',') refuseSplitDecimals(above.at(-1), data, layout);
  if (layout.separator === ' ') refuseShiftedCells(data, numbersIn);
  const width = data.reduce((most, row) => Math.max(most, row.cells.length), 0);
  if (width * data.length > LOG_LIMITS.cells) throw new LogError(logWords.tooManyCells);

  const columns = [...Array(width).keys()].filter(isData);
  const read = columns
    .map((column) => ({ column, values: readColumn(data, column, layout.separator) }))
    .filter(hasReadings);
  if (!read.length) throw new LogError(logWords.noReadings((data[0] ?? rows[0]).line));
  const readColumns = read.map(({ column }) => column);
  refuseNewHeadings(sorted, layout, readColumns);
  refuseShiftedNames(data, readColumns);
  refuseOtherScale(above, readColumns);

  const titles = above
    .slice(-LOG_LIMITS.titleLines)
    .map(({ cells }) =>
      layout.separator === ' ' ? spacedHeading(cells, width, layout.columns.length) : cells,
    );
  const isHeading = (cell) => isWord(cell) && !/^[([]/.test(cell);
  const context = {
    headingOf: (column) => titles.findLast((cells) => isHeading(cells[column]))?.[column] ?? '',
    timeAll: (part) => instantsOf(part.rows, part.walls, layout.kind, options),
  };
  const whole = { rows: data, walls: wallsOf(data, layout, options), read, label: '' };
  const parts = bySensor({ ...whole, dated: layout.kind !== 'clock' }, columns, context);
  if (layout.kind === 'clock' && parts.length === 1) refuseRestartedClock(sorted);
  if (layout.kind === 'clock') refuseSkippedDay(sorted);

  return parts.map((part) => {
    refuseUnnamedSensors(part);
    refuseSecondPass(part, part.instants);
    const own = part.read.filter(hasReadings);
    const sample = part.rows.slice(0, 20).map(({ cells }) => cells);
    const described = describeColumns(
      own.map(({ column }) => column),
      titles,
      sample,
    );
    const channels = own.map(({ column, values }, at) => {
      refuseChangedUnit(part.rows, column);
      const { name, unit } = described[at];
      return { column, name: `${part.label} ${name}`.trim(), unit, values };
    });
    return { instants: part.instants, channels };
  });
}
