// Choosing channels and a span from a log that has been read, to make a batch of it.
import { MINUTE } from './units.js';

const NOT_ON_THE_PART = /set ?p|\b(?:sp|sv|mv|no|ms)\b|output|index|serial|alarm|scan|record|^#/i;
const MOST_GUESSED = 12;

/** The channels to tick at first; none, where a guess could take in a set point. */
export function likelyChannels({ channels }, thermocoupleCount) {
  const plausible = channels.filter(({ name }) => !NOT_ON_THE_PART.test(name));
  const withUnit = plausible.filter(({ unit }) => unit);
  const [likely, most] = withUnit.length
    ? [withUnit, MOST_GUESSED]
    : [plausible, thermocoupleCount];
  return likely.length <= most ? likely.map(({ name }) => name) : [];
}

/** Which thermocouple each heading is: as `picked`, else its namesake, else the next one free. */
export function assignNames(headings, thermocouples, picked) {
  const names = new Map();
  const give = (choose) => {
    for (const heading of headings.filter((each) => !names.has(each))) {
      const name = choose(heading);
      if (name && ![...names.values()].includes(name)) names.set(heading, name);
    }
  };
  give((heading) => picked.get(heading));
  give((heading) =>
    thermocouples.find((name) => heading.split(/[\s([]/)[0] === name || heading === name),
  );
  give(() => thermocouples.find((name) => ![...names.values()].includes(name)));
  give((heading) => heading);
  give((heading) => `${heading} (${names.size + 1})`);
  return names;
}

/** The cycle's own part of the log, or the whole log if they do not meet. */
export function likelySpan({ times }, { startAt, endAt }) {
  const [start, end] = [Date.parse(startAt), endAt ? Date.parse(endAt) + MINUTE : Infinity];
  const inside = times.filter((time) => time >= start && time < end);
  const kept = inside.length ? inside : times;
  return { from: kept[0], to: kept.at(-1) };
}

/** A span is chosen in whole minutes, so its last minute counts in full. */
export function readingsFrom(log, names, { from, to }) {
  const chosen = log.channels.filter(({ name }) => names.has(name));
  const end = to - (to % MINUTE) + MINUTE;
  const rows = [...log.times.keys()].filter(
    (row) =>
      log.times[row] >= from &&
      log.times[row] < end &&
      chosen.some(({ values }) => values[row] !== null),
  );
  return {
    times: rows.map((row) => log.times[row]),
    channels: chosen.map(({ name, values }) => ({
      name: names.get(name),
      heading: name,
      values: rows.map((row) => values[row]),
    })),
  };
}
