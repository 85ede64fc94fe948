// Fields, verdicts and approval concerns of dimensions, their plan and gauges.
import { counted } from './counted.js';

export const dimensionLabels = {
  planFeature: 'Plan feature',
  gauge: 'Gauge',
  callout: 'Requirement',
  unit: 'Unit',
  decimalMark: 'Decimal mark',
  generalTolerance: 'General tolerance',
  position: 'Place in the plan',
  balloon: 'Balloon',
  kind: 'Kind',
  station: 'Station',
  stations: 'Stations',
  direction: 'Direction',
  directions: 'Directions',
  finishCallout: 'Finish size',
  allowance: 'Machining allowance',
  supersedes: 'Re-measures',
  partTemp: 'Part temperature',
  measuredOn: 'Measured on',
  serial: 'Serial number',
  calibratedOn: 'Calibrated on',
  dueOn: 'Calibration due',
};

export const dimensionChoices = {
  unit: { mm: 'mm', in: 'inch' },
  decimalMark: { '.': 'Point', ',': 'Comma' },
  generalTolerance: {
    f: 'ISO 2768-f, fine',
    m: 'ISO 2768-m, medium',
    c: 'ISO 2768-c, coarse',
    v: 'ISO 2768-v, very coarse',
  },
  kind: { outside: 'Outside diameter', bore: 'Bore', length: 'Length or face', other: 'Other' },
};

export const dimensionProblems = {
  dueBeforeCalibration: 'The due date must be after the calibration',
  fromCallout: 'Comes from the callout. Change the callout, or set it to null.',
  fromPlan: 'A planned reading keeps the limits it was taken against. Measure it again.',
  writeUnit: 'The requirement’s unit has changed. Write mm or in after this size.',
  limitsCross: (upper, lower) => `The upper limit, ${upper}, must lie above the lower, ${lower}`,
  wide: 'These limits are very far apart. Check the decimal point and the unit.',
  holeFit: (fit) => `${fit} is a fit for a hole. A shaft’s is written ${fit.toLowerCase()}.`,
  shaftFit: (fit) => `${fit} is a fit for a shaft. A hole’s is written ${fit.toUpperCase()}.`,
};

export const concernWords = {
  out: (count) => `${counted(count, 'reading')} out of tolerance`,
  missing: (count) => `${counted(count, 'planned reading')} not measured`,
  planChanged: (count) => `${counted(count, 'reading')} taken before the plan changed`,
  overdue: (count) => `${counted(count, 'reading')} taken with an overdue gauge`,
  temperature: (count) => `${counted(count, 'reading')} that would be out at 20 °C`,
};

export const verdictWords = {
  in: 'In tolerance',
  over: 'Oversize',
  under: 'Undersize',
  reference: 'Reference',
  missing: 'Not measured',
  past: { over: (by) => `${by} over the maximum`, under: (by) => `${by} under the minimum` },
  deviation: (by) => `${by} from nominal`,
  span: (ends) => ends.join(' to '),
  between: (lower, upper, unit) => `${lower} to ${upper} ${unit}`,
  atMost: (upper, unit) => `At most ${upper} ${unit}`,
  atLeast: (lower, unit) => `At least ${lower} ${unit}`,
  underClass: (size, name) => `${size} (ISO 2768-${name})`,
  noLimits: 'Reference size, no verdict',
  station: (number) => `Station ${number}`,
  directions: ['0°', '90°'],
  superseded: 'Superseded',
  planChanged: 'Plan changed',
  planNow: (callout, failure) =>
    `The plan now says ${callout}${failure ? `, which makes it ${failure.toLowerCase()}` : ''}`,
  removed: 'Removed from the plan',
  overdue: 'Gauge overdue',
  firstGauge: (name) => `Recorded with ${name} before an edit`,
  outAtReference: 'Out at 20 °C',
  warm: 'Warm part',
  cold: 'Cold part',
  growth: (tempC, by, larger) =>
    `At ${tempC} °C steel reads ${by} too ${larger ? 'large' : 'small'}`,
  least: 'Least',
  most: 'Most',
  ovality: 'Ovality',
  taper: 'Taper',
  buildUp: 'Build-up needed',
  weldLeft: 'Finished weld',
  perSide: 'per side',
  before: 'Before welding',
  tally: {
    in: (count) => `${count} in tolerance`,
    out: (count) => `${count} out`,
    reference: (count) => `${count} reference`,
    missing: (count) => `${count} not measured`,
    planChanged: (count) => `${count} before a plan change`,
    overdue: (count) => `${count} with an overdue gauge`,
    temperature: (count) => `${count} out at 20 °C`,
  },
};

export const reportWords = {
  feature: 'Feature',
  limits: 'Limits',
  measured: 'Measured',
  deviation: 'Deviation',
  verdict: 'Verdict',
  findings: 'Form and build-up',
};
