// Tables that stand side by side, each channel or group of channels with its own time column.
import { logWords } from '../../../locales/recorderLog.js';
import { DAY, HOUR } from '../units.js';
import { isNumber, momentReader, numberIn } from './cells.js';
import { COUNTDOWN, headingOver, saysElapsed } from './elapsed.js';
import { LogError } from './logError.js';
import { isCounter } from './sensors.js';

const NEAR = 3 * HOUR;
const SAME_MOMENT = /utc|gmt|local|upload|receiv/i;

const placeOf = ({ kind, columns }) => columns[kind === 'pair' ? 1 : 0];
const hasOwnDate = ({ kind, columns }) =>
  kind === 'stamp' || (kind === 'pair' && Math.abs(columns[0] - columns[1]) === 1);

/** As "Time 1" and "Time 2" are. */
function headedAlike(layouts, top) {
  const [first, second] = layouts.map((at) => headingOver(top, placeOf(at)).replace(/\d/g, ''));
  return Boolean(first) && first === second;
}

const readAlike = (a, b) => a.kind === b.kind || (hasOwnDate(a) && hasOwnDate(b));

/** A second clock may be a programme's timer. One that times readings keeps close to the first. */
function timesReadings(other, main, rows, top) {
  if (!readAlike(other, main)) return false;
  if (headedAlike([main, other], top)) return true;
  const heading = headingOver(top, placeOf(other));
  const cellsOf = (layout) => rows.map((cells) => cells[placeOf(layout)]).filter(Boolean);
  if (new Set(cellsOf(other)).size < 2) return false;
  if (SAME_MOMENT.test(heading) || COUNTDOWN.test(heading)) return false;
  if (main.kind === 'elapsed') return other.unit === main.unit && !/segment|step/i.test(heading);
  if (saysElapsed(heading)) return false;
  if (hasOwnDate(other) || other.kind === 'epoch' || other.kind === 'dayNumber') return true;
  const [first, second] = [main, other].map((at) => momentReader()(cellsOf(at)[0])?.clock?.ms);
  const apart = Math.abs(first - second);
  return Math.min(apart, DAY - apart) <= NEAR;
}

/**
 * Each table as `{ layout, isData }`. `others` are the other ways that `rows`, a sample of the
 * readings, might tell the time, and `top` is the log's first rows.
 */
export function tablesIn(main, others, rows, top) {
  const timed = [main];
  for (const other of others) {
    const taken = timed.some(({ columns }) => columns.includes(placeOf(other)));
    if (!taken && timesReadings(other, main, rows, top)) timed.push({ ...main, ...other });
  }
  const isData = (column) => !timed.some(({ columns }) => columns.includes(column));
  // Headed alike, it times some of the readings, but not in a way that can be followed.
  const odd = others.find(
    (other) =>
      isData(placeOf(other)) &&
      Math.abs(placeOf(other) - placeOf(main)) > 1 &&
      headedAlike([main, other], top),
  );
  if (odd) throw new LogError(logWords.oddTimeColumn(placeOf(odd) + 1));
  const whole = [{ layout: main, isData }];
  if (timed.length === 1) return whole;

  timed.sort((a, b) => placeOf(a) - placeOf(b));
  const width = Math.max(...rows.map((cells) => cells.length));
  const edges = [-1, ...timed.map(placeOf), Infinity];
  const within = (gap) => (column) =>
    isData(column) && column > edges[gap] && column < edges[gap + 1];
  const hasReadings = (gap) =>
    [...Array(width).keys()].filter(within(gap)).some((column) => {
      const cells = rows.map((row) => row[column]).filter(isNumber);
      return cells.length > 0 && !(gap === 0 && isCounter(cells.map((cell) => numberIn(cell))));
    });
  // Readings follow their time, unless they stand before the first time and not after the last.
  const shift = hasReadings(0) && !hasReadings(timed.length) ? 0 : 1;
  const tables = timed
    .map((layout, at) => ({ layout, gap: at + shift }))
    .filter(({ gap }) => hasReadings(gap));
  if (tables.length < 2 && !(tables.length && headedAlike(timed, top))) return whole;
  const [left, right] = timed.map(placeOf);
  const apart = rows.some((cells) => cells[left] !== cells[right]);
  if (right === left + 1 && apart && headedAlike(timed, top)) {
    throw new LogError(logWords.oddTimeColumn(right + 1));
  }
  return tables.map(({ layout, gap }, at) => ({
    layout,
    isData: (column) => within(gap)(column) || (at === 0 && within(0)(column)),
  }));
}
