// Millimetres and inches, converted exactly and never rounded for display.
import Big from 'big.js';
import { showNumber } from '../numbers.js';

export const UNITS = ['mm', 'in'];
const MM_PER = { mm: 1, in: 25.4, um: 0.001, thou: 0.0254 };

export const toMm = (value, unit) => new Big(value).times(MM_PER[unit]);

// A length that has no exact inch value (an ISO fit on an inch size) stays in millimetres.
export function lengthIn(mm, unit = 'mm', decimals = 0) {
  const value = new Big(mm).div(MM_PER[unit]);
  if (unit !== 'mm' && !toMm(value, unit).eq(mm)) return lengthIn(mm);
  return { number: showNumber(unit === 'mm' ? mm : value, decimals), unit };
}

export function showLength(mm, unit, decimals) {
  const length = lengthIn(mm, unit, decimals);
  return `${length.number} ${length.unit}`;
}

export function showDeviation(mm, unit, decimals) {
  const sign = ['−', '', '+'][new Big(mm).cmp(0) + 1];
  return sign + showLength(new Big(mm).abs(), unit, decimals);
}
