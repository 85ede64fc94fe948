// One heating cycle of a job: a quick entry, or the job's place in a furnace load.
import { choiceWords, entityNames, fieldWords as label } from '../../locales/fields.js';
import { heatNames, heatRuleWords as says } from '../../locales/heatFields.js';
import { choice, instant, quantity, reference, whole } from '../fields.js';
import {
  HEAT_STAGE,
  freezeEntries,
  isArchived,
  mirrorOf,
  requireRecord,
} from '../heat/loadRules.js';
import { minutesOf } from '../heat/outcome.js';
import { LIMITS } from '../limits.js';
import { Refusal } from '../refusal.js';
import { INSPECTORS } from '../roles.js';
import { endProblem } from './heatLoad.js';

async function joinLoad(context, { jobId, loadId }) {
  const entries = await context.find('heatTreatment', { loadId });
  if (entries.some((entry) => entry.jobId === jobId)) {
    throw new Refusal(422, 'already_in_load', says.alreadyInLoad);
  }
  // Pulls have been leaving these batches out. Writing them again sends them to every phone.
  if (isArchived(entries)) {
    for (const { id } of await context.find('heatBatch', { loadId }))
      await context.put('heatBatch', { id });
  }
  return mirrorOf(await requireRecord(context, 'heatLoad', loadId));
}

export const heatTreatment = {
  name: 'heatTreatment',
  label: entityNames.heatTreatment,
  table: 'heatTreatments',
  route: 'heat-treatments',
  belongsTo: 'job',
  stage: HEAT_STAGE,
  writers: INSPECTORS,
  fields: {
    cycle: choice(label.cycle, choiceWords.cycle),
    setTempC: quantity(label.setTemp, '°C'),
    soakMin: whole(label.soak, 1, LIMITS.quantity, { unit: 'min' }),
    startAt: instant(label.startAt),
    endAt: instant(label.endAt, { optional: true }),
    loadId: reference(heatNames.heatLoad, 'heatLoad', { optional: true, hidden: true }),
  },
  fixed: ['loadId'],
  // A load's soak is the one required, which an aborted or failed cycle may well fall short of.
  check: (values) => {
    const minutes = values.loadId ? NaN : minutesOf(values);
    return {
      endAt: endProblem(values),
      soakMin: minutes > 0 && values.soakMin > minutes && says.soakTooLong(Math.floor(minutes)),
    };
  },

  derive(context, record, before) {
    if (record.loadId && before) throw new Refusal(422, 'follows_load', says.editTheLoad);
    if (record.loadId) return joinLoad(context, record);
    return {
      verdict: record.endAt ? 'unverified' : 'running',
      finishedBy: record.endAt && (before?.finishedBy ?? context.actor.id),
    };
  },

  review(reader, job, stage, entries) {
    const count = (wanted) => entries.filter(({ verdict }) => verdict === wanted).length;
    return {
      blocks: count('running') ? [says.stillRunning] : [],
      concerns: Object.entries(says.concerns)
        .filter(([verdict]) => count(verdict))
        .map(([verdict, words]) => words(count(verdict))),
    };
  },

  whenJobCloses: freezeEntries,
};
