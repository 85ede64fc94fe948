// Why a requirement, or a pasted plan row, could not be read.
export const calloutWords = {
  empty: 'Enter the requirement as the drawing shows it, such as 50 ±0.1',
  tooLong: (most) => `A requirement has at most ${most} characters`,
  unknownUnit: (unit) => `"${unit}" is not a unit here. Use mm or in`,
  unknownWord: (word) => `"${word}" is not part of a size or a tolerance`,
  thread: 'That is a thread, not a size. Enter the diameter that is measured, with its tolerance',
  angle: 'That is an angle. Only lengths are judged',
  twoSizes: 'That is more than one size. Enter each as a feature of its own',
  strict: 'A value on a limit counts as in. Write "max" or "min" with the last size allowed',
  noSize: 'The size is missing. Start with it, as in 50 ±0.1',
  notPositive: 'The size must be more than zero',
  tooLarge: (most) => `Sizes go up to ${most} mm`,
  belowZero: 'The tolerance is larger than the size, so the lower limit is below zero',
  noTolerance: 'No tolerance is given. Add one, or choose a general tolerance class',
  unfinished: 'The requirement stops short. Add the number that follows the sign',
  unreadable: 'That is not a known notation. Try 50 ±0.1, 50 +0.2/-0.1, 49.9/50.1 or 35 p6',
  unsigned: (number) => `Put + or - before ${number}, to show which side it is on`,
  sameDeviation: 'Both deviations are the same. Is one sign wrong?',
  limitsOrDeviation: (first, second) =>
    `That could be two limits or a deviation. Write ${first} to ${second}, or ${first} +0/-${second}`,
  fractionOrLimits: (top, bottom) =>
    `${top}/${bottom} could be a fraction or two limits. Write ${top} to ${bottom}, or a decimal`,
  shortened: (limit) =>
    `The second number may be short for ${limit}. Write both limits in full, or a deviation with +0/-`,
  fractionInMm: 'Fractions are inch sizes. Add " or choose inches',
  minOverMax: 'The minimum is larger than the maximum',
  smallUnit: 'µm and thou are for tolerances. Give the size in mm or inches',
  referenceWithTolerance: 'A reference size has no tolerance. Remove one or the other',
  fitPair: (hole, shaft) => `${hole}/${shaft} is a pair of fits. Keep the one for this part`,
  unknownFit: (fit) => `${fit} is not an ISO 286 class in the table. Type its deviations instead`,
  fitRange: (fit, over, upTo) =>
    `The table has ${fit} for sizes over ${over} up to ${upTo} mm. Type its deviations instead`,
  fitDisagrees: (fit, lower, upper) =>
    `${fit} gives ${lower} to ${upper} mm, which is not what the numbers beside it say`,
  unknownClass: (name) => `"${name}" is not an ISO 2768 class. Use f, m, c or v`,
  classRange: (name, from, upTo) =>
    `ISO 2768-${name} covers ${from} to ${upTo} mm. Give this size its own tolerance`,
};

export const planRowWords = {
  empty: 'Paste rows copied from a spreadsheet',
  tooLong: 'That is too much text for a plan. Copy only the rows of features',
  tooMany: (most) => `A plan has at most ${most} features`,
  longCell: (text, most) => `"${text.slice(0, 12)}…" is longer than ${most} characters`,
  noSizeColumn: 'Which column holds the sizes? Tap it, and choose Requirement',
  unreadCell: (text, heading) =>
    `"${text}" under ${heading} may bear on the limits. Say what the column is, or that it is not used`,
  notANumber: (text) => `"${text}" is not a limit or a tolerance`,
  disagree: (first, second) =>
    `"${first}" and "${second}" disagree. Correct one, or do not use its column`,
  whichUnit: (heading) =>
    `${heading} names its unit, but the size does not. Tap the size's column and choose one`,
  whichSide: (text) =>
    `${text} may lie above or below the nominal. Choose how lower tolerances are written`,
  upperUnderLower: 'The upper tolerance is not above the lower one. Is a sign or a column wrong?',
  largeTolerance: (text) => `${text} is a large tolerance. Tap its column, and choose mm or µm`,
  formWithoutMax: 'A runout or the like has only an upper limit. Write "max" after it',
  noLength: (kind) => `"${kind}" is not a length. Only lengths are judged`,
  otherGeneral: (note) =>
    `The sheet says "${note}". Choose that class, or give this size its own tolerance`,
  runsOn: 'The tolerance goes on in the row below. Put it in one row',
  unnamed: (number) => `Feature ${number}`,
  noName: 'The feature has no name',
  noRequirement: 'The feature has no requirement',
  extraCells: 'The row has more cells than there are columns. Is a decimal comma splitting one?',
  count: (label, text, most) => `${label} must be a whole number from 1 to ${most}, not "${text}"`,
  oneSided: 'Only one tolerance is filled in. Enter 0 for the other, or write "max" or "min"',
  inColumn: (label, cause) => `${label}: ${cause}`,
  stations: 'Stations',
  directions: 'Directions',
  finish: 'Finish size',
  allowance: 'Allowance',
};

const lengths = [
  { value: 'mm', label: 'mm' },
  { value: 'in', label: 'in' },
];
const fine = [...lengths, { value: 'um', label: 'µm' }, { value: 'thou', label: 'thou' }];

export const planRoles = {
  balloon: { label: 'Balloon' },
  name: { label: 'Feature' },
  kind: { label: 'Kind' },
  callout: { label: 'Requirement', units: lengths },
  tolerance: { label: 'Tolerance or fit', units: fine },
  plus: { label: 'Tolerance +', units: fine },
  minus: { label: 'Tolerance −', units: fine },
  lowerDeviation: { label: 'Lower deviation', units: fine },
  min: { label: 'Min', units: fine },
  max: { label: 'Max', units: fine },
  unit: { label: 'Unit' },
  stations: { label: 'Stations' },
  directions: { label: 'Directions' },
  finish: { label: 'Finish size', units: lengths },
  allowance: { label: 'Allowance', units: lengths },
};

export const minusSignQuestion = {
  label: 'Lower tolerances',
  options: [
    { value: 'below', label: '0.1 and −0.1 are both below' },
    { value: 'signed', label: '−0.1 is below, 0.1 is above' },
    { value: 'subtracted', label: '0.1 is below, −0.1 is above' },
  ],
};
