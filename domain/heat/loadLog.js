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

/** `{ times, channels }` of every thermocouple in `names`. */
export function logOfBatches(batches, names) {
  const rows = new Map();
  const rowAt = (time) =>
    rows.get(time) ??
    rows
      .set(
        time,
        names.map(() => null),
      )
      .get(time);
  for (const { readings, unit } of liveBatches(batches)) {
    const channels = (readings?.channels ?? [])
      .map(({ name, values }) => ({ column: names.indexOf(name), values }))
      .filter(({ column }) => column >= 0);
    readings?.times.forEach((recorded, index) => {
      // Two people may disagree about one moment. Both readings count, a millisecond apart.
      for (let time = recorded, clash = true; clash; time += 1) {
        clash = false;
        for (const { column, values } of channels) {
          if (values[index] === null) continue;
          const value = toCelsius(values[index], unit);
          const row = rowAt(time);
          row[column] ??= value;
          clash ||= row[column] !== value;
        }
      }
    });
  }
  const times = [...rows.keys()].sort((a, b) => a - b);
  const ordered = times.map((time) => rows.get(time));
  return {
    times,
    channels: names.map((name, column) => ({ name, values: ordered.map((row) => row[column]) })),
  };
}

/** The log that is judged: every thermocouple that has not been left out. */
export function judgedLog(load, batches) {
  const counts = (name) => !load.leftOut.some((left) => left.name === name);
  return logOfBatches(batches, thermocouplesOf(load, batches).filter(counts));
}
