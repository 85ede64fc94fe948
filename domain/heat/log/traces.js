// Reads the rows that one clock times into a trace for each channel.
import { logWords } from '../../../locales/recorderLog.js';
import { nameOf } from '../../paste/columns.js';
import { askMark, decimalMarkOf, markIn, unclearIn, ungrouped } from '../../paste/decimalMarks.js';
import { refuse } from '../../paste/pasteError.js';
import { sampleOf } from '../../paste/table.js';
import { isTemperature } from '../units.js';
import { isNumber, numberIn } from './cells.js';
import { isOffThePart, kindOfChannel } from './channelKinds.js';
import { durationIn } from './elapsed.js';
import { refuseLostReadings } from './readingRows.js';
import { MOST_SENSORS, refuseUnnamedSensors } from './sensors.js';
import * as shapes from './shapes.js';
import { instantsOf, wallsOf } from './timeline.js';

// A bare K is a type of thermocouple, and "0.1 °C" may be a resolution.
const OTHER_SCALE = /kelvin|(?:°|deg\.? ?)k\b|tenths|(?:(?:\b|°[cf])x ?|[×*] ?|\b1\/)10(?![\d.,])/i;
const ALARM_MARK = /(?<=\d) ?(?:[*!]|[HL]{1,2}|HI|LO|HIGH|LOW|ALM|ALARM)$/i;
// Recorders mark a missing reading with a word, an error's number, or a bound past any furnace's heat.
const MISTYPED = /^(?!<|> ?\d{4}|.*err|e-?\d)(?:\+?\d[\d.,]|.*\d{3})/i;
const FULL_SCALE = 3276.7;
const HOT = 100;

/** Asks only where it matters, and nothing else in the column tells. */
function markOf(cells, column, { body }, { decimalMark }) {
  const unclear = cells
    .filter((cell) => /^\+? ?[1-3][.,]\d{3}(?!\d)/.test(cell))
    .flatMap(unclearIn);
  if (!unclear.length) return undefined;
  const mark = markIn(unclear[0]);
  const other = mark === ',' ? '.' : ',';
  const shown = decimalMarkOf(cells);
  if (shown) return shown;
  // Among 950 and 1,050, neither is near one degree. Beside 598,700, both are decimals.
  if (cells.some((cell) => numberIn(cell) >= HOT && cell.includes(mark))) return mark;
  if (cells.some((cell) => numberIn(cell) >= HOT)) return other;
  if (isOffThePart(column.heading) && !column.unit) return mark;
  if (decimalMark) return decimalMark;
  const beside = decimalMarkOf(sampleOf(body).flatMap((row) => row.cells.filter(isNumber)));
  if (beside === other || (beside && kindOfChannel(column.heading) !== 'part' && !column.unit))
    return beside;
  return askMark(unclear[0]);
}

function valuesOf(rows, column, layout, options) {
  const cells = rows.map((row) => row.cells[column.at] ?? '');
  const mark = markOf(cells, column, layout, options);
  const isUsed = !isOffThePart(column.heading);
  return cells.map((cell, at) => {
    const text = mark ? ungrouped(cell, mark) : cell;
    const value = numberIn(text) || numberIn(text.replace(ALARM_MARK, ''));
    // A word is a missing reading, but a mistyped number may be the one that fails the cycle.
    if (
      Number.isNaN(value) &&
      isUsed &&
      MISTYPED.test(cell) &&
      isNumber(cells[at - 1] ?? cells[at + 1])
    )
      refuse(logWords.badReading(rows[at].line, cell.slice(0, 60), nameOf(column)), 'columns');
    return isTemperature(value) && value !== FULL_SCALE ? value : null;
  });
}

/** A count of seconds may be written with a thousands mark too. */
function recounted({ data, clock }, { separator }, { decimalMark }) {
  const cells = data.map((row) => row.cells[clock.columns[0]]);
  const [unclear] = cells.flatMap(unclearIn).filter((_, at) => !data[at].time.face);
  if (!unclear) return data;
  const mark = decimalMarkOf(cells) ?? decimalMark ?? (separator === ',' ? '.' : askMark(unclear));
  return data.map((row, at) => ({ ...row, time: durationIn(ungrouped(cells[at], mark)) }));
}

const hasReadings = ({ values }) => values.some((value) => value !== null);

/** The places of each sensor's rows, by its name. A log with no sensor column has one, unnamed. */
function bySensor(rows, columns) {
  const places = new Map();
  const named = ({ at, heading }, cells) =>
    isNumber(cells[at]) ? `${heading || logWords.sensor} ${cells[at]}` : cells[at];
  rows.forEach(({ cells }, place) => {
    const label = columns.map((column) => named(column, cells)).join(' ');
    (places.get(label) ?? places.set(label, []).get(label)).push(place);
  });
  return [...places];
}

/** `[{ instants, channels: [{ column, name, unit, values }] }]`: one item, or one for each sensor. */
export function tracesOf(part, layout, options) {
  const { clock, data } = part;
  const own = (role) => layout.columns.filter((each) => each.role === role && clock.owns(each.at));
  refuseLostReadings(part);
  if (layout.separator === ',') shapes.refuseSplitDecimals(layout.titles.at(-1), data, clock);
  if (layout.separator === ' ') shapes.refuseShiftedCells(data, part.numbersIn);
  const read = own('reading')
    .map((column) => ({ column, values: valuesOf(data, column, layout, options) }))
    .filter(hasReadings);
  const scaled = own('reading').find(({ heading }) => OTHER_SCALE.test(heading));
  if (scaled) refuse(logWords.otherScale(layout.headerLine, scaled.heading), 'columns');
  if (!read.length) return [];
  const places = read.map(({ column }) => column.at);
  shapes.refuseNewHeadings(part, clock, places);
  shapes.refuseShiftedNames(data, places);

  const counted = clock.kind === 'elapsed' ? recounted(part, layout, options) : data;
  const walls = wallsOf(counted, clock, options);
  const sensors = bySensor(data, own('sensor'));
  if (sensors.length > MOST_SENSORS) refuse(logWords.tooManyCells, 'columns');
  if (clock.kind === 'clock' && sensors.length === 1) shapes.refuseRestartedClock(part);
  if (clock.kind === 'clock') shapes.refuseSkippedDay(part);
  // Rows that take turns share one clock. A block of rows has its own midnights.
  const inBlocks = sensors.every(([, at]) => at.at(-1) - at[0] === at.length - 1);
  const shared = inBlocks ? null : instantsOf(data, walls, clock, options);

  return sensors.map(([label, at]) => {
    const pick = (list) => (sensors.length > 1 ? at.map((place) => list[place]) : list);
    const rows = pick(data);
    const instants = shared ? pick(shared) : instantsOf(rows, pick(walls), clock, options);
    const own = read
      .map(({ column, values }) => ({ column, values: pick(values) }))
      .filter(hasReadings);
    if (own.length) refuseUnnamedSensors({ rows, read: own }, instants);
    shapes.refuseSecondPass({ rows, read: own }, instants);
    const channels = own.map(({ column, values }) => {
      shapes.refuseChangedUnit(rows, column.at);
      const unit = layout.unitOf(column, rows);
      return { column: column.at, name: `${label} ${nameOf(column)}`.trim(), unit, values };
    });
    return { instants, channels };
  });
}
