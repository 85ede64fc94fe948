// Turns what is typed at the part into the payload of a reading.
import { dimension } from '../entities/dimension.js';
import { planFeature } from '../entities/planFeature.js';
import { withoutUnit } from '../forms.js';
import { readNumber } from '../numbers.js';
import { UNIT_NAMES } from './planColumns.js';
import { calloutFor } from './sheet.js';
import { measuredProblem } from './requirement.js';
import { toMm } from './units.js';

function refuseOutside({ schema }, mm) {
  const { error } = schema.safeParse(mm);
  if (error) throw new Error(error.issues[0].message);
}

// The text is in the requirement's unit. Throws an error that names the cause.
export function readMeasured(typed, requirement, decimalMark) {
  const unit = requirement?.unit ?? 'mm';
  const { text, decimals } = readNumber(withoutUnit(typed?.trim() ?? '', unit), { decimalMark });
  const measuredMm = toMm(text, unit).toNumber();
  const problem = requirement && measuredProblem(requirement, measuredMm);
  if (problem) throw new Error(problem);
  refuseOutside(dimension.fields.measuredMm, measuredMm);
  return { measuredMm, decimals: { measuredMm: decimals } };
}

// In millimetres. A unit after the number overrides the one given.
export function readAllowance(typed, unit, decimalMark) {
  const mark = /(mm|in|")$/i.exec(typed)?.[0] ?? '';
  const { text } = readNumber(typed.slice(0, typed.length - mark.length), { decimalMark });
  const mm = toMm(text, mark ? UNIT_NAMES.get(mark.toLowerCase()) : unit).toNumber();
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
