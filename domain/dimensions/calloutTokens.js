// Brings the many spellings of a callout down to a few kinds of token.
import Big from 'big.js';
import { calloutWords as words } from '../../locales/callouts.js';
import { readNumber } from '../numbers.js';
import { toMm } from './units.js';

const word = (choices) => new RegExp(`(?<![a-z])(?:${choices})(?![a-z])`, 'gi');

const RESPELLINGS = [
  [/[\u200b-\u200f\u2060\ufeff]/g, ''],
  [/\s+/g, ' '],
  [/[¼-¾⅐-⅞]/g, (fraction) => ` ${fraction.normalize('NFKC')}`],
  [/[\uff01-\uff5e]/g, (wide) => wide.normalize('NFKC')],
  [/[⁄∕]/g, '/'],
  [/[\u2010-\u2015\u2212]/g, '-'],
  [/[″“”]|['′’]{2}/g, '"'],
  [/%%c|[øØ⌀∅Φφϕ]/gi, 'Ø'],
  [/%%p|∓|\+ ?\/? ?-(?= ?[\d.,])|- ?\/ ?\+|plus(?: or |[ /-])minus/gi, '±'],
  [/<=|=<|[≤⩽≦]/g, ' max '],
  [/>=|=>|[≥⩾≧]/g, ' min '],
  [/\.{2,3}|[…~÷]/g, ' to '],
  [/[µμ]m/g, 'um'],
  [/([a-zØ]\.?) ?[:=]/gi, '$1 '],
  [/(\d[.,]\d+)\.\s*$/, '$1'],
  [/ +/g, ' '],
];

const REFUSED = [
  [
    /^(?:\d+ ?[x×] ?)?(?:M|Tr|G|Rc|Rp) ?\d|\d ?(?:UN[CFRJ]?|UNEF|NPTF?|BS[PWF]T?|ACME|TPI)\b/i,
    'thread',
  ],
  [/[°º]|\d ?deg/i, 'angle'],
  [/[<>]/, 'strict'],
];

const GENERAL_NOTE = /\(?(?:DIN )?ISO ?2768(?:-1)?[- ]*([a-z]{1,2})\b\)?/i;
// "4X Ø10" and "4X 10" count features, while "50 x 30" and "50x30" are two sizes.
const FEATURE_COUNT = /^\d+(?:[x×] | ?[x×] ?(?=[ØR]))|(?:\(| )\d+ ?(?:places|plcs|pl|x)\)?\.?$/i;
const SHAPE_PREFIX = /^([([] ?)?(?:S?R|SØ|[DdLl])(?= ?[\d.])/;
const REMARKS = word(
  '(?:diameter|diam|dia|radius|rad|typical|typ|thru|nominal|nom|o\\.?d|i\\.?d)(?:\\.(?!\\d))?',
);
const INCH_MARK = /"|(?<![a-z])(?:inches|inch|ins|in)(?![a-z])/i;

const sticky = (source, flags = '') => new RegExp(source, `y${flags}`);
const keyword = (choices) => sticky(`(?:${choices})(?![a-z])(?:\\.(?!\\d))?`, 'i');
const FRACTION = /(?:([1-9]\d*)[- ])?([1-9]\d*) ?\/ ?(\d+)(?![.,]?\d)/y;
const DECIMAL = /[.,]?\d+(?:[.,]\d+)*(?:\.(?!\d))?/y;
const UNIT_MARKS = [
  [keyword('mm|millimet(?:er|re)s?'), 'mm'],
  [keyword('inches|inch|ins|in'), 'in'],
  [sticky('"'), 'in'],
  [keyword('um|microns?'), 'um'],
  [keyword('thou'), 'thou'],
];
const SIGNS = [
  [keyword('maximum|max|tir|fim'), 'X'],
  [keyword('minimum|min'), 'N'],
  [keyword('reference|ref|basic|bsc'), 'R'],
  [keyword('to'), 't'],
  [sticky('[A-Za-z]{1,2} ?\\d{1,2}(?![.,]?\\d)'), 'F'],
  [sticky('[([]'), '('],
  [sticky('[)\\]]'), ')'],
  [sticky(String.raw`[/\\;,|]`), '/'],
  [sticky('[-+±]'), null],
];

const matchAt = (pattern, text, at) => {
  pattern.lastIndex = at;
  return pattern.exec(text);
};

function firstMatch(table, text, at) {
  for (const [pattern, meaning] of table) {
    const match = matchAt(pattern, text, at);
    if (match) return { text: match[0], meaning };
  }
  return null;
}

export const isInchFraction = (top, bottom) =>
  Number(top) < Number(bottom) && [2, 4, 8, 16, 32, 64, 128].includes(Number(bottom));

function numberAt(text, at, { inches, decimalMark }) {
  const fraction = inches && matchAt(FRACTION, text, at);
  if (fraction && isInchFraction(fraction[2], fraction[3])) {
    const value = new Big(fraction[2]).div(fraction[3]).plus(fraction[1] ?? 0);
    return { kind: 'n', text: fraction[0], value, decimals: 0, fraction: true };
  }
  const typed = matchAt(DECIMAL, text, at)?.[0];
  if (!typed) return null;
  const number = readNumber(typed, { decimalMark });
  return { kind: 'n', text: typed, value: new Big(number.text), decimals: number.decimals };
}

function scan(text, options) {
  const tokens = [];
  for (let at = 0; at < text.length;) {
    if (text[at] === ' ') {
      at += 1;
      continue;
    }
    const mark = firstMatch(UNIT_MARKS, text, at);
    if (mark) {
      const number = tokens.findLast((token) => token.kind === 'n');
      if (!number) throw new Error(words.noSize);
      if (number.unit && number.unit !== mark.meaning) throw new Error(words.unreadable);
      number.unit = mark.meaning;
      at += mark.text.length;
      continue;
    }
    const sign = firstMatch(SIGNS, text, at);
    const token =
      numberAt(text, at, options) ?? (sign && { kind: sign.meaning ?? sign.text, text: sign.text });
    if (!token) throw new Error(words.unknownWord(/^(?:[a-z]+|.)/isu.exec(text.slice(at))[0]));
    tokens.push({ ...token, spaced: text[at - 1] === ' ' });
    at += token.text.length;
  }
  return tokens;
}

// A number with no unit takes the next one written, as in "1.250 ±.005 in", or else the size's.
function applyUnits(numbers, fallback) {
  const [size, ...rest] = numbers;
  if (size.unit === 'um' || size.unit === 'thou') throw new Error(words.smallUnit);
  const unit = numbers.find((n) => n.unit === 'mm' || n.unit === 'in')?.unit ?? fallback;
  size.unit = unit;
  rest.forEach((number, index) => {
    number.unit ??= rest.slice(index).find((later) => later.unit)?.unit ?? unit;
  });
  for (const number of numbers) number.mm = toMm(number.value, number.unit);
  return unit;
}

export function calloutTokens(typed, { unit, decimalMark }) {
  let text = RESPELLINGS.reduce((now, [from, to]) => now.replace(from, to), typed).trim();
  for (const [pattern, cause] of REFUSED) if (pattern.test(text)) throw new Error(words[cause]);

  const generalClass = GENERAL_NOTE.exec(text)?.[1];
  text = text.replace(GENERAL_NOTE, '').trim().replace(FEATURE_COUNT, '').trim();
  const diameter = /Ø|dia/i.test(text);
  text = text.replace(SHAPE_PREFIX, '$1').replace(REMARKS, ' ').replace(/[ØⒺ]/g, ' ');
  if (/[\d"m] ?[x×] *[\d.]/i.test(text)) throw new Error(words.twoSizes);

  const inches = INCH_MARK.test(text) || (unit === 'in' && !/mm|millimet/i.test(text));
  const tokens = scan(text.replace(/ +/g, ' ').trim(), { inches, decimalMark });
  const numbers = tokens.filter((token) => token.kind === 'n');
  if (!numbers.length) throw new Error(words.noSize);
  return { tokens, unit: applyUnits(numbers, unit), generalClass, diameter };
}
