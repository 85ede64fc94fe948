// Millimetres and inches, converted exactly and never rounded for display.
import Big from 'big.js';
import { readNumber, showNumber } from '../numbers.js';

export const UNITS = ['mm', 'in'];
const MM_PER = { mm: 1, in: 25.4, um: 0.001, thou: 0.0254 };

export const toMm = (value, unit) => new Big(value).times(MM_PER[unit]);

const UNIT_MARK = /(mm)$|(?:inch(?:es)?|in|["″”])$/i;

export const hasUnit = (typed) => UNIT_MARK.test(typed.trim());

// A unit after the number overrides the one given. Throws an error that names the cause.
export function readLength(typed, unit, decimalMark) {
  const trimmed = typed?.trim() ?? '';
  const mark = /\d/.test(trimmed) && UNIT_MARK.exec(trimmed);
  const written = mark ? (mark[1] ? 'mm' : 'in') : unit;
  const { text, decimals } = readNumber(mark ? trimmed.slice(0, mark.index) : trimmed, {
    decimalMark,
  });
  return { mm: toMm(text, written).toNumber(), decimals: written === unit ? decimals : 0 };
}

// A length that has no exact inch value (an ISO fit on an inch size) stays in millimetres.
export function lengthIn(mm, unit = 'mm', decimals = 0) {
  const value = new Big(mm).div(MM_PER[unit]);
  if (unit !== 'mm' && !toMm(value, unit).eq(mm)) return lengthIn(mm);
  return { number: showNumber(unit === 'mm' ? mm : value, decimals), unit };
}

// As a field in `unit` holds it, for `readLength` to read back.
export function typedLength(mm, unit, decimals) {
  if (typeof mm !== 'number') return '';
  const length = lengthIn(mm, unit, decimals);
  return length.unit === unit ? length.number : `${length.number} ${length.unit}`;
}

export function showLength(mm, unit, decimals) {
  const length = lengthIn(mm, unit, decimals);
  return `${length.number} ${length.unit}`;
}

export function showDeviation(mm, unit, decimals) {
  const sign = ['−', '', '+'][new Big(mm).cmp(0) + 1];
  return sign + showLength(new Big(mm).abs(), unit, decimals);
}
