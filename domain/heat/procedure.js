// A procedure's defaults, and starting values for carbon steel from a thickness.
import { above, below, fromCelsius, toCelsius } from './units.js';

// A part starts from a warm shop, not from 0 °C.
const COLD_C = 50;

export const PROCEDURE_DEFAULTS = {
  cumulativeSoak: false,
  controlAboveC: 0,
  rateWindowMin: 30,
  maxGapMin: 75,
};

/** The procedure with its defaults filled in, and Infinity for each limit that it lacks. */
export function limitsOf(procedure) {
  const given = Object.entries(procedure).filter(([, value]) => value != null);
  return {
    ...PROCEDURE_DEFAULTS,
    soakHighC: Infinity,
    maxHeatRateCH: Infinity,
    maxCoolRateCH: Infinity,
    maxSpreadC: Infinity,
    ...Object.fromEntries(given),
  };
}

/** Whether it limits a rate or the spread, but only above a temperature that the soak need not reach. */
export const controlsNothing = ({ controlAboveC, soakLowC, ...limits }) =>
  Boolean(limits.maxHeatRateCH || limits.maxCoolRateCH || limits.maxSpreadC) &&
  controlAboveC >= soakLowC;

/** At or below this, a part's readings may begin, pause or end. */
export const coldAt = (limits) => Math.max(COLD_C, limits.controlAboveC);

/** Whether the procedure has anything to say about a part this warm. */
export const isHot = (celsius, limits) =>
  above(celsius, coldAt(limits)) || !below(celsius, limits.soakLowC);

/** The middle of the band, as a whole number in the procedure's own unit. */
export function usualSetTemp({ unit, soakLowC, soakHighC }) {
  const middle = fromCelsius((soakLowC + (soakHighC ?? soakLowC)) / 2, unit);
  const round = soakHighC ? Math.round : Math.ceil;
  return toCelsius(round(Number(middle.toFixed(4))), unit);
}

/** After ASME VIII-1 UCS-56. Whole numbers, rounded to the safe side. */
export function startingValues(thicknessMm) {
  const soak = thicknessMm <= 50 ? (60 * thicknessMm) / 25 : 120 + (15 * (thicknessMm - 50)) / 25;
  const settled = (value) => Number(value.toFixed(6));
  const rate = (cap) =>
    Math.floor(settled(Math.min(cap, Math.max(56, (cap * 25.4) / thicknessMm))));
  return {
    soakLowC: 595,
    soakMin: Math.max(15, Math.ceil(settled(soak))),
    controlAboveC: 425,
    maxHeatRateCH: rate(222),
    maxCoolRateCH: rate(280),
  };
}
