// Makes one requirement of a pasted row's sizes, tolerances and limits. They must all agree.
import Big from 'big.js';
import { calloutWords, planRowWords as words } from '../../locales/callouts.js';
import { readNumber } from '../numbers.js';
import { refuse } from '../paste/pasteError.js';
import { readCallout } from './callout.js';
import { calloutTokens } from './calloutTokens.js';
import { UNIT_NAMES } from './planColumns.js';
import { sameLimits } from './requirement.js';
import { lengthIn, toMm } from './units.js';

// As shares of the nominal: how far off a limit may lie, and how large a deviation may be.
const LIMIT_WITHIN = 0.1;
const OFF_CENTRE_WITHIN = 0.03;
const DEVIATION_UP_TO = 0.25;
// A deviation of this many millimetres, on a size that is not huge, may be in micrometres.
const MAYBE_MICRONS = { from: 6, share: 0.03 };

const AMOUNT = /^([-+]?) ?(?:(\d+)\/([1-9]\d*)|([\d.,]+)) ?(\D*)$/;
export const UNIT_MARK = /["″]|(?<![a-z])(?:mm|in|ins|inch|inches|[uµμ]m|microns?|thou)\b/i;
const SECOND_UNIT = /\s*[([]([^)\]]*\d[^)\]]*)[)\]]/g;

/** Which side of the nominal a lower deviation is on, by its sign, under each way of writing it. */
const SIDES = {
  below: (sign) => (sign === '+' ? 1 : -1),
  signed: (sign) => (sign === '-' ? -1 : 1),
  subtracted: (sign) => (sign ? 1 : -1),
};

/** The ways of writing a lower deviation that suit all of a column's `[lower, upper]` cells. */
export function signRules(role, pairs) {
  const read = pairs
    .map((pair) => pair.map((text) => AMOUNT.exec(text ?? '')))
    .map((pair) => pair.map((m) => ({ sign: m?.[1], size: Number(m?.[4]?.replace(',', '.')) })))
    .filter(([lower, upper]) => lower.size > 0 && upper.size >= 0);
  const has = (sign) => read.some(([lower]) => lower.sign === sign);
  const suits = (rule) =>
    read.every(([a, b]) => SIDES[rule](a.sign) * a.size < SIDES.signed(b.sign) * b.size);
  if (role === 'minus') return has('-') && has('') ? Object.keys(SIDES).filter(suits) : ['below'];
  // A spreadsheet drops a plus sign, so a bare lower deviation could lie on either side.
  if (has('-')) return suits('signed') ? ['signed'] : ['signed', 'below'];
  return suits('signed') ? ['signed', 'below'] : ['below'];
}

/** "0.08 mm (0.003 in)" says one thing twice, and the first is kept. */
function inOneUnit(text, options) {
  const numbersIn = (part, unit) =>
    calloutTokens(part, { ...options, unit }).tokens.filter(({ kind }) => kind === 'n');
  const first = text.replace(SECOND_UNIT, '');
  const second = [...text.matchAll(SECOND_UNIT)].map((match) => match[1]).join(' ');
  if (!/\d/.test(first) || !(UNIT_MARK.test(second) || text.includes('['))) return text;
  const own = numbersIn(first, options.unit);
  const others = numbersIn(second, own[0].unit === 'mm' ? 'in' : 'mm');
  if (others[0].unit === own[0].unit) return text;
  const step = ({ decimals, unit }) => toMm(10 ** -decimals, unit);
  const rounds = (other, at) =>
    own[at]?.mm
      .minus(other.mm)
      .abs()
      .lte(step(other).plus(step(own[at])).div(2));
  return others.every(rounds) ? first : refuse(words.disagree(first, second));
}

function sizeIn(cell, options) {
  const read = { ...options, unit: cell.unit ?? options.unit };
  const text = inOneUnit(cell.text, read);
  const { tokens, unit, generalClass } = calloutTokens(text, read);
  const bare = tokens.length === 1 && tokens[0].kind === 'n' && !generalClass;
  const named = unit === options.unit || UNIT_MARK.test(text) ? text : `${text} ${unit}`;
  if (bare) return { text: named, unit, bare, mm: tokens[0].mm };
  const { nominal } = readCallout(text, read);
  return { text: named, unit, bare, mm: nominal };
}

