// The parameters that a welding procedure limits, and how a reading is held against them.
import Big from 'big.js';
import { showField, showNumber } from './numbers.js';

// `reading` is a field of a WPS reading; `min` and `max` are fields of the WPS.
export const READ_PARAMETERS = [
  { name: 'amps', unit: 'A', reading: 'ampsA', min: 'ampsMin', max: 'ampsMax' },
  { name: 'volts', unit: 'V', reading: 'volts', min: 'voltsMin', max: 'voltsMax' },
  { name: 'travel', unit: 'mm/min', reading: 'travelMmMin', min: 'travelMin', max: 'travelMax' },
  { name: 'preheat', unit: '°C', reading: 'preheatC', min: 'preheatMinC', signed: true },
  { name: 'interpass', unit: '°C', reading: 'interpassC', max: 'interpassMaxC', signed: true },
  { name: 'gas', unit: 'L/min', reading: 'gasLMin', min: 'gasMin', max: 'gasMax', zero: true },
];
export const HEAT_INPUT = {
  name: 'heatInput',
  unit: 'kJ/mm',
  reading: 'heatInputKjMm',
  min: 'heatInputMinKjMm',
  max: 'heatInputMaxKjMm',
};
export const WPS_PARAMETERS = [...READ_PARAMETERS, HEAT_INPUT];

// The copy that a reading keeps: { code, efficiency, amps: { min, max }, ... }.
export const rangesOf = (wps) => ({
  code: wps.code,
  efficiency: wps.efficiency ?? 1,
  ...Object.fromEntries(
    WPS_PARAMETERS.map(({ name, min, max }) => [
      name,
      { min: wps[min] ?? null, max: wps[max] ?? null },
    ]),
  ),
});

/** { min, max }, with null for an open side. A copy made by 0.1.0 has no heat input. */
export const rangeOf = (ranges, name) => ranges?.[name] ?? { min: null, max: null };

const isOutside = (value, { min, max }) => value < (min ?? -Infinity) || value > (max ?? Infinity);

// Worked exactly, so that a reading on its limit is inside it.
function heatInputOf({ ampsA, volts, travelMmMin }, efficiency = 1) {
  if (!(ampsA && volts && travelMmMin)) return null;
  const joulesPerMin = new Big(efficiency).times(volts).times(ampsA).times(60);
  return Math.min(joulesPerMin.div(travelMmMin).div(1000).toNumber(), Number.MAX_VALUE);
}

/** { heatInputKjMm, outOfRange } of what was read. With no `ranges`, nothing is out of range. */
export function judgeReading(values, ranges) {
  const heatInputKjMm = heatInputOf(values, ranges?.efficiency);
  const all = { ...values, heatInputKjMm };
  const outOfRange = WPS_PARAMETERS.filter(
    ({ name, reading }) =>
      typeof all[reading] === 'number' && isOutside(all[reading], rangeOf(ranges, name)),
  ).map(({ name }) => name);
  return { heatInputKjMm, outOfRange };
}

/** A reading is in range only if something in it had a limit. */
export const isJudged = (entry) =>
  WPS_PARAMETERS.some(
    ({ name, reading }) =>
      typeof entry[reading] === 'number' &&
      Object.values(rangeOf(entry.ranges, name)).some((limit) => limit !== null),
  );

// Two decimals, or as many more as it takes to stay on its own side of each limit.
function showHeatInput({ heatInputKjMm: value, ranges }, decimals = 2) {
  const range = rangeOf(ranges, HEAT_INPUT.name);
  const rounded = new Big(value).round(decimals).toNumber();
  return isOutside(rounded, range) === isOutside(value, range)
    ? showNumber(rounded, decimals)
    : showHeatInput({ heatInputKjMm: value, ranges }, decimals + 1);
}

/** One of a reading's values, with no unit; empty if it was not read. */
export const showReading = (entry, { reading }) =>
  reading === HEAT_INPUT.reading && typeof entry[reading] === 'number'
    ? showHeatInput(entry)
    : showField(entry, reading);
