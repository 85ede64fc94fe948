// Choices about a paste's columns are kept with its row of headings, and hold wherever that recurs.
import { filled, TITLE_ROWS } from './table.js';

const MOST_KEPT = 30;

const keyOf = ({ cells }) =>
  filled(cells.map((cell, at) => cell && `${at}:${cell.toLowerCase()}`)).join();

/** `choices`, tied to the row that heads `layout`, or to its first row if none does. */
export function tiedTo({ rows, headerLine }, choices) {
  const line = choices.headerLine ?? headerLine;
  return { ...choices, headings: keyOf(rows.find((row) => row.line === line) ?? rows[0]) };
}

/** The first of `kept` that is tied to a row of this table, which may now stand on another line. */
export function choicesFor({ rows }, kept) {
  const lines = new Map(
    rows
      .slice(0, TITLE_ROWS)
      .reverse()
      .map((row) => [keyOf(row), row.line]),
  );
  const found = kept.find((each) => lines.has(each?.headings));
  return found?.headerLine ? { ...found, headerLine: lines.get(found.headings) } : found;
}

/** `kept`, with these choices as the newest. Their units will give way to any that a paste states. */
export function remembering(kept, layout, { units, lastUnits, ...choices }) {
  const newest = tiedTo(layout, { ...choices, lastUnits: { ...lastUnits, ...units } });
  const others = kept.filter(({ headings }) => headings !== newest.headings);
  const says = (value) => (typeof value === 'object' ? Object.keys(value ?? {}).length : value);
  const { headings, ...said } = newest;
  return [...(Object.values(said).some(says) ? [newest] : []), ...others].slice(0, MOST_KEPT);
}
