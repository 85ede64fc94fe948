// Choosing channels and a span from a log that has been read, to make a batch of it.
import { kindOfChannel } from './log/channelKinds.js';
import { isCounter } from './log/sensors.js';
import { MINUTE } from './units.js';

const MOST_GUESSED = 12;
const UNIT_AFTER =
  /[\s,_]*(?:[([][^)\]]{0,7}\b[cf][)\]]|[([]?(?:(?:Â?[°º]|deg) ?[cf]|[℃℉])[)\]]?)$/i;
const THERMOCOUPLE = /(?<![a-z])(?:t\W?c|thermo ?couple)[\W_]*(?:n[or]\W*)?(\d+)(?![\d.a-z])/i;

const SAYS_NOTHING = /^(?:[a-ht]|pv ?\d*)$|column \d|value|reading|istwert/i;

// A load's number stays the same, and a row's counts up.
const isNumbering = ({ name, values }) =>
  values?.length > 1 &&
  (/^(?:job|load|part|roll)$/i.test(name)
    ? values.every((value) => value === values[0])
    : kindOfChannel(name) === 'unknown' && isCounter(values));

/**
 * The channels to tick at first: those headed as the part's. If none is, the ones most like
 * temperatures, unless there are more of them than thermocouples.
 */
export function likelyChannels({ channels }, thermocoupleCount) {
  const ofKind = (kind) =>
    channels.filter((each) => kindOfChannel(each.name) === kind && !isNumbering(each));
  // A log may give each thermocouple in both units.
  const isRepeat = ({ name, unit }, at, all) =>
    all.slice(0, at).some((other) => other.unit !== unit && nameIn(other.name) === nameIn(name));
  const named = ofKind('part').filter((...each) => !isRepeat(...each));
  const unknown = ofKind('unknown');
  const [withUnit, called] = [({ unit }) => unit, ({ name }) => /temp|°/i.test(name)];
  const likely =
    [
      named,
      unknown.filter(called),
      unknown.filter(withUnit),
      unknown.filter(({ name }) => SAYS_NOTHING.test(name)),
    ].find((some) => some.length) ?? [];
  const isSure = likely === named && named.every(({ name }) => THERMOCOUPLE.test(name));
  const most = Math.max(likely === named ? MOST_GUESSED : 0, thermocoupleCount);
  return isSure || likely.length <= most ? likely.map(({ name }) => name) : [];
}

/** A heading as a thermocouple's name: "T/C 03 (°C)" is TC3, and "Top, °F" is Top. */
export function nameIn(heading) {
  const number = kindOfChannel(heading) === 'part' && THERMOCOUPLE.exec(heading)?.[1];
  return number ? `TC${Number(number)}` : heading.replace(UNIT_AFTER, '') || heading;
}

/** Which thermocouple each heading is: as `picked`, or else the one that it names, though it be new. */
export function assignNames(headings, thermocouples, picked = new Map()) {
  const names = new Map();
  const give = (choose) => {
    for (const heading of headings.filter((each) => !names.has(each))) {
      const name = choose(heading);
      if (name && ![...names.values()].includes(name)) names.set(heading, name);
    }
  };
  const known = (name) => thermocouples.find((each) => each.toLowerCase() === name.toLowerCase());
  give((heading) => picked.get(heading));
  give(known);
  give((heading) => known(nameIn(heading)) ?? nameIn(heading));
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
