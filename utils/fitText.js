// Fits a label's text to its boxes, the same on screen and on any printer.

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

// The end stays, since it is an order's last figures that tell it from the next.
const cutTo = (most, lines) =>
  lines.length > most ? [...lines.slice(0, most - 2), '…', lines.at(-1)] : lines;

/**
 * The lines of a job's `part` and customer `reference`, and the largest of the box's `sizes` that
 * holds them above one more line. What the smallest cannot hold gives way to a line of dots.
 */
export function fitDetails(job, { width, height, sizes, leading }) {
  const fits = sizes.map((size) => ({
    size,
    room: Math.floor(height / (size * leading)) - 1,
    part: linesOf(job.partDescription, width / size),
    reference: linesOf(job.customerRef ?? '', width / size),
  }));
  const { size, room, part, reference } =
    fits.find((fit) => fit.part.length + fit.reference.length <= fit.room) ?? fits.at(-1);
  const shown = cutTo(room - Math.min(part.length, 4), reference);
  return { size, part: cutTo(room - shown.length, part), reference: shown };
}
