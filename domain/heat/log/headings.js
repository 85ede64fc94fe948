// Names a log's columns, and finds their units, from the lines above the readings.
import { unmerged } from '../../paste/columns.js';
import { filled } from '../../paste/table.js';
import { isNumber, isWord, unitAlone, unitIn } from './cells.js';
import { isOffThePart, isOtherUnit, kindOfChannel } from './channelKinds.js';

const LONGEST_NAME = 60;
export const TIME_HEADING = /time|dat[eu]|zeit|heure|hora|elapsed|epoch|unix|^(?:ts|day)$/i;

/** Lines up a heading that was cut at every space with the `width` columns below it. */
export function spacedHeading(words, width, timeWidth = 1) {
  const isUnitRow = words.slice(1).every((word) => /^[([°]/.test(word));
  const cells = [];
  for (const word of words) {
    const follows = cells.length && /^[([°]/.test(word) && !isUnitRow;
    cells.push(follows ? `${cells.pop()} ${word}` : word);
  }
  // One heading may stand over a date and a time, so headings align from the right.
  const short = width - cells.length;
  if (short >= 0 && short < Math.max(2, timeWidth)) return [...Array(short).fill(''), ...cells];
  // Which words belong to which column cannot be told. A unit among them still counts.
  return [...Array(width).fill(''), words.join(' ')];
}

/** One heading over a date and a time, or none over the time, would put every name over the wrong column. */
export function spreadOverTime(cells, rows, times, titles) {
  const at = times.find((each) => !TIME_HEADING.test(cells[each] ?? ''));
  const isName =
    at > times[0]
      ? isWord(cells[at])
      : /part|elsewhere/.test(kindOfChannel(cells[at] ?? '')) &&
        !titles.some((row) => TIME_HEADING.test(row.cells[at]));
  const lacking = times.at(-1) - at + 1;
  const isShort = isName && rows.every((row) => row.cells.length === cells.length + lacking);
  return isShort ? [...cells.slice(0, at), ...Array(lacking).fill(''), ...cells.slice(at)] : cells;
}

/**
 * `{ headerLine, describe }`, where `describe(column, rows)` gives its `heading` and `unit`.
 * `numbers` are the columns with readings, and `titles` the rows above them.
 */
export function headingsOf(titles, times, numbers, chosenLine) {
  const over = ({ cells }) => filled(numbers.map((at) => cells[at]));
  // In "A, B, C" the C is a name. In "C, C, %" it is a unit.
  const isName = (cell) => /^[abde]$/i.test(cell) || (/temp|\d/i.test(cell) && !isOtherUnit(cell));
  const areUnits = (cells) =>
    cells.some(unitAlone) ? !cells.some(isName) : cells.length && cells.every(isOtherUnit);
  const unitRows = titles.filter((row) => areUnits(over(row)));
  const rows = titles.filter((row) => !unitRows.includes(row));
  const namesTime = ({ cells }) => times.some((at) => TIME_HEADING.test(cells[at] ?? ''));
  // The row that tells most columns apart; words beat numbers, and the nearest wins a tie.
  const score = (row) =>
    new Set(over(row)).size + (over(row).some(isWord) ? 0.5 + namesTime(row) : 0);
  const best = rows.reduce((a, b) => (score(b) && score(b) >= score(a) ? b : a), { cells: [] });
  const header =
    chosenLine === undefined
      ? best
      : (titles.find(({ line }) => line === chosenLine) ?? { cells: [] });
  const place = rows.indexOf(header);
  const above = rows[place - 1];
  const groups =
    above && !above.cells[0] && over(above).length
      ? [unmerged(above.cells, numbers.at(-1) + 1)]
      : [];
  const near = place < 0 ? [] : [...rows.slice(place + 1).map(({ cells }) => cells), ...groups];
  const legend = rows
    .filter((row) => row !== header)
    .map(({ cells }) => filled(cells.flatMap((cell) => cell.split(/\s*[:=]\s*|\s-\s/))));
  const stated = new Set(filled(titles.map(({ cells }) => unitIn(cells.join(' ')))));

  function nameOf(at, beside) {
    const name = header.cells[at] ?? '';
    const twins = numbers.filter((other) => other !== at && header.cells[other] === name);
    // Another row may tell twins apart, or say that CH1 is the furnace. So may a list of channels.
    const tags = [
      ...near
        .filter((cells) => new Set(numbers.map((each) => cells[each] ?? '')).size > 1)
        .map((cells) => cells[at]),
      ...legend.filter(([channel]) => at > 0 && channel === name).map(([, tag]) => tag),
    ];
    const apart = near.find((cells) => twins.some((twin) => cells[twin] !== cells[at]))?.[at];
    const where =
      !isOffThePart(name) &&
      filled(tags).find((tag) => tag !== apart && kindOfChannel(tag) === 'elsewhere');
    const unit = [
      ...unitRows.map(({ cells }) => cells[at]),
      isOtherUnit(beside) ? beside : '',
    ].find((cell) => /[^-]/.test(cell ?? '') && !unitAlone(cell));
    const other = unit && numbers.includes(at) && `(${unit.replace(/[()[\]]/g, '')})`;
    return filled([name, name && apart, name && where, other])
      .join(' ')
      .replace(/\s+/g, ' ')
      .slice(0, LONGEST_NAME);
  }

  function describe(at, data) {
    const heading = nameOf(at, data[0]?.cells[at + 1]);
    const sample = data.slice(0, 20).map(({ cells }) => cells);
    const unitAfter = (cell) => unitAlone(cell) ?? (isNumber(cell) ? null : unitIn(cell));
    const first = (list, read) => list.map(read).find(Boolean);
    const unit =
      first(sample, (cells) => unitIn(cells[at]) ?? unitAfter(cells[at + 1])) ??
      first(unitRows, ({ cells }) => unitAlone(cells[at])) ??
      unitIn(heading) ??
      first(sample, (cells) => unitAlone(cells[at - 1])) ??
      first(near, (cells) => unitIn(cells[at]));
    const kind = kindOfChannel(heading);
    const shares =
      kind === 'part' || (kind !== 'other' && !unitRows.length && !over(header).some(unitIn));
    return { heading, unit: unit ?? (shares && stated.size === 1 ? [...stated][0] : null) };
  }
  return { headerLine: header.line ?? 0, describe };
}
