// What one cell of a log holds: a number, a unit, a date, a time of day, or both of those.
import { dateIn, fromDayNumber, isOfOurTime } from '../../paste/dates.js';

const LONGEST_CELL = 60;

// The degree sign as recorders write it, and as a wrong encoding leaves it.
const DEGREE = String.raw`(?:Â?[°º˚*?\ufffd]|deg(?:rees?)?\.?)`;
const NUMBER = new RegExp(
  String.raw`^([-+−]?) *(\d[\d.,' \u00a0\u202f]*|[.,]\d+)(e[-+]?\d+)? *(?:${DEGREE}? ?[cf]|[℃℉°%])?$`,
  'i',
);
// Nearly every cell, so it is tried first.
const PLAIN = /^-?\d{1,20}(?:\.\d{1,20})?$/;
const GROUPED = /^\d{1,3}([.,' \u00a0\u202f])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;

/** The number in a cell, or NaN. A lone mark is a decimal mark. */
export function numberIn(cell) {
  if (PLAIN.test(cell)) return Number(cell) + 0;
  const match = cell?.length <= LONGEST_CELL && NUMBER.exec(cell);
  if (!match) return NaN;
  const [, sign, body, exponent = ''] = match;
  let digits = body.trimEnd();
  if (!/^\d*[.,]?\d*$/.test(digits)) {
    const grouped = GROUPED.exec(digits);
    if (!grouped) return NaN;
    digits = digits.replaceAll(grouped[1], '');
  }
  return Number(`${sign && sign !== '+' ? '-' : ''}${digits.replace(',', '.')}${exponent}`) + 0;
}

export const isNumber = (cell) => !Number.isNaN(numberIn(cell));

export const isWord = (cell) => /\p{L}/u.test(cell ?? '') && !isNumber(cell);

// A bare C or F may be a zone's letter, so it needs a degree sign, brackets or "temp" beside it.
const UNIT_MARK =
  /(?:[°º˚*?\ufffd]|deg(?:rees?)?\.?|temp(?:erature)?\d*|units?\s*[:=]?)[ _]?([cf])(?![a-z\d])|[([] ?o?([cf]) ?[)\]]|^[-+]?[\d.,]+ ?([cf])$|_([cf])$/i;

export function unitIn(cell = '') {
  if (/℃|celsius|centigrade/i.test(cell)) return 'C';
  if (/℉|fahrenheit/i.test(cell)) return 'F';
  return UNIT_MARK.exec(cell.slice(0, 200))?.slice(1).find(Boolean).toUpperCase() ?? null;
}

const UNIT_ALONE = new RegExp(
  String.raw`^[([]?${DEGREE}? ?(c|f|celsius|fahrenheit|℃|℉)[)\]]?$`,
  'i',
);

/** The unit of a cell that holds nothing else, such as "°C", "[degF]" or "C". */
export function unitAlone(cell = '') {
  const match = UNIT_ALONE.exec(cell);
  return match ? (unitIn(match[1]) ?? match[1].toUpperCase()) : null;
}

const CLOCK =
  /(\d{1,3}):(\d\d?)(?::(\d\d?)(?:[.,:](\d{1,9}))?)?(?!\d) ?(?:([ap])\.? ?m\b\.?)? ?((?:z\b|utc|gmt)? ?(?:[-+]\d\d?:?(?:\d\d)?)?)(?: ?\(?(?:[a-z]{1,3}[sde]t|uhr|h)\b\)?)?/i;
// Clocks written without colons, which can be told from a date only when they follow one.
const COMPACT = /^(\d{8})[T_ -]?(\d\d)(\d\d)(\d\d)?(?=$|Z|[-+]\d)/;
const DOTTED = /^(\S{6,10}[T_ ]|\S{10}-)(\d\d?)[.h_-](\d\d)(?:[._-](\d\d))?(?=$| ?[ap]m$)/i;
// East Asian clocks name the half of the day first.
const HALF_FIRST = /(?:(\bam|上午|午前|오전)|\bpm|下午|午後|오후) ?(\d\d?:[\d:.]+)/i;
const halfLast = (_, morning, clock) => ` ${clock} ${morning ? 'am' : 'pm'}`;
const ZONE = /(?<![a-z])(?:utc|gmt)(?![a-z]) ?(?:([-+]) ?(\d\d?)(?::?(\d\d))?)?/i;
const ZONE_NAME = / \([a-z ]{6,}\)$/i;

function clockIn(match) {
  const [, hours, minutes, seconds = 0, fraction = 0, half, offset] = match;
  const hour = half ? (hours % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : Number(hours);
  const zone = offset.trim() ? zoneIn(`utc${offset.replace(/[a-z ]/gi, '')}`) : undefined;
  const valid = minutes < 60 && seconds <= 60 && !(half && hours > 12 && hour !== Number(hours));
  const ms = ((hour * 60 + Number(minutes)) * 60 + Number(seconds)) * 1000;
  return { ms: valid ? ms + Math.round(Number(`0.${fraction}`) * 1000) : NaN, zone };
}

/** Makes a reader of `{ date, clock }`. It remembers dates, which repeat on thousands of rows. */
export function momentReader() {
  const dates = new Map();
  const withColons = (_, date, hour, minute, second = '00') =>
    `${date} ${hour}:${minute}:${second}`;
  return (cell) => {
    if (!cell || cell.length > 2 * LONGEST_CELL) return null;
    const spaced = cell.replace(/\s+/g, ' ').replace(ZONE_NAME, '').replace(HALF_FIRST, halfLast);
    const text = spaced.includes(':')
      ? spaced
      : spaced.replace(COMPACT, withColons).replace(DOTTED, withColons);
    const match = CLOCK.exec(text.replace(/^(\S+[-/.]\w+[-/.]\d+):/, '$1 '));
    const rest = (match ? match.input.replace(match[0], ' ') : text)
      .replace(/(\d)T /i, '$1 ')
      .replace(/^[\s#'[]+|[\s,_#'\]-]+$/g, '');
    if (rest && !dates.has(rest)) dates.set(rest, dateIn(rest));
    const date = rest ? dates.get(rest) : null;
    if (rest ? !date : !match) return null;
    return { date, clock: match && clockIn(match) };
  };
}

/** Epoch seconds, milliseconds or finer, as milliseconds; otherwise NaN. */
export function epochIn(cell = '') {
  // A spreadsheet's 1.61289E+12 has lost the minutes, so it is no time.
  const value = /e/i.test(cell) && cell.length < 14 ? NaN : numberIn(cell);
  return [1e3, 1, 1e-3, 1e-6].map((by) => Math.round(value * by)).find(isOfOurTime) ?? NaN;
}

export const dayNumberIn = (cell) => fromDayNumber(numberIn(cell));

/** Minutes ahead of UTC, where a heading says so. */
export function zoneIn(heading) {
  const [named, sign = '+', hours = 0, minutes = 0] = ZONE.exec(heading) ?? [];
  return named && Number(`${sign}1`) * (hours * 60 + Number(minutes));
}
