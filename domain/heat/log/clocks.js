// Which columns of a log tell the time, and which readings each of them times.
import { ENGLISH_MONTH, orderIn } from '../../paste/dates.js';
import { filled, NEARLY, upTo, widthOf } from '../../paste/table.js';
import { DAY } from '../units.js';
import { dayNumberIn, epochIn, isNumber, momentReader, numberIn, zoneIn } from './cells.js';
import { kindOfChannel } from './channelKinds.js';
import { countsTime, durationIn, lacksColons, saysElapsed } from './elapsed.js';
import { TIME_HEADING } from './headings.js';
import { isCounter } from './sensors.js';

// What each kind of cell tells: the day, the clock, or both.
const TELLS = { stamp: 'dc', epoch: 'dc', dayNumber: 'dc', clock: 'c', date: 'd', half: '' };
const KINDS = [...Object.keys(TELLS), 'number'];
const SERIALS = { epoch: epochIn, dayNumber: dayNumberIn };
const ENDS_A_STAMP = /\d:\d|^[ap]\.?m\.?$|^(?:19|20)\d\d$|^\d\d?([.-])\d\d\1\d\d$|^\d{6}$/i;
const OTHER_TIME = /remain|time\W?left|restzeit|\bdue\b|expir|calib|^(?:seg|step).*time/i;
const SAME_MOMENT = /utc|gmt|local|upload|receiv|epoch|unix/i;

function kindOfCell(cell, momentIn) {
  const { date, clock } = momentIn(cell) ?? {};
  // Spreadsheets write a date as its midnight.
  if (date || clock) return !date ? 'clock' : clock && clock.ms !== 0 ? 'stamp' : 'date';
  if (/^[ap]\.?m\.?$/i.test(cell)) return 'half';
  return isNumber(cell) && (Object.keys(SERIALS).find((kind) => SERIALS[kind](cell)) ?? 'number');
}

/** A counter or a pressure can pass for an epoch or a day number, but does not move as time does. */
function kindOfSerial(kind, cells, heading) {
  const times = cells.map(SERIALS[kind]);
  if (times.every((time, at) => time % DAY === 0 && !(Math.abs(time - times[at - 1]) > DAY)))
    return !heading || TIME_HEADING.test(heading) ? 'date' : 'number';
  return Math.abs(times[1] - times[0]) >= DAY ? 'number' : kind;
}

/** Each column's usual `kind` in a sample of rows, with its `cells` and `heading`. */
export function profilesOf(sample, headingOf) {
  const momentIn = momentReader();
  const numbered = sample.filter(({ cells }) => cells.some(isNumber));
  const rows = numbered.length ? numbered : sample;
  return upTo(widthOf(rows)).map((at) => {
    const heading = headingOf(at);
    const cells = OTHER_TIME.test(heading) ? [] : filled(rows.map((row) => row.cells[at]));
    const kinds = cells.map((cell) => kindOfCell(cell, momentIn));
    const counts = KINDS.map((kind) => kinds.filter((each) => each === kind).length);
    const usual = KINDS[counts.indexOf(Math.max(1, ...counts))];
    const own = cells.filter((_, row) => kinds[row] === usual);
    const kind = SERIALS[usual] ? kindOfSerial(usual, own, heading) : usual;
    // A spreadsheet gives the time beside a day's number as a fraction of that day.
    const isFraction =
      dayNumberIn(rows.at(-1).cells[at - 1]) % DAY === 0 && own.every((cell) => numberIn(cell) < 1);
    const isClock = lacksColons(own, heading) || (kind === 'number' && isFraction);
    return { at, cells, own, heading, kind: isClock ? 'clock' : kind };
  });
}

/** The columns of a date and time that the separator has cut up, as in "Jan 16, 2027 13:05". */
function cutStamp(sample) {
  const momentIn = momentReader();
  const last = sample.filter(({ cells }) => cells.some(isNumber)).slice(-12);
  const spans = last.map(({ cells }) => {
    const month = cells.findIndex((cell) => !cell.includes(':') && ENGLISH_MONTH.test(cell));
    const date = cells.findIndex((cell) => momentIn(cell)?.date?.parts.length === 3);
    const bare = date >= 0 && !momentIn(cells[date + 1])?.clock;
    const starts = date >= 0 ? (bare ? [date] : []) : month < 0 ? [] : [month - 1, month];
    return starts
      .flatMap((from) => [6, 5, 4, 3, 2].map((width) => upTo(width).map((n) => from + n)))
      .filter((span) => span.every((at) => cells[at]) && ENDS_A_STAMP.test(cells[span.at(-1)]))
      .find((span) => momentIn(span.map((at) => cells[at]).join(' '))?.clock?.ms >= 0);
  });
  const isUsual = (span) =>
    2 * spans.filter((each) => `${each}` === `${span}`).length >= last.length;
  return spans.find((span) => span && isUsual(span));
}

/** Readings follow their time, unless they stand before the first time and not after the last. */
function ownerOf(places, profiles) {
  const hasReadings = ({ kind, own }) => kind === 'number' && !isCounter(own.map(numberIn));
  const lead =
    profiles.slice(0, places[0]).some(hasReadings) &&
    !profiles.slice(places.at(-1) + 1).some(hasReadings);
  return (at) =>
    lead
      ? (places.find((place) => place > at) ?? places.at(-1))
      : (places.findLast((place) => place < at) ?? places[0]);
}

