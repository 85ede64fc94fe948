// The largest type in which a whole job number fits a box. It is never cut short.

// Widths in ems that no bold sans-serif on a phone or desk exceeds by much.
function emsOf(character) {
  if (/[-./ Iijl]/.test(character)) return 0.48;
  if (/[\da-z]/.test(character) && !/[mw]/.test(character)) return 0.68;
  return /[A-LN-VX-Z]/.test(character) ? 0.79 : 1.05;
}

/** A font size, in the box's own unit, for one line or for two. */
export function fitJobNumber(jobNumber, { width, height }) {
  const ems = [...jobNumber].reduce((sum, character) => sum + emsOf(character), 0);
  const oneLine = Math.min(height, width / ems);
  // A line can end up to one character short of the edge.
  const twoLines = Math.min(height / 2, width / (ems / 2 + 1));
  return Math.max(oneLine, twoLines);
}
