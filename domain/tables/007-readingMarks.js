// Marks that stay on a dimension reading. Frozen once released.
export const readingMarksStep = {
  name: 'reading-marks',
  add: { dimensions: { overdueGaugeName: 'text' } },
};
