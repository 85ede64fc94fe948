// One heating cycle of a job: a quick entry, or the job's place in a furnace load.
import { choiceWords, entityNames, fieldWords as label } from '../../locales/fields.js';
import { heatLabels, heatNames, heatRuleWords as says } from '../../locales/heatFields.js';
import { choice, instant, quantity, reference, text, whole } from '../fields.js';
import { isFarOverSet } from '../heat/comparison.js';
import { joinLoad } from '../heat/joining.js';
import { leaveLoad, loadsLeft } from '../heat/leaving.js';
import { HEAT_STAGE, endIfEmpty, freezeEntries, hasLapsedPass } from '../heat/loadRules.js';
import { minutesOf } from '../heat/outcome.js';
import { LIMITS } from '../limits.js';
import { Refusal } from '../refusal.js';
import { INSPECTORS } from '../roles.js';
import { endProblem } from './heatLoad.js';

/** Its verdict, or what is wrong with its pass. */
async function standingOf(reader, entry) {
  if (await hasLapsedPass(reader, entry)) return 'lapsed';
  const load = entry.verdict === 'pass' && (await reader.get('heatLoad', entry.loadId));
  return load && isFarOverSet(load) ? 'overSet' : entry.verdict;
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
    lateReason: text(heatLabels.lateReason, { optional: true, hidden: true, blank: null }),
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

  beforeDelete: leaveLoad,

  async afterWrite(context, before, after) {
    if (after?.loadId && after.lateReason)
      await context.log(after.jobId, 'joined_late', { note: after.lateReason });
    if (!after && before.loadId) await endIfEmpty(context, before.loadId);
  },

  async review(reader, job, stage, entries) {
    const deletions = await reader.find('historyEvent', { jobId: job.id, action: 'entry_deleted' });
    const verdicts = loadsLeft(deletions, entries).map(() => 'left');
    for (const entry of entries) verdicts.push(await standingOf(reader, entry));
    const count = (wanted) => verdicts.filter((verdict) => verdict === wanted).length;
    return {
      blocks: count('running') ? [says.stillRunning] : [],
      concerns: Object.entries(says.concerns)
        .filter(([verdict]) => count(verdict))
        .map(([verdict, words]) => words(count(verdict))),
    };
  },

  whenJobCloses: freezeEntries,
};
