// Typed temperatures that are worth a question.
import { heatRuleWords as says } from '../../locales/heatFields.js';
import { bandOf } from './comparison.js';
import { toCelsius } from './units.js';

const HOT = 150;
// With no top to the band, a set temperature this far above its bottom is probably in °F.
const FAR_ABOVE_C = 150;
// A form gives a limit back to four decimals.
const ROUNDING = 1e-4;

/** Whether a reading looks as if a digit was dropped or added. All values are in °C. */
export function isSlip(celsius, { last, soakLowC, soakHighC }) {
  const dropped = last >= HOT && celsius < last / 5;
  return dropped || celsius > 3 * Math.max(HOT, soakHighC ?? soakLowC);
}

/** For a form's `unlikely`, so `setTempC` is as it was typed, in `unit`. */
export function setTempDoubt({ setTempC: typed, unit }, procedure) {
  if (!procedure) return {};
  const { soakLowC, soakHighC } = procedure;
  const celsius = toCelsius(typed, unit);
  const facts = [`${typed} °${unit}`, bandOf(procedure, unit)];
  if (celsius < soakLowC - ROUNDING || celsius > (soakHighC ?? Infinity) + ROUNDING) {
    return { setTempC: says.outsideBand(...facts) };
  }
  return {
    setTempC: !soakHighC && celsius > soakLowC + FAR_ABOVE_C && says.farAboveBand(...facts),
  };
}