/**
 * `{ kind, own, columns, owns, unit, zone, order }` for each way of telling the time among `timing`,
 * which gives each column's role. Neighbours complete each other, and a date serves any clock without.
 */
export function clocksOf(timing, profiles) {
  const tells = (at) => (timing[at].role === 'time' ? (TELLS[profiles[at]?.kind] ?? '') : 'dc');
  const runs = [];
  for (const { at, role } of timing.filter((each) => /time|elapsed/.test(each.role))) {
    const run = runs.at(-1);
    // A clock written 23.35.07 looks like a second date.
    const isTwin = (other) =>
      tells(at) === 'd' && run.length === 1
        ? tells(other) === 'dc'
        : [...tells(at)].some((part) => tells(other).includes(part));
    if (role === 'time' && timing[at - 1]?.role === role && !run.some(isTwin)) run.push(at);
    else runs.push([at]);
  }
  const isDay = (at) => tells(at) === 'd';
  const timed = runs.filter((run) => run.length > 1 || !isDay(run[0]));
  const owner = ownerOf(
    timed.map(([first]) => first),
    profiles,
  );
  return timed.map((run) => {
    const face = run.filter((at) => !isDay(at));
    const own = profiles[face.find(tells) ?? run[0]];
    const heading = run.map((at) => profiles[at]?.heading).join(' ');
    const { role, unit } = timing[run[0]];
    const isFace =
      face.length > 0 && face.every((at) => ['clock', 'half'].includes(profiles[at]?.kind));
    const wall = isFace ? 'clock' : SERIALS[own?.kind] ? own.kind : 'stamp';
    const day =
      role === 'time' && isFace ? (run.find(isDay) ?? runs.flat().find(isDay)) : undefined;
    return {
      ...{ own, unit, zone: zoneIn(heading), order: orderIn(heading) },
      kind: role === 'elapsed' ? role : day >= 0 ? 'pair' : wall,
      columns: day >= 0 ? [day, ...face] : run,
      owns: (at) => owner(at) === run[0],
    };
  });
}

/** A date is the surest, and a bare number under some other heading the least sure. */
function rankOf({ kind, own: { heading } }) {
  if (kind in SERIALS && !TIME_HEADING.test(heading)) return heading ? 3 : 1;
  return { clock: 1, elapsed: 2 }[kind] ?? 0;
}

const moves = ({ own }) => new Set(own.own).size > 1;

/** A second time may be a timer, or the same moment in another zone. Others time their own readings. */
function timesReadings(other, main) {
  const [own, mains] = [other, main].map((clock) => clock.own.heading.replace(/\d/g, ''));
  if (own && own === mains) return true;
  const isNamed = TIME_HEADING.test(own) && other.kind !== 'elapsed' && !saysElapsed(own);
  const isAlike = moves(other) && other.kind === main.kind && !SAME_MOMENT.test(own + mains);
  return isAlike && (!own || isNamed);
}

/** 'time' or 'elapsed' for each column that seems to tell the time. */
export function timeRoles(sample, profiles, { startDate, startAt }) {
  const cut = cutStamp(sample);
  if (cut) return Object.fromEntries(cut.map((at) => [at, 'time']));
  // Beside a year or a month, "Hour" is not counted from the start.
  const inParts = profiles.some(({ heading }) => /^(?:year|month|day)$/i.test(heading));
  const counts = profiles.map(({ at, cells, heading }) =>
    countsTime(cells, heading, at === 0 && kindOfChannel(heading) === 'unknown'),
  );
  const has = (kind) => profiles.some((each) => each.kind === kind && !counts[each.at]);
  function roleOf({ at, kind, own }) {
    const isStopwatch = has('clock') && !durationIn(own[0])?.count;
    const isClock =
      counts[at] === 'orClock' && !isStopwatch && (has('date') || (startDate && !startAt));
    if (kind === 'clock')
      return counts[at] && own[0].includes(':') && !isClock ? 'elapsed' : 'time';
    return kind in TELLS ? 'time' : counts[at] && !inParts ? 'elapsed' : null;
  }
  const clocksIn = (roles) =>
    clocksOf(
      profiles.map(({ at }) => ({ at, role: roles[at] })),
      profiles,
    );
  const rolesOf = (clocks) =>
    Object.fromEntries(
      clocks.flatMap(({ kind, columns }) =>
        columns.map((at) => [at, kind === 'elapsed' ? kind : 'time']),
      ),
    );
  const all = clocksIn(profiles.map(roleOf))
    .filter(({ own }) => !['date', 'half'].includes(own.kind))
    .sort((a, b) => rankOf(a) - rankOf(b));
  const countOf = ({ kind, own }) =>
    (kind === 'elapsed' ? own.cells.filter(durationIn) : own.own).length;
  const good = all.filter((each) => countOf(each) >= Math.max(...all.map(countOf)) * NEARLY);
  const main = good.find(moves) ?? good[0];
  const timing = clocksIn(
    rolesOf(all.filter((each) => each === main || timesReadings(each, main))),
  );
  const isUsed = ({ own, owns }) =>
    own === main.own ||
    profiles.some(({ at, kind }) => kind === 'number' && owns(at)) ||
    (own.heading && String(own.cells) !== String(main.own.cells));
  return rolesOf(timing.filter(isUsed));
}
