// What a pasted log's channels have to do with the thermocouples and the logs that a cycle has.
import { liveBatches } from './loadLog.js';
import { isOffThePart, kindOfChannel } from './log/channelKinds.js';
import { nameIn } from './paste.js';
import { toCelsius } from './units.js';

// Two exports of one recording may be rounded differently.
const ROUNDING_C = 1;

const logsIn = (batches) =>
  liveBatches(batches).filter(({ kind, readings }) => kind === 'pasted' && readings);

const namesOne = (heading) => /^TC\d+$/.test(nameIn(heading));

/**
 * What holds for the next log with these columns. Which of the part's channels were in use, and
 * what stood in for one, is true of one load only.
 */
export function lastingChoices({ ticks = {}, picked, columns = {} }, layout) {
  const isOnThePart = (heading) => kindOfChannel(heading) === 'part';
  const standsIn = (heading) =>
    isOffThePart(heading) && layout.columns.some((each) => isOnThePart(each.heading));
  const lasts = (heading, used) => (used ? !standsIn(heading) : !isOnThePart(heading));
  const keep = (choices, test) => Object.fromEntries(Object.entries(choices).filter(test));
  return {
    ticks: keep(ticks, ([heading, on]) => on !== undefined && lasts(heading, on)),
    columns: keep(
      columns,
      ([at, role]) =>
        (role && role !== 'reading') || lasts(layout.columns[at]?.heading ?? '', role),
    ),
    picked: picked.filter(([heading]) => !namesOne(heading) && !standsIn(heading)),
  };
}

/** `[heading, name]` for each heading that an earlier log of the cycle was told to file elsewhere. */
export const earlierPicks = (batches) =>
  logsIn(batches)
    .flatMap(({ readings }) => readings.channels.map(({ heading, name }) => [heading, name]))
    .filter(([heading]) => heading && !isOffThePart(heading) && !namesOne(heading));

const loggedIn = (batches) => logsIn(batches).flatMap((batch) => batch.names);

/** The cycle's thermocouples that have no log, and get none from the channels in `names`. */
export function waitingOf(names, load, batches) {
  const taken = [...names.values(), ...loggedIn(batches), ...load.leftOut.map(({ name }) => name)];
  return load.thermocouples.filter((name) => !taken.includes(name));
}

/** `[heading, name]` to offer, where channels would be new while thermocouples are still waiting. */
export function pairsToOffer(names, picks, load, batches) {
  const waiting = waitingOf(names, load, batches);
  const known = [...load.thermocouples, ...loggedIn(batches)];
  return [...names]
    .filter(
      ([heading, name]) => !known.includes(name) && !picks.has(heading) && !isOffThePart(heading),
    )
    .slice(0, waiting.length)
    .map(([heading], at) => [heading, waiting[at]]);
}

function pointsOf({ readings, unit }, name) {
  const { values = [] } = readings.channels.find((each) => each.name === name) ?? {};
  return values.flatMap((value, row) =>
    value === null ? [] : [[readings.times[row], toCelsius(value, unit)]],
  );
}

/**
 * The channels of `batch` whose thermocouple has other readings for the same time in an earlier log.
 * Two recorders may both have a TC1, and merged they would hide the spread between them.
 */
export const clashesIn = (batch, batches) =>
  batch.readings.channels.filter(({ name }) => {
    const own = pointsOf(batch, name);
    return logsIn(batches).some((earlier) => {
      const points = pointsOf(earlier, name);
      const known = new Map(points);
      const inside = own.filter(([time]) => time >= points[0]?.[0] && time <= points.at(-1)[0]);
      const shared = inside.filter(([time]) => known.has(time));
      const around = own[0]?.[0] < points[0]?.[0] && own.at(-1)[0] > points.at(-1)[0];
      if (!shared.length) return inside.length > 0 || around;
      return shared.some(([time, value]) => Math.abs(value - known.get(time)) > ROUNDING_C);
    });
  });

/** The first of TC1, TC2 and so on that are not `taken`. */
export const freeNames = (count, taken) =>
  Array.from({ length: count + taken.length }, (_, at) => `TC${at + 1}`)
    .filter((name) => !taken.includes(name))
    .slice(0, count);