function amountIn({ text, unit }, size) {
  const [, sign, top, bottom, digits, mark] = AMOUNT.exec(text) ?? refuse(words.notANumber(text));
  const own = mark ? (UNIT_NAMES.get(mark.toLowerCase()) ?? refuse(words.notANumber(text))) : unit;
  const written = { sign, number: digits ?? `${top}/${bottom}`, unit: own ?? size.unit };
  if (!['mm', 'in', 'um', 'thou'].includes(written.unit)) refuse(calloutWords.unknownUnit(own));
  if (top && written.unit !== 'in') refuse(calloutWords.fractionInMm);
  const value = top ? new Big(top).div(bottom) : readNumber(digits, { decimalMark: ',' }).text;
  return { ...written, text, stated: Boolean(own), mm: toMm(value, written.unit) };
}

/** The size with `rest` after it. Where their units differ, each is spelled out. */
function beside(size, units, rest) {
  const { number, unit } = size.bare
    ? { ...size, number: size.text }
    : lengthIn(size.mm, size.unit);
  const mixed = units.some((each) => each !== unit) || unit !== size.rowUnit;
  const mark = (own) => (mixed ? ` ${own === 'um' ? 'µm' : own}` : '');
  return `${number}${UNIT_MARK.test(number) ? '' : mark(unit)} ${rest(mark)}`;
}

const withDeviations = (size, upper, lower) =>
  beside(size, [upper.unit, lower.unit], (mark) =>
    [upper, lower].map(({ sign, number, unit }) => sign + number + mark(unit)).join('/'),
  );

const isWithin = (share, size) => (each) => each.mm.minus(size.mm).abs().lte(size.mm.times(share));

function refuseMicrons({ mm, stated, text }, size) {
  if (!stated && mm.gte(MAYBE_MICRONS.from) && mm.gt(size.mm.times(MAYBE_MICRONS.share)))
    refuse(words.largeTolerance(text), 'columns');
}

function fromTolerance(cell, size, { isForm, options }) {
  // A spreadsheet drops a leading plus sign.
  const text = cell.text.replace(/^(?=[\d.,]*[1-9][\d.,]* ?\/ ?-)/, '+');
  const lone = AMOUNT.test(text) && !/max|min|tir/i.test(text) && amountIn(cell, size);
  const unit = cell.unit ?? size.unit;
  if (!size.mm?.gt(0)) {
    if (!lone) return sizeIn(cell, options).text;
    return isForm || lone.sign === '+' ? fromLimits(null, lone, size) : refuse(calloutWords.noSize);
  }
  if (!lone && /^[1-9]|^0?[.,]/.test(text)) {
    const limits = sizeIn({ text, unit }, options);
    return isWithin(LIMIT_WITHIN, size)(limits) ? limits.text : refuse(calloutWords.unsigned(text));
  }
  const isAmount = !UNIT_MARK.test(text) && /^[-+±\d.,]/.test(text);
  const largest = isAmount && Math.max(...(text.match(/(?<![\d.,/])\d+(?!\d|\/[1-9])/g) ?? []));
  if (largest > 0 && !cell.unit) refuseMicrons({ text, mm: toMm(largest, unit) }, size);
  const units = UNIT_MARK.test(text) ? [null] : isAmount ? [unit] : [];
  const sign = lone && !lone.sign ? '±' : '';
  return beside(size, units, (mark) => sign + text + (isAmount ? mark(unit) : ''));
}

function fromLimits(lower, upper, size) {
  const unit = (each) => (each.unit === size.rowUnit ? '' : ` ${each.unit}`);
  const side = (each, word) => (each ? `${each.number}${unit(each)} ${word}` : '');
  if (lower?.sign === '-' || upper?.sign === '-') refuse(calloutWords.belowZero);
  if (lower && upper?.mm.lt(lower.mm)) refuse(calloutWords.minOverMax);
  if (!lower || !upper || !size.mm) return `${side(lower, 'min')} ${side(upper, 'max')}`.trim();
  const [over, under] = [upper, lower].map(({ mm }, at) => ({
    ...lengthIn(mm.minus(size.mm).abs(), size.unit),
    sign: mm.lt(size.mm) || (at && mm.eq(size.mm)) ? '-' : '+',
  }));
  return withDeviations(size, over, under);
}

