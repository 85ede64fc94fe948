// One line of a job's measuring plan: what to measure, where, and against what.
import { planRowWords } from '../../locales/callouts.js';
import {
  dimensionChoices,
  dimensionLabels as own,
  dimensionProblems,
} from '../../locales/dimensions.js';
import { fieldWords as label } from '../../locales/fields.js';
import {
  CALLOUT_OPTIONS,
  calloutWithUnit,
  finishOptionsOf,
  tryCallout,
  unitOfFeature,
} from '../dimensions/calloutFields.js';
import { PLAN_LIMITS } from '../dimensions/planLimits.js';
import { requirementOf } from '../dimensions/requirement.js';
import { calloutFor, STAGE_OF_PHASE } from '../dimensions/sheet.js';
import { choice, quantity, text, whole } from '../fields.js';
import { Refusal } from '../refusal.js';
import { INSPECTORS } from '../roles.js';
import { stagesOf, touchStage } from '../rules/progress.js';
import { invalidField, validate } from '../validation.js';

const count = (name) => whole(own[name], 1, PLAN_LIMITS[name], { optional: true, blank: 1 });

// What a phase's report takes from a feature. Both give the build-up, and so the finish size.
function reported(feature, phase) {
  const asked = [phase, 'post'].map((name) => {
    const { text, nominal, lower, upper } = requirementOf(calloutFor(feature, name));
    return [text, nominal, lower, upper];
  });
  const { balloon, name, kind, stations, directions, allowanceMm, finishCallout } = feature;
  const weld = [allowanceMm, Boolean(finishCallout)];
  return JSON.stringify([balloon || null, name, kind, stations, directions, weld, asked]);
}

// The stages whose report this edit changes. A move up or down the plan changes none.
export const stagesChangedBy = (before, after) =>
  Object.keys(STAGE_OF_PHASE)
    .filter((phase) => !before || !after || reported(before, phase) !== reported(after, phase))
    .map((phase) => STAGE_OF_PHASE[phase]);

// Each feature of the plan accounts for one that is the same in every way.
export function featuresNotIn(plan, features) {
  const keyOf = (feature) => reported(validate(planFeature, feature).values, 'pre');
  const held = plan.map(keyOf);
  return features.filter((feature) => {
    const at = held.indexOf(keyOf(feature));
    if (at >= 0) held.splice(at, 1);
    return at < 0;
  });
}

// A finish size that an edit leaves alone keeps its size when the requirement's unit changes.
function finishAfterEdit(record, before) {
  const { finishCallout } = record;
  const untouched = finishCallout && finishCallout === before.finishCallout;
  if (!untouched || unitOfFeature(record) === unitOfFeature(before)) return finishCallout;
  const kept = calloutWithUnit(finishCallout, finishOptionsOf(before));
  if (!kept) throw invalidField(planFeature, 'finishCallout', dimensionProblems.writeUnit);
  return kept;
}

export const planFeature = {
  name: 'planFeature',
  label: own.planFeature,
  table: 'planFeatures',
  route: 'plan-features',
  belongsTo: 'job',
  writers: INSPECTORS,
  fields: {
    position: quantity(own.position, undefined, { signed: true, optional: true }),
    balloon: text(own.balloon, { optional: true, blank: null, max: PLAN_LIMITS.balloon }),
    name: text(label.feature),
    kind: choice(own.kind, dimensionChoices.kind, { optional: true, blank: 'other' }),
    callout: text(own.callout),
    ...CALLOUT_OPTIONS,
    stations: count('stations'),
    directions: count('directions'),
    finishCallout: text(own.finishCallout, { optional: true, blank: null }),
    allowanceMm: quantity(own.allowance, 'mm', { zero: true, optional: true }),
  },
  check: (values) => ({
    callout: tryCallout(values.callout, values).problem,
    finishCallout: tryCallout(values.finishCallout, finishOptionsOf(values)).problem,
  }),

  async derive(context, record, before) {
    if (before) {
      const position = record.position ?? before.position;
      return { position, finishCallout: finishAfterEdit(record, before) };
    }
    const plan = await context.find('planFeature', { jobId: record.jobId });
    if (plan.length >= PLAN_LIMITS.features) {
      throw new Refusal(422, 'too_many', planRowWords.tooMany(PLAN_LIMITS.features));
    }
    const last = Math.max(0, ...plan.map((feature) => feature.position));
    return { position: record.position ?? Math.floor(last) + 1 };
  },

  // An approval covers the plan that its author saw. Writing a plan does not start a stage.
  async afterWrite(context, before, after) {
    const { jobId } = after ?? before;
    const stages = await stagesOf(context, jobId);
    for (const name of stagesChangedBy(before, after)) {
      if (stages[name].state !== 'pending') await touchStage(context, jobId, name);
    }
  },
};
