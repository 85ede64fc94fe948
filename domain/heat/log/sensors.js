// Logs with one row for each sensor. Read as one channel, a hot sensor would hide a cold one.
import { logWords } from '../../../locales/recorderLog.js';
import { DAY, MINUTE } from '../units.js';
import { isNumber, numberIn } from './cells.js';
import { LogError } from './logError.js';

const MOST_SENSORS = 128;
const NEARLY_ALL = 0.9;
const SMOOTHER = 3;
const TOGETHER = 5 * MINUTE;
const ROUND_SIZES = [2, 3, 4, 5, 6, 8, 10, 12];
const ROWS_SAMPLED = 240;
// Degrees from row to row. Less may be one sensor's flicker.
const WIDE_JUMP = 5;

const SENSOR =
  /^(?:sensor|ch(?:an(?:nel)?)?|kanal|canal|probe|t\/?c|thermocouple|tag|point|input|pen)[ _.-]*(?:no|nr|num(?:ber)?|id|#|name)?\.?$/i;
const PART_OF_A_MINUTE = /^(?:m?s|m?secs?|(?:milli)?seconds?|milli\w*)$/i;

const turnsIn = (list) => list.filter((item, at) => at > 0 && item !== list[at - 1]).length;

/** Row numbers, in a sample that may skip rows. */
export const isCounter = (values) =>
  values[0] <= 1 &&
  values.every((value, at) => Number.isInteger(value) && !(value <= values[at - 1]));

/** Whether the readings jump from row to row, yet run smoothly under each label. */
function zigzags(labels, traces, leastJump = 0) {
  const ratios = traces.flatMap((values) => {
    const last = new Map();
    let [previous, across, along, pairs] = [null, 0, 0, 0];
    values.forEach((value, at) => {
      if (value === null) return;
      if (last.has(labels[at])) {
        across += Math.abs(value - previous);
        along += Math.abs(value - last.get(labels[at]));
        pairs += 1;
      }
      last.set(labels[at], (previous = value));
    });
    const jumps = across > leastJump * pairs && pairs >= 4 && !isCounter(values);
    return jumps ? across / along : [];
  });
  return ratios.length > 0 && ratios.every((ratio) => ratio > SMOOTHER);
}

/** For each row, how many rows just before it have its time. */
function placesInRound(walls) {
  let place = 0;
  return walls.map((wall, at) => (place = wall === walls[at - 1] ? place + 1 : 0));
}

/** Whether most times have several rows, and the same few labels tell those rows apart. */
function sharesTimes(labels, walls, count) {
  const places = placesInRound(walls);
  const repeats = places.filter(Boolean).length;
  const widest = places.reduce((most, place) => Math.max(most, place + 1), 1);
  if (repeats < walls.length / 4 || count > widest) return false;
  const distinct = new Set(labels.map((label, at) => `${walls[at]} ${label}`)).size;
  return walls.length - distinct <= repeats * (1 - NEARLY_ALL);
}

/** Whether each label has one block of rows, and every block goes back to the same start. */
function startsAgain(labels, walls, count) {
  const starts = [...labels.keys()].filter((at) => at > 0 && labels[at] !== labels[at - 1]);
  const goesBack = (at) =>
    Math.abs(walls[at] - walls[0]) <= TOGETHER &&
    (walls[at] - walls[at - 1] + DAY) % DAY > TOGETHER;
  return starts.length === count - 1 && starts.every(goesBack);
}

function labelsIn(rows, column) {
  const seen = new Set();
  for (const { cells } of rows) {
    if (seen.add(cells[column] ?? '').size > MOST_SENSORS) return null;
  }
  if (seen.size < 2) return null;
  const labels = rows.map(({ cells }) => cells[column] ?? '');
  if (labels.filter(Boolean).length < rows.length * NEARLY_ALL) return null;
  const numbers = [...seen].filter(isNumber).map((label) => numberIn(label));
  if (!numbers.every(Number.isInteger) || /\d:\d/.test(labels[0])) return null;
  const [least, most] = [Math.min(...numbers), Math.max(...numbers)];
  return {
    ...{ column, labels, count: seen.size, words: numbers.length === 0 },
    low: least >= 0 && most <= MOST_SENSORS,
    fromOne: numbers.includes(1),
    inSeries: most - least < 2 * seen.size,
  };
}

/**
 * `{ column, labels, inBlocks }` of the column that says which sensor a row is, or undefined.
 * `read` holds each numeric column's values. `headingOf` gives '' where a column has no heading.
 */
export function sensorColumn({ rows, walls, read, dated }, columns, headingOf) {
  let order;
  const inTime = (list) => {
    order ??= [...rows.keys()].sort((a, b) => (dated ? walls[a] - walls[b] : 0));
    return order.map((at) => list[at]);
  };
  function namesSensors({ column, labels: written, count, words, low, fromOne, inSeries }) {
    const others = read.filter((each) => each.column !== column);
    const heading = headingOf(column);
    if (others.length === 0 || PART_OF_A_MINUTE.test(heading)) return false;
    const rounds = rows.length / count;
    const shared = () => sharesTimes(inTime(written), inTime(walls), count);
    if (SENSOR.test(heading) && (words || (low && (fromOne || shared())))) return true;
    if (rounds < 2) return false;
    if (startsAgain(written, walls, count)) return true;
    const labels = inTime(written);
    const inTurn = turnsIn(labels) >= (rows.length - 1) * NEARLY_ALL;
    if (words ? inTurn || shared() : inTurn && rounds >= 3 && (low || inSeries) && shared())
      return true;
    if (inTurn && rounds >= 3 && low && fromOne && (!heading || !written.includes('0')))
      return true;
    const traces = () => others.map(({ values }) => inTime(values));
    return (low || inSeries || inTurn) && zigzags(labels, traces());
  }
  const rank = ({ column, words, low }) => 4 * SENSOR.test(headingOf(column)) + 2 * words + low;
  const found = columns
    .map((column) => labelsIn(rows, column))
    .filter(Boolean)
    .sort((a, b) => rank(b) - rank(a) || a.count - b.count)
    .find(namesSensors);
  return found && { ...found, inBlocks: turnsIn(found.labels) === found.count - 1 };
}

/** Whether the rows in the middle of the log come round in turns, each with a time of its own. */
function takeTurns(traces) {
  const from = Math.max(0, (traces[0].length - ROWS_SAMPLED) >> 1);
  const sample = traces.map((values) => values.slice(from, from + ROWS_SAMPLED));
  const placesIn = (size) => sample[0].map((_, at) => at % size);
  return ROUND_SIZES.some(
    (size) => sample[0].length >= 4 * size && zigzags(placesIn(size), sample, WIDE_JUMP),
  );
}

/** Several sensors' rows with nothing to say which is which. */
export function refuseUnnamedSensors({ rows, walls, read }) {
  const places = placesInRound(walls);
  const traces = read.map(({ values }) => values);
  const shareTimes = places.filter(Boolean).length >= rows.length / 4;
  if (shareTimes ? zigzags(places, traces) : takeTurns(traces)) {
    throw new LogError(logWords.unnamedSensors(rows[shareTimes ? places.indexOf(1) : 1].line));
  }
}
