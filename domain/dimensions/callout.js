// Reads a requirement as a drawing writes it. What could mean two things is refused.
import Big from 'big.js';
import { calloutWords as words } from '../../locales/callouts.js';
import { LIMITS } from '../limits.js';
import { mostOf } from '../ranges.js';
import { calloutTokens, isInchFraction } from './calloutTokens.js';
import { fitDeviations, generalDeviations } from './tables.js';
import { UNITS } from './units.js';

// In "50 - 0.05" and "50.05 - 49.95" only the sizes tell a deviation from a second limit.
const DEVIATION_UP_TO = 0.25;
const SIGNED_DEVIATION_UP_TO = 0.5;
const LIMIT_FROM = 0.7;
const SLASHED_LIMIT_FROM = 0.1;
const STACKED_LIMIT_FROM = 0.9;
const SHORTENED_WITHIN = 0.05;
const SHORTENED_FROM = 0.05;
const FEWEST_THREADS_PER_INCH = 4;

const ZERO = new Big(0);
const fail = (message) => {
  throw new Error(message);
};
const shapeOf = (tokens) => tokens.map((token) => token.kind).join('');
const only = (tokens, kind) => tokens.filter((token) => token.kind === kind);
const ordered = (a, b) => (a.lte(b) ? [a, b] : [b, a]);
const atLeast = (number, share, of) => number.mm.gte(of.mm.times(share));

function around(nominal, deviations) {
  if (nominal.lte(0)) fail(words.notPositive);
  const [lower, upper] = ordered(...deviations).map((deviation) => nominal.plus(deviation));
  return { nominal, lower, upper };
}

function between(first, second) {
  const [lower, upper] = ordered(first.mm, second.mm);
  return { nominal: lower.plus(upper).times(0.5), lower, upper };
}

function deviations([size, ...rest]) {
  const signed = only(rest, 'n').map((number) => {
    const sign = rest[rest.indexOf(number) - 1]?.kind;
    if (sign !== '+' && sign !== '-' && !number.mm.eq(0)) fail(words.unsigned(number.text));
    return sign === '-' ? number.mm.neg() : number.mm;
  });
  const [first, second = ZERO] = signed;
  if (first.eq(second) && !first.eq(0)) fail(words.sameDeviation);
  return around(size.mm, [first, second]);
}

// "1.250/.249" and "25.40/38" may give only the last digits of the second limit.
function refuseShortened(first, second) {
  const digits = second.text.replace(/^[.,]/, '');
  if (first.value.lt(1) || !/^\d+$/.test(digits) || digits.length !== first.decimals) return;
  const tail = new Big(`0.${digits}`);
  const near = first.value.mod(1).minus(tail).abs().lte(SHORTENED_WITHIN);
  const alike =
    atLeast(second, STACKED_LIMIT_FROM, first) && atLeast(first, STACKED_LIMIT_FROM, second);
  if (near && !alike && tail.gt(SHORTENED_FROM)) {
    fail(words.shortened(`${first.value.round(0, Big.roundDown)}.${digits}`));
  }
}

function dashed(tokens) {
  const [first, dash, second] = tokens;
  const written = dash.spaced && !second.spaced ? SIGNED_DEVIATION_UP_TO : DEVIATION_UP_TO;
  const whole = second.decimals === 0 && !second.fraction;
  if (first.fraction && whole && second.value.gte(FEWEST_THREADS_PER_INCH)) fail(words.thread);
  if (!dash.spaced && !first.value.mod(1).eq(second.value) && second.decimals > 1)
    refuseShortened(first, second);
  // "2 - 1/4" may be two and a quarter.
  const maybeMixed = !first.fraction && !first.decimals && second.fraction && second.spaced;
  if (!maybeMixed && second.mm.lte(first.mm.times(written))) return deviations(tokens);
  // "0.5 -0.8" is a deviation too large for its size, not a pair of limits.
  if (written === SIGNED_DEVIATION_UP_TO && !atLeast(first, LIMIT_FROM, second)) {
    fail(words.limitsOrDeviation(first.text, second.text));
  }
  if (!maybeMixed && atLeast(second, LIMIT_FROM, first)) return between(first, second);
  return fail(words.limitsOrDeviation(first.text, second.text));
}

function slashed([first, , second]) {
  if ([first, second].every((number) => /^[1-9]\d*$/.test(number.text))) {
    const [top, bottom] = [Number(first.text), Number(second.text)];
    const odd = top % 2 === 1 && (bottom <= 8 || bottom - top > 1);
    const maybeFraction =
      first.unit === 'in' ? top < bottom * LIMIT_FROM : odd && isInchFraction(top, bottom);
    if (maybeFraction) fail(words.fractionOrLimits(top, bottom));
  }
  refuseShortened(first, second);
  if (first.mm.gt(1) && !atLeast(second, SLASHED_LIMIT_FROM, first)) {
    fail(words.limitsOrDeviation(first.text, second.text));
  }
  return between(first, second);
}

// Limits printed one above the other arrive with only a space between them.
function stacked([first, second]) {
  const close =
    atLeast(first, STACKED_LIMIT_FROM, second) && atLeast(second, STACKED_LIMIT_FROM, first);
  return close && first.decimals && second.decimals
    ? between(first, second)
    : fail(words.unsigned(second.text));
}

function minAndMax(tokens) {
  const numbers = only(tokens, 'n');
  if (/X.*N/.test(shapeOf(tokens))) numbers.reverse();
  if (numbers[0].mm.gt(numbers[1].mm)) fail(words.minOverMax);
  return between(...numbers);
}

