// Turns what is typed at the part into the payload of a reading.
import { dimension } from '../entities/dimension.js';
import { planFeature } from '../entities/planFeature.js';
import { calloutFor } from './sheet.js';
import { measuredProblem } from './requirement.js';
import { readLength } from './units.js';

function refuseOutside({ schema }, mm) {
  const { error } = schema.safeParse(mm);
  if (error) throw new Error(error.issues[0].message);
}

// The text is in the requirement's unit. Throws an error that names the cause.
export function readMeasured(typed, requirement, decimalMark) {
  const { mm: measuredMm, decimals } = readLength(typed, requirement?.unit ?? 'mm', decimalMark);
  const problem = requirement && measuredProblem(requirement, measuredMm);
  if (problem) throw new Error(problem);
  refuseOutside(dimension.fields.measuredMm, measuredMm);
  return { measuredMm, decimals: { measuredMm: decimals } };
}

export function readAllowance(typed, unit, decimalMark) {
  const { mm } = readLength(typed, unit, decimalMark);
  refuseOutside(planFeature.fields.allowanceMm, mm);
  return mm;
}

// The reading takes its own copy of the requirement, which later edits of the plan leave alone.
export function spotFields({ feature, station, direction }, phase) {
  return {
    jobId: feature.jobId,
    phase,
    feature: feature.name,
    balloon: feature.balloon,
    planFeatureId: feature.id,
    station,
    direction,
    ...calloutFor(feature, phase),
  };
}

export const traceFields = ({ gauge, partTempC }, measuredOn) => ({
  gaugeId: gauge?.id ?? null,
  gaugeDueOn: gauge?.dueOn ?? null,
  partTempC: partTempC ?? null,
  measuredOn,
});
