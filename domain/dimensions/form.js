// What several readings of one feature say about its form, and the weld needed to restore it.
import Big from 'big.js';

const least = (values) => values.reduce((a, b) => (b.lt(a) ? b : a));
const most = (values) => values.reduce((a, b) => (b.gt(a) ? b : a));
const range = (values) => most(values).minus(least(values));
const mean = (values) => values.reduce((a, b) => a.plus(b)).div(values.length);
const sizes = (readings) => readings.map((reading) => new Big(reading.measuredMm));

function groupsBy(readings, field) {
  const groups = new Map();
  for (const reading of readings) {
    const key = reading[field] ?? 1;
    groups.set(key, [...(groups.get(key) ?? []), reading]);
  }
  return [...groups.values()];
}

// Two people may have read one spot. The middle of the spread keeps the mean a finite decimal.
const middle = (readings) => mean([least(sizes(readings)), most(sizes(readings))]);

function acrossDirections(readings) {
  const directions = groupsBy(readings, 'direction');
  return directions.length > 1 ? [range(directions.map(middle))] : [];
}

// Hands and gauges differ, so one person's pair of readings comes before a mixed pair.
function ovalitiesAt(station) {
  const own = groupsBy(station, 'createdBy').flatMap(acrossDirections);
  return own.length > 0 ? own : acrossDirections(station);
}

// Ovality is null until one station has two directions, and taper until there are two stations.
export function formOf(readings) {
  if (!readings.length) return null;
  const stations = groupsBy(readings, 'station');
  const ovalities = stations.flatMap(ovalitiesAt);
  return {
    least: least(sizes(readings)),
    most: most(sizes(readings)),
    ovality: ovalities.length ? most(ovalities) : null,
    taper: stations.length > 1 ? range(stations.map(middle)) : null,
  };
}

// The nominal of 35 p6 lies outside its own limits, and a part built up to it would be scrap.
export function finishSize({ nominal, lower, upper }) {
  if (lower?.gt(nominal)) return lower;
  return upper?.lt(nominal) ? upper : nominal;
}

const SHORTFALL = {
  outside: (form, finish) => finish.minus(form.least).times(0.5),
  bore: (form, finish) => form.most.minus(finish).times(0.5),
  length: (form, finish) => finish.minus(form.least),
};

// Per side, and null for a kind of feature that gives no direction to build in.
export const metalAdded = (kind, worn, sizeMm) => SHORTFALL[kind]?.(worn, new Big(sizeMm)) ?? null;

export function buildUp(kind, form, finishMm, allowanceMm) {
  const shortfall = metalAdded(kind, form, finishMm);
  return shortfall && most([shortfall.plus(allowanceMm ?? 0), new Big(0)]);
}
