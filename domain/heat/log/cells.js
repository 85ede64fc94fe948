// What one cell of a log holds: a number, a unit, a date, a time of day, or both of those.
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

/** The number in a cell, or NaN. A lone comma is a decimal mark unless `commaGroups`. */
export function numberIn(cell, commaGroups = false) {
  if (PLAIN.test(cell)) return Number(cell) + 0;
  const match =
    cell &&
    cell.length <= LONGEST_CELL &&
    (NUMBER.exec(cell) ?? NUMBER.exec(cell.normalize('NFKC')));
  if (!match) return NaN;
  const [, sign, body, exponent = ''] = match;
  let digits = body.trimEnd();
  const plain = /^\d*[.,]?\d*$/.test(digits) && !(commaGroups && digits.includes(','));
  if (!plain) {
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

// How each month begins in English and in the languages of western Europe.
const MONTHS = (
  'jan|ene|gen feb|f[eé]v m[aä]r|mrz|mrt a[pbv]r ma[yig]|mei jun|juin|giu jul|juil|lug ' +
  'aug|ago|ao[uû] se[pt] o[cktu]t nov d[eé][cz]|dic'
)
  .split(' ')
  .map((starts) => new RegExp(`^(?:${starts})`, 'i'));
const monthIn = (word) => MONTHS.findIndex((starts) => starts.test(word)) + 1;
// Where little else marks a date, "Set 1" and "Output 2" must not pass for one.
export const ENGLISH_MONTH =
  /\b(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:r?uary|ch|il|e|y|ust|t|t?ember|ober)?\b/i;
const NUMERIC_DATE = /\d ?([-/._]) ?\d+ ?\1 ?\d|[年년]|^\d+ \d+ \d+$|^\d\d?\/\d\d?$/;
const WEEKDAY = /\b(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/i;

/** `{ parts }` as written, with `order` where the spelling settles it. A year may be missing. */
function dateIn(text) {
  const compact = /^((?:19|20)\d\d)(\d\d)(\d\d)$/.exec(text);
  const tokens =
    compact?.slice(1) ??
    text
      .replace(WEEKDAY, '')
      .replace(/(\d)(?:st|nd|rd|th)\b|\bat\b/gi, '$1')
      .match(/\d+|[a-zäéû]+/gi);
  if (tokens?.length !== 3 && tokens?.length !== 2) return null;
  const named = tokens.findIndex((token) => /\D/.test(token));
  if (named < 0 && !compact && !NUMERIC_DATE.test(text)) return null;
  if (named >= 0 && tokens.length === 2 && !ENGLISH_MONTH.test(text)) return null;
  const parts = tokens.map((token, index) => (index === named ? monthIn(token) : Number(token)));
  const [first, middle, last = 4] = tokens.map((token, at) => (at === named ? 2 : token.length));
  if (parts.some(Number.isNaN) || parts[named] === 0 || named === 2 || middle > 2) return null;
  if (first === 4) return last <= 2 ? { text, parts, order: 'ymd' } : null;
  if (first > 2 || (last !== 2 && last !== 4)) return null;
  return { text, parts, order: ['mdy', 'dmy'][named] };
}

const CLOCK =
  /(\d{1,3}):(\d\d?)(?::(\d\d?)(?:[.,:](\d{1,9}))?)?(?!\d) ?(?:([ap])\.? ?m\b\.?)? ?(?:(z\b|utc|gmt)? ?(?:([-+])(\d\d?):?(\d\d)?)?)(?: ?\(?(?:[a-z]{1,3}[sde]t|uhr|h)\b\)?)?/i;
// Clocks written without colons, which can be told from a date only when they follow one.
const COMPACT = /^(\d{8})[T_ -]?(\d\d)(\d\d)(\d\d)?(?=$|Z|[-+]\d)/;
const DOTTED = /^(\S{6,10}[T_ ]|\S{10}-)(\d\d?)[.h_-](\d\d)(?:[._-](\d\d))?(?=$| ?[ap]m$)/i;
// East Asian clocks name the half of the day first.
const HALF_FIRST = /(?:(\bam|上午|午前|오전)|\bpm|下午|午後|오후) ?(\d\d?:[\d:.]+)/i;
const halfLast = (_, morning, clock) => ` ${clock} ${morning ? 'am' : 'pm'}`;
const ZONE_NAME = / \([a-z ]{6,}\)$/i;

function clockIn(match) {
  const [, hours, minutes, seconds = 0, fraction = 0, half, utc, sign, zoneH, zoneM = 0] = match;
  const hour = half ? (hours % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : Number(hours);
  const zone = sign ? Number(`${sign}1`) * (zoneH * 60 + Number(zoneM)) : utc ? 0 : null;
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

const YEAR_1990 = 631_152_000;
const YEAR_2100 = 4_102_444_800;

/** Epoch seconds, milliseconds or finer, as milliseconds; otherwise NaN. */
export function epochIn(cell = '') {
  // A spreadsheet's 1.61289E+12 has lost the minutes, so it is no time.
  const value = /e/i.test(cell) && cell.length < 14 ? NaN : numberIn(cell, /,\d{3},/.test(cell));
  const scale = [1, 1e3, 1e6, 1e9].find((by) => value / by >= YEAR_1990 && value / by < YEAR_2100);
  return Math.round(value * (1000 / scale));
}

const SPREADSHEET_DAYS_BEFORE_1970 = 25_569;

/** A spreadsheet's day number, as milliseconds on a wall clock since 1970; otherwise NaN. */
export function dayNumberIn(cell) {
  const seconds = Math.round((numberIn(cell) - SPREADSHEET_DAYS_BEFORE_1970) * 86_400);
  return seconds >= YEAR_1990 && seconds < YEAR_2100 ? seconds * 1000 : NaN;
}
