// Fits a label's text to its boxes, the same on screen and on any printer.
import { jobsWords } from '../locales/jobs.js';

// Widths in ems that no bold sans-serif on a phone or desk exceeds by much.
function emsOf(character) {
  if (/[-./ Iijl]/.test(character)) return 0.48;
  if (/[\da-z]/.test(character) && !/[mw]/.test(character)) return 0.68;
  return /[A-LN-VX-Z]/.test(character) ? 0.79 : 1.05;
}

const widthOf = (text) => [...text].reduce((sum, character) => sum + emsOf(character), 0);

/** The largest font size at which a whole job number fits on one line or two, in the box's unit. */
export function fitJobNumber(jobNumber, { width, height }) {
  const ems = widthOf(jobNumber);
  const oneLine = Math.min(height, width / ems);
  // A line can end up to one character short of the edge.
  const twoLines = Math.min(height / 2, width / (ems / 2 + 1));
  return Math.max(oneLine, twoLines);
}

// Breaks after a space, dash or slash, and inside a word only if no line would hold it.
function linesOf(text, ems) {
  const pieces = (text.replace(/\s+/g, ' ').match(/[^-/ ]*[-/ ]*/g) ?? []).flatMap((word) =>
    widthOf(word.trim()) > ems ? [...word] : word,
  );
  const lines = [''];
  for (const piece of pieces) {
    if (widthOf((lines.at(-1) + piece).trim()) > ems) lines.push(piece);
    else lines[lines.length - 1] += piece;
  }
  return lines.map((line) => line.trim()).filter(Boolean);
}

// As many of the characters as fit.
function upToWidth(characters, ems) {
  let used = 0;
  return characters.filter((character) => (used += widthOf(character)) <= ems);
}

// The end stays, since it is an order's last figures that tell it from the next.
function cutTo(most, lines, ems) {
  if (lines.length <= most) return lines;
  const start = most > 1 ? '' : upToWidth([...lines[0]], ems / 3).join('');
  const rest = [...lines.slice(most - 1).join(' ')].reverse();
  const end = upToWidth(rest, ems - widthOf(`${start}…`)).reverse();
  return [...lines.slice(0, most - 1), `${start}…${end.join('').trim()}`];
}

// Takes a line at a time from whichever text has most, until all fit in `room`.
function shares(texts, room) {
  const counts = texts.map((lines) => lines.length);
  for (let over = counts.reduce((a, b) => a + b) - room; over > 0; over -= 1) {
    counts[counts.indexOf(Math.max(...counts))] -= 1;
  }
  return counts;
}

/**
 * The lines of a job's `part` and of its other `details`, and the largest of the box's `sizes` that
 * holds them above one more line. What the smallest cannot hold gives way to dots.
 */
export function fitDetails(job, { width, height, sizes, leading }) {
  const texts = [
    job.partDescription,
    job.serialNumber && jobsWords.serial(job.serialNumber),
    job.drawing && jobsWords.drawing(job.drawing),
    job.customer,
    job.customerRef,
  ];
  const fits = sizes.map((size) => ({
    size,
    room: Math.floor(height / (size * leading)) - 1,
    lines: texts.map((text) => linesOf(text ?? '', width / size)),
  }));
  const { size, room, lines } =
    fits.find((fit) => fit.lines.flat().length <= fit.room) ?? fits.at(-1);
  const [part, ...details] = shares(lines, room).map((most, n) =>
    cutTo(most, lines[n], width / size),
  );
  return { size, part, details: details.flat() };
}
