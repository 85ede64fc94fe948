// One measured size, before welding or after final machining.
import {
  concernWords,
  dimensionLabels as own,
  dimensionProblems,
} from '../../locales/dimensions.js';
import {
  choiceWords,
  entityNames,
  fieldWords as label,
  problemWords,
} from '../../locales/fields.js';
import { showsAfterWelding } from '../dimensions/beforeWelding.js';
import { CALLOUT_OPTIONS, tryCallout } from '../dimensions/calloutFields.js';
import { PLAN_LIMITS } from '../dimensions/planLimits.js';
import { closeGap, supersededId } from '../dimensions/remeasuring.js';
import {
  inToleranceOf,
  judge,
  measuredProblem,
  requirementOf,
  sameLimits,
  toleranceFields,
} from '../dimensions/requirement.js';
import { measuringSheet, phaseOfStage, STAGE_OF_PHASE } from '../dimensions/sheet.js';
import { choice, day, field, idSchema, quantity, reference, text, whole } from '../fields.js';
import { ROLES } from '../roles.js';
import { stagesOf, touchStage } from '../rules/progress.js';
import { invalidField } from '../validation.js';
import { gaugeTitle, isOverdue } from './gauge.js';

const optional = { optional: true };
const optionalText = { optional: true, blank: null };

// Not a checked reference: a reading is kept even if what it points to was deleted meanwhile.
const pointer = (name) => field('text', name, idSchema, optional);

function requirementProblems(values) {
  const { requirement, problem } = tryCallout(values.callout, values);
  if (requirement) return { measuredMm: measuredProblem(requirement, values.measuredMm) };
  if (problem) return { callout: problem };
  const plain = (value) =>
    (value === null && problemWords.required) || (value < 0 && problemWords.notNegative);
  return {
    nominalMm: plain(values.nominalMm),
    tolPlusMm: plain(values.tolPlusMm),
    tolMinusMm: plain(values.tolMinusMm),
    measuredMm: values.measuredMm === 0 && problemWords.positive,
  };
}

// The phone says which due date it saw, since the gauge may be recalibrated before a sync.
async function gaugeCopy(context, record, before) {
  if (!record.gaugeId) return { gaugeName: null, gaugeDueOn: null };
  if (record.gaugeId === before?.gaugeId) {
    return { gaugeName: before.gaugeName, gaugeDueOn: before.gaugeDueOn };
  }
  const gauge = await context.get('gauge', record.gaugeId);
  const seen = !before && record.gaugeDueOn;
  return {
    gaugeName: gaugeTitle(gauge),
    gaugeDueOn: seen && seen < gauge.dueOn ? seen : gauge.dueOn,
  };
}

// No edit clears the overdue mark, and it keeps the name of the gauge that earned it.
async function gaugeFacts(context, record, before) {
  const measuredOn = record.measuredOn ?? record.createdAt.slice(0, 10);
  const copy = await gaugeCopy(context, record, before);
  const earlier = before?.gaugeOverdue && (before.overdueGaugeName ?? before.gaugeName);
  const now = copy.gaugeDueOn && isOverdue(copy.gaugeDueOn, measuredOn) && copy.gaugeName;
  const overdueGaugeName = earlier || now || null;
  return { measuredOn, ...copy, overdueGaugeName, gaugeOverdue: overdueGaugeName !== null };
}

export const dimension = {
  name: 'dimension',
  label: entityNames.dimension,
  table: 'dimensions',
  route: 'dimensions',
  belongsTo: 'job',
  stages: { pre_machining: { phase: 'pre' }, post_machining: { phase: 'post' } },
  writers: ROLES,
  fields: {
    phase: choice(label.phase, choiceWords.phase),
    feature: text(label.feature),
    nominalMm: quantity(label.nominal, 'mm', optional),
    tolPlusMm: quantity(label.tolPlus, 'mm', { signed: true, optional: true }),
    tolMinusMm: quantity(label.tolMinus, 'mm', { signed: true, optional: true }),
    measuredMm: quantity(label.measured, 'mm', { zero: true }),
    callout: text(own.callout, optionalText),
    ...CALLOUT_OPTIONS,
    planFeatureId: pointer(own.planFeature),
    balloon: text(own.balloon, { ...optionalText, max: PLAN_LIMITS.balloon }),
    station: whole(own.station, 1, PLAN_LIMITS.stations, optional),
    direction: whole(own.direction, 1, PLAN_LIMITS.directions, optional),
    supersedesId: pointer(own.supersedes),
    gaugeId: reference(own.gauge, 'gauge', { optional: true, inactiveToo: true }),
    gaugeDueOn: day(own.dueOn, optional),
    measuredOn: day(own.measuredOn, { optional: true, past: true }),
    partTempC: quantity(own.partTemp, '°C', {
      signed: true,
      optional: true,
      least: -50,
      most: 600,
    }),
  },
  fixed: ['phase', 'planFeatureId', 'station', 'direction'],
  check: requirementProblems,
  flagged: (record) => record.inTolerance === false || Boolean(record.gaugeOverdue),

  async derive(context, record, before, payload) {
    const requirement = requirementOf(record);
    if (before?.planFeatureId && !sameLimits(requirement, requirementOf(before))) {
      throw invalidField(dimension, 'callout', dimensionProblems.fromPlan);
    }
    const tolerances = record.callout ? toleranceFields(requirement) : {};
    // An edit of the plain fields must not look saved while the callout overrules it.
    for (const [name, value] of Object.entries(
      before?.callout === record.callout ? tolerances : {},
    )) {
      const edited = ![undefined, null, value, before[name]].includes(payload[name]);
      if (edited) throw invalidField(dimension, name, dimensionProblems.fromCallout);
    }
    return Object.assign(tolerances, await gaugeFacts(context, record, before), {
      inTolerance: inToleranceOf(judge(requirement, record.measuredMm)),
      supersedesId: await supersededId(context, record, before),
    });
  },

  // The post-machining report prints the sizes before welding, so its approval covers them too.
  async afterWrite(context, before, after) {
    if (!after) await closeGap(context, before);
    const { jobId, phase } = after ?? before;
    const later = (await stagesOf(context, jobId))[STAGE_OF_PHASE.post];
    if (phase === 'post' || later.state === 'pending') return;
    for (const reading of [before, after]) {
      if (reading && (await showsAfterWelding(context, reading))) {
        return touchStage(context, jobId, later.stage);
      }
    }
  },

  async review(reader, job, stage, entries) {
    const plan = await reader.find('planFeature', { jobId: job.id });
    const { tally } = measuringSheet(plan, entries, phaseOfStage(stage));
    const raised = Object.keys(concernWords).filter((concern) => tally[concern] > 0);
    return { concerns: raised.map((concern) => concernWords[concern](tally[concern])) };
  },
};
