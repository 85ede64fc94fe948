// Splits a pasted log, and works out its headings and what each column is for.
import { logWords } from '../../../locales/recorderLog.js';
import { asChosen } from '../../paste/columns.js';
import { refuse } from '../../paste/pasteError.js';
import {
  linesOf,
  sampleOf,
  SEPARATORS,
  splitTable,
  TITLE_ROWS,
  upTo,
  widthOf,
} from '../../paste/table.js';
import { epochIn, isNumber, isWord, momentReader, zoneIn } from './cells.js';
import { clocksOf, profilesOf, timeRoles } from './clocks.js';
import { durationIn, elapsedUnitOf, headingOver } from './elapsed.js';
import { headingsOf, spacedHeading, spreadOverTime } from './headings.js';
import { LOG_LIMITS as MOST } from './logLimits.js';
import { sortOutRows } from './readingRows.js';
import { sensorColumns } from './sensors.js';
import { timeReader } from './timeline.js';

/** A row counts if it has a time and a number, and for half if it has only counts. */
function fit(rows) {
  const momentIn = momentReader();
  const isTime = (cell) => momentIn(cell) || durationIn(cell)?.face || epochIn(cell);
  function worth(cells) {
    if (!cells.some(isTime)) return cells.filter(durationIn).length > 1 ? 0.5 : 0;
    if (cells.length > 1 && cells.some(isNumber)) return 1;
    return cells.some((cell) => /^[^:]*\d[^:]*$/.test(cell) && !isTime(cell)) && cells.length > 1
      ? 0.5
      : 0.01;
  }
  return rows.reduce((sum, { cells }) => sum + worth(cells.slice(0, MOST.sampledCells)), 0);
}

export function splitLog(text) {
  if (text.length > MOST.characters) refuse(logWords.tooLong);
  const lines = linesOf(text);
  const wide = lines.findIndex((line) => line.length > MOST.lineLength);
  if (wide >= 0) refuse(logWords.tooWide(wide + 1));
  if (lines.filter(Boolean).length > MOST.rows + TITLE_ROWS)
    refuse(logWords.tooManyRows(MOST.rows));
  const table = splitTable(lines, fit, [...SEPARATORS, ' ']);
  if (!table.rows.length) refuse(logWords.empty);
  const width = widthOf(table.rows);
  if (width > MOST.columns || width * table.rows.length > MOST.cells) refuse(logWords.tooManyCells);
  return table;
}

/** The rows that `clock` times, sorted out from titles and notes. */
function rowsTimedBy(clock, rows, isData, headerLine) {
  const timeIn = timeReader(clock);
  const numbersIn = ({ cells }) =>
    [...cells.keys()].filter((at) => isData(at) && clock.owns(at) && isNumber(cells[at]));
  const timed = rows.map(({ line, cells }) => ({
    ...{ line, cells, time: line <= headerLine ? null : timeIn(cells) },
    written: () => clock.columns.map((at) => cells[at] ?? '').join(' '),
  }));
  return { clock, ...sortOutRows(timed, numbersIn) };
}

/** The column step's layout. Each of its `parts` is a clock with the rows that it times. */
export function arrangeLog(table, choices = {}) {
  const { rows, separator } = table;
  const below = rows.filter(({ line }) => !(line <= choices.headerLine));
  const sample = sampleOf(below);
  const top = rows
    .slice(0, TITLE_ROWS + 2)
    .map(({ cells }) =>
      separator === ' ' && isWord(cells[0]) && !cells.some(isNumber)
        ? spacedHeading(cells, rows.at(-1).cells.length)
        : cells,
    );
  const profiles = profilesOf(sample, (at) => headingOver(top, at));
  const guessed = timeRoles(sample, profiles, choices);
  const told = Object.values(choices.columns ?? {}).includes('elapsed');
  const timing = asChosen(
    upTo(widthOf(below)).map((at) => ({
      role: (!told && guessed[at]) || null,
      unit: profiles[at] && elapsedUnitOf(profiles[at]),
    })),
    choices,
  );
  const isData = (at) => !['time', 'elapsed'].includes(timing[at]?.role);
  const parts = clocksOf(timing, profiles).map((clock) =>
    rowsTimedBy(clock, rows, isData, choices.headerLine),
  );
  const start = below.findIndex(({ cells }) => cells.some(isNumber));
  const main = parts.reduce((a, b) => (b.data.length > a.data.length ? b : a), parts[0]);
  const body = main?.data.length ? main.data : below.slice(Math.max(0, start));
  const width = Math.max(widthOf(body), ...parts.map(({ data }) => widthOf(data)));
  const timeColumns = main?.clock.columns ?? [];
  const titles = (main?.data.length ? main.titles : rows.filter(({ line }) => line < body[0]?.line))
    .slice(-TITLE_ROWS)
    .map((row) => ({
      ...row,
      cells:
        separator === ' '
          ? spacedHeading(row.cells, width, timeColumns.length)
          : spreadOverTime(row.cells, body, timeColumns, main?.titles),
    }));
  const rowsOf = (at) => parts.find(({ clock }) => clock.owns(at))?.data ?? body;
  const numbers = upTo(width).filter(
    (at) =>
      isData(at) &&
      rowsOf(at).some(({ cells }) => /\d/.test(cells[at] ?? '') && isNumber(cells[at])),
  );
  const { headerLine, describe } = headingsOf(titles, timeColumns, numbers, choices.headerLine);
  const described = upTo(width).map((at) => ({ ...describe(at, rowsOf(at)), at }));
  const free = described.filter(({ at }) => isData(at) && choices.columns?.[at] === undefined);
  const sensors = parts.length === 1 ? sensorColumns(main.data, free, numbers) : [];
  const found = described.map((column) => {
    const { at, role, unit } = timing[column.at] ?? column;
    if (!isData(at)) return { ...column, role, unit: role === 'elapsed' ? unit : null };
    return {
      ...column,
      role: sensors.includes(at) ? 'sensor' : numbers.includes(at) ? 'reading' : null,
    };
  });
  const zoneNote = titles
    .map(({ cells }) => cells.join(' '))
    .find((text) => /zone|times?(?:tamps)? (?:are )?in/i.test(text) && zoneIn(text) !== undefined);
  for (const { clock } of parts) clock.zone ??= zoneIn(zoneNote);
  // Each sensor's rows may name a unit of their own.
  const unitOf = ({ at }, own) =>
    choices.units?.[at] ?? describe(at, own).unit ?? choices.lastUnits?.[at] ?? null;
  return { ...table, titles, body, headerLine, parts, unitOf, columns: asChosen(found, choices) };
}
