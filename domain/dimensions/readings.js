// Turns what is typed at the part into the payload of a reading.
import { dimension } from '../entities/dimension.js';
import { readNumber } from '../numbers.js';
import { calloutFor } from './sheet.js';
import { measuredProblem } from './requirement.js';
import { toMm } from './units.js';

// The text is in the requirement's unit. Throws an error that names the cause.
export function readMeasured(typed, requirement, decimalMark) {
  const { text, decimals } = readNumber(typed, { decimalMark });
  const measuredMm = toMm(text, requirement.unit).toNumber();
  const problem =
    measuredProblem(requirement, measuredMm) ||
    dimension.fields.measuredMm.schema.safeParse(measuredMm).error?.issues[0].message;
  if (problem) throw new Error(problem);
  return { measuredMm, decimals: { measuredMm: decimals } };
}

// The reading takes its own copy of the requirement, which later edits of the plan leave alone.
export function spotFields({ feature, station, direction, current }, phase) {
  const replaced = current.find(({ reading }) => reading.inTolerance === false) ?? current[0];
  return {
    jobId: feature.jobId,
    phase,
    feature: feature.name,
    balloon: feature.balloon,
    planFeatureId: feature.id,
    station,
    direction,
    ...calloutFor(feature, phase),
    supersedesId: replaced?.reading.id ?? null,
  };
}

export const traceFields = ({ gauge, partTempC }, measuredOn) => ({
  gaugeId: gauge?.id ?? null,
  gaugeDueOn: gauge?.dueOn ?? null,
  partTempC: partTempC ?? null,
  measuredOn,
});