const sizeOf = (tokens) => only(tokens, 'n')[0].mm;
const limitedAt = (sides) => (tokens) => {
  const size = sizeOf(tokens);
  return {
    nominal: size,
    lower: null,
    upper: null,
    ...Object.fromEntries(sides.map((side) => [side, size])),
  };
};

// Shapes are token kinds: n number, X max, N min, R reference, t "to", F fit.
const NOTATIONS = [
  [/^n\/?±n$/, (t) => around(t[0].mm, [t.at(-1).mm, t.at(-1).mm.neg()])],
  [/^n-n$/, dashed],
  [/^n\/n$/, slashed],
  [/^nn$/, stacked],
  [/^ntn$/, (t) => between(t[0], t[2])],
  [/^n\+n$|^n(\/?[+-])?n[/t]?[+-]?n$/, deviations],
  [/^(X+n|nX+)$/, limitedAt(['upper'])],
  [/^(Nn|nN)$/, limitedAt(['lower'])],
  [/^(nN[-/t]?nX|nX[-/t]?nN|Nn[-/t]?Xn|Xn[-/t]?Nn)$/, minAndMax],
  [/^(Rn|nR)$/, limitedAt([])],
];

function plainNotation(tokens) {
  const shape = shapeOf(tokens);
  const read = NOTATIONS.find(([pattern]) => pattern.test(shape))?.[1];
  if (!read) {
    if (/^[-+±]/.test(shape)) fail(/^-n./.test(shape) ? words.notPositive : words.noSize);
    if (/[-+±/t]$/.test(shape)) fail(words.unfinished);
    fail(shape.includes('R') ? words.referenceWithTolerance : words.unreadable);
  }
  const limits = read(tokens);
  if (limits.lower?.lt(0)) fail(words.belowZero);
  return limits;
}

// Drawings often spell a fit out beside it. The two must then agree.
function fitNotation(tokens) {
  const fits = only(tokens, 'F').map((token) => token.text.replace(' ', ''));
  if (fits.length > 1) fail(words.fitPair(...fits));
  const rest = tokens.filter((token) => token.kind !== 'F');
  if (!/^(nF|Fn$|n.+F$)/.test(shapeOf(tokens))) fail(words.unreadable);
  const limits = around(rest[0].mm, fitDeviations(rest[0].mm, fits[0]));
  if (rest.length > 1) {
    const asLimits = /^nn[-/t]?n$/.test(shapeOf(rest)) && atLeast(rest[1], LIMIT_FROM, rest[0]);
    const beside = asLimits ? between(rest[1], rest.at(-1)) : plainNotation(rest);
    if (!beside.lower?.eq(limits.lower) || !beside.upper?.eq(limits.upper)) {
      fail(words.fitDisagrees(fits[0], limits.lower, limits.upper));
    }
  }
  return { ...limits, fit: fits[0] };
}

function limitsOf(bracketed, generalClass) {
  const outline = shapeOf(bracketed);
  const tokens = bracketed.filter((token) => !'()'.includes(token.kind));
  if (!/^[^()]*(\([^()]+\)[^()]*)*$/.test(outline)) fail(words.unreadable);
  if (/^R?\(n\)R?$/.test(outline)) return limitedAt([])(tokens);
  if (/^\(n.*\)$/.test(outline) && outline !== '(nR)') fail(words.referenceWithTolerance);
  if (outline === 'n(n)') fail(words.twoSizes);
  if (outline === 'n') {
    const size = tokens[0].mm;
    if (size.lte(0)) fail(words.notPositive);
    if (!generalClass) fail(words.noTolerance);
    return { ...around(size, generalDeviations(size, generalClass)), generalClass };
  }
  return outline.includes('F') ? fitNotation(tokens) : plainNotation(tokens);
}

// The limits as exact decimals, for judging. `parseCallout` gives them as plain numbers.
export function readCallout(text, { unit, generalTolerance, decimalMark } = {}) {
  const typed = String(text ?? '');
  if (typed.length > LIMITS.shortText) fail(words.tooLong(LIMITS.shortText));
  if (!typed.trim()) fail(words.empty);
  if (unit && !UNITS.includes(unit)) fail(words.unknownUnit(unit));

  const read = calloutTokens(typed, { unit: unit ?? 'mm', decimalMark: decimalMark ?? '.' });
  let limits;
  try {
    limits = limitsOf(read.tokens, read.generalClass ?? generalTolerance);
  } catch (error) {
    const fraction = /\d[- ]\d+\/(2|4|8|16|32|64)\b(?![.,])|[±+] ?\d\/(8|16|32|64)\b/.test(typed);
    throw read.unit === 'mm' && fraction ? new Error(words.fractionInMm) : error;
  }
  if (limits.nominal.lte(0)) fail(words.notPositive);
  if ((limits.upper ?? limits.nominal).gt(mostOf('mm'))) fail(words.tooLarge(mostOf('mm')));

  const inUnit = only(read.tokens, 'n').filter((number) => number.unit === read.unit);
  const decimals = Math.max(...inUnit.map((number) => number.decimals));
  return { ...limits, unit: read.unit, decimals, diameter: read.diameter };
}

export function parseCallout(text, options) {
  const { nominal, lower, upper, ...rest } = readCallout(text, options);
  return {
    nominalMm: nominal.toNumber(),
    lowerMm: lower?.toNumber() ?? null,
    upperMm: upper?.toNumber() ?? null,
    ...rest,
  };
}
