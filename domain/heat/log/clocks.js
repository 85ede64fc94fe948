// Which columns of a log tell the time, and which readings each of them times.
import { ENGLISH_MONTH, orderIn } from '../../paste/dates.js';
import { filled, NEARLY, upTo, widthOf } from '../../paste/table.js';
import { DAY, HOUR, MINUTE } from '../units.js';
import { dayNumberIn, epochIn, isNumber, momentReader, numberIn, zoneIn } from './cells.js';
import { kindOfChannel } from './channelKinds.js';
import { COUNTDOWN, countsTime, durationIn, elapsedUnitIn, saysElapsed } from './elapsed.js';
import { TIME_HEADING } from './headings.js';
import { isCounter } from './sensors.js';

// The surest first.
const KINDS = ['stamp', 'epoch', 'dayNumber', 'clock', 'date', 'half', 'number'];
const ELAPSED_RANK = KINDS.length;
const MOST_CELLS = 6;
const ROWS_TRIED = 12;
const ENDS_A_STAMP = /\d:\d|^[ap]\.?m\.?$|^(?:19|20)\d\d$|^\d\d?([.-])\d\d\1\d\d$|^\d{6}$/i;
const SAME_MOMENT = /utc|gmt|local|upload|receiv/i;

function kindOfCell(cell, momentIn) {
  const moment = momentIn(cell);
  // Spreadsheets write a date as its midnight.
  if (moment)
    return !moment.date ? 'clock' : moment.clock && moment.clock.ms !== 0 ? 'stamp' : 'date';
  if (epochIn(cell)) return 'epoch';
  if (dayNumberIn(cell)) return 'dayNumber';
  if (/^[ap]\.?m\.?$/i.test(cell)) return 'half';
  return isNumber(cell) ? 'number' : undefined;
}

/** Each column's usual `kind` in a sample of rows, with its `cells` and how many have that kind. */
export function profilesOf(sample, headingOf) {
  const momentIn = momentReader();
  const numbered = sample.filter(({ cells }) => cells.some(isNumber));
  const rows = numbered.length ? numbered : sample;
  return upTo(widthOf(rows)).map((at) => {
    const cells = filled(rows.map((row) => row.cells[at]));
    const kinds = cells.map((cell) => kindOfCell(cell, momentIn));
    const counts = KINDS.map((kind) => kinds.filter((each) => each === kind).length);
    const count = Math.max(...counts);
    const kind = count ? KINDS[counts.indexOf(count)] : undefined;
    const own = cells.filter((_, row) => kinds[row] === kind);
    const ms = kind === 'clock' ? own.map((cell) => momentIn(cell).clock.ms) : [];
    return {
      at,
      kind,
      count,
      cells,
      own,
      ms,
      moves: new Set(own).size > 1,
      heading: headingOf(at),
    };
  });
}

/** The columns of a date and time that the separator has cut up, as in "Jan 16, 2027 13:05". */
function cutStamp(sample) {
  const momentIn = momentReader();
  const last = sample.filter(({ cells }) => cells.some(isNumber)).slice(-ROWS_TRIED);
  const spans = last.map(({ cells }) => {
    const month = cells.findIndex((cell) => !cell.includes(':') && ENGLISH_MONTH.test(cell));
    const date = cells.findIndex((cell) => momentIn(cell)?.date?.parts.length === 3);
    const bare = date >= 0 && !momentIn(cells[date + 1])?.clock;
    const starts = date >= 0 ? (bare ? [date] : []) : month < 0 ? [] : [month - 1, month];
    return starts
      .flatMap((from) =>
        upTo(MOST_CELLS - 1).map((less) => upTo(MOST_CELLS - less).map((n) => from + n)),
      )
      .filter((span) => span.every((at) => cells[at]) && ENDS_A_STAMP.test(cells[span.at(-1)]))
      .find((span) => {
        const moment = momentIn(span.map((at) => cells[at]).join(' '));
        return moment?.date && moment.clock?.ms >= 0;
      });
  });
  return spans.find(
    (span) => span && spans.filter((each) => `${each}` === `${span}`).length >= last.length / 2,
  );
}

/** A counter or a pressure can pass for an epoch or a day number, but does not keep pace with time. */
function keepsTime({ kind, own, moves }, clock) {
  const [first, second] = own.map(kind === 'epoch' ? epochIn : dayNumberIn);
  const tick = (clock?.ms[1] - clock?.ms[0] + DAY) % DAY;
  const drifts = tick < DAY / 2 && Math.abs(second - first - tick) > 2 * MINUTE;
  return own.length === 1 || (moves && Math.abs(second - first) < DAY && !drifts);
}

function holdsDays(profile) {
  const days = profile?.kind === 'dayNumber' ? profile.own.map(numberIn) : [NaN];
  return days.every((day, at) => Number.isInteger(day) && !(Math.abs(day - days[at - 1]) > 1));
}

