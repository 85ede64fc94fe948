// Lays a load's batches of readings on one time line, in °C.
import { inOrder } from '../order.js';
import { toCelsius } from './units.js';

/** In the same order on every device, whichever batch arrived first. */
export const liveBatches = (batches) =>
  inOrder(
    'heatBatch',
    batches.filter(({ struckReason }) => !struckReason),
  );

/** The thermocouples named at the start, then any that a batch brought. */
export const thermocouplesOf = (load, batches) => [
  ...new Set([...load.thermocouples, ...liveBatches(batches).flatMap(({ names }) => names)]),
];

/** Those that are judged: every one that has not been left out. */
export const countedThermocouples = (load, batches) =>
  thermocouplesOf(load, batches).filter((name) => !load.leftOut.some((left) => left.name === name));

/** The first place in ascending `times`, from `low` on, that is not before `time`. */
export function placeOf(times, time, low = 0) {
  let high = times[low] >= time ? low : times.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (times[middle] < time) low = middle + 1;
    else high = middle;
  }
  return low;
}

function mergedTimes(lists) {
  if (lists.length < 2) return lists[0]?.slice() ?? [];
  // Shortest first, so that a night's rounds meet a recorder's long log only once.
  const [longest, ...rest] = lists.sort((a, b) => b.length - a.length);
  const others = [...new Set(rest.flat())].sort((a, b) => a - b);
  const times = [];
  for (let l = 0, o = 0; l < longest.length || o < others.length;) {
    const time = o === others.length || longest[l] <= others[o] ? longest[l] : others[o];
    times.push(time);
    if (longest[l] === time) l += 1;
    if (others[o] === time) o += 1;
  }
  return times;
}

// These two pass over every value. As plain loops, they box no number.
function copyInto(column, rows, values, unit, filled) {
  for (let index = 0; index < rows.length; index += 1) {
    if (rows[index] < 0 || values[index] === null) continue;
    column[rows[index]] = toCelsius(values[index], unit);
    filled[rows[index]] = true;
  }
}

function picked(list, rows) {
  const values = Array(rows.length).fill(NaN);
  for (let index = 0; index < rows.length; index += 1) values[index] = list[rows[index]];
  return values;
}

/** `{ times, channels }` of every thermocouple in `names`, with NaN where one has no reading. */
export function logOfBatches(batches, names) {
  const tables = liveBatches(batches).filter(({ readings }) => readings);
  const recorded = mergedTimes(tables.map(({ readings }) => readings.times));
  // Unlike null, NaN leaves these as arrays of plain numbers, which are much quicker to read.
  const columns = names.map(() => Array(recorded.length).fill(NaN));
  const filled = Array(recorded.length).fill(false);
  const added = new Map();

  function rowAt(time) {
    const place = placeOf(recorded, time);
    if (recorded[place] === time) return place;
    if (!added.has(time)) {
      added.set(time, recorded.length + added.size);
      for (const column of columns) column.push(NaN);
    }
    return added.get(time);
  }

  /** Answers whether another value was there first. */
  function write(column, row, value) {
    filled[row] = true;
    if (Number.isNaN(column[row])) column[row] = value;
    return column[row] !== value;
  }

  for (const { readings, unit } of tables) {
    let place = -1;
    const rows = readings.times.map((time) => (place = placeOf(recorded, time, place + 1)));
    const channels = readings.channels
      .map(({ name, values }) => ({ column: columns[names.indexOf(name)], values }))
      .filter(({ column }) => column);
    // Nearly every row is the first at its moment, and has nothing to clash with.
    const free = rows.map((row) => (filled[row] ? -1 : row));
    for (const { column, values } of channels) copyInto(column, free, values, unit, filled);
    rows.forEach((first, index) => {
      if (free[index] >= 0) return;
      // Two people may disagree about one moment. Both readings count, a millisecond apart.
      for (let row = first, time = recorded[first]; ; row = rowAt((time += 1))) {
        let clash = false;
        for (let at = 0; at < channels.length; at += 1) {
          const value = channels[at].values[index];
          if (value !== null && write(channels[at].column, row, toCelsius(value, unit)))
            clash = true;
        }
        if (!clash) break;
      }
    });
  }

  const logOf = (times, pick) => ({
    times,
    channels: names.map((name, at) => ({ name, values: pick(columns[at]) })),
  });
  if (added.size === 0 && !filled.includes(false)) return logOf(recorded, (column) => column);
  const times = recorded.concat([...added.keys()]);
  const order = [...times.keys()].filter((row) => filled[row]).sort((a, b) => times[a] - times[b]);
  const inTimeOrder = (list) => picked(list, order);
  return logOf(inTimeOrder(times), inTimeOrder);
}
