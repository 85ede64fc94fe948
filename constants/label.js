// The 100 x 50 mm label's geometry, shared by the printout, the screen and bench/label.js.

// Error correction. bench/label.js compares the levels under smudges, near and far.
export const CODE_LEVEL = 'H';

// The blank border that a reader needs round a code, in modules.
export const QUIET_MODULES = 4;

export const LABEL = {
  widthMm: 100,
  heightMm: 50,
  // A code's square includes its quiet zone. The two lie at opposite ends, so one smudge spares one.
  codeMm: 35,
  codeTopMm: 14.5,
  codeLeftsMm: [0.5, 64.5],
  // Boxes for text, centred, also in millimetres.
  number: { top: 2.5, width: 92, height: 12 },
  details: { top: 16, width: 28, height: 31, sizes: [2.9, 2.5, 2.2], leading: 1.2 },
};

export const LABELS_PER_SHEET = 10;
export const MOST_LABELS = 100;
