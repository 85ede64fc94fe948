// Turns pasted text into rows of cells.
import Papa from 'papaparse';

// In order of preference: commas also occur inside the cells of the other kinds.
export const SEPARATORS = ['\t', ';', ',', '|'];
/** How far down the headings may stand. */
export const TITLE_ROWS = 60;
const SAMPLED = 100;
// Titles hold separators too, so a preferred one need only serve nearly as well as the best.
export const NEARLY = 0.6;

export const upTo = (count) => [...Array(count).keys()];
export const filled = (cells) => cells.filter(Boolean);
export const widthOf = (rows) => rows.reduce((most, { cells }) => Math.max(most, cells.length), 0);

/** The top of a long list, and an even spread of the rest. */
export function sampleOf(list) {
  const step = Math.ceil(list.length / SAMPLED);
  return list.filter((_, at) => at < TITLE_ROWS || at % step === 0);
}

function parsed(text, delimiter) {
  const { data, errors } = Papa.parse(text, { delimiter, newline: '\n' });
  // Two ditto marks look like quotes round all that lies between them.
  const swallows = (cell) =>
    cell.includes('\n')
      ? cell.includes('\t') || cell[0] === delimiter
      : cell[0] === delimiter && cell.at(-1) === delimiter;
  return errors.length || data.some((cells) => cells.some(swallows)) ? null : data;
}

function rowsOf(lines, separator) {
  const tidy = lines.map((line) =>
    (separator === ' ' ? line.trim().replace(/\s+/g, ' ') : line).replaceAll(
      `${separator} "`,
      `${separator}"`,
    ),
  );
  // After a stray quote each line is read alone, so that it cannot take in the rows below.
  const alone = (line) =>
    (line.includes('"') && parsed(line, separator)?.[0]) || line.split(separator);
  return (parsed(tidy.join('\n'), separator) ?? tidy.map(alone))
    .map((cells, at) => ({ line: at + 1, cells: cells.map((cell) => cell.trim()) }))
    .filter(({ cells }) => cells.some((cell) => /[^-=_:,;|"`]|^-$/.test(cell)));
}

export const linesOf = (text) =>
  text
    .replace(/^\ufeff/, '')
    .replace(/[\uff01-\uff5e]/g, (wide) => wide.normalize('NFKC'))
    .split(/\r\n|\r|\n/);

/**
 * `{ separator, rows: [{ line, cells }] }`, without empty or ruled rows. `fit` scores a sample of
 * rows, and so decides among the separators.
 */
export function splitTable(lines, fit, separators = SEPARATORS) {
  const sample = sampleOf(lines.filter((line) => line.trim()));
  const fits = separators.map((mark) =>
    sample.some((line) => line.includes(mark)) ? fit(rowsOf(sample, mark)) : 0,
  );
  const separator = separators[fits.findIndex((each) => each >= Math.max(...fits) * NEARLY)];
  return { separator, rows: rowsOf(lines, separator) };
}
