// Names a log's columns, and finds their units, from the lines above the readings.
import { logWords } from '../../../locales/recorderLog.js';
import { isNumber, isWord, unitAlone, unitIn } from './cells.js';

const LONGEST_NAME = 60;
export const TIME_HEADING = /time|dat[eu]|zeit|heure|hora|elapsed/i;

function namesOf(headings, columns) {
  const cellsIn = (row) => columns.map((column) => (row[column] ?? '').slice(0, LONGEST_NAME));
  const rows = headings.map(cellsIn);
  // The heading that tells most columns apart; words beat numbers, and the nearest line wins a tie.
  const score = (cells) =>
    new Set(cells.filter(Boolean)).size + (cells.some((cell) => /[a-z]/i.test(cell)) ? 0.5 : 0);
  let names = rows.reduce((a, b) => (score(b) > score(a) ? b : a), cellsIn([]));
  const repeats = (list, index) => list.indexOf(list[index]) !== list.lastIndexOf(list[index]);
  for (const cells of rows) {
    const longer = names.map((name, index) =>
      name && repeats(names, index) ? `${name} ${cells[index]}`.trim() : name,
    );
    if (new Set(longer).size > new Set(names).size) names = longer;
  }
  return names.map((name, index) => name || logWords.column(columns[index] + 1));
}

/** The names of `channels`, with the column's number added to one that is taken. */
export function uniqueNames(channels) {
  const taken = new Set();
  return channels.map(({ name, column }) => {
    let unique = name;
    while (taken.has(unique)) unique = `${unique} (${logWords.column(column + 1)})`;
    taken.add(unique);
    return unique;
  });
}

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

/** One heading over both a date and a time would put every name over the wrong column. */
export function spreadOverTime(titles, rows, { columns }) {
  const heading = titles.at(-1);
  const [first, second] = columns;
  if (!heading || second !== first + 1 || !TIME_HEADING.test(heading.cells[first] ?? ''))
    return titles;
  const next = heading.cells[second];
  const short = rows.every((row) => row.cells.length === heading.cells.length + 1);
  if (!short || !isWord(next) || TIME_HEADING.test(next)) return titles;
  const cells = [...heading.cells.slice(0, second), '', ...heading.cells.slice(second)];
  return [...titles.slice(0, -1), { ...heading, cells }];
}

/** `titles` are the rows above the readings, and `sample` some rows of readings. */
export function describeColumns(columns, titles, sample) {
  const nearestFirst = [...titles].reverse();
  // In "A, B, C" the C is a name. In "C, C, %" it is a unit.
  const isUnitRow = (row) => {
    const cells = columns.map((column) => row[column]).filter(Boolean);
    const isName = (cell) => /^[abde]$/i.test(cell) || /temp|\d/i.test(cell);
    return cells.some((cell) => unitAlone(cell)) && !cells.some(isName);
  };
  const unitRows = nearestFirst.filter(isUnitRow);
  const headings = nearestFirst.filter((row) => !unitRows.includes(row));
  const names = namesOf(headings, columns);
  const unitAfter = (cell) => unitAlone(cell) ?? (isNumber(cell) ? null : unitIn(cell));
  const first = (rows, read) => rows.map(read).find(Boolean);
  const units = columns.map(
    (column, index) =>
      first(sample, (row) => unitIn(row[column]) ?? unitAfter(row[column + 1])) ??
      first(unitRows, (row) => unitAlone(row[column])) ??
      unitIn(names[index]) ??
      first(sample, (row) => unitAlone(row[column - 1])) ??
      first(headings.slice(0, 2), (row) => unitIn(row[column])),
  );
  const stated = new Set(titles.map((row) => unitIn(row.join(' '))).filter(Boolean));
  const common = stated.size === 1 && !units.some(Boolean) ? [...stated][0] : null;
  return names.map((name, index) => ({ name, unit: units[index] ?? common }));
}