/** Each column that holds a time on the wall, with the `columns` that complete it and its `rank`. */
function wallClocks(profiles) {
  const isStopwatch = ({ ms, heading }) => ms[0] === 0 || saysElapsed(heading);
  const wall = profiles.find((each) => each.kind === 'clock' && !isStopwatch(each));
  return profiles.flatMap((profile) => {
    const { at, kind, count } = profile;
    const [before, after] = [profiles[at - 1], profiles[at + 1]];
    const columns = after?.kind === 'half' ? [at, at + 1] : [at];
    const found = { ...profile, columns, rank: KINDS.indexOf(kind) };
    if (kind === 'stamp') return found;
    if (holdsDays(profile)) {
      const hasFraction = after?.kind === 'number' && after.own.every((cell) => numberIn(cell) < 1);
      return hasFraction ? { ...found, moves: after.moves, columns: [at, at + 1] } : [];
    }
    if (kind === 'epoch' || kind === 'dayNumber') return keepsTime(profile, wall) ? found : [];
    if (kind !== 'clock' || (wall && isStopwatch(profile))) return [];
    const day =
      [before, after].find((each) => each?.kind === 'date') ??
      profiles.find((each) => each.kind === 'date' && each.count > count / 2) ??
      (holdsDays(before) && before);
    return day ? { ...found, rank: 0, columns: [day.at, ...columns] } : found;
  });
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

/** A second time may be a timer, or the same moment in another zone. Others time their own readings. */
function timesReadings(other, main) {
  const [own, mains] = [other, main].map(({ heading }) => heading.replace(/\d/g, ''));
  if (own && own === mains) return true;
  if (
    !other.moves ||
    other.rank !== main.rank ||
    (own && (!TIME_HEADING.test(own) || main.rank === ELAPSED_RANK))
  )
    return false;
  const apart = Math.abs(other.ms[0] - main.ms[0]);
  const isTimer =
    saysElapsed(own) || COUNTDOWN.test(own) || Math.min(apart, DAY - apart) > 3 * HOUR;
  return !isTimer && !SAME_MOMENT.test(own + mains);
}

/** 'time' or 'elapsed' for each column that seems to tell the time. */
export function timeRoles(sample, profiles, { startDate, startAt }) {
  const cut = cutStamp(sample);
  if (cut) return Object.fromEntries(cut.map((at) => [at, 'time']));
  const counting = (each) =>
    countsTime(
      each.cells,
      each.heading,
      each.at === 0 && kindOfChannel(each.heading) === 'unknown',
    );
  const asElapsed = (each) => ({
    ...each,
    rank: ELAPSED_RANK,
    columns: [each.at],
    count: each.cells.filter(durationIn).length,
  });
  const walls = wallClocks(profiles).map((each) => {
    const counts = each.kind === 'clock' && counting(each);
    const isClock = counts === 'orClock' && (each.rank === 0 || (startDate && !startAt));
    return counts && !isClock ? asElapsed(each) : each;
  });
  // Beside a year or a month, "Hour" is not counted from the start.
  const inParts = profiles.some(({ heading }) => /^(?:year|month|day)$/i.test(heading));
  const others = profiles.filter(
    (each) => !inParts && !walls.some(({ at }) => at === each.at) && counting(each),
  );
  const all = [...walls, ...others.map(asElapsed)].sort((a, b) => a.rank - b.rank);
  const most = Math.max(...all.map(({ count }) => count));
  const good = all.filter(({ count }) => count >= most * NEARLY);
  // A start time that is repeated on every row tells no row's time.
  const main = good.find(({ moves, rank }) => moves || rank === ELAPSED_RANK) ?? good[0];
  const timing = all.filter((each) => each === main || timesReadings(each, main));
  const owner = ownerOf(
    timing.map(({ at }) => at).sort((a, b) => a - b),
    profiles,
  );
  const owns = ({ at }) => profiles.some((each) => each.kind === 'number' && owner(each.at) === at);
  const same = (each) => String(each.cells) === String(main.cells);
  const used = timing.filter(
    (each) => each === main || owns(each) || (each.heading && !same(each)),
  );
  return Object.fromEntries(
    used.flatMap(({ columns, rank }) =>
      columns.map((at) => [at, rank === ELAPSED_RANK ? 'elapsed' : 'time']),
    ),
  );
}

/**
 * `{ kind, columns, owns, unit, zone, order }` for each way of telling the time among `columns`,
 * which have their roles. A date beside one clock serves the clocks that have none.
 */
export function clocksOf(columns, profiles) {
  const kindAt = (at) => profiles[at]?.kind;
  const runs = [];
  for (const { at, role } of columns.filter(
    (each) => each.role === 'time' || each.role === 'elapsed',
  )) {
    const twin = kindAt(at) === kindAt(at - 1) && ['stamp', 'epoch', 'clock'].includes(kindAt(at));
    if (role === 'time' && columns[at - 1]?.role === role && !twin) runs.at(-1).push(at);
    else runs.push([at]);
  }
  const isDay = (at) => columns[at].role === 'time' && ['date', 'dayNumber'].includes(kindAt(at));
  const sharedDay = runs.flat().find(isDay);
  const timed = runs.filter(
    (run) => runs.length === 1 || run.length > 1 || kindAt(run[0]) !== 'date',
  );
  const owner = ownerOf(
    timed.map(([first]) => first),
    profiles,
  );
  return timed.map((run) => {
    const heading = run.map((at) => profiles[at]?.heading).join(' ');
    const own = {
      owns: (at) => owner(at) === run[0],
      zone: zoneIn(heading),
      order: orderIn(heading),
    };
    const { role, unit } = columns[run[0]];
    if (role === 'elapsed') return { ...own, kind: role, columns: run, unit };
    const face = run.filter((at) => ['clock', 'half'].includes(kindAt(at)));
    const day = run.find(isDay) ?? sharedDay;
    if (face.length && run.every((at) => at === day || face.includes(at))) {
      return {
        ...own,
        ...(day === undefined
          ? { kind: 'clock', columns: face }
          : { kind: 'pair', columns: [day, ...face] }),
      };
    }
    const kind = ['epoch', 'dayNumber'].includes(kindAt(run[0])) ? kindAt(run[0]) : 'stamp';
    return { ...own, kind, columns: run };
  });
}

export const timeUnitOf = ({ heading, cells }) =>
  elapsedUnitIn(
    heading,
    cells.some((cell) => durationIn(cell)?.face),
  );
