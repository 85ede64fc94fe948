// Logs with one row for each sensor. Read as one channel, a hot sensor would hide a cold one.
import { logWords } from '../../../locales/recorderLog.js';
import { refuse } from '../../paste/pasteError.js';
import { MINUTE } from '../units.js';
import { isNumber, numberIn } from './cells.js';

export const MOST_SENSORS = 128;
const NEARLY_ALL = 0.9;
const SMOOTHER = 3;
const TOGETHER = 5 * MINUTE;
const ROUND_SIZES = [2, 3, 4, 5, 6, 8, 10, 12];
const ROWS_SAMPLED = 240;
// Degrees from row to row. Less may be one sensor's flicker.
const WIDE_JUMP = 5;

const SENSOR =
  /^(?:sensor|ch(?:an(?:nel)?)?|kanal|canal|probe|t\/?c|thermocouple|tag|point|input|pen|logger|device)[ _.-]*(?:no|nr|num(?:ber)?|id|#|name)?\.?$/i;
const PART_OF_A_MINUTE = /^(?:m?s|m?secs?|(?:milli)?seconds?|milli\w*)$/i;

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
      if (!Number.isFinite(value)) return;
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

/** Whether each block of rows that begins at one of `turns` goes back to the first row's time. */
function startAgain(rows, turns) {
  const msAt = (at) => rows[at].time.instant ?? rows[at].time.ms ?? rows[at].time.count * MINUTE;
  const nearStart = (at) =>
    rows[at].time.date === rows[0].time.date && Math.abs(msAt(at) - msAt(0)) <= TOGETHER;
  return turns.every((at) => nearStart(at) && (!nearStart(at - 1) || msAt(at) < msAt(at - 1)));
}

function namesSensors(rows, { at: column, heading }, numbers) {
  const labels = rows.map(({ cells }) => cells[column] ?? '');
  const names = [...new Set(labels)];
  const others = numbers.filter((at) => at !== column);
  if (names.length < 2 || names.length > MOST_SENSORS || !others.length) return false;
  const ids = names.filter(isNumber).map(numberIn);
  const fitting = labels.filter((label) => label && !/\d:\d/.test(label));
  if (fitting.length < rows.length * NEARLY_ALL || !ids.every(Number.isInteger)) return false;
  const turns = [...labels.keys()].filter((at) => at && labels[at] !== labels[at - 1]);
  const plainly = !ids.length || (ids.includes(1) && Math.max(...ids) <= MOST_SENSORS);
  const together = rows[turns[0]].written() === rows[0].written();
  if (SENSOR.test(heading) && (plainly || together)) return true;
  if (rows.length < 2 * names.length || PART_OF_A_MINUTE.test(heading)) return false;
  if (turns.length === names.length - 1) return startAgain(rows, turns);

  const isRelay = heading && ids.includes(0) && !together;
  const inTurn = turns.length >= (rows.length - 1) * NEARLY_ALL;
  if (plainly && inTurn && !isRelay && (!ids.length || rows.length >= 3 * names.length))
    return true;
  const inSeries = !(Math.max(...ids) - Math.min(...ids) >= 2 * ids.length);
  const sample = rows.slice(0, ROWS_SAMPLED);
  const traces = others.map((at) => sample.map(({ cells }) => numberIn(cells[at])));
  return !isRelay && (inSeries || together) && zigzags(labels, traces);
}

/** Those of `columns` that say which sensor a row is: a logger, say, and then its channel. */
export function sensorColumns(rows, columns, numbers) {
  const rank = ({ at, heading }) => 2 * SENSOR.test(heading) + !numbers.includes(at);
  const found = [...columns]
    .sort((a, b) => rank(b) - rank(a))
    .find((column) => namesSensors(rows, column, numbers));
  if (!found) return [];
  const own = rows.filter(({ cells }) => cells[found.at] === rows[0].cells[found.at]);
  const others = numbers.filter((at) => at !== found.at);
  return [found.at, ...sensorColumns(own, columns, others)];
}

/** Several sensors' rows with nothing to say which is which. */
export function refuseUnnamedSensors({ rows, read }, walls) {
  let place = 0;
  const places = walls.map((wall, at) => (place = wall === walls[at - 1] ? place + 1 : 0));
  const shareTimes = places.filter(Boolean).length >= rows.length / 4;
  const from = Math.max(0, (rows.length - ROWS_SAMPLED) >> 1);
  const sampled = (list) => list.slice(from, from + ROWS_SAMPLED);
  const traces = read.map(({ values }) => sampled(values));
  const inTurns = (size) =>
    rows.length >= 4 * size &&
    zigzags(
      traces[0].map((_, at) => at % size),
      traces,
      WIDE_JUMP,
    );
  if (shareTimes ? zigzags(sampled(places), traces) : ROUND_SIZES.some(inTurns)) {
    refuse(logWords.unnamedSensors(rows[shareTimes ? places.indexOf(1) : 1].line), 'columns');
  }
}
