// Numbers as people type them, and as they are shown back.
import Big from 'big.js';
import { numberWords } from '../locales/numbers.js';

const LONGEST = 40;
const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
const MAYBE_THOUSANDS = /^[1-9]\d{0,2},\d{3}$/;
// With both marks present, or one of them twice, only one reading is possible.
const GROUPED = [
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d+))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d+))?$/,
];

export function readNumber(typed, { decimalMark = '.' } = {}) {
  const trimmed = String(typed ?? '').trim();
  if (!trimmed) throw new Error(numberWords.blank);
  const sign = /^[-−–]/.test(trimmed) ? '-' : '';
  const digits = trimmed.replace(/^[-−–+]\s*/, '');
  if (decimalMark !== ',' && MAYBE_THOUSANDS.test(digits)) {
    const small = Number(digits.replace(',', '.'));
    throw new Error(numberWords.ambiguous(trimmed, sign + small, sign + digits.replace(',', '')));
  }
  const match =
    digits.length <= LONGEST &&
    /\d/.test(digits) &&
    [PLAIN, ...GROUPED].map((form) => form.exec(digits)).find(Boolean);
  if (!match) throw new Error(numberWords.notANumber(trimmed.slice(0, LONGEST)));

  const whole = match[1].replace(/[.,]/g, '').replace(/^0+/, '') || '0';
  const fraction = match[2] ?? '';
  const text = sign + whole + (fraction && `.${fraction}`);
  return { value: Number(text) + 0, text, decimals: fraction.length };
}

// Pads with zeros up to `decimals`, and never rounds.
export function showNumber(value, decimals = 0) {
  if (value === null || value === undefined) return '';
  const exact = new Big(value);
  return exact.toFixed(Math.max(decimals, exact.c.length - exact.e - 1, 0));
}

// A record remembers trailing zeros in `decimals`, because 3.10 says more than 3.1.
export const showField = (record, field) => showNumber(record[field], record.decimals?.[field]);

export const exactSum = (values) =>
  values.reduce((sum, value) => sum.plus(value), new Big(0)).toNumber();

export const exactDifference = (from, less) => new Big(from).minus(less).toNumber();
