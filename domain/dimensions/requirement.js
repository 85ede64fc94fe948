// What a size must be, and the verdict on a reading. All of it is exact decimal arithmetic.
import Big from 'big.js';
import { verdictWords } from '../../locales/dimensions.js';
import { problemWords } from '../../locales/fields.js';
import { showNumber } from '../numbers.js';
import { readCallout } from './callout.js';
import { lengthIn } from './units.js';

const STEEL_GROWTH_PER_C = 11.5e-6;
const REFERENCE_C = 20;
const GROWTH_SHARE_OF_TOLERANCE = 0.1;
// A slipped point is ten times off and a dropped digit about as much; wear is a few per cent.
const WILD_SHARE_OF_NOMINAL = 0.2;
const WILD_TIMES_OPEN_LIMIT = 5;
// ISO 2768's coarsest class stays within these. Micrometres typed as millimetres do not.
const WIDE_FROM_MM = 2;
const WIDE_SHARE_OF_NOMINAL = 0.1;
const CACHED_CALLOUTS = 1000;

const has = (value) => value !== null && value !== undefined;

// A thousand readings share a few dozen callouts, and each screen asks for them all.
const cache = new Map();
export function calloutRequirement(callout, { unit, generalTolerance, decimalMark }) {
  const key = [unit, generalTolerance, decimalMark, callout].join('|');
  if (!cache.has(key)) {
    if (cache.size >= CACHED_CALLOUTS) cache.clear();
    const read = readCallout(callout, { unit, generalTolerance, decimalMark });
    // A bare size says nothing of its tolerance, so it is shown with its class.
    const bare = read.generalClass && !callout.includes('2768');
    const text = bare ? verdictWords.underClass(callout, read.generalClass) : callout;
    cache.set(key, { ...read, text });
  }
  return cache.get(key);
}

// `source` is a reading or a plan feature: it has a callout, or a nominal and two tolerances.
export function requirementOf(source) {
  if (source.callout) return calloutRequirement(source.callout, source);
  const { nominalMm, tolPlusMm, tolMinusMm, decimals } = source;
  const nominal = new Big(nominalMm);
  const [size, plus, minus] = ['nominalMm', 'tolPlusMm', 'tolMinusMm'].map((field) =>
    showNumber(source[field], decimals?.[field]),
  );
  return {
    nominal,
    lower: nominal.minus(tolMinusMm),
    upper: nominal.plus(tolPlusMm),
    unit: 'mm',
    decimals: Math.max(...[size, plus, minus].map((text) => text.split('.')[1]?.length ?? 0)),
    text: tolPlusMm === tolMinusMm ? `${size} ±${plus}` : `${size} +${plus}/-${minus}`,
  };
}

export const toleranceFields = ({ nominal, lower, upper }) => ({
  nominalMm: nominal.toNumber(),
  tolPlusMm: upper && upper.minus(nominal).toNumber(),
  tolMinusMm: lower && nominal.minus(lower).toNumber(),
});

export const sameLimits = (a, b) =>
  ['lower', 'upper'].every((side) =>
    a[side] && b[side] ? a[side].eq(b[side]) : a[side] === b[side],
  );

// Both limits in one unit and with the same decimals, so that they read as a pair.
export function limitTexts({ lower, upper, unit, decimals }) {
  const limits = [lower, upper].filter(Boolean);
  const exact = limits.every((limit) => lengthIn(limit, unit).unit === unit);
  const shown = exact ? unit : 'mm';
  const places = limits.map((limit) => lengthIn(limit, shown).number.split('.')[1]?.length ?? 0);
  const most = Math.max(exact ? decimals : 0, ...places);
  const text = (limit) => limit && lengthIn(limit, shown, most).number;
  return { lower: text(lower), upper: text(upper), unit: shown };
}

// The verdict is 'in', 'over', 'under' or, for a size with no limits, 'reference'.
export function judge({ nominal, lower, upper }, measuredMm) {
  const measured = new Big(measuredMm);
  const deviation = measured.minus(nominal);
  if (upper?.lt(measured)) return { verdict: 'over', deviation, past: measured.minus(upper) };
  if (lower?.gt(measured)) return { verdict: 'under', deviation, past: lower.minus(measured) };
  return { verdict: lower || upper ? 'in' : 'reference', deviation };
}

export const inToleranceOf = ({ verdict }) => (verdict === 'reference' ? null : verdict === 'in');

// Zero is a true reading only where the requirement allows it, as for runout against a maximum.
const allowsZero = ({ lower, upper }) => Boolean(upper) && (!lower || lower.eq(0));

export function isWild(requirement, measuredMm) {
  const { nominal, lower, upper } = requirement;
  const measured = new Big(measuredMm);
  // A slip can pass against one limit: 120 for "12 min".
  if (lower && !upper) {
    return measured.gt(lower.times(WILD_TIMES_OPEN_LIMIT)) || measured.times(2).lt(lower);
  }
  if (allowsZero(requirement)) return measured.gt(upper.times(WILD_TIMES_OPEN_LIMIT));
  const { verdict, deviation, past = deviation } = judge(requirement, measured);
  return verdict !== 'in' && past.abs().gt(nominal.times(WILD_SHARE_OF_NOMINAL));
}

export function isWide({ nominal, lower, upper }) {
  const band = lower && upper?.minus(lower);
  return Boolean(band?.gt(WIDE_FROM_MM) && band.gt(nominal.times(WIDE_SHARE_OF_NOMINAL)));
}

// How much larger (or smaller) than at 20 °C the part reads, where that is enough to matter.
export function thermalGrowth({ nominal, lower, upper }, partTempC) {
  if (!has(partTempC) || !lower || !upper) return null;
  const growth = nominal.times(STEEL_GROWTH_PER_C).times(new Big(partTempC).minus(REFERENCE_C));
  return growth.abs().gt(upper.minus(lower).times(GROWTH_SHARE_OF_TOLERANCE)) ? growth : null;
}

// In tolerance as read, but not once the part is back at 20 °C.
export function passesByTemperature(requirement, { measuredMm, partTempC, inTolerance }) {
  const growth = inTolerance && thermalGrowth(requirement, partTempC);
  return Boolean(growth) && judge(requirement, growth.neg().plus(measuredMm)).verdict !== 'in';
}

export const measuredProblem = (requirement, measuredMm) =>
  (measuredMm < 0 || (measuredMm === 0 && !allowsZero(requirement))) && problemWords.positive;
