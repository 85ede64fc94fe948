// One line of a job's measuring plan: what to measure, where, and against what.
import { planRowWords } from '../../locales/callouts.js';
import { dimensionChoices, dimensionLabels as own } from '../../locales/dimensions.js';
import { fieldWords as label } from '../../locales/fields.js';
import { CALLOUT_OPTIONS, finishOptionsOf, tryCallout } from '../dimensions/calloutFields.js';
import { PLAN_LIMITS } from '../dimensions/planLimits.js';
import { requirementOf, sameLimits } from '../dimensions/requirement.js';
import { calloutFor, STAGE_OF_PHASE } from '../dimensions/sheet.js';
import { choice, quantity, text, whole } from '../fields.js';
import { Refusal } from '../refusal.js';
import { INSPECTORS } from '../roles.js';
import { stagesOf, touchStage } from '../rules/progress.js';

const count = (name) => whole(own[name], 1, PLAN_LIMITS[name], { optional: true, blank: 1 });

// The stages in which this edit changes what must be measured. A new name changes none.
export function stagesChangedBy(before, after) {
  const same = (phase) =>
    before &&
    after &&
    before.stations === after.stations &&
    before.directions === after.directions &&
    sameLimits(...[before, after].map((feature) => requirementOf(calloutFor(feature, phase))));
  return Object.keys(STAGE_OF_PHASE)
    .filter((phase) => !same(phase))
    .map((phase) => STAGE_OF_PHASE[phase]);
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
    if (before) return { position: record.position ?? before.position };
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
