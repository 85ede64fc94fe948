// Putting a job in a load, which gives it the load's verdict.
import { heatRuleWords as says } from '../../locales/heatFields.js';
import { Refusal } from '../refusal.js';
import { mirrorOf, requireRecord, setEnd, wasQueued } from './loadRules.js';

/** Whether a job that is put in now may have missed the soak. Screens ask for a reason if so. */
export const isLateFor = ({ endAt, outcome }) =>
  Boolean(endAt) || outcome.soakCountedMin > 0 || outcome.atTemperatureMin > 0;

function lateReasonFor(context, load, entries, given) {
  // A cycle that is recorded afterwards, end and all, still needs its first job.
  const isFirst = load.version === 1 && load.finishedBy && entries.length === 0;
  if (given || !load.endAt || isFirst) return given;
  if (!wasQueued(context)) throw new Refusal(422, 'reason_needed', says.lateNeedsReason);
  // That phone may not have known of the end, and can no longer be asked.
  return context.at > load.endAt ? says.noReasonGiven : null;
}

/** The fields that a new entry takes from its load. */
export async function joinLoad(context, { jobId, loadId, lateReason }) {
  const entries = await context.find('heatTreatment', { loadId });
  if (entries.some((entry) => entry.jobId === jobId)) {
    throw new Refusal(422, 'already_in_load', says.alreadyInLoad);
  }
  let load = await requireRecord(context, 'heatLoad', loadId);
  // It ended for want of jobs, but a phone that was out of reach had put this one in.
  if (load.endAt && !load.finishedBy && wasQueued(context))
    load = await setEnd(context, load, null);
  return { ...mirrorOf(load), lateReason: lateReasonFor(context, load, entries, lateReason) };
}
