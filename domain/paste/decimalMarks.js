// "1,150" is a thousand in one country and about one in another. Its column must tell which.
import { pasteWords } from '../../locales/paste.js';
import { refuse } from './pasteError.js';

const NUMBERS = /[.,]?\d+(?:[.,]\d+)*/g;
const EITHER = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** The numbers in a cell whose one mark could be either. */
export const unclearIn = (cell) => cell.match(NUMBERS)?.filter((each) => EITHER.test(each)) ?? [];

/** The decimal mark that the other numbers in `cells` show, or undefined if none does, or both do. */
export function decimalMarkOf(cells) {
  const shown = new Set();
  for (const number of cells.join(' ').match(NUMBERS) ?? []) {
    const marks = number.match(/[.,]/g);
    if (marks && !EITHER.test(number) && marks.at(-1) !== marks.at(-2)) shown.add(marks.at(-1));
  }
  return shown.size === 1 ? [...shown][0] : undefined;
}

export const askMark = (number) => refuse(pasteWords.needs.decimalMark(number), 'decimalMark');

export const markIn = (number) => (number.includes(',') ? ',' : '.');

/** Takes the mark out of each unclear number in which it is not `decimalMark`. */
export const ungrouped = (cell, decimalMark) =>
  cell.replace(NUMBERS, (number) =>
    EITHER.test(number) && markIn(number) !== decimalMark ? number.replace(/[.,]/, '') : number,
  );
