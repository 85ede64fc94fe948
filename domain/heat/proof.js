// Which of a load's readings are proof: those taken within the cycle, and not dated ahead.
import { liveBatches, placeOf } from './loadLog.js';
import { MINUTE } from './units.js';

const MOST_AHEAD = 10 * MINUTE;

const minuteOf = (instant) => Math.floor(Date.parse(instant) / MINUTE) * MINUTE;

/** `[first, last]` instant. Times are chosen in whole minutes, so both minutes count in full. */
export const spanOf = ({ startAt, endAt }) => [
  minuteOf(startAt),
  endAt ? minuteOf(endAt) + MINUTE - 1 : Infinity,
];

/** The latest time that a batch can speak of, by the phone's clock or the server's. */
export const latestFor = ({ createdAt, receivedAt }) =>
  createdAt
    ? Math.max(Date.parse(createdAt), Date.parse(receivedAt ?? createdAt)) + MOST_AHEAD
    : Infinity;

/** The batches cut down to their proof, and `{ count, from, to }` of what was not, or null. */
export function splitProof(load, batches, names) {
  const [start, end] = spanOf(load);
  const outside = { count: 0, from: Infinity, to: -Infinity };
  const proof = liveBatches(batches).map((batch) => {
    if (!batch.readings) return batch;
    const { times, channels } = batch.readings;
    const first = placeOf(times, start);
    const past = placeOf(times, Math.min(end, latestFor(batch)) + 1, first);
    if (first === 0 && past === times.length) return batch;
    const counted = channels.filter(({ name }) => names.includes(name));
    for (const { values } of counted) {
      values.forEach((value, row) => {
        if (value === null || (row >= first && row < past)) return;
        outside.count += 1;
        outside.from = Math.min(outside.from, times[row]);
        outside.to = Math.max(outside.to, times[row]);
      });
    }
    const readings = {
      times: times.slice(first, past),
      channels: counted.map(({ name, values }) => ({ name, values: values.slice(first, past) })),
    };
    return { ...batch, readings };
  });
  return { proof, outside: outside.count > 0 ? outside : null };
}