/** Only beside the nominal do two numbers show whether they are limits or deviations. */
function fromPair({ cells, headedAsLimits, rules }, size) {
  const [lower, upper] = cells.map((cell) => cell && amountIn(cell, size));
  const given = [lower, upper].filter(Boolean);
  if (!size.mm?.gt(0)) {
    if (headedAsLimits && !size.mm) return [fromLimits(lower, upper, size)];
    const isForm = upper && upper.sign !== '-' && !lower?.mm.gt(0);
    return isForm ? [fromLimits(null, upper, size)] : refuse(calloutWords.noSize);
  }
  const unsigned = given.every(({ sign }) => !sign);
  const between = !lower?.mm.gt(size.mm) && !upper?.mm.lt(size.mm);
  // 26 and 42 beside 35 are more likely micrometres than limits.
  const isWide = given.length === 2 && !given.every(isWithin(DEVIATION_UP_TO, size));
  const holds = between && !(isWide && given.every(({ number }) => /^\d+$/.test(number)));
  const small = given.every(({ mm }) => mm.lte(size.mm.times(DEVIATION_UP_TO)));
  const near = given.length === 2 && given.every(isWithin(LIMIT_WITHIN, size));
  if (headedAsLimits ? unsigned && !small : unsigned && near) {
    if (holds || given.some(isWithin(OFF_CENTRE_WITHIN, size)))
      return [fromLimits(lower, upper, size)];
    refuse(words.disagree(size.text, given.map(({ text }) => text).join(' … ')));
  }
  if (given.length < 2) refuse(words.oneSided);
  given.forEach((each) => refuseMicrons(each, size));
  const written = (up, down) =>
    (upper.mm.times(up).gt(lower.mm.times(down)) || given.every(({ mm }) => mm.eq(0))) &&
    withDeviations(
      size,
      { ...upper, sign: up > 0 ? '+' : '-' },
      { ...lower, sign: down > 0 && lower.mm.gt(0) ? '+' : '-' },
    );
  const up = SIDES.signed(upper.sign);
  const likely = [...new Set(rules.map((rule) => written(up, SIDES[rule](lower.sign))))];
  // Beside a fit or limits, numbers with no sign need only be the right ones.
  const sides = ({ sign }) => (sign ? [SIDES.signed(sign)] : [1, -1]);
  const possible = sides(upper).flatMap((side) => sides(lower).map((down) => written(side, down)));
  return Object.assign(likely.filter(Boolean), { possible: possible.filter(Boolean), lower });
}

/**
 * `sizes` and `tolerances` are cells, as `{ text, unit }`. `pairs` are lower and upper cells with
 * their `signRules`. `isForm` says that the feature is a runout or the like, which has no size.
 */
export function calloutOf({ sizes, tolerances, pairs, isForm }, options) {
  const read = sizes.map((cell) => sizeIn(cell, options));
  const found = read.find(({ bare }) => bare) ?? read[0];
  const size = { unit: options.unit, ...found, rowUnit: options.unit };
  const statements = [
    ...read.filter(({ bare }) => !bare).map(({ text }) => [text]),
    ...tolerances.map((cell) => [fromTolerance(cell, size, { isForm, options })]),
    ...pairs.map((pair) => fromPair(pair, size)),
  ];
  if (!statements.length && !found) refuse(words.noRequirement);
  const [first = [size.text], ...others] = statements;
  const limitsOf = (text) => readCallout(text, options);
  // No size is under zero, so "0 min" adds nothing.
  const open = (limits) => ({ ...limits, lower: limits.lower?.gt(0) ? limits.lower : null });
  const agrees = (text) => (other) =>
    [...other, ...(other.possible ?? [])].some((each) =>
      sameLimits(open(limitsOf(text)), open(limitsOf(each))),
    );
  const [callout, another] = first.filter((text) => others.every(agrees(text)));
  if (another) refuse(words.whichSide(first.lower.text), 'minusSign');
  if (!first.length) refuse(words.upperUnderLower);
  if (!callout) {
    const other = others.find((each) => !agrees(first[0])(each));
    refuse(other?.length ? words.disagree(first[0], other[0]) : words.upperUnderLower);
  }
  // A second nominal must be the first one, and a nominal must suit the requirement beside it.
  const { nominal, lower, upper } = limitsOf(callout);
  const holds = (mm) =>
    read.every(({ bare }) => bare) || mm.eq(nominal) || (lower?.lte(mm) && upper?.gte(mm));
  const odd = read.find(({ bare, mm }) => bare && !(mm.eq(size.mm) && holds(mm)));
  return odd ? refuse(words.disagree(callout, odd.text)) : callout;
}
