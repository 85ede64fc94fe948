// The type of printed records, and where its lines break. Lengths are CSS pixels.
import { withoutDirectionMarks } from '../../../utils/directionMarks.js';

export const TYPE = {
  plain: { size: 11.5, height: 14 },
  strong: { size: 11.5, height: 14, bold: true },
  bad: { size: 11.5, height: 14, bold: true },
  struck: { size: 11.5, height: 14 },
  small: { size: 10, height: 12 },
  column: { size: 10, height: 12, bold: true },
  subheading: { size: 13, height: 16, bold: true },
  alarm: { size: 13, height: 16, bold: true },
  heading: { size: 16, height: 20, bold: true },
  title: { size: 22, height: 27, bold: true },
};

/** A cell of a row is a text, a text in one of these styles, or a list of those, one under another. */
export const styled = Object.fromEntries(
  Object.keys(TYPE).map((style) => [style, (text) => text && { text, style }]),
);

// The most that a character takes in Helvetica, Arial or Roboto, or in what stands in for them.
const EMS = [
  [/[\p{M}\p{Cf}]/u, 0],
  [/[ !,.:;I[\]ijl|']/, 0.29],
  [/[-()frt/°·‘’]/, 0.38],
  [/[mMwW%@]/, 0.95],
  [/[\da-zµ±–−à-åç-ÿ]/, 0.57],
  [/[!-~À-ÅÇ-ß]/, 0.74],
  [/[\u0100-\u07FF]/, 0.85],
  [/\p{Extended_Pictographic}/u, 1.35],
  [/[^]/u, 1.05],
];
const BOLDER = 1.08;

const known = new Map();
function emsOf(character) {
  if (!known.has(character)) known.set(character, EMS.find(([kind]) => kind.test(character))[1]);
  return known.get(character);
}

export function widthOf(text, style) {
  let ems = 0;
  for (const character of text) ems += emsOf(character);
  return ems * TYPE[style].size * (TYPE[style].bold ? BOLDER : 1);
}

// Nearly every cell is a few such words.
const TIDY = /^[!-~°−]+(?: [!-~°−]+)*$/;

/** A cell's paragraphs, each `{ text, style }`. With `runOn`, a typed line break is only a space. */
export function paragraphsOf(cell, { runOn } = {}) {
  if (Array.isArray(cell)) return cell.flatMap((part) => paragraphsOf(part, { runOn }));
  if (!cell && cell !== 0) return [];
  const [typed, style] = [String(cell.text ?? cell), cell.style ?? 'plain'];
  if (TIDY.test(typed)) return [{ text: typed, style }];
  return withoutDirectionMarks(typed)
    .split(runOn ? undefined : /[\n\r\u2028\u2029]/)
    .map((text) => ({ text: text.replace(/\s+/g, ' ').trim(), style }))
    .filter(({ text }) => text);
}

// A letter with its accents, or a joined emoji.
const LETTER = /[^](?:\p{M}|\u200D[^]?)*/gu;

/** Breaks a paragraph at spaces, and inside a word only if no line would hold it. */
export function linesOf({ text, style }, width) {
  if (widthOf(text, style) <= width) return [{ text, style }];
  const pieces = text
    .match(/ ?[^ ]+/g)
    .flatMap((word) => (widthOf(word.trim(), style) > width ? word.match(LETTER) : word));
  const lines = [];
  let room = -1;
  for (const piece of pieces) {
    room -= widthOf(piece, style);
    if (room >= 0) {
      lines[lines.length - 1] += piece;
    } else if (piece.trim()) {
      lines.push(piece.trim());
      room = width - widthOf(piece.trim(), style);
    }
  }
  return lines.map((line) => ({ text: line.trim(), style }));
}
